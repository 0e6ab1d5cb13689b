import { routes, type Tag } from '@foyerkey/protocol';
import type { ReactNode } from 'react';
import { callRoute } from '../../api/client';
import { refreshResource } from '../../api/query-client';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../components/button';
import { showToast } from '../../components/toast-store';

interface KeepTagButtonProps {
  tag: Tag;
}

export function KeepTagButton({ tag: { id, unitId, label } }: KeepTagButtonProps): ReactNode {
  const { mutate, isPending, isDisabled } = useApiMutation({
    mutationFn: () => callRoute(routes.updateTag, { params: { unitId, tagId: id }, body: { needsReview: false } }),
    onSuccess: () => {
      showToast({ tone: 'success', message: `${label} kept.`, detail: 'Tap it to choose a new holder.' });
      return refreshResource(unitId, 'tags');
    },
  });
  return (
    <Button
      label="Keep"
      accessibilityLabel={`Keep ${label}`}
      variant="outlined"
      isLoading={isPending}
      isDisabled={isDisabled}
      onPress={mutate}
    />
  );
}

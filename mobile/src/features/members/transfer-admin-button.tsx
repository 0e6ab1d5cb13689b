import { routes } from '@foyerkey/protocol';
import { type ReactNode, useState } from 'react';
import { callRoute } from '../../api/client';
import { refreshResource } from '../../api/query-client';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { showToast } from '../../components/toast-store';
import type { MemberProps } from './member-props';

export function TransferAdminButton({ member: { id, displayName }, unit }: MemberProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const transfer = useApiMutation({
    mutationFn: () => callRoute(routes.transferAdmin, { params: { membershipId: id } }),
    onSuccess: () => {
      showToast({ tone: 'success', message: `${displayName} is now the administrator.` });
      return refreshResource(unit.id, 'me');
    },
  });

  return (
    <>
      <Button
        label="Transfer admin"
        accessibilityLabel={`Transfer admin to ${displayName}`}
        variant="outlined"
        isLoading={transfer.isPending}
        isDisabled={transfer.isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Make ${displayName} the administrator?`}
          message={`They will manage the members and tags of ${unit.label}. You'll become a resident, and only they can give the role back.`}
          confirmLabel="Transfer admin"
          tone="primary"
          onConfirm={transfer.mutate}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { routes } from '@foyerkey/protocol';
import { type ReactNode, useState } from 'react';
import { callRoute } from '../../api/client';
import { refreshResource } from '../../api/query-client';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm-dialog';
import type { MembershipProps } from '../units/unit-scope';
import { useUnitStore } from '../units/unit-store';

export function CancelRequestButton({ membership: { id, unit } }: MembershipProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useApiMutation({
    mutationFn: () => {
      // Before the request, since the app channel can report the change ahead of the response.
      useUnitStore.setState({ cancelledMembershipId: id });
      return callRoute(routes.deleteMembership, { params: { membershipId: id } });
    },
    onSuccess: () => refreshResource(unit.id, 'me'),
  });

  return (
    <>
      <Button
        label="Cancel request"
        variant="outlined"
        tone="error"
        isLoading={cancellation.isPending}
        isDisabled={cancellation.isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Cancel your request to join ${unit.label}?`}
          message="To ask again, you'll need to scan its QR code again."
          confirmLabel="Cancel request"
          cancelLabel="Keep waiting"
          onConfirm={cancellation.mutate}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { DELETED_USER_NAME, routes } from '@foyerkey/protocol';
import { router } from 'expo-router';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import type { ApiError } from '../../api/api-error';
import { callRoute } from '../../api/client';
import { endSession } from '../../api/session-store';
import { useApiForm } from '../../api/use-api-form';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Card, RowGroup } from '../../components/card';
import { Dialog } from '../../components/dialog';
import { CodeField } from '../../components/form-field';
import { FormScreen } from '../../components/form-screen';
import { ListRow } from '../../components/list-row';
import { showToast } from '../../components/toast-store';
import { isApproved } from '../units/memberships';
import { selectUnit } from '../units/unit-store';
import { useMe } from '../units/use-me';

const formSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^DELETE$/i, 'Type the word DELETE.'),
});

function showMembers(unitId: string): void {
  selectUnit(unitId);
  router.dismissTo('/members');
}

export function DeleteAccountScreen(): ReactNode {
  const isAdmin = useMe().data?.memberships.some((membership) => isApproved(membership) && membership.role === 'admin');
  const [blockingUnits, setBlockingUnits] = useState<ApiError['details']['units']>();
  const { form, submitForm, submitButtonProps } = useApiForm({
    schema: formSchema,
    defaultValues: { confirmation: '' },
    mutationFn: () => callRoute(routes.deleteMe, {}),
    onSuccess: () => {
      endSession('signed_out');
      showToast({ tone: 'success', message: 'Your account has been deleted.' });
    },
    errorHandlers: { admin_transfer_required: ({ details }) => setBlockingUnits(details.units ?? []) },
  });

  return (
    <FormScreen title="Delete account">
      <Card>
        <AppText variant="strong" color="error">
          This can't be undone.
        </AppText>
        <AppText>
          You'll leave every unit, and your name, e-mail and apartment number will be erased. History will show "
          {DELETED_USER_NAME}" in place of your name.
        </AppText>
        <AppText>Your tags keep working until the administrator removes them.</AppText>
        {isAdmin && (
          <AppText>
            Where you're the only member, the next person to scan the unit's QR code will control the door.
          </AppText>
        )}
      </Card>
      <CodeField form={form} name="confirmation" label="Type DELETE to confirm" onSubmitEditing={submitForm} />
      <Button label="Delete account" tone="error" {...submitButtonProps} />
      {blockingUnits && (
        <Dialog
          title="Transfer admin first"
          message="Nothing has been deleted. Other members rely on you here, so make one of them the administrator first."
          onDismiss={() => setBlockingUnits(undefined)}
        >
          <RowGroup>
            {blockingUnits.map(({ id, label }) => (
              <ListRow key={id} icon={ShieldUser} title={label} hasChevron onPress={() => showMembers(id)} />
            ))}
          </RowGroup>
          <Button label="Close" variant="text" onPress={() => setBlockingUnits(undefined)} />
        </Dialog>
      )}
    </FormScreen>
  );
}

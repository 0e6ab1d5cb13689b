import { routes } from '@foyerkey/protocol';
import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { callRoute } from '../../api/client';
import { endSession } from '../../api/session-store';
import { useApiMutation } from '../../api/use-api-mutation';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';

export function AccountSection(): ReactNode {
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  // The server must confirm it, or this phone would go on receiving the user's pushes.
  const { mutate: signOut, isDisabled } = useApiMutation({
    mutationFn: () => callRoute(routes.logOut, {}),
    onSuccess: () => endSession('signed_out'),
  });

  return (
    <>
      <Section title="Account">
        <ListRow
          icon={LockKeyhole}
          tone="textSecondary"
          title="Change password"
          hasChevron
          isDisabled={isDisabled}
          onPress={() => router.push('/change-password')}
        />
        <ListRow
          icon={LogOut}
          tone="textSecondary"
          title="Sign out"
          isDisabled={isDisabled}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon={Trash}
          tone="error"
          title="Delete account"
          hasChevron
          isDisabled={isDisabled}
          onPress={() => router.push('/delete-account')}
        />
      </Section>
      {isConfirmingSignOut && (
        <ConfirmDialog
          title="Sign out?"
          message="This phone won't open the door or get alerts until you sign in again."
          confirmLabel="Sign out"
          tone="primary"
          onConfirm={signOut}
          onDismiss={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}

import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { Button } from './button';
import { Dialog } from './dialog';
import { goBack, Header } from './header';
import { Screen } from './screen';

interface FormScreenProps {
  title: string;
  /** When true, leaving the screen asks first. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

export function FormScreen({ title, hasUnsavedInput = false, children }: FormScreenProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  return (
    <Screen header={<Header title={title} onBack={goBack} />}>
      {children}
      {blockedAction && (
        <Dialog
          title="Discard what you typed?"
          message="It hasn't been saved."
          onDismiss={() => setBlockedAction(null)}
        >
          <Button label="Discard" tone="error" onPress={() => navigation.dispatch(blockedAction)} />
          <Button label="Keep editing" variant="text" tone="textSecondary" onPress={() => setBlockedAction(null)} />
        </Dialog>
      )}
    </Screen>
  );
}

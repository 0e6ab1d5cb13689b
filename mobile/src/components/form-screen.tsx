import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { DiscardDialog } from './discard-dialog';
import { goBack, Header } from './header';
import { Screen } from './screen';
import { showToast } from './toast-store';

export interface FormStatus {
  isDirty: boolean;
  /** A function, since a saved form navigates away before it renders again. */
  isSaved: () => boolean;
}

/** Returns a function that confirms a save and closes the screen, unless the user has left it in the meantime. */
export function useCloseForm(): (message: string, detail?: string) => void {
  const navigation = useNavigation();
  return (message, detail) => {
    showToast({ tone: 'success', message, detail });
    if (navigation.isFocused()) goBack();
  };
}

interface FormScreenProps {
  title: string;
  /** When given, leaving the screen with unsaved input asks first. */
  formStatus?: FormStatus;
  children: ReactNode;
}

export function FormScreen({ title, formStatus, children }: FormScreenProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(formStatus?.isDirty ?? false, ({ data: { action } }) => {
    if (formStatus?.isSaved()) navigation.dispatch(action);
    else setBlockedAction(action);
  });
  return (
    <Screen header={<Header title={title} onBack={goBack} />}>
      {children}
      {blockedAction && (
        <DiscardDialog onDiscard={() => navigation.dispatch(blockedAction)} onDismiss={() => setBlockedAction(null)} />
      )}
    </Screen>
  );
}

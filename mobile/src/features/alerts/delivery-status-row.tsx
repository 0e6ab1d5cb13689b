import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { Button } from '../../components/button';
import { ListRow } from '../../components/list-row';
import { SPACING, type Tone } from '../../theme';
import { OpenSettingsButton } from '../linking/open-settings-button';
import type { DeliveryStatus } from './delivery-status';
import { usePermissionRequest } from './use-push-permission';
import { repeatPushRegistration, useIsRegistering } from './use-push-registration';

function AllowButton(): ReactNode {
  const { mutate, isPending } = usePermissionRequest();
  return <Button label="Allow notifications" isLoading={isPending} onPress={mutate} />;
}

function RegisterButton(): ReactNode {
  return <Button label="Try again" variant="outlined" isDisabled={!useIsOnline()} onPress={repeatPushRegistration} />;
}

interface StatusAppearance {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  ActionButton?: () => ReactNode;
}

const FOREGROUND_ONLY = { icon: TriangleAlert, tone: 'error', title: 'No alerts when the app is closed' } as const;

const APPEARANCES: Record<DeliveryStatus | 'checking' | 'off', StatusAppearance> = {
  ready: {
    icon: CircleCheck,
    tone: 'success',
    title: 'Alerts reach this phone',
    subtitle: 'Even when the app is closed.',
  },
  checking: {
    icon: Hourglass,
    tone: 'textSecondary',
    title: 'Setting up this phone…',
    subtitle: 'Until then, alerts show only while the app is open.',
  },
  off: {
    icon: BellOff,
    tone: 'textSecondary',
    title: 'Alerts are off on all your phones',
    subtitle: "You'll still find them on Home and in History.",
  },
  requestable: {
    ...FOREGROUND_ONLY,
    subtitle: 'Foyerkey needs your permission to send notifications.',
    ActionButton: AllowButton,
  },
  denied: {
    ...FOREGROUND_ONLY,
    subtitle: "Foyerkey's notifications are turned off in this phone's settings.",
    ActionButton: OpenSettingsButton,
  },
  no_token: {
    ...FOREGROUND_ONLY,
    subtitle: "This phone couldn't be registered for notifications.",
    ActionButton: RegisterButton,
  },
  no_gateway: {
    ...FOREGROUND_ONLY,
    subtitle: "Your building's Foyerkey server isn't set up to send notifications. Ask whoever runs it.",
  },
  unsupported: {
    ...FOREGROUND_ONLY,
    subtitle: "A browser can't get Foyerkey's notifications. Use the phone app for those.",
  },
};

interface DeliveryStatusRowProps {
  /** Undefined until the permission has been read. */
  status: DeliveryStatus | 'off' | undefined;
}

export function DeliveryStatusRow({ status }: DeliveryStatusRowProps): ReactNode {
  const isChecking = useIsRegistering() && status === 'no_token';
  const { ActionButton, ...rowProps } = APPEARANCES[!status || isChecking ? 'checking' : status];
  return (
    <View aria-live="polite">
      <ListRow {...rowProps} />
      {ActionButton && (
        <View style={styles.action}>
          <ActionButton />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { padding: SPACING.medium, paddingTop: 0 },
});

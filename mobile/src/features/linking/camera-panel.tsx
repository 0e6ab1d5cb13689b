import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/app-text';
import { EmptyState, LoadingState } from '../../components/states';
import { OpenSettingsButton } from './open-settings-button';
import { QrScanner } from './qr-scanner';
import { useCameraAccess } from './use-camera-access';

interface CameraPanelProps {
  onScan: (qrPayload: string) => void;
}

/** The scanner, or the reason why there is none. */
export function CameraPanel({ onScan }: CameraPanelProps): ReactNode {
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  if (access === 'denied') {
    return (
      <EmptyState
        icon={CameraOff}
        title="Camera access is off"
        message="Foyerkey needs the camera to read the QR code on your door unit. It takes no photos."
      >
        <OpenSettingsButton />
      </EmptyState>
    );
  }
  if (access === 'unavailable' || hasFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera didn't start"
        message="You can type the code that is printed under the QR code instead."
      />
    );
  }
  // The camera is released while another screen covers this one.
  if (access === 'checking' || !isFocused) return <LoadingState />;
  return (
    <>
      <AppText color="textSecondary">Scan the QR code on the unit at your building's front door.</AppText>
      <QrScanner onScan={onScan} onError={() => setHasFailed(true)} />
    </>
  );
}

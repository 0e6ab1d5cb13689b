import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { SettingsButton } from '../settings/settings-button';
import { CameraPanel } from './camera-panel';
import { useScannedCodeStore } from './scanned-code-store';

function showDetailsScreen(qrPayload: string | null): void {
  useScannedCodeStore.setState({ qrPayload });
  router.navigate('/link-details');
}

interface LinkDeviceScreenProps {
  /** Absent when this is the user's start screen. */
  onBack?: () => void;
}

export function LinkDeviceScreen({ onBack }: LinkDeviceScreenProps): ReactNode {
  return (
    <Screen
      header={<Header title="Link device" onBack={onBack} action={!onBack && <SettingsButton />} />}
      footer={
        <Button label="Enter code instead" icon={Keyboard} variant="outlined" onPress={() => showDetailsScreen(null)} />
      }
    >
      <CameraPanel onScan={showDetailsScreen} />
    </Screen>
  );
}

import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';

export function OpenSettingsButton(): ReactNode {
  return <Button label="Open settings" onPress={openSettings} />;
}

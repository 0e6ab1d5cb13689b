import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/button';

/** The way to Settings from a screen that has no tab bar. */
export function SettingsButton(): ReactNode {
  return <IconButton icon={Settings} label="Settings" onPress={() => router.push('/account')} />;
}

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../api/connectivity';
import { SPACING, useTheme } from '../theme';
import { AppText } from './app-text';
import { Icon } from './icon';
import { useAnnouncement } from './use-announcement';

const OFFLINE_TEXT = "You're offline";

export function OfflineBanner(): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : OFFLINE_TEXT);
  if (isOnline) return null;
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.textPrimary }]}>
      <Icon icon={WifiOff} color="background" size={16} />
      <AppText variant="label" color="background">
        {OFFLINE_TEXT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
  },
});

import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { AppText } from './app-text';
import { IconButton } from './button';

/** Returns to the previous screen, or to the start screen after a deep link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button. Usually `goBack`. */
  onBack?: () => void;
  action?: ReactNode;
}

export function Header({ title, subtitle, onBack, action }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={[styles.titleLine, onBack && styles.titleLineWithBackButton]}>
        {onBack && <IconButton icon={ArrowLeft} label="Back" color="textPrimary" onPress={onBack} />}
        <AppText role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.medium, paddingTop: SPACING.small + SPACING.tiny, paddingBottom: SPACING.small },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny, minHeight: MIN_TOUCH_SIZE },
  titleLineWithBackButton: { marginStart: SPACING.tiny - SPACING.medium },
  title: { flex: 1 },
  subtitle: { marginTop: -SPACING.tiny, marginBottom: SPACING.tiny },
});

import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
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
    <View style={[styles.header, onBack && styles.headerWithBackButton]}>
      {onBack && <IconButton icon={ArrowLeft} label="Back" color="textPrimary" onPress={onBack} />}
      <View style={styles.titles}>
        <AppText role="heading" variant={onBack ? 'heading' : 'title'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    minHeight: 72,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
  },
  headerWithBackButton: { paddingStart: SPACING.tiny },
  titles: { flex: 1 },
});

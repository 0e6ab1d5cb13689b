import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useTheme } from '../theme';
import { AppText } from './app-text';

interface DialogProps {
  title: string;
  message?: string;
  children: ReactNode;
  onDismiss: () => void;
}

/** A modal panel within thumb reach, shown while it is mounted. It covers toasts, so close it before acting. */
export function Dialog({ title, message, children, onDismiss }: DialogProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses to present a modal while another is still animating out.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View
        style={[
          styles.container,
          { paddingTop: insets.top + SPACING.huge, paddingBottom: insets.bottom + SPACING.small },
        ]}
      >
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={styles.lines}>
              <AppText role="heading" aria-level={2} variant="heading">
                {title}
              </AppText>
              {message ? <AppText color="textSecondary">{message}</AppText> : null}
            </View>
            {children}
          </ScrollView>
        </View>
        {/* After the panel, so that focus starts at the panel's text. */}
        <Pressable
          role="button"
          aria-label="Close dialog"
          onPress={onDismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: SPACING.small },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * SPACING.small,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: SPACING.small, padding: SPACING.medium },
  lines: { gap: SPACING.small, paddingVertical: SPACING.small },
});

import { type ReactNode, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useTheme } from '../theme';
import { AppText } from './app-text';

/** The mounted dialogs, oldest first. */
const useDialogStore = create<{ ids: string[] }>(() => ({ ids: [] }));

function useIsNewestDialog(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    useDialogStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useDialogStore.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
  }, [id]);
  return useDialogStore(({ ids }) => ids.at(-1) === id);
}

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
  const isNewest = useIsNewestDialog();
  // The keyboard would cover the panel.
  useEffect(() => Keyboard.dismiss(), []);
  // iOS refuses to present a second modal beside the first, and React Native does not try again.
  if (!isNewest) return null;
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

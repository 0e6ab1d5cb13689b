import { SECOND_MS } from '@foyerkey/protocol';
import { useSegments } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../api/connectivity';
import { RADIUS, SPACING, TAB_BAR_HEIGHT, useTheme } from '../theme';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';
import { dismissToast, type Toast, useToastStore } from './toast-store';
import { useAnnouncement } from './use-announcement';

const DURATION_MS_BY_TONE = { success: 5 * SECOND_MS, error: 10 * SECOND_MS };

// Built on Paper's Surface, because its Snackbar requests the native animation driver, which warns in browsers.
function ToastView({ tone, message, detail, onRetry }: Toast): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  useAnnouncement(detail ? `${message} ${detail}` : message);
  useEffect(() => {
    const timer = setTimeout(dismissToast, DURATION_MS_BY_TONE[tone]);
    return () => clearTimeout(timer);
  }, [tone]);

  function handleRetry(): void {
    dismissToast();
    onRetry?.();
  }

  return (
    <Surface elevation={3} style={[styles.surface, { borderColor: colors[tone] }]}>
      <View testID="toast" role="alert" style={styles.content}>
        <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color={tone} size={24} />
        <View style={styles.body}>
          <View style={styles.lines}>
            <AppText variant="strong">{message}</AppText>
            {detail ? (
              <AppText variant="caption" color="textSecondary">
                {detail}
              </AppText>
            ) : null}
          </View>
          {onRetry && <Button label="Retry" variant="text" isDisabled={!isOnline} onPress={handleRetry} />}
        </View>
      </View>
    </Surface>
  );
}

export function ToastHost(): ReactNode {
  const { toast, sequenceNumber, footer } = useToastStore();
  const insets = useSafeAreaInsets();
  const hasTabBar = useSegments()[0] === '(tabs)';
  const marginBottom = insets.bottom + (hasTabBar ? TAB_BAR_HEIGHT : 0) + (footer?.height ?? 0);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      {toast && (
        // A tap dismisses the toast, and never reaches a control that it hides.
        <Pressable accessible={false} tabIndex={-1} onPress={dismissToast} style={{ marginBottom }}>
          <ToastView key={sequenceNumber} {...toast} />
        </Pressable>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  surface: { margin: SPACING.small, borderRadius: RADIUS.control, borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: 56,
    paddingStart: SPACING.medium,
    paddingEnd: SPACING.tiny,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  lines: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: SPACING.small },
});

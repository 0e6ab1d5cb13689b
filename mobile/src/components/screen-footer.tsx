import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../theme';
import { raiseToasts } from './toast-store';

interface ScreenFooterProps {
  children: ReactNode;
}

/** Controls fixed below a screen's scrolling content, which fades out above them. Toasts stay clear of them. */
export function ScreenFooter({ children }: ScreenFooterProps): ReactNode {
  const { colors } = useTheme();
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => raiseToasts(height), [height]));
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, { boxShadow: `0 -8px 8px ${colors.background}` }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.small, padding: SPACING.medium, paddingTop: SPACING.tiny },
});

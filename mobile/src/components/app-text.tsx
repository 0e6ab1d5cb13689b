import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Colors } from '../colors';
import { TEXT_STYLES, useTheme } from '../theme';

/** Text that is large already grows less, as in both platforms' own type scales. Body text has no limit. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_STYLES, number>> = { display: 1.4, title: 1.4, heading: 1.6 };

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof Colors;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[styles.text, TEXT_STYLES[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

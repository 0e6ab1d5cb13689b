import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Colors } from '../colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type Tone, useTheme } from '../theme';
import { AppText } from './app-text';
import { Icon } from './icon';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  tone?: Tone;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, as in "Approve Ada Novak". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

// Built on Paper's ripple, because Paper's own Button truncates its label at large text sizes.
export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = variant === 'filled' ? 'onPrimary' : tone;
  const variantStyles = {
    filled: { backgroundColor: colors[tone] },
    outlined: { borderWidth: 1, borderColor: colors.outline },
    text: null,
  };
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      borderless
      rippleColor={`${colors[contentColor]}33`}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], isDisabled && !isLoading && styles.disabled, style]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
        {icon && !isLoading && <Icon icon={icon} color={contentColor} />}
        <AppText variant="strong" color={contentColor} isCentered>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: keyof Colors;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps): ReactNode {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} size={22} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', borderRadius: RADIUS.control, justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
  },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});

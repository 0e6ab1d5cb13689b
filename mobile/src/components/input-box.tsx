import { type ComponentType, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES, useTheme } from '../theme';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Replaces `TextInput`, as a bottom sheet requires. */
  inputComponent?: ComponentType<TextInputProps>;
}

/** A bordered text input that shows its focus. `FormField` and `SearchField` are built on it. */
export function InputBox({
  hasError,
  leading,
  trailing,
  inputComponent: Input = TextInput,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = hasError ? colors.error : colors.primary;
  const borderColor = isFocused || hasError ? accentColor : colors.outline;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor, outlineColor: borderColor },
        isFocused && styles.focusedBox,
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <Input
        placeholderTextColor={colors.textSecondary}
        selectionColor={`${colors.primary}99`}
        cursorColor={colors.primary}
        {...inputProps}
        aria-invalid={hasError}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[styles.input, { color: colors.textPrimary }, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control, borderWidth: 1 },
  focusedBox: { outlineStyle: 'solid', outlineWidth: 1 },
  leading: { marginStart: SPACING.medium, marginEnd: -SPACING.small },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

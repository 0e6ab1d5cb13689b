import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { type FieldPath, type FieldValues, type UseFormReturn, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './app-text';
import { IconButton } from './button';
import { Icon } from './icon';
import { InputBox, type InputBoxProps } from './input-box';
import { useAnnouncement } from './use-announcement';

interface FormFieldProps<Input extends FieldValues, Output> extends InputBoxProps {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
  /** The field that Return moves to. The last field passes `onSubmitEditing` instead. */
  nextName?: FieldPath<Input>;
}

export function FormField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  nextName,
  ...inputProps
}: FormFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const errorMessage = fieldState.error?.message;
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <InputBox
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        enterKeyHint={nextName ? 'next' : 'done'}
        submitBehavior="submit"
        // react-native-web reads this in place of submitBehavior.
        blurOnSubmit={false}
        onSubmitEditing={nextName && (() => form.setFocus(nextName))}
        {...inputProps}
        ref={field.ref}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
      />
      {errorMessage ? (
        <View role="alert" style={styles.error}>
          <Icon icon={CircleAlert} color="error" size={16} />
          <AppText variant="caption" color="error">
            {errorMessage}
          </AppText>
        </View>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function EmailField<Input extends FieldValues, Output>(
  props: Omit<FormFieldProps<Input, Output>, 'label'>,
): ReactNode {
  return (
    <FormField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>(props: FormFieldProps<Input, Output>): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const toggle = (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      label={isRevealed ? 'Hide characters' : 'Show characters'}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <FormField secureTextEntry={!isRevealed} autoCapitalize="none" autoCorrect={false} trailing={toggle} {...props} />
  );
}

/** For codes and other text that the keyboard must not correct. */
export function CodeField<Input extends FieldValues, Output>(props: FormFieldProps<Input, Output>): ReactNode {
  return <FormField autoCapitalize="characters" autoComplete="off" autoCorrect={false} spellCheck={false} {...props} />;
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tiny },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});

import { loginRequestSchema, routes } from '@foyerkey/protocol';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { callRoute } from '../../api/client';
import { startSession, useSessionStore } from '../../api/session-store';
import { useApiForm } from '../../api/use-api-form';
import { AppText } from '../../components/app-text';
import { AttentionCard } from '../../components/attention-card';
import { BrandMark } from '../../components/brand-mark';
import { Button } from '../../components/button';
import { EmailField, PasswordField } from '../../components/form-field';
import { Screen } from '../../components/screen';
import { SPACING } from '../../theme';

export function WelcomeScreen(): ReactNode {
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const { form, submitForm, submitButtonProps } = useApiForm({
    schema: loginRequestSchema,
    defaultValues: { email: '', password: '' },
    mutationFn: (body) => callRoute(routes.logIn, { body }),
    onSuccess: startSession,
    fieldErrors: { invalid_credentials: { name: 'password', message: 'Wrong e-mail or password.' } },
  });

  return (
    <Screen>
      <View style={styles.brand}>
        <BrandMark />
        <AppText role="heading" variant="display">
          Foyerkey
        </AppText>
        <AppText color="textSecondary" isCentered>
          The key to your building's front door.
        </AppText>
      </View>
      {hasExpired && (
        <AttentionCard icon={LogOut} title="You've been signed out" subtitle="Sign in again to open the door." />
      )}
      <EmailField form={form} name="email" nextName="password" />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <View style={styles.actions}>
        <Button label="Sign in" {...submitButtonProps} />
        <Button label="Create account" variant="outlined" onPress={() => router.push('/register')} />
        <Button label="Forgot password?" variant="text" onPress={() => router.push('/forgot-password')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingTop: SPACING.medium,
  },
  actions: { gap: SPACING.small, paddingTop: SPACING.small },
});

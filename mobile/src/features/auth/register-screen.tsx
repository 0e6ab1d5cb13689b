import { registerRequestSchema, routes } from '@foyerkey/protocol';
import type { ReactNode } from 'react';
import { callRoute } from '../../api/client';
import { startSession } from '../../api/session-store';
import { useApiForm } from '../../api/use-api-form';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { EmailField, FormField, PasswordField } from '../../components/form-field';
import { FormScreen } from '../../components/form-screen';
import { DISPLAY_NAME_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from './field-props';

export function RegisterScreen(): ReactNode {
  const { form, submitForm, submitButtonProps, formStatus } = useApiForm({
    schema: registerRequestSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    mutationFn: (body) => callRoute(routes.registerUser, { body }),
    onSuccess: startSession,
    fieldErrors: {
      email_already_registered: { name: 'email', message: 'This e-mail already has an account. Sign in instead.' },
    },
  });

  return (
    <FormScreen title="Create account" formStatus={formStatus}>
      <AppText color="textSecondary">
        Foyerkey is for buildings with a Foyerkey door unit. You'll scan its QR code next.
      </AppText>
      <FormField form={form} name="displayName" {...DISPLAY_NAME_FIELD_PROPS} nextName="email" />
      <EmailField form={form} name="email" nextName="password" />
      <PasswordField
        form={form}
        name="password"
        {...NEW_PASSWORD_FIELD_PROPS}
        label="Password"
        onSubmitEditing={submitForm}
      />
      <Button label="Create account" {...submitButtonProps} />
    </FormScreen>
  );
}

import { MINUTE_MS, RESET_CODE_LIFETIME_MS, resetPasswordRequestSchema, routes } from '@foyerkey/protocol';
import type { ReactNode } from 'react';
import { callRoute } from '../../api/client';
import { useApiForm } from '../../api/use-api-form';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { CodeField, EmailField, PasswordField } from '../../components/form-field';
import { FormScreen, useCloseForm } from '../../components/form-screen';
import { NEW_PASSWORD_FIELD_PROPS } from './field-props';

export function ForgotPasswordScreen(): ReactNode {
  const closeForm = useCloseForm();
  const { form, submitForm, submitButtonProps, formStatus } = useApiForm({
    schema: resetPasswordRequestSchema,
    defaultValues: { email: '', resetCode: '', password: '' },
    mutationFn: (body) => callRoute(routes.resetPassword, { body }),
    onSuccess: () => closeForm('Password changed.', 'Sign in with your new password.'),
    fieldErrors: {
      invalid_reset_code: {
        name: 'resetCode',
        message: "This code doesn't match that e-mail, or it has expired or been used.",
      },
    },
  });

  return (
    <FormScreen title="Forgot password" formStatus={formStatus}>
      <AppText color="textSecondary">
        Ask whoever runs Foyerkey for your building for a reset code. A new password signs you out on every phone.
      </AppText>
      <EmailField form={form} name="email" nextName="resetCode" />
      <CodeField
        form={form}
        name="resetCode"
        label="Reset code"
        hint={`It works once, within ${RESET_CODE_LIFETIME_MS / MINUTE_MS} minutes.`}
        nextName="password"
      />
      <PasswordField form={form} name="password" {...NEW_PASSWORD_FIELD_PROPS} onSubmitEditing={submitForm} />
      <Button label="Set new password" {...submitButtonProps} />
    </FormScreen>
  );
}

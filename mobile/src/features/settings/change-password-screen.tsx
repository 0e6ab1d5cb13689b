import { changePasswordRequestSchema, routes } from '@foyerkey/protocol';
import type { ReactNode } from 'react';
import { callRoute } from '../../api/client';
import { useApiForm } from '../../api/use-api-form';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { PasswordField } from '../../components/form-field';
import { FormScreen, useCloseForm } from '../../components/form-screen';
import { NEW_PASSWORD_FIELD_PROPS } from '../auth/field-props';

export function ChangePasswordScreen(): ReactNode {
  const closeForm = useCloseForm();
  const { form, submitForm, submitButtonProps, formStatus } = useApiForm({
    schema: changePasswordRequestSchema,
    defaultValues: { currentPassword: '', password: '' },
    mutationFn: (body) => callRoute(routes.changePassword, { body }),
    onSuccess: () => closeForm('Password changed.', 'Every other phone is signed out.'),
    fieldErrors: { invalid_password: { name: 'currentPassword', message: "That isn't your current password." } },
  });

  return (
    <FormScreen title="Change password" formStatus={formStatus}>
      <AppText color="textSecondary">This signs you out on every other phone, so do it if you've lost one.</AppText>
      <PasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        nextName="password"
      />
      <PasswordField form={form} name="password" {...NEW_PASSWORD_FIELD_PROPS} onSubmitEditing={submitForm} />
      <Button label="Change password" {...submitButtonProps} />
    </FormScreen>
  );
}

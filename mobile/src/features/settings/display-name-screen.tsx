import { displayNameSchema, routes } from '@foyerkey/protocol';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { callRoute } from '../../api/client';
import { useApiForm } from '../../api/use-api-form';
import { Button } from '../../components/button';
import { FormField } from '../../components/form-field';
import { FormScreen, useCloseForm } from '../../components/form-screen';
import { DISPLAY_NAME_FIELD_PROPS } from '../auth/field-props';
import { updateCachedMe, useMe } from '../units/use-me';

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameScreen(): ReactNode {
  const closeForm = useCloseForm();
  const { form, submitForm, submitButtonProps, formStatus } = useApiForm({
    schema: formSchema,
    defaultValues: { displayName: useMe().data?.user.displayName },
    mutationFn: (body) => callRoute(routes.updateMe, { body }),
    onSuccess: async ({ user }) => {
      await updateCachedMe(() => ({ user }));
      closeForm('Name saved.');
    },
  });

  return (
    <FormScreen title="Your name" formStatus={formStatus}>
      <FormField form={form} name="displayName" {...DISPLAY_NAME_FIELD_PROPS} autoFocus onSubmitEditing={submitForm} />
      <Button label="Save" {...submitButtonProps} />
    </FormScreen>
  );
}

import { renameUnitRequestSchema, routes } from '@foyerkey/protocol';
import type { ReactNode } from 'react';
import { callRoute } from '../../api/client';
import { refreshResource } from '../../api/query-client';
import { useApiForm } from '../../api/use-api-form';
import { Button } from '../../components/button';
import { FormField } from '../../components/form-field';
import { FormScreen, useCloseForm } from '../../components/form-screen';
import type { MembershipProps } from '../units/unit-scope';

export function RenameUnitScreen({ membership: { unit } }: MembershipProps): ReactNode {
  const closeForm = useCloseForm();
  const { form, submitForm, submitButtonProps, formStatus } = useApiForm({
    schema: renameUnitRequestSchema,
    defaultValues: { label: unit.label },
    mutationFn: (body) => callRoute(routes.renameUnit, { params: { unitId: unit.id }, body }),
    onSuccess: async () => {
      await refreshResource(unit.id, 'me');
      closeForm('Unit renamed.');
    },
  });

  return (
    <FormScreen title="Rename unit" formStatus={formStatus}>
      <FormField
        form={form}
        name="label"
        label="Unit name"
        hint="Every member sees this name."
        autoComplete="off"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label="Save" {...submitButtonProps} />
    </FormScreen>
  );
}

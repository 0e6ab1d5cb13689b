import { DEFAULT_UNIT_LABEL, routes } from '@foyerkey/protocol';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { callRoute } from '../../api/client';
import { useApiForm } from '../../api/use-api-form';
import { AttentionCard } from '../../components/attention-card';
import { Button } from '../../components/button';
import { CodeField, FormField } from '../../components/form-field';
import { FormScreen } from '../../components/form-screen';
import { linkFormSchema } from './link-form-schema';
import { useScannedCodeStore } from './scanned-code-store';
import { useClaimNavigation } from './use-claim-navigation';

export function LinkDetailsScreen(): ReactNode {
  const qrPayload = useScannedCodeStore((state) => state.qrPayload);
  const [isCodeEditable, setIsCodeEditable] = useState(qrPayload === null);
  const finishClaim = useClaimNavigation();
  const { form, submitForm, submitButtonProps, formStatus } = useApiForm({
    schema: linkFormSchema,
    defaultValues: { code: qrPayload ?? '', apartmentNumber: '', label: '' },
    mutationFn: (body) => callRoute(routes.claimUnit, { body }),
    onSuccess: finishClaim,
    errorHandlers: { invalid_claim: showCodeError },
  });

  function showCodeError(): void {
    setIsCodeEditable(true);
    form.setError('code', {
      message: 'No unit has this code. Check it against the label, or ask whether it has been replaced.',
    });
  }

  return (
    <FormScreen title="Link device" formStatus={formStatus}>
      {isCodeEditable ? (
        <CodeField
          form={form}
          name="code"
          label="Link code"
          hint="It's printed under the QR code. Spaces and hyphens don't matter."
          multiline
          numberOfLines={2}
          blurOnSubmit
          autoFocus
          nextName="apartmentNumber"
        />
      ) : (
        <AttentionCard icon={Check} tone="success" title="QR code scanned" subtitle="Now tell us where you live." />
      )}
      <FormField
        form={form}
        name="apartmentNumber"
        label="Apartment number"
        hint="As it's written on your door, like 12B."
        autoComplete="address-line2"
        autoCorrect={false}
        autoFocus={qrPayload !== null}
        onSubmitEditing={submitForm}
      />
      <FormField
        form={form}
        name="label"
        label="Unit name (optional)"
        hint="Used only if you're the first to link this unit, which makes you its administrator."
        placeholder={DEFAULT_UNIT_LABEL}
        autoComplete="off"
        onSubmitEditing={submitForm}
      />
      <Button label="Link device" {...submitButtonProps} />
    </FormScreen>
  );
}

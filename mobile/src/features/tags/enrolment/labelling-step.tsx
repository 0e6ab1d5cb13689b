import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ComponentProps, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { refreshResource } from '../../../api/query-client';
import { useApiForm } from '../../../api/use-api-form';
import { Button } from '../../../components/button';
import { useCloseGuard } from '../../../components/sheet/sheet-context';
import { StatusLine } from '../../../components/status-line';
import { showToast } from '../../../components/toast-store';
import { useAnnouncement } from '../../../components/use-announcement';
import { SPACING } from '../../../theme';
import { TAG_FIELD_ERRORS, tagFieldsSchema } from '../form/tag-fields';
import { TagForm } from '../form/tag-form';
import { type Enrolment, finishEnrolment, updateEnrolment } from './enrolment-store';
import { saveTag } from './save-tag';

interface LabellingStepProps {
  enrolment: Enrolment;
  maskedUid: string;
}

export function LabellingStep({ enrolment, maskedUid }: LabellingStepProps): ReactNode {
  const { unitId, commandId, draft, batch } = enrolment;
  const shouldAddNextRef = useRef(false);
  const { form, submitForm, submitButtonProps } = useApiForm({
    schema: tagFieldsSchema,
    defaultValues: draft,
    fieldErrors: TAG_FIELD_ERRORS,
    errorHandlers: {
      invalid_enrolment_status: () => updateEnrolment(commandId, { failure: 'save_window_expired' }),
      tag_already_added: () => updateEnrolment(commandId, { failure: 'tag_already_added' }),
      tag_limit_reached: () => updateEnrolment(commandId, { failure: 'tag_limit_reached' }),
    },
    mutationFn: (fields) => saveTag(enrolment, fields),
    onSuccess: (_result, fields) => {
      void refreshResource(unitId, 'tags');
      const isSheetOpen = finishEnrolment(enrolment, fields, shouldAddNextRef.current);
      if (!isSheetOpen) showToast({ tone: 'success', message: `${fields.label} saved.` });
    },
  });
  const { isLoading, isDisabled } = submitButtonProps;

  useAnnouncement('Tag read. Enter a label.');
  useCloseGuard(draft.label !== '' || draft.holder !== null);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => updateEnrolment(commandId, { draft: { ...values } }),
      }),
    [form, commandId],
  );

  function submitTag(shouldAddNext: boolean): void {
    if (isDisabled) return;
    shouldAddNextRef.current = shouldAddNext;
    submitForm();
  }

  function getButtonProps(shouldAddNext: boolean): Omit<ComponentProps<typeof Button>, 'label'> {
    return {
      isLoading: isLoading && shouldAddNextRef.current === shouldAddNext,
      isDisabled,
      onPress: () => submitTag(shouldAddNext),
    };
  }

  return (
    <TagForm
      unitId={unitId}
      title="Add tag"
      summary={<StatusLine icon={CircleCheck} tone="success" text={`Tag read · ${maskedUid}`} />}
      form={form}
      previousHolder={batch?.lastFields.holder}
      // Return continues a batch once one has begun.
      onSubmit={() => submitTag(batch !== undefined)}
    >
      <View style={styles.buttons}>
        <Button label="Save" {...getButtonProps(false)} />
        <Button label="Save and add next" variant="outlined" {...getButtonProps(true)} />
      </View>
    </TagForm>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.small },
});

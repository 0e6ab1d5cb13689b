import { routes, type Tag } from '@foyerkey/protocol';
import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactNode } from 'react';
import { callRoute } from '../../api/client';
import { refreshResource } from '../../api/query-client';
import { useApiForm } from '../../api/use-api-form';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet/sheet';
import { useCloseGuard } from '../../components/sheet/sheet-context';
import { StatusLine } from '../../components/status-line';
import { showToast } from '../../components/toast-store';
import { describeLastUse } from './describe-tag';
import { getHolder, TAG_FIELD_ERRORS, tagFieldsSchema } from './form/tag-fields';
import { TagForm } from './form/tag-form';

interface EditTagSheetProps {
  tag: Tag;
  onClose: () => void;
}

function EditTagForm({ tag, onClose }: EditTagSheetProps): ReactNode {
  const { unitId } = tag;
  const { form, submitForm, submitButtonProps, formStatus } = useApiForm({
    schema: tagFieldsSchema,
    defaultValues: { label: tag.label, holder: getHolder(tag) },
    fieldErrors: { ...TAG_FIELD_ERRORS, not_found: { name: 'label', message: 'This tag has been removed.' } },
    mutationFn: ({ label, holder }) =>
      callRoute(routes.updateTag, {
        params: { unitId, tagId: tag.id },
        // A tag with a holder is accounted for, which ends its review.
        body: { label, holderUserId: holder?.userId ?? null, needsReview: holder ? false : undefined },
      }),
    onSuccess: async (_response, { label }) => {
      await refreshResource(unitId, 'tags');
      showToast({ tone: 'success', message: `${label} saved.` });
      onClose();
    },
  });
  useCloseGuard(formStatus.isDirty);

  return (
    <TagForm
      unitId={unitId}
      title="Edit tag"
      summary={<StatusLine icon={Nfc} text={`${tag.maskedUid} · ${describeLastUse(tag)}`} />}
      form={form}
      onSubmit={submitForm}
    >
      <Button label="Save" {...submitButtonProps} />
    </TagForm>
  );
}

export function EditTagSheet({ tag, onClose }: EditTagSheetProps): ReactNode {
  return (
    <Sheet onClose={onClose}>
      <EditTagForm tag={tag} onClose={onClose} />
    </Sheet>
  );
}

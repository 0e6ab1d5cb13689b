import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/button';
import { FormField } from '../../../components/form-field';
import { SheetPage } from '../../../components/sheet/sheet-page';
import { SheetTextInput } from '../../../components/sheet/sheet-text-input';
import { HolderField } from './holder-field';
import { HolderPicker } from './holder-picker';
import type { Holder, TagFields } from './tag-fields';

interface TagFormProps {
  unitId: string;
  title: string;
  /** Identifies the tag, above the fields. */
  summary: ReactNode;
  form: UseFormReturn<TagFields>;
  /** The holder of the tag saved before this one, offered in one tap. */
  previousHolder?: Holder | null;
  /** Called on Return. */
  onSubmit: () => void;
  /** The submit buttons. */
  children: ReactNode;
}

/** The content of a sheet: a tag's label and holder, or the holder picker in their place. */
export function TagForm({ unitId, title, summary, form, previousHolder, onSubmit, children }: TagFormProps): ReactNode {
  const [isPickingHolder, setIsPickingHolder] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'holder' });

  function selectHolder(holder: Holder | null): void {
    field.onChange(holder);
    setIsPickingHolder(false);
  }

  if (isPickingHolder) {
    return (
      <HolderPicker
        unitId={unitId}
        selectedHolder={field.value}
        onSelect={selectHolder}
        onBack={() => setIsPickingHolder(false)}
      />
    );
  }
  return (
    <SheetPage title={title}>
      {summary}
      <FormField
        form={form}
        name="label"
        label="Label"
        hint="Something that tells it apart, like “Blue fob”."
        inputComponent={SheetTextInput}
        autoComplete="off"
        autoFocus={form.getValues('label') === ''}
        onSubmitEditing={onSubmit}
      />
      <View>
        <HolderField
          holder={field.value}
          errorMessage={fieldState.error?.message}
          onPress={() => setIsPickingHolder(true)}
        />
        {previousHolder && !field.value && (
          <Button
            label={`Same holder: ${previousHolder.displayName}`}
            variant="text"
            onPress={() => selectHolder(previousHolder)}
          />
        )}
      </View>
      {children}
    </SheetPage>
  );
}

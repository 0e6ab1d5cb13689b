import { useRef } from 'react';
import type { DefaultValues, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { FormStatus } from '../components/form-screen';
import { useZodForm } from '../components/use-zod-form';
import type { ApiErrorCode } from './api-error';
import { type ApiMutationOptions, useApiMutation } from './use-api-mutation';

interface ApiFormOptions<Input extends FieldValues, Output, Result> extends ApiMutationOptions<Output, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The server's refusals that belong at a field, with the text to show there. */
  fieldErrors?: Partial<Record<ApiErrorCode, { name: FieldPath<NoInfer<Input>>; message: string }>>;
}

interface ApiForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submitForm: () => void;
  /** Spread into the submit `Button`. */
  submitButtonProps: { isLoading: boolean; isDisabled: boolean; onPress: () => void };
  /** Pass to `FormScreen`. */
  formStatus: FormStatus;
}

/** A validated form whose submission is one `useApiMutation`. What was typed stays after a failure. */
export function useApiForm<Input extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  fieldErrors = {},
  errorHandlers,
  mutationFn,
  onSuccess,
}: ApiFormOptions<Input, Output, Result>): ApiForm<Input, Output> {
  const form = useZodForm(schema, defaultValues);
  const isSavedRef = useRef(false);
  const fieldErrorHandlers = Object.entries(fieldErrors).map(([code, { name, message }]) => [
    code,
    () => form.setError(name, { message }, { shouldFocus: true }),
  ]);
  const { mutate, isPending, isDisabled } = useApiMutation({
    mutationFn,
    onSuccess: (result, values) => {
      isSavedRef.current = true;
      return onSuccess?.(result, values);
    },
    errorHandlers: { ...Object.fromEntries(fieldErrorHandlers), ...errorHandlers },
  });

  function submitForm(): void {
    if (!isDisabled) void form.handleSubmit((values) => mutate(values))();
  }

  return {
    form,
    submitForm,
    submitButtonProps: { isLoading: isPending, isDisabled, onPress: submitForm },
    formStatus: { isDirty: form.formState.isDirty, isSaved: () => isSavedRef.current },
  };
}

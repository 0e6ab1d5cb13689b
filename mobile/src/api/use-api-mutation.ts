import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { dismissRetryToast, showToast } from '../components/toast-store';
import { ApiError, type ApiErrorCode, describeError, getErrorCode, isRefusal } from './api-error';
import { useIsOnline } from './connectivity';

export interface ApiMutationOptions<Variables, Result> {
  mutationFn: (variables: Variables) => Promise<Result>;
  /** The mutation stays pending until a returned promise settles. */
  onSuccess?: (result: Result, variables: Variables) => unknown;
  /** Each handler replaces the toast for its error code. */
  errorHandlers?: Partial<Record<ApiErrorCode, (error: ApiError, variables: Variables) => void>>;
}

export interface ApiMutation<Variables> {
  /** Ignored while an earlier call is pending, so a double tap sends one request. */
  mutate: (variables: Variables) => void;
  isPending: boolean;
  /** True while pending or offline. */
  isDisabled: boolean;
  /** The variables of the pending call. */
  pendingVariables: Variables | undefined;
}

/** Runs a user's action. An unhandled failure raises a toast, with Retry unless the server refused the request. */
export function useApiMutation<Variables = void, Result = unknown>({
  mutationFn,
  onSuccess,
  errorHandlers,
}: ApiMutationOptions<Variables, Result>): ApiMutation<Variables> {
  const isOnline = useIsOnline();
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    mutationFn,
    onSuccess,
    onError: reportError,
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function mutate(variables: Variables): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    dismissRetryToast();
    mutation.mutate(variables);
  }

  function reportError(error: Error, variables: Variables): void {
    if (error instanceof ApiError && errorHandlers?.[error.code]) {
      errorHandlers[error.code]?.(error, variables);
    } else if (getErrorCode(error) !== 'unauthenticated') {
      const onRetry = isRefusal(error) ? undefined : () => mutate(variables);
      showToast({ tone: 'error', message: describeError(error), onRetry });
    }
  }

  const { isPending, variables } = mutation;
  return { mutate, isPending, isDisabled: isPending || !isOnline, pendingVariables: isPending ? variables : undefined };
}

import { isCommandActive, routes, SECOND_MS } from '@foyerkey/protocol';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isRefusal } from '../../../api/api-error';
import { callRoute } from '../../../api/client';
import { playHaptic } from '../../../haptics';
import { type EnrolmentStep, getEnrolmentStep, parseFailure } from './enrolment-step';
import { type Enrolment, getCommandQueryKey, useEnrolmentStore } from './enrolment-store';

/** The fallback for the app channel, short because the admin is standing at the reader. */
export const COMMAND_POLL_INTERVAL_MS = SECOND_MS;

export function useEnrolmentStep(enrolment: Enrolment): EnrolmentStep {
  const { commandId, failure } = enrolment;
  // False also during the sheet's exit animation, which would otherwise show the cancellation.
  const canLookUp = useEnrolmentStore(
    (state) => state.enrolment?.commandId === commandId && state.startingCommandId !== commandId,
  );
  const { data: command, error } = useQuery({
    queryKey: getCommandQueryKey(enrolment),
    queryFn: async () => (await callRoute(routes.getCommand, { params: { commandId } })).command,
    enabled: ({ state }) => canLookUp && !failure && !isRefusal(state.error),
    refetchInterval: ({ state }) => (!state.data || isCommandActive(state.data)) && COMMAND_POLL_INTERVAL_MS,
    staleTime: 0,
  });
  const lookupFailure = isRefusal(error) ? (parseFailure(error.code) ?? 'not_started') : undefined;
  const step = getEnrolmentStep(command, failure ?? lookupFailure);

  // The admin is looking at the reader, not at the phone.
  useEffect(() => {
    if (step.name === 'labelling') playHaptic('Success');
    if (step.name === 'failed') playHaptic('Error');
  }, [step.name]);

  return step;
}

import type { OpenOutcome } from './open-door';

interface OutcomeDescription {
  message: string;
  detail?: string;
  /** True when another tap may well succeed. */
  canRetry?: boolean;
}

/** Every text names the door, since the user may have switched units while it was opening. */
export function describeOutcome(outcome: OpenOutcome, unitLabel: string): OutcomeDescription {
  const descriptions: Record<OpenOutcome, OutcomeDescription> = {
    opened: { message: `${unitLabel} opened.` },
    unit_offline: { message: 'Unit offline.', detail: `${unitLabel} can't be reached. Tags still work.` },
    expired: { message: 'Door did not respond.', detail: `No answer from ${unitLabel}.`, canRetry: true },
    forbidden: { message: 'No permission.', detail: `You're not allowed to open ${unitLabel}.` },
    unit_error: { message: 'The unit reported a failure.', detail: `${unitLabel} wasn't opened.`, canRetry: true },
    rate_limited: { message: 'Too soon after the last open.', detail: `Wait a moment, then try ${unitLabel} again.` },
    request_expired: {
      message: 'The request arrived too late.',
      detail: `${unitLabel} wasn't opened.`,
      canRetry: true,
    },
    server_error: { message: 'Something went wrong.', detail: `${unitLabel} wasn't opened.`, canRetry: true },
    unknown: { message: 'Outcome unknown.', detail: `${unitLabel} may have opened. Check the door.`, canRetry: true },
  };
  return descriptions[outcome];
}

import { type Command, isCommandActive } from '@foyerkey/protocol';

const REPORTED_FAILURES = [
  'cancelled',
  'enrolment_active',
  'forbidden',
  'tag_already_added',
  'tag_uid_random',
  'tag_uid_unsupported',
  'unit_offline',
] as const;

export type EnrolmentFailure =
  | (typeof REPORTED_FAILURES)[number]
  | 'expired'
  | 'not_started'
  | 'save_window_expired'
  | 'tag_limit_reached'
  | 'unit_error';

export type EnrolmentStep =
  | { name: 'starting' }
  | { name: 'reading'; expiresAt: string }
  | { name: 'labelling'; maskedUid: string }
  | { name: 'saved' }
  | { name: 'failed'; failure: EnrolmentFailure; maskedUid?: string | null };

/** Returns the failure that an API error code or a command's `error` names, if any. */
export function parseFailure(code: string | null | undefined): EnrolmentFailure | undefined {
  return REPORTED_FAILURES.find((failure) => failure === code);
}

/** Only the server ends the reading step, since a tag may have been read in the countdown's last moment. */
export function getEnrolmentStep(command: Command | undefined, failure: EnrolmentFailure | undefined): EnrolmentStep {
  if (failure) return { name: 'failed', failure, maskedUid: command?.maskedUid };
  if (!command) return { name: 'starting' };
  const { status, expiresAt, maskedUid, tagId, error } = command;
  if (isCommandActive(command)) return { name: 'reading', expiresAt };
  if (status === 'expired') return { name: 'failed', failure: 'expired' };
  if (status === 'done' && maskedUid) return tagId ? { name: 'saved' } : { name: 'labelling', maskedUid };
  return { name: 'failed', failure: parseFailure(error) ?? 'unit_error', maskedUid };
}

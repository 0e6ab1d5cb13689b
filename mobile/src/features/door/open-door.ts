import {
  type Command,
  isCommandActive,
  OPEN_REQUEST_WINDOW_MS,
  OPEN_TIMEOUT_MS,
  routes,
  SECOND_MS,
} from '@foyerkey/protocol';
import { type ApiErrorCode, getErrorCode, isRefusal } from '../../api/api-error';
import { callRoute } from '../../api/client';
import { generateUuid } from '../../api/generate-uuid';
import { waitForServerOffset } from '../../api/server-time';

export type OpenOutcome =
  | 'opened'
  | 'unit_offline'
  | 'expired'
  | 'forbidden'
  | 'unit_error'
  | 'rate_limited'
  | 'request_expired'
  | 'server_error'
  | 'unknown';

/** Outlasts the window in which the server accepts the request plus the one in which the unit may answer. */
const OPEN_HTTP_TIMEOUT_MS = OPEN_REQUEST_WINDOW_MS + OPEN_TIMEOUT_MS + 2 * SECOND_MS;
const MIN_LOOKUP_DURATION_MS = 5 * SECOND_MS;
const LOOKUP_TIMEOUT_MS = 4 * SECOND_MS;
const LOOKUP_INTERVAL_MS = 500;
/** Allows for a request that was accepted just before `notAfter` and has not committed yet. */
const COMMIT_MARGIN_MS = SECOND_MS;

const OUTCOMES_BY_REFUSAL: Partial<Record<ApiErrorCode, OpenOutcome>> = {
  unit_offline: 'unit_offline',
  rate_limited: 'rate_limited',
  request_expired: 'request_expired',
  forbidden: 'forbidden',
  not_found: 'forbidden',
  unauthenticated: 'forbidden',
};

/** Returns null while the command is active. */
function getCommandOutcome(command: Command): OpenOutcome | null {
  if (isCommandActive(command)) return null;
  if (command.status === 'done') return 'opened';
  if (command.status === 'expired') return 'expired';
  return command.error === 'forbidden' || command.error === 'request_expired' ? command.error : 'unit_error';
}

interface Lookup {
  commandId: string;
  tappedAtMs: number;
  /** The outcome if the command turns out never to have been created. */
  outcomeIfAbsent: OpenOutcome;
}

/** Returns null when this answer, or the lack of one, settles nothing. */
async function fetchOutcome({ commandId, tappedAtMs, outcomeIfAbsent }: Lookup): Promise<OpenOutcome | null> {
  // Until notAfter, the request may still be on its way to the server.
  const isAbsenceFinal = Date.now() > tappedAtMs + OPEN_REQUEST_WINDOW_MS + COMMIT_MARGIN_MS;
  try {
    const { command } = await callRoute(routes.getCommand, { params: { commandId }, timeoutMs: LOOKUP_TIMEOUT_MS });
    return getCommandOutcome(command);
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return isAbsenceFinal ? outcomeIfAbsent : null;
    return isRefusal(error) ? 'unknown' : null;
  }
}

async function pollOutcome(lookup: Lookup): Promise<OpenOutcome> {
  const deadlineMs = Math.max(lookup.tappedAtMs + OPEN_HTTP_TIMEOUT_MS, Date.now() + MIN_LOOKUP_DURATION_MS);
  while (true) {
    // Read before the request, so that an app resumed after the deadline still asks once.
    const isLastAttempt = Date.now() >= deadlineMs;
    const outcome = await fetchOutcome(lookup);
    if (outcome || isLastAttempt) return outcome ?? 'unknown';
    await new Promise((resolve) => setTimeout(resolve, LOOKUP_INTERVAL_MS));
  }
}

/** Runs one tap. It sends at most one request to open, and always settles. */
export async function openDoor(unitId: string): Promise<OpenOutcome> {
  const tappedAtMs = Date.now();
  const offsetMs = await waitForServerOffset(OPEN_REQUEST_WINDOW_MS);
  if (offsetMs === null) return 'request_expired';

  const commandId = generateUuid();
  const notAfter = new Date(tappedAtMs + offsetMs + OPEN_REQUEST_WINDOW_MS).toISOString();
  try {
    const { command } = await callRoute(routes.createCommand, {
      params: { unitId },
      body: { kind: 'open', commandId, notAfter },
      timeoutMs: OPEN_HTTP_TIMEOUT_MS,
    });
    return getCommandOutcome(command) ?? pollOutcome({ commandId, tappedAtMs, outcomeIfAbsent: 'unknown' });
  } catch (error) {
    if (isRefusal(error)) return OUTCOMES_BY_REFUSAL[error.code] ?? 'server_error';
    // After a lost response or a 5xx the lock may have been released all the same.
    const outcomeIfAbsent = getErrorCode(error) === 'no_response' ? 'request_expired' : 'server_error';
    return pollOutcome({ commandId, tappedAtMs, outcomeIfAbsent });
  }
}

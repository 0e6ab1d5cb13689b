import pino, { type DestinationStream, type Logger } from 'pino';
import { describeError, unwrapQueryError } from './database/query-errors';

export type { Logger };

const MAX_BUFFERED_LOG_BYTES = 8 * 1024 * 1024;

/** Omits the query parameters and row details that database errors carry, since they hold UIDs and hashes. */
function serializeError(error: unknown): object {
  const cause = unwrapQueryError(error);
  return { message: describeError(cause), stack: cause instanceof Error ? cause.stack : undefined };
}

/** Writes asynchronously and drops lines when the buffer is full, so that a stalled log reader blocks no open. */
function openStandardOutput(): DestinationStream {
  return pino.destination({ sync: false, minLength: 16_000, periodicFlush: 200, maxLength: MAX_BUFFERED_LOG_BYTES });
}

export function createLogger(level: string, destination: DestinationStream = openStandardOutput()): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

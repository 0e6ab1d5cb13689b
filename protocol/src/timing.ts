export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Time from a tap to the `notAfter` that the app sends. */
export const OPEN_REQUEST_WINDOW_MS = 5 * SECOND_MS;
export const OPEN_TIMEOUT_MS = 10 * SECOND_MS;
export const OPEN_RATE_LIMIT_MS = 3 * SECOND_MS;

export const ENROL_TIMEOUT_MS = 30 * SECOND_MS;
export const ENROL_SAVE_WINDOW_MS = 10 * MINUTE_MS;
export const SYNC_TIMEOUT_MS = 10 * SECOND_MS;

/** Time that a socket has to send its first frame: `hello` or `authenticate`. */
export const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
export const UNIT_OFFLINE_AFTER_MS = 60 * SECOND_MS;
/** Age of the oldest `uptimeMs` report from which a deadline may be derived. */
export const UPTIME_REPORT_WINDOW_MS = 60 * SECOND_MS;
/** Time without a frame from the server after which a unit reconnects. */
export const UNIT_IDLE_TIMEOUT_MS = 45 * SECOND_MS;
export const REPORT_RESEND_INTERVAL_MS = 5 * SECOND_MS;
export const AUTHORISED_ENTRY_WINDOW_MS = 5 * SECOND_MS;
export const DOOR_OPEN_TIMEOUT_MS = 60 * SECOND_MS;

/** An `occurredAt` further ahead is replaced; one further behind marks the event as delayed. */
export const EVENT_TIME_TOLERANCE_MS = 60 * SECOND_MS;
export const MIN_EVENT_TIME_MS = Date.UTC(2020, 0, 1);

export const ALERT_MERGE_WINDOW_MS = 30 * SECOND_MS;
export const PUSH_RETRY_WINDOW_MS = HOUR_MS;

export const POLL_INTERVAL_MS = 5 * SECOND_MS;
export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
export const RESET_CODE_LIFETIME_MS = 30 * MINUTE_MS;

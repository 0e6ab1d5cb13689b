import { UPTIME_REPORT_WINDOW_MS } from '@foyerkey/protocol';

interface UptimeReport {
  uptimeMs: number;
  arrivalMs: number;
}

const MAX_REPORT_COUNT = 32;

function getOffsetMs({ uptimeMs, arrivalMs }: UptimeReport): number {
  return uptimeMs - arrivalMs;
}

/** Converts the server's monotonic time to one connection's uptime. Network delay can only lower the estimate. */
export class UptimeTracker {
  /** Oldest first. Each is more delayed than the one before, since a report is dropped when a less delayed one follows. */
  #reports: UptimeReport[] = [];

  addReport(uptimeMs: number, arrivalMs: number): void {
    const report = { uptimeMs, arrivalMs };
    // A higher uptime than this one is from before a reset, and would extend deadlines.
    this.#reports = this.#listRecentReports(arrivalMs).filter(
      (earlier) => getOffsetMs(earlier) > getOffsetMs(report) && earlier.uptimeMs <= uptimeMs,
    );
    this.#reports.splice(MAX_REPORT_COUNT - 1, 1, report);
  }

  /** Estimates by the least delayed report of the last 60 s, or by the last one if none is that recent. */
  estimateUptimeMs(nowMs: number): number | undefined {
    const report = this.#listRecentReports(nowMs)[0] ?? this.#reports.at(-1);
    return report && getOffsetMs(report) + nowMs;
  }

  #listRecentReports(nowMs: number): UptimeReport[] {
    return this.#reports.filter(({ arrivalMs }) => nowMs - arrivalMs <= UPTIME_REPORT_WINDOW_MS);
  }
}

import { randomUUID } from 'node:crypto';
import {
  type CommandResultFrame,
  EVENT_TIME_TOLERANCE_MS,
  type EventFrame,
  isAlertType,
  MAX_REPORTS_IN_FLIGHT,
  REPORT_RESEND_INTERVAL_MS,
  type UnitEventType,
} from '@foyerkey/protocol';
import type { CancelTimer } from '@foyerkey/server/clock';
import type { UnitContext } from './unit-context';
import { getReportId, type Report } from './unit-storage';

type QueueName = 'results' | 'newAlerts' | 'backlog';

/** Stores each report, and sends it until the server answers. */
export class ReportOutbox {
  readonly #context: UnitContext;
  readonly #sendFrame: (report: Report) => void;
  /** The stored reports that are not in flight; null while there is no connection. */
  #queues: Record<QueueName, Report[]> | null = null;
  readonly #cancelResendByReportId = new Map<string, CancelTimer>();
  /** Events raised before this boot's first `serverTime`. A reboot loses their uptime, so they keep a null time. */
  readonly #undatedEvents: { event: EventFrame; uptimeMs: number }[] = [];

  constructor(context: UnitContext, sendFrame: (report: Report) => void) {
    this.#context = context;
    this.#sendFrame = sendFrame;
  }

  addEvent(eventType: UnitEventType, uid?: string): void {
    const { clock, record } = this.#context;
    const event: EventFrame = {
      type: 'event',
      eventId: randomUUID(),
      eventType,
      occurredAt: clock.getTimestamp(),
      uid,
    };
    if (event.occurredAt === null) this.#undatedEvents.push({ event, uptimeMs: clock.getUptimeMs() });
    record.events.push(event);
    this.#addReport(event);
  }

  addResult(result: Omit<CommandResultFrame, 'type'>): void {
    this.#addReport({ type: 'command_result', ...result });
  }

  removeReport(reportId: string): void {
    this.#context.storage.deleteReport(reportId);
    this.#cancelResendByReportId.get(reportId)?.();
    this.#cancelResendByReportId.delete(reportId);
    this.#sendQueuedReports();
  }

  /** Requires that the clock has a `serverTime`. */
  startSending(): void {
    const { clock, storage } = this.#context;
    for (const { event, uptimeMs } of this.#undatedEvents.splice(0)) {
      event.occurredAt = clock.getTimestamp(uptimeMs);
      storage.saveReport(event);
    }
    this.#queues = { results: [], newAlerts: [], backlog: [] };
    for (const report of storage.listReports()) this.#queueReport(report);
    this.#sendQueuedReports();
  }

  stopSending(): void {
    this.#queues = null;
    for (const cancelResend of this.#cancelResendByReportId.values()) cancelResend();
    this.#cancelResendByReportId.clear();
  }

  #addReport(report: Report): void {
    this.#context.storage.saveReport(report);
    this.#queueReport(report);
    this.#sendQueuedReports();
  }

  #queueReport(report: Report): void {
    this.#queues?.[this.#getQueueName(report)].push(report);
  }

  #getQueueName(report: Report): QueueName {
    if (report.type === 'command_result') return 'results';
    const currentTime = this.#context.clock.getTimestamp();
    if (!isAlertType(report.eventType) || !report.occurredAt || !currentTime) return 'backlog';
    return Date.parse(currentTime) - Date.parse(report.occurredAt) > EVENT_TIME_TOLERANCE_MS ? 'backlog' : 'newAlerts';
  }

  #sendQueuedReports(): void {
    while (this.#queues && this.#cancelResendByReportId.size < MAX_REPORTS_IN_FLIGHT) {
      const report = this.#queues.results.shift() ?? this.#queues.newAlerts.shift() ?? this.#queues.backlog.shift();
      if (!report) return;
      this.#sendReport(report);
    }
  }

  #sendReport(report: Report): void {
    this.#sendFrame(report);
    const cancelResend = this.#context.clock.startTimer(REPORT_RESEND_INTERVAL_MS, () => this.#sendReport(report));
    this.#cancelResendByReportId.set(getReportId(report), cancelResend);
  }
}

import { html } from 'hono/html';

export type Html = ReturnType<typeof html>;

export interface LogEntry {
  title: string;
  details: string[];
  /** Null when the time is unknown. */
  timeMs: number | null;
  isAlert: boolean;
}

const timeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'medium' });

function renderEntry({ title, details, timeMs, isAlert }: LogEntry): Html {
  return html`<li class="${isAlert ? 'alert' : ''}">
    <div><strong>${title}</strong>${details.map((detail) => html`<p class="hint">${detail}</p>`)}</div>
    <span class="hint time">${timeMs === null ? 'No time yet' : timeFormat.format(timeMs)}</span>
  </li>`;
}

/** Renders `entries`, which are oldest first, with the newest at the top. */
export function renderLog(label: string, entries: LogEntry[], emptyText: string): Html {
  if (entries.length === 0) return html`<p class="hint">${emptyText}</p>`;
  return html`<ol class="log" aria-label="${label}">${entries.toReversed().map(renderEntry)}</ol>`;
}

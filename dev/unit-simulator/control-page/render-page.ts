import { html } from 'hono/html';
import { type Html, type LogEntry, renderLog } from './render-log';
import { type ControlledUnit, renderUnit } from './render-unit';

export interface PageContent {
  appUrl: string;
  units: ControlledUnit[];
  pushEntries: LogEntry[];
}

/** The page polls itself, and htmx morphs the differences in, which keeps the focus and the selection. */
export function renderPage({ appUrl, units, pushEntries }: PageContent): Html {
  return html`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Foyerkey unit simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/style.css" />
    <script src="/htmx.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Foyerkey unit simulator</h1>
        <p class="hint">To link a unit in the app, scan its QR code or enter the code under it.</p>
      </div>
      <a class="primary" href="${appUrl}" target="_blank" rel="noopener">Open the app</a>
    </header>
    <main hx-get="/" hx-trigger="every 400ms" hx-select="main" hx-swap="outerMorph">
      ${units.map(renderUnit)}
      <aside class="card" aria-labelledby="pushes-heading">
        <header>
          <h2 id="pushes-heading">Pushes</h2>
          <span class="pill">${pushEntries.length} sent</span>
        </header>
        <p class="hint">Listed here instead of going to a phone.</p>
        ${renderLog('Sent pushes', pushEntries, 'None yet. Sign in to the app and allow notifications, then open a locked door here.')}
      </aside>
    </main>
  </body>
</html>`;
}

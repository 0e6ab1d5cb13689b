import { fileURLToPath } from 'node:url';
import { isAlertType, parseTagUid } from '@foyerkey/protocol';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { HTTPException } from 'hono/http-exception';
import type { FakePushSender, RecordedPush } from '../../server/fake-push-sender';
import type { UnitSimulator } from '../unit-simulator';
import type { LogEntry } from './render-log';
import { type PageContent, renderPage } from './render-page';
import { UNIT_ACTIONS } from './unit-actions';

const ASSET_URLS = {
  '/htmx.js': import.meta.resolve('htmx.org'),
  '/style.css': new URL('style.css', import.meta.url),
};
/** The longest UID in ISO/IEC 14443-3 has 10 bytes. */
const MAX_UID_DIGIT_COUNT = 20;

interface ControlPageOptions extends Omit<PageContent, 'pushEntries'> {
  pushSender: FakePushSender;
}

function createPushEntry({ token, payload: { title, message, platform, data } }: RecordedPush): LogEntry {
  return {
    title,
    details: [message, `To ${token} (${platform})`],
    timeMs: Date.now(),
    isAlert: isAlertType(data.type),
  };
}

export function createControlPageApp({ appUrl, units, pushSender }: ControlPageOptions): Hono {
  const pushEntries: LogEntry[] = [];
  pushSender.onSend((push) => pushEntries.push(createPushEntry(push)));

  function getSimulator(serial: string): UnitSimulator {
    const unit = units.find((candidate) => candidate.serial === serial);
    if (!unit) throw new HTTPException(404, { message: `No simulated unit has serial ${serial}` });
    return unit.simulator;
  }

  // Without csrf(), any site open in the developer's browser could post to these routes.
  const app = new Hono().use(csrf());
  app.get('/', (context) => context.html(renderPage({ appUrl, units, pushEntries })));
  for (const [path, url] of Object.entries(ASSET_URLS)) app.get(path, serveStatic({ path: fileURLToPath(url) }));

  for (const [name, { runAction }] of Object.entries(UNIT_ACTIONS)) {
    app.post(`/units/:serial/${name}`, (context) => {
      runAction(getSimulator(context.req.param('serial')));
      return context.body(null, 204);
    });
  }

  // The response body replaces the error text under the UID field.
  app.post('/units/:serial/present-tag', async (context) => {
    const uid = parseTagUid(String((await context.req.parseBody()).uid));
    if (uid === null || uid.length % 2 !== 0 || uid.length > MAX_UID_DIGIT_COUNT) {
      return context.text('Enter up to 10 bytes in hex, such as 04A1B2C3.', 400);
    }
    getSimulator(context.req.param('serial')).presentTag(uid);
    return context.text('');
  });
  return app;
}

import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { compress } from 'hono/compress';
import type { HttpApp } from './mount-route';

/** Expo puts a content hash in the name of every file below these paths. */
const HASHED_PATH_PATTERN = /^\/(_expo\/static|assets)\//;

/** Serves the exported web app, if it has been built. Mount it last: a browser's navigation to any other path gets its page. */
export function mountWebApp(app: HttpApp, root: string): void {
  if (!existsSync(join(root, 'index.html'))) return;
  const serveIndexPage = serveStatic({ root, path: 'index.html' });
  app.get(
    '*',
    compress(),
    async (http, next) => {
      await next();
      const isImmutable = http.res.ok && HASHED_PATH_PATTERN.test(http.req.path);
      http.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
    serveStatic({ root }),
    (http, next) => (http.req.header('accept')?.includes('text/html') ? serveIndexPage(http, next) : next()),
  );
}

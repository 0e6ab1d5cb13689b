import { routes } from '@foyerkey/protocol';
import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { ApiError } from '../api-error';
import { getTimestamp } from '../clock';
import type { Config } from '../config';
import type { Context } from '../context';
import type { Logger } from '../logger';
import { createErrorResponse } from './error-response';
import { REQUEST_ID_HEADER } from './http-server';
import { type HttpApp, mountRoute } from './mount-route';
import { createOpenApiDocument } from './openapi-document';
import { implementRoute, type RouteHandler } from './route-handler';
import { mountWebApp } from './web-app';

const PREFLIGHT_MAX_AGE_SECONDS = 7_200;

export function createHttpApp(context: Context, config: Config, logger: Logger, handlers: RouteHandler[]): HttpApp {
  const app: HttpApp = new Hono();
  if (config.allowedOrigins.length > 0) {
    app.use(cors({ origin: config.allowedOrigins, exposeHeaders: ['Retry-After'], maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  }

  const healthHandler = implementRoute(routes.getHealth, async () => {
    await context.database.execute(sql`select 1`);
    return { status: 'ok' as const, serverTime: getTimestamp(context.clock) };
  });
  for (const handler of [healthHandler, ...handlers]) mountRoute(app, context, config.trustedProxyCount, handler);
  const openApiDocument = createOpenApiDocument();
  app.get('/openapi.json', (http) => http.json(openApiDocument));
  mountWebApp(app, config.webAppDirectory);

  app.notFound((http) => createErrorResponse(http, new ApiError('not_found', 'no route matches this method and path')));
  app.onError((error, http) => {
    if (!(error instanceof ApiError))
      logger.error({ err: error, requestId: http.env.outgoing.getHeader(REQUEST_ID_HEADER) }, 'request failed');
    return createErrorResponse(http, error);
  });
  return app;
}

import type { IncomingMessage } from 'node:http';
import { createParamsSchema, MAX_BODY_BYTES, parseJson } from '@foyerkey/protocol';
import type { HttpBindings } from '@hono/node-server';
import type { Hono } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import getRawBody, { type RawBodyError } from 'raw-body';
import type { z } from 'zod';
import { ApiError, describeIssues } from '../api-error';
import type { Context } from '../context';
import { authenticateSession, createUnauthenticatedError, type Session } from '../features/accounts/sessions';
import { getClientAddress } from './client-address';
import type { RouteHandler } from './route-handler';

export type HttpApp = Hono<{ Bindings: HttpBindings }>;

function parseInput(schema: z.ZodType, value: unknown): unknown {
  const result = schema.safeParse(value);
  if (!result.success) throw new ApiError('validation_failed', describeIssues(result.error));
  return result.data;
}

async function requireSession(context: Context, { headers }: IncomingMessage): Promise<Session> {
  const sessionToken = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  const session = sessionToken && (await authenticateSession(context, sessionToken));
  if (!session) throw createUnauthenticatedError();
  return session;
}

/** Reads the Node stream itself: Hono's body limit builds a web Request and stream, which slows every open. */
async function readJsonBody(incoming: IncomingMessage): Promise<unknown> {
  const body = await getRawBody(incoming, { length: incoming.headers['content-length'], limit: MAX_BODY_BYTES }).catch(
    (error: RawBodyError) => {
      if (error.status === 413) throw new ApiError('payload_too_large', `body exceeds ${MAX_BODY_BYTES} bytes`);
      throw new ApiError('validation_failed', `body is unreadable: ${error.message}`);
    },
  );
  const value = parseJson(body.toString());
  if (value === undefined) throw new ApiError('validation_failed', 'body must be a JSON object');
  return value;
}

function omitEmptyValues(query: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

/** Serves a route: authenticates, validates by the route's schemas, then calls its handler. */
export function mountRoute(
  app: HttpApp,
  context: Context,
  trustedProxyCount: number,
  { route, handleRequest }: RouteHandler,
): void {
  const paramsSchema = createParamsSchema(route);
  app.on(route.method, route.path, async (http) => {
    const { incoming } = http.env;
    let [status] = route.statuses;
    const response = await handleRequest({
      session: route.isPublic ? undefined : await requireSession(context, incoming),
      params: parseInput(paramsSchema, http.req.param()),
      query: route.query && parseInput(route.query, omitEmptyValues(http.req.query())),
      body: route.body && parseInput(route.body, await readJsonBody(incoming)),
      getClientAddress: () => getClientAddress(incoming, trustedProxyCount),
      setStatus: (value: number) => {
        status = value;
      },
    });
    return route.response ? http.json(response as object, status as ContentfulStatusCode) : http.body(null, 204);
  });
}

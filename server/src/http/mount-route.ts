import type { IncomingMessage } from 'node:http';
import { createParamsSchema, MAX_BODY_BYTES, parseJson } from '@foyerkey/protocol';
import type { HttpBindings } from '@hono/node-server';
import type { Hono, Context as HonoContext } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import getRawBody, { type RawBodyError } from 'raw-body';
import type { z } from 'zod';
import { ApiError, describeIssues } from '../api-error';
import type { Context } from '../context';
import { authenticateSession, createUnauthenticatedError, type Session } from '../features/accounts/sessions';
import { getClientAddress } from './client-address';
import type { RouteHandler, UntypedRouteInput } from './route-handler';

export type HttpApp = Hono<{ Bindings: HttpBindings }>;

function parseInput(schema: z.ZodType, value: unknown): unknown {
  const result = schema.safeParse(value);
  if (!result.success) throw new ApiError('validation_failed', describeIssues(result.error));
  return result.data;
}

function readSessionToken({ headers }: IncomingMessage): string {
  const sessionToken = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!sessionToken) throw createUnauthenticatedError();
  return sessionToken;
}

async function requireSession(context: Context, sessionToken: string): Promise<Session> {
  const session = await authenticateSession(context, sessionToken);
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
  { route, authenticatesItself, handleRequest }: RouteHandler,
): void {
  const paramsSchema = createParamsSchema(route);

  async function readInput(
    http: HonoContext<{ Bindings: HttpBindings }>,
  ): Promise<Pick<UntypedRouteInput, 'params' | 'query' | 'body'>> {
    return {
      params: parseInput(paramsSchema, http.req.param()),
      query: route.query && parseInput(route.query, omitEmptyValues(http.req.query())),
      body: route.body && parseInput(route.body, await readJsonBody(http.env.incoming)),
    };
  }

  app.on(route.method, route.path, async (http) => {
    const { incoming } = http.env;
    const sessionToken = route.isPublic ? undefined : readSessionToken(incoming);
    const session = sessionToken && !authenticatesItself ? await requireSession(context, sessionToken) : undefined;
    const { params, query, body } = await readInput(http).catch(async (error: unknown) => {
      // 401 takes precedence over 400 on every route.
      if (sessionToken && authenticatesItself) await requireSession(context, sessionToken);
      throw error;
    });
    let [status] = route.statuses;
    const response = await handleRequest({
      sessionToken,
      session,
      params,
      query,
      body,
      getClientAddress: () => getClientAddress(incoming, trustedProxyCount),
      setStatus: (value: number) => {
        status = value;
      },
    });
    return route.response ? http.json(response as object, status as ContentfulStatusCode) : http.body(null, 204);
  });
}

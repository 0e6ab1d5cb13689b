import type { RouteBody, RouteDefinition, RouteParams, RouteQuery, RouteResponse } from '@foyerkey/protocol';
import type { Session } from '../features/accounts/sessions';

/** An authenticated and validated request. */
export interface RouteInput<Route extends RouteDefinition> {
  session: Route extends { isPublic: true } ? undefined : Session;
  params: RouteParams<Route>;
  query: RouteQuery<Route>;
  body: RouteBody<Route>;
  getClientAddress(): string;
  /** Picks another of the route's success statuses than the first. */
  setStatus(status: Route['statuses'][number]): void;
}

export type UntypedRouteInput = Record<keyof RouteInput<RouteDefinition> | 'sessionToken', unknown>;

export interface RouteHandler {
  route: RouteDefinition;
  /** True when the handler gets `sessionToken` in place of `session`. */
  authenticatesItself?: true;
  handleRequest(input: UntypedRouteInput): Promise<unknown>;
}

export function implementRoute<Route extends RouteDefinition>(
  route: Route,
  handleRequest: (
    input: RouteInput<Route>,
  ) => Route extends { response: unknown } ? Promise<RouteResponse<Route>> : Promise<void>,
): RouteHandler {
  // mountRoute builds the input from this route's own schemas.
  return { route, handleRequest: (input) => handleRequest(input as RouteInput<Route>) };
}

type TokenRouteInput<Route extends RouteDefinition> = Omit<RouteInput<Route>, 'session'> & { sessionToken: string };

/** For a handler that saves a round trip by composing selectActiveSession into its own statement. */
export function implementTokenRoute<Route extends RouteDefinition>(
  route: Route,
  handleRequest: (input: TokenRouteInput<Route>) => Promise<RouteResponse<Route>>,
): RouteHandler {
  return { route, authenticatesItself: true, handleRequest: (input) => handleRequest(input as TokenRouteInput<Route>) };
}

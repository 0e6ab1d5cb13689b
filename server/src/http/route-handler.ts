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

export type UntypedRouteInput = Record<keyof RouteInput<RouteDefinition>, unknown>;

export interface RouteHandler {
  route: RouteDefinition;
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

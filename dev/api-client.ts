import {
  formatRoutePath,
  parseJson,
  type RouteDefinition,
  type RouteRequest,
  type RouteResponse,
} from '@foyerkey/protocol';

/** A request that need not satisfy its route's schemas. */
export interface RawRequest {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface RawResponse {
  status: number;
  headers: Headers;
  body: unknown;
}

/** Calls the HTTP API as one session, for seed data and tests. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly sessionToken?: string,
  ) {}

  async sendRequest(route: RouteDefinition, { params, query, body, headers }: RawRequest = {}): Promise<RawResponse> {
    const url = new URL(formatRoutePath(route.path, params), this.serverUrl);
    for (const [name, value] of Object.entries(query ?? {})) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const response = await fetch(url, {
      method: route.method,
      headers: {
        'content-type': 'application/json',
        ...(this.sessionToken && { authorization: `Bearer ${this.sessionToken}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: parseJson(await response.text()) };
  }

  /** Returns the response as the server sent it. Throws unless it is a success that satisfies the route's schema. */
  async callRoute<Route extends RouteDefinition>(
    route: Route,
    request?: RouteRequest<Route>,
  ): Promise<RouteResponse<Route>> {
    const { status, body } = await this.sendRequest(route, request);
    if (!route.statuses.includes(status))
      throw new Error(`${route.method} ${route.path} returned ${status}: ${JSON.stringify(body)}`);
    route.response?.parse(body);
    return body as RouteResponse<Route>;
  }
}

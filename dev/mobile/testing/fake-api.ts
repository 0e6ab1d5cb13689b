import { httpClient } from '@foyerkey/mobile/src/api/client';
import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE, type RouteName, routes } from '@foyerkey/protocol';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

interface FakeRequest {
  routeName: RouteName;
  params: Record<string, string>;
  query: Record<string, string>;
  body: Record<string, unknown>;
  authorization: unknown;
}

/** A response with a status other than the route's usual one. */
export class FakeResponse {
  readonly status: number;
  readonly data: unknown;

  constructor(status: number, data: unknown) {
    this.status = status;
    this.data = data;
  }
}

export function createErrorResponse(code: ErrorCode, details: object = {}): FakeResponse {
  return new FakeResponse(HTTP_STATUS_BY_ERROR_CODE[code], { error: { code, message: code, ...details } });
}

/** A handler that never answers. */
export function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** A body, a `FakeResponse`, or a function that returns either. A function that throws is a network failure. */
type FakeHandler = ((request: FakeRequest) => unknown) | object | undefined;

function parseRequest({ method, url = '', params, data, headers }: InternalAxiosRequestConfig): FakeRequest {
  for (const [routeName, route] of Object.entries(routes)) {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (!match || route.method !== method?.toUpperCase()) continue;
    return {
      routeName: routeName as RouteName,
      params: { ...match.groups },
      query: params,
      body: data && JSON.parse(data),
      authorization: headers.Authorization,
    };
  }
  throw new Error(`No route matches ${method} ${url}`);
}

/** Answers the app's HTTP requests in place of the network. A route without a handler answers 404. */
class FakeApi {
  /** While false, every request fails as it does with no network. */
  isReachable = true;
  #requests: FakeRequest[] = [];
  readonly #handlers = new Map<RouteName, FakeHandler>();

  reset(): void {
    this.isReachable = true;
    this.#requests = [];
    this.#handlers.clear();
    this.setHandler('getHealth', () => ({ status: 'ok', serverTime: new Date().toISOString() }));
    httpClient.defaults.adapter = (config) => this.#answerRequest(config);
  }

  setHandler(routeName: RouteName, handler?: FakeHandler): void {
    this.#handlers.set(routeName, handler);
  }

  listRequests(routeName: RouteName): FakeRequest[] {
    return this.#requests.filter((request) => request.routeName === routeName);
  }

  async #runHandler(request: FakeRequest): Promise<unknown> {
    if (!this.isReachable) throw new Error('Network Error');
    if (!this.#handlers.has(request.routeName)) return createErrorResponse('not_found');
    const handler = this.#handlers.get(request.routeName);
    return typeof handler === 'function' ? handler(request) : handler;
  }

  async #answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request = parseRequest(config);
    this.#requests.push(request);
    const result = await new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error(`timeout of ${config.timeout} ms exceeded`)), config.timeout);
      this.#runHandler(request)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
    const response =
      result instanceof FakeResponse ? result : { status: routes[request.routeName].statuses[0], data: result };
    return { status: response.status, data: response.data, statusText: '', headers: {}, config };
  }
}

export const fakeApi = new FakeApi();

import {
  errorResponseSchema,
  formatRoutePath,
  type RouteDefinition,
  type RouteRequest,
  type RouteResponse,
  SECOND_MS,
} from '@foyerkey/protocol';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError, type ApiErrorCode } from './api-error';
import { recordServerTime } from './server-time';
import { SERVER_URL } from './server-url';
import { endSession, getSession } from './session-store';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export const httpClient = axios.create({ baseURL: SERVER_URL, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

let responseCount = 0;

/** Sends a request and derives connectivity from its outcome: any response proves that the app is online. */
async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  const responseCountAtStart = responseCount;
  try {
    const response = await httpClient.request<unknown>(config);
    responseCount += 1;
    onlineManager.setOnline(true);
    return response;
  } catch (error) {
    // One slow request says nothing when others were answered in the meantime.
    if (responseCount === responseCountAtStart) onlineManager.setOnline(false);
    throw new ApiError('no_response', `${config.method} ${config.url} got no response: ${String(error)}`);
  }
}

function createResponseError(route: RouteDefinition, { status, data }: AxiosResponse<unknown>): ApiError {
  const error = errorResponseSchema.safeParse(data).data?.error;
  if (error) return new ApiError(error.code as ApiErrorCode, error.message, { status, units: error.units });
  return new ApiError('invalid_response', `${route.method} ${route.path} returned ${status} with an invalid body`, {
    status,
  });
}

/** Calls one of the protocol's `routes` and returns its validated response. Rejects only with an `ApiError`. */
export async function callRoute<Route extends RouteDefinition>(
  route: Route,
  request: RouteRequest<Route> & { timeoutMs?: number },
): Promise<RouteResponse<Route>> {
  const token = route.isPublic ? undefined : getSession()?.token;
  const sentAtMs = Date.now();
  const response = await sendRequest({
    method: route.method,
    url: formatRoutePath(route.path, request.params),
    params: request.query,
    data: request.body,
    headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    timeout: request.timeoutMs,
  });

  // A late 401 for an earlier session must not end the current one.
  if (response.status === 401 && token && token === getSession()?.token) endSession('expired');

  const result = route.response?.safeParse(response.data);
  if (!route.statuses.includes(response.status) || result?.success === false)
    throw createResponseError(route, response);
  if (typeof result?.data.serverTime === 'string') recordServerTime(result.data.serverTime, sentAtMs, Date.now());
  return result?.data as RouteResponse<Route>;
}

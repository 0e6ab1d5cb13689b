import { z } from 'zod';
import type { ErrorCode } from './errors';
import { idSchema } from './fields';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:parameter` is a UUID. */
  path: string;
  summary: string;
  /** True when the route takes no bearer token. */
  isPublic?: true;
  /** A query parameter with an empty value is absent. */
  query?: z.ZodObject;
  body?: z.ZodObject;
  response?: z.ZodObject;
  /** The success statuses, the usual one first. */
  statuses: readonly [number, ...number[]];
  /** Failures beside the general ones. */
  errorCodes?: readonly ErrorCode[];
}

type PathParameterName<Path> = Path extends `${infer Head}/${infer Tail}`
  ? PathParameterName<Head> | PathParameterName<Tail>
  : Path extends `:${infer Name}`
    ? Name
    : never;

export type RouteParams<Route extends RouteDefinition> = Record<PathParameterName<Route['path']>, string>;
export type RouteQuery<Route> = Route extends { query: infer Schema } ? z.output<Schema> : undefined;
export type RouteBody<Route> = Route extends { body: infer Schema } ? z.output<Schema> : undefined;
export type RouteResponse<Route> = Route extends { response: infer Schema } ? z.output<Schema> : undefined;

/** What a client passes to call `Route`. */
export type RouteRequest<Route extends RouteDefinition> = ([PathParameterName<Route['path']>] extends [never]
  ? { params?: undefined }
  : { params: RouteParams<Route> }) &
  (Route extends { query: infer Schema } ? { query?: z.input<Schema> } : { query?: undefined }) &
  (Route extends { body: infer Schema } ? { body: z.input<Schema> } : { body?: undefined });

const PATH_PARAMETER_PATTERN = /:(\w+)/g;

export function createParamsSchema({ path }: RouteDefinition): z.ZodObject {
  return z.object(Object.fromEntries([...path.matchAll(PATH_PARAMETER_PATTERN)].map(([, name]) => [name, idSchema])));
}

export function formatRoutePath(path: string, params: Record<string, string> = {}): string {
  return path.replace(PATH_PARAMETER_PATTERN, (_segment, name: string) => encodeURIComponent(String(params[name])));
}

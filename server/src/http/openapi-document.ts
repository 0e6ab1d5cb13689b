import {
  createParamsSchema,
  type ErrorCode,
  errorResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
  type RouteDefinition,
  routes,
} from '@foyerkey/protocol';
import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import type { z } from 'zod';

function describeJson(schema: z.ZodType): { content: Record<string, { schema: z.ZodType }> } {
  return { content: { 'application/json': { schema } } };
}

function describeResponses({ statuses, response, errorCodes = [] }: RouteDefinition): RouteConfig['responses'] {
  const listCodes = (status: number): ErrorCode[] =>
    errorCodes.filter((code) => HTTP_STATUS_BY_ERROR_CODE[code] === status);
  return Object.fromEntries([
    ...statuses.map((status) => [status, { description: 'Success', ...(response && describeJson(response)) }]),
    ...errorCodes
      .map((code) => HTTP_STATUS_BY_ERROR_CODE[code])
      .map((status) => [status, { description: listCodes(status).join(', '), ...describeJson(errorResponseSchema) }]),
    ['default', { description: 'A general failure', ...describeJson(errorResponseSchema) }],
  ]);
}

export function createOpenApiDocument(): object {
  const generator = new OpenAPIHono();
  generator.openAPIRegistry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const [operationId, route] of Object.entries<RouteDefinition>(routes)) {
    generator.openAPIRegistry.registerPath({
      operationId,
      method: route.method.toLowerCase() as RouteConfig['method'],
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      summary: route.summary,
      security: route.isPublic ? [] : [{ sessionToken: [] }],
      request: {
        params: createParamsSchema(route),
        query: route.query,
        body: route.body && { required: true, ...describeJson(route.body) },
      },
      responses: describeResponses(route),
    });
  }
  return generator.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Foyerkey', version: '1' } });
}

import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import type { Access, Route } from './defineRoute.ts';

const errorSchema = z
  .object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()).optional() })
  .meta({ id: 'Error' });
const fileUploadSchema = z.object({ file: z.string().meta({ format: 'binary' }) });

const SECURITY_BY_ACCESS: Record<Access, RouteConfig['security']> = {
  public: [],
  optional: [{}, { bearerToken: [] }],
  user: [{ bearerToken: [] }],
  staff: [{ bearerToken: ['staff'] }],
};

function describeRequestBody({ body, bodyEncoding }: Route) {
  if (bodyEncoding === 'multipart') {
    return { required: true, content: { 'multipart/form-data': { schema: fileUploadSchema } } };
  }
  const contentType = bodyEncoding === 'form' ? 'application/x-www-form-urlencoded' : 'application/json';
  return body && { required: true, content: { [contentType]: { schema: body } } };
}

function describeResponseContent({ response, contentType }: Route) {
  if (contentType) return { [contentType]: { schema: z.string() } };
  return response && { 'application/json': { schema: response } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    summary: route.summary,
    security: SECURITY_BY_ACCESS[route.access],
    request: { params: route.params, query: route.query, body: describeRequestBody(route) },
    responses: {
      [route.status]: { description: 'Success', content: describeResponseContent(route) },
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({ openapi: '3.1.0', info: { title: 'Rampa API', version: '1.1.1' } });
}

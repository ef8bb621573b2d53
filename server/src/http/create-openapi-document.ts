import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';

import { idempotencyKeySchema, type Route } from './define-route.ts';
import { errorSchema } from './schemas.ts';

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody({ body, multipart }: Route): ZodOpenApiOperationObject['requestBody'] {
  if (!multipart) {
    return body && { required: true, content: { 'application/json': { schema: body } } };
  }
  const fileSchema = multipart.maxFileCount > 1 ? z.array(binarySchema).max(multipart.maxFileCount) : binarySchema;
  const schema = z.object({
    ...(body instanceof z.ZodObject ? body.shape : {}),
    [multipart.fieldName]: multipart.isOptional ? fileSchema.optional() : fileSchema,
  });
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describeSuccessContent({ response, rawContentType }: Route) {
  if (rawContentType) {
    return { [rawContentType]: { schema: binarySchema } };
  }
  return response && { 'application/json': { schema: response } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const acceptsIdempotencyKey = route.method !== 'get' && route.access !== 'public';
  const successResponse = { description: 'Success', content: describeSuccessContent(route) };
  const successStatuses = [route.status, ...(route.alternativeStatuses ?? [])];

  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(route.params instanceof z.ZodObject && { path: route.params }),
      ...(route.query instanceof z.ZodObject && { query: route.query }),
      ...(acceptsIdempotencyKey && { header: z.object({ 'Idempotency-Key': idempotencyKeySchema }) }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      ...Object.fromEntries(successStatuses.map((status) => [status, successResponse])),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Paraph API', version: '1.0.0' },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}

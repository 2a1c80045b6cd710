import { splitRouteKey } from '@cockpit/core/api/address';
import type { Access, Route } from '@cockpit/core/api/route';
import { routeTable } from '@cockpit/core/api/routes';
import { imageRequest, uploadedImageSchema } from '@cockpit/core/schemas/designs';
import * as z from 'zod';
import { version } from '../version';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const WHO: Record<Access, string> = {
  public: 'Needs no sign-in.',
  user: 'For anyone who is signed in.',
  member: 'For members of the team.',
  lead: 'For Leads.',
};

const errorSchema = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });

const WRITE_HEADERS = [
  { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } },
  { name: 'Edit-Age-Ms', in: 'header', schema: { type: 'integer' } },
];

export function jsonSchemaOf(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

const asJson = (schema: JsonSchema): object => ({ content: { 'application/json': { schema } } });

const answers = (status: number, output: z.ZodType | null): object => ({
  [output ? status : 204]: { description: 'Done', ...(output && asJson(jsonSchemaOf(output, 'output'))) },
  default: { $ref: '#/components/responses/Refusal' },
});

function describeRoute(key: string, route: Route): object {
  const { method, path } = splitRouteKey(key);
  const hasBody = method !== 'GET' && method !== 'DELETE';
  const { properties = {}, required = [], ...rest } = jsonSchemaOf(route.input, 'input');
  const isInPath = (name: string): boolean => path.split('/').includes(`:${name}`);
  const fields = Object.entries(properties);
  const parameters = fields
    .filter(([name]) => isInPath(name) || !hasBody)
    .map(([name, schema]) => ({
      name,
      in: isInPath(name) ? 'path' : 'query',
      required: required.includes(name),
      schema,
    }));
  const body = {
    ...rest,
    properties: Object.fromEntries(fields.filter(([name]) => !isInPath(name))),
    required: required.filter((name) => !isInPath(name)),
  };
  const isEdit = method !== 'GET' && !route.readOnly && !path.startsWith('/auth/');
  return {
    summary: route.summary,
    description: WHO[route.access],
    tags: [path.split('/')[1]],
    security: route.access === 'public' ? [] : undefined,
    parameters: [...parameters, ...(isEdit ? WRITE_HEADERS : [])],
    requestBody: hasBody ? asJson(body) : undefined,
    responses: answers(route.status ?? 200, route.output),
  };
}

/** The routes that only HTTP has. */
function httpOnlyPaths(): Record<string, Record<string, object>> {
  const file = { type: 'string', contentMediaType: 'application/octet-stream' };
  return {
    '/health': {
      get: {
        summary: 'Whether the server and its database answer',
        security: [],
        responses: answers(200, z.object({ status: z.literal('ok') })),
      },
    },
    '/uploads/{id}': {
      get: {
        summary: 'An image that the team uploaded',
        description: WHO.member,
        parameters: [
          { name: 'id', in: 'path', required: true, schema: { type: 'string' } },
          { name: 'size', in: 'query', schema: z.toJSONSchema(imageRequest.shape.size) },
        ],
        responses: { 200: { description: 'The image', content: { 'image/*': { schema: file } } } },
      },
    },
    '/uploads': {
      post: {
        summary: 'Upload a PNG, JPEG or HEIC image',
        description: WHO.member,
        requestBody: {
          content: {
            'multipart/form-data': { schema: { type: 'object', properties: { file }, required: ['file'] } },
          },
        },
        responses: answers(201, uploadedImageSchema),
      },
    },
  };
}

/** OpenAPI 3.1, made from the route table. */
export function describeApi(): object {
  const paths = httpOnlyPaths();
  for (const [key, route] of routeTable) {
    const { method, path } = splitRouteKey(key);
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = describeRoute(key, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Sprint Planning Cockpit', version },
    servers: [{ url: '/api' }],
    security: [{ token: [] }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'A refusal', ...asJson(jsonSchemaOf(errorSchema, 'output')) } },
    },
  };
}

import { STATUS_CODES } from 'node:http';
import * as z from 'zod';
import { API_PREFIX, type Endpoint } from '../../src/interfaces/contract/endpoint';
import { VERSION } from '../packageFiles';

const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

const FILE = { schema: { type: 'string', format: 'binary' } };

function schemaOf(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });
}

function parametersOf(place: 'path' | 'query', schema?: z.ZodObject): object[] {
  const { properties = {}, required = [] } = schema ? schemaOf(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function responsesOf({ access, params, query, body, reply, download, status, errors }: Endpoint): object {
  const signedIn = access !== 'public';
  const implied = [
    (params ?? query ?? body) && 400,
    signedIn && 401,
    signedIn && access !== 'member' && 403,
    params && 404,
    signedIn && 423,
    429,
  ].filter((code) => typeof code === 'number');
  const refusals = { ...Object.fromEntries(implied.map((code) => [code, STATUS_CODES[code]])), ...errors };
  const refusal = { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } };
  const content = download
    ? { [download]: FILE }
    : reply && { 'application/json': { schema: schemaOf(reply, 'output') } };
  return {
    [content ? (status ?? 200) : 204]: { description: 'Success', content },
    ...Object.fromEntries(
      Object.entries(refusals).map(([code, description]) => [code, { description, content: refusal }]),
    ),
  };
}

function operationOf(endpoint: Endpoint): object {
  const { summary, topic, access, params, query, body, upload } = endpoint;
  const content = upload
    ? { '*/*': FILE }
    : body && { 'application/json': { schema: schemaOf(body, 'input') } };
  return {
    summary,
    tags: [topic],
    'x-access': access,
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: [...parametersOf('path', params), ...parametersOf('query', query)],
    requestBody: content && { required: true, content },
    responses: responsesOf(endpoint),
  };
}

export function openApiDocument(endpoints: readonly Endpoint[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const operations = (paths[API_PREFIX + endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = operationOf(endpoint);
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Provider Practice Platform', version: VERSION },
    paths,
    components: {
      schemas: { Error: schemaOf(errorBody, 'output') },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  };
}

import {
  endpoints,
  hasRequestBody,
  pathParameterPattern,
  stringField,
  type Endpoint,
} from '@pov/contract';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { object, type AnyObjectSchema, type Schema } from 'yup';

type JsonSchema = ReturnType<typeof convertSchema>;

const errorSchema = object({ code: stringField, message: stringField });

/** The converter leaves `null` out of a nullable enum, and gives each object an empty default. */
function correctJsonSchema(schema: JsonSchema): JsonSchema {
  if (schema.enum && schema.type?.includes('null')) schema.enum = [...schema.enum, null];
  if (schema.type?.includes('object')) delete schema.default;
  for (const child of [schema.items, ...Object.values(schema.properties ?? {})]) {
    if (child) correctJsonSchema(child as JsonSchema);
  }
  return schema;
}

function describeContent(payload: Schema | 'image') {
  return payload === 'image'
    ? { 'image/*': { schema: { type: 'string', format: 'binary' } } }
    : { 'application/json': { schema: correctJsonSchema(convertSchema(payload)) } };
}

function describeParameters(schema: AnyObjectSchema, location: 'path' | 'query') {
  const { properties = {}, required = [] } = correctJsonSchema(convertSchema(schema));
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeInput(endpoint: Endpoint) {
  const { input, path } = endpoint;
  if (!input) return {};
  if (input === 'image')
    return { requestBody: { required: true, content: describeContent(input) } };

  const pathNames = [...path.matchAll(pathParameterPattern)].map(([, name = '']) => name);
  const parameters = describeParameters(input.pick(pathNames), 'path');
  const payload = input.omit(pathNames);
  return hasRequestBody(endpoint)
    ? { parameters, requestBody: { required: true, content: describeContent(payload) } }
    : { parameters: [...parameters, ...describeParameters(payload, 'query')] };
}

function describeOperation(operationId: string, endpoint: Endpoint) {
  const { summary, access, output } = endpoint;
  const success = output
    ? { 200: { description: 'Success', content: describeContent(output) } }
    : { 204: { description: 'Success' } };
  return {
    operationId,
    summary,
    tags: [access],
    security: access === 'public' ? [] : [{ sessionToken: [] }],
    ...describeInput(endpoint),
    responses: { ...success, default: { $ref: '#/components/responses/Error' } },
  };
}

export function buildOpenApiDocument() {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = `/api${endpoint.path.replace(pathParameterPattern, '{$1}')}`;
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: describeOperation(name, endpoint),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Photo Opinion Voting', version: '1' },
    paths,
    components: {
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: { description: 'A refusal or failure', content: describeContent(errorSchema) },
      },
    },
  };
}

import type { Route } from './route.ts';

interface ObjectSchema {
  properties?: Record<string, object>;
  required?: string[];
}

const refusal = {
  description: 'A refusal',
  content: {
    'application/json': {
      schema: {
        type: 'object',
        properties: {
          error: {
            type: 'object',
            required: ['code', 'message'],
            properties: {
              code: { type: 'string' },
              message: { type: 'string' },
              fields: { type: 'object', additionalProperties: { type: 'string' } },
            },
          },
        },
      },
    },
  },
};

/** Made from the same schemas that validate the requests. */
export function openApiDocument(routes: Route[], version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Work Time Monitoring', version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { refusal },
    },
  };
}

function operation({ method, path, summary, status, input, given, needsToken }: Route): object {
  const schema = input.in.toJsonSchema({ fallback: ({ base }) => base }) as ObjectSchema;
  const fields = Object.entries(schema.properties ?? {}).filter(([name]) => !given?.includes(name));
  const isInPath = (name: string): boolean => path.split('/').includes(`:${name}`);
  const isRequired = (name: string): boolean => schema.required?.includes(name) ?? false;
  const inBody = method === 'GET' ? [] : fields.filter(([name]) => !isInPath(name));
  const body = {
    type: 'object',
    properties: Object.fromEntries(inBody),
    required: inBody.map(([name]) => name).filter(isRequired),
  };
  return {
    summary,
    security: needsToken ? [{ bearer: [] }] : [],
    parameters: fields
      .filter((field) => !inBody.includes(field))
      .map(([name, field]) => ({
        name,
        in: isInPath(name) ? 'path' : 'query',
        required: isRequired(name),
        schema: field,
      })),
    requestBody:
      inBody.length > 0 ? { content: { 'application/json': { schema: body } } } : undefined,
    responses: {
      [status ?? 200]: { description: summary },
      '4XX': { $ref: '#/components/responses/refusal' },
    },
  };
}

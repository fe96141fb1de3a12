import { orThrow, Refusal } from '@worktime/domain';
import { validate } from '@worktime/domain/schemas';
import type { Type } from 'arktype';
import type { Context } from 'hono';
import type { Services } from '../services.ts';

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface Endpoint {
  method: Method;
  path: string;
  summary: string;
  status?: 200 | 201 | 202;
}

/** A route is data, so that the server, its OpenAPI document and its tests read one list. */
export interface Route extends Endpoint {
  /** Covers the path's parameters, and the query of a GET or the body of any other method. */
  input: Type;
  /** Input fields that the server fills in. */
  given?: string[];
  needsToken: boolean;
  respond(request: Context, services: Services): Promise<Response>;
}

/** A route that anyone may call. */
export function publicRoute<Schema extends Type>(
  route: Endpoint & {
    input: Schema;
    handle(input: Schema['infer'], services: Services, request: Context): Promise<object>;
  },
): Route {
  return {
    ...route,
    needsToken: false,
    async respond(request, services) {
      const input = orThrow(validate(route.input, await readInput(request)));
      const answer = await route.handle(input, services, request);
      return answer instanceof Response ? answer : request.json(answer, route.status);
    },
  };
}

export async function readInput(request: Context): Promise<object> {
  const given = request.req.method === 'GET' ? request.req.query() : await readBody(request);
  return { ...given, ...request.req.param() };
}

async function readBody(request: Context): Promise<object> {
  const text = await request.req.text();
  const body = text === '' ? {} : parseJson(text);
  if (typeof body === 'object' && body !== null && !Array.isArray(body)) return body;
  throw new Refusal('invalid', { body: 'invalid' });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

import { DEFAULT_TIMEZONE, type Language, Refusal, type RefusalCode } from '@worktime/domain';
import { wordsFor } from '@worktime/language';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import type { ClientErrorStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import { Unavailable } from '../database/database.ts';

declare module 'hono' {
  interface ContextVariableMap {
    /** The signed-in user's, once known. */
    language: Language | undefined;
  }
}

/** Any other refusal is a 409: the input is well formed, but the records do not allow it. */
const statuses: Partial<Record<RefusalCode, ClientErrorStatusCode>> = {
  invalid: 400,
  invite_invalid: 400,
  not_after_start: 400,
  too_long: 400,
  open_break: 400,
  break_misplaced: 400,
  break_too_long: 400,
  reason_required: 400,
  signed_out: 401,
  wrong_credentials: 401,
  deactivated: 401,
  link_expired: 401,
  forbidden: 403,
  full_tier_only: 403,
  tier_limit: 403,
  own_record: 403,
  wrong_user: 403,
  not_found: 404,
  too_large: 413,
};

export function refusalResponse(
  request: Context,
  { code, fields }: Refusal,
  extra?: object,
): Response {
  const message = wordsOf(request).t(`refusal.${code}`);
  return request.json({ error: { code, message, fields }, ...extra }, statuses[code] ?? 409);
}

export function errorResponse(request: Context, error: unknown, log: Logger): Response {
  if (error instanceof Refusal) return refusalResponse(request, error);
  const isPassing = error instanceof Unavailable;
  const code = isPassing ? 'unavailable' : 'server_error';
  log.error({ err: isPassing ? error.cause : error, path: request.req.path }, 'A request failed');
  const message = wordsOf(request).t(`failure.${code}`);
  return request.json({ error: { code, message } }, isPassing ? 503 : 500);
}

function wordsOf(request: Context): ReturnType<typeof wordsFor> {
  const asked = accepts(request, {
    header: 'Accept-Language',
    supports: ['en', 'fi'],
    default: 'en',
  });
  return wordsFor(request.get('language') ?? (asked === 'fi' ? 'fi' : 'en'), DEFAULT_TIMEZONE);
}

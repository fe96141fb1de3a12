import { DrizzleQueryError } from 'drizzle-orm';
import { type Logger, pino } from 'pino';

export function createLog(level = 'info'): Logger {
  return pino({ level, serializers: { err: withoutUserData } });
}

/** A failed query's error quotes its parameters and rows, which hold notes, wages and hashes. */
function withoutUserData(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const query = error instanceof DrizzleQueryError ? error.query : undefined;
  return cause instanceof Error ? { stack: cause.stack, query } : { stack: String(cause), query };
}

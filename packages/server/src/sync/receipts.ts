import { isDeepStrictEqual } from 'node:util';
import type { SyncResult } from '@worktime/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Member } from '../pipeline/member.ts';
import { prepared } from '../platform/database/database.ts';
import { receipts } from './tables.ts';

const selectReceipt = prepared((tx) =>
  tx
    .select({ action: receipts.action, result: receipts.result })
    .from(receipts)
    .where(
      and(
        eq(receipts.userId, sql.placeholder('userId')),
        eq(receipts.clientId, sql.placeholder('clientId')),
      ),
    )
    .prepare('receipt'),
);

const insertReceipt = prepared((tx) =>
  tx
    .insert(receipts)
    .values({
      userId: sql.placeholder('userId'),
      clientId: sql.placeholder('clientId'),
      action: sql.placeholder('action'),
      result: sql.placeholder('result'),
      receivedAt: sql.placeholder('receivedAt'),
    })
    .prepare('receipt_insert'),
);

/** Does `work` unless this action has been answered before, and then repeats that answer. */
export async function once(
  { tx, actor, now }: Member,
  clientId: string,
  sent: object,
  work: () => Promise<SyncResult>,
): Promise<SyncResult> {
  const action = withoutPosition(sent);
  const key = { userId: actor.id, clientId };
  const [receipt] = await selectReceipt(tx).execute(key);
  if (receipt) {
    const isRepeat = isDeepStrictEqual(receipt.action, action);
    return isRepeat
      ? receipt.result
      : { ...receipt.result, status: 'conflict', code: 'client_id_reused' };
  }
  const result = await work();
  await insertReceipt(tx).execute({ ...key, action, result, receivedAt: now });
  return result;
}

/** Coordinates live only in their own table, where they expire. */
function withoutPosition(action: object): object {
  const text = JSON.stringify(action, (key, value: unknown) =>
    key === 'position' ? undefined : value,
  );
  return JSON.parse(text) as object;
}

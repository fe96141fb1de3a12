import type { Handover, QueuedAction, SyncReply } from '@worktime/domain';
import type { Device, Kept, LocalStore } from './device.ts';
import { send, Unreachable } from './http.ts';

/** Small enough to get through a poor connection well within the time-out. */
const BATCH_SIZE = 100;

export interface Delivery {
  post(actions: QueuedAction[]): Promise<SyncReply>;
  /** What else to keep of the reply. */
  keep(reply: SyncReply): Partial<Kept>;
}

/**
 * Sends the oldest waiting actions. An action leaves the queue only when the server has answered
 * it, and in the same transaction as the snapshot that contains its effect.
 */
export async function deliverBatch(
  store: LocalStore,
  delivery: Delivery,
): Promise<{ sent: number; left: number }> {
  const { queue } = await store.read();
  const batch = queue.slice(0, BATCH_SIZE);
  const reply = await delivery.post(batch);
  const { results } = reply as Partial<SyncReply>;
  if (
    !Array.isArray(results) ||
    batch.some(({ clientId }, index) => results[index]?.clientId !== clientId)
  ) {
    throw new Unreachable('offline');
  }
  const refused = batch.flatMap((action, index) => {
    const result = results[index];
    return result?.status === 'conflict' ? [{ action, code: result.code ?? 'invalid' }] : [];
  });
  const learnt = delivery.keep(reply);
  await store.settle(
    batch.map(({ clientId }) => clientId),
    (kept) => ({ ...kept, ...learnt, refused: [...kept.refused, ...refused] }),
  );
  return { sent: batch.length, left: queue.length - batch.length };
}

/** Hands in a leaver's whole queue. The server keeps the punches made before they left. */
export function handOver(
  device: Device,
  store: LocalStore,
  { userId, accessToken }: Handover,
): Promise<void> {
  const post = (actions: QueuedAction[]): Promise<SyncReply> =>
    send(device, 'POST /sync', { userId, sentAt: device.now(), actions }, { accessToken });
  return device.exclusively(`sync ${userId}`, async () => {
    while ((await store.read()).queue.length > 0)
      await deliverBatch(store, { post, keep: () => ({}) });
  });
}

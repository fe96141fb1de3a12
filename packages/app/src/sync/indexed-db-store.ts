import type { QueuedAction } from '@worktime/domain';
import { type DBSchema, openDB } from 'idb';
import { type Kept, type LocalStore, nothingKept } from './device.ts';

interface Schema extends DBSchema {
  queue: { key: number; value: QueuedAction; indexes: { clientId: string } };
  kept: { key: 'kept'; value: Kept };
}

/** Without this a browser may report a write before it has reached the disk. */
const onDisk = { durability: 'strict' } as const;

/** A browser's store, which all of its tabs share. */
export async function indexedDbStore(name: string): Promise<LocalStore> {
  const db = await openDB<Schema>(name, 1, {
    upgrade(fresh) {
      fresh
        .createObjectStore('queue', { autoIncrement: true })
        .createIndex('clientId', 'clientId', { unique: true });
      fresh.createObjectStore('kept');
    },
  });
  const tabs = new BroadcastChannel(name);

  return {
    async read() {
      const tx = db.transaction(['queue', 'kept']);
      const [queue, kept] = await Promise.all([
        tx.objectStore('queue').getAll(),
        tx.objectStore('kept').get('kept'),
      ]);
      return { ...(kept ?? nothingKept), queue };
    },
    async append(actions) {
      const tx = db.transaction('queue', 'readwrite', onDisk);
      await Promise.all([...actions.map((action) => tx.store.add(action)), tx.done]);
      tabs.postMessage('changed');
    },
    async settle(answered, change) {
      const tx = db.transaction(['queue', 'kept'], 'readwrite', onDisk);
      const [queue, kept] = [tx.objectStore('queue'), tx.objectStore('kept')];
      const write = async (): Promise<void> => {
        await kept.put(change((await kept.get('kept')) ?? nothingKept), 'kept');
        for (const clientId of answered) {
          const key = await queue.index('clientId').getKey(clientId);
          if (key !== undefined) await queue.delete(key);
        }
      };
      await Promise.all([write(), tx.done]);
      tabs.postMessage('changed');
    },
    watch(listener) {
      tabs.addEventListener('message', listener);
      return () => tabs.removeEventListener('message', listener);
    },
  };
}

import { toInstant } from '@worktime/domain';
import { randomUUID } from 'expo-crypto';
import type { Device, LocalStore } from '../sync/device.ts';
import { serverAddress } from './server-address.ts';
import { exclusively, openStore, usesCookie, vault } from './storage';

const stores = new Map<string, Promise<LocalStore>>();

export const device: Device = {
  vault,
  exclusively,
  usesCookie,
  openStore(userId) {
    const store = stores.get(userId) ?? openStore(`worktime-${userId}`);
    stores.set(userId, store);
    store.catch(() => stores.delete(userId));
    return store;
  },
  fetch: async (path, request) =>
    fetch(`${await serverAddress()}${path}`, { ...request, credentials: 'include' }),
  now: () => toInstant(Date.now()),
  newId: () => randomUUID(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

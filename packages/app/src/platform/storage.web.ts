import { indexedDbStore } from '../sync/indexed-db-store.ts';
import type * as Native from './storage.ts';

/** Locks, ids and the offline copy of the app exist only on https and on localhost. */
export const isSupported: typeof Native.isSupported = window.isSecureContext;
export const usesCookie: typeof Native.usesCookie = true;

export const exclusively: typeof Native.exclusively = async (name, work) =>
  navigator.locks.request(`worktime ${name}`, work);

export const vault: typeof Native.vault = {
  read: (key) => Promise.resolve(localStorage.getItem(`worktime.${key}`)),
  async write(key, value) {
    if (value === null) localStorage.removeItem(`worktime.${key}`);
    else localStorage.setItem(`worktime.${key}`, value);
  },
};

export const openStore: typeof Native.openStore = (name) => {
  // Asks the browser not to evict the queue when the disk fills.
  void navigator.storage.persist();
  return indexedDbStore(name);
};

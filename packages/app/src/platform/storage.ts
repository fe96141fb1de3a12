import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Device, LocalStore, Vault } from '../sync/device.ts';
import { sqliteStore } from '../sync/sqlite-store.ts';
import { takingTurns } from '../sync/turns.ts';

export const isSupported: boolean = true;
export const usesCookie: boolean = false;
export const exclusively: Device['exclusively'] = takingTurns();

/** Readable while the phone is locked in a pocket, and never copied to another phone. */
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: (key) => SecureStore.getItemAsync(key, keychain),
  write: (key, value) =>
    value === null
      ? SecureStore.deleteItemAsync(key, keychain)
      : SecureStore.setItemAsync(key, value, keychain),
};

export async function openStore(name: string): Promise<LocalStore> {
  return sqliteStore(await openDatabaseAsync(`${name}.db`));
}

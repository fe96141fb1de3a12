import { Platform } from 'react-native';
import { vault } from './storage';

declare const process: { env: { EXPO_PUBLIC_SERVER_URL?: string } };

const builtIn = process.env.EXPO_PUBLIC_SERVER_URL;

/** The web app talks to the server that served it. A phone app built without an address asks for one. */
export const asksForServer = Platform.OS !== 'web' && !builtIn;

export async function serverAddress(): Promise<string> {
  return (asksForServer ? await vault.read('server') : builtIn) ?? '';
}

export function setServerAddress(typed: string): Promise<void> {
  const address = typed.trim().replace(/\/(app\/?)?$/, '');
  return vault.write('server', /^https?:\/\//.test(address) ? address : `https://${address}`);
}

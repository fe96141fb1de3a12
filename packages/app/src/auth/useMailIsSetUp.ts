import useSWR from 'swr';
import { device } from '../platform/device.ts';
import { send } from '../sync/http.ts';

/** Undefined until the server has said. */
export function useMailIsSetUp(): boolean | undefined {
  return useSWR('health', () => send<{ mail: boolean }>(device, 'GET /health', undefined)).data
    ?.mail;
}

import { type ActionInput, type Intent, orThrow, type QueuedType } from '@worktime/domain';
import { useSWRConfig } from 'swr';
import type { Route } from '../sync/http.ts';
import { useWorkspace } from './workspace.ts';

/** The validator is large, so it loads after the first screen. */
export const loadSchemas = (): Promise<typeof import('./schemas.ts')> => import('./schemas.ts');

export interface Actions {
  /** For one's own records: checks typed input and saves it on the device. Works offline. */
  enqueue: <Type extends QueuedType>(type: Type, data: ActionInput<Type>) => Promise<void>;
  /** For a manager's changes: needs the server, and then refreshes all that is on screen. */
  send: <Answer>(route: Route, body?: object) => Promise<Answer>;
  refresh: () => void;
}

export function useActions(): Actions {
  const { engine } = useWorkspace();
  const { mutate } = useSWRConfig();
  const refresh = (): void => {
    void engine.sync();
    void mutate(() => true);
  };
  return {
    refresh,
    async enqueue(type, typed) {
      const { actionInputs, validate } = await loadSchemas();
      const data = orThrow(validate(actionInputs[type], typed));
      await engine.act({ type, data } as Intent);
    },
    async send(route, body = {}) {
      try {
        return await engine.connection.request(route, body);
      } finally {
        // Also after a refusal, which often means that the screen was out of date.
        refresh();
      }
    },
  };
}

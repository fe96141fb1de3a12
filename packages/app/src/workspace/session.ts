import type { Language } from '@worktime/domain';
import { createContext, use, useSyncExternalStore } from 'react';
import type { Session, SessionState } from '../sync/session.ts';

export interface AppSession {
  session: Session;
  /** The language of the screens before sign-in. Afterwards the profile decides. */
  setDeviceLanguage: (language: Language) => void;
}

export const SessionContext = createContext<AppSession | null>(null);

export function useSession(): AppSession & { state: SessionState } {
  const app = use(SessionContext);
  if (!app) throw new Error('useSession needs a SessionContext');
  const { subscribe, get } = app.session.state;
  return { ...app, state: useSyncExternalStore(subscribe, get) };
}

import { Calendar, DEFAULT_TIMEZONE, hasRole, type Language, languages } from '@worktime/domain';
import { wordsFor } from '@worktime/language';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AuthPage } from '../auth/AuthPage.tsx';
import { LanguagePicker } from '../auth/LanguagePicker.tsx';
import { device } from '../platform/device.ts';
import { setPageLanguage } from '../platform/page';
import { isSupported } from '../platform/storage';
import { Toaster } from '../platform/toaster';
import { onWake } from '../platform/wake';
import type { SyncEngine } from '../sync/engine.ts';
import { Session } from '../sync/session.ts';
import { Banner } from '../ui/Band.tsx';
import { Confirmations } from '../ui/confirm.tsx';
import { fonts } from '../ui/Text.tsx';
import { WordsContext } from '../ui/words.ts';
import { SessionContext } from '../workspace/session.ts';
import { type Workspace, WorkspaceContext } from '../workspace/workspace.ts';
import { Navigation } from './Navigation.tsx';

export function App(): ReactNode {
  const [session] = useState(() => new Session(device));
  const state = useSyncExternalStore(session.state.subscribe, session.state.get);
  const workspace = useWorkspaceOf(state.status === 'signedIn' ? state.engine : null);
  const [deviceLanguage, setDeviceLanguage] = useDeviceLanguage(workspace?.user.language);
  const language = workspace?.user.language ?? deviceLanguage;
  const timezone = workspace?.organisation.timezone ?? DEFAULT_TIMEZONE;
  const words = useMemo(() => wordsFor(language ?? 'fi', timezone), [language, timezone]);
  const app = useMemo(() => ({ session, setDeviceLanguage }), [session, setDeviceLanguage]);
  const [hasFonts, fontError] = useFonts(fonts);

  useEffect(() => setPageLanguage(words.language), [words]);
  useEffect(() => {
    if (!isSupported) return undefined;
    const wake = (): void => void session.restore().then(() => session.wake());
    wake();
    return onWake(wake);
  }, [session]);

  const content = (): ReactNode => {
    if (language === undefined || (Platform.OS !== 'web' && !hasFonts && !fontError)) return null;
    if (language === null) return <LanguagePicker />;
    if (!isSupported)
      return (
        <AuthPage title={words.t('auth.signIn')}>
          <Banner tone="warning" text={words.t('common.needsHttps')} />
        </AuthPage>
      );
    return state.status === 'starting' ? null : <Navigation />;
  };
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SessionContext value={app}>
        <WorkspaceContext value={workspace}>
          <WordsContext value={words}>
            <StatusBar style="auto" />
            {content()}
            <Confirmations />
            <Toaster />
          </WordsContext>
        </WorkspaceContext>
      </SessionContext>
    </SafeAreaProvider>
  );
}

const nobody = { subscribe: () => () => undefined, get: () => null };

function useWorkspaceOf(engine: SyncEngine | null): Workspace | null {
  const { subscribe, get } = engine?.state ?? nobody;
  const sync = useSyncExternalStore(subscribe, get);
  return useMemo(() => {
    if (!engine || !sync?.view) return null;
    const { user, organisation } = sync.view;
    return {
      ...sync.view,
      engine,
      sync,
      calendar: Calendar.of(organisation.timezone),
      isManager: hasRole(user, 'manager'),
    };
  }, [engine, sync]);
}

/** Undefined while it is being read, and null at first launch. It follows whoever last signed in. */
function useDeviceLanguage(
  ofProfile: Language | undefined,
): [Language | null | undefined, (language: Language) => void] {
  const [language, setLanguage] = useState<Language | null>();
  if (ofProfile && ofProfile !== language) setLanguage(ofProfile);
  useEffect(() => {
    if (language) void device.vault.write('language', language);
    if (language !== undefined) return;
    void device.vault
      .read('language')
      .then((stored) => setLanguage(languages.find((each) => each === stored) ?? null));
  }, [language]);
  return [language, setLanguage];
}

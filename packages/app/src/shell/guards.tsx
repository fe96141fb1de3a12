import {
  Component,
  type ComponentType,
  lazy,
  type ReactNode,
  Suspense,
  use,
  useSyncExternalStore,
} from 'react';
import type { SyncEngine } from '../sync/engine.ts';
import { Button } from '../ui/Button.tsx';
import { Page } from '../ui/Page.tsx';
import { Empty, Failed, Loading } from '../ui/States.tsx';
import { useWords, WordsContext } from '../ui/words.ts';
import { MorePage } from '../workspace/frames.tsx';
import { useSession } from '../workspace/session.ts';
import { useWorkspace, WorkspaceContext } from '../workspace/workspace.ts';

type ManagerScreens = typeof import('./manager-screens.ts');

/** A screen that is loaded on demand, and that tells an employee who opens its URL that it is not theirs. */
export function managerScreen(name: keyof ManagerScreens): ComponentType<object> {
  const Screen = lazy(async () => ({
    default: (await import('./manager-screens.ts'))[name] as ComponentType<object>,
  }));
  return function ManagerScreen(props) {
    const { t } = useWords();
    if (useWorkspace().isManager) return <Screen {...props} />;
    return (
      <MorePage title={t('common.management')}>
        <Empty icon="lock" text={t('refusal.forbidden')} />
      </MorePage>
    );
  };
}

/** Holds a signed-in user's screens back until the device has their first snapshot. */
export function NeedsWorkspace({ children }: { children: ReactNode }): ReactNode {
  const { state } = useSession();
  if (use(WorkspaceContext)) return children;
  return state.status === 'signedIn' ? <FirstSync engine={state.engine} /> : null;
}

function FirstSync({ engine }: { engine: SyncEngine }): ReactNode {
  const { t } = useWords();
  const { session } = useSession();
  const { failure } = useSyncExternalStore(engine.state.subscribe, engine.state.get);
  if (!failure) return <Loading />;
  return (
    <Page title={t('common.appName')} narrow>
      <Failed text={t('sync.firstLoad')} onRetry={() => engine.sync()} />
      <Button kind="quiet" label={t('auth.signOut')} onPress={() => session.signOut()} />
    </Page>
  );
}

/** Keeps a fault in one screen from taking the punch button with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed)
      return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
    return (
      <WordsContext.Consumer>
        {({ t }) => (
          <MorePage title={t('common.appName')}>
            <Failed
              text={t('common.crashed')}
              onRetry={() => this.setState({ hasFailed: false })}
            />
          </MorePage>
        )}
      </WordsContext.Consumer>
    );
  }
}

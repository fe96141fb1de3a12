import { useIsFocused } from '@react-navigation/native';
import { type Instant, limits } from '@worktime/domain';
import { type ReactNode, useEffect } from 'react';
import useSWR from 'swr';
import { device } from '../platform/device.ts';
import type { Connection } from '../sync/connection.ts';
import { Unreachable } from '../sync/http.ts';
import { Banner } from '../ui/Band.tsx';
import { describeFailure } from '../ui/feedback.ts';
import { Failed, Loading } from '../ui/States.tsx';
import { useWords } from '../ui/words.ts';
import { useWorkspace } from './workspace.ts';

// Views that only the server has: other people's records, history and reports.

type Path = `/${string}`;

export interface Remote<Data> {
  data: Data | undefined;
  fetchedAt: Instant | undefined;
  error: unknown;
  reload: () => Promise<unknown>;
}

export function useRemote<Data>(path: Path | null): Remote<Data> {
  return useFetched(path, (connection, key) => connection.request<Data>(`GET ${key}`));
}

/** All pages of a list. */
export function useRemoteList<Item>(path: Path | null): Remote<Item[]> {
  return useFetched(path, async (connection, key) => {
    const items: Item[] = [];
    let after: string | null | undefined;
    do {
      const page = await connection.request<{ items: Item[]; next: string | null }>(
        `GET ${withQuery(key, { limit: String(limits.pageSize), after })}`,
      );
      items.push(...page.items);
      after = page.next;
    } while (after);
    return items;
  });
}

export function withQuery(path: Path, query: Record<string, string | null | undefined>): Path {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return `${path}?${pairs.join('&')}`;
}

function useFetched<Data>(
  path: Path | null,
  fetch: (connection: Connection, path: Path) => Promise<Data>,
): Remote<Data> {
  const { engine, sync } = useWorkspace();
  const { userId } = engine.connection;
  const { data, error, mutate } = useSWR<
    { data: Data; fetchedAt: Instant },
    unknown,
    [string, Path] | null
  >(
    path && [userId, path],
    async ([, key]) => ({ data: await fetch(engine.connection, key), fetchedAt: device.now() }),
    {
      revalidateOnFocus: false,
      revalidateOnReconnect: false,
      revalidateOnMount: false,
      shouldRetryOnError: false,
    },
  );
  // The engine already follows the network and the foreground, so each of its syncs is the cue to look again.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void mutate();
  }, [isFocused, path, sync.syncedAt, mutate]);
  return { data: data?.data, fetchedAt: data?.fetchedAt, error, reload: mutate };
}

/** Shows a remote view in each of its states: loading, failed with a retry, out of date, or there. */
export function Loaded<Data>({
  from,
  children,
}: {
  from: Remote<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const words = useWords();
  const { data, fetchedAt, error, reload } = from;
  const isStale = error instanceof Unreachable;
  if (error && !(isStale && data !== undefined))
    return <Failed text={describeFailure(error, words)} onRetry={reload} />;
  if (data === undefined || !fetchedAt) return <Loading />;
  return (
    <>
      {isStale && (
        <Banner
          tone="warning"
          icon="offline"
          text={words.t('common.stale', { at: words.format.moment(fetchedAt) })}
        />
      )}
      {children(data)}
    </>
  );
}

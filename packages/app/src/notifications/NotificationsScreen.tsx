import { useIsFocused, useLinkTo } from '@react-navigation/native';
import { type Notification, pathOfNews } from '@worktime/domain';
import { describeNews } from '@worktime/language';
import { type ReactNode, useEffect, useState } from 'react';
import { Badge } from '../ui/Badge.tsx';
import { Band, ListRow } from '../ui/Band.tsx';
import { Empty } from '../ui/States.tsx';
import { Text } from '../ui/Text.tsx';
import { useWords } from '../ui/words.ts';
import { MorePage } from '../workspace/frames.tsx';
import { Loaded, useRemote } from '../workspace/remote.tsx';
import { useWorkspace } from '../workspace/workspace.ts';

export function NotificationsScreen(): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const linkTo = useLinkTo();
  const { engine } = useWorkspace();
  const list = useRemote<{ items: Notification[] }>('/notifications');
  const isFocused = useIsFocused();
  const newestUnread = list.data?.items.find(({ readAt }) => readAt === null)?.id;
  // Seeing the list reads it. What was new stays marked so for as long as the app is open.
  const [openedAt] = useState(useWorkspace().takenAt);
  useEffect(() => {
    if (!isFocused || !newestUnread) return;
    engine.connection.request('POST /notifications/read', {}).then(
      () => engine.sync(),
      () => undefined,
    );
  }, [isFocused, newestUnread, engine]);
  return (
    <MorePage title={t('notifications.title')} narrow>
      <Loaded from={list}>
        {({ items }) => (
          <Band>
            {items.length === 0 && (
              <Empty
                icon="bell"
                title={t('notifications.emptyTitle')}
                text={t('notifications.emptyText')}
              />
            )}
            {items.map(({ id, news, createdAt, readAt }) => {
              const { title, body } = describeNews(news, words);
              const isNew = readAt === null || readAt > openedAt;
              return (
                <ListRow
                  key={id}
                  title={title}
                  text={format.timestamp(createdAt)}
                  aside={isNew && <Badge tone="info" label={t('notifications.unread')} />}
                  onPress={() => linkTo(`/app${pathOfNews(news)}`)}
                >
                  <Text>{body}</Text>
                </ListRow>
              );
            })}
          </Band>
        )}
      </Loaded>
    </MorePage>
  );
}

import {
  checkOversight,
  type Entry,
  type EntryHistory,
  entryParts,
  needsAttention,
  needsReason,
  type User,
} from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { Band, Banner, ListRow } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { useWords } from '../ui/words.ts';
import { Sheet } from '../workspace/frames.tsx';
import type { ScreenProps } from '../workspace/navigation.ts';
import { Loaded, useRemote } from '../workspace/remote.tsx';
import { useNow, useWorkspace } from '../workspace/workspace.ts';
import { describePart } from './describe.ts';
import { EntryBadges } from './EntryBadges.tsx';
import { EntryEditor } from './EntryEditor.tsx';
import { History, LostEdits } from './History.tsx';

/** The name of whose entry it is, when it is not the user's own. */
export function useOthersName(userId: string | undefined): string | undefined {
  const isOther = userId !== useWorkspace().user.id && userId !== undefined;
  return useRemote<User>(isOther ? `/users/${userId}` : null).data?.displayName;
}

export function NewEntryScreen({ route }: ScreenProps<'NewEntry'>): ReactNode {
  const { user } = useWorkspace();
  const { userId = user.id, date } = route.params ?? {};
  return <EntryEditor userId={userId} date={date} subtitle={useOthersName(userId)} />;
}

export function EntryScreen({ route }: ScreenProps<'Entry'>): ReactNode {
  const { t } = useWords();
  const id = route.params?.id;
  const remote = useRemote<EntryHistory>(`/entries/${id}/history`);
  const local = useWorkspace().entries.find((each) => each.id === id);
  // Remembered, so that the screen stays as it is while it closes over an entry just removed.
  const [last, setLast] = useState(local);
  if (local && local !== last) setLast(local);
  const entry = local ?? last ?? remote.data?.entry;
  if (!entry)
    return (
      <Sheet title={t('entry.title')}>
        <Loaded from={remote}>{() => null}</Loaded>
      </Sheet>
    );
  return (
    <EntryDetails entry={entry} history={remote.data} isOffline={remote.error !== undefined} />
  );
}

function EntryDetails({
  entry,
  history,
  isOffline,
}: {
  entry: Entry;
  history?: EntryHistory;
  isOffline: boolean;
}): ReactNode {
  const words = useWords();
  const { t } = words;
  const workspace = useWorkspace();
  const now = useNow();
  const subtitle = useOthersName(entry.userId);
  // Decided once, so that a submit from another device does not take a form from under the fingers.
  const [isEditing, setEditing] = useState(
    !entry.removed &&
      (!needsReason(entry, { actor: workspace.user }) || needsAttention(entry, now)),
  );
  const above = (
    <>
      {!entry.removed && <EntryBadges entry={entry} />}
      {entry.removed && <Banner tone="warning" text={t('refusal.removed')} />}
      {entry.heldReason && !entry.removed && (
        <Banner
          tone="warning"
          text={`${t(`held.${entry.heldReason}`)} ${t('attention.notCounted')}`}
        />
      )}
      <LostEdits entry={entry} />
    </>
  );
  const below = <History history={history} isOffline={isOffline} />;
  if (isEditing)
    return <EntryEditor {...{ entry, subtitle, above, below }} userId={entry.userId} />;

  const mayCorrect = !entry.removed && !checkOversight(workspace.user, entry.userId);
  const parts = entryParts
    .map((part) => describePart(part, entry, workspace, words))
    .filter(({ isBlank }) => !isBlank);
  return (
    <Sheet
      title={t('entry.title')}
      subtitle={subtitle}
      footer={
        mayCorrect && <Button grow label={t('entry.correct')} onPress={() => setEditing(true)} />
      }
    >
      {above}
      {(entry.status === 'submitted' || entry.status === 'approved') && (
        <Banner tone="neutral" icon="lock" text={t(`entry.readOnly.${entry.status}`)} />
      )}
      <Band>
        {parts.map(({ label, text }) => (
          <ListRow key={label} title={text} text={label} />
        ))}
      </Band>
      {below}
    </Sheet>
  );
}

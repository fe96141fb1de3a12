import {
  type ActionName,
  differs,
  type Entry,
  type EntryHistory,
  entryParts,
  type EntryRevision,
} from '@worktime/domain';
import type { Words } from '@worktime/language';
import type { ReactNode } from 'react';
import { Band, Banner, ListRow } from '../ui/Band.tsx';
import { Text } from '../ui/Text.tsx';
import { useWords } from '../ui/words.ts';
import { useWorkspace, type Workspace } from '../workspace/workspace.ts';
import { describePart } from './describe.ts';

/** Each edit that lost, beside what is in force. */
export function LostEdits({ entry }: { entry: Entry }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const workspace = useWorkspace();
  return entry.lostEdits.map(({ values, at, by }, index) => {
    const parts = entryParts.filter((part) => differs(part, values, entry));
    if (parts.length === 0) return null;
    const describe = (source: Entry): string =>
      parts.map((part) => describePart(part, source, workspace, words).text).join('; ');
    const lines = [
      t(by === workspace.user.id ? 'history.yoursLost' : 'history.othersLost', {
        at: format.moment(at),
      }),
      t('history.lost', { values: describe({ ...entry, ...values }) }),
      t('history.standing', { values: describe(entry) }),
    ];
    return <Banner key={index} tone="warning" text={lines.join('\n')} />;
  });
}

export function History({
  history,
  isOffline,
}: {
  history?: EntryHistory;
  isOffline: boolean;
}): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const workspace = useWorkspace();
  if (!history)
    return (
      isOffline && (
        <Text size="small" colour="muted">
          {t('history.offline')}
        </Text>
      )
    );
  return (
    <Band title={t('history.title')}>
      {history.revisions.map((revision, index) => (
        <ListRow
          key={index}
          title={t(`action.${revision.action as EntryActionName}`)}
          text={`${revision.by} · ${format.timestamp(revision.at)}`}
        >
          {changesOf(revision, workspace, words).map((line) => (
            <Text key={line} size="small">
              {line}
            </Text>
          ))}
        </ListRow>
      ))}
      {history.positions.map(({ punch, lat, lon, accuracyM }) => (
        <ListRow
          key={punch}
          icon="position"
          title={t(`history.position.${punch}`)}
          text={`${format.coordinates(lat, lon)}${accuracyM === undefined ? '' : ` (±${Math.round(accuracyM)} m)`}`}
        />
      ))}
    </Band>
  );
}

type EntryActionName = Extract<ActionName, `entry.${string}` | `week.${string}`>;

function changesOf(
  { before, after, reason, action }: EntryRevision,
  workspace: Workspace,
  words: Words,
): string[] {
  const { t } = words;
  const lines = entryParts.flatMap((part) => {
    const now = describePart(part, after, workspace, words);
    if (!before) return now.isBlank ? [] : [`${now.label}: ${now.text}`];
    if (!differs(part, after, before)) return [];
    // A punch only adds to the times. An edit replaces values, and the originals must show.
    const was =
      action === 'entry.update' ? `${describePart(part, before, workspace, words).text} → ` : '';
    return [`${now.label}: ${was}${now.text}`];
  });
  if (after.heldReason !== (before?.heldReason ?? null))
    lines.push(after.heldReason ? t(`held.${after.heldReason}`) : t('history.released'));
  return reason ? [...lines, t('history.reason', { reason })] : lines;
}

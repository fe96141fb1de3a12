import { type Entry, type EntryStatus, flagsOf } from '@worktime/domain';
import type { ReactNode } from 'react';
import { Badge } from '../ui/Badge.tsx';
import { Row } from '../ui/Layout.tsx';
import type { Tone } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';

export const statusTones: Record<EntryStatus | 'held', Tone> = {
  running: 'info',
  draft: 'neutral',
  submitted: 'info',
  approved: 'success',
  rejected: 'danger',
  held: 'warning',
};

export function StatusBadge({ status }: { status: EntryStatus | 'held' }): ReactNode {
  return (
    <Badge
      label={useWords().t(`status.${status}`)}
      tone={statusTones[status]}
      icon={status === 'held' ? 'warning' : undefined}
    />
  );
}

export function EntryBadges({ entry }: { entry: Entry }): ReactNode {
  const { t } = useWords();
  return (
    <Row gap="xs" wrap>
      <StatusBadge status={entry.heldReason ? 'held' : entry.status} />
      {entry.emergency && <Badge tone="warning" label={t('entry.emergency')} />}
      {flagsOf(entry).map((flag) => (
        <Badge
          key={flag}
          tone={flag === 'corrected' ? 'neutral' : 'warning'}
          label={t(`flag.${flag}`)}
        />
      ))}
    </Row>
  );
}

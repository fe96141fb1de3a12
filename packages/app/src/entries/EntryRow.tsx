import { type CountedEntry, isCounted } from '@worktime/domain';
import type { ReactNode } from 'react';
import { ListRow } from '../ui/Band.tsx';
import { Text } from '../ui/Text.tsx';
import { useWords } from '../ui/words.ts';
import { describeExtras } from '../working-time/Figures.tsx';
import { useGo } from '../workspace/navigation.ts';
import { useWorkspace } from '../workspace/workspace.ts';
import { EntryBadges } from './EntryBadges.tsx';
import { describeJob } from './job.ts';

export function EntryRow({ entry }: { entry: CountedEntry }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const go = useGo();
  const job = describeJob(entry, useWorkspace());
  const pause = entry.breakMinutes > 0 && t('entry.breakLength', { minutes: entry.breakMinutes });
  const extras = describeExtras(entry.minutes, words);
  return (
    <ListRow
      title={format.times(entry.start, entry.end)}
      text={[job, pause, entry.note].filter(Boolean).join(' · ')}
      aside={isCounted(entry) && <Text>{format.hours(entry.minutes.worked)}</Text>}
      onPress={() => go.to('Entry', { id: entry.id })}
    >
      {extras ? (
        <Text size="label" colour="warning">
          {extras}
        </Text>
      ) : null}
      <EntryBadges entry={entry} />
    </ListRow>
  );
}

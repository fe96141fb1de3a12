import type { ReactNode } from 'react';
import { useTeam } from '../team/useTeam.ts';
import { Badge } from '../ui/Badge.tsx';
import { Band, ListRow } from '../ui/Band.tsx';
import { useWords } from '../ui/words.ts';
import { useGo } from '../workspace/navigation.ts';
import { useWorkspace } from '../workspace/workspace.ts';

/** A new owner's next steps. */
export function FirstSteps(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { entries, customers } = useWorkspace();
  const team = useTeam().data;
  if (!team) return null;
  const steps = [
    {
      key: 'invite',
      icon: 'team',
      isDone: team.users.length + team.invites.length > 1,
      open: () => go.to('Invite'),
    },
    {
      key: 'customer',
      icon: 'customers',
      isDone: customers.length > 0,
      open: () => go.to('Customer'),
    },
    { key: 'punch', icon: 'clock', isDone: entries.length > 0, open: undefined },
  ] as const;
  if (steps.every(({ isDone }) => isDone)) return null;
  return (
    <Band title={t('home.steps.title')}>
      {steps.map(({ key, icon, isDone, open }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`home.steps.${key}`)}
          onPress={isDone ? undefined : open}
          aside={isDone && <Badge tone="success" icon="check" label={t('home.steps.done')} />}
        />
      ))}
    </Band>
  );
}

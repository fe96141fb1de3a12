import {
  contractOn,
  seatsTaken,
  type SharedInvite,
  SIMPLE_TIER_SEATS,
  type User,
  valueOn,
} from '@worktime/domain';
import type { ReactNode } from 'react';
import { Band, Banner, ListRow } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { confirm } from '../ui/confirm.tsx';
import { Empty } from '../ui/States.tsx';
import { Table } from '../ui/Table.tsx';
import { useIsWide } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';
import { MorePage } from '../workspace/frames.tsx';
import { useGo } from '../workspace/navigation.ts';
import { Loaded } from '../workspace/remote.tsx';
import { useToday, useWorkspace } from '../workspace/workspace.ts';
import { InviteRow } from './InviteRow.tsx';
import { useTeam } from './useTeam.ts';

export function TeamScreen(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { send } = useActions();
  const { organisation } = useWorkspace();
  const revoke = async (invite: SharedInvite): Promise<void> => {
    if (
      await confirm({
        title: t('team.revokeQuestion', { email: invite.email }),
        yes: t('team.revoke'),
        no: t('common.back'),
      })
    )
      await send(`DELETE /invites/${invite.id}`);
  };
  return (
    <MorePage
      title={t('team.title')}
      action={{ label: t('team.inviteTitle'), onPress: () => go.to('Invite') }}
    >
      <Loaded from={useTeam()}>
        {({ users, invites }) => (
          <>
            {organisation.tier === 'simple' && (
              <Banner
                tone="neutral"
                text={t('team.seats', {
                  taken: seatsTaken({ users, invites }),
                  seats: SIMPLE_TIER_SEATS,
                })}
              />
            )}
            {users.length + invites.length === 1 && (
              <Band>
                <Empty icon="team" title={t('team.emptyTitle')} text={t('team.emptyText')} />
              </Band>
            )}
            <People title={t('team.people')} users={users.filter(({ active }) => active)} />
            {invites.length > 0 && (
              <Band title={t('team.invites')}>
                {invites.map((invite) => (
                  <InviteRow key={invite.id} invite={invite}>
                    <Button kind="danger" label={t('team.revoke')} onPress={() => revoke(invite)} />
                  </InviteRow>
                ))}
              </Band>
            )}
            <People title={t('team.former')} users={users.filter(({ active }) => !active)} />
          </>
        )}
      </Loaded>
    </MorePage>
  );
}

function People({ title, users }: { title: string; users: User[] }): ReactNode {
  const { t, format } = useWords();
  const go = useGo();
  const today = useToday();
  const isWide = useIsWide();
  if (users.length === 0) return null;
  const people = users.map(({ id, displayName, email, role, wages, contracts }) => {
    const wage = valueOn(wages, today);
    return {
      id,
      displayName,
      email,
      terms: [
        t(`role.${role}`),
        t('team.perWeek', { hours: format.hours(contractOn(contracts, today).weeklyMinutes) }),
        wage === undefined ? t('record.wageMissing') : format.money(wage),
      ],
      open: () => go.to('Person', { id }),
    };
  });
  if (!isWide)
    return (
      <Band title={title}>
        {people.map(({ id, displayName, terms, open }) => (
          <ListRow key={id} title={displayName} text={terms.join(' · ')} onPress={open} />
        ))}
      </Band>
    );
  return (
    <Band title={title}>
      <Table
        label={title}
        columns={[
          { title: t('team.name'), width: 160, grow: true },
          { title: t('auth.email'), width: 200, grow: true },
          { title: t('team.role'), width: 130 },
          { title: t('team.contract'), width: 160, align: 'right' },
          { title: t('team.wage'), width: 140, align: 'right' },
        ]}
        rows={people.map(({ id, displayName, email, terms, open }) => ({
          key: id,
          cells: [displayName, email, ...terms],
          press: { cell: 0, label: displayName, run: open },
        }))}
      />
    </Band>
  );
}

import type { User } from '@worktime/domain';
import type { ReactNode } from 'react';
import { Band, ListRow } from '../ui/Band.tsx';
import { IconButton } from '../ui/Button.tsx';
import { confirm } from '../ui/confirm.tsx';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';

/** Every wage and contract that the person has had, each with the day it began. */
export function TermsHistory({
  person,
  canChange,
}: {
  person: User;
  canChange: boolean;
}): ReactNode {
  const { t, format } = useWords();
  const { send } = useActions();
  const steps = [
    ...person.wages.map(({ validFrom, value }) => ({
      kind: 'wages',
      validFrom,
      name: t('team.wage'),
      text: format.money(value),
    })),
    ...person.contracts.map(({ validFrom, value: { weeklyMinutes, dailyMinutes } }) => ({
      kind: 'contracts',
      validFrom,
      name: t('team.contract'),
      text: [
        t('team.perWeek', { hours: format.hours(weeklyMinutes) }),
        dailyMinutes && t('team.perDay', { hours: format.hours(dailyMinutes) }),
      ]
        .filter(Boolean)
        .join(', '),
    })),
  ].sort((a, b) => b.validFrom.localeCompare(a.validFrom));
  if (steps.length === 0) return null;
  return (
    <Band title={t('history.title')}>
      {steps.map(({ kind, validFrom, name, text }) => {
        const since = t('team.from', { date: format.date(validFrom) });
        const terms = `${text}, ${since}`;
        const remove = async (): Promise<void> => {
          const question = {
            title: t('team.removeTermsQuestion', { terms }),
            text: t('team.removeTermsText'),
            yes: t('common.remove'),
          };
          if (await confirm(question))
            await send(`DELETE /users/${person.id}/${kind}/${validFrom}`);
        };
        return (
          <ListRow
            key={kind + validFrom}
            title={text}
            text={`${name} ${since}`}
            aside={
              canChange && (
                <IconButton
                  icon="remove"
                  colour="muted"
                  label={t('team.removeTerms', { terms })}
                  onPress={remove}
                />
              )
            }
          />
        );
      })}
    </Band>
  );
}

import type { Absence } from '@worktime/domain';
import type { ReactNode } from 'react';
import { Band } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { confirm } from '../ui/confirm.tsx';
import { Empty } from '../ui/States.tsx';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';
import { MorePage } from '../workspace/frames.tsx';
import { useGo } from '../workspace/navigation.ts';
import { useWorkspace } from '../workspace/workspace.ts';
import { AbsenceRow } from './AbsenceRow.tsx';

export function AbsencesScreen(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { enqueue } = useActions();
  const absences = useWorkspace()
    .absences.filter(({ status }) => status !== 'withdrawn')
    .sort((a, b) => b.fromDate.localeCompare(a.fromDate));
  const withdraw = async ({ id }: Absence): Promise<void> => {
    if (
      await confirm({
        title: t('absences.withdrawQuestion'),
        yes: t('absences.withdraw'),
        no: t('common.back'),
      })
    )
      await enqueue('absence.withdraw', { id });
  };
  return (
    <MorePage
      title={t('absences.title')}
      narrow
      action={{ label: t('absences.add'), onPress: () => go.to('NewAbsence') }}
    >
      <Band>
        {absences.length === 0 && (
          <Empty icon="absence" title={t('absences.emptyTitle')} text={t('absences.emptyText')} />
        )}
        {absences.map((absence) => (
          <AbsenceRow key={absence.id} absence={absence}>
            {absence.status === 'submitted' && (
              <Button label={t('absences.withdraw')} onPress={() => withdraw(absence)} />
            )}
          </AbsenceRow>
        ))}
      </Band>
    </MorePage>
  );
}

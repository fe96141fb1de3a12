import { type Absence, checkOversight } from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { Button } from '../ui/Button.tsx';
import { PromptDialog } from '../ui/PromptDialog.tsx';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';
import { useWorkspace } from '../workspace/workspace.ts';
import { AbsenceRow } from './AbsenceRow.tsx';

/** An absence with the buttons that a manager has for it. */
export function AbsenceDecision({ absence, name }: { absence: Absence; name?: string }): ReactNode {
  const { t } = useWords();
  const { send } = useActions();
  const [isRejecting, setRejecting] = useState(false);
  const mayDecide =
    !checkOversight(useWorkspace().user, absence.userId) && absence.status !== 'rejected';
  return (
    <AbsenceRow absence={absence} name={name}>
      {mayDecide && (
        <>
          {absence.status === 'submitted' && (
            <Button
              icon="check"
              label={t('approvals.approve')}
              onPress={() => send(`POST /absences/${absence.id}/approve`)}
            />
          )}
          <Button label={t('absences.reject')} onPress={() => setRejecting(true)} />
          {isRejecting && (
            <PromptDialog
              optional
              title={t('absences.rejectTitle')}
              name="comment"
              label={t('absences.comment')}
              submit={t('absences.reject')}
              onSubmit={(comment) => send(`POST /absences/${absence.id}/reject`, { comment })}
              onClose={() => setRejecting(false)}
            />
          )}
        </>
      )}
    </AbsenceRow>
  );
}

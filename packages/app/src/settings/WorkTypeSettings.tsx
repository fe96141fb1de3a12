import type { WorkType } from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { Badge } from '../ui/Badge.tsx';
import { Band, ListRow } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { PromptDialog } from '../ui/PromptDialog.tsx';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';
import { useWorkspace } from '../workspace/workspace.ts';

export function WorkTypeSettings(): ReactNode {
  const { t } = useWords();
  const { send } = useActions();
  const { workTypes } = useWorkspace();
  const [open, setOpen] = useState<WorkType | 'new' | null>(null);
  const existing = open === 'new' ? null : open;
  const close = (): void => setOpen(null);
  const save = (changes: object): Promise<unknown> =>
    send(existing ? `PATCH /work-types/${existing.id}` : 'POST /work-types', changes);
  return (
    <>
      <Band title={t('settings.workTypes')}>
        {workTypes.map((workType) => (
          <ListRow
            key={workType.id}
            title={workType.name}
            aside={workType.archived && <Badge label={t('common.archived')} />}
            onPress={() => setOpen(workType)}
          />
        ))}
        <ListRow icon="add" title={t('settings.addWorkType')} onPress={() => setOpen('new')} />
      </Band>
      {open && (
        <PromptDialog
          title={t(existing ? 'entry.workType' : 'settings.addWorkType')}
          name="name"
          label={t('team.name')}
          hint={existing ? t('settings.workTypeHint') : undefined}
          initial={existing?.name}
          submit={t('common.save')}
          aside={
            existing && (
              <Button
                label={t(existing.archived ? 'common.restore' : 'common.archive')}
                onPress={() => save({ archived: !existing.archived }).then(close)}
              />
            )
          }
          onSubmit={(name) => save({ name })}
          onClose={close}
        />
      )}
    </>
  );
}

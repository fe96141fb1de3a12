import type { ReactNode } from 'react';
import { SelectField } from '../ui/fields.tsx';
import { useWords } from '../ui/words.ts';
import { useWorkspace } from '../workspace/workspace.ts';
import { customerOptions, type Job, workTypeOptions } from './job.ts';

export function JobFields({ current }: { current?: Job }): ReactNode {
  const { t } = useWords();
  const workspace = useWorkspace();
  const customers = customerOptions(workspace, current?.customerId);
  return (
    <>
      <SelectField
        name="workType"
        label={t('entry.workType')}
        none={t('common.none')}
        options={workTypeOptions(workspace, current?.workType)}
      />
      {customers.length > 0 && (
        <SelectField
          name="customerId"
          label={t('entry.customerId')}
          none={t('common.none')}
          options={customers}
        />
      )}
    </>
  );
}

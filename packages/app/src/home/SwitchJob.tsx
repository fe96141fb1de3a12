import type { Entry } from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { describeJob, isSameJob, type Job, recentJobs } from '../entries/job.ts';
import { JobFields } from '../entries/JobFields.tsx';
import { Band, ListRow } from '../ui/Band.tsx';
import { Dialog } from '../ui/Dialog.tsx';
import { Form, Submit } from '../ui/Form.tsx';
import { Text } from '../ui/Text.tsx';
import { useWords } from '../ui/words.ts';
import { useWorkspace } from '../workspace/workspace.ts';
import { usePunch } from './usePunch.ts';

const JOBS_OFFERED = 3;

/** A recent job is one tap away. */
export function SwitchJob({ timer }: { timer: Entry }): ReactNode {
  const { t } = useWords();
  const workspace = useWorkspace();
  const punch = usePunch();
  const [isChoosing, setChoosing] = useState(false);
  const jobs = recentJobs(workspace).filter(
    (job) => !isSameJob(job, timer) && describeJob(job, workspace),
  );
  return (
    <>
      <Band title={t('home.switchJob')}>
        {jobs.slice(0, JOBS_OFFERED).map((job) => (
          <ListRow
            key={describeJob(job, workspace)}
            icon="switchJob"
            title={describeJob(job, workspace)}
            onPress={() => punch.start(job)}
          />
        ))}
        <ListRow icon="add" title={t('home.otherJob')} onPress={() => setChoosing(true)} />
      </Band>
      {isChoosing && <OtherJob timer={timer} onClose={() => setChoosing(false)} />}
    </>
  );
}

function OtherJob({ timer, onClose }: { timer: Entry; onClose: () => void }): ReactNode {
  const { t } = useWords();
  const punch = usePunch();
  const form = useForm<Job>({
    defaultValues: { workType: timer.workType, customerId: timer.customerId },
  });
  return (
    <Form form={form} onSubmit={(job) => punch.start(job).then(onClose)}>
      <Dialog
        title={t('home.switchJob')}
        onClose={onClose}
        footer={<Submit label={t('home.switchTo')} />}
      >
        <JobFields current={timer} />
        <Text size="small" colour="muted">
          {t('home.switchHint')}
        </Text>
      </Dialog>
    </Form>
  );
}

import { type Entry, type LocalDate, needsReason } from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../ui/Button.tsx';
import { confirm } from '../ui/confirm.tsx';
import { showToast } from '../ui/feedback.ts';
import { CheckboxField, TextField } from '../ui/fields.tsx';
import { Form, FormError, Submit } from '../ui/Form.tsx';
import { useWords } from '../ui/words.ts';
import { Sheet, useLeaving } from '../workspace/frames.tsx';
import { useToday, useWorkspace } from '../workspace/workspace.ts';
import { blankForm, type EntryForm, formOf, readTimes } from './entry-form.ts';
import { recentJobs } from './job.ts';
import { JobFields } from './JobFields.tsx';
import { TimeFields } from './TimeFields.tsx';
import { useEntryActions } from './useEntryActions.ts';

interface Props {
  /** The entry to change. Without one, a new entry is made for `userId` on `date`. */
  entry?: Entry;
  userId: string;
  date?: LocalDate;
  subtitle?: string;
  above?: ReactNode;
  below?: ReactNode;
}

export function EntryEditor({
  entry: latest,
  userId,
  date,
  subtitle,
  above,
  below,
}: Props): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const workspace = useWorkspace();
  const { calendar, user } = workspace;
  const actions = useEntryActions();
  // The entry as it was when typing began. What has changed since is then seen as a conflict.
  const [entry] = useState(latest);
  const isOwn = userId === user.id;
  const [initial] = useState(() => {
    const job = (isOwn && recentJobs(workspace)[0]) || { workType: null, customerId: null };
    return entry ? formOf(entry, calendar, words) : blankForm(date ?? today, job, words);
  });
  const form = useForm<EntryForm>({ defaultValues: initial });
  const leave = useLeaving(form);
  const isCorrection = entry ? needsReason(entry, { actor: user }) : !isOwn;

  const save = async (values: EntryForm): Promise<void> => {
    const { times, skipped } = readTimes(values, today, calendar);
    if (!times || skipped[0]) throw new FormError(t('entry.skippedTime'), skipped[0]);
    const { workType, customerId, note, emergency, reason } = values;
    const work = { workType, customerId, note, emergency };
    const end = times.end ?? undefined;
    // Untouched times are not read back from their text, which cannot tell 24 hours from none.
    const keepsTimes =
      !entry?.heldReason &&
      JSON.stringify(times) === JSON.stringify(readTimes(initial, today, calendar).times);
    if (entry) await actions.change(entry, keepsTimes ? work : { ...work, ...times, end }, reason);
    else if (end)
      await actions.create({ ...work, ...times, end }, isOwn ? undefined : { userId, reason });
    showToast(t('entry.saved'));
    leave();
  };
  const remove = async (removed: Entry): Promise<void> => {
    if (isCorrection && !(await form.trigger('reason', { shouldFocus: true }))) return;
    const text = t('entry.removeText', { times: format.times(removed.start, removed.end) });
    if (!(await confirm({ title: t('entry.removeQuestion'), text, yes: t('common.remove') })))
      return;
    await actions.remove(removed, form.getValues('reason'));
    showToast(t('entry.removed'));
    leave();
  };

  const footer = (
    <>
      {entry && (
        <Button
          kind="danger"
          icon="remove"
          label={t('common.remove')}
          onPress={() => remove(entry)}
        />
      )}
      <Submit label={t('common.save')} />
    </>
  );
  return (
    <Form form={form} onSubmit={save}>
      <Sheet
        title={t(entry ? 'entry.title' : 'entry.newTitle')}
        subtitle={subtitle}
        footer={footer}
      >
        {above}
        <TimeFields isRunning={entry?.end === null} />
        <JobFields current={entry} />
        <TextField name="note" label={t('entry.note')} optional multiline />
        <CheckboxField
          name="emergency"
          label={t('entry.emergency')}
          hint={t('entry.emergencyHint')}
        />
        {isCorrection && (
          <TextField name="reason" label={t('entry.reason')} hint={t('entry.reasonHint')} />
        )}
        {below}
      </Sheet>
    </Form>
  );
}

import { type AbsenceType, parseDate } from '@worktime/domain';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOthersName } from '../entries/EntryScreen.tsx';
import { device } from '../platform/device.ts';
import { showToast } from '../ui/feedback.ts';
import { ChoiceField, DateField, read, TextField } from '../ui/fields.tsx';
import { Form, Submit } from '../ui/Form.tsx';
import { Row } from '../ui/Layout.tsx';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';
import { Sheet, useLeaving } from '../workspace/frames.tsx';
import type { ScreenProps } from '../workspace/navigation.ts';
import { useToday } from '../workspace/workspace.ts';

const types: AbsenceType[] = ['vacation', 'sick', 'unpaid', 'other'];

interface Values {
  type: AbsenceType;
  fromDate: string;
  toDate: string;
  note: string;
}

export function NewAbsenceScreen({ route }: ScreenProps<'NewAbsence'>): ReactNode {
  const { t, format } = useWords();
  const today = useToday();
  const { enqueue, send } = useActions();
  const { userId, date = today } = route.params ?? {};
  const form = useForm<Values>({
    defaultValues: { type: 'vacation', fromDate: format.typedDate(date), toDate: '', note: '' },
  });
  const leave = useLeaving(form);
  const [type, firstDay] = useWatch({ control: form.control, name: ['type', 'fromDate'] });
  const first = parseDate(firstDay, today) ?? today;

  const save = async (values: Values): Promise<void> => {
    const absence = {
      ...values,
      fromDate: first,
      toDate: values.toDate.trim() ? read(parseDate(values.toDate, first)) : first,
    };
    await (userId
      ? send('POST /absences', { ...absence, userId })
      : enqueue('absence.request', { ...absence, id: device.newId() }));
    showToast(t('absences.sent'));
    leave();
  };
  return (
    <Form form={form} onSubmit={save}>
      <Sheet
        title={t('absences.formTitle')}
        subtitle={useOthersName(userId)}
        footer={<Submit label={t(userId ? 'common.save' : 'absences.send')} />}
      >
        <ChoiceField
          stacked
          name="type"
          label={t('absences.type')}
          options={types.map((value) => ({ value, label: t(`absences.types.${value}`) }))}
        />
        <Row top>
          <DateField grow name="fromDate" label={t('absences.fromDate')} today={today} />
          <DateField
            grow
            optional
            name="toDate"
            label={t('absences.toDate')}
            hint={t('absences.oneDay')}
            today={first}
          />
        </Row>
        <TextField
          optional
          multiline
          name="note"
          label={t('absences.note')}
          hint={type === 'sick' ? t('absences.noDiagnosis') : undefined}
        />
      </Sheet>
    </Form>
  );
}

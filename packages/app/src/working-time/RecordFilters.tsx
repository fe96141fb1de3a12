import { type LocalDate, monthOf, parseDate, type Period, type User } from '@worktime/domain';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Band } from '../ui/Band.tsx';
import { Choice } from '../ui/Choice.tsx';
import { DateField } from '../ui/fields.tsx';
import { Form } from '../ui/Form.tsx';
import { Row, Stack } from '../ui/Layout.tsx';
import { Select } from '../ui/Select.tsx';
import { useIsWide } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { useRemoteList } from '../workspace/remote.tsx';
import { useToday, useWorkspace } from '../workspace/workspace.ts';

export type RecordQuery = Period & { userId?: string; customerId?: string; workType?: string };

export function RecordFilters({
  query,
  onChange,
}: {
  query: RecordQuery;
  onChange: (change: Partial<RecordQuery>) => void;
}): ReactNode {
  const { t, format } = useWords();
  const today = useToday();
  const isWide = useIsWide();
  const { isManager, customers, workTypes } = useWorkspace();
  const people = useRemoteList<User>(isManager ? '/users' : null).data ?? [];
  const form = useForm({
    values: { from: format.typedDate(query.from), to: format.typedDate(query.to) },
  });
  const typed = useWatch({ control: form.control });

  // A date takes effect once it stands in its full form: picked, typed out, or tidied on leaving the field.
  const complete = (text = ''): LocalDate | undefined => {
    const date = parseDate(text, today);
    return date && format.typedDate(date) === text ? date : undefined;
  };
  const [from, to] = [complete(typed.from), complete(typed.to)];
  const { isDirty } = form.formState;
  useEffect(() => {
    if (isDirty && from && to && (from !== query.from || to !== query.to)) onChange({ from, to });
  }, [isDirty, from, to, query.from, query.to, onChange]);

  const year = (shift: number): Period => {
    const number = Number(today.slice(0, 4)) + shift;
    return { from: `${number}-01-01`, to: `${number}-12-31` };
  };
  const presets = [
    { label: t('reports.thisMonth'), value: monthOf(today) },
    { label: t('reports.lastMonth'), value: monthOf(today, -1) },
    { label: t('reports.thisYear'), value: year(0) },
    { label: t('reports.lastYear'), value: year(-1) },
  ];
  const chosen = presets.find(
    ({ value }) => value.from === query.from && value.to === query.to,
  )?.value;
  const select = (
    name: 'userId' | 'customerId' | 'workType',
    label: string,
    options: { value: string; label: string }[],
  ): ReactNode =>
    options.length > 0 && (
      <Select
        grow={isWide || name !== 'userId'}
        label={label}
        none={t('common.all')}
        options={options}
        value={query[name] ?? null}
        onChange={(value) => onChange({ [name]: value ?? undefined })}
      />
    );
  const Line = isWide ? Row : Stack;
  const rest = (
    <>
      {select(
        'customerId',
        t('entry.customerId'),
        customers.map(({ id, name }) => ({ value: id, label: name })),
      )}
      {select(
        'workType',
        t('entry.workType'),
        [...new Set(workTypes.map(({ name }) => name))].map((name) => ({
          value: name,
          label: name,
        })),
      )}
    </>
  );
  return (
    <Band padded>
      <Choice label={t('reports.period')} options={presets} value={chosen} onChange={onChange} />
      <Line>
        <Form
          form={form}
          onSubmit={(values) =>
            Promise.resolve(
              onChange({
                from: parseDate(values.from, today) ?? query.from,
                to: parseDate(values.to, today) ?? query.to,
              }),
            )
          }
        >
          <Row top style={isWide && { flex: 2 }}>
            <DateField grow name="from" label={t('reports.from')} today={today} />
            <DateField grow name="to" label={t('reports.to')} today={today} />
          </Row>
        </Form>
        {select(
          'userId',
          t('record.person'),
          people.map(({ id, displayName }) => ({ value: id, label: displayName })),
        )}
        {isWide ? rest : <Row top>{rest}</Row>}
      </Line>
    </Band>
  );
}

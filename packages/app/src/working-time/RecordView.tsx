import {
  datesOf,
  daysBetween,
  type LocalDate,
  minuteKinds,
  type Minutes,
  mondayOf,
  type PersonRecord,
  sumMinutes,
  weekNumberOf,
  type WorkingTimeRecord,
} from '@worktime/domain';
import {
  describeApproval,
  describeAway,
  describeCaveats,
  describeRowDetails,
  describeRowEnd,
  describeRowStatus,
  type Words,
} from '@worktime/language';
import { type ReactNode, useState } from 'react';
import { Band, Banner, Inset, ListRow } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { Row, Stack } from '../ui/Layout.tsx';
import { type Column, Table } from '../ui/Table.tsx';
import { Text } from '../ui/Text.tsx';
import { useIsWide } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { useGo } from '../workspace/navigation.ts';
import { describeExtras, Figures } from './Figures.tsx';
import { type Bar, HourBars } from './HourBars.tsx';

/** Long tables grow by this many rows at a time. */
const ROWS_AT_ONCE = 100;

export function RecordView({
  record,
  onPerson,
}: {
  record: WorkingTimeRecord;
  onPerson: (userId: string) => void;
}): ReactNode {
  const words = useWords();
  const { t } = words;
  const { people } = record;
  const sum = (of: (person: PersonRecord) => number): number =>
    people.reduce((total, person) => total + of(person), 0);
  const caveats = describeCaveats(
    {
      unapprovedMinutes: sum((each) => each.unapprovedMinutes),
      uncountedEntries: sum((each) => each.uncountedEntries),
    },
    words,
  );
  const figures = <Figures minutes={record.minutes} />;
  const bars = <HourBars label={t('reports.chart')} bars={barsOf(record, words)} />;
  const detailed = people.find(({ rows }) => rows);
  return (
    <>
      {caveats.length > 0 && <Banner text={caveats.join(' ')} />}
      <Band padded>
        {useIsWide() ? (
          <Row gap="xxl">
            <Stack grow>{figures}</Stack>
            <Stack grow>{bars}</Stack>
          </Row>
        ) : (
          <>
            {figures}
            {bars}
          </>
        )}
      </Band>
      {detailed ? (
        <PersonDetails person={detailed} record={record} />
      ) : (
        <People people={people} onPerson={onPerson} />
      )}
      <Inset>
        <Text size="small" colour="muted">
          {t('record.method')}
        </Text>
      </Inset>
    </>
  );
}

/** A bar for each day, week, month or year: the finest of them that fits. */
function barsOf(record: WorkingTimeRecord, { format }: Words): Bar[] {
  const days = daysBetween(record.from, record.to);
  const groupOf = (date: LocalDate): [key: string, label: string] => {
    if (days <= 31) return [date, String(Number(date.slice(8)))];
    if (days <= 140) return [mondayOf(date), String(weekNumberOf(date).week)];
    return days <= 731
      ? [date.slice(0, 7), format.month(date).slice(0, 3)]
      : [date.slice(0, 4), date.slice(0, 4)];
  };
  const worked = record.people.flatMap((person) => person.days ?? []);
  const bars = new Map<string, Bar>();
  const barOfDate = new Map<LocalDate, Bar>();
  for (const date of datesOf(record)) {
    const [key, label] = groupOf(date);
    const bar = bars.get(key) ?? { label, minutes: sumMinutes([]) };
    bars.set(key, bar);
    barOfDate.set(date, bar);
  }
  for (const day of worked) {
    const bar = barOfDate.get(day.date);
    if (bar) bar.minutes = sumMinutes([bar, day]);
  }
  return [...bars.values()];
}

function hourColumns({ t }: Words): Column[] {
  return minuteKinds.map((kind) => ({
    title: t(`record.short.${kind}`),
    width: kind === 'night' ? 60 : 72,
    align: 'right',
  }));
}

function hourCells(minutes: Minutes, { format }: Words): string[] {
  return minuteKinds.map((kind) => (minutes[kind] > 0 ? format.decimalHours(minutes[kind]) : ''));
}

function useGrowing<Item>(items: Item[]): [shown: Item[], more: ReactNode] {
  const { t } = useWords();
  const [count, setCount] = useState(ROWS_AT_ONCE);
  return [
    items.slice(0, count),
    count < items.length && (
      <Button
        kind="quiet"
        label={t('common.showMore')}
        onPress={() => setCount(count + ROWS_AT_ONCE)}
      />
    ),
  ];
}

function People({
  people,
  onPerson,
}: {
  people: PersonRecord[];
  onPerson: (userId: string) => void;
}): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const [shown, more] = useGrowing(people);
  const payOf = ({ pay }: PersonRecord): string =>
    pay ? format.money(pay.totalCents) : t('record.wageMissing');
  return (
    <Band title={t('team.people')}>
      {useIsWide() ? (
        <Table
          label={t('team.people')}
          columns={[
            { title: t('record.person'), width: 160, grow: true },
            ...hourColumns(words),
            { title: t('record.pay'), width: 130, align: 'right' },
          ]}
          rows={shown.map((person) => ({
            key: person.userId,
            cells: [person.displayName, ...hourCells(person.minutes, words), payOf(person)],
            press: { cell: 0, label: person.displayName, run: () => onPerson(person.userId) },
          }))}
        />
      ) : (
        shown.map((person) => (
          <ListRow
            key={person.userId}
            title={person.displayName}
            text={[payOf(person), describeExtras(person.minutes, words)]
              .filter(Boolean)
              .join(' · ')}
            aside={<Text>{format.hours(person.minutes.worked)}</Text>}
            onPress={() => onPerson(person.userId)}
          />
        ))
      )}
      {more}
    </Band>
  );
}

function PersonDetails({
  person,
  record,
}: {
  person: PersonRecord;
  record: WorkingTimeRecord;
}): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const go = useGo();
  const [shown, more] = useGrowing(person.rows ?? []);
  const rows = shown.map((row) => ({
    row,
    key: `${row.entryId} ${row.date}`,
    when: `${format.day(row.date)} ${format.time(row.start)}–${describeRowEnd(row, words)}`,
    open: () => go.to('Entry', { id: row.entryId }),
  }));
  return (
    <>
      <Band
        title={t('record.pay')}
        aside={person.pay && <Text size="heading">{format.money(person.pay.totalCents)}</Text>}
        padded={!person.pay}
      >
        {!person.pay && <Text colour="muted">{t('record.noWage')}</Text>}
        {person.pay?.lines.map((line, index) => (
          <ListRow
            key={index}
            title={t(`pay.${line.kind}`)}
            text={`${format.hours(line.minutes)} (${format.exactHours(line.minutes)}) × ${format.money(line.hourlyWageCents)}`}
            aside={<Text>{format.money(line.cents)}</Text>}
          />
        ))}
      </Band>
      {person.emergencyMinutes > 0 && (
        <Band>
          <ListRow
            title={t('hours.emergency')}
            aside={<Text>{format.hours(person.emergencyMinutes)}</Text>}
          />
        </Band>
      )}
      <Band title={person.displayName}>
        {useIsWide() ? (
          <Table
            label={person.displayName}
            columns={[
              { title: t('record.times'), width: 196 },
              ...hourColumns(words),
              { title: t('record.details'), width: 200, grow: true },
            ]}
            rows={rows.map(({ row, key, when, open }) => ({
              key,
              cells: [
                when,
                ...hourCells(row.minutes, words),
                <Text key="details" size="small">
                  {[describeRowStatus(row, words), describeRowDetails(row, record, words)]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>,
              ],
              press: { cell: 0, label: when, run: open },
            }))}
          />
        ) : (
          rows.map(({ row, key, when, open }) => (
            <ListRow
              key={key}
              title={when}
              text={[
                describeRowStatus(row, words),
                describeExtras(row.minutes, words),
                describeRowDetails(row, record, words),
              ]
                .filter(Boolean)
                .join(' · ')}
              aside={<Text>{format.hours(row.minutes.worked)}</Text>}
              onPress={open}
            />
          ))
        )}
        {more}
      </Band>
      {person.away.length > 0 && (
        <Band title={t('record.away')} padded>
          <Text>{person.away.map((time) => describeAway(time, words)).join('\n')}</Text>
        </Band>
      )}
      {person.approvals.length > 0 && (
        <Band title={t('record.approvals')} padded>
          <Text>{person.approvals.map((note) => describeApproval(note, words)).join('\n')}</Text>
        </Band>
      )}
    </>
  );
}

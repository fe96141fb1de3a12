import {
  type Calendar,
  type CountedEntry,
  isWithin,
  type Minutes,
  periodOf,
  type Timesheet,
  type TimesheetDay,
} from '@worktime/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AbsenceBadge } from '../absences/AbsenceRow.tsx';
import { EntryBadges } from '../entries/EntryBadges.tsx';
import { EntryRow } from '../entries/EntryRow.tsx';
import { describeJob } from '../entries/job.ts';
import { Band } from '../ui/Band.tsx';
import { IconButton } from '../ui/Button.tsx';
import { Row, Stack } from '../ui/Layout.tsx';
import { type Column, Table, type TableRow } from '../ui/Table.tsx';
import { Text } from '../ui/Text.tsx';
import { space, useColours } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { useGo } from '../workspace/navigation.ts';
import { useWorkspace } from '../workspace/workspace.ts';
import { extraKinds, extraMinutes } from './Figures.tsx';

// The week day by day: a list for a phone or a pane, and a table for a wide page.

export function DayList({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { format } = useWords();
  const { sunken } = useColours();
  const { calendar } = useWorkspace();
  return (
    <Band>
      {timesheet.days.flatMap((day) => [
        <Row
          key={day.date}
          gap="s"
          style={{ paddingLeft: space.l, paddingRight: space.xs, backgroundColor: sunken }}
        >
          <Stack gap="xs" grow style={{ paddingVertical: space.s }}>
            <Text size="strong" level={2}>
              {format.day(day.date)}
            </Text>
            <DayNotes day={day} timesheet={timesheet} />
          </Stack>
          {day.minutes.worked > 0 && <Text size="strong">{format.hours(day.minutes.worked)}</Text>}
          <AddButton day={day} timesheet={timesheet} />
        </Row>,
        ...entriesOn(day, timesheet, calendar).map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        )),
      ])}
    </Band>
  );
}

export function DayTable({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { t, format } = useWords();
  const go = useGo();
  const workspace = useWorkspace();
  const kinds = extraKinds.filter(
    (kind) => kind !== 'additional' || timesheet.minutes.additional > 0,
  );
  const figure = (minutes: number): string => (minutes > 0 ? format.hours(minutes) : '');
  const figures = (minutes: Minutes): string[] =>
    [minutes.worked, ...kinds.map((kind) => extraMinutes(minutes, kind))].map(figure);
  const columns: Column[] = [
    { title: t('record.date'), width: 104 },
    { title: t('record.times'), width: 116 },
    { title: t('record.break'), width: 68, align: 'right' },
    { title: t('record.short.worked'), width: 76, align: 'right' },
    ...kinds.map((kind): Column => ({
      title: kind === 'overtime' ? t('hours.overtime') : t(`record.short.${kind}`),
      width: kind === 'overtime' ? 80 : 68,
      align: 'right',
    })),
    { title: t('record.details'), width: 180, grow: true },
    { title: t('record.status'), width: 130 },
    { title: t('timesheet.add'), width: 64 },
  ];

  const rowsOf = (day: TimesheetDay): TableRow[] => {
    const entries = entriesOn(day, timesheet, workspace.calendar);
    const entryRows = entries.map((entry): TableRow => {
      const times = format.times(entry.start, entry.end);
      const details = [describeJob(entry, workspace), entry.note].filter(Boolean).join(' · ');
      const pause = entry.breakMinutes > 0 ? `${entry.breakMinutes} min` : '';
      return {
        key: entry.id,
        cells: [
          '',
          times,
          pause,
          ...figures(entry.minutes),
          details,
          <EntryBadges key="status" entry={entry} />,
          '',
        ],
        press: {
          cell: 1,
          label: `${format.day(day.date)} ${times}`,
          run: () => go.to('Entry', { id: entry.id }),
        },
        continues: true,
      };
    });
    // A day whose one entry says it all needs no line of its own.
    const [only] = entryRows;
    const isPlain =
      entries.length === 1 &&
      entries[0]?.minutes.worked === day.minutes.worked &&
      !hasNotes(day, timesheet);
    const own =
      isPlain && only
        ? only.cells.slice(1, -1)
        : [
            '',
            '',
            ...figures(day.minutes).map(strong),
            <DayNotes key="notes" day={day} timesheet={timesheet} />,
            '',
          ];
    const cells = [
      strong(format.day(day.date)),
      ...own,
      <View key="add" style={{ margin: -space.s }}>
        <AddButton day={day} timesheet={timesheet} />
      </View>,
    ];
    return [
      { key: day.date, cells, press: isPlain ? only?.press : undefined },
      ...(isPlain ? [] : entryRows),
    ];
  };
  const strong = (text: string, index?: number): ReactNode => (
    <Text key={index} size="strong" align={index === undefined ? undefined : 'right'}>
      {text}
    </Text>
  );
  const total = {
    key: 'total',
    cells: [t('record.total'), '', '', ...figures(timesheet.minutes)],
    isTotal: true,
  };
  return (
    <Band>
      <Table
        label={t('timesheet.title')}
        columns={columns}
        rows={[...timesheet.days.flatMap(rowsOf), total]}
      />
    </Band>
  );
}

function entriesOn(
  { date }: TimesheetDay,
  { entries }: Timesheet,
  calendar: Calendar,
): CountedEntry[] {
  return entries.filter(({ start }) => calendar.dateOf(start) === date);
}

function absencesOn({ date }: TimesheetDay, { absences }: Timesheet): Timesheet['absences'] {
  return absences.filter((absence) => isWithin(date, periodOf(absence)));
}

function hasNotes(day: TimesheetDay, timesheet: Timesheet): boolean {
  return day.holiday !== null || day.clocksChange || absencesOn(day, timesheet).length > 0;
}

/** What explains the day's figure besides its entries. */
function DayNotes({ day, timesheet }: { day: TimesheetDay; timesheet: Timesheet }): ReactNode {
  const { t, format } = useWords();
  const notes = [
    day.holiday && t(`holiday.${day.holiday}`),
    day.clocksChange && t('timesheet.clocksChange'),
    day.carriedMinutes > 0 &&
      t('timesheet.fromYesterday', { hours: format.hours(day.carriedMinutes) }),
  ].filter(Boolean);
  return (
    <>
      {notes.length > 0 && (
        <Text size="small" colour="muted">
          {notes.join(' · ')}
        </Text>
      )}
      {absencesOn(day, timesheet).map((absence) => (
        <Row key={absence.id} gap="s" wrap>
          <Text size="small">{t(`absences.types.${absence.type}`)}</Text>
          <AbsenceBadge absence={absence} />
        </Row>
      ))}
    </>
  );
}

function AddButton({
  day: { date },
  timesheet,
}: {
  day: TimesheetDay;
  timesheet: Timesheet;
}): ReactNode {
  const { t, format } = useWords();
  const go = useGo();
  const userId = timesheet.userId === useWorkspace().user.id ? undefined : timesheet.userId;
  return (
    <IconButton
      icon="add"
      colour="accent"
      label={t('entry.addOn', { day: format.day(date) })}
      onPress={() => go.to('NewEntry', { date, userId })}
    />
  );
}

import { minutesBetween } from '@worktime/domain';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton } from '../ui/Button.tsx';
import { ChoiceField, DateField, MinutesField, TimeField } from '../ui/fields.tsx';
import { Row } from '../ui/Layout.tsx';
import { Text } from '../ui/Text.tsx';
import { useWords } from '../ui/words.ts';
import { useToday, useWorkspace } from '../workspace/workspace.ts';
import { type EntryForm, readingKey, readTimes } from './entry-form.ts';

/** The date, times and breaks of the entry editor, with what they come to as they are typed. */
export function TimeFields({ isRunning }: { isRunning: boolean }): ReactNode {
  const { t, format } = useWords();
  const today = useToday();
  const { calendar } = useWorkspace();
  const { control } = useFormContext<EntryForm>();
  const breaks = useFieldArray({ control, name: 'breaks' });
  const { times, repeated } = readTimes(useWatch({ control }) as EntryForm, today, calendar);
  const endDate = times?.end && calendar.dateOf(times.end);
  const endsLater = times && endDate && endDate !== calendar.dateOf(times.start);
  const worked = times?.end ? minutesBetween(times.start, times.end) - times.breakMinutes : 0;
  const readings = [
    { value: 'first', label: t('entry.summerTime') },
    { value: 'second', label: t('entry.winterTime') },
  ];
  return (
    <>
      <DateField name="date" label={t('entry.date')} today={today} />
      <Row top>
        <TimeField grow name="start" label={t('entry.start')} />
        <TimeField
          grow
          name="end"
          label={t('entry.end')}
          optional={isRunning}
          hint={
            endsLater
              ? t('entry.endsNextDay', { day: format.day(endDate) })
              : isRunning
                ? t('entry.stillRunning')
                : undefined
          }
        />
      </Row>
      {breaks.fields.map(({ id }, index) => (
        <Row key={id} top>
          <TimeField grow name={`breaks.${index}.start`} label={t('entry.breakStart')} />
          <TimeField
            grow
            name={`breaks.${index}.end`}
            label={t('entry.breakEnd')}
            optional={isRunning}
          />
          <View style={{ paddingTop: 23 }}>
            <IconButton
              icon="remove"
              colour="muted"
              label={t('entry.removeBreak')}
              onPress={() => breaks.remove(index)}
            />
          </View>
        </Row>
      ))}
      <Row top>
        <MinutesField
          grow
          optional
          name="breakMinutes"
          label={t(breaks.fields.length > 0 ? 'entry.otherBreakMinutes' : 'entry.breakMinutes')}
        />
        <View style={{ flex: 1, paddingTop: 23 }}>
          <Button
            kind="quiet"
            icon="add"
            label={t('entry.addBreak')}
            onPress={() => breaks.append({ start: '', end: '' })}
          />
        </View>
      </Row>
      {repeated.map(({ field, text }) => (
        <ChoiceField
          key={field}
          name={`readings.${readingKey(field)}`}
          label={t('entry.repeatedTime', { time: text })}
          options={readings}
        />
      ))}
      {worked > 0 && (
        <Text
          size="strong"
          aria-live="polite"
        >{`${t('hours.worked')} ${format.hours(worked)} (${format.exactHours(worked)})`}</Text>
      )}
    </>
  );
}

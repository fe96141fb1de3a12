import { type Minutes, overtimeOf, rulesOn, type Timesheet } from '@worktime/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../ui/Layout.tsx';
import { Text } from '../ui/Text.tsx';
import { type Colour, useColours } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';

export interface Bar {
  label: string;
  minutes: Minutes;
  away?: number;
}

const HEIGHT = 96;
/** Past this many bars there is room for no figures, and for only some labels. */
const MOST_LABELLED = 8;

/** `fullAt` is the least that the tallest bar stands for, so that a short day looks short. */
export function HourBars({
  label,
  bars,
  fullAt = 1,
}: {
  label: string;
  bars: Bar[];
  fullAt?: number;
}): ReactNode {
  const colours = useColours();
  const { t, format } = useWords();
  const scale =
    HEIGHT / Math.max(fullAt, ...bars.map(({ minutes, away = 0 }) => minutes.worked + away));
  const isRoomy = bars.length <= MOST_LABELLED;
  const labelEvery = Math.ceil(bars.length / MOST_LABELLED);
  const parts: { name: string; colour: Colour; of: (bar: Bar) => number }[] = [
    { name: t('record.away'), colour: 'away', of: ({ away = 0 }) => away },
    { name: t('hours.overtime'), colour: 'overtime', of: ({ minutes }) => overtimeOf(minutes) },
    {
      name: t('hours.plain'),
      colour: 'action',
      of: ({ minutes }) => minutes.worked - overtimeOf(minutes),
    },
  ];
  const shown = parts.filter(({ of }) => bars.some((bar) => of(bar) > 0));
  const spoken = bars.map((bar) => `${bar.label} ${format.hours(bar.minutes.worked)}`).join(', ');
  return (
    <Stack gap="s">
      <Stack role="img" aria-label={`${label}: ${spoken}`} gap="xs">
        <Row style={[styles.plot, { gap: isRoomy ? 8 : 2, borderColor: colours.line }]}>
          {bars.map((bar, index) => (
            <View key={index} style={styles.bar}>
              {isRoomy && bar.minutes.worked > 0 && (
                <Text size="small" align="center" numberOfLines={1} maxFontSizeMultiplier={1}>
                  {format.decimalHours(bar.minutes.worked)}
                </Text>
              )}
              {shown.map(
                ({ colour, of }) =>
                  of(bar) > 0 && (
                    <View
                      key={colour}
                      style={{
                        height: Math.max(2, of(bar) * scale),
                        backgroundColor: colours[colour],
                      }}
                    />
                  ),
              )}
            </View>
          ))}
        </Row>
        <Row style={{ gap: isRoomy ? 8 : 0 }}>
          {bars.map(
            (bar, index) =>
              index % labelEvery === 0 && (
                <View key={index} style={{ flex: Math.min(labelEvery, bars.length - index) }}>
                  <Text
                    size="small"
                    colour="muted"
                    align={isRoomy ? 'center' : undefined}
                    numberOfLines={1}
                  >
                    {bars.length - index >= labelEvery ? bar.label : ''}
                  </Text>
                </View>
              ),
          )}
        </Row>
      </Stack>
      {shown.some(({ colour }) => colour !== 'action') && (
        <Row gap="l" wrap>
          {[...shown].reverse().map(({ name, colour }) => (
            <Row key={name} gap="xs">
              <View style={[styles.key, { backgroundColor: colours[colour] }]} />
              <Text size="small" colour="muted">
                {name}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Stack>
  );
}

export function WeekBars({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { t, format } = useWords();
  const bars = timesheet.days.map(({ date, minutes, absenceMinutes }) => ({
    label: format.weekday(date),
    minutes,
    away: absenceMinutes,
  }));
  return (
    <HourBars
      label={t('timesheet.chart')}
      bars={bars}
      fullAt={rulesOn(timesheet.monday).dailyOvertimeAfter}
    />
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT + 24, alignItems: 'flex-end', borderBottomWidth: 1 },
  bar: { flex: 1, gap: 1 },
  key: { width: 10, height: 10 },
});

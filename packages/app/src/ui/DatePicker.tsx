import {
  addDays,
  datesOf,
  isWithin,
  type LocalDate,
  mondayOf,
  monthOf,
  weekNumberOf,
  weekOf,
} from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button.tsx';
import { Dialog } from './Dialog.tsx';
import { Row, Stack } from './Layout.tsx';
import { Text } from './Text.tsx';
import { RADIUS, TARGET, useColours } from './theme.ts';
import { Touch } from './Touch.tsx';
import { useWords } from './words.ts';

interface Props {
  title: string;
  value: LocalDate;
  today: LocalDate;
  onPick: (date: LocalDate) => void;
  onClose: () => void;
}

/** Our own, as the platforms' pickers follow the device's language and show no week numbers. */
export function DatePicker({ title, value, today, onPick, onClose }: Props): ReactNode {
  const colours = useColours();
  const { t, format } = useWords();
  const [month, setMonth] = useState(monthOf(value));
  // Always six weeks, so that the arrows stay where they are.
  const mondays = Array.from({ length: 6 }, (_, week) => addDays(mondayOf(month.from), 7 * week));
  const margin = (text: string, style: object = styles.week): ReactNode => (
    <View key={text} style={style}>
      <Text size="small" colour="muted" align="center">
        {text}
      </Text>
    </View>
  );
  const pick = (date: LocalDate): void => {
    onClose();
    onPick(date);
  };
  return (
    <Dialog title={title} onClose={onClose}>
      <Stack gap="xs">
        <Row>
          <IconButton
            label={t('typing.previousMonth')}
            icon="previous"
            onPress={() => setMonth(monthOf(month.from, -1))}
          />
          <Text size="strong" align="center" aria-live="polite" grow>
            {format.month(month.from)}
          </Text>
          <IconButton
            label={t('typing.nextMonth')}
            icon="next"
            onPress={() => setMonth(monthOf(month.from, 1))}
          />
        </Row>
        <Row gap="none" aria-hidden>
          {margin(t('typing.weekShort'))}
          {datesOf(weekOf(today)).map((date) => margin(format.weekday(date), { flex: 1 }))}
        </Row>
        {mondays.map((monday) => (
          <Row key={monday} gap="none">
            {margin(String(weekNumberOf(monday).week))}
            {datesOf(weekOf(monday)).map((date) => (
              <Touch
                key={date}
                aria-label={format.longDay(date)}
                onPress={() => pick(date)}
                style={[
                  styles.day,
                  date === today && { borderWidth: 1, borderColor: colours.accent },
                  date === value && { backgroundColor: colours.action },
                ]}
              >
                <Text colour={date === value ? 'white' : isWithin(date, month) ? 'ink' : 'muted'}>
                  {Number(date.slice(8))}
                </Text>
              </Touch>
            ))}
          </Row>
        ))}
      </Stack>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  week: { width: 24 },
  day: {
    flex: 1,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});

import { addDays, type LocalDate, mondayOf, weekNumberOf, weekOf } from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../ui/Button.tsx';
import { DatePicker } from '../ui/DatePicker.tsx';
import { Row } from '../ui/Layout.tsx';
import { Text } from '../ui/Text.tsx';
import { RADIUS, space, TARGET, useIsWide } from '../ui/theme.ts';
import { Touch } from '../ui/Touch.tsx';
import { useWords } from '../ui/words.ts';
import { useToday } from '../workspace/workspace.ts';

export function WeekPicker({
  monday,
  onChange,
}: {
  monday: LocalDate;
  onChange: (monday: LocalDate) => void;
}): ReactNode {
  const { t, format } = useWords();
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const size = useIsWide() ? { minWidth: 200 } : { flex: 1 };
  return (
    <Row gap="none" style={{ paddingHorizontal: space.xs }}>
      <IconButton
        label={t('timesheet.previous')}
        icon="previous"
        onPress={() => onChange(addDays(monday, -7))}
      />
      <Touch
        onPress={() => setPicking(true)}
        style={[size, { minHeight: TARGET, justifyContent: 'center', borderRadius: RADIUS }]}
      >
        <Text size="heading" align="center">
          {t('timesheet.week', weekNumberOf(monday))}
        </Text>
        <Text size="small" colour="muted" align="center">
          {format.period(weekOf(monday))}
        </Text>
      </Touch>
      <IconButton
        label={t('timesheet.next')}
        icon="next"
        onPress={() => onChange(addDays(monday, 7))}
      />
      {isPicking && (
        <DatePicker
          title={t('timesheet.choose')}
          value={monday}
          today={today}
          onPick={(date) => onChange(mondayOf(date))}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

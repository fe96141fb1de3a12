import { type Minutes, overlays, overtimeOf } from '@worktime/domain';
import type { Words } from '@worktime/language';
import type { ReactNode } from 'react';
import { Row, Stack } from '../ui/Layout.tsx';
import { Text } from '../ui/Text.tsx';
import { useWords } from '../ui/words.ts';

/** The kinds of hours that screens show beside the hours worked. */
export const extraKinds = ['additional', 'overtime', ...overlays] as const;

export function extraMinutes(minutes: Minutes, kind: (typeof extraKinds)[number]): number {
  return kind === 'overtime' ? overtimeOf(minutes) : minutes[kind];
}

/** `Overtime 3.0 h · Evening 0.5 h`, or nothing for plain hours. */
export function describeExtras(minutes: Minutes, { t, format }: Words): string {
  return extraKinds
    .filter((kind) => extraMinutes(minutes, kind) > 0)
    .map((kind) => `${t(`hours.${kind}`)} ${format.hours(extraMinutes(minutes, kind))}`)
    .join(' · ');
}

/** A total and its parts. */
export function Figures({ minutes, note }: { minutes: Minutes; note?: string }): ReactNode {
  const { t, format } = useWords();
  const kinds = extraKinds.filter((kind) => kind !== 'additional' || minutes.additional > 0);
  return (
    <Stack gap="l">
      <Stack gap="none" role="group" aria-label={t('hours.worked')}>
        <Text size="small" colour="muted">
          {t('hours.worked')}
        </Text>
        <Text size="title">{format.hours(minutes.worked)}</Text>
        {note !== undefined && (
          <Text size="small" colour="muted">
            {note}
          </Text>
        )}
      </Stack>
      <Row gap="m" wrap top>
        {kinds.map((kind) => (
          <Stack
            key={kind}
            gap="none"
            role="group"
            aria-label={t(`hours.${kind}`)}
            style={{ flexGrow: 1 }}
          >
            <Text size="small" colour="muted">
              {t(`hours.${kind}`)}
            </Text>
            <Text size="heading" colour={extraMinutes(minutes, kind) > 0 ? 'ink' : 'muted'}>
              {format.hours(extraMinutes(minutes, kind))}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

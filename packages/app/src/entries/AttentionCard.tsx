import {
  checkOversight,
  type Entry,
  instantsFrom,
  LONGEST_ENTRY,
  minutesBetween,
  needsReason,
  openBreak,
  parseClockTime,
} from '@worktime/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { EdgeToEdge, useBand } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { confirm } from '../ui/confirm.tsx';
import { read, TimeField } from '../ui/fields.tsx';
import { Form, Submit } from '../ui/Form.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Row, Stack } from '../ui/Layout.tsx';
import { Text } from '../ui/Text.tsx';
import { useWords } from '../ui/words.ts';
import { useGo } from '../workspace/navigation.ts';
import { useNow, useWorkspace } from '../workspace/workspace.ts';
import { hasNoRealEnd } from './entry-form.ts';
import { useEntryActions } from './useEntryActions.ts';

/** A held entry or a forgotten timer, with the shortest ways to settle it. `name` is whose it is, for a manager. */
export function AttentionCard({ entry, name }: { entry: Entry; name?: string }): ReactNode {
  const { t, format } = useWords();
  const go = useGo();
  const now = useNow();
  const { calendar, user } = useWorkspace();
  const actions = useEntryActions();
  const form = useForm({ defaultValues: { end: '' } });
  const reason = t('attention.reason');
  const pause = openBreak(entry);
  const why = entry.heldReason ?? 'forgotten';
  const asksEnd = hasNoRealEnd(entry) || (entry.end === null && entry.heldReason === null);
  const question =
    why === 'open_break' ? 'attention.breakEnded' : asksEnd && !pause ? 'attention.dayEnded' : null;
  const when = `${format.day(calendar.dateOf(entry.start))} ${format.times(entry.start, asksEnd ? null : entry.end)}`;
  const mayAct = !needsReason(entry, { actor: user }) || !checkOversight(user, entry.userId);
  const edit = (): void => go.to('Entry', { id: entry.id });

  const answer = async ({ end: text }: { end: string }): Promise<void> => {
    const [end, ...others] = instantsFrom(
      (pause ?? entry).start,
      read(parseClockTime(text)),
      calendar,
    );
    // On a night when the clocks change, the editor can ask which time is meant.
    if (!end || others.length > 0) return edit();
    const breaks = entry.breaks.map((each) => (each === pause ? { ...each, end } : each));
    await actions.change(entry, pause ? { breaks } : { end }, reason);
  };
  const discard = async (): Promise<void> => {
    const question = {
      title: t('entry.removeQuestion'),
      text: t('entry.removeText', { times: when }),
      yes: t('common.remove'),
    };
    if (entry.start === entry.end || (await confirm(question))) await actions.remove(entry, reason);
  };
  const band = useBand('warningSoft');
  return (
    <Stack pad="l" style={band}>
      <Row top>
        <Icon name="warning" colour="warning" />
        <Stack gap="xs" grow>
          <Text size="strong">{`${name ?? t('status.held')} · ${when}`}</Text>
          <Text>{`${t(`held.${why}`)} ${t('attention.notCounted')}`}</Text>
        </Stack>
      </Row>
      {mayAct && question && (
        <EdgeToEdge value={false}>
          <Form form={form} onSubmit={answer}>
            <TimeField name="end" label={t(question)} />
            <Submit label={t('common.save')} />
          </Form>
        </EdgeToEdge>
      )}
      {mayAct && (
        <Row gap="s" wrap>
          {pause && (asksEnd || why === 'open_break') && (
            <Button
              grow
              label={t('attention.didNotReturn', { time: format.time(pause.start) })}
              onPress={() =>
                actions.change(
                  entry,
                  { end: pause.start, breaks: entry.breaks.filter((each) => each !== pause) },
                  reason,
                )
              }
            />
          )}
          {entry.end === null &&
            asksEnd &&
            !pause &&
            minutesBetween(entry.start, now) <= LONGEST_ENTRY && (
              <Button
                grow
                label={t('attention.stillWorking')}
                onPress={() => actions.change(entry, { end: now }, reason)}
              />
            )}
          {why === 'after_leaving' && entry.end !== null && (
            <Button
              grow
              label={t('attention.accept')}
              onPress={() => actions.change(entry, { start: entry.start }, reason)}
            />
          )}
          <Button grow label={t('attention.fixTimes')} onPress={edit} />
          <Button grow label={t('common.remove')} onPress={discard} />
        </Row>
      )}
    </Stack>
  );
}

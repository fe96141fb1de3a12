import {
  addDays,
  checkOversight,
  contractOn,
  HOUR,
  parseDate,
  parseHours,
  parseHundredths,
  type User,
  valueOn,
} from '@worktime/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Band, Banner, ListRow } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { confirm } from '../ui/confirm.tsx';
import { showToast } from '../ui/feedback.ts';
import {
  CheckboxField,
  ChoiceField,
  DateField,
  HoursField,
  MoneyField,
  read,
  TextField,
} from '../ui/fields.tsx';
import { Form, Submit } from '../ui/Form.tsx';
import { Row } from '../ui/Layout.tsx';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';
import { Sheet, useLeaving } from '../workspace/frames.tsx';
import { type ScreenProps, useGo } from '../workspace/navigation.ts';
import { Loaded, useRemote } from '../workspace/remote.tsx';
import { useToday, useWorkspace } from '../workspace/workspace.ts';
import { roleOptions } from './InviteScreen.tsx';
import { TermsHistory } from './TermsHistory.tsx';

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactNode {
  const { t } = useWords();
  const { user } = useWorkspace();
  const remote = useRemote<User>(`/users/${route.params?.id}`);
  const person = remote.data;
  if (!person)
    return (
      <Sheet title={t('team.title')}>
        <Loaded from={remote}>{() => null}</Loaded>
      </Sheet>
    );
  const refusal =
    person.role === 'owner' && user.role !== 'owner'
      ? 'forbidden'
      : checkOversight(user, person.id)?.code;
  if (!refusal) return <PersonForm person={person} />;
  return (
    <Sheet title={person.displayName} subtitle={person.email}>
      <Banner tone="neutral" icon="lock" text={t(`refusal.${refusal}`)} />
      <TimesheetLink person={person} />
      <TermsHistory person={person} canChange={false} />
    </Sheet>
  );
}

function TimesheetLink({ person }: { person: User }): ReactNode {
  const go = useGo();
  return (
    <Band>
      <ListRow
        icon="calendar"
        title={useWords().t('team.openTimesheet')}
        onPress={() => go.to('PersonWeek', { userId: person.id })}
      />
    </Band>
  );
}

function PersonForm({ person }: { person: User }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const { send } = useActions();
  const wage = valueOn(person.wages, today);
  const { weeklyMinutes, dailyMinutes } = contractOn(person.contracts, today);
  const shown = {
    displayName: person.displayName,
    role: person.role,
    hourlyWageCents: wage === undefined ? '' : format.typedMoney(wage),
    weeklyContractHours: format.decimalHours(weeklyMinutes),
    dailyContractHours: dailyMinutes ? format.decimalHours(dailyMinutes) : '',
    validFrom: format.typedDate(today),
    keepsDefault: false,
  };
  const form = useForm({ values: shown, resetOptions: { keepDirtyValues: true } });
  const leave = useLeaving(form);
  // A first contract covers all earlier work too, which is wrong for someone whose hours really change.
  const { dirtyFields } = form.formState;
  const isFirstContract =
    person.contracts.length === 0 &&
    (dirtyFields.weeklyContractHours ?? dirtyFields.dailyContractHours);

  const save = async (typed: typeof shown): Promise<void> => {
    // Only what was changed is sent, so that renaming someone does not start a new wage period.
    const changed = <Value,>(name: keyof typeof shown, value: Value): Value | undefined =>
      typed[name] === shown[name] ? undefined : value;
    const daily = parseHours(typed.dailyContractHours);
    const validFrom = read(parseDate(typed.validFrom, today));
    if (isFirstContract && typed.keepsDefault) {
      const before = {
        weeklyContractHours: weeklyMinutes / HOUR,
        validFrom: addDays(validFrom, -1),
      };
      await send(`PATCH /users/${person.id}`, before);
    }
    await send(`PATCH /users/${person.id}`, {
      displayName: changed('displayName', typed.displayName),
      role: changed('role', typed.role),
      hourlyWageCents: changed(
        'hourlyWageCents',
        parseHundredths(typed.hourlyWageCents) ?? undefined,
      ),
      weeklyContractHours: changed(
        'weeklyContractHours',
        read(parseHours(typed.weeklyContractHours)) / HOUR,
      ),
      dailyContractHours: changed('dailyContractHours', daily ? daily / HOUR : null),
      validFrom,
    });
    showToast(t('common.saved'));
    leave();
  };
  const toggleActive = async (): Promise<void> => {
    const question = {
      title: t('team.deactivateQuestion', { name: person.displayName }),
      text: t('team.deactivateText'),
      yes: t('team.deactivate'),
    };
    if (!person.active || (await confirm(question)))
      await send(`PATCH /users/${person.id}`, { active: !person.active });
  };
  const isOwner = person.role === 'owner';
  const footer = (
    <>
      {!isOwner && (
        <Button
          kind={person.active ? 'danger' : 'secondary'}
          label={t(person.active ? 'team.deactivate' : 'team.reactivate')}
          onPress={toggleActive}
        />
      )}
      <Submit label={t('common.save')} />
    </>
  );
  return (
    <Form form={form} onSubmit={save}>
      <Sheet title={person.displayName} subtitle={person.email} footer={footer}>
        {!person.active && <Banner tone="neutral" text={t('team.former')} />}
        <TextField name="displayName" label={t('team.name')} />
        {!isOwner && (
          <ChoiceField name="role" label={t('team.role')} options={roleOptions(words)} />
        )}
        <MoneyField
          name="hourlyWageCents"
          label={t('team.wageField')}
          optional={wage === undefined}
        />
        <Row top>
          <HoursField grow name="weeklyContractHours" label={t('team.weeklyHours')} />
          <HoursField grow optional name="dailyContractHours" label={t('team.dailyHours')} />
        </Row>
        <DateField
          name="validFrom"
          label={t('team.validFrom')}
          hint={t('team.validFromHint')}
          today={today}
        />
        {isFirstContract && (
          <CheckboxField
            name="keepsDefault"
            label={t('team.keepsDefault', { hours: format.hours(weeklyMinutes) })}
          />
        )}
        <TimesheetLink person={person} />
        <TermsHistory person={person} canChange />
      </Sheet>
    </Form>
  );
}

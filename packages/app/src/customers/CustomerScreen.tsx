import { type Customer, parseDate, parseHundredths, valueOn } from '@worktime/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Band, ListRow } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { showToast } from '../ui/feedback.ts';
import { DateField, MoneyField, TextField } from '../ui/fields.tsx';
import { Form, Submit } from '../ui/Form.tsx';
import { Empty } from '../ui/States.tsx';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';
import { Sheet, useLeaving } from '../workspace/frames.tsx';
import type { ScreenProps } from '../workspace/navigation.ts';
import { Loaded, useRemoteList } from '../workspace/remote.tsx';
import { useToday, useWorkspace } from '../workspace/workspace.ts';

export function CustomerScreen({ route }: ScreenProps<'Customer'>): ReactNode {
  const { t } = useWords();
  const id = route.params?.id;
  const customers = useRemoteList<Customer>(id ? '/customers' : null);
  const customer = customers.data?.find((each) => each.id === id);
  if (customer || !id) return <CustomerForm customer={customer} />;
  return (
    <Sheet title={t('customers.one')}>
      <Loaded from={customers}>
        {() => <Empty icon="customers" text={t('refusal.not_found')} />}
      </Loaded>
    </Sheet>
  );
}

function CustomerForm({ customer }: { customer?: Customer }): ReactNode {
  const { t, format } = useWords();
  const today = useToday();
  const { send } = useActions();
  // Billing belongs to the full tier, so the simple one does not ask for rates.
  const hasRates = useWorkspace().organisation.tier === 'full';
  const rates = customer?.billingRates ?? [];
  const rate = valueOn(rates, today);
  const shown = {
    name: customer?.name ?? '',
    billingRateCents: rate === undefined ? '' : format.typedMoney(rate),
    validFrom: format.typedDate(today),
  };
  const form = useForm({ values: shown, resetOptions: { keepDirtyValues: true } });
  const leave = useLeaving(form);

  const write = async (changes: object): Promise<void> => {
    await send(customer ? `PATCH /customers/${customer.id}` : 'POST /customers', changes);
    showToast(t('common.saved'));
    leave();
  };
  const save = ({ name, billingRateCents: typed, validFrom }: typeof shown): Promise<void> => {
    const billingRateCents =
      typed === shown.billingRateCents ? undefined : (parseHundredths(typed) ?? undefined);
    return write({ name, billingRateCents, validFrom: parseDate(validFrom, today) });
  };
  const footer = (
    <>
      {customer && (
        <Button
          label={t(customer.archived ? 'common.restore' : 'common.archive')}
          onPress={() => write({ archived: !customer.archived })}
        />
      )}
      <Submit label={t('common.save')} />
    </>
  );
  return (
    <Form form={form} onSubmit={save}>
      <Sheet title={t(customer ? 'customers.one' : 'customers.add')} footer={footer}>
        <TextField name="name" label={t('team.name')} autoCapitalize="words" />
        {hasRates && (
          <MoneyField
            name="billingRateCents"
            label={t('customers.rateField')}
            optional={rate === undefined}
          />
        )}
        {hasRates && rates.length > 0 && (
          <>
            <DateField
              name="validFrom"
              label={t('team.validFrom')}
              hint={t('team.validFromHint')}
              today={today}
            />
            <Band title={t('history.title')}>
              {[...rates].reverse().map(({ validFrom, value }) => (
                <ListRow
                  key={validFrom}
                  title={format.money(value)}
                  text={t('team.from', { date: format.date(validFrom) })}
                />
              ))}
            </Band>
          </>
        )}
      </Sheet>
    </Form>
  );
}

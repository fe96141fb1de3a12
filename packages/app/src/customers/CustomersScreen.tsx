import { type Customer, valueOn } from '@worktime/domain';
import type { ReactNode } from 'react';
import { Band, ListRow } from '../ui/Band.tsx';
import { Empty } from '../ui/States.tsx';
import { useWords } from '../ui/words.ts';
import { MorePage } from '../workspace/frames.tsx';
import { useGo } from '../workspace/navigation.ts';
import { Loaded, useRemoteList } from '../workspace/remote.tsx';
import { useToday } from '../workspace/workspace.ts';

export function CustomersScreen(): ReactNode {
  const { t, format } = useWords();
  const go = useGo();
  const today = useToday();
  const row = ({ id, name, billingRates }: Customer): ReactNode => {
    const rate = valueOn(billingRates, today);
    return (
      <ListRow
        key={id}
        title={name}
        text={rate === undefined ? undefined : `${t('customers.rate')} ${format.money(rate)}`}
        onPress={() => go.to('Customer', { id })}
      />
    );
  };
  return (
    <MorePage
      title={t('customers.title')}
      narrow
      action={{ label: t('customers.add'), onPress: () => go.to('Customer') }}
    >
      <Loaded from={useRemoteList<Customer>('/customers')}>
        {(customers) => (
          <>
            <Band>
              {customers.every(({ archived }) => archived) && (
                <Empty
                  icon="customers"
                  title={t('customers.emptyTitle')}
                  text={t('customers.emptyText')}
                />
              )}
              {customers.filter(({ archived }) => !archived).map(row)}
            </Band>
            {customers.some(({ archived }) => archived) && (
              <Band title={t('common.archived')}>
                {customers.filter(({ archived }) => archived).map(row)}
              </Band>
            )}
          </>
        )}
      </Loaded>
    </MorePage>
  );
}

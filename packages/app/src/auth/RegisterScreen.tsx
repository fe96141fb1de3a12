import { industries, type Industry, type Tier } from '@worktime/domain';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { tierOptions } from '../settings/tiers.ts';
import { ChoiceField, TextField } from '../ui/fields.tsx';
import { Form, Submit } from '../ui/Form.tsx';
import { useWords } from '../ui/words.ts';
import { useSession } from '../workspace/session.ts';
import { AccountFields, noAccount, ServerField } from './AccountFields.tsx';
import { AuthPage } from './AuthPage.tsx';
import { BackToSignIn } from './SignInScreen.tsx';

const organisation: { name: string; tier: Tier; industry: Industry } = {
  name: '',
  tier: 'simple',
  industry: 'other',
};

export function RegisterScreen(): ReactNode {
  const words = useWords();
  const { t, language } = words;
  const { session } = useSession();
  const form = useForm({ defaultValues: { ...noAccount, organisation } });
  const industry = useWatch({ control: form.control, name: 'organisation.industry' });
  return (
    <AuthPage title={t('auth.create')}>
      <ServerField />
      <Form
        form={form}
        onSubmit={(values) => session.signIn('POST /auth/register', { ...values, language })}
      >
        <AccountFields />
        <TextField
          name="organisation.name"
          label={t('auth.organisationName')}
          autoCapitalize="words"
        />
        <ChoiceField
          name="organisation.industry"
          label={t('auth.industry')}
          hint={t('auth.industryHint', {
            workTypes: t(`industry.${industry}.workTypes`),
            site: t(`industry.${industry}.site`).toLowerCase(),
          })}
          options={industries.map((value) => ({ value, label: t(`industry.${value}.name`) }))}
          stacked
        />
        <ChoiceField
          name="organisation.tier"
          label={t('tier.title')}
          options={tierOptions(words)}
          stacked
        />
        <Submit label={t('auth.create')} />
      </Form>
      <BackToSignIn />
    </AuthPage>
  );
}

import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Banner, Divider } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { EmailField, PasswordField } from '../ui/fields.tsx';
import { Form, Submit } from '../ui/Form.tsx';
import { Text } from '../ui/Text.tsx';
import { useWords } from '../ui/words.ts';
import { useGo } from '../workspace/navigation.ts';
import { useSession } from '../workspace/session.ts';
import { ServerField } from './AccountFields.tsx';
import { AuthPage } from './AuthPage.tsx';

export function SignInScreen(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { session, state } = useSession();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { because, hasUnsent } = state.status === 'signedOut' ? state : {};
  return (
    <AuthPage title={t('auth.signIn')}>
      {because && <Banner tone="warning" text={t(`refusal.${because}`)} />}
      {hasUnsent && <Banner icon="pending" text={t('auth.unsentHere')} />}
      <ServerField />
      <Form form={form} onSubmit={(values) => session.signIn('POST /auth/login', values)}>
        <EmailField name="email" label={t('auth.email')} autoComplete="email" />
        <PasswordField name="password" label={t('auth.password')} autoComplete="current-password" />
        <Submit label={t('auth.signIn')} />
      </Form>
      <Button kind="quiet" label={t('auth.useLink')} onPress={() => go.to('AskLink')} />
      <Divider />
      <Text size="heading" level={2}>
        {t('auth.newHere')}
      </Text>
      <Button label={t('auth.create')} onPress={() => go.to('Register')} />
      <Button label={t('auth.haveInvite')} onPress={() => go.to('Join')} />
    </AuthPage>
  );
}

export function BackToSignIn(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const isSignedIn = useSession().state.status === 'signedIn';
  const leave = (): void => go.replace(isSignedIn ? 'Tabs' : 'SignIn');
  return (
    <Button
      kind="quiet"
      label={t(isSignedIn ? 'common.cancel' : 'auth.backToSignIn')}
      onPress={leave}
    />
  );
}

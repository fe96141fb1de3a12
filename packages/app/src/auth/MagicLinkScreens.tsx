import { limits } from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { device } from '../platform/device.ts';
import { send } from '../sync/http.ts';
import { Banner } from '../ui/Band.tsx';
import { EmailField, PasswordField } from '../ui/fields.tsx';
import { Form, Submit } from '../ui/Form.tsx';
import { Text } from '../ui/Text.tsx';
import { useWords } from '../ui/words.ts';
import { type ScreenProps, useGo } from '../workspace/navigation.ts';
import { useSession } from '../workspace/session.ts';
import { AuthPage } from './AuthPage.tsx';
import { BackToSignIn } from './SignInScreen.tsx';
import { useMailIsSetUp } from './useMailIsSetUp.ts';

export function AskLinkScreen(): ReactNode {
  const { t } = useWords();
  const form = useForm({ defaultValues: { email: '' } });
  const [sentTo, setSentTo] = useState<string>();
  const ask = async ({ email }: { email: string }): Promise<void> => {
    await send(device, 'POST /auth/magic', { email });
    setSentTo(email);
  };
  return (
    <AuthPage title={t('auth.linkTitle')}>
      <Text>{t('auth.linkText')}</Text>
      {useMailIsSetUp() === false && <Banner tone="warning" text={t('auth.noMail')} />}
      <Form form={form} onSubmit={ask}>
        <EmailField name="email" label={t('auth.email')} autoComplete="email" />
        <Submit label={t('auth.sendLink')} />
      </Form>
      {sentTo !== undefined && (
        <Banner tone="success" text={t('auth.linkSent', { email: sentTo })} />
      )}
      <BackToSignIn />
    </AuthPage>
  );
}

/** The link is spent by the button and not by opening it, as mail scanners open links. */
export function MagicScreen({ route }: ScreenProps<'Magic'>): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { session } = useSession();
  const { token = '', first } = route.params ?? {};
  const form = useForm({ defaultValues: { password: '' } });
  const signIn = async ({ password }: { password: string }): Promise<void> => {
    const before = session.state.get();
    await session.signIn('POST /auth/magic/verify', { token, password: password || undefined });
    // With a change of user the navigator leaves this screen by itself.
    if (before.status === 'signedIn') go.replace('Tabs');
  };
  const length = t('auth.passwordHint', { length: limits.shortestPassword });
  return (
    <AuthPage title={t('auth.linkTitle')}>
      {first !== undefined && <Text>{t('auth.firstLink')}</Text>}
      <Form form={form} onSubmit={signIn}>
        <PasswordField
          name="password"
          label={t('auth.newPassword')}
          optional={!first}
          autoComplete="new-password"
          hint={first ? length : `${t('auth.keepPassword')} ${length}`}
        />
        <Submit label={t('auth.signIn')} />
      </Form>
      <BackToSignIn />
    </AuthPage>
  );
}

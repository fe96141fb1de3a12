import { type Invitation, Refusal } from '@worktime/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import useSWR from 'swr';
import { device } from '../platform/device.ts';
import { send } from '../sync/http.ts';
import { Banner } from '../ui/Band.tsx';
import { TextField } from '../ui/fields.tsx';
import { Form, Submit } from '../ui/Form.tsx';
import { useWords } from '../ui/words.ts';
import type { ScreenProps } from '../workspace/navigation.ts';
import { useSession } from '../workspace/session.ts';
import { AccountFields, noAccount, ServerField } from './AccountFields.tsx';
import { AuthPage } from './AuthPage.tsx';
import { BackToSignIn } from './SignInScreen.tsx';

export function JoinScreen({ route }: ScreenProps<'Join'>): ReactNode {
  const { t, language } = useWords();
  const { session } = useSession();
  const code = route.params?.code ?? '';
  const form = useForm({ defaultValues: { ...noAccount, inviteCode: code } });
  const { data: invitation, error } = useSWR<Invitation, unknown>(
    code && `invitation ${code}`,
    () => send<Invitation>(device, 'POST /auth/invitation', { inviteCode: code }),
    {
      shouldRetryOnError: false,
      onSuccess: ({ email }) => form.getValues('email') || form.setValue('email', email),
    },
  );
  return (
    <AuthPage title={t('auth.joinTitle')}>
      {invitation && (
        <Banner
          tone="success"
          text={t('auth.invitedTo', { organisation: invitation.organisationName })}
        />
      )}
      {error instanceof Refusal && <Banner tone="warning" text={t('refusal.invite_invalid')} />}
      <ServerField />
      <Form
        form={form}
        onSubmit={(values) => session.signIn('POST /auth/register', { ...values, language })}
      >
        <TextField
          name="inviteCode"
          label={t('auth.inviteCode')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <AccountFields />
        <Submit label={t('auth.join')} />
      </Form>
      <BackToSignIn />
    </AuthPage>
  );
}

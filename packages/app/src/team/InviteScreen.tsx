import type { Invite, SharedInvite } from '@worktime/domain';
import type { Words } from '@worktime/language';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useMailIsSetUp } from '../auth/useMailIsSetUp.ts';
import { Band, Banner } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import type { Option } from '../ui/Choice.tsx';
import { ChoiceField, EmailField } from '../ui/fields.tsx';
import { Form, Submit } from '../ui/Form.tsx';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';
import { Sheet } from '../workspace/frames.tsx';
import { useGo } from '../workspace/navigation.ts';
import { InviteRow } from './InviteRow.tsx';

export function roleOptions({ t }: Words): Option<Invite['role']>[] {
  return (['employee', 'manager'] as const).map((value) => ({ value, label: t(`role.${value}`) }));
}

export function InviteScreen(): ReactNode {
  const words = useWords();
  const { t } = words;
  const go = useGo();
  const { send } = useActions();
  const mailIsSetUp = useMailIsSetUp();
  const form = useForm({ defaultValues: { email: '', role: 'employee' } });
  const [invite, setInvite] = useState<SharedInvite>();
  if (invite) {
    return (
      <Sheet
        title={t('team.inviteTitle')}
        footer={<Button grow kind="primary" label={t('common.done')} onPress={go.back} />}
      >
        <Banner
          tone={mailIsSetUp ? 'success' : 'warning'}
          text={
            mailIsSetUp
              ? t('team.inviteMailed', { email: invite.email })
              : t('team.inviteNotMailed')
          }
        />
        <Band>
          <InviteRow invite={invite} />
        </Band>
      </Sheet>
    );
  }
  return (
    <Form
      form={form}
      onSubmit={(values) => send<SharedInvite>('POST /invites', values).then(setInvite)}
    >
      <Sheet title={t('team.inviteTitle')} footer={<Submit label={t('team.sendInvite')} />}>
        <EmailField name="email" label={t('auth.email')} autoComplete="off" />
        <ChoiceField
          name="role"
          label={t('team.role')}
          options={roleOptions(words)}
          hint={t('team.roleHint')}
        />
      </Sheet>
    </Form>
  );
}

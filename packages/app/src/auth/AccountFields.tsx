import { limits } from '@worktime/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { asksForServer, serverAddress, setServerAddress } from '../platform/server-address.ts';
import { EmailField, PasswordField, TextField } from '../ui/fields.tsx';
import { Input } from '../ui/Input.tsx';
import { useWords } from '../ui/words.ts';

export const noAccount = { displayName: '', email: '', password: '' };

export function AccountFields(): ReactNode {
  const { t } = useWords();
  return (
    <>
      <TextField
        name="displayName"
        label={t('auth.yourName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField name="email" label={t('auth.email')} autoComplete="email" />
      <PasswordField
        name="password"
        label={t('auth.password')}
        autoComplete="new-password"
        hint={t('auth.passwordHint', { length: limits.shortestPassword })}
      />
    </>
  );
}

/** Only in a phone app that was built without a server's address. */
export function ServerField(): ReactNode {
  const { t } = useWords();
  const [address, setAddress] = useState('');
  useEffect(() => void serverAddress().then(setAddress), []);
  if (!asksForServer) return null;
  const change = (text: string): void => {
    setAddress(text);
    void setServerAddress(text);
  };
  return (
    <Input
      label={t('auth.server')}
      hint={t('auth.serverHint')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={address}
      onChangeText={change}
    />
  );
}

import { languages } from '@worktime/domain';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button.tsx';
import { useSession } from '../workspace/session.ts';
import { AuthPage, languageNames } from './AuthPage.tsx';

/** The first screen of the first launch. No language is known yet, so it speaks both. */
export function LanguagePicker(): ReactNode {
  const { setDeviceLanguage } = useSession();
  return (
    <AuthPage title={'Valitse kieli\nChoose a language'} offersLanguage={false}>
      {languages.map((language) => (
        <Button
          key={language}
          huge
          label={languageNames[language]}
          onPress={() => setDeviceLanguage(language)}
        />
      ))}
    </AuthPage>
  );
}

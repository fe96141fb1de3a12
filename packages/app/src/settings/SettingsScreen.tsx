import { type Language, languages } from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { languageNames } from '../auth/AuthPage.tsx';
import { Band, Inset, ListRow } from '../ui/Band.tsx';
import { Button } from '../ui/Button.tsx';
import { Choice } from '../ui/Choice.tsx';
import { confirm } from '../ui/confirm.tsx';
import { showFailure } from '../ui/feedback.ts';
import { PromptDialog } from '../ui/PromptDialog.tsx';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';
import { MorePage } from '../workspace/frames.tsx';
import { useSession } from '../workspace/session.ts';
import { useWorkspace } from '../workspace/workspace.ts';
import { LocationSettings, OrganisationSettings, TierSettings } from './OrganisationSettings.tsx';
import { WorkTypeSettings } from './WorkTypeSettings.tsx';

export function SettingsScreen(): ReactNode {
  const words = useWords();
  const { t } = words;
  const { session } = useSession();
  const { enqueue } = useActions();
  const { user, isManager, sync, engine } = useWorkspace();
  const [isRenaming, setRenaming] = useState(false);
  const setLanguage = (language: Language): void =>
    void engine
      .act({ type: 'profile.update', data: { language } })
      .catch((error: unknown) => showFailure(error, words));
  const signOut = async (): Promise<void> => {
    const question = {
      title: t('auth.signOutQuestion'),
      text: t('auth.signOutText'),
      yes: t('auth.signOut'),
    };
    if (sync.queue.length === 0 || (await confirm(question))) await session.signOut();
  };
  return (
    <MorePage title={t('settings.title')} narrow>
      <Band title={t('settings.language')} padded>
        <Choice
          label={t('settings.language')}
          options={languages.map((value) => ({ value, label: languageNames[value] }))}
          value={user.language}
          onChange={setLanguage}
        />
      </Band>
      <Band title={t('settings.profile')}>
        <ListRow
          title={user.displayName}
          text={`${user.email} · ${t(`role.${user.role}`)}`}
          onPress={() => setRenaming(true)}
        />
      </Band>
      {isManager && (
        <>
          <OrganisationSettings />
          <WorkTypeSettings />
          <LocationSettings />
        </>
      )}
      {user.role === 'owner' && <TierSettings />}
      <Inset>
        <Button icon="signOut" label={t('auth.signOut')} onPress={signOut} />
      </Inset>
      {isRenaming && (
        <PromptDialog
          title={t('settings.profile')}
          name="displayName"
          label={t('auth.yourName')}
          initial={user.displayName}
          submit={t('common.save')}
          onSubmit={(displayName) => enqueue('profile.update', { displayName })}
          onClose={() => setRenaming(false)}
        />
      )}
    </MorePage>
  );
}

import { Refusal, seatsTaken, type Tier } from '@worktime/domain';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTeam } from '../team/useTeam.ts';
import { Band, ListRow } from '../ui/Band.tsx';
import { showToast } from '../ui/feedback.ts';
import { CheckboxField, ChoiceField, TextField } from '../ui/fields.tsx';
import { Form, FormError, Submit } from '../ui/Form.tsx';
import { PromptDialog } from '../ui/PromptDialog.tsx';
import { useWords } from '../ui/words.ts';
import { useActions } from '../workspace/actions.ts';
import { useWorkspace } from '../workspace/workspace.ts';
import { tierOptions } from './tiers.ts';

function useSave(): (changes: object) => Promise<void> {
  const { t } = useWords();
  const { send } = useActions();
  return (changes) => send('PATCH /organisation', changes).then(() => showToast(t('common.saved')));
}

export function OrganisationSettings(): ReactNode {
  const { t } = useWords();
  const save = useSave();
  const { name, industry } = useWorkspace().organisation;
  const [isRenaming, setRenaming] = useState(false);
  return (
    <>
      <Band title={t('settings.organisation')}>
        <ListRow
          title={name}
          text={t(`industry.${industry}.name`)}
          onPress={() => setRenaming(true)}
        />
      </Band>
      {isRenaming && (
        <PromptDialog
          title={t('settings.organisation')}
          name="name"
          label={t('auth.organisationName')}
          initial={name}
          submit={t('common.save')}
          onSubmit={(typed) => save({ name: typed })}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}

export function LocationSettings(): ReactNode {
  const { t } = useWords();
  const save = useSave();
  const { requireLocation, locationPurpose } = useWorkspace().organisation;
  const form = useForm({ values: { requireLocation, locationPurpose } });
  const isOn = useWatch({ control: form.control, name: 'requireLocation' });
  return (
    <Band title={t('settings.location')} padded>
      <Form form={form} onSubmit={save}>
        <CheckboxField
          name="requireLocation"
          label={t('settings.requireLocation')}
          hint={t('settings.requireLocationHint')}
        />
        {isOn && <TextField name="locationPurpose" label={t('settings.locationPurpose')} />}
        {form.formState.isDirty && <Submit label={t('common.save')} />}
      </Form>
    </Band>
  );
}

export function TierSettings(): ReactNode {
  const words = useWords();
  const { t } = words;
  const save = useSave();
  const team = useTeam().data;
  const form = useForm({ values: { tier: useWorkspace().organisation.tier } });
  const change = (values: { tier: Tier }): Promise<void> =>
    save(values).catch((error: unknown) => {
      const hasNoRoom = error instanceof Refusal && error.code === 'tier_limit';
      throw hasNoRoom && team
        ? new FormError(t('tier.downgradeRefused', { seats: seatsTaken(team) }))
        : error;
    });
  return (
    <Band title={t('tier.title')} padded>
      <Form form={form} onSubmit={change}>
        <ChoiceField stacked name="tier" label={t('tier.inUse')} options={tierOptions(words)} />
        {form.formState.isDirty && <Submit label={t('tier.change')} />}
      </Form>
    </Band>
  );
}

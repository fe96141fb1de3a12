import type { ReactNode } from 'react';
import { Band, ListRow } from '../ui/Band.tsx';
import { Page } from '../ui/Page.tsx';
import { useWords } from '../ui/words.ts';
import { useGo } from '../workspace/navigation.ts';
import { useWorkspace } from '../workspace/workspace.ts';
import { Count } from './Menu.tsx';
import { type Place, placesOf } from './places.ts';

export function MoreScreen(): ReactNode {
  const words = useWords();
  const go = useGo();
  const workspace = useWorkspace();
  const rows = (group: Place['group']): ReactNode[] =>
    placesOf(workspace, words)
      .filter((place) => place.group === group)
      .map(({ name, label, icon, count }) => (
        <ListRow
          key={name}
          title={label}
          icon={icon}
          aside={<Count count={count} />}
          onPress={() => go.toTab(name)}
        />
      ));
  return (
    <Page
      title={words.t('common.more')}
      subtitle={`${workspace.user.displayName} · ${workspace.organisation.name}`}
      narrow
    >
      {workspace.isManager && <Band>{rows('management')}</Band>}
      <Band>{rows('own')}</Band>
      <Band>{rows('device')}</Band>
    </Page>
  );
}

import { type Access, checkAccess } from '@worktime/domain';
import type { Words } from '@worktime/language';
import type { IconName } from '../ui/Icon.tsx';
import type { TabParams } from '../workspace/navigation.ts';
import type { Workspace } from '../workspace/workspace.ts';

export interface Place extends Access {
  name: keyof TabParams;
  label: string;
  icon: IconName;
  /** A phone has the `tab` places in its tab bar, and the others under More. */
  group: 'tab' | 'own' | 'management' | 'device';
  count?: number;
}

/** Where this user can go, by their role and their organisation's tier. */
export function placesOf(workspace: Workspace, { t }: Words): Place[] {
  const { user, organisation, isManager, unreadNotifications, sync } = workspace;
  const places: Place[] = [
    { name: 'Home', label: t('home.title'), icon: 'clock', group: 'tab', who: 'employee' },
    {
      name: 'Timesheet',
      label: t('timesheet.title'),
      icon: 'calendar',
      group: 'tab',
      who: 'employee',
    },
    {
      name: 'Absences',
      label: t('absences.title'),
      icon: 'absence',
      group: 'own',
      who: 'employee',
    },
    {
      name: 'Notifications',
      label: t('notifications.title'),
      icon: 'bell',
      group: 'own',
      who: 'employee',
      count: unreadNotifications,
    },
    {
      name: 'Approvals',
      label: t('approvals.title'),
      icon: 'approvals',
      group: 'management',
      who: 'manager',
    },
    {
      name: 'Reports',
      label: t(isManager ? 'reports.title' : 'reports.mine'),
      icon: 'report',
      group: isManager ? 'management' : 'own',
      who: 'employee',
    },
    { name: 'Team', label: t('team.title'), icon: 'team', group: 'management', who: 'manager' },
    {
      name: 'Customers',
      label: t('customers.title'),
      icon: 'customers',
      group: 'management',
      who: 'manager',
    },
    {
      name: 'Sync',
      label: t('sync.title'),
      icon: 'sync',
      group: 'device',
      who: 'employee',
      count: sync.refused.length,
    },
    {
      name: 'Settings',
      label: t('settings.title'),
      icon: 'settings',
      group: 'device',
      who: 'employee',
    },
  ];
  return places.filter((place) => !checkAccess(place, { actor: user, organisation }));
}

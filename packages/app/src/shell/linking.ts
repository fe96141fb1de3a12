import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { isLocalDate } from '@worktime/domain';
import type { StackParams } from '../workspace/navigation.ts';

/** A date that someone has mistyped in the address bar is left out. */
const date = (text: string): string | undefined => (isLocalDate(text) ? text : undefined);
const parse = { week: date, teamWeek: date, date, from: date, to: date };

/** Each screen's URL, which is also its deep link on a phone. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['worktime://'],
  config: {
    path: 'app',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Timesheet: { path: 'timesheet', parse },
          More: 'more',
          Absences: 'absences',
          Reports: { path: 'reports', parse },
          Approvals: { path: 'approvals', parse },
          Team: 'team',
          Customers: 'customers',
          Notifications: 'notifications',
          Sync: 'sync',
          Settings: 'settings',
        },
      },
      NewEntry: { path: 'entries/new', parse },
      Entry: 'entries/:id',
      NewAbsence: { path: 'absences/new', parse },
      Invite: 'team/invite',
      Person: 'team/:id',
      PersonWeek: { path: 'team/:userId/timesheet', parse },
      Customer: 'customer/:id?',
      SignIn: 'sign-in',
      Register: 'register',
      AskLink: 'link',
      Join: 'join',
      Magic: 'magic',
    },
  },
  // A screen that is opened by its URL gets the tabs beneath it, so that Back has somewhere to go.
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    const first = state?.routes[0]?.name ?? 'Tabs';
    if (!state || ['Tabs', 'SignIn', 'Register', 'AskLink', 'Join', 'Magic'].includes(first))
      return state;
    return { ...state, index: state.routes.length, routes: [{ name: 'Tabs' }, ...state.routes] };
  },
};

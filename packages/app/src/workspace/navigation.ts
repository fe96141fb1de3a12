import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { LocalDate } from '@worktime/domain';

/** The places that the tab bar, More and the sidebar lead to. */
export type TabParams = {
  Home: undefined;
  Timesheet: { week?: LocalDate } | undefined;
  More: undefined;
  Absences: undefined;
  Reports:
    | { from?: LocalDate; to?: LocalDate; userId?: string; customerId?: string; workType?: string }
    | undefined;
  Approvals: { teamWeek?: LocalDate; userId?: string; week?: LocalDate } | undefined;
  Team: undefined;
  Customers: undefined;
  Notifications: undefined;
  Sync: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Entry: { id: string };
  NewEntry: { date?: LocalDate; userId?: string } | undefined;
  NewAbsence: { date?: LocalDate; userId?: string } | undefined;
  Invite: undefined;
  Person: { id: string };
  PersonWeek: { userId: string; week?: LocalDate };
  Customer: { id?: string } | undefined;
  SignIn: undefined;
  Register: undefined;
  AskLink: undefined;
  Join: { code?: string } | undefined;
  Magic: { token?: string; first?: string } | undefined;
};

export interface ScreenProps<Name extends keyof (TabParams & StackParams)> {
  route: { params?: (TabParams & StackParams)[Name] };
}

export interface Go {
  to: <Name extends keyof StackParams>(screen: Name, params?: StackParams[Name]) => void;
  toTab: <Name extends keyof TabParams>(screen: Name, params?: TabParams[Name]) => void;
  /** Starts afresh from that screen, with nothing to go back to. */
  replace: (screen: keyof StackParams) => void;
  /** Changes the present screen's parameters, and so its URL. */
  setParams: (params: object) => void;
  back: () => void;
}

export function useGo(): Go {
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, object | undefined>>>();
  const toTab: Go['toTab'] = (screen, params) =>
    navigation.navigate('Tabs', { screen, params }, { pop: true });
  return {
    to: (screen, params) => navigation.navigate<string>(screen, params),
    toTab,
    replace: (name) => navigation.reset({ routes: [{ name }] }),
    setParams: (params) => navigation.setParams(params),
    back: () => (navigation.canGoBack() ? navigation.goBack() : toTab('Home')),
  };
}

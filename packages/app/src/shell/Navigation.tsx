import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AbsencesScreen } from '../absences/AbsencesScreen.tsx';
import { NewAbsenceScreen } from '../absences/NewAbsenceScreen.tsx';
import { JoinScreen } from '../auth/JoinScreen.tsx';
import { AskLinkScreen, MagicScreen } from '../auth/MagicLinkScreens.tsx';
import { RegisterScreen } from '../auth/RegisterScreen.tsx';
import { SignInScreen } from '../auth/SignInScreen.tsx';
import { EntryScreen, NewEntryScreen } from '../entries/EntryScreen.tsx';
import { HomeScreen } from '../home/HomeScreen.tsx';
import { NotificationsScreen } from '../notifications/NotificationsScreen.tsx';
import { usePhoneNotifications } from '../notifications/usePhoneNotifications.ts';
import { SettingsScreen } from '../settings/SettingsScreen.tsx';
import { SyncScreen } from '../sync-status/SyncScreen.tsx';
import { useSyncToasts } from '../sync-status/useSyncToasts.ts';
import { useColours, useIsWide } from '../ui/theme.ts';
import { useWords } from '../ui/words.ts';
import { RecordScreen } from '../working-time/RecordScreen.tsx';
import { TimesheetScreen } from '../working-time/TimesheetScreen.tsx';
import { loadSchemas } from '../workspace/actions.ts';
import { useSheetsAreDialogs } from '../workspace/frames.tsx';
import type { StackParams, TabParams } from '../workspace/navigation.ts';
import { useSession } from '../workspace/session.ts';
import { managerScreen, NeedsWorkspace, ScreenBoundary } from './guards.tsx';
import { linking } from './linking.ts';
import { Sidebar, TabBar } from './Menu.tsx';
import { MoreScreen } from './MoreScreen.tsx';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const ApprovalsScreen = managerScreen('ApprovalsScreen');
const CustomerScreen = managerScreen('CustomerScreen');
const CustomersScreen = managerScreen('CustomersScreen');
const InviteScreen = managerScreen('InviteScreen');
const PersonScreen = managerScreen('PersonScreen');
const PersonWeekScreen = managerScreen('PersonWeekScreen');
const TeamScreen = managerScreen('TeamScreen');

const bounded = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenBoundary>{children}</ScreenBoundary>
);
const signedIn = (props: { children: ReactNode }): ReactElement => (
  <NeedsWorkspace>{bounded(props)}</NeedsWorkspace>
);

export function Navigation(): ReactNode {
  const { t } = useWords();
  const { ground } = useColours();
  const { state } = useSession();
  const userId = state.status === 'signedIn' ? state.engine.connection.userId : null;
  const sheet = useSheetsAreDialogs() ? ({ presentation: 'transparentModal' } as const) : {};
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } };
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {userId ? (
          <Stack.Group navigationKey={userId} screenLayout={signedIn}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="PersonWeek" component={PersonWeekScreen} />
            <Stack.Screen name="Entry" component={EntryScreen} options={sheet} />
            <Stack.Screen name="NewEntry" component={NewEntryScreen} options={sheet} />
            <Stack.Screen name="NewAbsence" component={NewAbsenceScreen} options={sheet} />
            <Stack.Screen name="Invite" component={InviteScreen} options={sheet} />
            <Stack.Screen name="Person" component={PersonScreen} options={sheet} />
            <Stack.Screen name="Customer" component={CustomerScreen} options={sheet} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Register" component={RegisterScreen} />
            <Stack.Screen name="AskLink" component={AskLinkScreen} />
          </Stack.Group>
        )}
        {/* A mailed link works whoever is signed in. */}
        <Stack.Group navigationKey={userId ?? 'nobody'}>
          <Stack.Screen name="Join" component={JoinScreen} />
          <Stack.Screen name="Magic" component={MagicScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function Tabs(): ReactNode {
  const isWide = useIsWide();
  usePhoneNotifications();
  useSyncToasts();
  // Fetched ahead, so that the first form still saves if the network has gone by then.
  useEffect(() => void loadSchemas().catch(() => undefined), []);
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={(props) => (isWide ? <Sidebar {...props} /> : <TabBar {...props} />)}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      screenLayout={bounded}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Timesheet" component={TimesheetScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
      <Tab.Screen name="Absences" component={AbsencesScreen} />
      <Tab.Screen name="Notifications" component={NotificationsScreen} />
      <Tab.Screen name="Approvals" component={ApprovalsScreen} />
      <Tab.Screen name="Reports" component={RecordScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Sync" component={SyncScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ROUTES } from 'constants/routes';
import useColors from 'hooks/useColors';
import ClassifyScreen from 'screen/activity/classify/ClassifyScreen';
import ActivityEditScreen from 'screen/activity/edit/ActivityEditScreen';
import ActivityListScreen from 'screen/activity/list/ActivityListScreen';
import ActivitySplitScreen from 'screen/activity/split/ActivitySplitScreen';
import AuditScreen from 'screen/audit/AuditScreen';
import BackupScreen from 'screen/backup/BackupScreen';
import ArchivedClientsScreen from 'screen/client/ArchivedClientsScreen';
import ClientDetailScreen from 'screen/client/ClientDetailScreen';
import ClientEditScreen from 'screen/client/ClientEditScreen';
import ClientsScreen from 'screen/client/ClientsScreen';
import ProjectEditScreen from 'screen/client/ProjectEditScreen';
import ExportScreen from 'screen/export/ExportScreen';
import HomeScreen from 'screen/home/HomeScreen';
import ImportScreen from 'screen/import/ImportScreen';
import PasscodeScreen from 'screen/lock/PasscodeScreen';
import ReportsScreen from 'screen/report/ReportsScreen';
import SettingsScreen from 'screen/settings/SettingsScreen';
import TimerScreen from 'screen/timer/TimerScreen';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // A back gesture that starts anywhere on the screen would compete with swiping a row.
  fullScreenGestureEnabled: false,
};

/** The single stack, with Home at its root. */
export default function AppNavigator() {
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name={ROUTES.home} component={HomeScreen} />
        <Stack.Screen name={ROUTES.timer} component={TimerScreen} />
        <Stack.Screen name={ROUTES.activityEdit} component={ActivityEditScreen} />
        <Stack.Screen name={ROUTES.activitySplit} component={ActivitySplitScreen} />
        <Stack.Screen name={ROUTES.activityList} component={ActivityListScreen} />
        <Stack.Screen name={ROUTES.classify} component={ClassifyScreen} />
        <Stack.Screen name={ROUTES.clients} component={ClientsScreen} />
        <Stack.Screen name={ROUTES.archivedClients} component={ArchivedClientsScreen} />
        <Stack.Screen name={ROUTES.clientDetail} component={ClientDetailScreen} />
        <Stack.Screen name={ROUTES.clientEdit} component={ClientEditScreen} />
        <Stack.Screen name={ROUTES.projectEdit} component={ProjectEditScreen} />
        <Stack.Screen name={ROUTES.reports} component={ReportsScreen} />
        <Stack.Screen name={ROUTES.audit} component={AuditScreen} />
        <Stack.Screen name={ROUTES.export} component={ExportScreen} />
        <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
        <Stack.Screen name={ROUTES.passcode} component={PasscodeScreen} />
        <Stack.Screen name={ROUTES.backup} component={BackupScreen} />
        <Stack.Screen name={ROUTES.import} component={ImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

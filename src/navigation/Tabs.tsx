import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { IncidentsScreen } from '../screens/incidents/IncidentsScreen';
import { MeterScreen } from '../screens/meter/MeterScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import type { TabRoutes } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { BottomBar } from './BottomBar';
import { useMonitoringEvents } from './useMonitoringEvents';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderBar = (props: BottomTabBarProps) => <BottomBar {...props} />;

export function Tabs() {
  useMonitoringEvents();

  return (
    <Tab.Navigator tabBar={renderBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Meter" component={MeterScreen} />
      <Tab.Screen name="Incidents" component={IncidentsScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

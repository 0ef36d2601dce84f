import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar, type TabItem } from '@/components/TabBar';
import { RocketsScreen } from '@/src/screens/rockets/RocketsScreen';
import type { TabRoutes } from '@/src/screens/routes';
import { later } from './later';
import { withCrashScreen } from './withCrashScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS: TabItem<keyof TabRoutes>[] = [
  { name: 'Rockets', label: 'Rockets', icon: 'rocket' },
  { name: 'Motors', label: 'Motors', icon: 'motor' },
  { name: 'Inventory', label: 'Inventory', icon: 'inventory' },
  { name: 'Checklists', label: 'Checklists', icon: 'checklist' },
  { name: 'Settings', label: 'Settings', icon: 'settings' },
];

export const Tabs = (): ReactElement => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={withCrashScreen}
    tabBar={({ state, navigation }) => (
      <TabBar
        tabs={TABS}
        current={state.routes[state.index].name}
        onSelect={(name) => navigation.navigate(name)}
      />
    )}
  >
    <Tab.Screen name="Rockets" component={RocketsScreen} />
    <Tab.Screen name="Motors" getComponent={later('MotorsScreen')} />
    <Tab.Screen name="Inventory" getComponent={later('InventoryScreen')} />
    <Tab.Screen name="Checklists" getComponent={later('ChecklistsScreen')} />
    <Tab.Screen name="Settings" getComponent={later('SettingsScreen')} />
  </Tab.Navigator>
);

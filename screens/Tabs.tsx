import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar, type TabItem } from '@/components/TabBar';
import { ChecklistsScreen } from '@/src/screens/checklists/ChecklistsScreen';
import { InventoryScreen } from '@/src/screens/inventory/InventoryScreen';
import { MotorsScreen } from '@/src/screens/motors/MotorsScreen';
import { RocketsScreen } from '@/src/screens/rockets/RocketsScreen';
import { SettingsScreen } from '@/src/screens/settings/SettingsScreen';
import type { TabRoutes } from '@/src/screens/routes';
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
    <Tab.Screen name="Rockets" getComponent={() => RocketsScreen} />
    <Tab.Screen name="Motors" getComponent={() => MotorsScreen} />
    <Tab.Screen name="Inventory" getComponent={() => InventoryScreen} />
    <Tab.Screen name="Checklists" getComponent={() => ChecklistsScreen} />
    <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
  </Tab.Navigator>
);

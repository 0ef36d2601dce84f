import { StackActions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Fill } from '@/components/layout';
import { TabBar, type TabItem } from '@/components/TabBar';
import { RocketHeader } from '@/src/containers/rockets/RocketHeader';
import { BuildLogScreen } from '@/src/screens/rockets/BuildLogScreen';
import { ComponentsScreen } from '@/src/screens/rockets/ComponentsScreen';
import { DesignScreen } from '@/src/screens/rockets/DesignScreen';
import { FlightCardScreen } from '@/src/screens/rockets/FlightCardScreen';
import { SimulationScreen } from '@/src/screens/rockets/SimulationScreen';
import { StabilityScreen } from '@/src/screens/rockets/StabilityScreen';
import { OpenRocketContext, type ScreenProps, type SectionRoutes } from '@/src/screens/routes';
import { STACK_OPTIONS } from './stack-options';
import { withCrashScreen } from './withCrashScreen';

const Stack = createStackNavigator<SectionRoutes>();

const SECTIONS: TabItem<keyof SectionRoutes>[] = [
  { name: 'Design', label: 'Design', icon: 'design' },
  { name: 'Components', label: 'Components', icon: 'components' },
  { name: 'Stability', label: 'Stability', icon: 'stability' },
  { name: 'Simulation', label: 'Simulation', icon: 'chart' },
  { name: 'BuildLog', label: 'Build log', icon: 'note' },
  { name: 'FlightCard', label: 'Flight card', icon: 'card' },
];

/** Sections replace one another, so that only one redraws on an edit and a changed form can ask before it goes. */
export function RocketSections({ route, navigation }: ScreenProps<'Rocket'>): ReactElement {
  const { rocketId } = route.params;
  return (
    <OpenRocketContext value={rocketId}>
      <RocketHeader rocketId={rocketId} onBack={navigation.goBack} />
      <Stack.Navigator
        initialRouteName="Stability"
        screenOptions={{ ...STACK_OPTIONS, animation: 'none' }}
        screenLayout={withCrashScreen}
        layout={({ children, state, navigation: sections }) => (
          <>
            <Fill>{children}</Fill>
            <TabBar
              tabs={SECTIONS}
              current={state.routes[state.index].name}
              onSelect={(name) => sections.dispatch(StackActions.replace(name))}
            />
          </>
        )}
      >
        <Stack.Screen name="Design" getComponent={() => DesignScreen} />
        <Stack.Screen name="Components" getComponent={() => ComponentsScreen} />
        <Stack.Screen name="Stability" getComponent={() => StabilityScreen} />
        <Stack.Screen name="Simulation" getComponent={() => SimulationScreen} />
        <Stack.Screen name="BuildLog" getComponent={() => BuildLogScreen} />
        <Stack.Screen name="FlightCard" getComponent={() => FlightCardScreen} />
      </Stack.Navigator>
    </OpenRocketContext>
  );
}

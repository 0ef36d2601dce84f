import type { ReactElement } from 'react';
import { ChartWarmUp } from '@/components/drawing/ChartWarmUp';
import type { TabItem } from '@/components/TabBar';
import { RocketHeader } from '@/src/containers/rockets/RocketHeader';
import { BuildLogScreen } from '@/src/screens/rockets/BuildLogScreen';
import { ComponentsScreen } from '@/src/screens/rockets/ComponentsScreen';
import { DesignScreen } from '@/src/screens/rockets/DesignScreen';
import { FlightCardScreen } from '@/src/screens/rockets/FlightCardScreen';
import { SimulationScreen } from '@/src/screens/rockets/SimulationScreen';
import { StabilityScreen } from '@/src/screens/rockets/StabilityScreen';
import { OpenRocketContext, type ScreenProps, type SectionRoutes } from '@/src/screens/routes';
import { createSectionNavigator } from './SectionNavigator';
import { withCrashScreen } from './withCrashScreen';

const Section = createSectionNavigator<SectionRoutes>();

const SECTIONS: TabItem<keyof SectionRoutes>[] = [
  { name: 'Design', label: 'Design', icon: 'design' },
  { name: 'Components', label: 'Components', icon: 'components' },
  { name: 'Stability', label: 'Stability', icon: 'stability' },
  { name: 'Simulation', label: 'Simulation', icon: 'chart' },
  { name: 'BuildLog', label: 'Build log', icon: 'note' },
  { name: 'FlightCard', label: 'Flight card', icon: 'card' },
];

export function RocketSections({ route, navigation }: ScreenProps<'Rocket'>): ReactElement {
  const { rocketId } = route.params;
  return (
    <OpenRocketContext value={rocketId}>
      <RocketHeader rocketId={rocketId} onBack={navigation.goBack} />
      <Section.Navigator initialRouteName="Stability" tabs={SECTIONS} screenLayout={withCrashScreen}>
        <Section.Screen name="Design" getComponent={() => DesignScreen} />
        <Section.Screen name="Components" getComponent={() => ComponentsScreen} />
        <Section.Screen name="Stability" getComponent={() => StabilityScreen} />
        <Section.Screen name="Simulation" getComponent={() => SimulationScreen} />
        <Section.Screen name="BuildLog" getComponent={() => BuildLogScreen} />
        <Section.Screen name="FlightCard" getComponent={() => FlightCardScreen} />
      </Section.Navigator>
      <ChartWarmUp />
    </OpenRocketContext>
  );
}

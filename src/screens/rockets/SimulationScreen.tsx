import type { ReactElement } from 'react';
import { Section } from '@/components/layout';
import { Page } from '@/components/Screen';
import { FlightCharts } from '@/src/containers/simulation/FlightCharts';
import { FlightInputs } from '@/src/containers/simulation/FlightInputs';
import { FlightFigures, FlightHeadline } from '@/src/containers/simulation/FlightResults';
import { LoadedMotor } from '@/src/containers/simulation/LoadedMotor';
import { Warnings } from '@/src/containers/simulation/Warnings';
import { useOpenRocketId, type ScreenProps } from '../routes';

export function SimulationScreen({ navigation }: ScreenProps<'Simulation'>): ReactElement {
  const rocketId = useOpenRocketId();
  return (
    <Page>
      <FlightHeadline
        rocketId={rocketId}
        onAddComponent={() => navigation.navigate('Component', { rocketId })}
      />
      <Warnings rocketId={rocketId} kinds={['misfit', 'slow-rail', 'transonic', 'delay', 'impulse']} />
      <LoadedMotor rocketId={rocketId} onChoose={() => navigation.navigate('MotorPicker', { rocketId })} />
      <FlightCharts rocketId={rocketId} />
      <FlightFigures rocketId={rocketId} />
      <Section title="Inputs">
        <FlightInputs rocketId={rocketId} />
      </Section>
    </Page>
  );
}

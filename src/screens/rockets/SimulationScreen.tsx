import type { ReactElement } from 'react';
import { Page } from '@/components/Screen';
import { UndoBar } from '@/src/containers/build-log/Undo';
import { Findings } from '@/src/containers/rockets/Findings';
import { Conditions } from '@/src/containers/simulation/Conditions';
import { DelayChoice } from '@/src/containers/simulation/DelayChoice';
import { FlightCharts } from '@/src/containers/simulation/FlightCharts';
import { FlightDetail } from '@/src/containers/simulation/FlightDetail';
import { FlightFigures, FlightHeadline } from '@/src/containers/simulation/FlightResults';
import { LoadedMotor } from '@/src/containers/simulation/LoadedMotor';
import { LogFlightButton } from '@/src/containers/simulation/LogFlightButton';
import { LoggedFlights } from '@/src/containers/simulation/LoggedFlights';
import { useOpenRocketId, type ScreenProps } from '../routes';
import { useMassRoutes } from './useMassRoutes';

export function SimulationScreen({ navigation }: ScreenProps<'Simulation'>): ReactElement {
  const rocketId = useOpenRocketId();
  const massRoutes = useMassRoutes(rocketId);
  const openNote = (entryId: string): void => navigation.navigate('LogEntry', { rocketId, entryId });
  return (
    <>
      <Page>
        <FlightHeadline rocketId={rocketId} {...massRoutes} />
        <Conditions rocketId={rocketId} showsMass />
        <LoadedMotor rocketId={rocketId} onChoose={() => navigation.navigate('MotorPicker', { rocketId })}>
          <DelayChoice rocketId={rocketId} />
        </LoadedMotor>
        <Findings rocketId={rocketId} place="simulation" {...massRoutes} />
        <FlightFigures rocketId={rocketId} />
        <LogFlightButton rocketId={rocketId} onOpen={openNote} />
        <FlightCharts rocketId={rocketId} />
        <FlightDetail rocketId={rocketId} />
        <LoggedFlights rocketId={rocketId} onOpen={openNote} />
      </Page>
      <UndoBar rocketId={rocketId} />
    </>
  );
}

import type { ReactElement } from 'react';
import { FlightCardPanel } from '@/src/containers/flight-card/FlightCardPanel';
import { useOpenRocketId, type ScreenProps } from '../routes';

export function FlightCardScreen({ navigation }: ScreenProps<'FlightCard'>): ReactElement {
  return (
    <FlightCardPanel rocketId={useOpenRocketId()} onRunChecklist={(run) => navigation.navigate('Run', run)} />
  );
}

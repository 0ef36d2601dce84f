import type { ReactElement } from 'react';
import { FlightCardPanel } from '@/src/containers/flight-card/FlightCardPanel';
import { useOpenRocketId } from '../routes';

export function FlightCardScreen(): ReactElement {
  return <FlightCardPanel rocketId={useOpenRocketId()} />;
}

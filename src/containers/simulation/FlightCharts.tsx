import type { ReactElement } from 'react';
import { Chart } from '@/components/drawing/Chart';
import { useFlight, useFormat } from '../hooks';

export function FlightCharts({ rocketId }: { rocketId: string }): ReactElement | null {
  const format = useFormat();
  const flight = useFlight(rocketId);
  if (flight?.outcome !== 'flies') return null;

  const { series, burnoutS, timeToApogeeS } = flight;
  const endS = series[series.length - 1].t;
  const marks = [
    { name: 'Burnout', t: burnoutS },
    { name: 'Apogee', t: timeToApogeeS },
  ].filter(({ t }) => t <= endS);
  return (
    <>
      <Chart
        name="Altitude"
        quantity="altitude"
        points={series.map(({ t, altitudeM }) => ({ t, value: altitudeM }))}
        marks={marks}
        format={format}
      />
      <Chart
        name="Velocity"
        quantity="speed"
        points={series.map(({ t, velMs }) => ({ t, value: velMs }))}
        marks={marks}
        format={format}
      />
    </>
  );
}

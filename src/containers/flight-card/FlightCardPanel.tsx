import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { FlightCardPreview } from '@/components/FlightCardPreview';
import { Notice } from '@/components/Notice';
import { Bar, Page } from '@/components/Screen';
import { instantNow } from '@/services/dates';
import { printer } from '@/services/device/printer';
import { flightCardOf } from '@/services/flight-card/card';
import { selectLatestRuns } from '@/stores/checklists/selectors';
import { exportFlightCard } from '@/stores/flight-card';
import { useAppDispatch, useAppSelector, useFlight, useFormat, useLoadout } from '../hooks';

// Otherwise a browser's own Print would still give this card after the rocket had changed.
const putAwayOnLeaving = (): (() => void) => printer.putAway;

export function FlightCardPanel({ rocketId }: { rocketId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const loadout = useLoadout(rocketId);
  const flight = useFlight(rocketId);
  const latestRuns = useAppSelector((state) => selectLatestRuns(state, rocketId));
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');
  useFocusEffect(putAwayOnLeaving);

  const exportPdf = (): void => {
    setStatus('exporting');
    dispatch(exportFlightCard(rocketId)).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  };

  return (
    <>
      <Page>
        <FlightCardPreview
          card={flightCardOf(loadout, flight, latestRuns, instantNow(), format)}
          format={format}
        />
      </Page>
      <Bar edge="bottom">
        {status === 'failed' && (
          <Notice
            tone="danger"
            title="Could not export"
            text="Check that there is free storage, then try again."
          />
        )}
        {/* Android throws if a second share opens over the first. */}
        <Button
          kind="primary"
          icon="share"
          label="Export PDF"
          disabled={status === 'exporting'}
          onPress={exportPdf}
        />
      </Bar>
    </>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { FlightCardPreview } from '@/components/FlightCardPreview';
import { Columns } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Bar, Page } from '@/components/Screen';
import { printer } from '@/services/device/printer';
import { flightCardOf } from '@/services/flight-card/card';
import { selectLatestRuns } from '@/stores/checklists/selectors';
import { exportFlightCard } from '@/stores/flight-card';
import { RunChecklistButton } from '../checklists/RunChecklistButton';
import type { RunRoute } from '../checklists/RunSheet';
import { useAppDispatch, useAppSelector, useFlight, useFormat, useLoadout } from '../hooks';
import { useToday } from '../useToday';

// Otherwise a browser's own Print would still give this card after the rocket had changed.
const putAwayOnLeaving = (): (() => void) => printer.putAway;

interface Props {
  rocketId: string;
  onRunChecklist: (run: RunRoute) => void;
}

export function FlightCardPanel({ rocketId, onRunChecklist }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const today = useToday();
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
        <FlightCardPreview card={flightCardOf(loadout, flight, latestRuns, today, format)} format={format} />
      </Page>
      <Bar edge="bottom">
        {status === 'failed' && (
          <Notice
            tone="danger"
            title="Could not export"
            text="Check that there is free storage, then try again."
          />
        )}
        <Columns least={110}>
          <RunChecklistButton rocketId={rocketId} onRun={onRunChecklist} />
          {/* Android throws if a second share opens over the first. */}
          <Button
            kind="primary"
            icon="share"
            label="Export PDF"
            disabled={status === 'exporting'}
            onPress={exportPdf}
          />
        </Columns>
      </Bar>
    </>
  );
}

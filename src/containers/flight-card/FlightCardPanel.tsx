import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { FlightCardPreview } from '@/components/FlightCardPreview';
import { Columns } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Bar, Page } from '@/components/Screen';
import type { FlightCard } from '@/services/flight-card/card';
import { selectFlightCard } from '@/stores/flight-card';
import { RunChecklistButton } from '../checklists/RunChecklistButton';
import type { RunRoute } from '../checklists/RunSheet';
import { useAppSelector, useFormat } from '../hooks';
import { useToday } from '../useToday';
import { useCardExport } from './useCardExport';

interface Props {
  rocketId: string;
  onRunChecklist: (run: RunRoute) => void;
}

function CardActions({ card, rocketId, onRunChecklist }: Props & { card: FlightCard }): ReactElement {
  const { isBusy, hasFailed, start } = useCardExport(card);
  return (
    <Bar edge="bottom">
      {hasFailed && (
        <Notice
          tone="danger"
          title="Could not make the PDF"
          text="Check that there is free storage, and in a browser that you are online. Then try again."
        />
      )}
      <Columns least={110}>
        <RunChecklistButton rocketId={rocketId} onRun={onRunChecklist} />
        <Button
          kind="primary"
          icon="share"
          label={hasFailed ? 'Try again' : 'Export PDF'}
          disabled={isBusy}
          onPress={start}
        />
      </Columns>
    </Bar>
  );
}

export function FlightCardPanel(props: Props): ReactElement | undefined {
  const format = useFormat();
  const today = useToday();
  const card = useAppSelector((state) => selectFlightCard(state, props.rocketId, today));
  return (
    card && (
      <>
        <Page>
          <FlightCardPreview card={card} format={format} />
        </Page>
        <CardActions card={card} {...props} />
      </>
    )
  );
}

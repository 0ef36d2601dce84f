import { memo, type ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { ejectionOf } from '@/services/advice/delay';
import type { MotorTrial } from '@/services/advice/ranking';
import { verdictOf } from '@/services/advice/verdict';
import { delayText, railExitText } from '@/services/advice/wording';
import { motorTitle } from '@/services/motors/specs';
import { useFormat } from '../hooks';

interface Props {
  trial: MotorTrial;
  isLoaded: boolean;
  onChoose: (trial: MotorTrial) => void;
}

export const TrialRow = memo(function TrialRow({ trial, isLoaded, onChoose }: Props): ReactElement {
  const format = useFormat();
  const { motor, loadout, flight, canBeChosen, isRecommended } = trial;
  const { label, tone, findings } = verdictOf(loadout, flight, format);
  const ejection = ejectionOf(loadout, flight);
  const delay = flight || ejection.kind === 'none' ? delayText(ejection, format) : null;
  const objections = findings.filter(({ level, kind }) =>
    canBeChosen ? level !== 'note' : kind === 'misfit',
  );
  const reasons = objections.map(({ kind, brief, detail, isOnChip }) =>
    kind === 'misfit' ? detail : `${brief}${isOnChip ? ' when loaded' : ''}.`,
  );
  const color = objections.some(({ level }) => level === 'grave') ? 'unstable' : 'marginal';
  // Where the delay's own words are the objection, they are said once.
  const isDelayFault = reasons.includes(`${delay}.`);
  return (
    <ListRow
      testID="motor-trial"
      title={`${motorTitle(motor)} · ${format.show('motorDiameter', motor.diameterMm)}`}
      disabled={!canBeChosen}
      onPress={() => onChoose(trial)}
    >
      {canBeChosen && (
        <Row wrap>
          {loadout.stability && <Badge variant="strongFigure" tone={tone} text={label} />}
          {isRecommended && <Badge variant="strongFigure" tone="accent" text="Recommended" />}
          {isLoaded && <Badge variant="strongFigure" text="Loaded" />}
        </Row>
      )}
      {flight?.outcome === 'flies' && (
        <Text variant="figure">{`${format.show('altitude', flight.apogeeM)} · ${railExitText(flight.railExitMs, format)} off the rail`}</Text>
      )}
      {canBeChosen && delay && !isDelayFault && <Text variant="figure">{delay}</Text>}
      {reasons.length > 0 && (
        <Text variant="strongFigure" color={canBeChosen ? color : 'faint'}>
          {reasons.join(' ')}
        </Text>
      )}
    </ListRow>
  );
});

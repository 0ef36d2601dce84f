import { memo, type ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { MotorTrial } from '@/services/advice/ranking';
import { trialText } from '@/services/advice/trial-text';
import { useFormat } from '../hooks';

interface Props {
  trial: MotorTrial;
  isLoaded: boolean;
  onChoose: (trial: MotorTrial) => void;
}

export const TrialRow = memo(function TrialRow({ trial, isLoaded, onChoose }: Props): ReactElement {
  const { canBeChosen, isRecommended, loadout } = trial;
  const { title, margin, tone, lines, cautions, grave } = trialText(trial, useFormat());
  return (
    <ListRow testID="motor-trial" title={title} disabled={!canBeChosen} onPress={() => onChoose(trial)}>
      {canBeChosen && (
        <Row wrap>
          {loadout.stability && <Badge variant="strongFigure" tone={tone} text={margin} />}
          {isRecommended && <Badge variant="strongFigure" tone="accent" text="Recommended" />}
          {isLoaded && <Badge variant="strongFigure" text="Loaded" />}
        </Row>
      )}
      {lines.map((line, place) => (
        <Text key={place} variant="figure">
          {line}
        </Text>
      ))}
      {grave !== '' && (
        <Text variant="strongFigure" color={canBeChosen ? 'unstable' : 'faint'}>
          {grave}
        </Text>
      )}
      {cautions !== '' && (
        <Text variant="strongFigure" color="marginal">
          {cautions}
        </Text>
      )}
    </ListRow>
  );
});

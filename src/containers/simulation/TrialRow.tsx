import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Tap } from '@/components/buttons';
import { LAYOUT, useSurfaces } from '@/components/layout';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme';
import type { MotorTrial } from '@/services/advice/ranking';
import { trialText } from '@/services/advice/trial-text';
import { useFormat } from '../hooks';

interface Props {
  trial: MotorTrial;
  isLoaded: boolean;
  onChoose: (trial: MotorTrial) => void;
}

const COLORS = { grave: 'unstable', caution: 'marginal', note: 'ink' } as const;

export const TrialRow = memo(function TrialRow({ trial, isLoaded, onChoose }: Props): ReactElement {
  const { canBeChosen, isRecommended } = trial;
  const { title, otherDelays, margin, tone, flight, remarks } = trialText(trial, useFormat());
  return (
    <Tap
      testID="motor-trial"
      disabled={!canBeChosen}
      onPress={() => onChoose(trial)}
      style={[useSurfaces().ruled, styles.row]}
    >
      <View style={[LAYOUT.row, LAYOUT.wrap, styles.top]}>
        <Text variant="strong" color={canBeChosen ? 'ink' : 'faint'}>
          {title}
          {isLoaded ? <Text color="faint"> · Loaded</Text> : otherDelays}
        </Text>
        {margin !== null && <Badge variant="strongFigure" tone={tone} text={margin} />}
      </View>
      {flight !== null && (
        <Text variant="figure">
          {isRecommended && (
            <Text variant="strongFigure" color="accent">
              {'Recommended: '}
            </Text>
          )}
          {flight}
        </Text>
      )}
      {remarks.length > 0 && (
        <Text variant="figure">
          {remarks.flatMap(({ text, level }, place) => [
            place > 0 && ' · ',
            <Text
              key={text}
              variant={level === 'note' ? 'figure' : 'strongFigure'}
              color={canBeChosen ? COLORS[level] : 'faint'}
            >
              {text}
            </Text>,
          ])}
        </Text>
      )}
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: 10, gap: 2 },
  top: { justifyContent: 'space-between', columnGap: SPACE.s },
});

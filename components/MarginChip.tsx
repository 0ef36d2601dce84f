import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { marginBasis, marginLabel } from '@/services/advice/wording';
import type { Loadout } from '@/services/loadout';
import type { Format } from '@/services/units';
import { Badge } from './Badge';
import { Text } from './Text';
import { SPACE } from './theme';

interface Props {
  loadout: Loadout;
  format: Format;
  /** Puts what the margin includes under the chip rather than beside it. */
  stacked?: boolean;
}

export function MarginChip({ loadout, format, stacked }: Props): ReactElement {
  const { stability, placed } = loadout;
  return (
    <View style={stacked ? styles.stacked : styles.inline} testID="margin-chip">
      {stability ? (
        <>
          <Badge tone={stability.state} text={marginLabel(stability, format)} />
          <Text
            variant="note"
            color={placed?.misfit ? 'unstable' : 'faint'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {placed?.misfit ? `${placed.motor.commonName} does not fit` : marginBasis(loadout)}
          </Text>
        </>
      ) : (
        <Badge text="No mass yet" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  stacked: { alignItems: 'flex-end', maxWidth: '50%' },
});

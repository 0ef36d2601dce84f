import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chip } from '@/services/advice/verdict';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE } from './theme';

interface Props {
  verdict: Chip;
  /** For a header, which puts what the margin includes under the chip, and the alarm under its title. */
  stacked?: boolean;
}

/** The gravest finding, which stands beside every chip. */
export const Alarm = ({ text, lines }: { text: string; lines?: number }): ReactElement => (
  <View style={styles.alarm}>
    <Icon name="warning" color="unstable" size={14} />
    <Text variant="label" color="unstable" maxFontSizeMultiplier={1.4} numberOfLines={lines} testID="alarm">
      {text}
    </Text>
  </View>
);

export function MarginChip({ verdict: { label, tone, basis, alarm }, stacked }: Props): ReactElement {
  return (
    <View style={stacked ? styles.stacked : styles.inline} testID="margin-chip">
      <Badge tone={tone} text={label} />
      {basis && (
        <Text variant="note" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {basis}
        </Text>
      )}
      {alarm && !stacked && <Alarm text={alarm} />}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s, rowGap: 2 },
  alarm: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, flexShrink: 1 },
  stacked: { alignItems: 'flex-end', maxWidth: '50%' },
});

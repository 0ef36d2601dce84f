import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, useSurfaces } from './layout';
import { Text } from './Text';
import { SPACE, type ColorName } from './theme';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** The one number that a screen is for. */
export const Answer = ({
  label,
  value,
  color,
  children,
}: FigureProps & { children?: ReactNode }): ReactElement => (
  <View>
    <Text color="faint">{label}</Text>
    <View style={[LAYOUT.row, LAYOUT.wrap, styles.answer]}>
      <Text variant="answer" color={color} testID="answer" maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
      {children}
    </View>
  </View>
);

export const Figure = ({ label, value, color }: FigureProps): ReactElement => (
  <View accessible>
    <Text variant="note">{label}</Text>
    <Text variant="heading" color={color} testID={label}>
      {value}
    </Text>
  </View>
);

export type Fact = [label: string, value: string];

/** Labels and values, a ruled line each. */
export function Facts({ facts }: { facts: Fact[] }): ReactElement {
  const { ruled } = useSurfaces();
  return (
    <View>
      {facts.map(([label, value], index) => (
        <View key={label} accessible style={[styles.fact, index < facts.length - 1 && ruled]}>
          <Text color="faint" style={styles.label}>
            {label}
          </Text>
          <Text variant="strong" style={styles.value} testID={label}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { columnGap: SPACE.m },
  fact: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.m, paddingVertical: 6 },
  label: { flexShrink: 0, maxWidth: '65%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});

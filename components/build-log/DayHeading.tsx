import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../buttons';
import { Fill, LAYOUT } from '../layout';
import { Text } from '../Text';
import { SPACE, TARGET } from '../theme';
import { Tick } from './Tick';

interface Props {
  day: string;
  /** Whether all of the day's entries are ticked. Null unless they can be. */
  isTicked: boolean | null;
  onToggle: () => void;
}

/** It is as tall either way, so that nothing moves when selecting starts. */
export function DayHeading({ day, isTicked, onToggle }: Props): ReactElement {
  if (isTicked === null)
    return (
      <View style={[LAYOUT.row, styles.day]}>
        <Text variant="strong" role="heading">
          {day}
        </Text>
      </View>
    );
  return (
    <Tap role="checkbox" aria-checked={isTicked} onPress={onToggle} style={[LAYOUT.row, styles.day]}>
      <Fill>
        <Text variant="strong">{day}</Text>
      </Fill>
      <Tick isOn={isTicked} />
    </Tap>
  );
}

const styles = StyleSheet.create({ day: { minHeight: TARGET, paddingRight: SPACE.s } });

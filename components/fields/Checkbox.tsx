import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../buttons';
import { Icon } from '../Icon';
import { Fill, LAYOUT } from '../layout';
import { Text } from '../Text';
import { SPACE } from '../theme';

export interface CheckboxProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export const Checkbox = ({ label, help, value, onChange, disabled }: CheckboxProps): ReactElement => (
  <Tap
    role="checkbox"
    aria-checked={value}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={[LAYOUT.row, styles.row]}
  >
    <View style={disabled && styles.unavailable}>
      <Icon name={value ? 'ticked' : 'unticked'} color={value ? 'accent' : 'outline'} size={28} />
    </View>
    <Fill>
      <Text color={disabled ? 'faint' : undefined}>{label}</Text>
      {help !== undefined && <Text variant="note">{help}</Text>}
    </Fill>
  </Tap>
);

const styles = StyleSheet.create({
  row: { gap: SPACE.m, paddingVertical: SPACE.s },
  unavailable: { opacity: 0.35 },
});

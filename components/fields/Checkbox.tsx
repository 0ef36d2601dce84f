import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
    <Icon name={value ? 'ticked' : 'unticked'} color={value ? 'accent' : 'outline'} size={28} />
    <Fill>
      <Text>{label}</Text>
      {help !== undefined && <Text variant="note">{help}</Text>}
    </Fill>
  </Tap>
);

const styles = StyleSheet.create({ row: { gap: SPACE.m, paddingVertical: SPACE.s } });

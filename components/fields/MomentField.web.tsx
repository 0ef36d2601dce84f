import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FONT, TARGET, useColors, useScheme } from '../theme';
import { Labelled, useFieldStyles } from './Labelled';
import { MOMENT_PARTS, type MomentFieldProps } from './moment';

const DATE_RANGE = { min: '1900-01-01', max: '2999-12-31' };

export function MomentField({ label, mode, value, onChange }: MomentFieldProps): ReactElement {
  const { read, write } = MOMENT_PARTS[mode];
  const look = { color: useColors().ink, colorScheme: useScheme(), font: `16px ${FONT.regular}` };
  return (
    <Labelled label={label}>
      <View style={useFieldStyles().box}>
        <input
          type={mode}
          aria-label={label}
          required
          {...(mode === 'date' && DATE_RANGE)}
          // Uncontrolled, since a date is invalid while half typed. Leaving it so brings the last whole one back.
          defaultValue={read(value)}
          onChange={({ target }) => target.validity.valid && onChange(write(value, target.value))}
          onBlur={({ target }) => (target.value = read(value))}
          style={{
            ...look,
            width: '100%',
            minWidth: 0,
            height: TARGET,
            padding: 0,
            border: 0,
            background: 'none',
          }}
        />
      </View>
    </Labelled>
  );
}

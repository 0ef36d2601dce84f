import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { atClock, clockOf, onDayWithoutClockChange, toDate, toWallTime } from '@/services/dates';
import { Tap } from '../buttons';
import { Text } from '../Text';
import { TARGET, useColors } from '../theme';
import { Labelled, useFieldStyles } from './Labelled';
import { MOMENT_PARTS, type MomentFieldProps } from './moment';

export function MomentField({ label, mode, value, onChange, format }: MomentFieldProps): ReactElement {
  const styles = useFieldStyles();
  const { accent } = useColors();
  const { read, write } = MOMENT_PARTS[mode];
  const picker = {
    mode,
    // Noon is on the same day whatever the offset.
    value: toDate(mode === 'date' ? atClock(value, '12:00') : onDayWithoutClockChange(clockOf(value))),
    onValueChange: (_: unknown, picked: Date) => onChange(write(value, read(toWallTime(picked)))),
  };
  const shown = format.when(mode === 'date' ? 'date' : 'clock', value);
  return (
    <Labelled label={label}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          aria-label={label}
          display="compact"
          accentColor={accent}
          style={{ alignSelf: 'flex-start', minHeight: TARGET }}
        />
      ) : (
        <Tap
          aria-label={`${label}: ${shown}`}
          onPress={() => DateTimePickerAndroid.open(picker)}
          style={styles.box}
        >
          <Text>{shown}</Text>
        </Tap>
      )}
    </Labelled>
  );
}

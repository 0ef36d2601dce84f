import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Format, Quantity } from '@/services/units';
import type { Typed } from '@/services/validation/fields';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'unit' | 'keyboardType'> {
  value: Typed;
  quantity: Quantity;
  format: Format;
  signed?: boolean;
}

// The decimal keypads have no minus, slash or space.
const FULL_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'phone-pad',
  default: 'default',
} as const);

export function NumberField({ value, quantity, format, signed, ...field }: NumberFieldProps): ReactElement {
  const { symbol } = format.unit(quantity);
  return (
    <TextField
      {...field}
      value={typeof value === 'number' ? format.toField(quantity, value) : value}
      unit={symbol}
      keyboardType={signed || symbol === 'in' ? FULL_KEYPAD : 'decimal-pad'}
      verbatim
    />
  );
}

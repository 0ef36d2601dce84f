import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Format, Quantity } from '@/services/units';
import type { Typed } from '@/services/validation/fields';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'unit' | 'keyboardType'> {
  value: Typed;
  quantity: Quantity;
  format: Format;
  /** A count needs only digits. */
  whole?: boolean;
}

// A decimal pad has no slash, space, sign or letters, so "3/4", "+200" and "1 lb 4 oz" could not be typed.
// These open on their digits, and have the rest.
const FULL_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
  default: 'default',
} as const);

export function NumberField({ value, quantity, format, whole, ...field }: NumberFieldProps): ReactElement {
  return (
    <TextField
      {...field}
      value={typeof value === 'number' ? format.toField(quantity, value) : value}
      unit={format.unit(quantity).symbol}
      keyboardType={whole ? 'number-pad' : FULL_KEYBOARD}
      verbatim
    />
  );
}

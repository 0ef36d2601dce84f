import { useState, type ReactElement } from 'react';
import type { NumberSchema } from 'yup';
import { NumberField, type NumberFieldProps } from '@/components/fields/NumberField';
import { checkNumber } from '@/services/validation/fields';
import { useFormat } from '../hooks';

interface Props<Value extends number | null> extends Pick<
  NumberFieldProps,
  'label' | 'help' | 'placeholder' | 'quantity'
> {
  schema: NumberSchema<Value>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A field with no Save button: every valid keystroke is stored, and an invalid one leaves the stored value in use. */
export function LiveNumber<Value extends number | null>({
  schema,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  const format = useFormat();
  const [typed, setTyped] = useState<{ text: string; stored: Value; problem?: string } | null>(null);
  // The stored value may have been changed from elsewhere since.
  const current = typed?.stored === value ? typed : null;

  const type = (text: string): void => {
    const checked = checkNumber(schema, text);
    if ('value' in checked) {
      setTyped({ text, stored: checked.value });
      onChange(checked.value);
    } else {
      const inUse = value === null ? '' : ` Still using ${format.show(field.quantity, value)}.`;
      setTyped({ text, stored: value, problem: checked.problem + inUse });
    }
  };

  return (
    <NumberField
      {...field}
      format={format}
      value={current?.text ?? value ?? ''}
      error={current?.problem}
      onChange={type}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { ValidationError, type NumberSchema } from 'yup';
import { NumberField, type NumberFieldProps } from '@/components/fields/NumberField';
import { useFormat } from '../hooks';

interface Props<Value> extends Pick<NumberFieldProps, 'label' | 'help' | 'placeholder' | 'quantity'> {
  schema: NumberSchema<Value & (number | null)>;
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
    try {
      const stored = schema.validateSync(text) as Value;
      setTyped({ text, stored });
      onChange(stored);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const inUse = value === null ? '' : ` Still using ${format.show(field.quantity, value)}.`;
      setTyped({ text, stored: value, problem: error.message + inUse });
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

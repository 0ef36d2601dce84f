import { useRef, useState, type ReactElement } from 'react';
import type { NumberSchema } from 'yup';
import { NumberField, type NumberFieldProps } from '@/components/fields/NumberField';
import { checkField } from '@/services/validation/fields';
import { useFormat } from '../hooks';

interface Props<Value extends number | null> extends Pick<
  NumberFieldProps,
  'label' | 'help' | 'placeholder' | 'quantity'
> {
  schema: NumberSchema<Value>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A field with no Save button. Each valid key takes effect; a refused entry takes back all that led up to it. */
export function LiveNumber<Value extends number | null>({
  schema,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  const format = useFormat();
  const [typed, setTyped] = useState<{ text: string; stored: Value; problem?: string } | null>(null);
  const before = useRef<{ value: Value } | null>(null);
  // The stored value may have been changed from elsewhere since.
  const current =
    typed && (typed.stored === value || Math.abs((typed.stored ?? NaN) - (value ?? NaN)) < 1e-9)
      ? typed
      : null;

  const type = (text: string): void => {
    if (!current || !before.current) before.current = { value };
    const checked = checkField(schema, text);
    const stored = 'value' in checked ? checked.value : before.current.value;
    const inUse = stored === null ? '' : ` Still using ${format.show(field.quantity, stored)}.`;
    setTyped({ text, stored, problem: 'problem' in checked ? checked.problem + inUse : undefined });
    onChange(stored);
  };

  return (
    <NumberField
      {...field}
      format={format}
      value={current?.text ?? value ?? ''}
      error={current?.problem}
      onChange={type}
      onBlur={() => (before.current = null)}
    />
  );
}

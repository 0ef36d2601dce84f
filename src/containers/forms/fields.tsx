// The shared fields, bound by name to the form around them.
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Checkbox, type CheckboxProps } from '@/components/fields/Checkbox';
import { Choice, type ChoiceProps } from '@/components/fields/Choice';
import type { MomentFieldProps } from '@/components/fields/moment';
import { MomentField } from '@/components/fields/MomentField';
import { NumberField, type NumberFieldProps } from '@/components/fields/NumberField';
import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import { useFormat } from '../hooks';

export type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'onBlur' | 'error' | 'format'> & {
  name: string;
};

function useBinding<Value>(name: string): Pick<TextFieldProps, 'onBlur' | 'error' | 'ref'> & {
  value: Value;
  onChange: (value: Value | string) => void;
} {
  const { field, fieldState } = useController({ name });
  const { value, onChange, onBlur, ref } = field;
  return { value, onChange, onBlur, ref, error: fieldState.error?.message };
}

export const FormText = ({ name, ...props }: Bound<TextFieldProps>): ReactElement => (
  <TextField {...props} {...useBinding<string>(name)} />
);

export const FormNumber = ({ name, ...props }: Bound<NumberFieldProps>): ReactElement => (
  <NumberField {...props} {...useBinding<number | string>(name)} format={useFormat()} />
);

export function FormChoice<T>({ name, ...props }: Bound<ChoiceProps<T>>): ReactElement {
  const { value, onChange, error } = useBinding<T>(name);
  return <Choice {...props} value={value} onChange={onChange} error={error} />;
}

export function FormCheckbox({
  name,
  onToggle,
  ...props
}: Bound<CheckboxProps> & { onToggle?: (value: boolean) => void }): ReactElement {
  const { value, onChange } = useBinding<boolean>(name);
  return (
    <Checkbox
      {...props}
      value={value}
      onChange={(next) => {
        onChange(next);
        onToggle?.(next);
      }}
    />
  );
}

export function FormMoment({ name, ...props }: Bound<MomentFieldProps>): ReactElement {
  const { value, onChange } = useBinding<string>(name);
  return <MomentField {...props} value={value} onChange={onChange} format={useFormat()} />;
}

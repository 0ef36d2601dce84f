// The shared fields, bound by name to the form around them.
import { useContext, type ReactElement } from 'react';
import { get, useController, useFormState } from 'react-hook-form';
import { Checkbox, type CheckboxProps } from '@/components/fields/Checkbox';
import { Choice, type ChoiceProps } from '@/components/fields/Choice';
import type { MomentFieldProps } from '@/components/fields/moment';
import { MomentField } from '@/components/fields/MomentField';
import { NumberField, type NumberFieldProps } from '@/components/fields/NumberField';
import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import { useFormat } from '../hooks';
import { FormEvents } from './Form';

export type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'onBlur' | 'error' | 'format'> & {
  name: string;
};

export function useBinding<Value>(name: string): Pick<TextFieldProps, 'onBlur' | 'error' | 'ref'> & {
  value: Value;
  onChange: (value: Value | string) => void;
} {
  const { field, fieldState } = useController({ name });
  const { showConflicts } = useContext(FormEvents);
  const { value, onChange, ref } = field;
  // A rule between two fields is shown on leaving either.
  const onBlur = (): void => {
    field.onBlur();
    showConflicts();
  };
  return { value, onChange, onBlur, ref, error: fieldState.error?.message };
}

/** For what is shown around a field that has an error. */
export function useFieldError(name: string): string | undefined {
  // react-hook-form changes its errors in place, which memoizing would miss.
  'use no memo';
  return get(useFormState({ name }).errors, `${name}.message`) as string | undefined;
}

export const FormText = ({ name, ...props }: Bound<TextFieldProps>): ReactElement => (
  <TextField {...props} {...useBinding<string>(name)} />
);

interface NumberExtras {
  /** Enter saves the form. */
  submits?: boolean;
}

export function FormNumber({
  name,
  submits,
  ...props
}: Bound<NumberFieldProps> & NumberExtras): ReactElement {
  const binding = useBinding<number | string>(name);
  const { save } = useContext(FormEvents);
  return (
    <NumberField {...props} {...binding} onSubmitEditing={submits ? save : undefined} format={useFormat()} />
  );
}

export function FormChoice<T>({ name, ...props }: Bound<ChoiceProps<T>>): ReactElement {
  const { value, onChange, error } = useBinding<T>(name);
  return <Choice {...props} value={value} onChange={onChange} error={error} />;
}

export function FormCheckbox({ name, ...props }: Bound<CheckboxProps>): ReactElement {
  const { value, onChange } = useBinding<boolean>(name);
  return <Checkbox {...props} value={value} onChange={onChange} />;
}

export function FormMoment({ name, ...props }: Bound<MomentFieldProps>): ReactElement {
  const { value, onChange } = useBinding<string>(name);
  return <MomentField {...props} value={value} onChange={onChange} format={useFormat()} />;
}

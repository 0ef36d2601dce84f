import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ObjectSchema } from 'yup';
import { validOrNull, type FormOf } from '@/services/validation/fields';

export type Fields<Values> = FormOf<Values> & FieldValues;

export type CheckedForm<Values extends object> = UseFormReturn<Fields<Values>, unknown, Values> & {
  schema: ObjectSchema<Values>;
};

/** A form that is checked by one of the schemas in services/validation, and yields values in stored units. */
export function useCheckedForm<Values extends object>(
  schema: ObjectSchema<Values>,
  defaults: NoInfer<FormOf<Values>>,
  mode: 'onTouched' | 'onSubmit' = 'onTouched',
): CheckedForm<Values> {
  // yup's types know only what comes out. What goes in may hold text for any number.
  const resolver = yupResolver(schema) as unknown as Resolver<Fields<Values>, unknown, Values>;
  const form = useForm({ resolver, defaultValues: defaults as DefaultValues<Fields<Values>>, mode });

  // Mending one field can clear another's error: a longer root makes room for the tip.
  useEffect(() => {
    let checked: string | undefined;
    const recheck = (): void => {
      const values = form.getValues();
      const faulty = (Object.keys(values) as Path<Fields<Values>>[]).filter(
        (name) => form.getFieldState(name).invalid,
      );
      const current = faulty.length > 0 ? JSON.stringify(values) : undefined;
      // A check reports back through this same subscription.
      if (current === checked) return;
      checked = current;
      if (current) void form.trigger(faulty);
    };
    return form.subscribe({ formState: { values: true }, callback: recheck });
  }, [form]);
  return { ...form, schema };
}

export const useTyped = <Values extends object>(form: CheckedForm<Values>): FormOf<Values> =>
  useWatch({ control: form.control }) as FormOf<Values>;

/** What saving now would give, or null if it would be refused. */
export const useValidValues = <Values extends object>(
  form: CheckedForm<Values>,
  standIns?: Partial<FormOf<Values>>,
): Values | null => validOrNull(form.schema, { ...useTyped(form), ...standIns });

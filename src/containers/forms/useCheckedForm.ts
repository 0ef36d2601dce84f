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

/** Only the fields that have an error, or checking a list again would fault those that are still empty. */
function pathsOf(error: object | undefined, path: string): string[] {
  if (!error) return [];
  if ('type' in error || 'root' in error) return [path];
  return Object.entries(error).flatMap(([key, inner]) => pathsOf(inner, `${path}.${key}`));
}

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
      const faulty = Object.keys(values).flatMap((name) =>
        pathsOf(form.getFieldState(name as Path<Fields<Values>>).error, name),
      );
      const current = faulty.length > 0 ? JSON.stringify(values) : undefined;
      // A check reports back through this same subscription.
      if (current === checked) return;
      checked = current;
      if (current) void form.trigger(faulty as Path<Fields<Values>>[]);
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

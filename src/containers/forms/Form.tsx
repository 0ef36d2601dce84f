import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import {
  FormProvider,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { Button } from '@/components/buttons';
import { useConfirm, type Question } from '@/components/Dialog';
import { Fill, Row } from '@/components/layout';
import { Bar, Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Format } from '@/services/units';
import type { FormOf } from '@/services/validation/fields';
import { useFormat } from '../hooks';
import { useLeaveGuard } from './useLeaveGuard';

export type CheckedForm<Values> = UseFormReturn<FormOf<Values> & FieldValues, unknown, Values>;

/** A form that is checked by one of the schemas in services/validation, and yields values in stored units. */
export function useCheckedForm<Values>(
  schemaOf: (format: Format) => AnyObjectSchema,
  defaults: FormOf<Values>,
  mode: 'onTouched' | 'onSubmit' = 'onTouched',
): CheckedForm<Values> {
  type Fields = FormOf<Values> & FieldValues;
  const format = useFormat();
  const resolver = useMemo(
    () => yupResolver(schemaOf(format)) as Resolver<Fields, unknown, Values>,
    [schemaOf, format],
  );
  const form = useForm({ resolver, defaultValues: defaults as DefaultValues<Fields>, mode });

  // Mending one field can clear another's error: a longer root makes room for the tip.
  useEffect(() => {
    let checked: string | undefined;
    const recheck = (): void => {
      const values = form.getValues();
      const current = JSON.stringify(values);
      // A check reports back through this same subscription.
      if (current === checked) return;
      checked = current;
      const faulty = (Object.keys(values) as Path<Fields>[]).filter(
        (name) => form.getFieldState(name).invalid,
      );
      if (faulty.length > 0) void form.trigger(faulty);
    };
    return form.subscribe({ formState: { values: true }, callback: recheck });
  }, [form]);
  return form;
}

interface Props<Values> {
  form: CheckedForm<Values>;
  onSave: (values: Values) => void;
  /** Adds a Delete button. Without a question it acts at once, for what can be undone. */
  deletion?: { question?: Question; onDelete: () => void };
  /** For a form that stores its own draft, and so loses nothing when left. */
  keepsDraft?: boolean;
  /** Leaves the screen after a save or a deletion, unless those do so themselves. */
  onDone?: () => void;
  children: ReactNode;
}

function FormActions<Values>({
  form,
  onSave,
  deletion,
  keepsDraft,
  onDone,
}: Omit<Props<Values>, 'children'>): ReactElement {
  // react-hook-form changes its errors in place, which memoizing would miss.
  'use no memo';
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const confirm = useConfirm();
  const allowLeaving = useLeaveGuard(isDirty && !keepsDraft);
  const isFinished = useRef(false);

  // A second tap can land while the screen slides away.
  const finish = (act: () => void): void => {
    if (isFinished.current) return;
    isFinished.current = true;
    allowLeaving();
    act();
    onDone?.();
  };
  const save = (): void => void form.handleSubmit((values) => finish(() => onSave(values)))();
  const remove = ({ question, onDelete }: NonNullable<typeof deletion>): void =>
    question ? confirm(question, () => finish(onDelete)) : finish(onDelete);

  return (
    <Bar edge="bottom">
      {isSubmitted && Object.keys(errors).length > 0 && (
        <Text variant="label" color="unstable">
          Not saved. Mend the fields marked in red.
        </Text>
      )}
      <Row>
        {deletion && <Button icon="delete" label="Delete" onPress={() => remove(deletion)} />}
        <Fill>
          <Button kind="primary" label="Save" onPress={save} />
        </Fill>
      </Row>
    </Bar>
  );
}

export function Form<Values>({ children, ...actions }: Props<Values>): ReactElement {
  return (
    <FormProvider {...actions.form}>
      <Page>{children}</Page>
      <FormActions {...actions} />
    </FormProvider>
  );
}

import { createContext, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { FormProvider, useFormState, type FieldErrors, type Path } from 'react-hook-form';
import { Button } from '@/components/buttons';
import { useAsk, type Fork } from '@/components/Dialog';
import { Fill, Row } from '@/components/layout';
import { Bar, Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { conflictPaths } from '@/services/validation/fields';
import type { CheckedForm, Fields } from './useCheckedForm';
import { useLeaveGuard } from './useLeaveGuard';

/** What to do, or what to ask first. */
export type Outcome = (() => void) | Fork;

export const FormEvents = createContext<{ save(): void; showConflicts(): void }>({
  save: () => undefined,
  showConflicts: () => undefined,
});

type Explain = (errors: FieldErrors) => string | undefined;

interface Props<Values extends object> {
  form: CheckedForm<Values>;
  saving: (values: Values) => Outcome;
  saveLabel?: string;
  /** Adds a Delete button. */
  deleting?: Outcome | false;
  deleteLabel?: string;
  /** Stands above the buttons. */
  footer?: ReactNode;
  /** For a form that stores its own draft, and so loses nothing when left. */
  keepsDraft?: boolean;
  /** Save and Delete wait for something that is still coming in. */
  isBusy?: boolean;
  /** Leaves the screen after a save or a deletion, unless those do so themselves. */
  onDone?: () => void;
  /** Says why a save was refused, where the field at fault may be out of sight. */
  explain?: Explain;
  children: ReactNode;
}

function Watch({
  keepsDraft,
  isFinished,
  explain,
}: {
  keepsDraft?: boolean;
  isFinished: RefObject<boolean>;
  explain?: Explain;
}): ReactElement | false {
  // react-hook-form changes its errors in place, which memoizing would miss.
  'use no memo';
  const { isDirty, isSubmitted, errors } = useFormState();
  useLeaveGuard(isDirty && !keepsDraft, isFinished);
  return (
    isSubmitted &&
    Object.keys(errors).length > 0 && (
      <Text variant="label" color="unstable">
        {`Not saved. ${explain?.(errors) ?? 'Correct the fields marked in red.'}`}
      </Text>
    )
  );
}

export function Form<Values extends object>({
  form,
  saving,
  saveLabel = 'Save',
  deleting,
  deleteLabel = 'Delete',
  footer,
  keepsDraft,
  isBusy,
  onDone,
  explain,
  children,
}: Props<Values>): ReactElement {
  const ask = useAsk();
  const isFinished = useRef(false);

  // Enter or a second tap can land while the screen slides away.
  const finish = (act: () => void): void => {
    if (isFinished.current) return;
    isFinished.current = true;
    act();
    onDone?.();
  };
  const carryOut = (outcome: Outcome): void => {
    if (typeof outcome === 'function') return finish(outcome);
    ask({
      ...outcome,
      answers: outcome.answers.map((answer) => ({ ...answer, onChoose: () => finish(answer.onChoose) })),
    });
  };
  const save = (): void => void form.handleSubmit((values) => carryOut(saving(values)))();
  const showConflicts = (): void => {
    const paths = conflictPaths(form.schema, form.getValues());
    if (paths.length > 0) void form.trigger(paths as Path<Fields<Values>>[]);
  };

  return (
    <FormProvider {...form}>
      <FormEvents value={{ save, showConflicts }}>
        <Page>{children}</Page>
      </FormEvents>
      <Bar edge="bottom">
        {footer}
        <Watch keepsDraft={keepsDraft} isFinished={isFinished} explain={explain} />
        <Row>
          {deleting && (
            <Button icon="delete" label={deleteLabel} disabled={isBusy} onPress={() => carryOut(deleting)} />
          )}
          <Fill>
            <Button kind="primary" label={saveLabel} disabled={isBusy} onPress={save} />
          </Fill>
        </Row>
      </Bar>
    </FormProvider>
  );
}

import { useEffect } from 'react';
import type { NumberSchema } from 'yup';
import { editsTo, fieldsOf, type EntryFields } from '@/services/build-log/entry-edits';
import type { Draft, LogEntry, LoggedFlight } from '@/services/records';
import type { Format } from '@/services/units';
import { checkField, type FormOf, type Typed } from '@/services/validation/fields';
import {
  apogeeSchema,
  entrySchema,
  flownMassSchema,
  type EntryValues,
} from '@/services/validation/log-forms';
import { changeDraft } from '@/stores/build-log/drafts';
import { useCheckedForm, type CheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useFormat } from '../hooks';

function storedOrTyped(schema: NumberSchema<number | null>, typed: Typed | null): Typed | null {
  const checked = checkField(schema, typed as string);
  return 'value' in checked ? checked.value : typed;
}

/** Each figure is in stored units if it is sound, so that a draft outlasts a change of units. Otherwise it stays as typed. */
export function draftFieldsOf(values: EntryFields, flight: LoggedFlight | null, format: Format): EntryFields {
  if (!flight) return { ...values, liftoffMassG: null, measuredApogeeM: null };
  return {
    ...values,
    liftoffMassG: storedOrTyped(
      flownMassSchema(format, flight, values.motor ?? flight.motor),
      values.liftoffMassG,
    ),
    measuredApogeeM: storedOrTyped(apogeeSchema(format), values.measuredApogeeM),
  };
}

/** An entry's form, which keeps its draft from key to key, so that leaving or a kill loses nothing. */
export function useDraftForm(
  entry: LogEntry,
  { newNote, edits }: Draft,
  needsText: boolean,
): CheckedForm<EntryValues> {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const flight = entry.kind === 'note' ? entry.flight : null;
  const fields = fieldsOf(entry, edits);
  const form = useCheckedForm(
    entrySchema(format, needsText, flight),
    {
      ...fields,
      liftoffMassG: fields.liftoffMassG ?? '',
      measuredApogeeM: fields.measuredApogeeM ?? '',
    } as FormOf<EntryValues>,
    'onSubmit',
  );
  const { subscribe, clearErrors } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (!name) return;
          const typed = draftFieldsOf(values as EntryFields, flight, format);
          dispatch(changeDraft(entry.rocketId, entry.id, { newNote, edits: editsTo(entry, typed) }));
        },
      }),
    [subscribe, dispatch, newNote, entry, flight, format],
  );
  // Adding a photo answers "Write something, or add a photo."
  useEffect(() => void (needsText || clearErrors('text')), [needsText, clearErrors]);
  return form;
}

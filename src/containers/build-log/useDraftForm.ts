import { useEffect } from 'react';
import { editsTo, fieldsOf } from '@/services/build-log/entry-edits';
import type { Draft, LogEntry } from '@/services/records';
import type { Format } from '@/services/units';
import { checkField, type Typed } from '@/services/validation/fields';
import { altimeterSchema } from '@/services/validation/flight-inputs';
import { entrySchema, type EntryValues } from '@/services/validation/simple-forms';
import { changeDraft } from '@/stores/build-log/drafts';
import { useCheckedForm, type CheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useFormat } from '../hooks';

/** In metres if it can be read, so that a draft's reading outlasts a change of units. */
function readingOf(typed: Typed, format: Format): Typed | null {
  if (typeof typed === 'number') return typed;
  const checked = checkField(altimeterSchema(format).nullable(), typed);
  return 'value' in checked ? checked.value : typed;
}

/** An entry's form, which keeps its draft from key to key, so that leaving or a kill loses nothing. */
export function useDraftForm(
  entry: LogEntry,
  { newNote, edits }: Draft,
  needsText: boolean,
): CheckedForm<EntryValues> {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const fields = fieldsOf(entry, edits);
  const form = useCheckedForm(
    entrySchema(format, needsText),
    { ...fields, measuredApogeeM: fields.measuredApogeeM ?? '' },
    'onSubmit',
  );
  const { subscribe, clearErrors } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (!name) return;
          const typed = { ...values, measuredApogeeM: readingOf(values.measuredApogeeM, format) };
          dispatch(changeDraft(entry.rocketId, entry.id, { newNote, edits: editsTo(entry, typed) }));
        },
      }),
    [subscribe, dispatch, newNote, entry, format],
  );
  // Adding a photo answers "Write something, or add a photo."
  useEffect(() => void (needsText || clearErrors('text')), [needsText, clearErrors]);
  return form;
}

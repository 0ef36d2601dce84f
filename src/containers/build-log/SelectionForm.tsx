import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Text } from '@/components/Text';
import { dayOf, toWallTime } from '@/services/dates';
import { countOf } from '@/services/text';
import { entryChangesSchema } from '@/services/validation/simple-forms';
import { changeEntries } from '@/stores/build-log/entries';
import { selectEntry } from '@/stores/build-log/selectors';
import { FormCheckbox, FormChoice, FormMoment } from '../forms/fields';
import { Form } from '../forms/Form';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useAppSelector } from '../hooks';
import { STAGE_OPTIONS } from './EntryEditor';

export const STAGE_OR_KEEP = [{ value: 'keep' as const, label: 'Leave as it is' }, ...STAGE_OPTIONS];

/** A stage or a date for the selected entries. */
export function SelectionForm({
  rocketId,
  entryIds,
  onDone,
}: {
  rocketId: string;
  entryIds: string[];
  onDone: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const first = useAppSelector((state) => selectEntry(state, rocketId, entryIds[0]));
  const form = useCheckedForm(entryChangesSchema(), {
    stage: 'keep',
    setsDate: false,
    at: first?.at ?? toWallTime(new Date()),
  });
  const setsDate = useWatch({ control: form.control, name: 'setsDate' });
  return (
    <Form
      form={form}
      saving={({ stage, at, setsDate: hasDay }) =>
        () =>
          dispatch(
            changeEntries(rocketId, new Set(entryIds), {
              stage: stage === 'keep' ? undefined : stage,
              day: hasDay ? dayOf(at) : undefined,
            }),
          )
        }
      onDone={onDone}
    >
      <Text variant="heading">{countOf(entryIds.length, 'entry', 'entries')}</Text>
      <FormChoice name="stage" label="Build stage" options={STAGE_OR_KEEP} />
      <FormCheckbox name="setsDate" label="Move to another date" help="Each keeps its time of day." />
      {setsDate && <FormMoment name="at" mode="date" label="Date" />}
    </Form>
  );
}

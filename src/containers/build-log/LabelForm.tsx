import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Text } from '@/components/Text';
import { isPhoto } from '@/services/build-log/log';
import { summaryOf, summaryText } from '@/services/build-log/summary';
import { dayOf, toWallTime } from '@/services/dates';
import { countOf } from '@/services/text';
import { labelSchema, type LabelValues } from '@/services/validation/log-forms';
import { labelEntries } from '@/stores/build-log/entries';
import { selectEntries } from '@/stores/build-log/selectors';
import { FormCheckbox, FormChoice, FormMoment, FormText } from '../forms/fields';
import { Form } from '../forms/Form';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useFormat, useValueOnOpening } from '../hooks';
import { STAGE_OPTIONS } from './stages';

const STAGE_OR_KEEP = [{ value: 'keep', label: 'Leave as it is' }, ...STAGE_OPTIONS];

interface Props {
  rocketId: string;
  entryIds: string[];
  onDone: () => void;
}

/** A stage, a caption or a date for several entries: a selection, or the photos that have just come in. */
export function LabelForm({ rocketId, entryIds, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const entries = useValueOnOpening((state) => {
    const ids = new Set(entryIds);
    return selectEntries(state, rocketId).filter(({ id }) => ids.has(id));
  });
  const summary = summaryOf(entries);
  const photos = entries.filter(isPhoto);
  const captions = photos.filter(({ text }) => text).length;
  const hasHeldPhoto = photos.some(({ noteId }) => noteId !== null && !entryIds.includes(noteId));
  const form = useCheckedForm(labelSchema(), {
    stage: 'keep',
    caption: '',
    setsDate: false,
    at: summary?.from ?? toWallTime(new Date()),
  });
  const isDateShown = useWatch({ control: form.control, name: 'setsDate' });
  const save = ({ stage, caption, setsDate, at }: LabelValues): void =>
    dispatch(
      labelEntries(rocketId, entryIds, {
        stage: stage === 'keep' ? undefined : stage,
        caption,
        day: setsDate ? dayOf(at) : undefined,
      }),
    );

  return (
    <Form form={form} saving={(values) => () => save(values)} onDone={onDone}>
      {summary && <Text variant="strong">{summaryText(summary, format)}</Text>}
      <FormChoice name="stage" label="Build stage" options={STAGE_OR_KEEP} />
      {photos.length > 0 && (
        <FormText
          name="caption"
          label="Caption"
          placeholder="Leave as it is"
          help={`For ${countOf(photos.length, 'photo')}.${captions > 0 ? ` It replaces ${countOf(captions, 'caption')}.` : ''}`}
        />
      )}
      <FormCheckbox
        name="setsDate"
        label="Move to another date"
        help={`Each keeps its time of day.${hasHeldPhoto ? ' A note’s photo stays in its note, with the new date under it.' : ''}`}
      />
      {isDateShown && <FormMoment name="at" mode="date" label="Date" />}
    </Form>
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import { confirmation } from '@/components/Dialog';
import { StoredPhoto } from '@/components/build-log/StoredPhoto';
import { optionsOf } from '@/components/fields/Choice';
import { Columns, useContentWidth } from '@/components/layout';
import { thumbnailOf } from '@/services/build-log/photos';
import { toWallTime } from '@/services/dates';
import { STAGES, type LogEntry } from '@/services/records';
import { entrySchema } from '@/services/validation/simple-forms';
import { addNote, deleteEntries, editEntry } from '@/stores/build-log/entries';
import { selectDraft } from '@/stores/build-log/selectors';
import { draftChanged } from '@/stores/build-log/slices';
import { FormChoice, FormMoment, FormText } from '../forms/fields';
import { Form } from '../forms/Form';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useAppSelector, useLoadout } from '../hooks';

const STAGE_OPTIONS = [{ value: null, label: 'None' }, ...optionsOf(STAGES)];

const EntryFields = ({ kind, isNew }: { kind: LogEntry['kind']; isNew?: boolean }): ReactElement => (
  <>
    <FormText
      name="text"
      label={kind === 'note' ? 'Note' : 'Caption'}
      lines={kind === 'note' ? 7 : 2}
      autoFocus={isNew}
      help={isNew ? 'Kept as you type, even if you leave.' : undefined}
    />
    <FormChoice name="stage" label="Build stage" options={STAGE_OPTIONS} />
    <Columns least={150}>
      <FormMoment name="at" mode="date" label="Date" />
      <FormMoment name="at" mode="time" label="Time" />
    </Columns>
  </>
);

export function NewNoteForm({ rocketId, onDone }: { rocketId: string; onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { lastStage } = useLoadout(rocketId).rocket;
  const draft = useAppSelector(
    (state) => selectDraft(state, rocketId),
    () => true,
  );
  const [openedAt] = useState(() => toWallTime(new Date()));
  const form = useCheckedForm(
    entrySchema('note'),
    { text: draft?.text ?? '', stage: draft ? draft.stage : lastStage, at: draft?.at ?? openedAt },
    'onSubmit',
  );

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values: { text, stage, at }, name }) =>
          name &&
          dispatch(draftChanged({ rocketId, draft: { text, stage, at: at === openedAt ? null : at } })),
      }),
    [form, dispatch, rocketId, openedAt],
  );

  return (
    <Form
      keepsDraft
      form={form}
      saving={(values) => () => dispatch(addNote(rocketId, values))}
      deleting={
        draft &&
        confirmation(
          {
            title: 'Delete this unfinished note?',
            message: 'It was never added to the log.',
            confirmLabel: 'Delete',
          },
          () => dispatch(draftChanged({ rocketId, draft: null })),
        )
      }
      onDone={onDone}
    >
      <EntryFields kind="note" isNew />
    </Form>
  );
}

export function EntryForm({ entry, onDone }: { entry: LogEntry; onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const width = useContentWidth();
  const { kind, photoUri, text, stage, at } = entry;
  const form = useCheckedForm(entrySchema(kind), { text: text ?? '', stage, at });
  return (
    <Form
      form={form}
      saving={(values) => () => dispatch(editEntry(entry, values))}
      deleting={() => void dispatch(deleteEntries([entry]))}
      onDone={onDone}
    >
      {photoUri && (
        <StoredPhoto
          name={thumbnailOf(photoUri)}
          description="The photo being captioned"
          width={width}
          height={150}
        />
      )}
      <EntryFields kind={kind} />
    </Form>
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import { StoredPhoto } from '@/components/build-log/StoredPhoto';
import { Tiles } from '@/components/build-log/Tiles';
import { Button } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { optionsOf } from '@/components/fields/Choice';
import { Columns, Stack, useContentWidth } from '@/components/layout';
import { thumbnailOf } from '@/services/build-log/photos';
import { inThrees } from '@/services/build-log/timeline';
import { toWallTime } from '@/services/dates';
import { newId } from '@/services/device/system';
import { STAGES, type LogEntry } from '@/services/records';
import { entrySchema, type EntryValues } from '@/services/validation/simple-forms';
import { deleteEntries, saveEntry } from '@/stores/build-log/entries';
import { selectDrafts, selectEntry, selectPhotosOf } from '@/stores/build-log/selectors';
import { draftDropped, draftKept } from '@/stores/build-log/slices';
import { changesNothing } from '@/stores/rows';
import { FormChoice, FormMoment, FormText } from '../forms/fields';
import { Form } from '../forms/Form';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useAppSelector, useFormat, useRocketField } from '../hooks';
import { PhotoButtons } from './LogActions';
import { ImportStatus } from './LogStatus';
import { aboutPhotos } from './selection';

export const STAGE_OPTIONS = [{ value: null, label: 'None' }, ...optionsOf(STAGES)];

const DISCARD = {
  title: 'Discard your changes?',
  message: 'The entry stays as it was last saved.',
  confirmLabel: 'Discard',
};

interface Props {
  rocketId: string;
  /** Left out for a new note. */
  entryId?: string;
  onAttach: (noteId: string) => void;
  onDone: () => void;
}

function NotePhotos({
  rocketId,
  noteId,
  photos,
  onAttach,
}: Pick<Props, 'rocketId' | 'onAttach'> & { noteId: string; photos: LogEntry[] }): ReactElement {
  const width = useContentWidth();
  const format = useFormat();
  const attach = (): void => onAttach(noteId);
  return (
    <Stack gap="s">
      {inThrees(photos).map((entries) => (
        <Tiles
          key={entries[0].id}
          entries={entries}
          width={width}
          maxHeight={150}
          format={format}
          selection={null}
          onPress={attach}
        />
      ))}
      <ImportStatus rocketId={rocketId} />
      <PhotoButtons
        rocketId={rocketId}
        noteId={noteId}
        after={<Button icon="grid" label="From the log" onPress={attach} />}
      />
    </Stack>
  );
}

/** A new note or an edit. Either is kept as a draft from key to key, so leaving or a kill loses nothing. */
export function EntryEditor({ rocketId, entryId, onAttach, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const width = useContentWidth();
  // Both as they were on opening, so that the form outlasts a deletion while the screen slides away.
  const entry = useAppSelector(
    (state) => selectEntry(state, rocketId, entryId),
    () => true,
  );
  const draft = useAppSelector(
    (state) => selectDrafts(state, rocketId).find(({ id, isNew }) => (entryId ? id === entryId : isNew)),
    () => true,
  );
  const lastStage = useRocketField(rocketId, 'lastStage').value;
  const [id] = useState(() => entryId ?? draft?.id ?? newId());
  const [saved] = useState<EntryValues>(() => ({
    text: entry?.text ?? '',
    stage: entry ? entry.stage : lastStage,
    at: entry?.at ?? toWallTime(new Date()),
  }));
  const hasDraft = useAppSelector((state) => selectDrafts(state, rocketId).some((each) => each.id === id));
  const photos = useAppSelector((state) => selectPhotosOf(state, rocketId, id));
  const kind = entry?.kind ?? 'note';
  const isNew = !entry;
  const form = useCheckedForm(
    entrySchema(kind),
    draft ? { text: draft.text, stage: draft.stage, at: draft.at } : saved,
    'onSubmit',
  );

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values: { text, stage, at }, name }) {
          if (!name) return;
          const isWorthKeeping = isNew ? text.trim() !== '' : !changesNothing(saved, { text, stage, at });
          dispatch(
            isWorthKeeping
              ? draftKept({ rocketId, draft: { id, isNew, text, stage, at } })
              : draftDropped({ rocketId, id }),
          );
        },
      }),
    [subscribe, dispatch, rocketId, id, isNew, saved],
  );

  const dropDraft = (): void => void dispatch(draftDropped({ rocketId, id }));
  const remove = (photoIds: string[]): void => {
    dropDraft();
    void dispatch(deleteEntries(rocketId, [id, ...photoIds]));
  };
  // A saved entry's deletion can be undone, so it needs no question of its own.
  const deleting =
    isNew || photos.length > 0
      ? aboutPhotos(`Delete this ${isNew ? 'unfinished ' : ''}note?`, photos, remove)
      : () => remove([]);

  return (
    <Form
      keepsDraft
      form={form}
      saving={(values) => () => dispatch(saveEntry(rocketId, id, values))}
      deleting={(!isNew || draft !== undefined) && deleting}
      onDone={onDone}
    >
      {entry?.photoUri && (
        <StoredPhoto
          name={thumbnailOf(entry.photoUri)}
          description="The photo being captioned"
          width={width}
          height={200}
        />
      )}
      <FormText
        name="text"
        label={kind === 'note' ? 'Note' : 'Caption'}
        lines={kind === 'note' ? 5 : 2}
        autoFocus={isNew}
        help="Kept as you type, even if you leave."
      />
      {kind === 'note' && <NotePhotos rocketId={rocketId} noteId={id} photos={photos} onAttach={onAttach} />}
      <FormChoice name="stage" label="Build stage" options={STAGE_OPTIONS} />
      <Columns least={150}>
        <FormMoment name="at" mode="date" label="Date" />
        <FormMoment name="at" mode="time" label="Time" />
      </Columns>
      {!isNew && hasDraft && (
        <Button
          kind="plain"
          label="Discard changes"
          onPress={() => confirm(DISCARD, () => (dropDraft(), onDone()))}
        />
      )}
    </Form>
  );
}

import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { StoredPhoto } from '@/components/build-log/StoredPhoto';
import { Button } from '@/components/buttons';
import { useAsk } from '@/components/Dialog';
import { Columns, useContentWidth } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ownPhotosOf } from '@/services/build-log/drafts';
import { editsTo } from '@/services/build-log/entry-edits';
import { kindOf } from '@/services/build-log/flights';
import { idsOf } from '@/services/build-log/log';
import { thumbnailOf } from '@/services/build-log/photos';
import { newId } from '@/services/device/system';
import type { LogEntry } from '@/services/records';
import type { EntryValues } from '@/services/validation/log-forms';
import { choosePhotos, discardDraft, draftFor, saveDraft } from '@/stores/build-log/drafts';
import { deleteEntries } from '@/stores/build-log/entries';
import { selectDraftPhotos, selectEntry, selectLog, selectUnfinished } from '@/stores/build-log/selectors';
import { FormChoice, FormMoment, FormText } from '../forms/fields';
import { Form, type Outcome } from '../forms/Form';
import { useAppDispatch, useAppSelector, useFormat, useValueOnOpening } from '../hooks';
import { FlightFields } from './FlightFields';
import { useIsImporting } from './ImportStatus';
import { NotePhotos, useOtherNoteMark, type PhotoRoutes } from './NotePhotos';
import { aboutDeleting, aboutDiscarding, aboutMoving } from './questions';
import { STAGE_OPTIONS } from './stages';
import { Undo, useHasUndo } from './Undo';
import { useDraftForm } from './useDraftForm';

interface Props extends PhotoRoutes {
  rocketId: string;
  /** An entry's id or a draft's. Left out, it is the unfinished note, or else a new one. */
  entryId?: string;
  onDone: () => void;
}

/** A new note, a flight, or an edit to any entry. */
export function EntryEditor({ rocketId, entryId, onDone, ...photoRoutes }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const format = useFormat();
  const width = useContentWidth();
  const draft = useValueOnOpening((state) => {
    const unfinished = selectUnfinished(state, rocketId).find(({ newNote }) => newNote?.flight === null);
    return draftFor(state, rocketId, entryId ?? unfinished?.id ?? newId());
  });
  const { id, newNote } = draft;
  const entry = useValueOnOpening((state) => (selectEntry(state, rocketId, id) ?? newNote) as LogEntry);
  const isNew = entry === newNote;
  const isNote = entry.kind === 'note';
  const flight = isNote ? entry.flight : null;

  const hasDraft = useAppSelector((state) =>
    selectUnfinished(state, rocketId).some((each) => each.id === id),
  );
  // Delete must not appear under a finger that is on its way to Save.
  const [canDelete] = useState(!isNew || hasDraft);
  const photos = useAppSelector((state) => selectDraftPhotos(state, rocketId, id), shallowEqual);
  const ownPhotos = useAppSelector(
    (state) => ownPhotosOf(selectLog(state, rocketId), new Set([id])),
    shallowEqual,
  );
  const otherNoteMarkOf = useOtherNoteMark(rocketId, id);
  const form = useDraftForm(entry, draft, isNote && !flight && photos.length === 0);

  const saving = (values: EntryValues): Outcome => {
    const free = photos.filter((photo) => !otherNoteMarkOf(photo));
    const save = (movesPhotos = true): void => {
      if (!movesPhotos) dispatch(choosePhotos(rocketId, id, idsOf(free)));
      dispatch(saveDraft(rocketId, id, { newNote, edits: editsTo(entry, values) }));
    };
    const hasMore = free.length > 0 || values.text !== '' || flight !== null;
    return free.length < photos.length ? aboutMoving(photos.length - free.length, hasMore, save) : save;
  };
  const remove = (photoIds: string[] = []): void => dispatch(deleteEntries(rocketId, [id, ...photoIds]));
  const question = {
    title: `Delete this ${isNew ? 'unfinished ' : ''}${kindOf(entry)}?`,
    message: isNew ? 'It was never added to the log.' : 'You can undo this for a few seconds.',
  };
  const asksFirst = isNew || ownPhotos.length > 0;
  const discard = (photoIds: string[]): void => {
    dispatch(photoIds.length > 0 ? deleteEntries(rocketId, photoIds, id) : discardDraft(rocketId, id));
    onDone();
  };
  const isImporting = useIsImporting(rocketId, id);
  // A note's photo is deleted from its viewer, which then leads back here.
  const hasUndo = useHasUndo(rocketId) && isNote;
  const holder = useValueOnOpening((state) =>
    isNote ? undefined : selectEntry(state, rocketId, entry.noteId),
  );

  return (
    <Screen title={flight ? 'Flight' : isNew ? 'New note' : `Edit ${entry.kind}`} onBack={onDone}>
      <Form
        keepsDraft
        form={form}
        saving={saving}
        deleting={canDelete && (asksFirst ? aboutDeleting(question, ownPhotos, remove) : remove)}
        deleteLabel={`Delete ${kindOf(entry)}`}
        footer={hasUndo && <Undo rocketId={rocketId} />}
        isBusy={isImporting}
        onDone={onDone}
      >
        {!isNote && (
          <StoredPhoto
            name={thumbnailOf(entry.photoUri)}
            description="The photo being captioned"
            width={width}
            height={200}
          />
        )}
        {flight && <FlightFields flight={flight} />}
        <FormText
          name="text"
          label={isNote ? 'Note' : 'Caption'}
          lines={isNote && !flight ? 5 : 2}
          autoFocus={isNew && !flight}
          help="Kept as you type, even if you leave."
        />
        {isNote && <NotePhotos rocketId={rocketId} noteId={id} photos={photos} {...photoRoutes} />}
        {!flight && <FormChoice name="stage" label="Build stage" options={STAGE_OPTIONS} />}
        <Columns least={150}>
          <FormMoment name="at" mode="date" label="Date" />
          <FormMoment name="at" mode="time" label="Time" />
        </Columns>
        {holder && (
          <Text variant="note">{`It stays in its note of ${format.when('date', holder.at)}. Another date shows under it there.`}</Text>
        )}
        {!isNew && hasDraft && (
          <Button
            kind="plain"
            label="Discard changes"
            disabled={isImporting}
            onPress={() =>
              ask(
                aboutDiscarding(
                  ownPhotos.filter(({ noteId }) => noteId !== id),
                  discard,
                ),
              )
            }
          />
        )}
      </Form>
    </Screen>
  );
}

import { useEffect, useRef, useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { PhotoGallery } from '@/components/build-log/PhotoGallery';
import { IconButton, Tap } from '@/components/buttons';
import { useAsk } from '@/components/Dialog';
import { Fill, Row } from '@/components/layout';
import { Bar, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { isDraftOnly } from '@/services/build-log/drafts';
import { idsOf } from '@/services/build-log/log';
import { photosShown, type LogFilter } from '@/services/build-log/timeline';
import { capitalize } from '@/services/text';
import { choosePhotos } from '@/stores/build-log/drafts';
import { deleteEntries } from '@/stores/build-log/entries';
import {
  selectDraft,
  selectDraftPhotos,
  selectLogItems,
  selectUnfinished,
} from '@/stores/build-log/selectors';
import { useAppDispatch, useAppSelector, useAppStore, useFormat, useRocketField } from '../hooks';
import { aboutTakingOut } from './questions';
import { Undo } from './Undo';

/** What the viewer steps through: the photos that the log shows under a filter, or those of a note's draft. */
export type PhotoSet = LogFilter | { noteId: string };

interface Props {
  rocketId: string;
  entryId: string;
  among: PhotoSet;
  onEdit: (entryId: string) => void;
  onClose: () => void;
}

export function PhotoViewer({ rocketId, entryId, among, onEdit, onClose }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const ask = useAsk();
  const format = useFormat();
  const cover = useRocketField(rocketId, 'coverEntryId');
  const items = useAppSelector((state) => selectLogItems(state, rocketId));
  const ofDraft = useAppSelector(
    (state) => ('noteId' in among ? selectDraftPhotos(state, rocketId, among.noteId) : []),
    shallowEqual,
  );
  const photos = 'noteId' in among ? ofDraft : photosShown(items, among, format);
  const order = idsOf(photos);
  const [place, setPlace] = useState({ id: entryId, index: order.indexOf(entryId) });
  const lastDeleted = useRef<typeof place | null>(null);

  // A photo whose date changed is followed; a deleted one gives way to its neighbour.
  const index = order.includes(place.id) ? order.indexOf(place.id) : Math.min(place.index, photos.length - 1);
  const photo = photos.at(index);
  const isEmpty = !photo;
  const edits = useAppSelector(
    (state) => selectUnfinished(state, rocketId).find(({ id }) => id === photo?.id)?.edits,
  );
  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);
  if (!photo) return null;

  const show = (next: number): void => setPlace({ id: order[next], index: next });
  const remove = (): void => {
    lastDeleted.current = { id: photo.id, index };
    dispatch(deleteEntries(rocketId, [photo.id]));
  };
  const takeOut = (noteId: string): void => {
    const keep = (): void =>
      dispatch(
        choosePhotos(
          rocketId,
          noteId,
          order.filter((id) => id !== photo.id),
        ),
      );
    if (isDraftOnly(photo, selectDraft(store.getState(), rocketId, noteId).imported))
      ask(aboutTakingOut(keep, remove));
    else keep();
  };
  const caption = (edits?.text ?? photo.text)?.trim();
  const isCover = photo.id === cover.value;
  const facts = [
    format.when('day', photo.at),
    format.when('clock', photo.at),
    ...(photo.stage ? [capitalize(photo.stage)] : []),
  ];
  return (
    <Screen
      title={`${index + 1} of ${photos.length}`}
      onBack={onClose}
      action={
        <>
          <IconButton
            icon="star"
            filled={isCover}
            label={isCover ? 'Remove as cover' : 'Use as cover'}
            onPress={() => cover.onChange(isCover ? null : photo.id)}
          />
          <IconButton icon="edit" label="Edit caption and date" onPress={() => onEdit(photo.id)} />
          {'noteId' in among ? (
            <IconButton icon="takeOut" label="Take out of the note" onPress={() => takeOut(among.noteId)} />
          ) : (
            <IconButton icon="delete" label="Delete photo" onPress={remove} />
          )}
        </>
      }
    >
      <PhotoGallery key={order.join()} photos={photos} index={index} onIndexChange={show} />
      <Bar edge="bottom">
        <Undo rocketId={rocketId} onUndone={() => setPlace(lastDeleted.current ?? place)} />
        <Row>
          <IconButton
            repeats
            icon="back"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => show(index - 1)}
          />
          <Fill>
            <Tap onPress={() => onEdit(photo.id)} testID="caption">
              <Text color={caption ? 'ink' : 'accent'} numberOfLines={4}>
                {caption || 'Add a caption'}
              </Text>
              {edits && (
                <Text variant="label" color="accent">
                  Not saved yet. Tap to finish.
                </Text>
              )}
              <Text variant="note">{[...facts, ...(isCover ? ['Cover photo'] : [])].join(' · ')}</Text>
            </Tap>
          </Fill>
          <IconButton
            repeats
            icon="forward"
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => show(index + 1)}
          />
        </Row>
      </Bar>
    </Screen>
  );
}

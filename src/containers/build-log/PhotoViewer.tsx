import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { PhotoGallery } from '@/components/build-log/PhotoGallery';
import { IconButton, Tap } from '@/components/buttons';
import { Fill, Row } from '@/components/layout';
import { Bar, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { filterLog, type LogFilter } from '@/services/build-log/timeline';
import { capitalize } from '@/services/text';
import { deleteEntries } from '@/stores/build-log/entries';
import { selectEntries } from '@/stores/build-log/selectors';
import { changeRocket } from '@/stores/rockets/thunks';
import { useAppDispatch, useAppSelector, useFormat, useLoadout } from '../hooks';
import { UndoBar } from './UndoBar';

interface Props {
  rocketId: string;
  entryId: string;
  /** The log's, so that the viewer steps through the same photos in the same order. */
  filter: LogFilter;
  onEdit: (entryId: string) => void;
  onClose: () => void;
}

export function PhotoViewer({ rocketId, entryId, filter, onEdit, onClose }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { coverEntryId } = useLoadout(rocketId).rocket;
  const entries = useAppSelector((state) => selectEntries(state, rocketId));
  const photos = useMemo(() => filterLog(entries, { ...filter, kind: 'photo' }), [entries, filter]);
  const order = useMemo(() => photos.map(({ id }) => id), [photos]);
  const [place, setPlace] = useState({ id: entryId, index: order.indexOf(entryId) });

  // A photo whose date changed is followed; a deleted one gives way to its neighbour.
  const index = order.includes(place.id) ? order.indexOf(place.id) : Math.min(place.index, photos.length - 1);
  const photo = photos.at(index);
  const isEmpty = !photo;
  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);
  if (!photo) return null;

  const show = (next: number): void => setPlace({ id: order[next], index: next });
  const isCover = photo.id === coverEntryId;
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
            onPress={() => dispatch(changeRocket(rocketId, { coverEntryId: isCover ? null : photo.id }))}
          />
          <IconButton icon="edit" label="Edit caption and date" onPress={() => onEdit(photo.id)} />
          <IconButton
            icon="delete"
            label="Delete photo"
            onPress={() => void dispatch(deleteEntries([photo]))}
          />
        </>
      }
    >
      <PhotoGallery key={order.join()} photos={photos} index={index} onIndexChange={show} />
      <UndoBar />
      <Bar edge="bottom">
        <Row>
          <IconButton
            icon="back"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => show(index - 1)}
          />
          <Fill>
            <Tap onPress={() => onEdit(photo.id)} testID="caption">
              <Text color={photo.text ? 'ink' : 'accent'} numberOfLines={4}>
                {photo.text ?? 'Add a caption'}
              </Text>
              <Text variant="note">{[...facts, ...(isCover ? ['Cover photo'] : [])].join(' · ')}</Text>
            </Tap>
          </Fill>
          <IconButton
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

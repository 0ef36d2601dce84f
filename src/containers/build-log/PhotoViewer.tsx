import { useEffect, useState, type ReactElement } from 'react';
import { PhotoGallery } from '@/components/build-log/PhotoGallery';
import { IconButton, Tap } from '@/components/buttons';
import { Fill, Row } from '@/components/layout';
import { Bar, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { photosShown, type LogFilter } from '@/services/build-log/timeline';
import { capitalize } from '@/services/text';
import { deleteEntries } from '@/stores/build-log/entries';
import { selectLogItems } from '@/stores/build-log/selectors';
import { useAppDispatch, useAppSelector, useFormat, useRocketField } from '../hooks';
import { Undo } from './LogStatus';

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
  const cover = useRocketField(rocketId, 'coverEntryId');
  const items = useAppSelector((state) => selectLogItems(state, rocketId));
  const photos = photosShown(items, filter);
  const order = photos.map(({ id }) => id);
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
          <IconButton
            icon="delete"
            label="Delete photo"
            onPress={() => void dispatch(deleteEntries(rocketId, [photo.id]))}
          />
        </>
      }
    >
      <PhotoGallery key={order.join()} photos={photos} index={index} onIndexChange={show} />
      <Bar edge="bottom">
        <Undo rocketId={rocketId} />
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
              <Text color={photo.text ? 'ink' : 'accent'} numberOfLines={4}>
                {photo.text ?? 'Add a caption'}
              </Text>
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

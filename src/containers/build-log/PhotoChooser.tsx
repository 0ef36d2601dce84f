import { useState, type ReactElement } from 'react';
import { LogRowView } from '@/components/build-log/LogRowView';
import { Button } from '@/components/buttons';
import { EmptyState } from '@/components/EmptyState';
import { useContentWidth } from '@/components/layout';
import { List } from '@/components/List';
import { Bar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { gridRows, NO_FILTER, photosShown } from '@/services/build-log/timeline';
import { countOf } from '@/services/text';
import { attachPhotos } from '@/stores/build-log/entries';
import { selectLogItems, selectPhotosOf } from '@/stores/build-log/selectors';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';
import { toggled } from './selection';

/** Which of the log's photos a note holds. */
export function PhotoChooser({
  rocketId,
  noteId,
  onDone,
}: {
  rocketId: string;
  noteId: string;
  onDone: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const width = useContentWidth();
  const items = useAppSelector((state) => selectLogItems(state, rocketId));
  const held = useAppSelector((state) => selectPhotosOf(state, rocketId, noteId));
  const [selection, setSelection] = useState<ReadonlySet<string>>(() => new Set(held.map(({ id }) => id)));
  const attach = (): void => {
    dispatch(attachPhotos(rocketId, noteId, selection));
    onDone();
  };
  return (
    <>
      <List
        data={gridRows(photosShown(items, { ...NO_FILTER, kind: 'photo' }))}
        keyOf={({ key }) => key}
        renderItem={(row) => (
          <LogRowView
            row={row}
            width={width}
            format={format}
            selection={selection}
            onPress={({ id }) => setSelection(toggled(selection, id))}
          />
        )}
        firstRows={6}
        header={
          <Text variant="note">
            A photo belongs to one note at a time. One that you untick stays in the log.
          </Text>
        }
        empty={
          <EmptyState
            icon="photos"
            title="No photos in this log"
            text="Go back, and add some with Camera or Photos."
          />
        }
      />
      <Bar edge="bottom">
        <Button
          kind="primary"
          label={selection.size ? `Attach ${countOf(selection.size, 'photo')}` : 'Attach none'}
          onPress={attach}
        />
      </Bar>
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { LogRowView } from '@/components/build-log/LogRowView';
import { Button } from '@/components/buttons';
import { EmptyState } from '@/components/EmptyState';
import { useContentWidth } from '@/components/layout';
import { List } from '@/components/List';
import { Bar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { idsOf, withRows } from '@/services/build-log/log';
import { gridRows, NO_FILTER, photosShown } from '@/services/build-log/timeline';
import { countOf } from '@/services/text';
import { choosePhotos } from '@/stores/build-log/drafts';
import { selectDraftPhotos, selectShownEntries } from '@/stores/build-log/selectors';
import { useAppDispatch, useAppSelector, useFormat, useValueOnOpening } from '../hooks';
import { useOtherNoteMark } from './NotePhotos';
import { toggled } from './selection';

interface Props {
  rocketId: string;
  noteId: string;
  onDone: () => void;
}

/** Which of the log's photos a note's draft holds. */
export function PhotoChooser({ rocketId, noteId, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const width = useContentWidth();
  const entries = useAppSelector((state) => selectShownEntries(state, rocketId));
  const held = useValueOnOpening((state) => selectDraftPhotos(state, rocketId, noteId));
  const markOf = useOtherNoteMark(rocketId, noteId);
  const [selection, setSelection] = useState(() => new Set(idsOf(held)));
  const attach = (): void => {
    dispatch(choosePhotos(rocketId, noteId, [...selection]));
    onDone();
  };
  return (
    <>
      <List
        data={gridRows(photosShown(withRows(entries, held), { ...NO_FILTER, kind: 'photo' }, format))}
        keyOf={({ key }) => key}
        renderItem={(row) => (
          <LogRowView
            row={row}
            width={width}
            markOf={markOf}
            format={format}
            selection={selection}
            onPress={({ id }) => setSelection(new Set(toggled(selection, [id])))}
          />
        )}
        firstRows={6}
        header={
          <Text variant="note">
            Nothing moves until you save the note. One that you untick stays in the log.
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

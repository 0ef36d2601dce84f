import type { ReactElement, ReactNode } from 'react';
import { Button, IconButton } from '@/components/buttons';
import { useAsk } from '@/components/Dialog';
import { Fill, Row, Spread } from '@/components/layout';
import { Text } from '@/components/Text';
import type { LogEntry } from '@/services/records';
import { countOf } from '@/services/text';
import { deleteEntries } from '@/stores/build-log/entries';
import type { PhotoTarget } from '@/stores/build-log/photo-import';
import { addPhotos } from '@/stores/build-log/photo-picking';
import { selectEntries } from '@/stores/build-log/selectors';
import { useAppDispatch, useAppSelector } from '../hooks';
import { useIsImporting } from './LogStatus';
import { aboutPhotos } from './selection';

/** The two ways to new photos, between whatever else belongs in their row. */
export function PhotoButtons({
  before,
  after,
  ...target
}: PhotoTarget & { before?: ReactNode; after?: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const isBusy = useIsImporting(target.rocketId);
  return (
    <Spread>
      {before}
      <Button
        icon="camera"
        label="Camera"
        disabled={isBusy}
        onPress={() => void dispatch(addPhotos(target, 'camera'))}
      />
      <Button
        icon="photos"
        label="Photos"
        disabled={isBusy}
        onPress={() => void dispatch(addPhotos(target, 'library'))}
      />
      {after}
    </Spread>
  );
}

interface SelectionProps {
  rocketId: string;
  selection: ReadonlySet<string>;
  /** What the search and the filter leave in view. */
  shown: readonly LogEntry[];
  onChange: (entryIds: string[]) => void;
  onEnd: () => void;
}

export function SelectionActions({
  rocketId,
  selection,
  shown,
  onChange,
  onEnd,
}: SelectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const entries = useAppSelector((state) => selectEntries(state, rocketId));
  const hidden = selection.size - shown.filter(({ id }) => selection.has(id)).length;
  const remove = (photoIds: string[]): void => {
    onEnd();
    void dispatch(deleteEntries(rocketId, [...selection, ...photoIds]));
  };
  const askToRemove = (): void => {
    const photos = entries.filter(({ id, noteId }) => noteId && selection.has(noteId) && !selection.has(id));
    if (photos.length > 0)
      ask(aboutPhotos(`Delete ${countOf(selection.size, 'entry', 'entries')}?`, photos, remove));
    else remove([]);
  };
  return (
    <Row gap="xs">
      <IconButton icon="close" label="Stop selecting" onPress={onEnd} />
      <Fill>
        <Text
          variant="label"
          testID="selected"
        >{`${selection.size} selected${hidden > 0 ? `, ${hidden} not shown` : ''}`}</Text>
      </Fill>
      <Button label="Stage, date" disabled={selection.size === 0} onPress={() => onChange([...selection])} />
      <IconButton icon="delete" label="Delete" disabled={selection.size === 0} onPress={askToRemove} />
    </Row>
  );
}

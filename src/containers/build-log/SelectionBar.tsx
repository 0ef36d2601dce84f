import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/buttons';
import { useAsk } from '@/components/Dialog';
import { Fill, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { deletingOf } from '@/services/build-log/deleting';
import { idsOf } from '@/services/build-log/log';
import { entriesIn, matchesIn, type LogRow } from '@/services/build-log/timeline';
import { countOf } from '@/services/text';
import { selectionChanged } from '@/stores/build-log/activity';
import { deleteEntries } from '@/stores/build-log/entries';
import { selectLog } from '@/stores/build-log/selectors';
import { useAppDispatch, useAppSelector } from '../hooks';
import { aboutDeleting } from './questions';
import { toggled } from './selection';

/** More than this is too much to trust to a few seconds of Undo. */
const MOST_DELETED_UNASKED = 10;

interface Props {
  rocketId: string;
  selection: ReadonlySet<string>;
  /** What the search and the filter leave in the list. */
  rows: LogRow[];
  onLabel: (entryIds: string[]) => void;
}

export function SelectionBar({ rocketId, selection, rows, onLabel }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const log = useAppSelector((state) => selectLog(state, rocketId));
  const { size } = selection;
  const hidden = size - rows.flatMap(entriesIn).filter(({ id }) => selection.has(id)).length;
  const matchingIds = idsOf(rows.flatMap(matchesIn));
  const hasAll = size > 0 && matchingIds.every((id) => selection.has(id));

  // Back ends the selection, and does not leave the rocket.
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else dispatch(selectionChanged(null));
  });

  const askToRemove = (): void => {
    const { ids, photos } = deletingOf(log, selection);
    const remove = (photoIds: string[]): void => {
      dispatch(selectionChanged(null));
      dispatch(deleteEntries(rocketId, [...ids, ...photoIds]));
    };
    if (photos.length === 0 && hidden === 0 && size <= MOST_DELETED_UNASKED) return remove([]);
    const title = `Delete ${countOf(size, 'entry', 'entries')}?`;
    const message =
      hidden > 0
        ? `The search or filter hides ${hidden} of what is selected.`
        : 'You can undo this only for a few seconds.';
    ask(
      aboutDeleting(
        { title, message },
        photos,
        remove,
        ids.length < size ? 'ticked or attached' : 'attached',
      ),
    );
  };
  return (
    <Row gap="xs">
      <IconButton icon="close" label="Stop selecting" onPress={() => dispatch(selectionChanged(null))} />
      <Fill>
        <Text variant="label" testID="selected">
          {`${size} selected${hidden > 0 ? `, ${hidden}\u00a0hidden` : ''}`}
        </Text>
      </Fill>
      <Button
        kind="plain"
        label={hasAll ? 'None' : 'All'}
        spoken={hasAll ? 'Select none' : 'Select all'}
        onPress={() => dispatch(selectionChanged(hasAll ? [] : toggled(selection, matchingIds)))}
      />
      <Button label="Label" disabled={size === 0} onPress={() => onLabel([...selection])} />
      <IconButton icon="delete" label="Delete" disabled={size === 0} onPress={askToRemove} />
    </Row>
  );
}

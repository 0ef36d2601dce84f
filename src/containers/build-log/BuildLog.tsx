import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { LogRowView } from '@/components/build-log/LogRowView';
import { Button } from '@/components/buttons';
import { EmptyState } from '@/components/EmptyState';
import { useContentWidth } from '@/components/layout';
import { List } from '@/components/List';
import { Bar } from '@/components/Screen';
import {
  filterLog,
  gridRows,
  NO_FILTER,
  timelineRows,
  type LogFilter,
  type LogItem,
} from '@/services/build-log/timeline';
import type { LogEntry } from '@/services/records';
import { deleteEntries } from '@/stores/build-log/entries';
import { selectLogItems } from '@/stores/build-log/selectors';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';
import { LogActions } from './LogActions';
import { LogFilters, LogToolbar, SelectionBar } from './LogControls';
import { UndoBar } from './UndoBar';

interface Props {
  rocketId: string;
  onWriteNote: () => void;
  onOpen: (entry: LogEntry, filter: LogFilter) => void;
}

const isEntry = (item: LogItem): item is LogEntry => item.kind !== 'weigh-in';

function toggled(ids: ReadonlySet<string> | null, id: string): Set<string> {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

export function BuildLog({ rocketId, onWriteNote, onOpen }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const width = useContentWidth();
  const items = useAppSelector((state) => selectLogItems(state, rocketId));
  const [filter, setFilter] = useState(NO_FILTER);
  const [isSearching, setSearching] = useState(false);
  const [isGrid, setGrid] = useState(false);
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);

  const shown = useMemo(
    () => filterLog(items, isGrid ? { ...filter, kind: 'photo' } : filter),
    [items, filter, isGrid],
  );
  const rows = useMemo(() => (isGrid ? gridRows : timelineRows)(shown), [shown, isGrid]);
  const selected = selection && shown.filter(isEntry).filter(({ id }) => selection.has(id));

  const select = useCallback((entry: LogEntry) => setSelection((ids) => toggled(ids, entry.id)), []);
  const open = useCallback((entry: LogEntry) => onOpen(entry, filter), [onOpen, filter]);
  // A filter never stays in force out of sight.
  const showSearch = (visible: boolean): void => {
    setSearching(visible);
    setFilter({ ...NO_FILTER, oldestFirst: filter.oldestFirst });
  };

  return (
    <>
      {items.length > 0 && (
        <Bar edge="top">
          {selected ? (
            <SelectionBar
              count={selected.length}
              onCancel={() => setSelection(null)}
              onDelete={() => {
                setSelection(null);
                void dispatch(deleteEntries(selected));
              }}
            />
          ) : (
            <LogToolbar
              oldestFirst={filter.oldestFirst}
              onReverse={() => setFilter({ ...filter, oldestFirst: !filter.oldestFirst })}
              isGrid={isGrid}
              onGridChange={setGrid}
              isSearching={isSearching}
              onSearchingChange={showSearch}
              onSelect={() => setSelection(new Set())}
            />
          )}
        </Bar>
      )}
      <List
        // From the top again whenever the rows are different ones.
        key={`${isGrid}-${filter.oldestFirst}-${isSearching}`}
        data={rows}
        keyOf={({ key }) => key}
        renderItem={(item) => (
          <LogRowView
            row={item}
            width={width}
            format={format}
            selection={selection}
            onPress={selection ? select : open}
            onLongPress={select}
          />
        )}
        firstRows={6}
        header={isSearching && <LogFilters filter={filter} onChange={setFilter} withKinds={!isGrid} />}
        empty={
          isSearching ? (
            <EmptyState
              icon="search"
              title="Nothing matches"
              text="Try other words, or another stage or kind."
            >
              <Button label="Clear search" onPress={() => showSearch(false)} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="note"
              title={isGrid ? 'No photos yet' : 'Nothing logged yet'}
              text="Write a note or add photos. Older photos fall into place by the day they were taken, and weigh-ins appear by themselves."
            />
          )
        }
      />
      <UndoBar />
      {!selection && <LogActions rocketId={rocketId} onWriteNote={onWriteNote} />}
    </>
  );
}

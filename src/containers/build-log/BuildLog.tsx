import { useEffect, useState, type ReactElement } from 'react';
import { DayHeading } from '@/components/build-log/DayHeading';
import { LogRowView } from '@/components/build-log/LogRowView';
import { Button } from '@/components/buttons';
import { EmptyState } from '@/components/EmptyState';
import { Stack, useContentWidth } from '@/components/layout';
import { List } from '@/components/List';
import { Bar } from '@/components/Screen';
import { idsOf, type LogItem } from '@/services/build-log/log';
import { summaryOf } from '@/services/build-log/summary';
import {
  entriesByDay,
  entriesIn,
  gridRows,
  NO_FILTER,
  photosShown,
  timelineRows,
  type LogFilter,
  type LogRow,
} from '@/services/build-log/timeline';
import type { LogEntry } from '@/services/records';
import type { Format } from '@/services/units';
import { selectionChanged } from '@/stores/build-log/activity';
import { selectLogItems, selectShownEntries } from '@/stores/build-log/selectors';
import { useAppDispatch, useAppSelector, useFormat, useJustAdded } from '../hooks';
import { Drafts } from './Drafts';
import { ImportStatus, useIsImporting } from './ImportStatus';
import { BuildSummary, LogToolbar, NO_SEARCH, type LogView } from './LogControls';
import { PhotoButtons } from './PhotoButtons';
import { toggled } from './selection';
import { SelectionBar } from './SelectionBar';
import { Undo } from './Undo';

interface Props {
  rocketId: string;
  /** With no id, a new note. */
  onEdit: (entryId?: string) => void;
  onView: (entryId: string, filter: LogFilter) => void;
  onLabel: (entryIds: string[]) => void;
}

const filterOf = ({ query, stage, kind, oldestFirst, isGrid }: LogView): LogFilter => ({
  query,
  stage,
  oldestFirst,
  kind: isGrid ? 'photo' : kind,
});

const rowsOf = (items: readonly LogItem[], view: LogView, format: Format): LogRow[] =>
  view.isGrid
    ? gridRows(photosShown(items, filterOf(view), format))
    : timelineRows(items, filterOf(view), format);

const rowHolding = (rows: LogRow[], entryId: string): LogRow | undefined =>
  rows.find((row) => entriesIn(row).some(({ id }) => id === entryId));

export function BuildLog({ rocketId, onEdit, onView, onLabel }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const width = useContentWidth();
  const items = useAppSelector((state) => selectLogItems(state, rocketId));
  const entries = useAppSelector((state) => selectShownEntries(state, rocketId));
  const [view, setView] = useState<LogView>({ ...NO_FILTER, isGrid: false, isSearching: false });
  const selectedIds = useAppSelector((state) => state.logActivity.selection);
  const selection = selectedIds && new Set(selectedIds);
  useEffect(() => () => void dispatch(selectionChanged(null)), [dispatch]);
  const change = (changes: Partial<LogView>): void => setView((current) => ({ ...current, ...changes }));
  const summary = summaryOf(items);
  const rows = rowsOf(items, view, format);
  // A stage's filter goes with its chip.
  if (view.stage && !summary?.stages.some(({ stage }) => stage === view.stage)) change({ stage: null });

  // What was just added is brought into view, past any search, filter or grid that would hide it.
  const added = useJustAdded(entries, !useIsImporting(rocketId));
  const [revealed, setRevealed] = useState<{ id: string | null; key?: string }>({ id: null });
  if (added && added !== revealed.id) {
    const isHidden = !rowHolding(rows, added);
    const opened = isHidden
      ? { ...view, ...NO_SEARCH, isGrid: view.isGrid && entries.at(-1)?.kind === 'photo' }
      : view;
    setView(opened);
    setRevealed({ id: added, key: rowHolding(rowsOf(items, opened, format), added)?.key });
  }

  const toggle = (ids: string[]): void => void dispatch(selectionChanged(toggled(selection, ids)));
  const select = ({ id }: LogEntry): void => toggle([id]);
  const open = ({ id, kind }: LogEntry): void => (kind === 'photo' ? onView(id, filterOf(view)) : onEdit(id));
  const isFiltered = view.isSearching || view.stage !== null;
  const renderRow = (row: LogRow): ReactElement => {
    if (row.type === 'day') {
      const ids = selection ? idsOf(entriesByDay(rows).get(row.key) ?? []) : [];
      const isTicked = selection && ids.length > 0 ? ids.every((id) => selection.has(id)) : null;
      return <DayHeading day={format.when('day', row.at)} isTicked={isTicked} onToggle={() => toggle(ids)} />;
    }
    return (
      <LogRowView
        row={row}
        width={width}
        query={view.query}
        format={format}
        selection={selection}
        onPress={selection ? select : open}
        onLongPress={select}
      />
    );
  };

  return (
    <>
      {(summary || view.isSearching) && (
        <Bar edge="top" slim>
          <LogToolbar view={view} onChange={change} onSelect={selection ? null : () => toggle([])} />
        </Bar>
      )}
      <List
        data={rows}
        keyOf={({ key }) => key}
        renderItem={renderRow}
        firstRows={6}
        subject={JSON.stringify(view)}
        reveal={revealed.key}
        revealFor={revealed.id}
        header={
          <Stack gap="xs">
            {summary && <BuildSummary summary={summary} view={view} onChange={change} />}
            {!view.isSearching && <Drafts rocketId={rocketId} onOpen={onEdit} />}
          </Stack>
        }
        empty={
          isFiltered ? (
            <EmptyState
              icon="search"
              title="Nothing matches"
              text="Try other words, or another stage or kind."
            >
              <Button label="Clear search" onPress={() => change(NO_SEARCH)} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="note"
              title={view.isGrid ? 'No photos yet' : 'Nothing logged yet'}
              text="Write a note or add photos. Older photos fall into place by the day they were taken, and weigh-ins appear by themselves."
            />
          )
        }
      />
      <Bar edge="bottom">
        <Undo rocketId={rocketId} />
        {selection ? (
          <SelectionBar rocketId={rocketId} selection={selection} rows={rows} onLabel={onLabel} />
        ) : (
          <>
            <ImportStatus rocketId={rocketId} noteId={null} onLabel={onLabel} />
            <PhotoButtons
              rocketId={rocketId}
              noteId={null}
              before={<Button kind="primary" icon="edit" label="Note" onPress={() => onEdit()} />}
            />
          </>
        )}
      </Bar>
    </>
  );
}

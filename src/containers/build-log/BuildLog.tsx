import { useState, type ReactElement } from 'react';
import { LogRowView } from '@/components/build-log/LogRowView';
import { Button } from '@/components/buttons';
import { EmptyState } from '@/components/EmptyState';
import { Stack, useContentWidth } from '@/components/layout';
import { List } from '@/components/List';
import { Bar } from '@/components/Screen';
import {
  entriesIn,
  gridRows,
  NO_FILTER,
  photosShown,
  summaryOf,
  timelineRows,
  type LogFilter,
  type LogItem,
  type LogRow,
} from '@/services/build-log/timeline';
import type { LogEntry } from '@/services/records';
import { selectEntries, selectLogItems } from '@/stores/build-log/selectors';
import { useAppSelector, useFormat, useJustAdded } from '../hooks';
import { PhotoButtons, SelectionActions } from './LogActions';
import { BuildSummary, Drafts, LogSearch, LogToolbar, NO_SEARCH, type LogView } from './LogControls';
import { ImportStatus, Undo, useIsImporting } from './LogStatus';
import { toggled } from './selection';

interface Props {
  rocketId: string;
  /** With no id, a new note. */
  onEdit: (entryId?: string) => void;
  onView: (entryId: string, filter: LogFilter) => void;
  onLabel: (entryIds: string[]) => void;
  onChangeSelected: (entryIds: string[]) => void;
}

const filterOf = ({ query, stage, kind, oldestFirst, isGrid }: LogView): LogFilter => ({
  query,
  stage,
  oldestFirst,
  kind: isGrid ? 'photo' : kind,
});

const rowsOf = (items: readonly LogItem[], view: LogView): LogRow[] =>
  view.isGrid ? gridRows(photosShown(items, filterOf(view))) : timelineRows(items, filterOf(view));

const rowHolding = (rows: LogRow[], entryId: string): LogRow | undefined =>
  rows.find((row) => entriesIn(row).some(({ id }) => id === entryId));

export function BuildLog({ rocketId, onEdit, onView, onLabel, onChangeSelected }: Props): ReactElement {
  const format = useFormat();
  const width = useContentWidth();
  const items = useAppSelector((state) => selectLogItems(state, rocketId));
  const entries = useAppSelector((state) => selectEntries(state, rocketId));
  const [view, setView] = useState<LogView>({ ...NO_FILTER, isGrid: false, isSearching: false });
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const change = (changes: Partial<LogView>): void => setView((current) => ({ ...current, ...changes }));
  const summary = summaryOf(items);
  const rows = rowsOf(items, view);
  // A stage's filter goes with its chip.
  if (view.stage && !summary?.stages.some(({ stage }) => stage === view.stage)) change({ stage: null });

  // What was just added is brought into view, past any search, filter or grid that would hide it.
  const added = useJustAdded(entries, !useIsImporting(rocketId));
  const [revealed, setRevealed] = useState<{ id: string | null; key?: string }>({ id: null });
  if (added && added !== revealed.id) {
    const isHidden = !rowHolding(rows, added);
    const opened = isHidden
      ? { ...view, ...NO_SEARCH, stage: null, isGrid: view.isGrid && entries.at(-1)?.kind === 'photo' }
      : view;
    setView(opened);
    setRevealed({ id: added, key: rowHolding(rowsOf(items, opened), added)?.key });
  }

  const select = (entry: LogEntry): void => setSelection((ids) => toggled(ids, entry.id));
  const open = ({ id, kind }: LogEntry): void => (kind === 'photo' ? onView(id, filterOf(view)) : onEdit(id));
  const isFiltered = view.isSearching || view.stage !== null;

  return (
    <>
      {summary && (
        <Bar edge="top" slim>
          <LogToolbar
            view={view}
            onChange={change}
            onSelect={selection ? null : () => setSelection(new Set())}
          />
        </Bar>
      )}
      <List
        key={revealed.id}
        data={rows}
        keyOf={({ key }) => key}
        renderItem={(row) => (
          <LogRowView
            row={row}
            width={width}
            query={view.query}
            format={format}
            selection={selection}
            onPress={selection ? select : open}
            onLongPress={select}
          />
        )}
        firstRows={6}
        subject={JSON.stringify(view)}
        reveal={revealed.key}
        header={
          <Stack gap="xs">
            {view.isSearching && <LogSearch view={view} onChange={change} />}
            {summary && <BuildSummary summary={summary} view={view} onChange={change} />}
            <Drafts rocketId={rocketId} onOpen={onEdit} />
          </Stack>
        }
        empty={
          isFiltered ? (
            <EmptyState
              icon="search"
              title="Nothing matches"
              text="Try other words, or another stage or kind."
            >
              <Button label="Clear search" onPress={() => change({ ...NO_SEARCH, stage: null })} />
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
        <ImportStatus rocketId={rocketId} onSort={onLabel} />
        {selection ? (
          <SelectionActions
            rocketId={rocketId}
            selection={selection}
            shown={rows.flatMap(entriesIn)}
            onChange={onChangeSelected}
            onEnd={() => setSelection(null)}
          />
        ) : (
          <PhotoButtons
            rocketId={rocketId}
            noteId={null}
            before={<Button kind="primary" icon="edit" label="Note" onPress={() => onEdit()} />}
          />
        )}
      </Bar>
    </>
  );
}

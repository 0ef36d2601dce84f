import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/buttons';
import { Choice, type Option } from '@/components/fields/Choice';
import { TextField } from '@/components/fields/TextField';
import { Fill, Row, Stack } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { LogFilter, LogSummary } from '@/services/build-log/timeline';
import { dayOf } from '@/services/dates';
import { capitalize, countOf, shorten } from '@/services/text';
import { selectDrafts } from '@/stores/build-log/selectors';
import { useAfterPaint, useAppSelector, useFormat } from '../hooks';

export interface LogView extends LogFilter {
  isGrid: boolean;
  isSearching: boolean;
}

interface Props {
  view: LogView;
  onChange: (changes: Partial<LogView>) => void;
}

/** A search never stays in force out of sight. */
export const NO_SEARCH = { isSearching: false, query: '', kind: null };

export const LogToolbar = ({
  view: { oldestFirst, isGrid, isSearching },
  onChange,
  onSelect,
}: Props & { onSelect: (() => void) | null }): ReactElement => (
  <Row gap="xs" wrap>
    <Button
      kind="plain"
      icon="order"
      label={oldestFirst ? 'Oldest first' : 'Newest first'}
      onPress={() => onChange({ oldestFirst: !oldestFirst })}
    />
    <Fill />
    <IconButton
      icon={isSearching ? 'close' : 'search'}
      label={isSearching ? 'Close search' : 'Search and filter'}
      onPress={() => onChange({ ...NO_SEARCH, isSearching: !isSearching })}
    />
    <IconButton
      icon={isGrid ? 'list' : 'grid'}
      label={isGrid ? 'Timeline' : 'Photo grid'}
      onPress={() => onChange({ isGrid: !isGrid })}
    />
    <IconButton icon="ticked" label="Select entries" disabled={!onSelect} onPress={() => onSelect?.()} />
  </Row>
);

const KINDS: Option<LogFilter['kind']>[] = [
  { value: null, label: 'All' },
  { value: 'note', label: 'Notes' },
  { value: 'photo', label: 'Photos' },
  { value: 'weigh-in', label: 'Weigh-ins' },
];

export const LogSearch = ({ view, onChange }: Props): ReactElement => (
  <Stack gap="xs">
    <TextField
      label="Search the log"
      placeholder="Notes, captions and weigh-ins"
      hideLabel
      icon="search"
      verbatim
      value={view.query}
      onChange={(query) => onChange({ query })}
    />
    {!view.isGrid && (
      <Choice
        scrolls
        hideLabel
        label="Kind"
        options={KINDS}
        value={view.kind}
        onChange={(kind) => onChange({ kind })}
      />
    )}
  </Stack>
);

/** The build at a glance. Each stage is also its filter. */
export function BuildSummary({
  summary: { from, to, notes, photos, stages },
  view,
  onChange,
}: Props & { summary: LogSummary }): ReactElement {
  const format = useFormat();
  const dates =
    format.when('date', from) + (dayOf(from) === dayOf(to) ? '' : ` to ${format.when('date', to)}`);
  const options = [
    { value: null, label: 'All stages' },
    ...stages.map(({ stage, count }) => ({ value: stage, label: `${capitalize(stage)} ${count}` })),
  ];
  return (
    <Stack gap="xs">
      <Text
        variant="note"
        testID="log-summary"
      >{`${dates} · ${countOf(notes, 'note')}, ${countOf(photos, 'photo')}`}</Text>
      {stages.length > 0 && (
        <Choice
          scrolls
          hideLabel
          label="Stage"
          options={options}
          value={view.stage}
          onChange={(stage) => onChange({ stage })}
        />
      )}
    </Stack>
  );
}

export function Drafts({
  rocketId,
  onOpen,
}: {
  rocketId: string;
  onOpen: (entryId?: string) => void;
}): ReactElement[] {
  // These lie hidden under the note that is being typed.
  const drafts = useAfterPaint(useAppSelector((state) => selectDrafts(state, rocketId)));
  return drafts.map(({ id, isNew, text }) => (
    <ListRow
      key={id}
      title={isNew ? 'Unfinished note' : 'Unsaved edit'}
      detail={shorten(text.slice(0, 200).trim().split('\n')[0], 40)}
      onPress={() => onOpen(isNew ? undefined : id)}
    />
  ));
}

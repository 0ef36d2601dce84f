import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/buttons';
import { Choice, optionsOf, type Option } from '@/components/fields/Choice';
import { TextField } from '@/components/fields/TextField';
import { Fill, Row, Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import type { LogFilter } from '@/services/build-log/timeline';
import { STAGES } from '@/services/records';

interface ToolbarProps {
  oldestFirst: boolean;
  onReverse: () => void;
  isGrid: boolean;
  onGridChange: (isGrid: boolean) => void;
  isSearching: boolean;
  onSearchingChange: (isSearching: boolean) => void;
  onSelect: () => void;
}

export const LogToolbar = ({
  oldestFirst,
  onReverse,
  isGrid,
  onGridChange,
  isSearching,
  onSearchingChange,
  onSelect,
}: ToolbarProps): ReactElement => (
  <Row gap="xs" wrap>
    <Button
      kind="plain"
      icon="order"
      label={oldestFirst ? 'Oldest first' : 'Newest first'}
      onPress={onReverse}
    />
    <Fill />
    <IconButton
      icon={isSearching ? 'close' : 'search'}
      label={isSearching ? 'Close search' : 'Search and filter'}
      onPress={() => onSearchingChange(!isSearching)}
    />
    <IconButton
      icon={isGrid ? 'list' : 'grid'}
      label={isGrid ? 'Timeline' : 'Photo grid'}
      onPress={() => onGridChange(!isGrid)}
    />
    <IconButton icon="ticked" label="Select entries" onPress={onSelect} />
  </Row>
);

export const SelectionBar = ({
  count,
  onCancel,
  onDelete,
}: {
  count: number;
  onCancel: () => void;
  onDelete: () => void;
}): ReactElement => (
  <Row>
    <IconButton icon="close" label="Stop selecting" onPress={onCancel} />
    <Fill>
      <Text variant="strong">{`${count} selected`}</Text>
    </Fill>
    <Button icon="delete" label="Delete" disabled={count === 0} onPress={onDelete} />
  </Row>
);

const KINDS: Option<LogFilter['kind']>[] = [
  { value: null, label: 'All' },
  { value: 'note', label: 'Notes' },
  { value: 'photo', label: 'Photos' },
  { value: 'weigh-in', label: 'Weigh-ins' },
];

const ANY_STAGE = [{ value: null, label: 'Any stage' }, ...optionsOf(STAGES)];

export const LogFilters = ({
  filter,
  onChange,
  withKinds,
}: {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
  withKinds: boolean;
}): ReactElement => (
  <Stack gap="xs">
    <TextField
      label="Search notes and captions"
      placeholder="Search notes and captions"
      hideLabel
      icon="search"
      verbatim
      value={filter.query}
      onChange={(query) => onChange({ ...filter, query })}
    />
    {withKinds && (
      <Choice
        scrolls
        hideLabel
        label="Kind"
        options={KINDS}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    )}
    <Choice
      scrolls
      hideLabel
      label="Stage"
      options={ANY_STAGE}
      value={filter.stage}
      onChange={(stage) => onChange({ ...filter, stage })}
    />
  </Stack>
);

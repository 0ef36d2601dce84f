import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/buttons';
import { Choice, ChoiceStrip, type Option } from '@/components/fields/Choice';
import { TextField } from '@/components/fields/TextField';
import { Fill, LAYOUT, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme';
import { summaryText, type LogSummary } from '@/services/build-log/summary';
import type { LogFilter } from '@/services/build-log/timeline';
import { capitalize } from '@/services/text';
import { useFormat } from '../hooks';

export interface LogView extends LogFilter {
  isGrid: boolean;
  isSearching: boolean;
}

interface Props {
  view: LogView;
  onChange: (changes: Partial<LogView>) => void;
}

/** A search or a filter never stays in force out of sight. */
export const NO_SEARCH = { isSearching: false, query: '', kind: null, stage: null };

/** The search field takes the place of the order, so that a small phone has room left for what it finds. */
export const LogToolbar = ({
  view: { query, oldestFirst, isGrid, isSearching },
  onChange,
  onSelect,
}: Props & { onSelect: (() => void) | null }): ReactElement => (
  <Row gap="xs" wrap>
    {isSearching ? (
      <View style={[LAYOUT.fill, { paddingVertical: SPACE.xs }]}>
        <TextField
          label="Search the log"
          placeholder="Search the log"
          hideLabel
          autoFocus
          verbatim
          value={query}
          onChange={(typed) => onChange({ query: typed })}
        />
      </View>
    ) : (
      <>
        <Button
          kind="plain"
          icon="order"
          label={oldestFirst ? 'Oldest first' : 'Newest first'}
          onPress={() => onChange({ oldestFirst: !oldestFirst })}
        />
        <Fill />
      </>
    )}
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

/** The build at a glance. Each stage is also its filter, and in a search each kind of entry is one too. */
export function BuildSummary({ summary, view, onChange }: Props & { summary: LogSummary }): ReactElement {
  const format = useFormat();
  const stages = summary.stages.map(({ stage, count }) => ({
    value: stage,
    label: `${capitalize(stage)} ${count}`,
  }));
  return (
    <>
      {!view.isSearching && (
        <Text variant="note" testID="log-summary">
          {summaryText(summary, format)}
        </Text>
      )}
      <ChoiceStrip>
        {view.isSearching && !view.isGrid && (
          <Choice
            hideLabel
            label="Kind"
            options={KINDS}
            value={view.kind}
            onChange={(kind) => onChange({ kind })}
          />
        )}
        {stages.length > 0 && (
          <Choice
            hideLabel
            label="Stage"
            options={[{ value: null, label: 'All stages' }, ...stages]}
            value={view.stage}
            onChange={(stage) => onChange({ stage })}
          />
        )}
      </ChoiceStrip>
    </>
  );
}

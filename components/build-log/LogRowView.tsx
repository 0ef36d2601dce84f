import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { inThrees, type ItemRow } from '@/services/build-log/timeline';
import { dayOf } from '@/services/dates';
import type { Stage, WallTime } from '@/services/records';
import { capitalize } from '@/services/text';
import type { Format } from '@/services/units';
import { Badge } from '../Badge';
import { Icon, type IconName } from '../Icon';
import { Fill, Row, useSurfaces } from '../layout';
import { Text } from '../Text';
import { SPACE, themedStyles } from '../theme';
import { FlightFacts } from './FlightFacts';
import { MarkedText } from './MarkedText';
import { EntryTap, TILE_GAP, Tiles, type EntryHandlers } from './Tiles';

const GUTTER = 28;
const NOTE_PADDING = SPACE.s;
const FIRST_ROW_HEIGHT = 260;
const LATER_ROW_HEIGHT = 150;

interface RailProps {
  /** One that continues the item above has none. */
  stamp?: { icon: IconName; at: WallTime; stage: Stage | null };
  format: Format;
  children: ReactNode;
}

/** Hangs an item on the timeline's rail. */
function OnRail({ stamp, format, children }: RailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.onRail, !stamp && styles.continued]}>
      {stamp && (
        <View style={styles.stamp}>
          <View style={styles.marker}>
            <Icon name={stamp.icon} color="accent" size={16} />
          </View>
          <Text variant="note">{format.when('clock', stamp.at)}</Text>
          {stamp.stage && <Badge tone="accent" text={capitalize(stamp.stage)} />}
        </View>
      )}
      {children}
    </View>
  );
}

interface Props extends EntryHandlers {
  row: ItemRow;
  width: number;
  query?: string;
}

export const LogRowView = memo(function LogRowView({
  row,
  width,
  query = '',
  ...handlers
}: Props): ReactElement {
  const styles = useStyles();
  const { sheet } = useSurfaces();
  const { format } = handlers;
  const tiles = { showsCaptions: true, query, ...handlers };

  switch (row.type) {
    case 'note':
      return (
        <OnRail stamp={{ icon: row.entry.flight ? 'rocket' : 'note', ...row.entry }} format={format}>
          <View style={sheet} testID="note">
            <EntryTap entry={row.entry} {...handlers}>
              <View style={styles.note}>
                {row.entry.flight && <FlightFacts flight={row.entry.flight} format={format} query={query} />}
                {row.entry.text !== null && (
                  <MarkedText
                    text={row.entry.text}
                    query={query}
                    numberOfLines={12}
                    style={handlers.selection && !row.entry.flight && styles.clearOfTick}
                  />
                )}
                {row.entry.text === null && !row.entry.flight && <Text color="accent">Add some words</Text>}
              </View>
            </EntryTap>
            {inThrees(row.photos).map((entries, at) => (
              <View key={entries[0].id} style={styles.notePhotos}>
                <Tiles
                  entries={entries}
                  width={width - GUTTER - 2 * NOTE_PADDING - 2}
                  day={dayOf(row.entry.at)}
                  maxHeight={at ? LATER_ROW_HEIGHT : FIRST_ROW_HEIGHT}
                  {...tiles}
                />
              </View>
            ))}
          </View>
        </OnRail>
      );
    case 'photos':
      return (
        <OnRail stamp={row.startsSitting ? { icon: 'camera', ...row.entries[0] } : undefined} format={format}>
          <Tiles
            entries={row.entries}
            width={width - GUTTER}
            maxHeight={row.startsSitting ? FIRST_ROW_HEIGHT : LATER_ROW_HEIGHT}
            {...tiles}
          />
        </OnRail>
      );
    case 'grid':
      return (
        <View style={styles.gridRow}>
          <Tiles entries={row.entries} width={width} {...tiles} showsCaptions={query !== ''} />
        </View>
      );
    case 'weigh-in':
      return (
        <OnRail stamp={{ icon: 'scale', ...row.weighIn }} format={format}>
          <Row>
            <Fill>
              <MarkedText text={row.weighIn.text} query={query} />
            </Fill>
            {row.weighIn.change !== null && <Badge text={row.weighIn.change} />}
          </Row>
        </OnRail>
      );
  }
});

const useStyles = themedStyles((colors) => ({
  onRail: {
    marginLeft: 9,
    paddingLeft: GUTTER - 10,
    paddingBottom: SPACE.m,
    gap: SPACE.xs,
    borderLeftWidth: 1,
    borderColor: colors.rule,
  },
  continued: { marginTop: TILE_GAP - SPACE.m },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, minHeight: 22 },
  marker: { position: 'absolute', left: 2 - GUTTER, paddingVertical: 3, backgroundColor: colors.page },
  note: { padding: SPACE.m, gap: SPACE.s },
  notePhotos: { paddingHorizontal: NOTE_PADDING, paddingBottom: NOTE_PADDING },
  clearOfTick: { marginRight: 40 },
  gridRow: { paddingTop: TILE_GAP },
}));

import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { thumbnailOf } from '@/services/build-log/photos';
import { GRID_COLUMNS, type LogRow } from '@/services/build-log/timeline';
import type { LogEntry, Stage, WallTime } from '@/services/records';
import { capitalize } from '@/services/text';
import type { Format } from '@/services/units';
import { Badge } from '../Badge';
import { Tap } from '../buttons';
import { Icon, type IconName } from '../Icon';
import { Fill, Row, useSurfaces } from '../layout';
import { Text } from '../Text';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { StoredPhoto } from './StoredPhoto';

const GUTTER = 28;
const TILE_GAP = 4;
const MAX_LONE_PHOTO_WIDTH = 420;

interface Shared {
  format: Format;
  /** Null unless entries are being selected. */
  selection: ReadonlySet<string> | null;
  onPress: (entry: LogEntry) => void;
  onLongPress: (entry: LogEntry) => void;
}

function Entry({
  entry,
  spoken,
  children,
  selection,
  onPress,
  onLongPress,
}: Shared & { entry: LogEntry; spoken?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const selected = selection?.has(entry.id);
  return (
    <Tap
      role={selection ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={spoken}
      onPress={() => onPress(entry)}
      onLongPress={() => onLongPress(entry)}
      testID={`entry:${entry.kind}`}
    >
      {children}
      {selection && (
        <View style={[styles.tick, selected && styles.ticked]}>
          {selected && <Icon name="check" color="onAccent" size={18} />}
        </View>
      )}
    </Tap>
  );
}

function Tiles({
  entries,
  width,
  height,
  captions,
  ...shared
}: Shared & { entries: LogEntry[]; width: number; height: number; captions: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {entries.map((entry) => (
        <Entry
          key={entry.id}
          entry={entry}
          spoken={`Photo: ${entry.text ?? shared.format.when('date', entry.at)}`}
          {...shared}
        >
          <View style={styles.tile}>
            <StoredPhoto
              name={thumbnailOf(entry.photoUri ?? '')}
              description={entry.text ?? 'Build photo'}
              width={width}
              height={height}
            />
          </View>
          {captions && entry.text ? (
            <Text variant="note" color="ink" numberOfLines={3} style={[styles.caption, { width }]}>
              {entry.text}
            </Text>
          ) : null}
        </Entry>
      ))}
    </View>
  );
}

/** Hangs an item on the timeline's rail. One that continues the item above has no stamp. */
function OnRail({
  stamp,
  format,
  children,
}: {
  stamp?: { icon: IconName; at: WallTime; stage?: Stage | null };
  format: Format;
  children: ReactNode;
}): ReactElement {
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

export const LogRowView = memo(function LogRowView({
  row,
  width,
  ...shared
}: Shared & { row: LogRow; width: number }): ReactElement {
  const styles = useStyles();
  const { sheet } = useSurfaces();
  const { format } = shared;
  const tileSide = (room: number, columns: number): number =>
    Math.floor((room - (columns - 1) * TILE_GAP) / columns);

  switch (row.type) {
    case 'day':
      return (
        <Text variant="strong" role="heading" style={styles.day}>
          {format.when('day', row.at)}
        </Text>
      );
    case 'note':
      return (
        <OnRail stamp={{ icon: 'note', ...row.entry }} format={format}>
          <Entry entry={row.entry} {...shared}>
            <View style={[sheet, styles.note, shared.selection && styles.clearOfTick]}>
              <Text numberOfLines={12}>{row.entry.text}</Text>
            </View>
          </Entry>
        </OnRail>
      );
    case 'photos': {
      const { entries, startsSitting } = row;
      const side = Math.min(
        MAX_LONE_PHOTO_WIDTH,
        tileSide(width - GUTTER, startsSitting ? entries.length : GRID_COLUMNS),
      );
      const isLone = startsSitting && entries.length === 1;
      return (
        <OnRail stamp={startsSitting ? { icon: 'camera', ...entries[0] } : undefined} format={format}>
          <Tiles
            entries={entries}
            width={side}
            height={isLone ? Math.round(side * 0.62) : side}
            captions
            {...shared}
          />
        </OnRail>
      );
    }
    case 'grid':
      return (
        <View style={styles.gridRow}>
          <Tiles
            entries={row.entries}
            width={tileSide(width, GRID_COLUMNS)}
            height={tileSide(width, GRID_COLUMNS)}
            captions={false}
            {...shared}
          />
        </View>
      );
    case 'weigh-in': {
      const { componentName, massG, previousMassG, at } = row.weighIn;
      return (
        <OnRail stamp={{ icon: 'scale', at }} format={format}>
          <Row>
            <Fill>
              <Text>{`${componentName} weighed ${format.show('mass', massG)}`}</Text>
            </Fill>
            <Badge text={format.change('mass', massG - previousMassG)} />
          </Row>
        </OnRail>
      );
    }
  }
});

const useStyles = themedStyles((colors) => ({
  day: { paddingTop: SPACE.m, paddingBottom: SPACE.s },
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
  note: { padding: SPACE.m },
  clearOfTick: { paddingRight: 40 },
  tiles: { flexDirection: 'row', gap: TILE_GAP },
  tile: { borderRadius: RADIUS, overflow: 'hidden' },
  caption: { paddingTop: SPACE.xs, paddingRight: SPACE.xs },
  gridRow: { paddingTop: TILE_GAP },
  tick: {
    position: 'absolute',
    top: SPACE.s,
    right: SPACE.s,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.sheet,
  },
  ticked: { backgroundColor: colors.accent },
}));

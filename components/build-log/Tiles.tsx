import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { thumbnailOf, tileAspectOf } from '@/services/build-log/photos';
import { GRID_COLUMNS } from '@/services/build-log/timeline';
import type { LogEntry } from '@/services/records';
import type { Format } from '@/services/units';
import { Tap } from '../buttons';
import { Icon } from '../Icon';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { MarkedText } from './MarkedText';
import { StoredPhoto } from './StoredPhoto';

export const TILE_GAP = 4;

export interface EntryHandlers {
  format: Format;
  /** Null unless entries are being selected. */
  selection: ReadonlySet<string> | null;
  onPress: (entry: LogEntry) => void;
  onLongPress?: (entry: LogEntry) => void;
}

/** Opens an entry; or, while selecting, ticks it. */
export function EntryTap({
  entry,
  spoken,
  children,
  selection,
  onPress,
  onLongPress,
}: EntryHandlers & { entry: LogEntry; spoken?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const selected = selection?.has(entry.id);
  return (
    <Tap
      role={selection ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={spoken}
      onPress={() => onPress(entry)}
      onLongPress={onLongPress && (() => onLongPress(entry))}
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

interface Props extends EntryHandlers {
  entries: readonly LogEntry[];
  width: number;
  /** Each photo then keeps its own shape, all at one height. Left out, they stand in a grid's squares. */
  maxHeight?: number;
  captionOf?: (entry: LogEntry) => string | null;
  query?: string;
}

/** One row of photos, each shown whole. */
export function Tiles({
  entries,
  width,
  maxHeight,
  captionOf,
  query = '',
  ...handlers
}: Props): ReactElement {
  const styles = useStyles();
  const aspects = maxHeight
    ? entries.map(({ photoSize }) => tileAspectOf(photoSize))
    : Array<number>(GRID_COLUMNS).fill(1);
  const room = width - (aspects.length - 1) * TILE_GAP;
  const fitting = room / aspects.reduce((sum, aspect) => sum + aspect);
  const height = Math.min(maxHeight ?? Infinity, fitting);
  return (
    <View style={styles.tiles}>
      {entries.map((entry, at) => {
        const tileWidth = Math.floor(aspects[at] * height);
        const caption = captionOf?.(entry);
        return (
          <EntryTap
            key={entry.id}
            entry={entry}
            spoken={`Photo: ${entry.text ?? handlers.format.when('date', entry.at)}`}
            {...handlers}
          >
            <View style={[styles.tile, { width: tileWidth }]}>
              <StoredPhoto
                name={thumbnailOf(entry.photoUri ?? '')}
                description={entry.text ?? 'Build photo'}
                width={tileWidth}
                height={height}
              />
            </View>
            {caption ? (
              <MarkedText
                text={caption}
                query={query}
                variant="note"
                color="ink"
                numberOfLines={3}
                style={[styles.caption, { width: tileWidth }]}
              />
            ) : null}
          </EntryTap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: TILE_GAP },
  tile: { borderRadius: RADIUS, overflow: 'hidden' },
  caption: { paddingTop: SPACE.xs, paddingRight: SPACE.xs },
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

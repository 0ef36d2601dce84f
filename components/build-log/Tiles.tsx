import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { thumbnailOf, tileAspectOf } from '@/services/build-log/photos';
import { GRID_COLUMNS } from '@/services/build-log/timeline';
import { dayOf } from '@/services/dates';
import type { LogEntry, PhotoEntry } from '@/services/records';
import type { Format } from '@/services/units';
import { Tap } from '../buttons';
import { Text } from '../Text';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { MarkedText } from './MarkedText';
import { StoredPhoto } from './StoredPhoto';
import { Tick } from './Tick';

export const TILE_GAP = 4;

export interface EntryHandlers {
  format: Format;
  /** Null unless entries are being selected. */
  selection: ReadonlySet<string> | null;
  onPress: (entry: LogEntry) => void;
  onLongPress?: (entry: LogEntry) => void;
  /** A few words across the foot of a photo. */
  markOf?: (photo: PhotoEntry) => string | null;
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
      {selected !== undefined && <Tick isOn={selected} style={styles.tick} />}
    </Tap>
  );
}

interface Props extends EntryHandlers {
  entries: readonly PhotoEntry[];
  width: number;
  /** Each photo then keeps its own shape, all at one height. Left out, they stand in a grid's squares. */
  maxHeight?: number;
  showsCaptions?: boolean;
  query?: string;
  /** The day that they are shown on. A photo of another day says which. */
  day?: string;
}

/** One row of photos, each shown whole. */
export function Tiles({
  entries,
  width,
  maxHeight,
  showsCaptions,
  query = '',
  day,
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
        const caption = showsCaptions && entry.text;
        const mark = handlers.markOf?.(entry);
        return (
          <EntryTap
            key={entry.id}
            entry={entry}
            spoken={`Photo: ${entry.text ?? handlers.format.when('date', entry.at)}${mark ? `. ${mark}` : ''}`}
            {...handlers}
          >
            <View style={[styles.tile, { width: tileWidth }]}>
              <StoredPhoto
                name={thumbnailOf(entry.photoUri)}
                description={entry.text ?? 'Build photo'}
                width={tileWidth}
                height={height}
              />
              {mark ? (
                <Text variant="label" color="onAccent" style={styles.mark}>
                  {mark}
                </Text>
              ) : null}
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
            {day !== undefined && dayOf(entry.at) !== day && (
              <Text variant="note" style={{ width: tileWidth }}>
                {handlers.format.when('date', entry.at)}
              </Text>
            )}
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
  tick: { position: 'absolute', top: SPACE.s, right: SPACE.s },
  mark: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: 2,
    textAlign: 'center',
    backgroundColor: colors.accent,
  },
}));

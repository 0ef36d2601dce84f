import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { LAYOUT } from './layout';
import { RowLayout } from './row-layout';
import { SCROLLING } from './Screen';
import { SPACE } from './theme';

interface Props<T> {
  data: readonly T[];
  keyOf: (item: T, index: number) => string;
  renderItem: (item: T) => ReactElement;
  header?: ReactElement | false;
  empty?: ReactElement | false;
  /** About as many rows as fill a phone's screen. */
  firstRows?: number;
  /** Names what is listed. When it changes, the list returns to its top. */
  subject?: string;
  /** The key of a row that was just added, to be brought into view. */
  reveal?: string | null;
  /** What was added to that row, so that a row which gains something more is brought into view again. */
  revealFor?: string | null;
}

const SETTLE_MS = 400;

/** A screen's scrolling part, for any number of rows: only those near the screen are mounted. */
export function List<T>({
  data,
  keyOf,
  renderItem,
  header,
  empty,
  firstRows = 10,
  subject,
  reveal,
  revealFor,
}: Props<T>): ReactElement {
  const list = useRef<FlatList<T>>(null);
  const [layout] = useState(() => new RowLayout());
  const listed = useRef(subject);
  const isShown = useRef(false);
  // A far row's place is a guess until the rows around it are measured, so the list follows it until then.
  const followUntil = useRef(0);

  const follow = (): void => {
    if (performance.now() > followUntil.current) return;
    const index = data.findIndex((item, at) => keyOf(item, at) === reveal);
    if (index >= 0) list.current?.scrollToIndex({ index, viewOffset: 48, animated: false });
    // A browser cannot scroll a screen that lies under another, such as the form that added the row.
    if (isShown.current) followUntil.current = performance.now() + SETTLE_MS;
  };
  const startFollowing = useEffectEvent(() => {
    followUntil.current = Infinity;
    follow();
  });
  useEffect(() => {
    // A new list is at its top already, and scrolling would make a browser lay it out twice.
    if (subject !== listed.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    listed.current = subject;
  }, [subject]);
  useEffect(() => void (reveal && startFollowing()), [reveal, revealFor]);

  const measuring =
    (record: (height: number) => void) =>
    ({ nativeEvent: { layout: size } }: LayoutChangeEvent): void => {
      if (size.width === 0) return;
      record(size.height);
      follow();
    };

  return (
    <FlatList
      {...SCROLLING}
      ref={list}
      data={data}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View onLayout={measuring((height) => layout.measure(keyOf(item, index), height))}>
          {renderItem(item)}
        </View>
      )}
      getItemLayout={(rows, index) => layout.placeOf(rows ?? data, keyOf, index)}
      ListHeaderComponent={
        <View onLayout={measuring((height) => layout.startAt(height))} style={styles.top}>
          {header && <View style={styles.header}>{header}</View>}
        </View>
      }
      ListEmptyComponent={empty || null}
      onLayout={({ nativeEvent }) => {
        isShown.current = nativeEvent.layout.width > 0;
        follow();
      }}
      onTouchStart={() => (followUntil.current = 0)}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={20}
      windowSize={5}
      style={LAYOUT.fill}
      contentContainerStyle={[LAYOUT.column, styles.list]}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACE.xl },
  top: { paddingTop: SPACE.xs },
  header: { paddingVertical: SPACE.s, gap: SPACE.s },
});

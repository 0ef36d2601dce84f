import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from './buttons';
import { LAYOUT } from './layout';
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
}

// Rows have no height until they are mounted, so a list cannot jump further than this. It starts there instead.
const MAX_JUMP_ROWS = 30;
const RETRY_MS = 30;

function Rows<T>({
  data,
  keyOf,
  renderItem,
  header,
  empty,
  firstRows = 10,
  subject,
  reveal,
}: Props<T>): ReactElement {
  const list = useRef<FlatList<T>>(null);
  const indexOfRevealed = (): number =>
    reveal ? data.findIndex((item, at) => keyOf(item, at) === reveal) : -1;
  const [target] = useState(indexOfRevealed);
  const [skip, setSkip] = useState({ subject, rows: target > MAX_JUMP_ROWS ? target - 1 : 0 });
  if (skip.subject !== subject) setSkip({ subject, rows: 0 });
  const skipped = Math.min(skip.rows, Math.max(0, data.length - 1));
  const isRevealed = useRef(target < 0);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  useEffect(() => () => clearTimeout(retry.current), []);
  const scrollToRevealed = (): void => {
    const index = indexOfRevealed() - skipped;
    isRevealed.current = true;
    if (index >= 0) list.current?.scrollToIndex({ index, viewOffset: 48, animated: false });
  };
  const scrollSoon = (): void => {
    clearTimeout(retry.current);
    retry.current = setTimeout(scrollToRevealed, RETRY_MS);
  };

  return (
    <FlatList
      {...SCROLLING}
      ref={list}
      data={skipped ? data.slice(skipped) : data}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        header || skipped ? (
          <View style={styles.header}>
            {header}
            {skipped > 0 && (
              <Button icon="up" label="Show from the top" onPress={() => setSkip({ subject, rows: 0 })} />
            )}
          </View>
        ) : null
      }
      ListEmptyComponent={empty || null}
      onContentSizeChange={(_, height) => height > 0 && !isRevealed.current && scrollSoon()}
      onScrollToIndexFailed={scrollSoon}
      initialNumToRender={Math.max(0, target > MAX_JUMP_ROWS ? 0 : target) + firstRows}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={20}
      windowSize={5}
      style={LAYOUT.fill}
      contentContainerStyle={[LAYOUT.column, styles.list]}
    />
  );
}

/** A screen's scrolling part, for any number of rows: only those near the screen are mounted. */
export const List = <T,>(props: Props<T>): ReactElement => <Rows key={props.reveal} {...props} />;

const styles = StyleSheet.create({
  list: { paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  header: { paddingVertical: SPACE.s, gap: SPACE.s },
});

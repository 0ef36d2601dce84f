import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Tap } from './buttons';
import { Icon } from './Icon';
import { LAYOUT } from './layout';
import { RowLayout } from './row-layout';
import { SPACE, useColors } from './theme';

interface Props<T> {
  items: T[];
  /** Each row includes one `DragHandle`. */
  renderItem: (item: T) => ReactElement;
  /** Also when a row is let go where it was. */
  onDrop: (from: number, to: number) => void;
  /** The row that is marked, and kept in view as it moves. */
  chosenId: string | null;
  header: ReactNode;
  footer: ReactNode;
}

// A row that can be dragged is slow to mount, so they come a few to a frame.
const ROWS_AT_ONCE = 4;

const idOf = ({ id }: { id: string }): string => id;

/** A screen's scrolling part, whose rows are dragged by their handles. It scrolls along near the edges. */
export function DragList<T extends { id: string }>({
  items,
  renderItem,
  onDrop,
  chosenId,
  header,
  footer,
}: Props<T>): ReactElement {
  const { page, accentWash } = useColors();
  const scrollable = useAnimatedRef<Animated.ScrollView>();
  const [layout] = useState(() => new RowLayout());
  const view = useRef({ top: 0, height: 0 });
  const chosenAt = items.findIndex(({ id }) => id === chosenId);

  const [mounted, setMounted] = useState(Math.max(ROWS_AT_ONCE, chosenAt + 1));
  const hasMore = mounted < items.length;
  useEffect(() => {
    if (!hasMore) return;
    const frame = requestAnimationFrame(() => setMounted(mounted + ROWS_AT_ONCE));
    return () => cancelAnimationFrame(frame);
  }, [mounted, hasMore]);

  const showChosen = (): void => {
    if (chosenAt < 0) return;
    const { offset, length } = layout.placeOf(items, idOf, chosenAt);
    const { top, height } = view.current;
    const y = Math.min(offset, Math.max(top, offset + length - height));
    if (y !== top) scrollable.current?.scrollTo({ y, animated: false });
  };
  const followChosen = useEffectEvent(showChosen);
  useEffect(() => followChosen(), [chosenAt]);

  return (
    <Animated.ScrollView
      ref={scrollable}
      style={LAYOUT.fill}
      onLayout={({ nativeEvent }) => (view.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onContentSizeChange={showChosen}
      contentContainerStyle={[LAYOUT.column, styles.content]}
    >
      <View style={styles.header} onLayout={({ nativeEvent }) => layout.startAt(nativeEvent.layout.height)}>
        {header}
      </View>
      <Sortable.Grid
        data={items.slice(0, mounted)}
        renderItem={({ item }) => (
          <View
            style={{ backgroundColor: item.id === chosenId ? accentWash : page }}
            onLayout={({ nativeEvent }) => layout.measure(item.id, nativeEvent.layout.height)}
          >
            {renderItem(item)}
          </View>
        )}
        onDragEnd={({ fromIndex, toIndex }) => onDrop(fromIndex, toIndex)}
        scrollableRef={scrollable}
        customHandle
        dragActivationDelay={0}
        // A touch on the handle is always a drag, however quickly it moves off.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
      />
      {footer}
    </Animated.ScrollView>
  );
}

/** A touch on it is a drag, however short. `onPress` is for a keyboard or a screen reader. */
export const DragHandle = ({ label, onPress }: { label: string; onPress: () => void }): ReactElement => (
  <Sortable.Handle>
    <Tap repeats aria-label={label} onPress={onPress} style={styles.handle} testID="drag-handle">
      <Icon name="grip" color="faint" />
    </Tap>
  </Sortable.Handle>
);

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.l },
  header: { paddingVertical: SPACE.l },
  handle: { alignItems: 'center', justifyContent: 'center' },
});

import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Icon } from './Icon';
import { LAYOUT } from './layout';
import { SPACE, TARGET, useColors } from './theme';

interface Props<T> {
  items: T[];
  /** Each row includes one `DragHandle`. */
  renderItem: (item: T, index: number) => ReactElement;
  onMove: (from: number, to: number) => void;
  header: ReactNode;
  footer: ReactNode;
  /** For when the last row is the one to see. */
  startsAtEnd: boolean;
}

/** A screen's scrolling part, whose rows are dragged by their handles. It scrolls along near the edges. */
export function DragList<T extends { id: string }>({
  items,
  renderItem,
  onMove,
  header,
  footer,
  startsAtEnd,
}: Props<T>): ReactElement {
  const scrollable = useAnimatedRef<Animated.ScrollView>();
  const isTouched = useRef(false);
  const { page } = useColors();
  return (
    <Animated.ScrollView
      ref={scrollable}
      style={LAYOUT.fill}
      // The rows take a moment to measure themselves, so this follows them until the user takes over.
      onContentSizeChange={() =>
        startsAtEnd && !isTouched.current && scrollable.current?.scrollToEnd({ animated: false })
      }
      onPointerDown={() => (isTouched.current = true)}
      onTouchStart={() => (isTouched.current = true)}
      contentContainerStyle={[LAYOUT.column, styles.content]}
    >
      {header}
      <Sortable.Grid
        data={items}
        renderItem={({ item, index }) => (
          <View style={{ backgroundColor: page }}>{renderItem(item, index)}</View>
        )}
        onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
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

export const DragHandle = (): ReactElement => (
  <Sortable.Handle>
    <View style={styles.handle} testID="drag-handle">
      <Icon name="grip" color="faint" />
    </View>
  </Sortable.Handle>
);

const styles = StyleSheet.create({
  content: { paddingVertical: SPACE.l, gap: SPACE.l },
  handle: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});

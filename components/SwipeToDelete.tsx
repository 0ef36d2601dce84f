import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Tap } from './buttons';
import { DeleteAction, type SwipeToDeleteProps } from './swipe';
import { useColors } from './theme';

export function SwipeToDelete({ label, onPress, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // A swipe can end in a press as well.
  const isSwiping = useRef(false);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onDelete();
      }}
      renderRightActions={() => <DeleteAction />}
    >
      <View style={{ backgroundColor: useColors().page }}>
        <Tap aria-label={label} onPress={() => isSwiping.current || onPress()}>
          {children}
        </Tap>
      </View>
    </Swipeable>
  );
}

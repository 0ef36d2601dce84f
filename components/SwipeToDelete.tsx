import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Tap } from './buttons';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';

interface Props {
  label: string;
  onPress: () => void;
  /** Called when a swipe has gone far enough. It should ask before deleting. */
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ label, onPress, onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse swipe ends in a press as well.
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
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="delete" color="unstable" />
          <Text variant="label" color="unstable">
            Delete
          </Text>
        </View>
      )}
    >
      <View style={styles.cover}>
        <Tap aria-label={label} onPress={() => isSwiping.current || onPress()}>
          {children}
        </Tap>
      </View>
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { backgroundColor: colors.page },
  action: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS,
    backgroundColor: colors.unstableWash,
  },
}));

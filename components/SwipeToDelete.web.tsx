// The first screen is drawn before the gesture library loads. Its Swipeable would then have to mount each card
// again, and lose a tap that had begun, so here the gesture is laid over the card.
import { useContext, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from './buttons';
import { ACTION_WIDTH, DeleteAction, SwipeSensorContext, type SwipeToDeleteProps } from './swipe';
import { useColors } from './theme';

export function SwipeToDelete({ label, onPress, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const Sensor = useContext(SwipeSensorContext);
  const { page } = useColors();
  const [uncovered, setUncovered] = useState(0);
  // A mouse swipe ends in a press as well.
  const hasSwiped = useRef(false);
  const follow = (distance: number): void => {
    hasSwiped.current = true;
    setUncovered(Math.min(Math.max(distance, 0), ACTION_WIDTH));
  };
  const release = (distance: number): void => {
    setUncovered(0);
    setTimeout(() => (hasSwiped.current = false));
    if (distance > ACTION_WIDTH / 2) onDelete();
  };
  return (
    <View style={styles.frame}>
      {uncovered > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.behind]}>
          <DeleteAction />
        </View>
      )}
      <View style={{ backgroundColor: page, right: uncovered }}>
        <Tap aria-label={label} onPress={() => hasSwiped.current || onPress()}>
          {children}
          {/* eslint-disable-next-line react-hooks/static-components -- It is made once, and only arrives late. */}
          {Sensor && <Sensor onMove={follow} onRelease={release} />}
        </Tap>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  behind: { flexDirection: 'row', justifyContent: 'flex-end' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SwipeSensorProps } from './swipe';

// A shorter movement is a tap.
const SLACK = 10;

/** Covers its parent, and reports swipes across it. Taps and scrolling pass through. */
export function SwipeSensor({ onMove, onRelease }: SwipeSensorProps): ReactElement {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLACK, SLACK])
    .onUpdate(({ translationX }) => onMove(-translationX))
    .onEnd(({ translationX }, wasLetGo) => onRelease(wasLetGo ? -translationX : 0));
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill} testID="swipe-sensor" />
    </GestureDetector>
  );
}

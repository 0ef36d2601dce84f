import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  cornerShapes,
  frameAround,
  nearestCorner,
  pointOf,
  type FinFrame,
} from '@/services/diagram/corner-drawing';
import type { Point } from '@/services/diagram/shapes';
import type { Corner } from '@/services/records';
import { useSheetWidth } from '../layout';
import { TARGET } from '../theme';
import { GraphPaper } from './GraphPaper';
import { Shapes } from './Shapes';

interface Props {
  corners: readonly Corner[];
  selected: number;
  faulty?: number;
  onSelect: (at: number) => void;
  /** `mmPerPixel` says how finely a finger can place it. */
  onDrag: (at: number, to: Corner, mmPerPixel: number) => void;
}

/** Where a touch takes hold of a corner. Corners that stand close together share one. */
function gripsOf(frame: FinFrame, corners: readonly Corner[]): Point[] {
  const grips: Point[] = [];
  for (const [x, y] of corners.slice(1).map((corner) => pointOf(frame, corner)))
    if (!grips.some(([px, py]) => Math.hypot(px - x, py - y) < TARGET / 3)) grips.push([x, y]);
  return grips;
}

const Grip = memo(function Grip(place: { left: number; top: number }): ReactElement {
  return <View testID="corner-grip" collapsable={false} style={[styles.grip, place]} />;
});

const within = (value: number, most: number): number => Math.min(Math.max(value, 0), most);

/** A fin whose corners can be dragged. Anywhere else on it, the page scrolls. */
export function CornerPad({ corners, selected, faulty, onSelect, onDrag }: Props): ReactElement {
  const width = useSheetWidth();
  const height = Math.round(Math.min(300, useWindowDimensions().height * 0.27));
  // The scale and the grips hold still under the finger.
  const [held, setHeld] = useState<{
    at: number;
    frame: FinFrame;
    corners: readonly Corner[];
    touch: Point;
  } | null>(null);
  const frame = held?.frame ?? frameAround(corners, width, height);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(3)
    .onBegin(({ x, y }) => {
      const at = nearestCorner(frame, corners, [x, y]);
      setHeld({ at, frame, corners, touch: [x, y] });
      onSelect(at);
    })
    .onUpdate(({ x, y }) => {
      if (!held) return;
      const { origin, pixelsPerMm } = held.frame;
      const [fromX, fromY] = pointOf(held.frame, held.corners[held.at]);
      const [toX, toY] = [
        within(fromX + x - held.touch[0], width),
        within(fromY + y - held.touch[1], height),
      ];
      onDrag(
        held.at,
        { x: (toX - origin[0]) / pixelsPerMm, y: (origin[1] - toY) / pixelsPerMm },
        1 / pixelsPerMm,
      );
    })
    .onFinalize(() => setHeld(null));

  return (
    <View testID="corner-pad">
      <GraphPaper
        width={width}
        height={height}
        summary={`The fin’s outline of ${corners.length} corners, with corner ${selected + 1} marked.`}
      >
        <Shapes shapes={cornerShapes(frame, corners, selected, faulty)} />
      </GraphPaper>
      <GestureDetector gesture={drag}>
        <View aria-hidden collapsable={false} style={styles.grips}>
          {gripsOf(frame, held?.corners ?? corners).map(([left, top], at) => (
            <Grip key={at} left={Math.round(left)} top={Math.round(top)} />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  grips: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  grip: { position: 'absolute', width: TARGET, height: TARGET, margin: -TARGET / 2 },
});

import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Geometry } from '@/services/airframe';
import type { Spot } from '@/services/airframe/dimensions';
import {
  cornerShapes,
  cornerSpotsOf,
  frameAround,
  nearestCorner,
  pointOf,
  spotAt,
  type FinFrame,
} from '@/services/diagram/corner-drawing';
import type { Point } from '@/services/diagram/shapes';
import { useSheetWidth } from '../layout';
import { TARGET } from '../theme';
import { GraphPaper } from './GraphPaper';
import { Shapes } from './Shapes';

interface Props {
  /** The fin is its first set. */
  geometry: Geometry;
  selected: number;
  faulty?: number;
  onSelect: (at: number) => void;
  /** `mmPerPixel` says how finely a finger can place it. */
  onDrag: (at: number, to: Spot, mmPerPixel: number) => void;
}

/** Where a touch takes hold of a corner. Corners that stand close together share one. */
function gripsOf(frame: FinFrame, corners: readonly Spot[]): Point[] {
  const grips: Point[] = [];
  for (const [x, y] of corners.map((corner) => pointOf(frame, corner)))
    if (!grips.some(([px, py]) => Math.hypot(px - x, py - y) < TARGET / 3)) grips.push([x, y]);
  return grips;
}

const Grip = memo(function Grip(place: { left: number; top: number }): ReactElement {
  return <View testID="corner-grip" collapsable={false} style={[styles.grip, place]} />;
});

const within = (value: number, most: number): number => Math.min(Math.max(value, 0), most);

/** A fin whose corners can be dragged. Anywhere else on it, the page scrolls. */
export function CornerPad({ geometry, selected, faulty, onSelect, onDrag }: Props): ReactElement {
  const corners = cornerSpotsOf(geometry.finSets[0]);
  const width = useSheetWidth();
  const height = Math.round(Math.min(300, useWindowDimensions().height * 0.27));
  // The scale and the grips hold still under the finger.
  const [held, setHeld] = useState<{
    at: number;
    frame: FinFrame;
    corners: readonly Spot[];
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
      const [fromX, fromY] = pointOf(held.frame, held.corners[held.at]);
      const to: Point = [within(fromX + x - held.touch[0], width), within(fromY + y - held.touch[1], height)];
      onDrag(held.at, spotAt(held.frame, to), 1 / held.frame.pixelsPerMm);
    })
    .onFinalize(() => setHeld(null));

  return (
    <View testID="corner-pad">
      <GraphPaper
        width={width}
        height={height}
        summary={`The fin’s outline of ${corners.length} corners, with corner ${selected + 1} marked.`}
      >
        <Shapes shapes={cornerShapes(frame, geometry, selected, faulty)} />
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

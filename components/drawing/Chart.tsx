import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import {
  boundsOf,
  cursorShapes,
  layOutAxes,
  markShapes,
  thinned,
  valueAt,
  type ChartAxes,
  type ChartBounds,
  type ChartMark,
  type ChartPoint,
} from '@/services/diagram/chart';
import type { Format, Quantity } from '@/services/units';
import { Fill, Row, Stack, useSheetWidth } from '../layout';
import { Text } from '../Text';
import { GraphPaper } from './GraphPaper';
import { Shapes } from './Shapes';

const HEIGHT = 196;

interface Props {
  name: string;
  quantity: Quantity;
  /** In stored units, against seconds. */
  points: readonly ChartPoint[];
  marks: readonly ChartMark[];
  format: Format;
}

// Victory's own path hands a browser props that only a phone knows.
const Stroke = ({ d = '' }: { d?: string }): ReactElement => (
  <Shapes shapes={[{ kind: 'path', d, stroke: 'highlight', width: 2.2 }]} />
);

/** A hook of its own, so that the compiler keeps the axes for as long as these plain numbers stay the same. */
function useAxes({ lastS, lowest, highest }: ChartBounds, hasMarks: boolean, format: Format): ChartAxes {
  const width = useSheetWidth();
  return layOutAxes({ lastS, lowest, highest }, [width, HEIGHT], hasMarks, format.fixed);
}

/** A value against time. Victory draws the curve; its chart and axis components take more than a frame. */
export function Chart({ name, quantity, points, marks, format }: Props): ReactElement {
  const width = useSheetWidth();
  const { size, symbol } = format.unit(quantity);
  const [touchedS, setTouchedS] = useState<number | null>(null);

  const line = thinned(points, width).map(({ t, value }) => ({ t, value: value / size }));
  const axes = useAxes(boundsOf(line, width), marks.length > 0, format);
  const peak = line.reduce((highest, point) => (point.value > highest.value ? point : highest));
  const events = marks.map((mark) => ` ${mark.name} at ${format.show('time', mark.t)}.`).join('');
  const summary = `${name} against time. Peaks at ${format.show(quantity, valueAt(points, peak.t))} after ${format.show('time', peak.t)}.${events}`;

  const endS = points[points.length - 1].t;
  const cursorS = touchedS !== null && touchedS <= endS ? touchedS : null;
  const follow = (event: GestureResponderEvent): void =>
    setTouchedS(Math.min(endS, Math.max(0, axes.scale.x.invert(event.nativeEvent.locationX))));

  return (
    <Stack gap="xs" testID={`chart:${name}`}>
      <Row>
        <Fill>
          <Text variant="strong">{`${name} (${symbol})`}</Text>
        </Fill>
        <Text variant={cursorS === null ? 'note' : 'strong'} testID="readout">
          {cursorS === null
            ? 'Touch to read'
            : `${format.show('time', cursorS, 2)} · ${format.show(quantity, valueAt(points, cursorS))}`}
        </Text>
      </Row>
      <View onStartShouldSetResponder={() => true} onResponderGrant={follow} onResponderMove={follow}>
        <GraphPaper width={width} height={HEIGHT} summary={summary} blank>
          <Shapes shapes={axes.shapes} />
          <Curve
            data={line.map(({ t, value }) => ({ _x: t, _y: value }))}
            scale={axes.scale}
            interpolation="linear"
            pathComponent={<Stroke />}
          />
          <Shapes shapes={markShapes(axes, line, marks)} />
          {cursorS !== null && <Shapes shapes={cursorShapes(axes, line, cursorS)} />}
        </GraphPaper>
      </View>
    </Stack>
  );
}

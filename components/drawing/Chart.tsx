import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { layOutChart, valueAt, type ChartMark, type ChartPoint } from '@/services/diagram/chart';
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

/** A value against time. Victory draws the curve; its chart and axis components take more than a frame. */
export function Chart({ name, quantity, points, marks, format }: Props): ReactElement {
  const width = useSheetWidth();
  const { size, symbol } = format.unit(quantity);
  const [touchedS, setTouchedS] = useState<number | null>(null);

  const peak = points.reduce((highest, point) => (point.value > highest.value ? point : highest));
  const events = marks.map((mark) => ` ${mark.name} at ${format.show('time', mark.t)}.`).join('');
  const summary = `${name} against time. Peaks at ${format.show(quantity, peak.value)} after ${format.show('time', peak.t)}.${events}`;
  const layout = layOutChart(
    points.map(({ t, value }) => ({ t, value: value / size })),
    marks,
    [width, HEIGHT],
    format.fixed,
  );

  const cursorS = touchedS !== null && touchedS <= points[points.length - 1].t ? touchedS : null;
  const follow = (event: GestureResponderEvent): void =>
    setTouchedS(layout.timeAt(event.nativeEvent.locationX));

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
          <Shapes shapes={layout.axes} />
          <Curve
            data={layout.line.map(({ t, value }) => ({ _x: t, _y: value }))}
            scale={layout.scale}
            interpolation="linear"
            pathComponent={<Stroke />}
          />
          <Shapes shapes={layout.marks} />
          {cursorS !== null && <Shapes shapes={layout.cursorAt(cursorS)} />}
        </GraphPaper>
      </View>
    </Stack>
  );
}

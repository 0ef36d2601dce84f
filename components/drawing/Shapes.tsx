import { memo, type ReactElement } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';
import type { Ink, Shape } from '@/services/diagram/shapes';
import { FONT, useColors, type ColorName } from '../theme';

const INKS: Record<Exclude<Ink, 'band'>, ColorName> = {
  line: 'ink',
  faint: 'faint',
  paper: 'sheet',
  fin: 'fin',
  motor: 'motor',
  cg: 'cg',
  cp: 'cp',
  highlight: 'accent',
  stable: 'stableBand',
  marginal: 'marginalBand',
  unstable: 'unstableBand',
};

type Painted = Omit<Extract<Shape, { kind: 'path' }>, 'fill' | 'stroke'> & { fill: string; stroke: string };

// Memoized on plain values, so that an edit redraws only the shapes that it moved.
const Outline = memo(function Outline({ d, fill, stroke, width, dash, opacity }: Painted): ReactElement {
  return (
    <Path
      d={d}
      fill={fill}
      stroke={stroke}
      strokeWidth={width}
      strokeDasharray={dash}
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
});

const Label = memo(function Label({
  text,
  x,
  y,
  size,
  anchor = 'middle',
  fill,
}: Extract<Shape, { kind: 'label' }> & { fill: string }): ReactElement {
  return (
    <SvgText
      x={x}
      y={y}
      fill={fill}
      fontSize={size}
      fontFamily={size > 11 ? FONT.bold : FONT.regular}
      textAnchor={anchor}
    >
      {text}
    </SvgText>
  );
});

export function Shapes({ shapes, band = 'outline' }: { shapes: Shape[]; band?: ColorName }): ReactElement[] {
  const colors = useColors();
  const paint = (ink?: Ink): string => (ink ? colors[ink === 'band' ? band : INKS[ink]] : 'none');
  return shapes.map((shape, index) =>
    shape.kind === 'label' ? (
      <Label key={index} {...shape} fill={paint(shape.ink)} />
    ) : (
      <Outline key={index} {...shape} fill={paint(shape.fill)} stroke={paint(shape.stroke)} />
    ),
  );
}

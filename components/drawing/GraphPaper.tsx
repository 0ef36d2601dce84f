import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSurfaces } from '../layout';
import { useColors } from '../theme';

const SQUARE = 12;

// A browser then lays out a changed drawing by itself, and not the page around it.
const OUT_OF_FLOW = { position: 'absolute', top: 0, left: 0 } as const;

const linesEvery = (extent: number, line: (at: number) => string): string =>
  Array.from({ length: Math.floor(extent / SQUARE) }, (_, index) => line((index + 1) * SQUARE - 0.5)).join(
    '',
  );

interface Props {
  width: number;
  height: number;
  /** What the drawing shows, for those who cannot see it. */
  summary: string;
  /** For a chart, which rules its own lines. */
  blank?: boolean;
  children: ReactNode;
}

export function GraphPaper({ width, height, summary, blank, children }: Props): ReactElement {
  const { graph } = useColors();
  return (
    <View accessible role="img" aria-label={summary} style={[useSurfaces().sheet, { pointerEvents: 'none' }]}>
      <View style={{ height }} />
      <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`} style={OUT_OF_FLOW} aria-hidden>
        {!blank && (
          <Path
            d={linesEvery(width, (x) => `M${x} 0V${height}`) + linesEvery(height, (y) => `M0 ${y}H${width}`)}
            stroke={graph}
          />
        )}
        {children}
      </Svg>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';
import { spokenMargin } from '@/services/advice/wording';
import { designDrawing, DIMENSION_NAMES, type Dimension } from '@/services/diagram/design-drawing';
import { marginDiagram } from '@/services/diagram/margin-diagram';
import type { Loadout } from '@/services/loadout';
import type { Airframe } from '@/services/records';
import { overallLength } from '@/services/stability';
import type { Format } from '@/services/units';
import { useContentWidth, useSheetWidth } from '../layout';
import { GraphPaper } from './GraphPaper';
import { Shapes } from './Shapes';

function summaryOf(loadout: Loadout, format: Format): string {
  const { rocket, stability } = loadout;
  const view = `Side view of the rocket, ${format.show('length', overallLength(rocket))} long.`;
  if (!stability) return view;
  return `${view} CG at ${format.show('length', stability.cgMm)} and CP at ${format.show('length', stability.cpMm)} from the nose tip: ${spokenMargin(loadout, format)}.`;
}

export function MarginDiagram({ loadout, format }: { loadout: Loadout; format: Format }): ReactElement {
  const { width, height, shapes } = marginDiagram(
    loadout,
    format,
    useSheetWidth(),
    useContentWidth() > 500 ? 320 : 240,
  );
  return (
    <GraphPaper width={width} height={height} summary={summaryOf(loadout, format)}>
      <Shapes shapes={shapes} band={loadout.stability ? `${loadout.stability.state}Band` : undefined} />
    </GraphPaper>
  );
}

export function DesignDiagram({
  airframe,
  focus,
}: {
  airframe: Airframe;
  focus: Dimension | null;
}): ReactElement {
  // Low on a small phone, where it shares the screen with the keyboard.
  const room = Math.round(Math.min(200, useWindowDimensions().height * 0.16));
  const { width, height, shapes } = designDrawing(airframe, focus, useSheetWidth(), room);
  const summary = `Drawing of the design${focus ? `, marking the ${DIMENSION_NAMES[focus].toLowerCase()}` : ''}.`;
  return (
    <GraphPaper width={width} height={height} summary={summary}>
      <Shapes shapes={shapes} />
    </GraphPaper>
  );
}

export function Silhouette({
  airframe,
  width,
  height,
}: {
  airframe: Airframe;
  width: number;
  height: number;
}): ReactElement {
  return (
    <Svg width={width} height={height} aria-hidden>
      <Shapes shapes={designDrawing(airframe, null, width, height).shapes} />
    </Svg>
  );
}

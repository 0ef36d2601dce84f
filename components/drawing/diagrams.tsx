import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { balanceLimitText } from '@/services/advice/limit-text';
import { spokenVerdict, type Verdict } from '@/services/advice/verdict';
import { dimensionOf, type Focus } from '@/services/airframe/dimensions';
import { designDrawing, type Marks } from '@/services/diagram/design-drawing';
import { marginDiagram } from '@/services/diagram/margin-diagram';
import type { Loadout } from '@/services/loadout';
import type { Airframe, PointMass } from '@/services/records';
import { geometryOf, type Geometry } from '@/services/airframe';
import type { Format } from '@/services/units';
import { useContentWidth, useSheetWidth } from '../layout';
import { GraphPaper } from './GraphPaper';
import { Shapes } from './Shapes';

interface MarginProps {
  loadout: Loadout;
  verdict: Verdict;
  format: Format;
  masses?: readonly PointMass[];
}

function summaryOf({
  loadout: { geometry, stability, balanceLimit },
  verdict,
  format,
  masses,
}: MarginProps): string {
  const at = (mm: number): string => format.show('length', mm);
  const view = `Side view of the rocket, ${at(geometry.lengthMm)} long${masses?.length ? ', with a pointer at each mass' : ''}.`;
  const limit = `The balance limit is ${balanceLimitText(balanceLimit, format)} from the nose tip.`;
  if (!stability) return `${view} ${limit}`;
  return `${view} CG at ${at(stability.cgMm)} and CP at ${at(stability.cpMm)} from the nose tip: ${spokenVerdict(verdict)}. ${limit}`;
}

export function MarginDiagram(props: MarginProps): ReactElement {
  const { loadout, verdict, format, masses } = props;
  const { width, height, shapes } = marginDiagram(
    loadout,
    format,
    useSheetWidth(),
    useContentWidth() > 500 ? 320 : 240,
    masses,
  );
  return (
    <GraphPaper width={width} height={height} summary={summaryOf(props)}>
      <Shapes shapes={shapes} band={verdict.tone && `${verdict.tone}Band`} />
    </GraphPaper>
  );
}

interface DesignProps {
  geometry: Geometry;
  focus: Focus | null;
  marks: Marks;
  height: number;
  format: Format;
}

export function DesignDiagram({ geometry, focus, marks, height, format }: DesignProps): ReactElement {
  const { width, shapes } = designDrawing(geometry, focus, useSheetWidth(), height, marks);
  const marked = focus
    ? `the ${dimensionOf(focus).label.toLowerCase()}`
    : marks.highlightMm != null && `a mass at ${format.show('length', marks.highlightMm)}`;
  return (
    <GraphPaper
      width={width}
      height={height}
      summary={`Drawing of the design${marked ? `, marking ${marked}` : ''}.`}
    >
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
      <Shapes shapes={designDrawing(geometryOf(airframe), null, width, height).shapes} />
    </Svg>
  );
}

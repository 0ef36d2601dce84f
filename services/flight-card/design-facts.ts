import { extentOf, type Fins, type Geometry } from '../airframe';
import {
  BODY_DIMENSIONS,
  FIN_DIMENSIONS,
  NOSE_NAMES,
  OUTLINE_DIMENSIONS,
  TRANSITION_DIMENSIONS,
  type Dimension,
} from '../airframe/dimensions';
import type { Loadout } from '../loadout';
import type { Format } from '../units';
import { UNKNOWN, type Fact } from './facts';

/** "root 70, span 50, at 530 mm" */
function measured<Part>(part: Part, dimensions: Dimension<Part>[], format: Format): string {
  const figures = dimensions.map(({ brief, valueOf }) => `${brief} ${format.show('length', valueOf(part))}`);
  return figures.join(', ').replaceAll(` ${format.unit('length').symbol},`, ',');
}

function finFact(fins: Fins, format: Format): Fact {
  const { name, count, outline, corners } = fins;
  const shape = outline === 'corners' ? `fins of ${corners.length} corners` : `${outline}s`;
  // Corners would fill the card, so it gives their root and span, as for an ellipse.
  const names = [...OUTLINE_DIMENSIONS[outline === 'corners' ? 'ellipse' : outline], 'finPosition' as const];
  const dimensions = names.map((each) => FIN_DIMENSIONS[each]);
  return [name, `${count} ${shape}: ${measured(fins, dimensions, format)}`];
}

const transitionFact = (transition: Geometry['transitions'][number], format: Format): Fact => [
  transition.name,
  `${transition.curved ? 'Curved' : 'Conical'} ${measured(transition, Object.values(TRANSITION_DIMENSIONS), format)}`,
];

export function designFacts({ geometry, stability, pressure }: Loadout, format: Format): Fact[] {
  const length = (mm: number): string => format.show('length', mm);
  const { fromMm, toMm } = extentOf(geometry);
  return [
    ['Length', length(toMm - fromMm)],
    ['Diameter', length(geometry.widestMm)],
    ['Nose', `${NOSE_NAMES[geometry.noseType]}, ${length(BODY_DIMENSIONS.noseLength.valueOf(geometry))}`],
    ...geometry.transitions.map((transition) => transitionFact(transition, format)),
    ...geometry.finSets.map((fins) => finFact(fins, format)),
    ['CG from nose tip', stability ? length(stability.cgMm) : UNKNOWN],
    ['CP from nose tip', length(pressure.cpMm)],
  ];
}

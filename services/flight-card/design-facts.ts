import { overallLength, widestDiameter } from '../airframe';
import type { Loadout } from '../loadout';
import { capitalize } from '../text';
import type { Format } from '../units';
import { UNKNOWN, type Fact } from './facts';

export function designFacts({ rocket, stability, pressure }: Loadout, format: Format): Fact[] {
  const length = (mm: number): string => format.show('length', mm);
  const { transition } = rocket;
  const transitionFacts: Fact[] = transition
    ? [['Transition', `${length(transition.foreD)} to ${length(transition.aftD)}`]]
    : [];
  return [
    ['Length', length(overallLength(rocket))],
    ['Diameter', length(widestDiameter(rocket))],
    ['Nose', `${capitalize(rocket.noseType)}, ${length(rocket.noseLength)}`],
    ...transitionFacts,
    ['Fins', `${rocket.finCount}, semi-span ${length(rocket.finSpan)}`],
    ['Root / tip chord', `${length(rocket.finRoot)} / ${length(rocket.finTip)}`],
    ['CG from nose tip', stability ? length(stability.cgMm) : UNKNOWN],
    ['CP from nose tip', length(pressure.cpMm)],
  ];
}

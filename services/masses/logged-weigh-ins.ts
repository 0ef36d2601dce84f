import type { WallTime } from '../records';
import type { Format } from '../units';
import type { Build } from './build';

/** A weigh-in as the build log shows it. */
export interface LoggedWeighIn {
  kind: 'weigh-in';
  id: string;
  at: WallTime;
  stage: null;
  text: string;
  change: string | null;
}

export function loggedWeighIns(
  { components, weighIns }: Omit<Build, 'rocket'>,
  wholes: Build['rocket']['wholeWeighIns'],
  format: Format,
): LoggedWeighIn[] {
  const names = new Map(components.map(({ id, name }) => [id, name]));
  return [...weighIns, ...wholes.filter(({ isCopied }) => !isCopied)].map((weighIn) => ({
    kind: 'weigh-in',
    id: weighIn.id,
    at: weighIn.at,
    stage: null,
    text: `${'componentId' in weighIn ? names.get(weighIn.componentId) : 'Whole rocket'} weighed ${format.show('mass', weighIn.massG)}`,
    change:
      weighIn.previousMassG === null ? null : format.change('mass', weighIn.massG - weighIn.previousMassG),
  }));
}

import type { WallTime } from '../records';
import type { Format } from '../units';
import type { Masses } from './replay';

/** A weigh-in as the build log shows it. */
export interface LoggedWeighIn {
  kind: 'weigh-in';
  id: string;
  at: WallTime;
  stage: null;
  text: string;
  change: string | null;
}

export function loggedWeighIns({ components, weighIns }: Masses, format: Format): LoggedWeighIn[] {
  const names = new Map<string | null, string>(components.map(({ id, name }) => [id, name]));
  return weighIns
    .filter(({ isCopied }) => !isCopied)
    .map(({ id, at, componentId, massG, previousMassG }) => ({
      kind: 'weigh-in',
      id,
      at,
      stage: null,
      text: `${names.get(componentId) ?? 'Whole rocket'} weighed ${format.show('mass', massG)}`,
      change: previousMassG === null ? null : format.change('mass', massG - previousMassG),
    }));
}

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
  const names = new Map(components.map(({ id, name }) => [id, name]));
  return weighIns
    .filter(({ line }) => !line.isCopied)
    .map(({ line, massG, previousMassG }) => {
      const name = line.kind === 'whole' ? 'Whole rocket' : names.get(line.componentId);
      const motor = line.kind === 'whole' && line.motor ? ` with ${line.motor.name}` : '';
      return {
        kind: 'weigh-in',
        id: line.id,
        at: line.at,
        stage: null,
        text: `${name} weighed ${format.show('mass', massG)}${motor}`,
        change: previousMassG === null ? null : format.change('mass', massG - previousMassG),
      };
    });
}

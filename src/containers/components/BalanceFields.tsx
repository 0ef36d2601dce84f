import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { geometryOf } from '@/services/airframe';
import { massesOf, type Build } from '@/services/masses/build';
import type { Airframe } from '@/services/records';
import type { Format } from '@/services/units';
import type { Typed } from '@/services/validation/fields';
import { needsBalancePoint, readWeighedMass, type Weighed } from '@/services/validation/masses';
import { FormCheckbox } from '../forms/fields';
import { useFormat } from '../hooks';

export function landmarks(airframe: Airframe, format: Format): string {
  const at = (mm: number): string => format.show('length', mm);
  const { segments, finSets, lengthMm } = geometryOf(airframe);
  const fins = finSets.map(({ fromMm }) => fromMm).sort((a, b) => a - b);
  return `The nose ends at ${at(segments[0].toMm)}, the fins start at ${fins.map(at).join(' and ')} and the tail is at ${at(lengthMm)}.`;
}

/** Shown only while the typed mass puts the component's balance point in doubt. */
export function StillBalances({ weighed }: { weighed: Weighed }): ReactElement | null {
  const format = useFormat();
  const massG = readWeighedMass(
    format,
    useWatch<{ massG: Typed }, 'massG'>({ name: 'massG' }),
    weighed.component,
  );
  if (!weighed.component || !needsBalancePoint(weighed, massG)) return null;
  return (
    <FormCheckbox
      name="stillBalances"
      label={`It still balances at ${format.show('length', weighed.component.cgPositionMm)}`}
    />
  );
}

/** For a part that is new to the list after a whole weigh-in. */
export function WasOnScale({ build }: { build: Build }): ReactElement | null {
  const format = useFormat();
  const { whole } = massesOf(build);
  return (
    whole && (
      <FormCheckbox
        name="wasOnScale"
        label="It was on the rocket when that was weighed"
        help={`Then the weigh-in of ${format.when('date', whole.line.at)} already includes it.`}
      />
    )
  );
}

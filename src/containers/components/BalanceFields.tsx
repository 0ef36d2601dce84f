import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { needsBalancePoint, type Build } from '@/services/masses/build';
import type { Airframe, Component } from '@/services/records';
import { overallLength } from '@/services/airframe';
import type { Format } from '@/services/units';
import type { Typed } from '@/services/validation/fields';
import { readWeighedMass } from '@/services/validation/masses';
import { FormCheckbox } from '../forms/fields';
import { useFormat } from '../hooks';

export function landmarks(airframe: Airframe, format: Format): string {
  const at = (mm: number): string => format.show('length', mm);
  return `The nose ends at ${at(airframe.noseLength)}, the fins start at ${at(airframe.finPosition)} and the tail is at ${at(overallLength(airframe))}.`;
}

/** Shown only while the typed mass puts the component's balance point in doubt. */
export function StillBalances({
  build,
  component,
  beforeG,
}: {
  build: Build;
  component: Component;
  beforeG: number | null;
}): ReactElement | false {
  const format = useFormat();
  const massG = readWeighedMass(format, useWatch<{ massG: Typed }, 'massG'>({ name: 'massG' }), beforeG);
  return (
    needsBalancePoint(build, component, massG) && (
      <FormCheckbox
        name="stillBalances"
        label={`It still balances at ${format.show('length', component.cgPositionMm)}`}
      />
    )
  );
}

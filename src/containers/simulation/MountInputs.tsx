import type { ReactElement } from 'react';
import { Disclosure } from '@/components/Disclosure';
import { Choice, optionsOf } from '@/components/fields/Choice';
import { IMPULSE_CLASSES } from '@/services/records';
import { mountLengthSchema } from '@/services/validation/flight-inputs';
import { LiveNumber } from '../forms/LiveNumber';
import { useFormat, useRocketField } from '../hooks';
import { diameterOptions } from '../motors/MotorSearch';
import { ElectronicEjection } from './DelayChoice';

const CLASSES = [{ value: null, label: 'Any' }, ...optionsOf(IMPULSE_CLASSES)];

export function MountDiameter({
  rocketId,
  diameters,
}: {
  rocketId: string;
  diameters: number[];
}): ReactElement {
  const mount = useRocketField(rocketId, 'mountDiameterMm');
  const offered =
    mount.value === null || diameters.includes(mount.value) ? diameters : [...diameters, mount.value];
  return (
    <Choice
      // Anew once it scrolls, so that the chosen size is in view.
      key={String(mount.value === null)}
      label="Motor mount diameter"
      scrolls={mount.value !== null}
      options={diameterOptions(offered, useFormat())}
      {...mount}
    />
  );
}

export function MountLimits({ rocketId }: { rocketId: string }): ReactElement {
  const format = useFormat();
  const length = useRocketField(rocketId, 'mountLengthMm');
  const largest = useRocketField(rocketId, 'largestClass');
  const isElectronic = useRocketField(rocketId, 'electronicEjection').value;
  const summary = [
    length.value === null ? 'Any length' : `Up to ${format.show('length', length.value)}`,
    largest.value === null ? 'any class' : `up to class ${largest.value}`,
    isElectronic ? 'electronic ejection' : 'motor ejection',
  ];
  return (
    <Disclosure label="Limits" summary={summary.join(' · ')}>
      <LiveNumber
        label="Mount length"
        quantity="length"
        placeholder="Any"
        help="The longest motor that it takes."
        schema={mountLengthSchema(format)}
        {...length}
      />
      <Choice
        scrolls
        label="Largest class"
        help="What the airframe, the field and your certification allow."
        options={CLASSES}
        {...largest}
      />
      <ElectronicEjection rocketId={rocketId} />
    </Disclosure>
  );
}

import type { ReactElement } from 'react';
import { Disclosure } from '@/components/Disclosure';
import { Choice, optionsOf } from '@/components/fields/Choice';
import { usualRailsMm } from '@/services/advice/rail';
import { IMPULSE_CLASSES } from '@/services/records';
import { mountLengthSchema } from '@/services/validation/flight-inputs';
import { LiveNumber } from '../forms/LiveNumber';
import { useAppSelector, useFormat, useRocketField } from '../hooks';
import { LevelChoice } from '../motors/LevelChoice';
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

/** The usual lengths. Any other is typed under Conditions. */
export function RailChoice({ rocketId }: { rocketId: string }): ReactElement {
  const format = useFormat();
  const mountMm = useRocketField(rocketId, 'mountDiameterMm').value;
  const rail = useRocketField(rocketId, 'railLength');
  const labelOf = (railMm: number): string => format.show('rail', railMm);
  const usual = usualRailsMm(mountMm, format).filter((railMm) => labelOf(railMm) !== labelOf(rail.value));
  return (
    <Choice
      key={String(mountMm === null)}
      label="Launch rod or rail"
      scrolls={mountMm !== null}
      options={[...usual, rail.value]
        .sort((a, b) => a - b)
        .map((value) => ({ value, label: labelOf(value) }))}
      {...rail}
    />
  );
}

export function MountLimits({ rocketId }: { rocketId: string }): ReactElement {
  const format = useFormat();
  const length = useRocketField(rocketId, 'mountLengthMm');
  const largest = useRocketField(rocketId, 'largestClass');
  const isElectronic = useRocketField(rocketId, 'electronicEjection').value;
  const level = useAppSelector((state) => state.records.settings.level);
  const summary = [
    level === 0 ? 'No high power' : `Level ${level}`,
    length.value === null ? 'any length' : `up to ${format.show('length', length.value)}`,
    largest.value === null ? 'any class' : `up to class ${largest.value}`,
    isElectronic ? 'electronic ejection' : 'motor ejection',
  ];
  return (
    <Disclosure label="Limits" summary={summary.join(' · ')}>
      <LevelChoice />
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
        help="What the airframe and the field allow."
        options={CLASSES}
        {...largest}
      />
      <ElectronicEjection rocketId={rocketId} />
    </Disclosure>
  );
}

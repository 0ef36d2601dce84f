import type { ReactElement } from 'react';
import { Disclosure } from '@/components/Disclosure';
import { Choice, optionsOf } from '@/components/fields/Choice';
import { Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import { mountSizes } from '@/services/advice/ranking';
import { IMPULSE_CLASSES } from '@/services/records';
import { mountLengthSchema } from '@/services/validation/flight-inputs';
import { selectMotors } from '@/stores/motors/selectors';
import { LiveNumber } from '../forms/LiveNumber';
import { useAppSelector, useFormat, useLoadout, useRocketField } from '../hooks';
import { LevelChoice } from '../motors/LevelChoice';
import { diameterOptions } from '../motors/MotorSearch';
import { ElectronicEjection } from './DelayChoice';
import { UsualRails } from './RailInputs';

const CLASSES = [{ value: null, label: 'Any' }, ...optionsOf(IMPULSE_CLASSES)];

type Props = { rocketId: string };

function MountDiameter({ rocketId }: Props): ReactElement {
  const mount = useRocketField(rocketId, 'mountDiameterMm');
  const sizes = mountSizes(useLoadout(rocketId), useAppSelector(selectMotors));
  const offered = mount.value === null || sizes.includes(mount.value) ? sizes : [...sizes, mount.value];
  return <Choice label="Motor mount diameter" options={diameterOptions(offered, useFormat())} {...mount} />;
}

/** The picker's first step. The rail comes first, since choosing the mount goes on to the motors. */
export const MountQuestion = ({ rocketId }: Props): ReactElement => (
  <Stack>
    <Text variant="heading" role="heading">
      How long is your launch rod or rail?
    </Text>
    <UsualRails rocketId={rocketId} />
    <Text variant="heading" role="heading">
      What size is the motor mount?
    </Text>
    <Text>
      It is the tube at the tail that holds the motor. A kit’s box names it: most small ones take 18 mm.
    </Text>
    <MountDiameter rocketId={rocketId} />
  </Stack>
);

export function MountLimits({ rocketId }: Props): ReactElement {
  const format = useFormat();
  const length = useRocketField(rocketId, 'mountLengthMm');
  const largest = useRocketField(rocketId, 'largestClass');
  const isElectronic = useRocketField(rocketId, 'electronicEjection').value;
  const level = useAppSelector((state) => state.records.settings.level);
  const mountMm = useRocketField(rocketId, 'mountDiameterMm').value;
  const summary = [
    mountMm !== null && `${format.show('motorDiameter', mountMm)} mount`,
    length.value !== null && `up to ${format.show('length', length.value)} long`,
    level === 0 ? 'no high power' : `Level ${level}`,
    largest.value === null ? 'any class' : `up to class ${largest.value}`,
    isElectronic ? 'electronic ejection' : 'motor ejection',
  ].filter(Boolean);
  return (
    <Disclosure label="Limits" summary={summary.join(' · ')}>
      <MountDiameter rocketId={rocketId} />
      <LiveNumber
        label="Mount length"
        quantity="length"
        placeholder="Any"
        help="The longest motor that it takes."
        schema={mountLengthSchema(format)}
        {...length}
      />
      <LevelChoice />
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

import { useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Disclosure } from '@/components/Disclosure';
import { Choice, optionsOf } from '@/components/fields/Choice';
import { Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import { mountSizes } from '@/services/advice/ranking';
import { isUsualMount, mountName, mountsOf } from '@/services/motors/mounts';
import { IMPULSE_CLASSES } from '@/services/records';
import { mountLengthSchema } from '@/services/validation/flight-inputs';
import { selectMotors } from '@/stores/motors/selectors';
import { changeRocket } from '@/stores/rockets/thunks';
import { LiveNumber } from '../forms/LiveNumber';
import { useAppDispatch, useAppSelector, useFormat, useLoadout, useRocketField } from '../hooks';
import { LevelChoice } from '../motors/LevelChoice';
import { ElectronicEjection } from './DelayChoice';
import { UsualRails } from './RailInputs';

const CLASSES = [{ value: null, label: 'Any' }, ...optionsOf(IMPULSE_CLASSES)];

type Props = { rocketId: string };

function MountChoice({ rocketId }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const loadout = useLoadout(rocketId);
  const { mountDiameterMm } = loadout.rocket;
  const [showsAll, setShowsAll] = useState(false);
  const fitting = mountSizes(loadout, useAppSelector(selectMotors));
  const all = [...new Set([...fitting, mountDiameterMm ?? []].flat())]
    .sort((a, b) => a - b)
    .flatMap(mountsOf);
  const usual = all.filter((mount) => isUsualMount(mount) || mount.mountDiameterMm === mountDiameterMm);
  const offered = showsAll || usual.length === 0 ? all : usual;
  const current = mountName(loadout.rocket, format);
  const choose = (name: string): void => {
    const mount = offered.find((each) => mountName(each, format) === name);
    // Choosing the same mount again must not undo a class or a length that the flier has set.
    if (mount && name !== current) dispatch(changeRocket(rocketId, mount));
  };
  return (
    <>
      <Choice
        label="Motor mount diameter"
        options={offered.map((mount) => {
          const name = mountName(mount, format);
          return {
            value: name,
            label: name,
            detail: mount.largestClass ? `up to ${mount.largestClass}` : 'any class',
          };
        })}
        value={current}
        onChange={choose}
      />
      {offered.length < all.length && (
        <Button kind="plain" label="Other sizes" onPress={() => setShowsAll(true)} />
      )}
    </>
  );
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
      It is the tube at the tail that holds the motor. A kit whose box lists A8, B6 or C6 motors has 18 mm.
    </Text>
    <MountChoice rocketId={rocketId} />
  </Stack>
);

function MountLength({ rocketId }: Props): ReactElement {
  return (
    <LiveNumber
      label="Mount length"
      quantity="length"
      placeholder="Any"
      help="The longest case that it takes."
      schema={mountLengthSchema(useFormat())}
      {...useRocketField(rocketId, 'mountLengthMm')}
    />
  );
}

function LargestClass({ rocketId }: Props): ReactElement {
  return (
    <Choice
      scrolls
      label="Largest class"
      help="The mount sets it as kits are built. Change it to suit the airframe and the field."
      options={CLASSES}
      {...useRocketField(rocketId, 'largestClass')}
    />
  );
}

export function MountLimits({ rocketId }: Props): ReactElement {
  const format = useFormat();
  const { rocket, level } = useLoadout(rocketId);
  const { mountLengthMm, largestClass } = rocket;
  const summary = [
    `${mountName(rocket, format)} mount${mountLengthMm === null ? '' : `, ${format.show('length', mountLengthMm)} deep`}`,
    largestClass === null ? 'any class' : `up to class ${largestClass}`,
    level === 0 ? 'no high power' : `Level ${level}`,
    rocket.electronicEjection && 'electronic ejection',
  ].filter(Boolean);
  return (
    <Disclosure label="Limits" summary={summary.join(' · ')}>
      <MountChoice rocketId={rocketId} />
      <MountLength rocketId={rocketId} />
      <LargestClass rocketId={rocketId} />
      <LevelChoice />
      <ElectronicEjection rocketId={rocketId} />
    </Disclosure>
  );
}

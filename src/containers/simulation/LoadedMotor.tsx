import type { ReactElement, ReactNode } from 'react';
import { Button, IconButton } from '@/components/buttons';
import { Fill, Row, Sheet } from '@/components/layout';
import { Text } from '@/components/Text';
import { loadedMotorTitle } from '@/services/advice/motor-name';
import { selectMotor } from '@/stores/motors/selectors';
import { selectFlight, selectLoadout, selectRocket } from '@/stores/rockets/selectors';
import { chooseMotor } from '@/stores/rockets/thunks';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

export function LoadedMotor({
  rocketId,
  onChoose,
  children,
}: {
  rocketId: string;
  onChoose: () => void;
  /** More about the motor, once there is one. */
  children?: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const motor = useAppSelector((state) => selectMotor(state, selectRocket(state, rocketId)?.selectedMotorId));
  const title = useAppSelector((state) => {
    const loadout = selectLoadout(state, rocketId);
    return loadout && loadedMotorTitle(loadout, selectFlight(state, rocketId));
  });
  return (
    <Sheet gap="s" testID="loaded-motor">
      {motor ? (
        <Row gap="xs">
          <Fill>
            <Text variant="strong">{title}</Text>
            <Text variant="note">{`${format.show('motorDiameter', motor.diameterMm)} · ${format.show('mass', motor.totalMassG)} loaded`}</Text>
          </Fill>
          <Button label="Change" spoken="Change motor" onPress={onChoose} />
          <IconButton
            icon="close"
            color="faint"
            label="Remove motor"
            onPress={() => dispatch(chooseMotor(rocketId, null))}
          />
        </Row>
      ) : (
        <>
          <Text>No motor is loaded. A rocket that is stable empty is often unstable with one.</Text>
          <Button kind="primary" icon="motor" label="Choose motor" onPress={onChoose} />
        </>
      )}
      {motor && children}
    </Sheet>
  );
}

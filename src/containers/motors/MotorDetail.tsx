import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { Chart } from '@/components/drawing/Chart';
import { Facts } from '@/components/figures';
import { ImpulseNotice } from '@/components/FindingNotice';
import { Columns } from '@/components/layout';
import { Bar, Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { hasNoEjectionCharge } from '@/services/advice/delay';
import { levelReasonsText, motorLevelOf } from '@/services/advice/level';
import { burnDuration } from '@/services/flight';
import { motorTitle, motorTypeOf } from '@/services/motors/specs';
import type { Motor } from '@/services/records';
import { capitalize } from '@/services/text';
import type { Format } from '@/services/units';
import { selectMotor, selectRocketsUsing } from '@/stores/motors/selectors';
import { deleteCustomMotor } from '@/stores/motors/thunks';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

function levelFact(motor: Motor, format: Format): string {
  const { needed, reasons } = motorLevelOf(motor);
  return needed === 0 ? 'None needed' : `Level ${needed}: ${levelReasonsText(reasons, motor, format)}`;
}

const specsOf = (motor: Motor, format: Format): [string, string][] => [
  ['Class', motor.impulseClass],
  ['Total impulse', format.show('impulse', motor.totalImpulseNs)],
  ['Average thrust', format.show('thrust', motor.avgThrustN)],
  ['Burn time', format.show('time', motor.burnTimeS, 2)],
  ['Diameter', format.show('motorDiameter', motor.diameterMm)],
  ['Length', format.show('length', motor.lengthMm)],
  ['Loaded mass', format.show('mass', motor.totalMassG)],
  ['Propellant mass', format.show('mass', motor.propMassG)],
  ['Delays', hasNoEjectionCharge(motor) ? 'No ejection charge' : motor.delays.join(', ') || 'Not listed'],
  ['Type', capitalize(motorTypeOf(motor)) + (motor.caseName ? `, ${motor.caseName}` : '')],
  ['Certification', levelFact(motor, format)],
  ['Source', capitalize(motor.source) + (motor.availability === 'discontinued' ? ', discontinued' : '')],
];

interface Props {
  motorId: string;
  /** A bundled motor is edited as a copy. */
  onEdit: () => void;
  onDeleted: () => void;
}

export function MotorDetail({ motorId, onEdit, onDeleted }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const motor = useAppSelector((state) => selectMotor(state, motorId));
  const rockets = useAppSelector((state) => selectRocketsUsing(state, motorId));
  if (!motor) return null;

  const points = motor.curve.map(({ t, n }) => ({ t, value: n }));
  const askToDelete = (): void => {
    const message = rockets.length
      ? `These rockets use it, and will be left without a motor: ${rockets.map(({ name }) => name).join(', ')}.`
      : 'No rocket uses it.';
    confirm({ title: `Delete ${motorTitle(motor)}?`, message, confirmLabel: 'Delete' }, () => {
      onDeleted();
      dispatch(deleteCustomMotor(motorId));
    });
  };

  return (
    <>
      <Page>
        <Text variant="title" role="heading">
          {motorTitle(motor)}
        </Text>
        <Chart
          name="Thrust"
          quantity="thrust"
          points={points[0].t > 0 ? [{ t: 0, value: 0 }, ...points] : points}
          marks={[{ name: 'Burnout', t: burnDuration(motor.curve) }]}
          format={format}
        />
        <ImpulseNotice motor={motor} format={format} />
        <Facts facts={specsOf(motor, format)} />
      </Page>
      <Bar edge="bottom">
        {motor.source === 'bundled' ? (
          <Button icon="copy" label="Duplicate as custom motor" onPress={onEdit} />
        ) : (
          <Columns>
            <Button icon="delete" label="Delete" onPress={askToDelete} />
            <Button kind="primary" icon="edit" label="Edit" onPress={onEdit} />
          </Columns>
        )}
      </Bar>
    </>
  );
}

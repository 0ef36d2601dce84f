import type { ReactElement } from 'react';
import { flushPosition } from '@/services/motors/placement';
import { motorPositionSchema } from '@/services/validation/flight-inputs';
import { changeRocket } from '@/stores/rockets/thunks';
import { LiveNumber } from '../forms/LiveNumber';
import { useAppDispatch, useFormat, useLoadout } from '../hooks';

export function MotorPosition({ rocketId }: { rocketId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { rocket, geometry, placed } = useLoadout(rocketId);
  return (
    placed && (
      <LiveNumber
        key={placed.motor.id}
        label="Motor position"
        quantity="length"
        placeholder="Flush with the tail"
        help={`From the nose tip to the motor’s middle. Flush is ${format.show('length', flushPosition(geometry, placed.motor))}.`}
        schema={motorPositionSchema(format, geometry, placed.motor)}
        value={rocket.motorPosition}
        onChange={(motorPosition) => dispatch(changeRocket(rocketId, { motorPosition }))}
      />
    )
  );
}

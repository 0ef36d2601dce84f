import type { ReactElement } from 'react';
import { Columns } from '@/components/layout';
import { Text } from '@/components/Text';
import { cdSchema, liftoffMassSchema, railLengthSchema } from '@/services/validation/rocket';
import { changeRocket } from '@/stores/rockets/thunks';
import { LiveNumber } from '../forms/LiveNumber';
import { useAppDispatch, useFormat, useLoadout } from '../hooks';

export function FlightInputs({ rocketId }: { rocketId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { rocket, placed, total } = useLoadout(rocketId);
  const motor = placed?.motor;
  const computed = total
    ? `Computed: ${format.show('mass', total.massG)} with the motor.`
    : 'With the motor.';
  return (
    <>
      <Columns>
        <LiveNumber
          label="Drag coefficient (Cd)"
          quantity="plain"
          schema={cdSchema(format)}
          value={rocket.cd}
          onChange={(cd) => dispatch(changeRocket(rocketId, { cd }))}
        />
        <LiveNumber
          label="Rail length"
          quantity="rail"
          schema={railLengthSchema(format)}
          value={rocket.railLength}
          onChange={(railLength) => dispatch(changeRocket(rocketId, { railLength }))}
        />
      </Columns>
      <Text variant="note">{`A Cd of ${format.fixed(0.75, 2)} suits small rockets. Well-finished high-power rockets are nearer ${format.fixed(0.6, 1)}.`}</Text>
      {motor && (
        <LiveNumber
          key={motor.id}
          label="Liftoff mass override"
          quantity="mass"
          placeholder="Use the computed mass"
          help={`${computed} An override changes the flight, not the margin.`}
          schema={liftoffMassSchema(format, motor)}
          value={rocket.liftoffMassOverrideG}
          onChange={(liftoffMassOverrideG) => dispatch(changeRocket(rocketId, { liftoffMassOverrideG }))}
        />
      )}
    </>
  );
}

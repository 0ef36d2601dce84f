import type { ReactElement } from 'react';
import { liftoffMassSchema } from '@/services/validation/flight-inputs';
import { selectLoadout } from '@/stores/rockets/selectors';
import { LiveNumber } from '../forms/LiveNumber';
import { useAppSelector, useFormat, useRocketField } from '../hooks';

export function LiftoffMass({ rocketId }: { rocketId: string }): ReactElement | null {
  const format = useFormat();
  const motor = useAppSelector((state) => selectLoadout(state, rocketId)?.placed?.motor);
  const computedG = useAppSelector((state) => selectLoadout(state, rocketId)?.computedMassG ?? 0);
  const { value: extraG, onChange } = useRocketField(rocketId, 'liftoffExtraG');
  if (!motor) return null;
  const kept =
    extraG === null
      ? 'Your scale’s difference from that'
      : `The difference, ${format.change('mass', extraG)},`;
  return (
    <LiveNumber
      label="Liftoff mass override"
      quantity="mass"
      placeholder="Use the computed mass"
      help={`Computed: ${format.show('mass', computedG)} with the motor. ${kept} carries over to other parts and motors. It changes the flight, not the margin.`}
      schema={liftoffMassSchema(format, motor)}
      value={extraG === null ? null : computedG + extraG}
      onChange={(massG) => onChange(massG === null ? null : massG - computedG)}
    />
  );
}

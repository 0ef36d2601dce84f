import type { ReactElement } from 'react';
import { Sheet } from '@/components/layout';
import { Text } from '@/components/Text';
import { weighAtLiftoff } from '@/services/masses/edits';
import { liftoffMassSchema } from '@/services/validation/flight-inputs';
import { selectLoadout, selectMasses } from '@/stores/rockets/selectors';
import { editBuild } from '@/stores/rockets/thunks';
import { ClearOverride } from '../components/MassRemedies';
import { LiveNumber } from '../forms/LiveNumber';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

export function LiftoffMass({ rocketId }: { rocketId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const motor = useAppSelector((state) => selectLoadout(state, rocketId)?.placed?.motor);
  const computedG = useAppSelector((state) => selectLoadout(state, rocketId)?.computedMassG ?? 0);
  const extraG = useAppSelector((state) => selectMasses(state, rocketId)?.liftoffExtraG ?? null);
  if (!motor)
    return extraG === null ? null : (
      <Sheet gap="s">
        <Text>{`A liftoff mass override of ${format.change('mass', extraG)} is kept for the next motor.`}</Text>
        <ClearOverride rocketId={rocketId} />
      </Sheet>
    );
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
      onChange={(massG) =>
        dispatch(editBuild(rocketId, weighAtLiftoff(massG === null ? null : massG - motor.totalMassG)))
      }
    />
  );
}

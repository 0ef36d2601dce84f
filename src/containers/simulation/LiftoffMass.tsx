import type { ReactElement } from 'react';
import { Columns } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { weighAtLiftoff } from '@/services/masses/edits';
import type { Motor } from '@/services/records';
import { targetAnswerOf } from '@/services/target-apogee';
import { liftoffMassSchema } from '@/services/validation/flight-inputs';
import { apogeeSchema } from '@/services/validation/log-forms';
import { selectLoadout, selectMasses } from '@/stores/rockets/selectors';
import { editBuild } from '@/stores/rockets/thunks';
import { ClearOverride } from '../components/MassRemedies';
import { LiveNumber } from '../forms/LiveNumber';
import { useAppDispatch, useAppSelector, useFormat, useLateResults, useRocketField } from '../hooks';

type Props = { rocketId: string };

function Override({
  rocketId,
  motor,
  extraG,
}: Props & { motor: Motor; extraG: number | null }): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const computedG = useAppSelector((state) => selectLoadout(state, rocketId)?.computedMassG ?? 0);
  return (
    <LiveNumber
      label="Liftoff mass override"
      quantity="mass"
      placeholder="None"
      help={`Computed: ${format.show('mass', computedG)}.`}
      schema={liftoffMassSchema(format, motor)}
      value={extraG === null ? null : computedG + extraG}
      onChange={(massG) =>
        dispatch(editBuild(rocketId, weighAtLiftoff(massG === null ? null : massG - motor.totalMassG)))
      }
    />
  );
}

function Target({ rocketId }: Props): ReactElement {
  return (
    <LiveNumber
      label="Target apogee"
      quantity="altitude"
      placeholder="None"
      help="To find the ballast."
      schema={apogeeSchema(useFormat())}
      {...useRocketField(rocketId, 'targetApogeeM')}
    />
  );
}

function Ballast({ rocketId }: Props): ReactElement | null {
  const answer = targetAnswerOf(useLateResults(rocketId).loadout, useFormat());
  return (
    answer && <Notice tone={answer.isWarning ? 'warning' : 'info'} title={answer.title} text={answer.text} />
  );
}

/** The mass that would reach a target, beside the mass that the flier's scale shows. */
export function LiftoffMass({ rocketId }: Props): ReactElement | null {
  const format = useFormat();
  const motor = useAppSelector((state) => selectLoadout(state, rocketId)?.placed?.motor);
  const extraG = useAppSelector((state) => selectMasses(state, rocketId)?.liftoffExtraG ?? null);
  if (!motor)
    return extraG === null ? null : (
      <>
        <Text>{`A liftoff mass override of ${format.change('mass', extraG)} is kept for the next motor.`}</Text>
        <ClearOverride rocketId={rocketId} />
      </>
    );
  return (
    <>
      <Columns>
        <Target rocketId={rocketId} />
        <Override rocketId={rocketId} motor={motor} extraG={extraG} />
      </Columns>
      <Ballast rocketId={rocketId} />
      {extraG !== null && (
        <Text variant="note">
          {`The override, ${format.change('mass', extraG)}, changes the flight and not the margin. It follows a change of motor, and ends when you enter any other mass.`}
        </Text>
      )}
    </>
  );
}

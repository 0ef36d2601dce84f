import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import type { WordedFinding } from '@/services/advice/finding-table';
import { flightLevelOf } from '@/services/advice/level';
import { limitingClass } from '@/services/motors/specs';
import { applyRemedy } from '@/stores/motors/thunks';
import { useAppDispatch, useLoadout } from '../hooks';

type Props = { rocketId: string };

function LevelRemedy({ rocketId }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const level = flightLevelOf(useLoadout(rocketId)).needed;
  return (
    <Button
      label={`I have Level ${level}`}
      detail="or am flying to earn it"
      onPress={() => dispatch(applyRemedy(rocketId, { level }))}
    />
  );
}

function ClassRemedy({ rocketId }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const { placed } = useLoadout(rocketId);
  const largestClass = placed && limitingClass(placed.motor);
  if (!largestClass || largestClass === 'P') return null;
  return (
    <Button
      label={`It is built for class ${largestClass}`}
      onPress={() => dispatch(applyRemedy(rocketId, { largestClass }))}
    />
  );
}

/** The way out of "Needs Level 1" or "Larger than class C", where the flier or the rocket is up to it. */
export function MotorRemedy({
  rocketId,
  finding: { remedies },
}: Props & { finding: WordedFinding }): ReactElement | null {
  if (remedies?.includes('level')) return <LevelRemedy rocketId={rocketId} />;
  return remedies?.includes('class') ? <ClassRemedy rocketId={rocketId} /> : null;
}

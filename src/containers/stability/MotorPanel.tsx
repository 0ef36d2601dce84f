import type { ReactElement } from 'react';
import { useLoadout } from '../hooks';
import { LoadedMotor } from '../simulation/LoadedMotor';
import { MotorPosition } from './MotorPosition';

/** A rocket with no mass has one next step, so it is not yet asked for a motor. */
export function MotorPanel({
  rocketId,
  onChoose,
}: {
  rocketId: string;
  onChoose: () => void;
}): ReactElement | null {
  const { dry, placed } = useLoadout(rocketId);
  return (
    (dry ?? placed) && (
      <>
        <LoadedMotor rocketId={rocketId} onChoose={onChoose} />
        <MotorPosition rocketId={rocketId} />
      </>
    )
  );
}

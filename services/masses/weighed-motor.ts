import { motorTitle } from '../motors/specs';
import type { Motor, WeighedMotor } from '../records';

export const weighedMotorOf = (motor: Motor, positionMm: number | null): WeighedMotor => ({
  id: motor.id,
  name: motorTitle(motor),
  massG: motor.totalMassG,
  lengthMm: motor.lengthMm,
  positionMm,
});

export const middleOf = ({ positionMm, lengthMm }: WeighedMotor, tailMm: number): number =>
  positionMm ?? tailMm - lengthMm / 2;

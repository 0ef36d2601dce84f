import { startTransition, useEffect, useMemo, useState } from 'react';
import { rankTrials, tryMotor, type MotorTrial } from '@/services/advice/ranking';
import type { Loadout } from '@/services/loadout';
import type { Motor } from '@/services/records';

const SLICE_MS = 12;

/** The trials so far, and as many more as one slice of time allows. */
function flySlice(loadout: Loadout, motors: readonly Motor[], flown: MotorTrial[]): MotorTrial[] {
  const trials = [...flown];
  const deadline = performance.now() + SLICE_MS;
  while (trials.length < motors.length && performance.now() < deadline) {
    trials.push(tryMotor(loadout, motors[trials.length]));
  }
  return trials;
}

/** Flies the motors in short slices, so that the screen stays alive. The first shows at once, the rest together. */
export function useRanking(
  loadout: Loadout,
  motors: readonly Motor[],
): { trials: MotorTrial[]; isComplete: boolean } {
  const first = useMemo(() => rankTrials(flySlice(loadout, motors, [])), [loadout, motors]);
  const [finished, setFinished] = useState<{ first: MotorTrial[]; all: MotorTrial[] }>();

  useEffect(() => {
    if (first.length === motors.length) return;
    const continueFrom = (flown: MotorTrial[]): void => {
      const all = flySlice(loadout, motors, flown);
      if (all.length < motors.length) timer = setTimeout(() => continueFrom(all));
      else startTransition(() => setFinished({ first, all: rankTrials(all) }));
    };
    let timer = setTimeout(() => continueFrom(first));
    return () => clearTimeout(timer);
  }, [loadout, motors, first]);

  const trials = finished?.first === first ? finished.all : first;
  return { trials, isComplete: trials.length === motors.length };
}

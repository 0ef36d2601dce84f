import { startTransition, useEffect, useState } from 'react';
import { rankTrials, tryMotor, type MotorTrial } from '@/services/advice/ranking';
import type { Loadout } from '@/services/loadout';
import type { Motor } from '@/services/records';

const SLICE_MS = 16;

interface Ranking {
  trials: MotorTrial[];
  isComplete: boolean;
}

/** Flies the motors in short slices, so that the screen stays alive. The first slice shows at once, the rest when all are flown. */
export function useRanking(loadout: Loadout, motors: readonly Motor[]): Ranking {
  const [ranking, setRanking] = useState<Ranking & { motors?: readonly Motor[] }>({
    trials: [],
    isComplete: false,
  });

  useEffect(() => {
    const trials: MotorTrial[] = [];
    const flySlice = (): void => {
      const isFirst = trials.length === 0;
      const deadline = performance.now() + SLICE_MS;
      while (trials.length < motors.length && performance.now() < deadline)
        trials.push(tryMotor(loadout, motors[trials.length]));
      const isComplete = trials.length === motors.length;
      const show = (): void => setRanking({ motors, trials: rankTrials(trials), isComplete });
      if (isFirst) show();
      else if (isComplete) startTransition(show);
      if (!isComplete) timer = setTimeout(flySlice);
    };
    let timer = setTimeout(flySlice);
    return () => clearTimeout(timer);
  }, [loadout, motors]);

  return { trials: ranking.trials, isComplete: ranking.isComplete && ranking.motors === motors };
}

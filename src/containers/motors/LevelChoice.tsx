import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Choice } from '@/components/fields/Choice';
import { flightLevelOf } from '@/services/advice/level';
import { LEVELS } from '@/services/records';
import { settingsChanged } from '@/stores/settings/slice';
import { useAppDispatch, useAppSelector, useLoadout } from '../hooks';

const OPTIONS = LEVELS.map((value) => ({ value, label: value === 0 ? 'None' : `Level ${value}` }));

export function LevelChoice(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Choice
      label="Your high-power certification"
      help="From NAR, Tripoli or the like, or the level that you are flying to earn. For all your rockets."
      options={OPTIONS}
      value={useAppSelector((state) => state.records.settings.level)}
      onChange={(level) => dispatch(settingsChanged({ level }))}
    />
  );
}

/** The way out of "Needs Level 1", for a flier who has it. */
export function LevelRemedy({ rocketId }: { rocketId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const level = flightLevelOf(useLoadout(rocketId)).needed;
  return (
    <Button
      label={`I have Level ${level}`}
      detail="or am flying to earn it"
      onPress={() => dispatch(settingsChanged({ level }))}
    />
  );
}

import type { ReactElement } from 'react';
import { Choice } from '@/components/fields/Choice';
import { LEVELS } from '@/services/records';
import { settingsChanged } from '@/stores/settings/slice';
import { useAppDispatch, useAppSelector } from '../hooks';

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

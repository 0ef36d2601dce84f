import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Notice } from '@/components/Notice';
import { weightCost } from '@/services/advice/weight-cost';
import { STABLE_FROM } from '@/services/stability';
import { selectNoseWeightAdvice } from '@/stores/rockets/selectors';
import { addAdvisedNoseWeight } from '@/stores/rockets/thunks';
import { useAppDispatch, useAppSelector, useFormat, useLoadout } from '../hooks';

export function NoseWeightPanel({ rocketId }: { rocketId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const advice = useAppSelector((state) => selectNoseWeightAdvice(state, rocketId));
  const loadout = useLoadout(rocketId);
  if (!advice) return null;

  const goal =
    advice.goal === 'breeze'
      ? 'makes it stable in a breeze'
      : `reaches ${format.fixed(STABLE_FROM, 1)} caliber`;
  if (!advice.possible) {
    return (
      <Notice
        tone="info"
        title="The fins must grow or move aft"
        text={`No weight that fits inside the nose ${goal}.`}
      />
    );
  }
  const mass = format.show('mass', advice.weight.massG);
  const place = `Fix it inside the nose, at most ${format.show('length', advice.weight.cgPositionMm)} from the tip.`;
  return (
    <Notice
      tone="info"
      title={`${mass} of nose weight ${goal}`}
      text={`${place} ${weightCost(loadout, advice.weighted, format)}`}
    >
      <Button
        kind="primary"
        icon="add"
        label={`Add ${mass} nose weight`}
        onPress={() => dispatch(addAdvisedNoseWeight(rocketId))}
      />
    </Notice>
  );
}

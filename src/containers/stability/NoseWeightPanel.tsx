import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Notice } from '@/components/Notice';
import { weightCost } from '@/services/advice/weight-cost';
import { selectNoseWeightAdvice } from '@/stores/rockets/selectors';
import { addAdvisedNoseWeight } from '@/stores/rockets/thunks';
import { useAppDispatch, useAppSelector, useFormat, useLoadout } from '../hooks';

export function NoseWeightPanel({ rocketId }: { rocketId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const advice = useAppSelector((state) => selectNoseWeightAdvice(state, rocketId));
  const loadout = useLoadout(rocketId);
  if (!advice) return null;

  if (!advice.possible) {
    return (
      <Notice
        tone="info"
        title="The fins must grow or move aft"
        text="No weight that fits inside the nose makes it safely stable."
      />
    );
  }
  const mass = format.show('mass', advice.weight.massG);
  const place = `Fix it inside the nose, at most ${format.show('length', advice.weight.cgPositionMm)} from the tip, and balance the rocket again.`;
  return (
    <Notice
      tone="info"
      title={`${mass} of nose weight makes it stable`}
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

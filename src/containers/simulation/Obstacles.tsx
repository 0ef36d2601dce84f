import { useDeferredValue, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { obstaclesText } from '@/services/advice/obstacles';
import type { Ranking } from '@/services/advice/ranking';
import { ENOUGH_MOTORS, offerText, remediesFor } from '@/services/advice/remedies';
import type { Loadout } from '@/services/loadout';
import { selectMotors } from '@/stores/motors/selectors';
import { applyRemedy } from '@/stores/motors/thunks';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

function Offers({ loadout, hasNone }: { loadout: Loadout; hasNone: boolean }): ReactElement | ReactElement[] {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const offers = remediesFor(loadout, useAppSelector(selectMotors), format);
  if (offers.length === 0 && hasNone)
    return (
      <Text variant="figure">
        The longest usual rail, nose weight, electronics or a level would not help. Check the mass, the fins,
        the mount and its limits.
      </Text>
    );
  return offers.map((offer) => {
    const { promise, condition } = offerText(offer, format);
    return (
      <Button
        key={promise}
        label={promise}
        detail={condition}
        onPress={() => dispatch(applyRemedy(loadout.rocket.id, offer.change))}
      />
    );
  });
}

/** Where few motors are recommended: what stands in the way, and what would give more. */
export function Obstacles({ loadout, ranking }: { loadout: Loadout; ranking: Ranking }): ReactElement | null {
  // Each offer takes a ranking of its own, so the offers follow the first rows. An outdated one is never shown.
  const settled = useDeferredValue<Loadout | null>(loadout, null);
  const count = ranking.recommended.length;
  const obstacles = count < ENOUGH_MOTORS ? obstaclesText(ranking.objections) : null;
  if (obstacles === null) return null;
  return (
    <Notice tone="info" text={`${count === 0 ? 'Of these' : 'Of the others'}, ${obstacles}`}>
      {settled === loadout && <Offers loadout={loadout} hasNone={count === 0} />}
    </Notice>
  );
}

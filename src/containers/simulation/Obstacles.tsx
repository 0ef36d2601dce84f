import { useDeferredValue, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { isShownAt } from '@/services/advice/finding-table';
import { hasFew, isAboutMargin, isAboutMasses, obstaclesText } from '@/services/advice/obstacles';
import { offerText } from '@/services/advice/offer-text';
import type { Ranking } from '@/services/advice/ranking';
import { remediesFor } from '@/services/advice/remedies';
import type { Loadout } from '@/services/loadout';
import { selectMotors } from '@/stores/motors/selectors';
import { applyRemedy } from '@/stores/motors/thunks';
import { useAppDispatch, useAppSelector, useFormat, useVerdict } from '../hooks';

function Offers({
  loadout,
  saysIfNone,
}: {
  loadout: Loadout;
  saysIfNone: boolean;
}): ReactElement | ReactElement[] {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const offers = remediesFor(loadout, useAppSelector(selectMotors), format);
  if (offers.length === 0 && saysIfNone)
    return (
      <Text variant="figure">
        The longest usual rail, a larger class, electronics or a level would not help. Check the mass and the
        mount.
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

interface Props {
  loadout: Loadout;
  ranking: Ranking;
  onWeighWhole: () => void;
}

/** Where few motors are recommended: what stands in the way, and what would give more. */
export function Obstacles({
  loadout,
  ranking: { recommended, others },
  onWeighWhole,
}: Props): ReactElement | null {
  // Each offer takes a ranking of its own, so the offers follow the first rows. An outdated one is never shown.
  const settled = useDeferredValue<Loadout | null>(loadout, null);
  const hasMassNotice = useVerdict(loadout.rocket.id).findings.some((finding) =>
    isShownAt('picker', finding),
  );
  if (!hasFew({ recommended, others })) return null;
  if (recommended.length + others.length === 0)
    return (
      <Notice
        tone="info"
        text="No motor in production fits this mount. Check its size and length, under the limits above."
      />
    );
  const unweighed = others.filter(({ objections }) => objections.some(isAboutMasses));
  // A doubt that holds whatever the motor is explained by the notice above.
  if (unweighed.length === others.length && (hasMassNotice || others.length === 0)) return null;
  const lacksMargin = others.some(({ objections }) => objections.every(isAboutMargin));
  const hint = lacksMargin ? ' Load a marginal one, and Stability advises on nose weight.' : '';
  return (
    <Notice
      tone="info"
      text={`${recommended.length ? 'Of the others' : 'Of these'}, ${obstaclesText(others)}${hint}`}
    >
      {unweighed.length > 0 && !hasMassNotice && (
        <Button icon="scale" label="Weigh the whole rocket" onPress={onWeighWhole} />
      )}
      {settled === loadout && (
        <Offers loadout={loadout} saysIfNone={recommended.length + unweighed.length === 0 && !lacksMargin} />
      )}
    </Notice>
  );
}

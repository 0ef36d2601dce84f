import type { ReactElement } from 'react';
import { Disclosure } from '@/components/Disclosure';
import { Facts, Figure, type Fact } from '@/components/figures';
import { Spread, Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import { cgNote } from '@/services/advice/cg-note';
import { MEANINGS } from '@/services/glossary';
import { useFormat, useLateResults } from '../hooks';

export function MarginFigures({ rocketId }: { rocketId: string }): ReactElement {
  const format = useFormat();
  const { loadout } = useLateResults(rocketId);
  const { geometry, stability, pressure } = loadout;
  return (
    <Stack gap="xs">
      <Spread>
        {stability && <Figure label="CG" color="cg" value={format.show('length', stability.cgMm)} />}
        <Figure label="CP" color="cp" value={format.show('length', pressure.cpMm)} />
        <Figure label="Diameter" value={format.show('length', geometry.widestMm)} />
      </Spread>
      {stability && (
        <Text variant="note" testID="cg-source">
          {cgNote(loadout, format)}
        </Text>
      )}
    </Stack>
  );
}

/** What only explains the margin. */
export function MoreFigures({ rocketId }: { rocketId: string }): ReactElement {
  const format = useFormat();
  const { geometry, stability, pressure } = useLateResults(rocketId).loadout;
  const facts: Fact[] = [['CP in a breeze', format.show('length', pressure.breezeCpMm)]];
  if (stability) {
    const share = (stability.cpMm - stability.cgMm) / geometry.lengthMm;
    facts.push(['Margin as % of length', `${format.fixed(100 * share, 1)} %`]);
  }
  return (
    <Disclosure label="More figures, and what they mean">
      <Facts facts={facts} />
      <Text variant="figure">{`Positions run from the nose tip. ${MEANINGS.cg} ${MEANINGS.cp}`}</Text>
      <Text variant="figure">{`${MEANINGS.caliber} ${MEANINGS.limit}`}</Text>
      <Text variant="figure">{MEANINGS.cnAlpha}</Text>
    </Disclosure>
  );
}

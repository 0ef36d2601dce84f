import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { MarginDiagram } from '@/components/drawing/diagrams';
import { Answer, Figure } from '@/components/figures';
import { Spread } from '@/components/layout';
import { Text } from '@/components/Text';
import { marginText } from '@/services/advice/wording';
import { MEANINGS } from '@/services/glossary';
import { capitalize } from '@/services/text';
import { NeedsMass, type MassRoutes } from '../components/NeedsMass';
import { useFormat, useLateResults, useLoadout, useVerdict } from '../hooks';

export function MarginPanel({ rocketId, ...routes }: { rocketId: string } & MassRoutes): ReactElement {
  const format = useFormat();
  const loadout = useLoadout(rocketId);
  const verdict = useVerdict(rocketId);
  const { stability } = loadout;
  return (
    <>
      {stability ? (
        <Answer
          label={`Stability margin ${verdict.basis}`}
          value={`${marginText(stability.calibers, format)} cal`}
        >
          <Badge variant="heading" tone={verdict.tone} text={capitalize(stability.state)} testID="state" />
        </Answer>
      ) : (
        <NeedsMass {...routes} />
      )}
      <MarginDiagram loadout={loadout} verdict={verdict} format={format} />
    </>
  );
}

export function MarginFigures({ rocketId }: { rocketId: string }): ReactElement {
  const format = useFormat();
  const { geometry, stability, pressure } = useLateResults(rocketId).loadout;
  const share = stability && (100 * (stability.cpMm - stability.cgMm)) / geometry.lengthMm;
  return (
    <>
      <Spread>
        <Figure label="CG" color="cg" value={stability ? format.show('length', stability.cgMm) : '–'} />
        <Figure label="CP" color="cp" value={format.show('length', pressure.cpMm)} />
        <Figure label="Diameter" value={format.show('length', geometry.widestMm)} />
      </Spread>
      <Spread>
        <Figure label="Margin as % of length" value={share === null ? '–' : `${format.fixed(share, 1)} %`} />
        <Figure label="CP in a breeze" value={format.show('length', pressure.breezeCpMm)} />
      </Spread>
      <Text variant="note">{`${MEANINGS.cg} ${MEANINGS.cp} ${MEANINGS.caliber}`}</Text>
    </>
  );
}

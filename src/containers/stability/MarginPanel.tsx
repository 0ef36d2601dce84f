import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { MarginDiagram } from '@/components/drawing/diagrams';
import { Answer } from '@/components/figures';
import { marginText } from '@/services/advice/wording';
import { capitalize } from '@/services/text';
import type { MassRoutes } from '../components/mass-routes';
import { NeedsMass } from '../components/NeedsMass';
import { useFormat, useLoadout, useVerdict } from '../hooks';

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
        <NeedsMass rocketId={rocketId} {...routes} />
      )}
      <MarginDiagram loadout={loadout} verdict={verdict} format={format} />
    </>
  );
}

import type { ReactElement } from 'react';
import { MarginDiagram } from '@/components/drawing/diagrams';
import { Figure } from '@/components/figures';
import { Spread } from '@/components/layout';
import { marginBasis } from '@/services/advice/wording';
import { useFormat, useLoadout, useVerdict } from '../hooks';

export function MassSummary({ rocketId }: { rocketId: string }): ReactElement | null {
  const format = useFormat();
  const loadout = useLoadout(rocketId);
  const verdict = useVerdict(rocketId);
  const { dry, total, placed, masses } = loadout;
  if (!dry || !total) return null;
  return (
    <>
      <Spread>
        <Figure label="Total mass, no motor" value={format.show('mass', dry.massG)} />
        <Figure label="CG, no motor" value={format.show('length', dry.cgPositionMm)} />
        {placed && <Figure label={`Mass ${marginBasis(loadout)}`} value={format.show('mass', total.massG)} />}
      </Spread>
      <MarginDiagram loadout={loadout} verdict={verdict} format={format} masses={masses.components} />
    </>
  );
}

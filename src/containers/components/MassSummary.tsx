import type { ReactElement } from 'react';
import { MarginDiagram } from '@/components/drawing/diagrams';
import { Figure } from '@/components/figures';
import { Spread } from '@/components/layout';
import { marginBasis } from '@/services/advice/wording';
import { useFormat, useLoadout } from '../hooks';

export function MassSummary({ rocketId }: { rocketId: string }): ReactElement | null {
  const format = useFormat();
  const loadout = useLoadout(rocketId);
  const { dry, total, placed } = loadout;
  if (!dry || !total) return null;
  return (
    <>
      <Spread>
        <Figure label="Total mass" value={format.show('mass', dry.massG)} />
        <Figure label="CG, no motor" value={format.show('length', dry.cgPositionMm)} />
        {placed && <Figure label={`Mass ${marginBasis(loadout)}`} value={format.show('mass', total.massG)} />}
      </Spread>
      <MarginDiagram loadout={loadout} format={format} />
    </>
  );
}

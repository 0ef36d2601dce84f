import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/buttons';
import { MarginDiagram } from '@/components/drawing/diagrams';
import { Answer, Figure } from '@/components/figures';
import { Spread } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { marginBasis, marginText } from '@/services/advice/wording';
import { centerOfPressure, widestDiameter } from '@/services/stability';
import { capitalize } from '@/services/text';
import { useFormat, useLoadout } from '../hooks';

export function MarginPanel({
  rocketId,
  onAddComponent,
}: {
  rocketId: string;
  onAddComponent: () => void;
}): ReactElement {
  const format = useFormat();
  const loadout = useLoadout(rocketId);
  const { rocket, stability } = loadout;
  return (
    <>
      {stability ? (
        <Answer
          label={`Stability margin ${marginBasis(loadout)}`}
          value={`${marginText(stability.calibers, format)} cal`}
        >
          <Badge large tone={stability.state} text={capitalize(stability.state)} testID="state" />
        </Answer>
      ) : (
        <Notice
          tone="info"
          title="Add at least one component"
          text="The margin needs the rocket’s mass, and where it balances."
        >
          <Button kind="primary" icon="add" label="Add component" onPress={onAddComponent} />
        </Notice>
      )}
      <MarginDiagram loadout={loadout} format={format} />
      <Spread>
        <Figure label="CG" color="cg" value={stability ? format.show('length', stability.cgMm) : '–'} />
        <Figure label="CP" color="cp" value={format.show('length', centerOfPressure(rocket).cpMm)} />
        <Figure label="Diameter" value={format.show('length', widestDiameter(rocket))} />
      </Spread>
    </>
  );
}

import type { ReactElement } from 'react';
import { Facts } from '@/components/figures';
import { Section } from '@/components/layout';
import { Text } from '@/components/Text';
import { apogeeOf, dragOn, meanDrag, totalCd, type DragParts } from '@/services/flight';
import { MEANINGS } from '@/services/glossary';
import { flightInputOf } from '@/services/flight-input';
import { useFormat, useLateResults } from '../hooks';

const PART_NAMES: [keyof DragParts, string][] = [
  ['friction', 'Skin friction'],
  ['finEdges', 'Fin edges'],
  ['base', 'Blunt tail'],
  ['nose', 'Nose and flare'],
  ['guide', 'Launch lug or buttons'],
];

export function DragBreakdown({ rocketId }: { rocketId: string }): ReactElement | null {
  const format = useFormat();
  const { loadout, flight } = useLateResults(rocketId);
  const { rocket, geometry, drag, site } = loadout;
  const input = flightInputOf(loadout);
  if (rocket.dragFrom !== 'shape' || flight?.outcome !== 'flies' || !input) return null;

  const parts = meanDrag(drag, flight.series, site);
  const finSets = geometry.finSets.map((fins) => ({ ...fins, edge: 'rounded' as const }));
  const gainM = geometry.finSets.some(({ edge }) => edge === 'square')
    ? apogeeOf({ ...input, cd: dragOn({ ...geometry, finSets }, rocket.finish) }) - flight.apogeeM
    : 0;
  return (
    <Section title="Where the drag comes from">
      <Facts
        facts={[
          ['Mean Cd', format.fixed(totalCd(parts), 2)],
          ...PART_NAMES.map(([part, name]): [string, string] => [name, format.fixed(parts[part], 2)]),
        ]}
      />
      {gainM >= 1 && gainM < Infinity && (
        <Text>{`Sanding the fins’ edges round would gain about ${format.show('altitude', gainM)}.`}</Text>
      )}
      <Text variant="note">{MEANINGS.cd}</Text>
    </Section>
  );
}

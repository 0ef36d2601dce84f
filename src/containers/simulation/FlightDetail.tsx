import type { ReactElement } from 'react';
import { Disclosure } from '@/components/Disclosure';
import { Facts } from '@/components/figures';
import { Text } from '@/components/Text';
import { ratioText } from '@/services/advice/wording';
import { apogeeOf, dragOn, meanDrag, TEXTBOOK_CD, totalCd, type DragParts } from '@/services/flight';
import { flightInputOf, thrustToWeight } from '@/services/flight-input';
import { MEANINGS } from '@/services/glossary';
import { selectFlight } from '@/stores/rockets/selectors';
import { useAppSelector, useFormat, useLateResults } from '../hooks';

type Props = { rocketId: string };

const PART_NAMES: [keyof DragParts, string][] = [
  ['friction', 'Skin friction'],
  ['finEdges', 'Fin edges'],
  ['base', 'Blunt tail'],
  ['nose', 'Nose and flare'],
  ['guide', 'Launch lug or buttons'],
];

function MoreFigures({ rocketId }: Props): ReactElement | null {
  const format = useFormat();
  const { loadout, flight } = useLateResults(rocketId);
  const input = flightInputOf(loadout);
  const ratio = thrustToWeight(loadout);
  if (flight?.outcome !== 'flies' || !input || ratio === null) return null;
  const textbookM = apogeeOf({ ...input, cd: TEXTBOOK_CD });
  return (
    <Facts
      facts={[
        ['Thrust-to-weight', ratioText(ratio, format)],
        ['Coast time', flight.coastS === null ? 'None' : format.show('time', flight.coastS)],
        [
          `Apogee at Cd ${format.fixed(TEXTBOOK_CD, 2)}`,
          textbookM > 0 && textbookM < Infinity ? format.show('altitude', textbookM) : 'None',
        ],
      ]}
    />
  );
}

function DragBreakdown({ rocketId }: Props): ReactElement | null {
  const format = useFormat();
  const { loadout, flight } = useLateResults(rocketId);
  const { rocket, geometry, drag, site } = loadout;
  const input = flightInputOf(loadout);
  if (flight?.outcome !== 'flies' || input?.cd !== drag) return null;

  const parts = meanDrag(drag, flight.series, site);
  const finSets = geometry.finSets.map((fins) => ({ ...fins, edge: 'rounded' as const }));
  const gainM = geometry.finSets.some(({ edge }) => edge === 'square')
    ? apogeeOf({ ...input, cd: dragOn({ ...geometry, finSets }, rocket.finish) }) - flight.apogeeM
    : 0;
  return (
    <>
      <Text variant="strong" role="heading">
        Where the drag comes from
      </Text>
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
    </>
  );
}

/** What only explains the flight, or checks a hand calculation. None of it is worked out until it is opened. */
export function FlightDetail({ rocketId }: Props): ReactElement | false {
  const flies = useAppSelector((state) => selectFlight(state, rocketId)?.outcome === 'flies');
  return (
    flies && (
      <Disclosure label="More figures" summary="Thrust, coast and drag">
        <MoreFigures rocketId={rocketId} />
        <DragBreakdown rocketId={rocketId} />
      </Disclosure>
    )
  );
}

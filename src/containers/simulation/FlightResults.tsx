import type { ReactElement } from 'react';
import { Answer, Facts, Figure } from '@/components/figures';
import { Spread } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { marginBasis, railExitText, ratioText } from '@/services/advice/wording';
import { apogeeOf, TEXTBOOK_CD } from '@/services/flight';
import { flightInputOf, thrustToWeight } from '@/services/flight-input';
import { NeedsMass, type MassRoutes } from '../components/NeedsMass';
import { useFlight, useFormat, useLateResults, useLoadout } from '../hooks';

/** The apogee, or what it still needs. Why a flight has none is a finding. */
export function FlightHeadline({ rocketId, ...routes }: { rocketId: string } & MassRoutes): ReactElement {
  const format = useFormat();
  const loadout = useLoadout(rocketId);
  const flight = useFlight(rocketId);
  const { placed, computedMassG, liftoffMassG } = loadout;
  if (!placed)
    return (
      <Notice
        tone="info"
        title="The simulation needs a motor"
        text="Choose one below. Each is flown for you before you choose."
      />
    );
  if (!flight || liftoffMassG === null) return <NeedsMass {...routes} />;
  const weighed = liftoffMassG === computedMassG ? '' : `, at ${format.show('mass', liftoffMassG)}`;
  return (
    <Answer
      label={`Predicted apogee ${marginBasis(loadout)}${weighed}`}
      value={flight.outcome === 'flies' ? format.show('altitude', flight.apogeeM) : 'None'}
    />
  );
}

/** What the safety officer asks for. */
export function PadFigures({ rocketId }: { rocketId: string }): ReactElement | null {
  const format = useFormat();
  const { loadout, flight } = useLateResults(rocketId);
  const ratio = thrustToWeight(loadout);
  if (flight?.outcome !== 'flies' || ratio === null) return null;
  return (
    <Spread>
      <Figure label="Rail-exit speed" value={railExitText(flight.railExitMs, format)} />
      <Figure label="Thrust-to-weight" value={ratioText(ratio, format)} />
      <Figure
        label="Coast time"
        value={flight.coastS === null ? 'None' : format.show('time', flight.coastS)}
      />
    </Spread>
  );
}

export function FlightFigures({ rocketId }: { rocketId: string }): ReactElement | null {
  const format = useFormat();
  const { loadout, flight } = useLateResults(rocketId);
  const input = flightInputOf(loadout);
  if (flight?.outcome !== 'flies' || !input) return null;
  const textbookM = apogeeOf({ ...input, cd: TEXTBOOK_CD });
  const isFalling = flight.coastS === null;
  return (
    <Facts
      facts={[
        ['Liftoff mass', format.show('mass', input.liftoffMassG)],
        ['Apogee', format.show('altitude', flight.apogeeM)],
        [
          `Apogee at Cd ${format.fixed(TEXTBOOK_CD, 2)}`,
          textbookM > 0 && textbookM < Infinity ? format.show('altitude', textbookM) : 'None',
        ],
        ['Max velocity', format.show('speed', flight.maxVelMs)],
        ['Time to apogee', format.show('time', flight.timeToApogeeS)],
        ['Burnout altitude', isFalling ? 'Past apogee' : format.show('altitude', flight.burnoutAltitudeM)],
        ['Burnout velocity', isFalling ? 'Falling' : format.show('speed', flight.burnoutVelMs)],
      ]}
    />
  );
}

import type { ReactElement } from 'react';
import { Answer, Figure } from '@/components/figures';
import { Columns } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { marginBasis, railExitText } from '@/services/advice/wording';
import type { MassRoutes } from '../components/mass-routes';
import { NeedsMass } from '../components/NeedsMass';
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
  if (!flight || liftoffMassG === null) return <NeedsMass rocketId={rocketId} {...routes} />;
  const weighed = liftoffMassG === computedMassG ? '' : `, at ${format.show('mass', liftoffMassG)}`;
  return (
    <Answer
      label={`Predicted apogee ${marginBasis(loadout)}${weighed}`}
      value={flight.outcome === 'flies' ? format.show('altitude', flight.apogeeM) : 'None'}
    />
  );
}

export function FlightFigures({ rocketId }: { rocketId: string }): ReactElement | null {
  const format = useFormat();
  const { loadout, flight } = useLateResults(rocketId);
  if (flight?.outcome !== 'flies' || loadout.liftoffMassG === null) return null;
  const isFalling = flight.coastS === null;
  return (
    <Columns least={104}>
      <Figure label="Liftoff mass" value={format.show('mass', loadout.liftoffMassG)} />
      <Figure label="Rail-exit speed" value={railExitText(flight.railExitMs, format)} />
      <Figure label="Max velocity" value={format.show('speed', flight.maxVelMs)} />
      <Figure
        label="Burnout altitude"
        value={isFalling ? 'Past apogee' : format.show('altitude', flight.burnoutAltitudeM)}
      />
      <Figure
        label="Burnout velocity"
        value={isFalling ? 'Falling' : format.show('speed', flight.burnoutVelMs)}
      />
      <Figure label="Time to apogee" value={format.show('time', flight.timeToApogeeS)} />
    </Columns>
  );
}

import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Answer, Facts, Figure } from '@/components/figures';
import { Spread } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { adviseDelay } from '@/services/advice/delay';
import { delayText, FAILED_FLIGHTS, marginBasis, railExitText } from '@/services/advice/wording';
import { useFlight, useFormat, useLoadout } from '../hooks';

/** The apogee and what is needed at the pad, or why there is none. */
export function FlightHeadline({
  rocketId,
  onAddComponent,
}: {
  rocketId: string;
  onAddComponent: () => void;
}): ReactElement {
  const format = useFormat();
  const loadout = useLoadout(rocketId);
  const flight = useFlight(rocketId);
  const { placed, stability } = loadout;

  if (!placed)
    return (
      <Notice
        tone="info"
        title="The simulation needs a motor"
        text="Choose one below. Each is flown for you before you choose."
      />
    );
  if (!flight) {
    return (
      <Notice tone="info" title="Add at least one component" text="Or enter the liftoff mass below.">
        <Button kind="primary" icon="add" label="Add component" onPress={onAddComponent} />
      </Notice>
    );
  }
  if (flight.outcome !== 'flies') {
    return (
      <Notice
        tone="danger"
        title={FAILED_FLIGHTS[flight.outcome].title}
        text={FAILED_FLIGHTS[flight.outcome].cause}
      />
    );
  }
  const overrideG = loadout.rocket.liftoffMassOverrideG;
  const override = overrideG === null ? '' : `, at the ${format.show('mass', overrideG)} you entered`;
  const delay = adviseDelay(placed.motor, flight);
  return (
    <>
      <Answer
        label={`Predicted apogee ${marginBasis(loadout)}${override}`}
        value={format.show('altitude', flight.apogeeM)}
      />
      <Spread>
        <Figure label="Rail-exit speed" value={railExitText(flight.railExitMs, format)} />
        <Figure label="Coast time" value={format.show('time', delay.coastS)} />
        <Figure label="Nearest delay" value={delayText(placed.motor, delay, format)} />
      </Spread>
      {stability?.state === 'unstable' && (
        <Notice
          tone="danger"
          text="The rocket is unstable with this motor, and will not fly the straight path shown here."
        />
      )}
    </>
  );
}

export function FlightFigures({ rocketId }: { rocketId: string }): ReactElement | null {
  const format = useFormat();
  const flight = useFlight(rocketId);
  const { liftoffMassG } = useLoadout(rocketId);
  if (flight?.outcome !== 'flies' || liftoffMassG === null) return null;
  return (
    <Facts
      facts={[
        ['Liftoff mass', format.show('mass', liftoffMassG)],
        ['Apogee', format.show('altitude', flight.apogeeM)],
        ['Max velocity', format.show('speed', flight.maxVelMs)],
        ['Time to apogee', format.show('time', flight.timeToApogeeS)],
        ['Burnout altitude', format.show('altitude', flight.burnoutAltitudeM)],
        ['Burnout velocity', format.show('speed', flight.burnoutVelMs)],
      ]}
    />
  );
}

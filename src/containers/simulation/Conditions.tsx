import type { ReactElement } from 'react';
import { Disclosure } from '@/components/Disclosure';
import { Choice, optionsOf } from '@/components/fields/Choice';
import { Columns } from '@/components/layout';
import { conditionsText } from '@/services/advice/wording';
import { standardTemperatureC } from '@/services/flight';
import { MEANINGS } from '@/services/glossary';
import { FINISHES } from '@/services/records';
import { cdSchema, elevationSchema, temperatureSchema } from '@/services/validation/flight-inputs';
import { selectLoggedFlights } from '@/stores/build-log/selectors';
import { selectLoadout } from '@/stores/rockets/selectors';
import { selectFormat } from '@/stores/settings/selectors';
import { settingsChanged } from '@/stores/settings/slice';
import { LiveNumber } from '../forms/LiveNumber';
import { useAppDispatch, useAppSelector, useFormat, useRocketField } from '../hooks';
import { LiftoffMass } from './LiftoffMass';
import { RailInputs } from './RailInputs';

type Props = { rocketId: string };

const DRAG_SOURCES = [
  { value: 'shape', label: 'From the shape' },
  { value: 'flights', label: 'From flights' },
  { value: 'fixed', label: 'Fixed Cd' },
] as const;

function Field(): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const site = useAppSelector((state) => state.records.settings.site);
  return (
    <Columns least={110}>
      <LiveNumber
        label="Field elevation"
        quantity="altitude"
        help="For all your rockets."
        schema={elevationSchema(format)}
        value={site.elevationM}
        onChange={(elevationM) => dispatch(settingsChanged({ site: { ...site, elevationM } }))}
      />
      <LiveNumber
        label="Temperature"
        quantity="temperature"
        help={`Empty is a standard day: ${format.show('temperature', standardTemperatureC(site.elevationM))}.`}
        schema={temperatureSchema(format)}
        value={site.temperatureC}
        onChange={(temperatureC) => dispatch(settingsChanged({ site: { ...site, temperatureC } }))}
      />
    </Columns>
  );
}

function FixedCd({ rocketId }: Props): ReactElement {
  return (
    <LiveNumber
      label="Drag coefficient (Cd)"
      quantity="plain"
      schema={cdSchema(useFormat())}
      {...useRocketField(rocketId, 'cd')}
    />
  );
}

const Finish = ({ rocketId }: Props): ReactElement => (
  <Choice
    label="Finish"
    help="The fins’ thickness and edges are in Design."
    options={optionsOf(FINISHES)}
    {...useRocketField(rocketId, 'finish')}
  />
);

function Drag({ rocketId }: Props): ReactElement {
  const dragFrom = useRocketField(rocketId, 'dragFrom');
  const isMatched = dragFrom.value === 'flights';
  const hasFlights = useAppSelector((state) => selectLoggedFlights(state, rocketId).length > 0);
  return (
    <>
      <Choice
        label="Drag"
        help={
          isMatched
            ? 'Each motor is matched to its own logged flights. Any other goes by the shape.'
            : MEANINGS.cd
        }
        options={DRAG_SOURCES.filter(({ value }) => value !== 'flights' || hasFlights || isMatched)}
        {...dragFrom}
      />
      {dragFrom.value === 'fixed' ? <FixedCd rocketId={rocketId} /> : <Finish rocketId={rocketId} />}
    </>
  );
}

/** Rail, field and drag in one line, which opens them. The target and the mass come first, nearest to the apogee. */
export function Conditions({ rocketId, showsMass }: Props & { showsMass?: boolean }): ReactElement {
  const summary = useAppSelector((state) => {
    const loadout = selectLoadout(state, rocketId);
    if (!loadout) return '';
    const format = selectFormat(state);
    const { targetApogeeM } = loadout.rocket;
    const target =
      showsMass && targetApogeeM !== null ? ` · target ${format.show('altitude', targetApogeeM)}` : '';
    return conditionsText(loadout, format) + target;
  });
  return (
    <Disclosure label="Conditions" summary={summary}>
      {showsMass && <LiftoffMass rocketId={rocketId} />}
      <RailInputs rocketId={rocketId} />
      <Field />
      <Drag rocketId={rocketId} />
    </Disclosure>
  );
}

import type { ReactElement } from 'react';
import { Disclosure } from '@/components/Disclosure';
import { Choice, optionsOf } from '@/components/fields/Choice';
import { Columns } from '@/components/layout';
import { conditionsText } from '@/services/advice/wording';
import { defaultFinThicknessMm, standardTemperatureC } from '@/services/flight';
import { MEANINGS } from '@/services/glossary';
import { FIN_EDGES, FINISHES } from '@/services/records';
import {
  cdSchema,
  elevationSchema,
  finThicknessSchema,
  railLengthSchema,
  temperatureSchema,
} from '@/services/validation/flight-inputs';
import { selectLoadout } from '@/stores/rockets/selectors';
import { selectFormat } from '@/stores/settings/selectors';
import { settingsChanged } from '@/stores/settings/slice';
import { LiveNumber } from '../forms/LiveNumber';
import { useAppDispatch, useAppSelector, useFormat, useRocketField } from '../hooks';
import { AltimeterMatch } from './AltimeterMatch';

type Props = { rocketId: string };

const DRAG_SOURCES = [
  { value: 'shape', label: 'From the shape' },
  { value: 'fixed', label: 'Fixed Cd' },
] as const;

function RailLength({ rocketId }: Props): ReactElement {
  return (
    <LiveNumber
      label="Rail length"
      quantity="rail"
      help="Or the launch rod’s."
      schema={railLengthSchema(useFormat())}
      {...useRocketField(rocketId, 'railLength')}
    />
  );
}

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

function Surfaces({ rocketId }: Props): ReactElement {
  const format = useFormat();
  const bodyDiameter = useRocketField(rocketId, 'bodyDiameter').value;
  return (
    <>
      <LiveNumber
        label="Fin thickness"
        quantity="length"
        help={`Empty is ${format.show('length', defaultFinThicknessMm({ bodyDiameter }))}, which is usual for this tube.`}
        schema={finThicknessSchema(format, { bodyDiameter })}
        {...useRocketField(rocketId, 'finThicknessMm')}
      />
      <Choice label="Fin edges" options={optionsOf(FIN_EDGES)} {...useRocketField(rocketId, 'finEdge')} />
      <Choice label="Finish" options={optionsOf(FINISHES)} {...useRocketField(rocketId, 'finish')} />
    </>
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

function Drag({ rocketId }: Props): ReactElement {
  const dragFrom = useRocketField(rocketId, 'dragFrom');
  return (
    <>
      <Choice label="Drag" help={MEANINGS.cd} options={DRAG_SOURCES} {...dragFrom} />
      {dragFrom.value === 'shape' ? (
        <Surfaces rocketId={rocketId} />
      ) : (
        <>
          <FixedCd rocketId={rocketId} />
          <AltimeterMatch rocketId={rocketId} />
        </>
      )}
    </>
  );
}

/** Rail, field and drag in one line, which opens them. */
export function Conditions({ rocketId }: Props): ReactElement {
  const summary = useAppSelector((state) => {
    const loadout = selectLoadout(state, rocketId);
    return loadout ? conditionsText(loadout, selectFormat(state)) : '';
  });
  return (
    <Disclosure label="Conditions" summary={summary}>
      <RailLength rocketId={rocketId} />
      <Field />
      <Drag rocketId={rocketId} />
    </Disclosure>
  );
}

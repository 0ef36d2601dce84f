import type { ReactElement } from 'react';
import { Choice } from '@/components/fields/Choice';
import { isStarterRod, railChoicesMm } from '@/services/advice/rail';
import { guideHeightMmOf } from '@/services/flight-input';
import { guideHeightSchema, railLengthSchema } from '@/services/validation/flight-inputs';
import { LiveNumber } from '../forms/LiveNumber';
import { useFormat, useLoadout, useRocketField } from '../hooks';

type Props = { rocketId: string };

export function UsualRails({ rocketId }: Props): ReactElement {
  const format = useFormat();
  const mountMm = useRocketField(rocketId, 'mountDiameterMm').value;
  const rail = useRocketField(rocketId, 'railLength');
  const options = railChoicesMm(rail.value, mountMm, format).map((value) => ({
    value,
    label: format.show('rail', value) + (isStarterRod(value) ? ' (starter set)' : ''),
  }));
  return <Choice hideLabel label="Usual rail lengths" options={options} {...rail} />;
}

function GuideHeight({ rocketId }: Props): ReactElement {
  const format = useFormat();
  const { rocket, geometry } = useLoadout(rocketId);
  const { size, digits } = format.unit('length');
  const assumedMm = guideHeightMmOf({ ...rocket, guideHeightMm: null }, geometry.lengthMm);
  return (
    <LiveNumber
      label="Guide height"
      quantity="length"
      placeholder={format.fixed(assumedMm / size, digits - 1)}
      help="From the tail up to the lug, or to the upper rail button. Empty is an estimate."
      schema={guideHeightSchema(format, rocket.railLength, geometry.lengthMm)}
      {...useRocketField(rocketId, 'guideHeightMm')}
    />
  );
}

/** The rail, and where on the rocket it holds. */
export const RailInputs = ({ rocketId }: Props): ReactElement => (
  <>
    <LiveNumber
      label="Rail length"
      quantity="rail"
      help="Or the launch rod’s."
      schema={railLengthSchema(useFormat())}
      {...useRocketField(rocketId, 'railLength')}
    />
    <UsualRails rocketId={rocketId} />
    <GuideHeight rocketId={rocketId} />
  </>
);

import type { ReactElement } from 'react';
import { Checkbox } from '@/components/fields/Checkbox';
import { Choice, type Option } from '@/components/fields/Choice';
import { Text } from '@/components/Text';
import { ejectionOf } from '@/services/advice/delay';
import { delayText, timingText } from '@/services/advice/wording';
import { useFormat, useLateResults, useRocketField } from '../hooks';

function Delays({ rocketId }: { rocketId: string }): ReactElement | null {
  const format = useFormat();
  const { loadout, flight } = useLateResults(rocketId);
  const { onChange } = useRocketField(rocketId, 'delay');
  const ejection = ejectionOf(loadout, flight);
  if (ejection.sold.length === 0)
    return flight && <Text variant="figure">{delayText(ejection, format)}</Text>;

  const options: Option<string | null>[] = ejection.sold.map((each) => ({
    value: each.delay,
    label: format.show('time', each.delayS),
    detail: each.delayS === 0 ? 'booster' : timingText(each, format),
  }));
  if (loadout.placed?.motor.delays.includes('P'))
    options.push({ value: 'P', label: 'Plugged', detail: 'no charge' });
  return (
    <Choice
      label="Ejection delay, against apogee"
      options={options}
      value={ejection.delay}
      onChange={onChange}
    />
  );
}

export const ElectronicEjection = ({ rocketId }: { rocketId: string }): ReactElement => (
  <Checkbox label="Electronics open the parachute" {...useRocketField(rocketId, 'electronicEjection')} />
);

export const DelayChoice = ({ rocketId }: { rocketId: string }): ReactElement => (
  <>
    <Delays rocketId={rocketId} />
    <ElectronicEjection rocketId={rocketId} />
  </>
);

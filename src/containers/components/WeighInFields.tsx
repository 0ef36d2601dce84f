import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import type { CorrectableLine } from '@/services/masses/corrections';
import type { Weighed } from '@/services/validation/masses';
import { FormNumber } from '../forms/fields';
import { useFormat } from '../hooks';
import { landmarks, StillBalances } from './BalanceFields';

interface Props {
  weighed: Weighed;
  kind: CorrectableLine['kind'];
  autoFocus?: boolean;
}

/** What a new weigh-in and the correction of a line share. */
export function WeighInFields({ weighed, kind, autoFocus }: Props): ReactElement {
  const format = useFormat();
  const { build, component, beforeG } = weighed;
  const isWhole = kind === 'whole';
  const what = isWhole
    ? 'With the parachute packed. It replaces the sum of the parts.'
    : 'Without the motor.';
  const before =
    beforeG === null ? '' : ` It was ${format.show('mass', beforeG)}. To add to that, start with +.`;
  const how = isWhole
    ? 'Its CG (center of gravity): rest it on a ruler’s edge until it lies level, and measure from'
    : 'From';
  return (
    <>
      <Text variant="heading">{component?.name ?? 'Whole rocket, without the motor'}</Text>
      {kind !== 'moved' && (
        <FormNumber
          name="massG"
          quantity="mass"
          label="Measured mass"
          help={what + before}
          autoFocus={autoFocus}
          submits={!isWhole}
        />
      )}
      <FormNumber
        name="cgPositionMm"
        quantity="length"
        label="Balance point"
        placeholder={kind === 'weighed' ? 'Unchanged' : undefined}
        help={`${how} the rocket’s nose tip. ${landmarks(build.rocket, format)}`}
        submits
      />
      {kind === 'weighed' && <StillBalances weighed={weighed} />}
    </>
  );
}

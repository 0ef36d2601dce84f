import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import type { PartLine } from '@/services/validation/corrections';
import type { Weighed } from '@/services/validation/masses';
import { FormNumber } from '../forms/fields';
import { useFormat } from '../hooks';
import { landmarks, StillBalances } from './BalanceFields';

interface Props {
  name: string;
  weighed: Weighed;
  kind: PartLine['kind'];
  autoFocus?: boolean;
}

/** What a component's weigh-in and the correction of one of its lines share. */
export function WeighInFields({ name, weighed, kind, autoFocus }: Props): ReactElement {
  const format = useFormat();
  const { build, component } = weighed;
  const before = component
    ? ` It was ${format.show('mass', component.massG)}. To add to that, start with +.`
    : '';
  return (
    <>
      <Text variant="heading">{name}</Text>
      {kind !== 'moved' && (
        <FormNumber
          name="massG"
          quantity="mass"
          label="Measured mass"
          help={`Without the motor.${before}`}
          autoFocus={autoFocus}
          submits
        />
      )}
      <FormNumber
        name="cgPositionMm"
        quantity="length"
        label="Balance point"
        placeholder={kind === 'weighed' ? 'Unchanged' : undefined}
        help={`From the rocket’s nose tip. ${landmarks(build.rocket, format)}`}
        submits
      />
      {kind === 'weighed' && <StillBalances weighed={weighed} />}
    </>
  );
}

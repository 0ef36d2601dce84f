import { memo, type ReactElement } from 'react';
import { Columns } from '@/components/layout';
import { FormChoice } from '../forms/fields';
import { DimensionField } from './DimensionField';
import { PartSection, type PartProps } from './PartSection';

const SHAPES = [
  { value: false, label: 'Conical' },
  { value: true, label: 'Curved' },
];

export const TransitionFields = memo(function TransitionFields(props: PartProps): ReactElement {
  const { index, onFocus } = props;
  const shared = { part: 'transition', index, onFocus } as const;
  return (
    <PartSection {...props}>
      <FormChoice name={`transitions.${index}.curved`} label="Transition shape" hideLabel options={SHAPES} />
      <Columns>
        <DimensionField {...shared} dimension="foreD" />
        <DimensionField {...shared} dimension="aftD" />
        <DimensionField {...shared} dimension="length" />
        <DimensionField {...shared} dimension="position" />
      </Columns>
    </PartSection>
  );
});

import type { ReactElement } from 'react';
import { dimensionOf, type Focus } from '@/services/airframe/dimensions';
import { FormNumber } from '../forms/fields';

export type OnFocus = (focus: Focus | null) => void;

const LISTS = { transition: 'transitions', fins: 'finSets' };

type Props = Focus & {
  onFocus: OnFocus;
  placeholder?: string;
  /** Follows the dimension's own help. */
  moreHelp?: string;
};

export function DimensionField({ onFocus, placeholder, moreHelp, ...focus }: Props): ReactElement {
  const { label, help } = dimensionOf(focus);
  return (
    <FormNumber
      name={
        focus.part === 'body' ? focus.dimension : `${LISTS[focus.part]}.${focus.index}.${focus.dimension}`
      }
      quantity="length"
      label={label}
      help={moreHelp ? `${help} ${moreHelp}` : help}
      placeholder={placeholder}
      onFocus={() => onFocus(focus)}
    />
  );
}

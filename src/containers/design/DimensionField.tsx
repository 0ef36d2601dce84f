import type { ReactElement } from 'react';
import { dimensionOf, type Focus } from '@/services/airframe/dimensions';
import { FormNumber } from '../forms/fields';

export type OnFocus = (focus: Focus | null) => void;

const LISTS = { transition: 'transitions', fins: 'finSets' };

type Props = Focus & {
  onFocus: OnFocus;
  /** Where new lengths carry a position that has not been retyped. */
  shown?: number;
  mayBeFlush?: boolean;
};

export function DimensionField({ onFocus, shown, mayBeFlush, ...focus }: Props): ReactElement {
  const { label, help } = dimensionOf(focus);
  return (
    <FormNumber
      name={
        focus.part === 'body' ? focus.dimension : `${LISTS[focus.part]}.${focus.index}.${focus.dimension}`
      }
      shown={shown}
      quantity="length"
      label={label}
      help={mayBeFlush ? `${help} Leave empty if the root ends at the tail.` : help}
      placeholder={mayBeFlush ? 'Flush with the tail' : undefined}
      onFocus={() => onFocus(focus)}
    />
  );
}

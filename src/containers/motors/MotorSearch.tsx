import debounce from 'lodash.debounce';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { EmptyState } from '@/components/EmptyState';
import type { Option } from '@/components/fields/Choice';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { nameWithDelay } from '@/services/advice/motor-name';
import { leftOutMotors } from '@/services/motors/library';
import { delayIn, searchNames } from '@/services/motors/search';
import { motorTitle } from '@/services/motors/specs';
import type { Motor } from '@/services/records';
import type { Format } from '@/services/units';

const DEBOUNCE_MS = 150;

export function MotorSearch({ onSearch }: { onSearch: (query: string) => void }): ReactElement {
  const [text, setText] = useState('');
  const [search] = useState(() => debounce(onSearch, DEBOUNCE_MS));
  useEffect(() => () => search.cancel(), [search]);
  const type = (typed: string): void => {
    setText(typed);
    search(typed.trim());
  };
  return (
    <TextField
      label="Search motors"
      hideLabel
      icon="search"
      placeholder="C6-5, Estes, H128…"
      verbatim
      value={text}
      onChange={type}
    />
  );
}

const FLAWS = {
  'no-mass': 'lists no mass for it',
  'no-curve': 'has no thrust curve for it',
  contradictory: 'has figures for it that contradict each other',
};

const NAMED = 3;
// A search that finds more than this is not for one motor.
const FEW = 5;

interface Props {
  query: string;
  found: readonly Motor[];
  onAddCustom: (designation: string) => void;
}

/** Says so when nothing was found, or when the motor that was meant may be one that is left out. */
export function NoMotorsFound({ query, found, onAddCustom }: Props): ReactElement | false {
  // Someone who searches for a C6 and gets four is not after a fifth that was left out.
  const leftOut = (query && found.length <= FEW ? searchNames(leftOutMotors(), query) : []).filter(
    ({ commonName }) => !found.some((motor) => motor.commonName === commonName),
  );
  const why = leftOut
    .slice(0, NAMED)
    .map((motor) => `${motorTitle(motor)} is left out: ThrustCurve.org ${FLAWS[motor.flaw]}.`)
    .join(' ');
  const designation = leftOut.length === 1 ? nameWithDelay(leftOut[0].designation, delayIn(query)) : query;
  const add = <Button icon="add" label="Add it as a custom motor" onPress={() => onAddCustom(designation)} />;
  if (found.length > 0)
    return (
      why !== '' && (
        <Notice tone="info" text={why}>
          {add}
        </Notice>
      )
    );
  return (
    <EmptyState
      icon="search"
      title="No motors found"
      text={why || 'Check the spelling, or shorten the search.'}
    >
      {add}
    </EmptyState>
  );
}

export const diameterOptions = (diameters: number[], format: Format): Option<number | null>[] =>
  diameters.map((value) => ({ value, label: format.show('motorDiameter', value) }));

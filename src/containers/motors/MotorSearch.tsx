import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import type { Option } from '@/components/fields/Choice';
import { TextField } from '@/components/fields/TextField';
import type { Format } from '@/services/units';

const DEBOUNCE_MS = 150;

export function MotorSearch({ onSearch }: { onSearch: (query: string) => void }): ReactElement {
  const [text, setText] = useState('');
  const search = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);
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

export const diameterOptions = (
  diameters: number[],
  anyLabel: string,
  format: Format,
): Option<number | null>[] => [
  { value: null, label: anyLabel },
  ...diameters.map((value) => ({ value, label: format.show('motorDiameter', value) })),
];

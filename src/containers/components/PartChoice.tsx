import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '@/components/fields/TextField';
import { CATEGORY_NAMES, searchParts } from '@/services/stock';
import { selectPart, selectParts } from '@/stores/inventory/selectors';
import { FormChoice } from '../forms/fields';
import { useAppSelector } from '../hooks';

const SHOWN = 6;

/** A few parts are all offered; among many, a search finds the one. */
export function PartChoice(): ReactElement | null {
  const parts = useAppSelector(selectParts);
  const partId = useWatch<{ partId: string | null }, 'partId'>({ name: 'partId' });
  const linked = useAppSelector((state) => selectPart(state, partId));
  const [query, setQuery] = useState('');
  if (parts.length === 0) return null;

  const found = searchParts(parts, query);
  const first = found.slice(0, SHOWN);
  const offered = linked && !first.includes(linked) ? [...first, linked] : first;
  return (
    <>
      {parts.length > SHOWN && (
        <TextField
          label="Find an inventory part"
          icon="search"
          placeholder="Name or category"
          verbatim
          value={query}
          onChange={setQuery}
        />
      )}
      <FormChoice
        name="partId"
        label="Inventory part"
        help={found.length > SHOWN ? `${SHOWN} of ${found.length}. Search for the others.` : undefined}
        options={[
          { value: null, label: 'None' },
          ...offered.map(({ id, name, category }) => ({
            value: id,
            label: `${name} · ${CATEGORY_NAMES[category]}`,
          })),
        ]}
      />
    </>
  );
}

import { memo, useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Choice, optionsOf } from '@/components/fields/Choice';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Bar, List } from '@/components/Screen';
import { Text } from '@/components/Text';
import { searchMotors, type MotorFilter } from '@/services/motors/search';
import { diametersOf, motorTitle } from '@/services/motors/specs';
import { IMPULSE_CLASSES, type Motor } from '@/services/records';
import { countOf } from '@/services/text';
import { selectMotors } from '@/stores/motors/selectors';
import { useAppSelector, useFormat } from '../hooks';
import { diameterOptions, MotorSearch } from './MotorSearch';

type Filter = Required<Omit<MotorFilter, 'query'>>;

const SOURCES = [{ value: null, label: 'All motors' }, ...optionsOf(['bundled', 'custom'] as const)];
const CLASSES = [{ value: null, label: 'Any class' }, ...optionsOf(IMPULSE_CLASSES)];

const Filters = memo(function Filters({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
}): ReactElement {
  const diameters = diameterOptions(diametersOf(useAppSelector(selectMotors)), 'Any diameter', useFormat());
  return (
    <Stack gap="xs">
      <Choice
        hideLabel
        label="Source"
        options={SOURCES}
        value={filter.source}
        onChange={(source) => onChange({ ...filter, source })}
      />
      <Choice
        hideLabel
        scrolls
        label="Class"
        options={CLASSES}
        value={filter.impulseClass}
        onChange={(impulseClass) => onChange({ ...filter, impulseClass })}
      />
      <Choice
        hideLabel
        scrolls
        label="Diameter"
        options={diameters}
        value={filter.diameterMm}
        onChange={(diameterMm) => onChange({ ...filter, diameterMm })}
      />
    </Stack>
  );
});

const MotorRow = memo(function MotorRow({
  motor,
  onOpen,
}: {
  motor: Motor;
  onOpen: (motorId: string) => void;
}): ReactElement {
  const format = useFormat();
  const details = [
    `Class ${motor.impulseClass}`,
    format.show('motorDiameter', motor.diameterMm),
    format.show('impulse', motor.totalImpulseNs),
    ...(motor.source === 'custom' ? ['custom'] : []),
    ...(motor.availability === 'discontinued' ? ['discontinued'] : []),
  ];
  return (
    <ListRow
      testID="motor"
      title={motorTitle(motor)}
      detail={details.join(' · ')}
      onPress={() => onOpen(motor.id)}
    />
  );
});

export function MotorLibrary({ onOpen }: { onOpen: (motorId: string) => void }): ReactElement {
  const motors = useAppSelector(selectMotors);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>({ source: null, impulseClass: null, diameterMm: null });
  const found = useMemo(() => searchMotors(motors, { ...filter, query }), [motors, filter, query]);
  return (
    <>
      <Bar edge="top">
        <MotorSearch onSearch={setQuery} />
      </Bar>
      <List
        data={found}
        // By place, so that a search rewrites the rows rather than mounting new ones.
        keyExtractor={(_, place) => String(place)}
        renderItem={({ item }) => <MotorRow motor={item} onOpen={onOpen} />}
        firstRows={8}
        header={
          <Stack gap="s">
            <Filters filter={filter} onChange={setFilter} />
            <Text variant="note" testID="motor-count">
              {countOf(found.length, 'motor')}
            </Text>
          </Stack>
        }
        empty={
          <EmptyState
            icon="search"
            title="No motors found"
            text="Shorten the search, clear a filter, or add a custom motor."
          />
        }
      />
    </>
  );
}

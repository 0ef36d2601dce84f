import { memo, useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Choice, optionsOf } from '@/components/fields/Choice';
import { Stack } from '@/components/layout';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Bar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { motorLevelOf } from '@/services/advice/level';
import { searchMotors, type MotorFilter } from '@/services/motors/search';
import { diametersOf, motorTitle } from '@/services/motors/specs';
import { IMPULSE_CLASSES, type Motor } from '@/services/records';
import { countOf } from '@/services/text';
import { selectMotors } from '@/stores/motors/selectors';
import { useAppSelector, useFormat } from '../hooks';
import { diameterOptions, MotorSearch, NoMotorsFound } from './MotorSearch';

type Filter = Required<Omit<MotorFilter, 'query'>>;

const NO_FILTER: Filter = { source: null, impulseClass: null, diameterMm: null };
const SOURCES = [{ value: null, label: 'All motors' }, ...optionsOf(['bundled', 'custom'] as const)];
const CLASSES = [{ value: null, label: 'Any class' }, ...optionsOf(IMPULSE_CLASSES)];

function Filters({
  filter,
  diameters,
  onChange,
}: {
  filter: Filter;
  diameters: number[];
  onChange: (filter: Filter) => void;
}): ReactElement {
  const format = useFormat();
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
        options={[{ value: null, label: 'Any diameter' }, ...diameterOptions(diameters, format)]}
        value={filter.diameterMm}
        onChange={(diameterMm) => onChange({ ...filter, diameterMm })}
      />
    </Stack>
  );
}

const MotorRow = memo(function MotorRow({
  motor,
  onOpen,
}: {
  motor: Motor;
  onOpen: (motorId: string) => void;
}): ReactElement {
  const format = useFormat();
  const level = motorLevelOf(motor).needed;
  const details = [
    `Class ${motor.impulseClass}`,
    format.show('motorDiameter', motor.diameterMm),
    format.show('impulse', motor.totalImpulseNs),
    ...(level > 0 ? [`Level ${level}`] : []),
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

export function MotorLibrary({
  onOpen,
  onAddCustom,
}: {
  onOpen: (motorId: string) => void;
  onAddCustom: (designation: string) => void;
}): ReactElement {
  const motors = useAppSelector(selectMotors);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const diameters = diametersOf(motors);
  // A diameter's chip goes with the last motor of that size, and its filter with it.
  if (filter.diameterMm !== null && !diameters.includes(filter.diameterMm))
    setFilter({ ...filter, diameterMm: null });
  const found = searchMotors(motors, { ...filter, query });
  const hiddenCount = query || found.length === 0 ? searchMotors(motors, { query }).length - found.length : 0;
  return (
    <>
      <Bar edge="top">
        <MotorSearch onSearch={setQuery} />
      </Bar>
      <List
        data={found}
        // By place, so that a search rewrites the rows rather than mounting new ones.
        keyOf={(_, place) => String(place)}
        renderItem={(item) => <MotorRow motor={item} onOpen={onOpen} />}
        firstRows={8}
        subject={JSON.stringify([query, filter])}
        header={
          <Stack gap="s">
            <Filters filter={filter} diameters={diameters} onChange={setFilter} />
            <Text variant="note" testID="motor-count">
              {countOf(found.length, 'motor')}
            </Text>
            {hiddenCount > 0 ? (
              <Notice tone="info" text={`The filters hide ${countOf(hiddenCount, 'motor')}.`}>
                <Button label="Clear the filters" onPress={() => setFilter(NO_FILTER)} />
              </Notice>
            ) : (
              <NoMotorsFound query={query} found={found} onAddCustom={onAddCustom} />
            )}
          </Stack>
        }
      />
    </>
  );
}

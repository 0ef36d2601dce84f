import { useDeferredValue, useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Fill, Row, Stack } from '@/components/layout';
import { List } from '@/components/List';
import { Bar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme';
import { foundItems, loadedTrial, rankedItems, type PickerItem } from '@/services/advice/picker-list';
import { rankForMount, tryMotor, type MotorTrial } from '@/services/advice/ranking';
import type { Loadout } from '@/services/loadout';
import { searchMotors } from '@/services/motors/search';
import { countOf } from '@/services/text';
import { selectMotors } from '@/stores/motors/selectors';
import { chooseMotor } from '@/stores/rockets/thunks';
import type { MassRoutes } from '../components/mass-routes';
import { useAppDispatch, useAppSelector, useLoadout } from '../hooks';
import { MotorSearch, NoMotorsFound } from '../motors/MotorSearch';
import { Findings } from '../rockets/Findings';
import { Conditions } from './Conditions';
import { MountLimits, MountQuestion } from './MountInputs';
import { Obstacles } from './Obstacles';
import { TrialRow } from './TrialRow';

interface Props extends MassRoutes {
  rocketId: string;
  onChosen: () => void;
  onAddCustom: (designation: string) => void;
}

export function MotorPicker({ rocketId, onChosen, onAddCustom, ...massRoutes }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const motors = useAppSelector(selectMotors);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<'lowest' | 'highest'>('lowest');
  // It stops following the store once a motor is chosen, or all would be flown again as the screen slides away.
  const [frozen, setFrozen] = useState<Loadout>();
  // A frame late, so that a key in one of the inputs above shows before every motor is flown again.
  const stored = useDeferredValue(useLoadout(rocketId));
  const loadout = frozen ?? stored;
  const { mountDiameterMm } = loadout.rocket;
  const isAsking = mountDiameterMm === null && !query;

  const ranking = rankForMount(loadout, motors, order);
  const count = ranking.recommended.length + ranking.others.length;
  // A search covers the whole library, so that a motor which does not fit can say why.
  const found = query ? searchMotors(motors, { query }) : [];
  const loaded = loadedTrial(loadout);
  const items = query ? foundItems(loadout, found, query) : isAsking ? [] : rankedItems(ranking, loaded);
  const choose = ({ motor, delay }: MotorTrial): void => {
    setFrozen(loadout);
    dispatch(chooseMotor(rocketId, motor, delay));
    onChosen();
  };
  const renderItem = (item: PickerItem): ReactElement => {
    if (typeof item === 'string')
      return (
        <Text variant="heading" role="heading" style={{ paddingTop: SPACE.l }}>
          {item}
        </Text>
      );
    const trial = 'askedDelay' in item ? tryMotor(loadout, item.motor, item.askedDelay) : item;
    const isLoaded = trial.motor.id === loaded?.motor.id && trial.delay === loaded.delay;
    return <TrialRow trial={trial} isLoaded={isLoaded} onChoose={choose} />;
  };

  return (
    <>
      <Bar edge="top">
        <MotorSearch onSearch={setQuery} />
      </Bar>
      <List
        data={items}
        keyOf={(_, place) => String(place)}
        renderItem={renderItem}
        firstRows={3}
        subject={`${query}/${mountDiameterMm}/${order}`}
        header={
          <Stack gap="s">
            {isAsking && <MountQuestion rocketId={rocketId} />}
            {!query && !isAsking && <MountLimits rocketId={rocketId} />}
            {!isAsking && <Conditions rocketId={rocketId} />}
            {!isAsking && <Findings rocketId={rocketId} place="picker" {...massRoutes} />}
            {!query && count > 0 && (
              <Row>
                <Fill>
                  <Text variant="strongFigure" testID="ranking-status">
                    {`${ranking.recommended.length} of ${countOf(count, 'motor')} recommended`}
                  </Text>
                </Fill>
                <Button
                  kind="plain"
                  icon="order"
                  label={order === 'lowest' ? 'Lowest first' : 'Highest first'}
                  onPress={() => setOrder(order === 'lowest' ? 'highest' : 'lowest')}
                />
              </Row>
            )}
            {!query && !isAsking && (
              <Obstacles loadout={loadout} ranking={ranking} onWeighWhole={() => massRoutes.onWeigh()} />
            )}
            {query !== '' && <NoMotorsFound query={query} found={found} onAddCustom={onAddCustom} />}
          </Stack>
        }
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Fill, Row, Stack } from '@/components/layout';
import { List } from '@/components/List';
import { Bar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme';
import { mountSizes, rankForMount, tryMotor, type MotorTrial } from '@/services/advice/ranking';
import type { Loadout } from '@/services/loadout';
import { delayIn, searchMotors } from '@/services/motors/search';
import type { Motor } from '@/services/records';
import { countOf } from '@/services/text';
import { selectMotors } from '@/stores/motors/selectors';
import { chooseMotor } from '@/stores/rockets/thunks';
import { useAfterPaint, useAppDispatch, useAppSelector, useLoadout } from '../hooks';
import { MotorSearch, NoMotorsFound } from '../motors/MotorSearch';
import { Findings } from '../rockets/Findings';
import { Conditions } from './Conditions';
import { MountDiameter, MountLimits } from './MountInputs';
import { TrialRow } from './TrialRow';

interface Props {
  rocketId: string;
  onChosen: () => void;
  onWeighWhole: () => void;
  onAddCustom: () => void;
}

const OTHERS = 'Not recommended';

/** A bare motor is flown only when its row is shown. */
type Item = MotorTrial | Motor | typeof OTHERS;

export function MotorPicker({ rocketId, onChosen, onWeighWhole, onAddCustom }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const motors = useAppSelector(selectMotors);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<'lowest' | 'highest'>('lowest');
  // It stops following the store once a motor is chosen, or all would be flown again as the screen slides away.
  const [left, setLeft] = useState<Loadout>();
  // A frame late, so that a key in one of the inputs above shows before every motor is flown again.
  const stored = useAfterPaint(useLoadout(rocketId));
  const loadout = left ?? stored;
  const { mountDiameterMm, selectedMotorId } = loadout.rocket;

  const { recommended, others } = rankForMount(loadout, motors, order);
  const count = recommended.length + others.length;
  // A search covers the whole library, so that a motor which does not fit can say why.
  const items: Item[] = query
    ? searchMotors(motors, { query })
    : [...recommended, ...(others.length ? ([OTHERS] as const) : []), ...others];
  const choose = ({ motor, delay }: MotorTrial): void => {
    setLeft(loadout);
    dispatch(chooseMotor(rocketId, motor, delay));
    onChosen();
  };
  const renderItem = (item: Item): ReactElement => {
    if (item === OTHERS)
      return (
        <Text variant="heading" role="heading" style={{ paddingTop: SPACE.l }}>
          {OTHERS}
        </Text>
      );
    const trial = 'motor' in item ? item : tryMotor(loadout, item, delayIn(query));
    return <TrialRow trial={trial} isLoaded={trial.motor.id === selectedMotorId} onChoose={choose} />;
  };
  const isAsking = mountDiameterMm === null && !query;

  return (
    <>
      <Bar edge="top">
        <MotorSearch onSearch={setQuery} />
      </Bar>
      <List
        data={items}
        keyOf={(_, place) => String(place)}
        renderItem={renderItem}
        firstRows={4}
        subject={`${query}/${mountDiameterMm}/${order}`}
        header={
          <Stack gap="s">
            {isAsking && (
              <Text variant="heading" role="heading">
                What size is the motor mount?
              </Text>
            )}
            {isAsking && (
              <Text>
                It is the tube at the tail that holds the motor. A kit’s box names it: most small ones take 18
                mm.
              </Text>
            )}
            {!query && <MountDiameter rocketId={rocketId} diameters={mountSizes(loadout, motors)} />}
            {!query && !isAsking && <MountLimits rocketId={rocketId} />}
            {!isAsking && <Conditions rocketId={rocketId} />}
            {!isAsking && <Findings rocketId={rocketId} place="picker" onWeighWhole={onWeighWhole} />}
            {!query && count > 0 && (
              <Row>
                <Fill>
                  <Text variant="strongFigure" testID="ranking-status">
                    {`${recommended.length} of ${countOf(count, 'motor')} recommended`}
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
            {query !== '' && <NoMotorsFound query={query} found={items.length} onAddCustom={onAddCustom} />}
          </Stack>
        }
      />
    </>
  );
}

import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { Choice } from '@/components/fields/Choice';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Bar, List } from '@/components/Screen';
import { Text } from '@/components/Text';
import { wouldFit, type MotorTrial } from '@/services/advice/ranking';
import { marginLabel, objectionsTo, railExitText } from '@/services/advice/wording';
import { searchMotors } from '@/services/motors/search';
import { diametersOf, motorTitle } from '@/services/motors/specs';
import type { Motor } from '@/services/records';
import { countOf } from '@/services/text';
import type { Format } from '@/services/units';
import { selectMotors } from '@/stores/motors/selectors';
import { changeRocket, chooseMotor } from '@/stores/rockets/thunks';
import { useAppDispatch, useAppSelector, useFormat, useLoadout } from '../hooks';
import { diameterOptions, MotorSearch } from '../motors/MotorSearch';
import { useRanking } from './useRanking';

interface RowProps {
  trial: MotorTrial;
  format: Format;
  onChoose: (motor: Motor) => void;
}

const TrialRow = memo(function TrialRow({ trial, format, onChoose }: RowProps): ReactElement {
  const { motor, loadout, flight, fits } = trial;
  const objections = objectionsTo(trial, format).join(' ');
  const notes = [
    format.show('motorDiameter', motor.diameterMm),
    ...(motor.availability === 'discontinued' ? ['discontinued'] : []),
  ];
  return (
    <ListRow
      testID="motor-trial"
      title={`${motorTitle(motor)} · ${notes.join(', ')}`}
      disabled={!fits}
      onPress={() => onChoose(motor)}
    >
      {fits && loadout.stability && (
        <Row wrap>
          <Badge tone={loadout.stability.state} text={marginLabel(loadout.stability, format)} />
          {flight?.outcome === 'flies' && (
            <Text
              variant="note"
              color="ink"
            >{`${format.show('altitude', flight.apogeeM)} · ${railExitText(flight.railExitMs, format)} off the rail`}</Text>
          )}
        </Row>
      )}
      {objections ? (
        <Text variant="label" color={fits ? 'marginal' : 'faint'}>
          {objections}
        </Text>
      ) : null}
    </ListRow>
  );
});

export function MotorPicker({
  rocketId,
  onChosen,
}: {
  rocketId: string;
  onChosen: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const motors = useAppSelector(selectMotors);
  const current = useLoadout(rocketId);
  // Nothing that a flight depends on can change while this is open, so the ranking need not start over.
  const [loadout] = useState(current);
  const [query, setQuery] = useState('');

  const fitting = useMemo(() => motors.filter((motor) => wouldFit(loadout, motor)), [motors, loadout]);
  const diameters = useMemo(() => diametersOf(fitting), [fitting]);
  const diameterMm = diameters.find((each) => each === current.rocket.mountDiameterMm) ?? null;
  // A search covers the whole library, so that a motor which does not fit can say why.
  const candidates = useMemo(
    () => (query ? searchMotors(motors, { query }) : searchMotors(fitting, { diameterMm })),
    [query, motors, fitting, diameterMm],
  );
  const { trials, isComplete } = useRanking(loadout, candidates);

  const choose = useCallback(
    (motor: Motor) => {
      dispatch(chooseMotor(rocketId, motor));
      onChosen();
    },
    [dispatch, rocketId, onChosen],
  );

  const tally = `${trials.filter((trial) => trial.suitable).length} of ${countOf(trials.length, 'motor')} stable and fast enough off the rail, highest first.`;
  const status = loadout.dry ? tally : 'Add a component to see how each motor flies this rocket.';
  return (
    <>
      <Bar edge="top">
        <MotorSearch onSearch={setQuery} />
        {!query && (
          <Choice
            scrolls
            label="Motor mount diameter"
            options={diameterOptions(diameters, 'All that fit', format)}
            value={diameterMm}
            onChange={(mountDiameterMm) => dispatch(changeRocket(rocketId, { mountDiameterMm }))}
          />
        )}
      </Bar>
      <List
        data={trials}
        keyExtractor={({ motor }) => motor.id}
        renderItem={({ item }) => <TrialRow trial={item} format={format} onChoose={choose} />}
        firstRows={6}
        header={
          <Text variant="note" testID="ranking-status">
            {isComplete ? status : `Flying ${countOf(candidates.length, 'motor')}…`}
          </Text>
        }
        empty={
          isComplete && (
            <EmptyState
              icon="search"
              title="No motors found"
              text={
                query
                  ? 'Try a shorter search, such as C6.'
                  : 'No motor fits this airframe. Check its diameter under Design.'
              }
            />
          )
        }
      />
    </>
  );
}

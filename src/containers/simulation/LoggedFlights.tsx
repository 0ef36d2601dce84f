import { useState, type ReactElement } from 'react';
import { Tick } from '@/components/build-log/Tick';
import { Button, Tap } from '@/components/buttons';
import { LAYOUT, Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { pageOf, Pager } from '@/components/Pager';
import { Text } from '@/components/Text';
import { errorText, motorNameOf, type FlightEntry } from '@/services/build-log/flights';
import { countedFlights, dragText, flawOf } from '@/services/build-log/matching';
import { capitalize, countOf } from '@/services/text';
import { leaveFlightOut } from '@/stores/build-log/flights';
import { selectLoggedFlights, selectUnfinished } from '@/stores/build-log/selectors';
import { useAppDispatch, useAppSelector, useFormat, useLateResults, useRocketField } from '../hooks';

const PAGE_FLIGHTS = 6;

const FLAWS = {
  unmeasured: null,
  unbelievable: 'Too far out to match. Check its reading, unit, motor and mass.',
  reshaped: 'Not matched: the shape has changed since.',
};

interface RowProps {
  entry: FlightEntry;
  flaw: ReturnType<typeof flawOf>;
  isMatching: boolean;
  onOpen: (noteId: string) => void;
}

function FlightRow({
  entry: { id, rocketId, at, flight },
  flaw,
  isMatching,
  onOpen,
}: RowProps): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { liftoffMassG, predictedApogeeM, measuredApogeeM, isLeftOut } = flight;
  const name = motorNameOf(flight);
  const title = measuredApogeeM === null ? name : `${format.show('altitude', measuredApogeeM)} on ${name}`;
  const prediction = `predicted ${format.show('altitude', predictedApogeeM)}, ${errorText(flight, format) ?? 'not measured'}`;
  const when = format.when('moment', at);
  const isEdited = useAppSelector((state) =>
    selectUnfinished(state, rocketId).some((draft) => draft.id === id),
  );
  const problem = isEdited ? 'An edit is not saved yet.' : flaw && FLAWS[flaw];
  return (
    <ListRow
      testID="logged-flight"
      title={title}
      detail={when}
      onPress={() => onOpen(id)}
      trailing={
        isMatching &&
        !flaw && (
          <Tap
            role="checkbox"
            aria-checked={!isLeftOut}
            aria-label={`Match to ${title}, ${when}`}
            onPress={() => dispatch(leaveFlightOut(rocketId, id, !isLeftOut))}
            style={[LAYOUT.row, { justifyContent: 'center' }]}
          >
            <Tick isOn={!isLeftOut} />
          </Tap>
        )
      }
    >
      <Text variant="figure">{`${format.show('mass', liftoffMassG)} · ${prediction}`}</Text>
      {problem ? (
        <Text variant="note" color="marginal">
          {problem}
        </Text>
      ) : null}
    </ListRow>
  );
}

interface Props extends Pick<RowProps, 'onOpen'> {
  rocketId: string;
}

function FlightList({ rocketId, entries, onOpen }: Props & { entries: FlightEntry[] }): ReactElement {
  const format = useFormat();
  const { loadout } = useLateResults(rocketId);
  const dragFrom = useRocketField(rocketId, 'dragFrom');
  const [wanted, setPage] = useState(0);
  const page = Math.min(wanted, pageOf(entries.length - 1, PAGE_FLIGHTS));
  const isMatching = dragFrom.value === 'flights';
  const counted = countedFlights({ ...loadout, flights: entries.map(({ flight }) => flight) });
  return (
    <Section title="Logged flights">
      <Stack gap="xs">
        {entries.slice(page * PAGE_FLIGHTS, (page + 1) * PAGE_FLIGHTS).map((entry) => (
          <FlightRow
            key={entry.id}
            entry={entry}
            flaw={flawOf(entry.flight, loadout.rocket)}
            isMatching={isMatching}
            onOpen={onOpen}
          />
        ))}
      </Stack>
      <Pager noun="flights" count={entries.length} page={page} pageRows={PAGE_FLIGHTS} onChange={setPage} />
      {isMatching ? (
        <Text role="status">
          {`${capitalize(dragText(loadout, format))}. Untick a flight to leave it out. For the ballast, give a target apogee in the conditions.`}
        </Text>
      ) : (
        counted.length > 0 && (
          <Button
            label="Match Cd"
            detail={`${countOf(counted.length, 'flight')} on ${counted[0].motor.title}`}
            onPress={() => dragFrom.onChange('flights')}
          />
        )
      )}
    </Section>
  );
}

export function LoggedFlights(props: Props): ReactElement | false {
  const entries = useAppSelector((state) => selectLoggedFlights(state, props.rocketId));
  return entries.length > 0 && <FlightList {...props} entries={entries} />;
}

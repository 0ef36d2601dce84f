import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/buttons';
import { useAsk, type Answer } from '@/components/Dialog';
import { Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { pageOf, Pager } from '@/components/Pager';
import { Text } from '@/components/Text';
import { isSameShape } from '@/services/airframe';
import { cdText, doubtText, matchReading, unitQuestion } from '@/services/build-log/altimeter';
import { errorText, type FlightEntry } from '@/services/build-log/flights';
import { fixCd } from '@/stores/build-log/flights';
import { selectLoggedFlights } from '@/stores/build-log/selectors';
import { selectRocket } from '@/stores/rockets/selectors';
import { useAppDispatch, useAppSelector, useAppStore, useFormat } from '../hooks';

const PAGE_FLIGHTS = 5;

interface RowProps {
  entry: FlightEntry;
  onOpen: (noteId: string) => void;
}

function MatchButton({
  entry: { id, rocketId, flight, at },
  apogeeM,
  onOpen,
}: RowProps & { apogeeM: number }): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const ask = useAsk();
  const format = useFormat();
  const fixedCd = useAppSelector((state) => {
    const rocket = selectRocket(state, rocketId);
    return rocket?.dragFrom === 'fixed' ? rocket.cd : null;
  });
  if (fixedCd !== null && fixedCd === matchReading(flight, apogeeM).cd)
    return <Badge tone="accent" text={`${cdText(fixedCd, format)} in use`} />;

  const match = (): void => {
    const { cd, isBelievable } = matchReading(flight, apogeeM);
    const rocket = selectRocket(store.getState(), rocketId);
    const use: Answer[] = cd
      ? [{ label: `Use ${cdText(cd, format)}`, onChoose: () => dispatch(fixCd(rocketId, cd)) }]
      : [];
    if (!isBelievable)
      ask({
        title: unitQuestion(format),
        message: doubtText(flight, apogeeM, format),
        answers: [{ label: 'Correct the reading', onChoose: () => onOpen(id) }, ...use],
      });
    else if (rocket && !isSameShape(rocket, flight.shape))
      ask({
        title: 'The shape has changed since',
        message: 'This Cd is that of the rocket as it was flown, and may not suit it now.',
        answers: use,
      });
    else use[0].onChoose();
  };
  return (
    <Button
      label="Match Cd"
      spoken={`Match Cd to the flight of ${format.when('moment', at)}`}
      onPress={match}
    />
  );
}

function FlightRow({ entry, onOpen }: RowProps): ReactElement {
  const format = useFormat();
  const { motorName, predictedApogeeM, measuredApogeeM } = entry.flight;
  const predicted = `Predicted ${format.show('altitude', predictedApogeeM)}`;
  return (
    <ListRow
      testID="logged-flight"
      title={
        measuredApogeeM === null ? motorName : `${format.show('altitude', measuredApogeeM)} on ${motorName}`
      }
      detail={format.when('moment', entry.at)}
      onPress={() => onOpen(entry.id)}
      trailing={
        measuredApogeeM !== null && <MatchButton entry={entry} apogeeM={measuredApogeeM} onOpen={onOpen} />
      }
    >
      <Text variant="figure">{`${predicted}, ${errorText(entry.flight, format) ?? 'not measured'}`}</Text>
    </ListRow>
  );
}

export function LoggedFlights({
  rocketId,
  onOpen,
}: { rocketId: string } & Pick<RowProps, 'onOpen'>): ReactElement | null {
  const flights = useAppSelector((state) => selectLoggedFlights(state, rocketId));
  const [wanted, setPage] = useState(0);
  if (flights.length === 0) return null;
  const page = Math.min(wanted, pageOf(flights.length - 1, PAGE_FLIGHTS));
  return (
    <Section title="Logged flights">
      <Stack gap="xs">
        {flights.slice(page * PAGE_FLIGHTS, (page + 1) * PAGE_FLIGHTS).map((entry) => (
          <FlightRow key={entry.id} entry={entry} onOpen={onOpen} />
        ))}
      </Stack>
      <Pager noun="flights" count={flights.length} page={page} pageRows={PAGE_FLIGHTS} onChange={setPage} />
      <Text variant="note">
        Match Cd sets the fixed Cd that gives a flight’s reading, with its own motor, mass and field.
      </Text>
    </Section>
  );
}

import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FlightFacts } from '@/components/build-log/FlightFacts';
import { Button } from '@/components/buttons';
import { Columns, Sheet } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { flightWith, type EntryFields } from '@/services/build-log/entry-edits';
import { flownMotorOf, massWith } from '@/services/build-log/flights';
import { inOtherUnit } from '@/services/build-log/readings';
import { delayIn, searchMotors } from '@/services/motors/search';
import { motorTitle } from '@/services/motors/specs';
import type { LoggedFlight, Motor } from '@/services/records';
import { selectMotor, selectMotors } from '@/stores/motors/selectors';
import { FormChoice, FormNumber } from '../forms/fields';
import { useAppSelector, useFormat } from '../hooks';
import { MotorSearch } from '../motors/MotorSearch';
import { draftFieldsOf } from './useDraftForm';

const MOST_FOUND = 5;

function MotorFinder({ onChoose }: { onChoose: (motor: Motor, delay: string | null) => void }): ReactElement {
  const format = useFormat();
  const motors = useAppSelector(selectMotors);
  const [query, setQuery] = useState('');
  const found = query ? searchMotors(motors, { query }) : [];
  return (
    <>
      <MotorSearch onSearch={setQuery} />
      {found.slice(0, MOST_FOUND).map((motor) => (
        <ListRow
          key={motor.id}
          title={motorTitle(motor)}
          detail={format.show('motorDiameter', motor.diameterMm)}
          onPress={() => onChoose(motor, delayIn(query))}
        />
      ))}
      {query !== '' && found.length === 0 && <Text variant="note">No motor has that name.</Text>}
      {found.length > MOST_FOUND && <Text variant="note">Type more of its name to find others.</Text>}
    </>
  );
}

const delayOption = (delay: string): { value: string; label: string } => ({
  value: delay,
  label: delay === 'P' ? 'Plugged' : delay + (/\d/.test(delay) ? ' s' : ''),
});

/** What was flown and measured. The prediction above them follows each correction. */
export function FlightFields({ flight }: { flight: LoggedFlight }): ReactElement {
  const format = useFormat();
  const { setValue } = useFormContext<EntryFields>();
  const fields = draftFieldsOf(useWatch<EntryFields>() as EntryFields, flight, format);
  const edited = flightWith(flight, fields);
  const [isFinding, setFinding] = useState(false);
  const sold = useAppSelector((state) => selectMotor(state, edited.motor.id)?.delays);
  const delays = [...new Set([sold ?? [], edited.delay ?? []].flat())];
  const otherUnit =
    typeof fields.measuredApogeeM === 'number' && inOtherUnit(edited, fields.measuredApogeeM, format);

  const choose = (chosen: Motor, askedDelay: string | null): void => {
    const motor = chosen.id === flight.motor.id ? flight.motor : flownMotorOf(chosen);
    if (typeof fields.liftoffMassG === 'number') setValue('liftoffMassG', massWith(motor, edited, flight));
    setValue('motor', motor);
    // A delay can be drilled shorter than it is sold, but not longer.
    const isPossible = chosen.delays.some(
      (sold) => sold === askedDelay || Number(sold) >= Number(askedDelay),
    );
    setValue(
      'delay',
      (isPossible ? askedDelay : null) ?? chosen.delays.find((delay) => delay === edited.delay) ?? null,
    );
    setFinding(false);
  };
  return (
    <>
      <Sheet>
        <FlightFacts flight={{ ...edited, measuredApogeeM: null }} format={format} />
      </Sheet>
      <Columns>
        <FormNumber
          name="measuredApogeeM"
          label="Measured apogee"
          quantity="altitude"
          help={otherUnit ? `If that is ${otherUnit}, type the unit too.` : 'By its altimeter.'}
        />
        <FormNumber name="liftoffMassG" label="Liftoff mass" quantity="mass" help="With the motor." />
      </Columns>
      {delays.length > 0 && <FormChoice name="delay" label="Delay" options={delays.map(delayOption)} />}
      <Button
        icon="motor"
        label={isFinding ? `Keep ${edited.motor.title}` : 'It flew another motor'}
        onPress={() => setFinding(!isFinding)}
      />
      {isFinding && <MotorFinder onChoose={choose} />}
    </>
  );
}

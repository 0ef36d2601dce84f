import { useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { NumberField } from '@/components/fields/NumberField';
import type { Format } from '@/services/units';
import { checkField } from '@/services/validation/fields';
import { altimeterSchema } from '@/services/validation/flight-inputs';
import type { CdMatch } from '@/services/flight';
import { matchAltimeter } from '@/stores/build-log/flights';
import { useAppDispatch, useFormat } from '../hooks';

function problemOf(match: CdMatch | null, format: Format): string | undefined {
  if (!match) return 'First load the motor that was flown, and weigh the rocket.';
  if (match.cd !== null) return undefined;
  const [lowest, highest] = [match.lowestM, match.highestM].map((metres) => format.show('altitude', metres));
  return `No Cd gives that apogee: with this mass and motor it lies between ${lowest} and ${highest}.`;
}

export function AltimeterMatch({ rocketId }: { rocketId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const [typed, setTyped] = useState<{ text: string; problem?: string }>({ text: '' });
  const match = (): void => {
    const checked = checkField(altimeterSchema(format), typed.text);
    const problem =
      'problem' in checked
        ? checked.problem
        : problemOf(dispatch(matchAltimeter(rocketId, checked.value)), format);
    setTyped({ text: typed.text, problem });
  };
  return (
    <>
      <NumberField
        label="Measured apogee"
        quantity="altitude"
        format={format}
        help="From a flight with this motor, mass and field. It sets the Cd above."
        value={typed.text}
        error={typed.problem}
        onChange={(text) => setTyped({ text })}
        onSubmitEditing={match}
      />
      <Button label="Match an altimeter reading" onPress={match} />
    </>
  );
}

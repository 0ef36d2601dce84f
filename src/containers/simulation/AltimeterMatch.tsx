import { useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { useAsk, type Answer } from '@/components/Dialog';
import { NumberField } from '@/components/fields/NumberField';
import { cdText, doubtText, inOtherUnit, matchReading, unitQuestion } from '@/services/build-log/altimeter';
import { checkField } from '@/services/validation/fields';
import { altimeterSchema } from '@/services/validation/flight-inputs';
import { beginFlightNote, fixCd } from '@/stores/build-log/flights';
import { selectFlightToLog } from '@/stores/build-log/selectors';
import { useAppDispatch, useAppStore, useFormat } from '../hooks';

export function AltimeterMatch({ rocketId }: { rocketId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const ask = useAsk();
  const format = useFormat();
  const [typed, setTyped] = useState<{ text: string; problem?: string }>({ text: '' });
  const refuse = (problem: string): void => setTyped({ text: typed.text, problem });

  const match = (): void => {
    const flight = selectFlightToLog(store.getState(), rocketId);
    const checked = checkField(altimeterSchema(format), typed.text);
    if ('problem' in checked) return refuse(checked.problem);
    if (!flight) return refuse('First load the motor that was flown, and weigh the rocket.');

    const answerFor = (text: string, apogeeM: number, cd: number, shown = text): Answer => ({
      label: `It flew ${shown}`,
      detail: cdText(cd, format),
      onChoose() {
        setTyped({ text });
        // The note comes first, so that it keeps the prediction from before the match.
        dispatch(beginFlightNote(rocketId, apogeeM));
        dispatch(fixCd(rocketId, cd));
      },
    });
    const apogeeM = checked.value;
    const { cd, isBelievable } = matchReading(flight, apogeeM);
    const message = doubtText(flight, apogeeM, format);
    const other = inOtherUnit(flight, apogeeM, format);
    const asTyped = cd ? [answerFor(typed.text, apogeeM, cd, format.show('altitude', apogeeM))] : [];
    const answers = [...(other ? [answerFor(other.text, other.apogeeM, other.cd)] : []), ...asTyped];
    if (isBelievable) asTyped[0].onChoose();
    else if (answers.length === 0) refuse(message);
    else ask({ title: unitQuestion(format), message, answers });
  };
  return (
    <>
      <NumberField
        label="Measured apogee"
        quantity="altitude"
        format={format}
        help="From a flight with this motor, mass and field. It sets the Cd above, and is kept for Log this flight."
        value={typed.text}
        error={typed.problem}
        onChange={(text) => setTyped({ text })}
        onSubmitEditing={match}
      />
      <Button label="Match an altimeter reading" onPress={match} />
    </>
  );
}

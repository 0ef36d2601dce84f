import { useEffect, type ReactElement } from 'react';
import { optionsOf } from '@/components/fields/Choice';
import { Columns } from '@/components/layout';
import { impulseClassOf, MOTOR_TYPES } from '@/services/motors/specs';
import { IMPULSE_CLASSES } from '@/services/records';
import { readTyped } from '@/services/validation/fields';
import { motorForm, motorSchema } from '@/services/validation/motor';
import { selectMotor } from '@/stores/motors/selectors';
import { saveCustomMotor } from '@/stores/motors/thunks';
import { FormCheckbox, FormChoice, FormNumber, FormText } from '../forms/fields';
import { Form } from '../forms/Form';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';
import { curveRefusal, CurveTable } from './CurveTable';

interface Props {
  /** A custom motor to edit, or a bundled one to copy. */
  motorId?: string;
  /** Starts a new motor's name. */
  designation?: string;
  onSaved: (motorId: string) => void;
}

export function MotorForm({ motorId, designation, onSaved }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const motor = useAppSelector((state) => selectMotor(state, motorId)) ?? undefined;
  const format = useFormat();
  const form = useCheckedForm(motorSchema(format), motorForm(motor, designation));
  const editedId = motor?.source === 'custom' ? motor.id : undefined;
  const { subscribe, setValue } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          const impulseClass =
            name === 'totalImpulseNs' && impulseClassOf(readTyped(format, 'impulse', values.totalImpulseNs));
          if (impulseClass && impulseClass !== values.impulseClass) setValue('impulseClass', impulseClass);
        },
      }),
    [subscribe, setValue, format],
  );
  return (
    <Form
      form={form}
      saving={(values) => () => onSaved(dispatch(saveCustomMotor(values, editedId)))}
      explain={curveRefusal}
    >
      <Columns>
        <FormText name="designation" label="Designation" verbatim />
        <FormText name="manufacturer" label="Maker (optional)" />
      </Columns>
      <FormNumber name="totalImpulseNs" quantity="impulse" label="Total impulse" />
      <FormChoice
        name="impulseClass"
        label="Impulse class"
        help="It follows the impulse."
        options={optionsOf(IMPULSE_CLASSES)}
      />
      <Columns>
        <FormNumber name="diameterMm" quantity="motorDiameter" label="Diameter" />
        <FormNumber name="lengthMm" quantity="length" label="Length" />
        <FormNumber name="totalMassG" quantity="mass" label="Loaded mass" />
        <FormNumber name="propMassG" quantity="mass" label="Propellant mass" />
      </Columns>
      <FormText
        name="delays"
        label="Delays (optional)"
        help="In seconds, as in 3, 5, 7. P is plugged."
        verbatim
      />
      <FormChoice name="type" label="Type" options={optionsOf(MOTOR_TYPES)} />
      <FormCheckbox name="isSparky" label="Sparky propellant" help="It is high power at any size." />
      <CurveTable />
    </Form>
  );
}

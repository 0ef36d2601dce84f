import type { ReactElement } from 'react';
import { optionsOf } from '@/components/fields/Choice';
import { Columns } from '@/components/layout';
import { IMPULSE_CLASSES } from '@/services/records';
import { motorForm, motorSchema, type MotorValues } from '@/services/validation/motor';
import { selectMotor } from '@/stores/motors/selectors';
import { saveCustomMotor } from '@/stores/motors/thunks';
import { FormChoice, FormNumber, FormText } from '../forms/fields';
import { Form, useCheckedForm } from '../forms/Form';
import { useAppDispatch, useAppSelector } from '../hooks';
import { CurveTable } from './CurveTable';

interface Props {
  /** A custom motor to edit, or a bundled one to copy. */
  motorId?: string;
  onSaved: (motorId: string) => void;
}

export function MotorForm({ motorId, onSaved }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const motor = useAppSelector((state) => selectMotor(state, motorId));
  const form = useCheckedForm<MotorValues>(motorSchema, motorForm(motor ?? undefined));
  return (
    <Form
      form={form}
      onSave={(values) =>
        onSaved(dispatch(saveCustomMotor(values, motor?.source === 'custom' ? motor.id : undefined)))
      }
    >
      <Columns>
        <FormText name="designation" label="Designation" verbatim />
        <FormText name="manufacturer" label="Maker (optional)" />
      </Columns>
      <FormNumber name="totalImpulseNs" quantity="impulse" label="Total impulse" />
      <FormChoice name="impulseClass" label="Impulse class" options={optionsOf(IMPULSE_CLASSES)} />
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
      <CurveTable />
    </Form>
  );
}

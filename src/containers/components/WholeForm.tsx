import { useState, type ReactElement } from 'react';
import { confirmation } from '@/components/Dialog';
import { Text } from '@/components/Text';
import type { BuildEdit } from '@/services/masses/build';
import { correctLine, deleteLine, weighWhole } from '@/services/masses/edits';
import { weighedMotorOf } from '@/services/masses/weighed-motor';
import type { Line } from '@/services/records';
import { buildBefore } from '@/services/validation/corrections';
import { wholeSchema, type WholeValues } from '@/services/validation/whole-weigh-in';
import { FormCheckbox, FormNumber } from '../forms/fields';
import { Form } from '../forms/Form';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useFormat, useLoadout } from '../hooks';
import { landmarks } from './BalanceFields';
import { useMassForm } from './useMassForm';
import { DELETE_LINE, WeighInHistory } from './WeighInHistory';
import { WeighInPreview } from './WeighInPreview';

interface Props {
  rocketId: string;
  /** The weigh-in to correct. Left out for a new one. */
  lineId?: string;
  onCorrect: (lineId: string) => void;
  onDone: () => void;
}

/** The whole rocket on the scale and on an edge, with or without its motor. */
export function WholeForm({ rocketId, lineId, onCorrect, onDone }: Props): ReactElement {
  const format = useFormat();
  const { build, saving } = useMassForm(rocketId);
  const { placed } = useLoadout(rocketId);
  const [line] = useState(build.history.find((each): each is Line<'whole'> => each.id === lineId));
  const { rocket } = line ? buildBefore(line, build) : build;
  const motor = line?.motor ?? (placed && weighedMotorOf(placed.motor, rocket.motorPosition));
  // Going on to correct a line leaves the mass empty, which is no error until it is recorded.
  const form = useCheckedForm(
    wholeSchema(format, rocket, motor),
    { massG: line?.massG ?? '', cgPositionMm: line?.cgPositionMm ?? '', hasMotorIn: Boolean(line?.motor) },
    'onSubmit',
  );
  const editOf = ({ hasMotorIn, ...measured }: WholeValues): BuildEdit => {
    const motorIn = hasMotorIn ? motor : null;
    return line ? correctLine(line.id, { ...measured, motor: motorIn }) : weighWhole(measured, motorIn);
  };

  return (
    <>
      <WeighInPreview form={form} build={build} editOf={editOf} />
      <Form
        form={form}
        saveLabel={line ? 'Save' : 'Record weigh-in'}
        saving={(values) => saving(editOf(values))}
        deleting={
          line &&
          confirmation({ ...DELETE_LINE, title: 'Delete this weigh-in?' }, saving(deleteLine(line.id)))
        }
        onDone={onDone}
      >
        <Text variant="heading">{motor ? 'Whole rocket' : 'Whole rocket, without a motor'}</Text>
        {motor && (
          <FormCheckbox
            name="hasMotorIn"
            label={`The ${motor.name} is in it`}
            help={`A fresh one, whose ${format.show('mass', motor.massG)} is then taken off.`}
          />
        )}
        <FormNumber
          name="massG"
          quantity="mass"
          label="Measured mass"
          help="With the parachute packed. It replaces the sum of the parts."
          autoFocus={!line}
        />
        <FormNumber
          name="cgPositionMm"
          quantity="length"
          label="Balance point"
          help={`Its CG (center of gravity): rest it on a ruler’s edge until it lies level, and measure from the nose tip. ${landmarks(rocket, format)}`}
          submits
        />
        {!line && <WeighInHistory build={build} onCorrect={onCorrect} />}
      </Form>
    </>
  );
}

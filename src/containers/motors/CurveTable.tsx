import { memo, useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch, type FieldErrors } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/buttons';
import { Fill, Section } from '@/components/layout';
import { ImpulseNotice } from '@/components/FindingNotice';
import { Notice } from '@/components/Notice';
import { PAGE_ROWS, pageOf, Pager } from '@/components/Pager';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme';
import { MAX_CURVE_POINTS } from '@/services/limits';
import { blankPoint, readableCurve, type MotorForm } from '@/services/validation/motor';
import { FormNumber } from '../forms/fields';
import { useFormat } from '../hooks';

function ImpulseCheck(): ReactElement | null {
  const format = useFormat();
  const [curve, totalImpulseNs] = useWatch<MotorForm, ['curve', 'totalImpulseNs']>({
    name: ['curve', 'totalImpulseNs'],
  });
  const motor = readableCurve({ curve, totalImpulseNs }, format);
  return motor && <ImpulseNotice motor={motor} format={format} />;
}

const PointRow = memo(function PointRow({
  index,
  onInsert,
  onRemove,
}: {
  index: number;
  /** Left out when the curve is full. */
  onInsert?: (index: number, point: MotorForm['curve'][number]) => void;
  onRemove: (index: number) => void;
}): ReactElement {
  return (
    <View style={{ flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xs }}>
      <Fill>
        <FormNumber
          name={`curve.${index}.t`}
          quantity="time"
          label={`Time ${index + 1}`}
          placeholder="Time"
          hideLabel
        />
      </Fill>
      <Fill>
        <FormNumber
          name={`curve.${index}.n`}
          quantity="thrust"
          label={`Thrust ${index + 1}`}
          placeholder="Thrust"
          hideLabel
        />
      </Fill>
      <IconButton
        icon="insert"
        label={`Insert a point before point ${index + 1}`}
        disabled={!onInsert}
        onPress={() => onInsert?.(index, blankPoint())}
      />
      <IconButton
        icon="close"
        color="faint"
        label={`Remove point ${index + 1}`}
        onPress={() => onRemove(index)}
      />
    </View>
  );
});

// A phone's first screen of the form ends above the curve, so the rest of its rows can follow a moment later.
const FIRST_ROWS = 1;

type CurveErrors = FieldErrors<MotorForm>['curve'];

function firstFault(errors: CurveErrors): { index: number; field: 't' | 'n'; message?: string } | null {
  const index = Array.isArray(errors) ? errors.findIndex(Boolean) : -1;
  const point = errors?.[index];
  if (!point) return null;
  const field = point.t ? 't' : 'n';
  return { index, field, message: point[field]?.message };
}

const wholeCurveFault = (errors: CurveErrors): string | undefined => errors?.root?.message ?? errors?.message;

/** For the Save bar, since the point at fault may be behind it or on another page. */
export function curveRefusal({ curve }: FieldErrors<MotorForm>): string | undefined {
  const fault = firstFault(curve);
  return fault
    ? `${fault.field === 't' ? 'Time' : 'Thrust'} ${fault.index + 1}: ${fault.message}`
    : wholeCurveFault(curve);
}

export function CurveTable(): ReactElement {
  // react-hook-form changes its errors in place, which memoizing would miss.
  'use no memo';
  const { fields, append, insert, remove } = useFieldArray<MotorForm, 'curve'>({ name: 'curve' });
  const { errors, submitCount } = useFormState<MotorForm>({ name: 'curve' });
  const { setFocus } = useFormContext<MotorForm>();
  const [wantedPage, setPage] = useState(0);
  const page = Math.min(wantedPage, pageOf(fields.length - 1));
  const first = page * PAGE_ROWS;
  const shown = fields.slice(first, first + useDeferredValue(PAGE_ROWS, FIRST_ROWS));
  const fault = firstFault(errors.curve);
  const curveProblem = wholeCurveFault(errors.curve);
  const isFull = fields.length >= MAX_CURVE_POINTS;

  // A refused save turns to the page of the first point at fault, and then puts the cursor in it.
  const [refusal, setRefusal] = useState({ submitCount, turnedTo: fault });
  if (refusal.submitCount !== submitCount) {
    const turnedTo = fault && pageOf(fault.index) !== page ? fault : null;
    setRefusal({ submitCount, turnedTo });
    if (turnedTo) setPage(pageOf(turnedTo.index));
  }
  useEffect(() => {
    if (refusal.turnedTo) setFocus(`curve.${refusal.turnedTo.index}.${refusal.turnedTo.field}`);
  }, [refusal, setFocus]);

  const addPoint = (): void => {
    append(blankPoint());
    setPage(pageOf(fields.length));
  };

  return (
    <Section title="Thrust curve">
      <Text variant="note">At least three points, each later than the last, ending at 0 N.</Text>
      {shown.map(({ id }, offset) => (
        <PointRow key={id} index={first + offset} onInsert={isFull ? undefined : insert} onRemove={remove} />
      ))}
      <Pager noun="points" count={fields.length} page={page} onChange={setPage} />
      {curveProblem !== undefined && <Notice tone="danger" text={curveProblem} />}
      <Button
        icon="add"
        label={isFull ? `At most ${MAX_CURVE_POINTS} points` : 'Add point'}
        disabled={isFull}
        onPress={addPoint}
      />
      <ImpulseCheck />
    </Section>
  );
}

import { memo, useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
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

export function CurveTable(): ReactElement {
  // react-hook-form changes its errors in place, which memoizing would miss.
  'use no memo';
  const { fields, append, insert, remove } = useFieldArray<MotorForm, 'curve'>({ name: 'curve' });
  const problems = useFormState<MotorForm>({ name: 'curve' }).errors.curve;
  const [wantedPage, setPage] = useState(0);
  const page = Math.min(wantedPage, pageOf(fields.length - 1));
  const first = page * PAGE_ROWS;
  const shown = fields.slice(first, first + PAGE_ROWS);
  const faultyElsewhere = fields.findIndex((_, index) => problems?.[index] && pageOf(index) !== page);
  const curveProblem = problems?.root?.message ?? problems?.message;
  const isFull = fields.length >= MAX_CURVE_POINTS;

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
      {faultyElsewhere >= 0 && (
        <Button
          kind="danger"
          label={`Mend point ${faultyElsewhere + 1}`}
          onPress={() => setPage(pageOf(faultyElsewhere))}
        />
      )}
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

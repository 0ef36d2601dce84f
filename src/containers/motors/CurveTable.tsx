import { memo, useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/buttons';
import { Fill, Row, Section } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme';
import { impulseWarning } from '@/services/advice/wording';
import { MAX_CURVE_POINTS } from '@/services/limits';
import { blankPoint, readableCurve, type MotorForm } from '@/services/validation/motor';
import { FormNumber } from '../forms/fields';
import { useFormat } from '../hooks';

// A page at a time keeps a long curve quick to edit.
const PAGE_POINTS = 20;

const pageOf = (index: number): number => Math.floor(index / PAGE_POINTS);

function ImpulseCheck(): ReactElement | null {
  const format = useFormat();
  const [curve, totalImpulseNs] = useWatch<MotorForm, ['curve', 'totalImpulseNs']>({
    name: ['curve', 'totalImpulseNs'],
  });
  const motor = readableCurve({ curve, totalImpulseNs }, format);
  const warning = motor && impulseWarning(motor, format);
  return warning ? <Notice tone="warning" text={warning} /> : null;
}

const PointRow = memo(function PointRow({
  index,
  onRemove,
}: {
  index: number;
  onRemove: (index: number) => void;
}): ReactElement {
  return (
    <View style={{ flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.s }}>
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
  const { fields, append, remove } = useFieldArray<MotorForm, 'curve'>({ name: 'curve' });
  const problems = useFormState<MotorForm>({ name: 'curve' }).errors.curve;
  const [wantedPage, setPage] = useState(0);
  const lastPage = Math.max(0, pageOf(fields.length - 1));
  const page = Math.min(wantedPage, lastPage);
  const first = page * PAGE_POINTS;
  const shown = fields.slice(first, first + PAGE_POINTS);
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
        <PointRow key={id} index={first + offset} onRemove={remove} />
      ))}
      {lastPage > 0 && (
        <Row>
          <IconButton
            icon="back"
            label="Earlier points"
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
          <Text>{`Points ${first + 1} to ${first + shown.length} of ${fields.length}`}</Text>
          <IconButton
            icon="forward"
            label="Later points"
            disabled={page === lastPage}
            onPress={() => setPage(page + 1)}
          />
        </Row>
      )}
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

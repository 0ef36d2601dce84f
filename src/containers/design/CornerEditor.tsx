import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { IconButton } from '@/components/buttons';
import { CornerPad } from '@/components/drawing/CornerPad';
import { Labelled } from '@/components/fields/Labelled';
import { NumberField } from '@/components/fields/NumberField';
import { Columns, Fill, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { geometryOf } from '@/services/airframe';
import type { Spot } from '@/services/airframe/dimensions';
import { roundStep } from '@/services/diagram/shapes';
import { MAX_CORNERS } from '@/services/limits';
import {
  SHORTEST_ROOT_MM,
  tidy,
  withRootBackAt,
  withRootFrontAt,
  withRootLength,
  type PlacedCorners,
} from '@/services/validation/corner-edits';
import {
  bodyFault,
  cornerFault,
  cornerFaultText,
  MIN_CORNERS,
  type TypedCorner,
} from '@/services/validation/corners';
import type { DesignForm } from '@/services/validation/design-form';
import { closeUpOf } from '@/services/validation/design-sketch';
import { measure } from '@/services/validation/fields';
import { useBinding } from '../forms/fields';
import { LiveNumber } from '../forms/LiveNumber';
import { useFormat } from '../hooks';

const HELP =
  'Drag a corner, or type where it is from the front of the root, which is corner 1. The last is the root’s back.';
const FRONT_HELP = 'This moves the root’s front alone. The fin position, below, moves the whole fin.';

interface Props {
  index: number;
  /** The only set of a new rocket. Nothing has been placed yet, so a typed root goes on ending at the tube's end. */
  isUnplaced: boolean;
  onFocus: () => void;
}

/** One corner's fields at a time, so that 64 corners cost no more to type in than four. */
export function CornerEditor({ index, isUnplaced, onFocus }: Props): ReactElement {
  const format = useFormat();
  const { getValues, setValue } = useFormContext<DesignForm>();
  const {
    value: typed,
    onChange,
    onBlur,
    error,
    ref,
  } = useBinding<TypedCorner[]>(`finSets.${index}.corners`);
  // When a set is removed, this runs once more with its old index.
  const closeUp = useWatch({
    compute: (form: DesignForm) => closeUpOf(form, Math.min(index, form.finSets.length - 1), format),
  });
  const geometry = geometryOf(closeUp);
  const { corners, fromMm, toMm, baseRadiusMm } = geometry.finSets[0];
  const [wanted, select] = useState(1);
  const last = typed.length - 1;
  const at = Math.min(wanted, last);
  const fault = cornerFault(typed, format, at) ?? bodyFault(corners, geometry.segments, fromMm, format);

  const replace = (which: number, changes: Partial<TypedCorner>): void =>
    onChange(typed.map((corner, each) => (each === which ? { ...corner, ...changes } : corner)));
  const place = (placed: PlacedCorners): void => {
    setValue(`finSets.${index}.finPosition`, placed.finPosition, { shouldDirty: true });
    onChange(placed.corners);
  };
  const moveFront = (positionMm: number): void =>
    place(withRootFrontAt(getValues(), index, positionMm, format));
  const drag = (which: number, [positionMm, radiusMm]: Spot, mmPerPixel: number): void => {
    const { size } = format.unit('length');
    const stepMm = size * roundStep(mmPerPixel / size);
    const snap = (mm: number): number => tidy(Math.round(mm / stepMm) * stepMm);
    if (which === 0) moveFront(snap(positionMm));
    else if (which === last)
      place(withRootBackAt(getValues(), index, fromMm + snap(positionMm - fromMm), format));
    else replace(which, { x: snap(positionMm - fromMm), y: snap(radiusMm - baseRadiusMm) });
  };
  const typeDistanceBack = (x: string): void =>
    at === last && !isUnplaced ? place(withRootLength(getValues(), index, x, format)) : replace(at, { x });
  const add = (): void => {
    const after = Math.min(at, last - 1);
    const [a, b] = [corners[after], corners[after + 1]];
    onChange([
      ...typed.slice(0, after + 1),
      { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 },
      ...typed.slice(after + 1),
    ]);
    select(after + 1);
  };
  const shared = { quantity: 'length', format, onFocus, onBlur } as const;

  return (
    <Labelled
      label="Corners"
      hideLabel
      help={at === 0 ? FRONT_HELP : HELP}
      error={fault ? cornerFaultText(fault) : error}
    >
      <CornerPad geometry={geometry} selected={at} faulty={fault?.at} onSelect={select} onDrag={drag} />
      <Row gap="xs">
        <IconButton
          repeats
          icon="back"
          label="Previous corner"
          disabled={at === 0}
          onPress={() => select(at - 1)}
        />
        <Fill>
          <Text
            variant="label"
            role="status"
            style={{ textAlign: 'center' }}
          >{`Corner ${at + 1} of ${typed.length}`}</Text>
        </Fill>
        <IconButton
          repeats
          icon="forward"
          label="Next corner"
          disabled={at === last}
          onPress={() => select(at + 1)}
        />
        <IconButton icon="add" label="Add a corner" disabled={typed.length >= MAX_CORNERS} onPress={add} />
        <IconButton
          icon="delete"
          label="Remove this corner"
          disabled={at === 0 || at === last || typed.length <= MIN_CORNERS}
          onPress={() => onChange(typed.filter((_, each) => each !== at))}
        />
      </Row>
      {at === 0 ? (
        <LiveNumber
          label="Distance from the nose tip"
          quantity="length"
          schema={measure(format, 'length', { min: closeUp.noseLength, max: toMm - SHORTEST_ROOT_MM })}
          value={fromMm}
          onChange={moveFront}
        />
      ) : (
        <Columns>
          <NumberField
            {...shared}
            ref={ref}
            label="Distance back"
            value={typed[at].x}
            onChange={typeDistanceBack}
          />
          <NumberField
            {...shared}
            label="Distance out"
            value={typed[at].y}
            onChange={(y) => replace(at, { y })}
          />
        </Columns>
      )}
    </Labelled>
  );
}

import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/buttons';
import { CornerPad } from '@/components/drawing/CornerPad';
import { Labelled } from '@/components/fields/Labelled';
import { NumberField } from '@/components/fields/NumberField';
import { Columns, Fill, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { roundStep } from '@/services/diagram/shapes';
import { MAX_CORNERS } from '@/services/limits';
import type { Corner } from '@/services/records';
import { cornerFault, cornerFaultText, MIN_CORNERS, type TypedCorner } from '@/services/validation/corners';
import { sketchedCorners } from '@/services/validation/design-sketch';
import { useBinding } from '../forms/fields';
import { useFormat } from '../hooks';

const HELP =
  'Drag a corner, or type where it is from the front of the root, which is corner 1. The last is the root’s back.';

/** One corner's fields at a time, so that 64 corners cost no more to type in than four. */
export function CornerEditor({ name, onFocus }: { name: string; onFocus: () => void }): ReactElement {
  const format = useFormat();
  const { value: typed, onChange, onBlur, error, ref } = useBinding<TypedCorner[]>(name);
  const [wanted, select] = useState(1);
  const last = typed.length - 1;
  const at = Math.min(wanted, last);
  const corners = sketchedCorners(typed, format);
  const fault = cornerFault(typed, format, at);

  const replace = (index: number, changes: Partial<TypedCorner>): void =>
    onChange(typed.map((corner, each) => (each === index ? { ...corner, ...changes } : corner)));
  const drag = (index: number, { x, y }: Corner, mmPerPixel: number): void => {
    const { size } = format.unit('length');
    const stepMm = size * roundStep(mmPerPixel / size);
    const snap = (mm: number): number => Number((Math.round(mm / stepMm) * stepMm).toFixed(6));
    // The root's back slides along the tube.
    replace(index, index === last ? { x: snap(x) } : { x: snap(x), y: snap(y) });
  };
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
    <Labelled label="Corners" hideLabel help={HELP} error={fault ? cornerFaultText(fault) : error}>
      <CornerPad corners={corners} selected={at} faulty={fault?.at} onSelect={select} onDrag={drag} />
      <Row gap="xs">
        <IconButton
          repeats
          icon="back"
          label="Previous corner"
          disabled={at === 1}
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
          disabled={at === last || typed.length <= MIN_CORNERS}
          onPress={() => onChange(typed.filter((_, each) => each !== at))}
        />
      </Row>
      <Columns>
        <NumberField
          {...shared}
          ref={ref}
          label="Distance back"
          value={typed[at].x}
          onChange={(x) => replace(at, { x })}
        />
        <NumberField
          {...shared}
          label="Distance out"
          value={typed[at].y}
          onChange={(y) => replace(at, { y })}
        />
      </Columns>
    </Labelled>
  );
}

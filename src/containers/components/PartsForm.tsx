import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Stack } from '@/components/layout';
import { Pager } from '@/components/Pager';
import { Text } from '@/components/Text';
import { SPACE, TARGET } from '@/components/theme';
import { massesOf, PREVIEW, type Build } from '@/services/masses/build';
import { readTyped } from '@/services/validation/fields';
import {
  partNamesOf,
  partsEdit,
  partsForm,
  partsSchema,
  type PartsValues,
} from '@/services/validation/parts-form';
import { editBuild } from '@/stores/rockets/thunks';
import { FormNumber } from '../forms/fields';
import { Form } from '../forms/Form';
import { useCheckedForm, useTyped, useValidValues, type CheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useBuild, useFormat } from '../hooks';
import { Preview, useLoadoutOf } from '../rockets/Preview';

const PAGE_PARTS = 12;

interface DrawingProps {
  form: CheckedForm<PartsValues>;
  build: Build;
  focusedAt: number | null;
}

function LiveDrawing({ form, build, focusedAt }: DrawingProps): ReactElement {
  const format = useFormat();
  const loadoutOf = useLoadoutOf(build.rocket.id);
  const values = useValidValues(form);
  const { parts } = useTyped(form);
  const loadout = values && loadoutOf(partsEdit(build, values)(build, PREVIEW));
  const focusedMm = focusedAt === null ? NaN : readTyped(format, 'length', parts[focusedAt].cgPositionMm);
  return (
    <Preview
      airframe={build.rocket}
      loadout={loadout}
      waiting={parts.some(({ massG }) => massG === '') ? 'Type what each part weighs.' : undefined}
      masses={loadout?.masses.components}
      highlightMm={focusedMm >= 0 ? focusedMm : null}
    />
  );
}

interface RowProps {
  name: string;
  at: number;
  onFocus: (at: number) => void;
}

const PartRow = memo(function PartRow({ name, at, onFocus }: RowProps): ReactElement {
  const field = { hideLabel: true, onFocus: () => onFocus(at) };
  return (
    <Stack gap="xs">
      <Text variant="label">{name}</Text>
      <View style={styles.fields}>
        <Fill>
          <FormNumber
            {...field}
            name={`parts.${at}.massG`}
            quantity="mass"
            label={`${name}: mass`}
            placeholder="Mass"
          />
        </Fill>
        <Text color="faint" style={styles.at}>
          at
        </Text>
        <Fill>
          <FormNumber
            {...field}
            name={`parts.${at}.cgPositionMm`}
            quantity="length"
            label={`${name}: position`}
          />
        </Fill>
      </View>
    </Stack>
  );
});

/** Every part's mass and position at once, under the drawing. */
export function PartsForm({ rocketId, onDone }: { rocketId: string; onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  // As it was on opening, so that the preview does not count the parts twice while the screen slides away.
  const [build] = useState(useBuild(rocketId));
  const form = useCheckedForm(partsSchema(useFormat(), build), partsForm(build), 'onSubmit');
  const [focusedAt, setFocusedAt] = useState<number | null>(null);
  const [page, setPage] = useState(0);
  const names = partNamesOf(build);
  const first = page * PAGE_PARTS;
  return (
    <>
      <LiveDrawing form={form} build={build} focusedAt={focusedAt} />
      <Form
        form={form}
        saving={(values) => () => dispatch(editBuild(rocketId, partsEdit(build, values)))}
        explain={({ parts = {} }) => `Correct ${names[Number(Object.keys(parts)[0])]}.`}
        onDone={onDone}
      >
        <Text variant="note">
          {massesOf(build).components.length > 0
            ? 'Check every figure against the real parts, and add any missing part first. Positions are from the nose tip, and may be estimates.'
            : 'Without the motor. Leave a mass empty for a part that it lacks. Positions are from the nose tip, and estimated from the shape.'}
        </Text>
        {names.slice(first, first + PAGE_PARTS).map((name, onPage) => (
          <PartRow key={first + onPage} name={name} at={first + onPage} onFocus={setFocusedAt} />
        ))}
        <Pager noun="parts" count={names.length} page={page} pageRows={PAGE_PARTS} onChange={setPage} />
      </Form>
    </>
  );
}

// The fields stay level when one of them shows an error.
const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.s },
  at: { lineHeight: TARGET },
});

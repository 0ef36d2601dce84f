import { useState, type ReactElement } from 'react';
import type { Answer } from '@/components/Dialog';
import { marginBasis, marginLabel } from '@/services/advice/wording';
import type { Focus } from '@/services/airframe/dimensions';
import { dryMassOf, type Build } from '@/services/masses/build';
import { lengthsDiffer, reshape } from '@/services/masses/reshape';
import { newRocket, type Design } from '@/services/new-rocket';
import { sketchOf } from '@/services/validation/design-sketch';
import {
  designForm,
  designOf,
  designSchema,
  withPositionsMoved,
  type DesignValues,
} from '@/services/validation/rocket';
import { selectBuild } from '@/stores/rockets/selectors';
import { createRocket, editBuild } from '@/stores/rockets/thunks';
import { Form, type Outcome } from '../forms/Form';
import { useCheckedForm, useTyped, useValidValues, type CheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';
import { DesignFields } from './DesignFields';
import { Preview, useLoadoutOf } from './Preview';

const builtAs = (design: Design, stored: Build | undefined): Build =>
  stored ? reshape(stored, design, 'rebuilt') : { rocket: newRocket(design), components: [], weighIns: [] };

function LiveDrawing({
  form,
  build,
  focus,
}: {
  form: CheckedForm<DesignValues>;
  build: Build | undefined;
  focus: Focus | null;
}): ReactElement {
  const format = useFormat();
  const loadoutOf = useLoadoutOf(build?.rocket.id);
  const typed = useTyped(form);
  const values = useValidValues(form, { name: 'Unnamed' });
  const loadout = values && loadoutOf(builtAs(designOf(values, build?.rocket), build));
  const airframe = loadout?.rocket ?? sketchOf(withPositionsMoved(typed, build?.rocket, format), format);
  return <Preview airframe={airframe} loadout={loadout} focus={focus} />;
}

interface Props {
  /** Left out for a new rocket. */
  rocketId?: string;
  onSaved: (rocketId: string) => void;
}

export function DesignEditor({ rocketId, onSaved }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const loadoutOf = useLoadoutOf(rocketId);
  // As it was on opening, since the form's untouched positions belong to that shape.
  const [build] = useState(useAppSelector((state) => selectBuild(state, rocketId ?? '')));
  const form = useCheckedForm(designSchema(format, build?.rocket), designForm(build?.rocket));
  const [focus, setFocus] = useState<Focus | null>(null);

  const saving = (values: DesignValues): Outcome => {
    const design = designOf(values, build?.rocket);
    if (!build) return () => onSaved(dispatch(createRocket(design)));
    const answer = (cause: 'rebuilt' | 'mistyped', label: string): Answer => {
      const loadout = loadoutOf(reshape(build, design, cause));
      return {
        label,
        detail: loadout.stability
          ? `${marginLabel(loadout.stability, format)} ${marginBasis(loadout)}`
          : undefined,
        onChoose() {
          dispatch(editBuild(build.rocket.id, (stored) => reshape(stored, design, cause)));
          onSaved(build.rocket.id);
        },
      };
    };
    const rebuilt = answer('rebuilt', 'It changed: move the masses');
    if (!lengthsDiffer(build.rocket, design) || !dryMassOf(build.rocket, build.components))
      return rebuilt.onChoose;
    return {
      title: 'Did the rocket’s length change?',
      message:
        'If it did, its parts move with it. If you are only correcting a number, they stay where you measured them from the nose tip.',
      answers: [{ ...rebuilt, kind: 'primary' }, answer('mistyped', 'A correction: leave the masses')],
    };
  };

  return (
    <>
      <LiveDrawing form={form} build={build} focus={focus} />
      <Form form={form} saving={saving}>
        <DesignFields stored={build?.rocket} onFocus={setFocus} />
      </Form>
    </>
  );
}

import { useState, type ReactElement } from 'react';
import type { Focus } from '@/services/airframe/dimensions';
import { PREVIEW, type Build } from '@/services/masses/build';
import { redesign } from '@/services/masses/edits';
import { newRocket, type Design } from '@/services/new-rocket';
import { designSchema } from '@/services/validation/design';
import { designForm, designFrom, type DesignValues } from '@/services/validation/design-form';
import { sketchOf } from '@/services/validation/design-sketch';
import { selectBuild } from '@/stores/rockets/selectors';
import { createRocket, editBuild } from '@/stores/rockets/thunks';
import { Form, type Outcome } from '../forms/Form';
import { useCheckedForm, useTyped, useValidValues, type CheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useFormat, useValueOnOpening } from '../hooks';
import { Preview, useLoadoutOf } from '../rockets/Preview';
import { DesignFields } from './DesignFields';
import { useUnitQuestion } from './useUnitQuestion';

interface DrawingProps {
  form: CheckedForm<DesignValues>;
  build: Build | undefined;
  focus: Focus | null;
}

function LiveDrawing({ form, build, focus }: DrawingProps): ReactElement {
  const format = useFormat();
  const loadoutOf = useLoadoutOf(build?.rocket.id);
  const typed = useTyped(form);
  const values = useValidValues(form, { name: 'Unnamed' });
  const builtAs = (design: Design): Build =>
    build ? redesign(design)(build, PREVIEW) : { rocket: newRocket(design), history: [] };
  const loadout = values && loadoutOf(builtAs(designFrom(values)));
  return (
    <Preview
      airframe={loadout?.rocket ?? sketchOf(typed, format)}
      loadout={loadout}
      focus={focus}
      waiting={build ? undefined : 'The drawing follows what you type.'}
    />
  );
}

interface Props {
  /** Left out for a new rocket. */
  rocketId?: string;
  onSaved: (rocketId: string) => void;
}

export function DesignEditor({ rocketId = '', onSaved }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const build = useValueOnOpening((state) => selectBuild(state, rocketId));
  const form = useCheckedForm(designSchema(format), designForm(build?.rocket));
  const [focus, setFocus] = useState<Focus | null>(null);

  const save = (design: Design): void => {
    if (!build) return onSaved(dispatch(createRocket(design)));
    dispatch(editBuild(rocketId, redesign(design)));
    onSaved(rocketId);
  };
  const unitQuestionFor = useUnitQuestion(build?.rocket, save);
  const saving = (values: DesignValues): Outcome => {
    const design = designFrom(values);
    return unitQuestionFor(design, form.getValues()) ?? (() => save(design));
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

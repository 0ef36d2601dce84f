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
  return <Preview airframe={loadout?.rocket ?? sketchOf(typed, format)} loadout={loadout} focus={focus} />;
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

  const saving =
    (values: DesignValues): Outcome =>
    () => {
      if (!build) return onSaved(dispatch(createRocket(designFrom(values))));
      dispatch(editBuild(rocketId, redesign(designFrom(values))));
      onSaved(rocketId);
    };

  return (
    <>
      <LiveDrawing form={form} build={build} focus={focus} />
      <Form form={form} saving={saving}>
        <DesignFields isNew={!build} onFocus={setFocus} />
      </Form>
    </>
  );
}

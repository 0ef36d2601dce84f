import { useState, type ReactElement } from 'react';
import { massesOf, PREVIEW, type Build, type BuildEdit } from '@/services/masses/build';
import { weighComponent, weighWhole } from '@/services/masses/edits';
import {
  measurementOf,
  questionAbout,
  weighInSchema,
  type LineValues,
  type Weighed,
} from '@/services/validation/masses';
import { editBuild } from '@/stores/rockets/thunks';
import { Form, type Outcome } from '../forms/Form';
import { useCheckedForm, useTyped, useValidValues, type CheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useBuild, useFormat } from '../hooks';
import { Preview, useLoadoutOf } from '../rockets/Preview';
import { useMassAnswers } from './useMassAnswers';
import { WeighInFields } from './WeighInFields';
import { WeighInHistory } from './WeighInHistory';

function editOf(values: LineValues, weighed: Weighed, isChange = true): BuildEdit {
  const measured = measurementOf(values, weighed);
  return weighed.component
    ? weighComponent(weighed.component.id, measured, isChange)
    : weighWhole({ ...measured, cgPositionMm: Number(values.cgPositionMm) });
}

function LiveDrawing({ form, weighed }: { form: CheckedForm<LineValues>; weighed: Weighed }): ReactElement {
  const { build, component } = weighed;
  const loadoutOf = useLoadoutOf(build.rocket.id);
  const values = useValidValues(form);
  const isBlank = useTyped(form).massG === '';
  const shown = values ? editOf(values, weighed)(build, PREVIEW) : isBlank && build;
  return (
    <Preview
      airframe={build.rocket}
      loadout={shown ? loadoutOf(shown) : null}
      lead={values && questionAbout(values, weighed) ? 'If it changed:' : undefined}
      masses={component && massesOf(build).components.filter((each) => each !== component)}
      highlightMm={values?.cgPositionMm ?? component?.cgPositionMm}
    />
  );
}

interface Props {
  rocketId: string;
  /** Left out for the whole rocket. */
  componentId?: string;
  onCorrect: (lineId: string) => void;
  onDone: () => void;
}

export function WeighInForm({ rocketId, componentId, onCorrect, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  // It stops following the store once saved, so that "+200" is not added again while the screen slides away.
  const [left, setLeft] = useState<Build>();
  const stored = useBuild(rocketId);
  const build = left ?? stored;
  const { components, dry } = massesOf(build);
  const component = components.find(({ id }) => id === componentId);
  const weighed = { build, component, beforeG: (component ?? dry)?.massG ?? null };
  const kind = component ? 'weighed' : 'whole';
  // Going on to correct a line leaves the mass empty, which is no error until it is recorded.
  const form = useCheckedForm(
    weighInSchema(useFormat(), weighed, kind),
    { massG: '', cgPositionMm: '', isRelative: false, stillBalances: false, isChange: true },
    'onSubmit',
  );
  const save = (edit: BuildEdit): void => {
    setLeft(build);
    dispatch(editBuild(rocketId, edit));
  };
  const { askWhether } = useMassAnswers(build, save);
  const saving = (values: LineValues): Outcome => {
    const question = questionAbout(values, weighed);
    return question
      ? askWhether(question, (isChange) => editOf(values, weighed, isChange))
      : () => save(editOf(values, weighed));
  };

  return (
    <>
      <LiveDrawing form={form} weighed={weighed} />
      <Form form={form} saveLabel="Record weigh-in" saving={saving} onDone={onDone}>
        <WeighInFields weighed={weighed} kind={kind} autoFocus />
        <WeighInHistory build={build} componentId={componentId} onCorrect={onCorrect} />
      </Form>
    </>
  );
}

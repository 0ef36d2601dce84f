import { useState, type ReactElement } from 'react';
import { confirmation } from '@/components/Dialog';
import { marginText } from '@/services/advice/wording';
import { PREVIEW, type Build, type BuildEdit } from '@/services/masses/build';
import { correctableLines } from '@/services/masses/corrections';
import { deleteLine } from '@/services/masses/edits';
import { correctionOf } from '@/services/validation/corrections';
import { weighInSchema, type LineValues } from '@/services/validation/masses';
import { editBuild } from '@/stores/rockets/thunks';
import { FormChoice } from '../forms/fields';
import { Form } from '../forms/Form';
import { useCheckedForm, useValidValues, type CheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useBuild, useFormat } from '../hooks';
import { Preview, useLoadoutOf, useMarginChange } from '../rockets/Preview';
import { answerOptions } from './useMassAnswers';
import { WeighInFields } from './WeighInFields';

interface DrawingProps {
  form: CheckedForm<LineValues>;
  build: Build;
  editOf: (values: LineValues) => BuildEdit;
}

function LiveDrawing({ form, build, editOf }: DrawingProps): ReactElement {
  const format = useFormat();
  const loadoutOf = useLoadoutOf(build.rocket.id);
  const values = useValidValues(form);
  const { stability } = loadoutOf(build);
  return (
    <Preview
      airframe={build.rocket}
      loadout={values && loadoutOf(editOf(values)(build, PREVIEW))}
      lead={stability ? `From ${marginText(stability.calibers, format)} to` : undefined}
    />
  );
}

interface Props {
  rocketId: string;
  /** Left out for the whole rocket. */
  componentId?: string;
  lineId: string;
  onDone: () => void;
}

/** One past line of a history, to be set right or deleted. */
export function CorrectionForm({ rocketId, componentId, lineId, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  // As it was on opening, so that the form outlasts its line while the screen slides away.
  const [build] = useState(useBuild(rocketId));
  const [line] = correctableLines(build, componentId).filter(({ id }) => id === lineId);
  const { weighed, typed, hasAnswer, editOf } = correctionOf(line, build, format);
  const form = useCheckedForm(weighInSchema(format, weighed, line.kind), typed);
  const marginChange = useMarginChange(build);
  const saving = (edit: BuildEdit) => (): void => dispatch(editBuild(rocketId, edit));
  const question = {
    title: line.kind === 'moved' ? 'Delete this position?' : 'Delete this weigh-in?',
    message: `The rocket will be as if it had never been entered.${marginChange(deleteLine(lineId))}`,
    confirmLabel: 'Delete',
  };

  return (
    <>
      <LiveDrawing form={form} build={build} editOf={editOf} />
      <Form
        form={form}
        saving={(values) => saving(editOf(values))}
        deleting={line.kind !== 'added' && confirmation(question, saving(deleteLine(lineId)))}
        onDone={onDone}
      >
        <WeighInFields weighed={weighed} kind={line.kind} />
        {hasAnswer && (
          <FormChoice
            name="isChange"
            label="Against the whole-rocket weigh-in before it"
            help={line.kind === 'weighed' ? 'A mass with + or − is a change either way.' : undefined}
            options={answerOptions(line.kind === 'added' ? 'added' : 'restated')}
          />
        )}
      </Form>
    </>
  );
}

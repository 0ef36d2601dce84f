import { useState, type ReactElement } from 'react';
import { confirmation } from '@/components/Dialog';
import { massesOf, type BuildEdit } from '@/services/masses/build';
import { deleteLine } from '@/services/masses/edits';
import { correctionOf, type PartLine } from '@/services/validation/corrections';
import { editBuild } from '@/stores/rockets/thunks';
import { Form } from '../forms/Form';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useBuild, useFormat } from '../hooks';
import { WasOnScale } from './BalanceFields';
import { WeighInFields } from './WeighInFields';
import { DELETE_LINE } from './WeighInHistory';
import { WeighInPreview } from './WeighInPreview';

interface Props {
  rocketId: string;
  componentId: string;
  lineId: string;
  onDone: () => void;
  /** Its first line was deleted, and the component with it. */
  onComponentGone: () => void;
}

/** One past line of a component's history, to be set right or deleted. */
export function CorrectionForm({
  rocketId,
  componentId,
  lineId,
  onDone,
  onComponentGone,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  // As it was on opening, so that the form outlasts its line while the screen slides away.
  const [build] = useState(useBuild(rocketId));
  const [line] = build.history.filter((each): each is PartLine => each.id === lineId);
  const name = massesOf(build).components.find(({ id }) => id === componentId)?.name ?? '';
  const { weighed, schema, typed, editOf } = correctionOf(line, build, useFormat());
  const form = useCheckedForm(schema, typed);
  const saving =
    (edit: BuildEdit, leave = onDone) =>
    (): void => {
      dispatch(editBuild(rocketId, edit));
      leave();
    };
  const titles = {
    added: `Take ${name} off the list?`,
    weighed: 'Delete this weigh-in?',
    moved: 'Delete this position?',
  };

  return (
    <>
      <WeighInPreview form={form} build={build} editOf={editOf} />
      <Form
        form={form}
        saving={(values) => saving(editOf(values))}
        deleting={confirmation(
          { ...DELETE_LINE, title: titles[line.kind] },
          saving(deleteLine(lineId), line.kind === 'added' ? onComponentGone : onDone),
        )}
      >
        <WeighInFields name={name} weighed={weighed} kind={line.kind} />
        {line.kind === 'added' && <WasOnScale build={weighed.build} />}
      </Form>
    </>
  );
}

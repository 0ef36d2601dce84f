import type { ReactElement } from 'react';
import { confirmation } from '@/components/Dialog';
import { optionsOf } from '@/components/fields/Choice';
import { STEP_GROUPS } from '@/services/records';
import { stepSchema } from '@/services/validation/simple-forms';
import { selectTemplate } from '@/stores/checklists/selectors';
import { stepDeleted, stepSaved } from '@/stores/checklists/slices';
import { FormCheckbox, FormChoice, FormText } from '../forms/fields';
import { Form } from '../forms/Form';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useAppSelector } from '../hooks';

export function StepForm({
  templateId,
  stepId,
  onDone,
}: {
  templateId: string;
  stepId?: string;
  onDone: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const step = useAppSelector((state) =>
    selectTemplate(state, templateId)?.steps.find(({ id }) => id === stepId),
  );
  const form = useCheckedForm(stepSchema(), step ?? { text: '', group: 'other', required: true });
  return (
    <Form
      form={form}
      saving={(values) => () => dispatch(stepSaved(templateId, values, stepId))}
      deleting={
        step &&
        confirmation({ title: 'Delete this step?', message: step.text, confirmLabel: 'Delete' }, () =>
          dispatch(stepDeleted({ templateId, stepId: step.id })),
        )
      }
      onDone={onDone}
    >
      <FormText name="text" label="What to check" lines={3} />
      <FormChoice name="group" label="Group" options={optionsOf(STEP_GROUPS)} />
      <FormCheckbox name="required" label="Required" help="A run cannot finish until this is ticked." />
    </Form>
  );
}

import type { ReactElement } from 'react';
import { optionsOf } from '@/components/fields/Choice';
import { STEP_GROUPS } from '@/services/records';
import { stepSchema } from '@/services/validation/simple-forms';
import { selectTemplate } from '@/stores/checklists/selectors';
import { stepDeleted, stepSaved, type StepValues } from '@/stores/checklists/slices';
import { FormCheckbox, FormChoice, FormText } from '../forms/fields';
import { Form, useCheckedForm } from '../forms/Form';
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
  const form = useCheckedForm<StepValues>(stepSchema, step ?? { text: '', group: 'other', required: true });
  return (
    <Form
      form={form}
      onSave={(values) => dispatch(stepSaved(templateId, values, stepId))}
      deletion={
        step && {
          question: { title: 'Delete this step?', message: step.text, confirmLabel: 'Delete' },
          onDelete: () => dispatch(stepDeleted({ templateId, stepId: step.id })),
        }
      }
      onDone={onDone}
    >
      <FormText name="text" label="What to check" lines={3} />
      <FormChoice name="group" label="Group" options={optionsOf(STEP_GROUPS)} />
      <FormCheckbox name="required" label="Required" help="A run cannot finish until this is ticked." />
    </Form>
  );
}

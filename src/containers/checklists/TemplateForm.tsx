import type { ReactElement } from 'react';
import { templateSchema } from '@/services/validation/simple-forms';
import { selectTemplate } from '@/stores/checklists/selectors';
import { templateDeleted, templateNamed } from '@/stores/checklists/slices';
import { FormText } from '../forms/fields';
import { Form, useCheckedForm } from '../forms/Form';
import { useAppDispatch, useAppSelector } from '../hooks';

interface Props {
  templateId?: string;
  onSaved: (templateId: string) => void;
  onDeleted: () => void;
}

export function TemplateForm({ templateId, onSaved, onDeleted }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const template = useAppSelector((state) => selectTemplate(state, templateId));
  const form = useCheckedForm<{ name: string }>(templateSchema, { name: template?.name ?? '' });
  return (
    <Form
      form={form}
      onSave={({ name }) => onSaved(dispatch(templateNamed(name, templateId)).payload.id)}
      deletion={
        template && {
          question: {
            title: `Delete ${template.name}?`,
            message: 'Its steps go with it. Its runs stay.',
            confirmLabel: 'Delete',
          },
          onDelete: () => {
            onDeleted();
            dispatch(templateDeleted(template.id));
          },
        }
      }
    >
      <FormText name="name" label="Name" />
    </Form>
  );
}

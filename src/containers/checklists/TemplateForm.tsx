import type { ReactElement } from 'react';
import { confirmation } from '@/components/Dialog';
import { templateSchema } from '@/services/validation/simple-forms';
import { selectTemplate } from '@/stores/checklists/selectors';
import { templateDeleted, templateNamed } from '@/stores/checklists/slices';
import { FormText } from '../forms/fields';
import { Form } from '../forms/Form';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useAppSelector } from '../hooks';

interface Props {
  templateId?: string;
  onSaved: (templateId: string) => void;
  onDeleted: () => void;
}

export function TemplateForm({ templateId, onSaved, onDeleted }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const template = useAppSelector((state) => selectTemplate(state, templateId));
  const form = useCheckedForm(templateSchema(), { name: template?.name ?? '' });
  return (
    <Form
      form={form}
      saving={({ name }) =>
        () =>
          onSaved(dispatch(templateNamed(name, templateId)).payload.id)
        }
      deleting={
        template &&
        confirmation(
          {
            title: `Delete ${template.name}?`,
            message: 'Its steps go with it. Its runs stay.',
            confirmLabel: 'Delete',
          },
          () => {
            onDeleted();
            dispatch(templateDeleted(template.id));
          },
        )
      }
    >
      <FormText name="name" label="Name" />
    </Form>
  );
}

import type { ReactElement } from 'react';
import { confirmation } from '@/components/Dialog';
import { Columns } from '@/components/layout';
import { PART_CATEGORIES } from '@/services/records';
import { CATEGORY_NAMES } from '@/services/stock';
import { partSchema } from '@/services/validation/simple-forms';
import { partDeleted } from '@/stores/events';
import { selectPart } from '@/stores/inventory/selectors';
import { partSaved } from '@/stores/inventory/slice';
import { FormChoice, FormNumber, FormText } from '../forms/fields';
import { Form } from '../forms/Form';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

const CATEGORIES = PART_CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }));

export function PartForm({ partId, onDone }: { partId?: string; onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const part = useAppSelector((state) => selectPart(state, partId));
  const form = useCheckedForm(
    partSchema(useFormat()),
    part ?? { name: '', category: 'tube', quantity: '', minQuantity: 0, notes: '' },
  );
  return (
    <Form
      form={form}
      saving={(values) => () => dispatch(partSaved(values, partId))}
      deleting={
        part &&
        confirmation(
          {
            title: `Delete ${part.name}?`,
            message: 'Components that link to it stay, and lose only the link.',
            confirmLabel: 'Delete',
          },
          () => dispatch(partDeleted(part.id)),
        )
      }
      onDone={onDone}
    >
      <FormText name="name" label="Name" />
      <FormChoice name="category" label="Category" options={CATEGORIES} />
      <Columns>
        <FormNumber name="quantity" whole quantity="plain" label="Quantity" />
        <FormNumber
          name="minQuantity"
          whole
          quantity="plain"
          label="Minimum"
          help="Low at this or fewer. 0 is never low."
        />
      </Columns>
      <FormText name="notes" label="Notes" lines={3} />
    </Form>
  );
}

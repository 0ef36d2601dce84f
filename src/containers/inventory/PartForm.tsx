import type { ReactElement } from 'react';
import { Columns } from '@/components/layout';
import { PART_CATEGORIES } from '@/services/records';
import { CATEGORY_NAMES } from '@/services/stock';
import { partSchema } from '@/services/validation/simple-forms';
import { partDeleted } from '@/stores/events';
import { selectPart } from '@/stores/inventory/selectors';
import { partSaved, type PartValues } from '@/stores/inventory/slice';
import { FormChoice, FormNumber, FormText } from '../forms/fields';
import { Form, useCheckedForm } from '../forms/Form';
import { useAppDispatch, useAppSelector } from '../hooks';

const CATEGORIES = PART_CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }));

export function PartForm({ partId, onDone }: { partId?: string; onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const part = useAppSelector((state) => selectPart(state, partId));
  const form = useCheckedForm<PartValues>(
    partSchema,
    part ?? { name: '', category: 'tube', quantity: '', minQuantity: 0, notes: '' },
  );
  return (
    <Form
      form={form}
      onSave={(values) => dispatch(partSaved(values, partId))}
      deletion={
        part && {
          question: {
            title: `Delete ${part.name}?`,
            message: 'Components that link to it stay, and lose only the link.',
            confirmLabel: 'Delete',
          },
          onDelete: () => dispatch(partDeleted(part.id)),
        }
      }
      onDone={onDone}
    >
      <FormText name="name" label="Name" />
      <FormChoice name="category" label="Category" options={CATEGORIES} />
      <Columns>
        <FormNumber name="quantity" quantity="plain" label="Quantity" />
        <FormNumber
          name="minQuantity"
          quantity="plain"
          label="Minimum"
          help="Low at this or fewer. 0 is never low."
        />
      </Columns>
      <FormText name="notes" label="Notes" lines={3} />
    </Form>
  );
}

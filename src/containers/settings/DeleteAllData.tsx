import { useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { deleteAllData } from '@/stores/settings/delete-all';
import { useAppDispatch } from '../hooks';

const QUESTION = {
  title: 'Delete all data?',
  message:
    'Every rocket, build log, photo, custom motor, part, checklist and setting on this device goes for good.',
  confirmLabel: 'Delete everything',
};

export function DeleteAllData(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [outcome, setOutcome] = useState<'deleted' | 'failed' | null>(null);
  const deleteAll = (): void => {
    setOutcome(null);
    dispatch(deleteAllData()).then(
      () => setOutcome('deleted'),
      () => setOutcome('failed'),
    );
  };
  return (
    <>
      {outcome === 'deleted' && <Notice tone="info" text="All data was deleted." />}
      {outcome === 'failed' && <Notice tone="danger" text="Some data could not be deleted. Try again." />}
      <Button
        kind="danger"
        icon="delete"
        label="Delete all data"
        onPress={() => confirm(QUESTION, deleteAll)}
      />
    </>
  );
}

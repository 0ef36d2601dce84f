import { useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { deleteAllData } from '@/stores/settings/delete-all';
import { useAppDispatch, useAppSelector } from '../hooks';

const QUESTION = {
  title: 'Delete all data?',
  message:
    'Every rocket, build log, photo, custom motor, part, checklist and setting on this device goes for good.',
  confirmLabel: 'Delete everything',
};

export function DeleteAllData({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isEmptied = useAppSelector(({ records, session }) => records === session.emptied);
  const [hasFailed, setFailed] = useState(false);
  const deleteAll = (): void => {
    setFailed(false);
    dispatch(deleteAllData()).then(onDeleted, () => setFailed(true));
  };
  return (
    <>
      {isEmptied && <Notice tone="info" text="All data was deleted." />}
      {hasFailed && <Notice tone="danger" text="Some data could not be deleted. Try again." />}
      <Button
        kind="danger"
        icon="delete"
        label="Delete all data"
        onPress={() => confirm(QUESTION, deleteAll)}
      />
    </>
  );
}

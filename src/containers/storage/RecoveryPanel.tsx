import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { openOffered, openRecords, startEmpty } from '@/stores/persistence/thunks';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

const CAUSES = {
  failed: {
    title: 'Your data could not be read',
    text: 'The device’s storage did not answer. Trying again, or restarting the device, often helps.',
  },
  slow: {
    title: 'Your data is slow to open',
    text: 'The app is still waiting, and will open by itself if the storage answers.',
  },
  damaged: {
    title: 'Your data is damaged',
    text: 'None of it can be opened, and there is no backup to use instead.',
  },
  newer: { title: 'Your data is from a newer version', text: 'Update the app to open it.' },
};

const START_EMPTY = {
  title: 'Start empty?',
  message:
    'The app will open with no rockets. The unreadable data and all photos stay on this device, set aside. Settings lists it, and offers whatever can be read later.',
  confirmLabel: 'Start empty',
};

export function RecoveryPanel(): ReactElement | null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const records = useAppSelector((state) => state.session.records);

  switch (records.status) {
    case 'loading':
    case 'ready':
      return null;
    case 'in-other-tab':
      return (
        <EmptyState
          icon="copy"
          title="Already open in another tab"
          text="Two tabs would overwrite each other’s work. Close the other one, and this one opens by itself."
        />
      );
    case 'no-access':
      return (
        <EmptyState
          icon="warning"
          title="This page cannot store data"
          text="Open it over https or from localhost, and allow it to keep site data."
        />
      );
    case 'unreadable':
      return (
        <EmptyState
          icon="warning"
          title={CAUSES[records.cause].title}
          text={`${CAUSES[records.cause].text} Nothing has been changed.`}
        >
          <Button kind="primary" label="Try again" onPress={() => void dispatch(openRecords())} />
          {records.offer && (
            <Button
              label={`Open ${records.offer.isBackup ? 'the backup' : 'what can be read'} of ${format.when('moment', records.offer.savedAt)}`}
              onPress={() => void dispatch(openOffered())}
            />
          )}
          <Button
            label="Start empty"
            onPress={() => confirm(START_EMPTY, () => void dispatch(startEmpty()))}
          />
        </EmptyState>
      );
  }
}

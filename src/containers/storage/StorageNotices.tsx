import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Notice } from '@/components/Notice';
import { Bar } from '@/components/Screen';
import { browserTab } from '@/services/device/browser-tab';
import { housekeepingChanged } from '@/stores/housekeeping';
import { saveNow } from '@/stores/persistence/thunks';
import { sessionChanged } from '@/stores/session';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

export function StorageNotices(): ReactElement | null {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const saveFailed = useAppSelector((state) => state.session.saveFailed);
  const changeRefused = useAppSelector((state) => state.session.changeRefused);
  const restoredFrom = useAppSelector((state) => state.records.housekeeping.restoredFrom);
  useEffect(() => (saveFailed ? browserTab.guardUnload() : undefined), [saveFailed]);
  if (!saveFailed && !changeRefused && !restoredFrom) return null;
  return (
    <Bar edge="top">
      {saveFailed && (
        <Notice
          tone="danger"
          title="Could not save"
          text="Keep the app open and free some storage. It tries again with your next change."
        >
          <Button label="Try again" onPress={() => void dispatch(saveNow())} />
        </Notice>
      )}
      {changeRefused && (
        <Notice
          tone="danger"
          title="Your last change was taken back"
          text="It held a value that cannot be stored. Everything else is saved."
          onDismiss={() => dispatch(sessionChanged({ changeRefused: false }))}
        />
      )}
      {restoredFrom && (
        <Notice
          tone="warning"
          title={`Restored from the backup of ${format.when('moment', restoredFrom)}`}
          text="The latest records could not be read. Anything changed after that time is missing."
          onDismiss={() => dispatch(housekeepingChanged({ restoredFrom: null }))}
        />
      )}
    </Bar>
  );
}

import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Notice } from '@/components/Notice';
import { Bar } from '@/components/Screen';
import { session } from '@/services/device/session';
import { saveNow } from '@/stores/persistence/thunks';
import { restoreNoticeChanged } from '@/stores/session';
import { useAppDispatch, useAppSelector } from '../hooks';

export function StorageNotices(): ReactElement | null {
  const dispatch = useAppDispatch();
  const saveFailed = useAppSelector((state) => state.session.saveFailed);
  const restored = useAppSelector((state) => state.session.restoredFromSpare);
  useEffect(() => (saveFailed ? session.guardUnload() : undefined), [saveFailed]);
  if (!saveFailed && !restored) return null;
  return (
    <Bar edge="top">
      {saveFailed ? (
        <Notice
          tone="danger"
          title="Could not save"
          text="Keep the app open and free some storage. It tries again with your next change."
        >
          <Button label="Try again" onPress={() => void dispatch(saveNow())} />
        </Notice>
      ) : (
        <Notice
          tone="info"
          title="Restored from the spare copy"
          text="The app’s main storage was empty or unreadable. Check your latest changes."
        >
          <Button label="Dismiss" onPress={() => dispatch(restoreNoticeChanged(false))} />
        </Notice>
      )}
    </Bar>
  );
}

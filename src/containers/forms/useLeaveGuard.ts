import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef } from 'react';
import { useConfirm } from '@/components/Dialog';
import { session } from '@/services/device/session';

/** Asks before a changed form is left. Returns a function that lets the next departure through. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mayLeave = useRef(false);

  // Deferred, because arming it redraws the navigators.
  usePreventRemove(useDeferredValue(hasChanges), ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (mayLeave.current) return leave();
    confirm(
      {
        title: 'Discard changes?',
        message: 'What you typed here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      },
      leave,
    );
  });
  useEffect(() => (hasChanges ? session.guardUnload() : undefined), [hasChanges]);

  return () => void (mayLeave.current = true);
}

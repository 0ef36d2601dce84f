import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useEffect, type RefObject } from 'react';
import { useConfirm } from '@/components/Dialog';
import { browserTab } from '@/services/device/browser-tab';

/** Asks before a changed form is left. */
export function useLeaveGuard(hasChanges: boolean, mayLeave: RefObject<boolean>): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  // Disarming redraws the navigators, which can wait until a saved value is on screen.
  const hadChanges = useDeferredValue(hasChanges);
  usePreventRemove(hasChanges || hadChanges, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (mayLeave.current || !hasChanges) return leave();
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
  useEffect(() => (hasChanges ? browserTab.guardUnload() : undefined), [hasChanges]);
}

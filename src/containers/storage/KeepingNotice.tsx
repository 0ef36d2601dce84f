import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { housekeepingChanged } from '@/stores/housekeeping';
import { useAppDispatch, useAppSelector } from '../hooks';

export const useIsKeepingDue = (): boolean =>
  useAppSelector(({ session, records }) => session.mayBeErased && !records.housekeeping.knowsHowToKeep);

/** Said before the first rocket, since on an iPhone the home screen's copy does not get what was entered in Safari. */
export function KeepingNotice(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Notice
      tone="info"
      title="Add this app to your home screen"
      text="A browser may erase a site’s data: Safari does after a week away. Use Share or the menu, then Add to Home Screen. Do it first, since an iPhone starts that copy empty."
      onDismiss={() => dispatch(housekeepingChanged({ knowsHowToKeep: true }))}
    />
  );
}

import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { Bar } from '@/components/Screen';
import { countOf } from '@/services/text';
import { selectLowCount } from '@/stores/inventory/selectors';
import { useAppSelector } from '../hooks';

/** With `asReminder`, it shows only in place of a notification that cannot be sent. */
export function LowStockBanner({ asReminder }: { asReminder?: boolean }): ReactElement | null {
  const lowCount = useAppSelector(selectLowCount);
  const standsIn = useAppSelector(
    ({ records, session }) =>
      records.settings.remindersOn && session.reminderAccess !== null && session.reminderAccess !== 'granted',
  );
  if (lowCount === 0 || (asReminder && !standsIn)) return null;
  return (
    <Bar edge="top">
      <Notice
        tone="warning"
        title={`${countOf(lowCount, 'part is', 'parts are')} low on stock`}
        text={asReminder ? 'See Inventory.' : undefined}
      />
    </Bar>
  );
}

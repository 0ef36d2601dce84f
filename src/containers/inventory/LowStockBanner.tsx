import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { Bar } from '@/components/Screen';
import { countOf } from '@/services/text';
import { selectLowCount, selectPartLabels } from '@/stores/inventory/selectors';
import { useAppSelector } from '../hooks';

const lowText = (count: number): string => `${countOf(count, 'part is', 'parts are')} low on stock`;

/** It is there whatever the count, so that the list never moves under a finger on − or +. */
export function LowStockBanner(): ReactElement | false {
  const lowCount = useAppSelector(selectLowCount);
  const hasParts = useAppSelector((state) => selectPartLabels(state).length > 0);
  return (
    hasParts && (
      <Bar edge="top">
        <Notice
          tone={lowCount ? 'warning' : 'info'}
          title={lowCount ? lowText(lowCount) : 'Nothing is running low'}
        />
      </Bar>
    )
  );
}

/** In place of a notification that cannot be sent. */
export function LowStockReminder(): ReactElement | false {
  const lowCount = useAppSelector((state) => {
    const access = state.session.reminderAccess;
    return state.records.settings.remindersOn && access !== null && access !== 'granted'
      ? selectLowCount(state)
      : 0;
  });
  return (
    lowCount > 0 && (
      <Bar edge="top">
        <Notice tone="warning" title={lowText(lowCount)} text="See Inventory." />
      </Bar>
    )
  );
}

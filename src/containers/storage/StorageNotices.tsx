import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { Bar } from '@/components/Screen';
import { housekeepingChanged } from '@/stores/housekeeping';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';
import { describeLosses } from './describe-losses';

/** Says what could not be read at launch, until the user dismisses it. */
export function StorageNotices(): ReactElement | null {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const restoredFrom = useAppSelector((state) => state.records.housekeeping.restoredFrom);
  const losses = useAppSelector((state) => state.records.housekeeping.losses);
  if (!restoredFrom && losses.length === 0) return null;
  return (
    <Bar edge="top">
      {restoredFrom && (
        <Notice
          tone="warning"
          title={`Restored from the backup of ${format.when('moment', restoredFrom)}`}
          text="The latest records could not be read. Anything changed after that time is missing."
          onDismiss={() => dispatch(housekeepingChanged({ restoredFrom: null }))}
        />
      )}
      {losses.length > 0 && (
        <Notice
          tone="warning"
          title="Some data is damaged"
          text={`Not readable: ${describeLosses(losses)}. Nothing was erased: see Settings.`}
          onDismiss={() => dispatch(housekeepingChanged({ losses: [] }))}
        />
      )}
    </Bar>
  );
}

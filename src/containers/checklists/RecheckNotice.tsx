import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import type { ChecklistRun } from '@/services/records';
import { selectLoadedMotorName } from '@/stores/checklists/selectors';
import { useAppSelector } from '../hooks';

export function RecheckNotice({ run: { rocketId, ranWith } }: { run: ChecklistRun }): ReactElement {
  const motor = useAppSelector((state) => selectLoadedMotorName(state, rocketId));
  const motorChange =
    ranWith?.facts && ranWith.motor !== motor
      ? `It had ${ranWith.motor ?? 'no motor'}, and now has ${motor ?? 'no motor'}. `
      : '';
  return (
    <Notice
      tone="warning"
      title={ranWith ? 'The rocket has changed' : 'The rocket may have changed'}
      text={`${motorChange}Check the ticked steps again, and untick any that no longer hold.`}
    />
  );
}

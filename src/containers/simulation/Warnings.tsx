import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { warningsOf, type WarningKind } from '@/services/advice/wording';
import { selectFlight } from '@/stores/rockets/selectors';
import { useAppSelector, useFormat, useLoadout } from '../hooks';

export function Warnings({ rocketId, kinds }: { rocketId: string; kinds: WarningKind[] }): ReactElement[] {
  const flight = useAppSelector((state) => selectFlight(state, rocketId));
  const warnings = warningsOf(useLoadout(rocketId), flight, useFormat());
  return kinds
    .filter((kind) => warnings[kind])
    .map((kind) => (
      <Notice key={kind} tone={kind === 'misfit' ? 'danger' : 'warning'} text={warnings[kind]} />
    ));
}

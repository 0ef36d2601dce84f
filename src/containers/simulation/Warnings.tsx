import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { warningsOf, type WarningKind } from '@/services/advice/wording';
import { useFlight, useFormat, useLoadout } from '../hooks';

export function Warnings({ rocketId, kinds }: { rocketId: string; kinds: WarningKind[] }): ReactElement[] {
  const flight = useFlight(rocketId);
  const warnings = warningsOf(useLoadout(rocketId), flight, useFormat());
  return kinds
    .filter((kind) => warnings[kind])
    .map((kind) => (
      <Notice key={kind} tone={kind === 'misfit' ? 'danger' : 'warning'} text={warnings[kind]} />
    ));
}

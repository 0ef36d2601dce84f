import type { ReactElement, ReactNode } from 'react';
import type { WordedFinding } from '@/services/advice/finding-table';
import { impulseText } from '@/services/advice/wording';
import { conflictingImpulse } from '@/services/motors/specs';
import type { Motor } from '@/services/records';
import type { Format } from '@/services/units';
import { Notice } from './Notice';

const TONES = { grave: 'danger', caution: 'warning', note: 'info' } as const;

export const FindingNotice = ({
  finding,
  children,
}: {
  finding: WordedFinding;
  children?: ReactNode;
}): ReactElement => (
  <Notice tone={TONES[finding.level]} title={finding.brief} text={finding.detail}>
    {children}
  </Notice>
);

/** The one finding that a motor has by itself. */
export function ImpulseNotice({
  motor,
  format,
}: {
  motor: Pick<Motor, 'curve' | 'totalImpulseNs'>;
  format: Format;
}): ReactElement | null {
  const curveNs = conflictingImpulse(motor);
  return curveNs === null ? null : (
    <Notice tone="warning" text={impulseText(curveNs, motor.totalImpulseNs, format)} />
  );
}

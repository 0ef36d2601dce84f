import type { ReactElement } from 'react';
import { Header } from '@/components/Header';
import { Alarm, MarginChip } from '@/components/MarginChip';
import { useRocketField, useVerdict } from '../hooks';

export function RocketHeader({ rocketId, onBack }: { rocketId: string; onBack: () => void }): ReactElement {
  const verdict = useVerdict(rocketId);
  return (
    <Header
      title={useRocketField(rocketId, 'name').value}
      below={verdict.alarm && <Alarm text={verdict.alarm} />}
      onBack={onBack}
    >
      <MarginChip verdict={verdict} stacked />
    </Header>
  );
}

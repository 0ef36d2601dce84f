import type { ReactElement } from 'react';
import { Header } from '@/components/Header';
import { MarginChip } from '@/components/MarginChip';
import { useFormat, useLoadout } from '../hooks';

export function RocketHeader({ rocketId, onBack }: { rocketId: string; onBack: () => void }): ReactElement {
  const loadout = useLoadout(rocketId);
  return (
    <Header title={loadout.rocket.name} onBack={onBack}>
      <MarginChip loadout={loadout} format={useFormat()} stacked />
    </Header>
  );
}

import type { ReactElement } from 'react';
import { Page } from '@/components/Screen';
import { LoadedMotor } from '@/src/containers/simulation/LoadedMotor';
import { Warnings } from '@/src/containers/simulation/Warnings';
import { Breakdown } from '@/src/containers/stability/Breakdown';
import { MarginPanel } from '@/src/containers/stability/MarginPanel';
import { MotorPosition } from '@/src/containers/stability/MotorPosition';
import { NoseWeightPanel } from '@/src/containers/stability/NoseWeightPanel';
import { useOpenRocketId, type ScreenProps } from '../routes';

export function StabilityScreen({ navigation }: ScreenProps<'Stability'>): ReactElement {
  const rocketId = useOpenRocketId();
  return (
    <Page>
      <MarginPanel
        rocketId={rocketId}
        onAddComponent={() => navigation.navigate('Component', { rocketId })}
      />
      <Warnings rocketId={rocketId} kinds={['misfit', 'transonic', 'overstable']} />
      <NoseWeightPanel rocketId={rocketId} />
      <LoadedMotor rocketId={rocketId} onChoose={() => navigation.navigate('MotorPicker', { rocketId })} />
      <MotorPosition rocketId={rocketId} />
      <Breakdown rocketId={rocketId} />
    </Page>
  );
}

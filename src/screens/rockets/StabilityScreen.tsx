import type { ReactElement } from 'react';
import { Page } from '@/components/Screen';
import { Findings } from '@/src/containers/rockets/Findings';
import { LoadedMotor } from '@/src/containers/simulation/LoadedMotor';
import { Breakdown } from '@/src/containers/stability/Breakdown';
import { MarginFigures, MoreFigures } from '@/src/containers/stability/MarginFigures';
import { MarginPanel } from '@/src/containers/stability/MarginPanel';
import { MotorPosition } from '@/src/containers/stability/MotorPosition';
import { NoseWeightPanel } from '@/src/containers/stability/NoseWeightPanel';
import { useOpenRocketId, type ScreenProps } from '../routes';

export function StabilityScreen({ navigation }: ScreenProps<'Stability'>): ReactElement {
  const rocketId = useOpenRocketId();
  const weighWhole = (): void => navigation.navigate('WeighIn', { rocketId });
  return (
    <Page>
      <MarginPanel
        rocketId={rocketId}
        onWeighWhole={weighWhole}
        onAddComponent={() => navigation.navigate('Component', { rocketId })}
      />
      <Findings rocketId={rocketId} place="stability" onWeighWhole={weighWhole} />
      <NoseWeightPanel rocketId={rocketId} />
      <MarginFigures rocketId={rocketId} />
      <LoadedMotor rocketId={rocketId} onChoose={() => navigation.navigate('MotorPicker', { rocketId })} />
      <MotorPosition rocketId={rocketId} />
      <Breakdown rocketId={rocketId} />
      <MoreFigures rocketId={rocketId} />
    </Page>
  );
}

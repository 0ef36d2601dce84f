import { useDeferredValue, type ReactElement } from 'react';
import { Page } from '@/components/Screen';
import { Findings } from '@/src/containers/rockets/Findings';
import { Breakdown } from '@/src/containers/stability/Breakdown';
import { MarginFigures, MoreFigures } from '@/src/containers/stability/MarginFigures';
import { MarginPanel } from '@/src/containers/stability/MarginPanel';
import { MotorPanel } from '@/src/containers/stability/MotorPanel';
import { NoseWeightPanel } from '@/src/containers/stability/NoseWeightPanel';
import { useOpenRocketId, type ScreenProps } from '../routes';
import { useMassRoutes } from './useMassRoutes';

export function StabilityScreen({ navigation }: ScreenProps<'Stability'>): ReactElement {
  const rocketId = useOpenRocketId();
  const massRoutes = useMassRoutes(rocketId);
  // The margin is drawn first, and the lower half a frame later.
  const showsAll = useDeferredValue(true, false);
  return (
    <Page>
      <MarginPanel rocketId={rocketId} {...massRoutes} />
      <Findings rocketId={rocketId} place="stability" {...massRoutes} />
      <NoseWeightPanel rocketId={rocketId} />
      <MarginFigures rocketId={rocketId} />
      {showsAll && (
        <>
          <MotorPanel rocketId={rocketId} onChoose={() => navigation.navigate('MotorPicker', { rocketId })} />
          <Breakdown rocketId={rocketId} />
          <MoreFigures rocketId={rocketId} />
        </>
      )}
    </Page>
  );
}

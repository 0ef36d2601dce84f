import { useCallback, type ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { LowStockBanner } from '@/src/containers/inventory/LowStockBanner';
import { RocketList } from '@/src/containers/rockets/RocketList';
import type { ScreenProps } from '../routes';

export function RocketsScreen({ navigation }: ScreenProps<'Rockets'>): ReactElement {
  const open = useCallback((rocketId: string) => navigation.navigate('Rocket', { rocketId }), [navigation]);
  return (
    <Screen title="Rockets">
      <LowStockBanner asReminder />
      <RocketList onOpen={open} onNew={() => navigation.navigate('NewRocket')} />
    </Screen>
  );
}

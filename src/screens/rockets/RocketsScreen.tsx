import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { LowStockReminder } from '@/src/containers/inventory/LowStockBanner';
import { RocketList } from '@/src/containers/rockets/RocketList';
import type { ScreenProps } from '../routes';

export function RocketsScreen({ navigation }: ScreenProps<'Rockets'>): ReactElement {
  return (
    <Screen title="Rockets">
      <LowStockReminder />
      <RocketList
        onOpen={(rocketId) => navigation.navigate('Rocket', { rocketId })}
        onNew={() => navigation.navigate('NewRocket')}
      />
    </Screen>
  );
}

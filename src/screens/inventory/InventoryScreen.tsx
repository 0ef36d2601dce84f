import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Screen } from '@/components/Screen';
import { LowStockBanner } from '@/src/containers/inventory/LowStockBanner';
import { PartList } from '@/src/containers/inventory/PartList';
import type { ScreenProps } from '../routes';

export function InventoryScreen({ navigation }: ScreenProps<'Inventory'>): ReactElement {
  return (
    <Screen
      title="Inventory"
      action={
        <Button kind="plain" icon="add" label="Add part" onPress={() => navigation.navigate('Part', {})} />
      }
    >
      <LowStockBanner />
      <PartList onEdit={(partId) => navigation.navigate('Part', { partId })} />
    </Screen>
  );
}

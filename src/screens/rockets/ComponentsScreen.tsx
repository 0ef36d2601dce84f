import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Bar } from '@/components/Screen';
import { ComponentList } from '@/src/containers/components/ComponentList';
import { useOpenRocketId, type ScreenProps } from '../routes';

export function ComponentsScreen({ navigation }: ScreenProps<'Components'>): ReactElement {
  const rocketId = useOpenRocketId();
  const edit = (componentId?: string): void => navigation.navigate('Component', { rocketId, componentId });
  return (
    <>
      <ComponentList
        rocketId={rocketId}
        onEdit={edit}
        onWeigh={(componentId) => navigation.navigate('WeighIn', { rocketId, componentId })}
      />
      <Bar edge="bottom">
        <Button icon="add" label="Add component" onPress={() => edit()} />
      </Bar>
    </>
  );
}

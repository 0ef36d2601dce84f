import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Bar } from '@/components/Screen';
import { ComponentList } from '@/src/containers/components/ComponentList';
import { useOpenRocketId, type ScreenProps } from '../routes';
import { useMassRoutes } from './useMassRoutes';

export function ComponentsScreen({ navigation }: ScreenProps<'Components'>): ReactElement {
  const rocketId = useOpenRocketId();
  const routes = useMassRoutes(rocketId);
  const edit = (componentId?: string): void => navigation.navigate('Component', { rocketId, componentId });
  return (
    <>
      <ComponentList rocketId={rocketId} onEdit={edit} {...routes} />
      <Bar edge="bottom">
        <Button icon="add" label="Add component" onPress={() => edit()} />
      </Bar>
    </>
  );
}

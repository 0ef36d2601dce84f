import type { ReactElement } from 'react';
import { Bar } from '@/components/Screen';
import { ComponentButtons } from '@/src/containers/components/ComponentButtons';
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
        <ComponentButtons rocketId={rocketId} onAdd={() => edit()} onListParts={routes.onListParts} />
      </Bar>
    </>
  );
}

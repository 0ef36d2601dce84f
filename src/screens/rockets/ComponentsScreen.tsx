import { useCallback, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Bar, Page } from '@/components/Screen';
import { ComponentList } from '@/src/containers/components/ComponentList';
import { MassSummary } from '@/src/containers/components/MassSummary';
import { useOpenRocketId, type ScreenProps } from '../routes';

export function ComponentsScreen({ navigation }: ScreenProps<'Components'>): ReactElement {
  const rocketId = useOpenRocketId();
  const edit = useCallback(
    (componentId?: string) => navigation.navigate('Component', { rocketId, componentId }),
    [navigation, rocketId],
  );
  return (
    <>
      <Page>
        <MassSummary rocketId={rocketId} />
        <ComponentList rocketId={rocketId} onEdit={edit} />
      </Page>
      <Bar edge="bottom">
        <Button kind="primary" icon="add" label="Add component" onPress={() => edit()} />
      </Bar>
    </>
  );
}

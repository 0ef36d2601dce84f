import { useCallback, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Screen } from '@/components/Screen';
import { MotorLibrary } from '@/src/containers/motors/MotorLibrary';
import type { ScreenProps } from '../routes';

export function MotorsScreen({ navigation }: ScreenProps<'Motors'>): ReactElement {
  const open = useCallback((motorId: string) => navigation.navigate('Motor', { motorId }), [navigation]);
  return (
    <Screen
      title="Motors"
      action={
        <Button
          kind="plain"
          icon="add"
          label="Add custom motor"
          onPress={() => navigation.navigate('MotorForm', {})}
        />
      }
    >
      <MotorLibrary onOpen={open} />
    </Screen>
  );
}

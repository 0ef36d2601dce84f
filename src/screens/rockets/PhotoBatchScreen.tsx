import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { BatchLabeller } from '@/src/containers/build-log/BatchLabeller';
import type { ScreenProps } from '../routes';

export function PhotoBatchScreen({ navigation, route }: ScreenProps<'PhotoBatch'>): ReactElement {
  return (
    <Screen title="Label the photos" onBack={navigation.goBack}>
      <BatchLabeller {...route.params} onDone={navigation.goBack} />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { SelectionForm } from '@/src/containers/build-log/SelectionForm';
import type { ScreenProps } from '../routes';

export function LogSelectionScreen({ navigation, route }: ScreenProps<'LogSelection'>): ReactElement {
  return (
    <Screen title="Stage and date" onBack={navigation.goBack}>
      <SelectionForm {...route.params} onDone={navigation.goBack} />
    </Screen>
  );
}

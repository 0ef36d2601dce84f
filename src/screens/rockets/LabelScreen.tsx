import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { LabelForm } from '@/src/containers/build-log/LabelForm';
import type { ScreenProps } from '../routes';

export function LabelScreen({ navigation, route }: ScreenProps<'Label'>): ReactElement {
  return (
    <Screen title="Label" onBack={navigation.goBack}>
      <LabelForm {...route.params} onDone={navigation.goBack} />
    </Screen>
  );
}

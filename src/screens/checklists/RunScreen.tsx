import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { RunSheet } from '@/src/containers/checklists/RunSheet';
import type { ScreenProps } from '../routes';

export function RunScreen({ navigation, route }: ScreenProps<'Run'>): ReactElement {
  return (
    <Screen title="Checklist run" onBack={navigation.goBack}>
      <RunSheet {...route.params} onEnded={navigation.goBack} />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { RunStarter } from '@/src/containers/checklists/RunStarter';
import type { ScreenProps } from '../routes';

export function RunStartScreen({ navigation, route }: ScreenProps<'RunStart'>): ReactElement {
  return (
    <Screen title="For which rocket?" onBack={navigation.goBack}>
      <RunStarter {...route.params} onChosen={(run) => navigation.replace('Run', run)} />
    </Screen>
  );
}

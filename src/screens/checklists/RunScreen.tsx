import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { UndoBar } from '@/src/containers/build-log/Undo';
import { RunSheet } from '@/src/containers/checklists/RunSheet';
import { LogFlightButton } from '@/src/containers/simulation/LogFlightButton';
import type { ScreenProps } from '../routes';

export function RunScreen({ navigation, route }: ScreenProps<'Run'>): ReactElement {
  const { rocketId } = route.params;
  const openNote = (entryId: string): void => navigation.navigate('LogEntry', { rocketId, entryId });
  return (
    <Screen title="Checklist run" onBack={navigation.goBack}>
      <RunSheet
        {...route.params}
        whenComplete={<LogFlightButton rocketId={rocketId} onOpen={openNote} />}
        onEnded={navigation.goBack}
      />
      <UndoBar rocketId={rocketId} />
    </Screen>
  );
}

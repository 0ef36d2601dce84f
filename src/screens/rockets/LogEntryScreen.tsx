import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { EntryEditor } from '@/src/containers/build-log/EntryEditor';
import type { ScreenProps } from '../routes';

export function LogEntryScreen({ navigation, route }: ScreenProps<'LogEntry'>): ReactElement {
  return (
    <Screen title={route.params.entryId ? 'Edit entry' : 'New note'} onBack={navigation.goBack}>
      <EntryEditor
        {...route.params}
        onAttach={(noteId) => navigation.navigate('NotePhotos', { rocketId: route.params.rocketId, noteId })}
        onDone={navigation.goBack}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { EntryEditor } from '@/src/containers/build-log/EntryEditor';
import type { ScreenProps } from '../routes';

export function LogEntryScreen({ navigation, route }: ScreenProps<'LogEntry'>): ReactElement {
  const { rocketId } = route.params;
  return (
    <EntryEditor
      {...route.params}
      onChoosePhotos={(noteId) => navigation.navigate('NotePhotos', { rocketId, noteId })}
      onViewPhoto={(entryId, noteId) =>
        navigation.navigate('Photo', { rocketId, entryId, among: { noteId } })
      }
      onDone={navigation.goBack}
    />
  );
}

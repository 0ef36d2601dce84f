import type { ReactElement } from 'react';
import { Tiles } from '@/components/build-log/Tiles';
import { Button } from '@/components/buttons';
import { Stack, useContentWidth } from '@/components/layout';
import { isInAnotherNote } from '@/services/build-log/drafts';
import { inThrees } from '@/services/build-log/timeline';
import type { PhotoEntry } from '@/services/records';
import { selectEntries } from '@/stores/build-log/selectors';
import { useAppSelector, useFormat } from '../hooks';
import { ImportStatus, useIsImporting } from './ImportStatus';
import { PhotoButtons } from './PhotoButtons';

export interface PhotoRoutes {
  onChoosePhotos: (noteId: string) => void;
  onViewPhoto: (photoId: string, noteId: string) => void;
}

/** Marks the photos that saving this note would take from another. */
export function useOtherNoteMark(rocketId: string, noteId: string): (photo: PhotoEntry) => string | null {
  const entries = useAppSelector((state) => selectEntries(state, rocketId));
  return (photo) => (isInAnotherNote(entries, photo, noteId) ? 'In another note' : null);
}

interface Props extends PhotoRoutes {
  rocketId: string;
  noteId: string;
  photos: PhotoEntry[];
}

export function NotePhotos({ rocketId, noteId, photos, onChoosePhotos, onViewPhoto }: Props): ReactElement {
  const width = useContentWidth();
  const format = useFormat();
  const markOf = useOtherNoteMark(rocketId, noteId);
  const isImporting = useIsImporting(rocketId, noteId);
  return (
    <Stack gap="s">
      {inThrees(photos).map((entries) => (
        <Tiles
          key={entries[0].id}
          entries={entries}
          width={width}
          maxHeight={150}
          markOf={markOf}
          format={format}
          selection={null}
          onPress={({ id }) => onViewPhoto(id, noteId)}
        />
      ))}
      <ImportStatus rocketId={rocketId} noteId={noteId} />
      <PhotoButtons
        rocketId={rocketId}
        noteId={noteId}
        after={
          <Button
            icon="grid"
            label="From the log"
            disabled={isImporting}
            onPress={() => onChoosePhotos(noteId)}
          />
        }
      />
    </Stack>
  );
}

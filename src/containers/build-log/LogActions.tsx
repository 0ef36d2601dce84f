import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Columns, Spread } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Bar } from '@/components/Screen';
import { openSystemSettings } from '@/services/device/system';
import { MAX_PHOTOS_PER_PICK } from '@/services/limits';
import { shorten } from '@/services/text';
import { addPhotos } from '@/stores/build-log/photo-import';
import { selectDraft } from '@/stores/build-log/selectors';
import { photoImportChanged, type PhotoImport } from '@/stores/session';
import { useAppDispatch, useAppSelector } from '../hooks';

const NAMES_SHOWN = 5;

const listed = (names: string[]): string =>
  names.slice(0, NAMES_SHOWN).join(', ') +
  (names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : '');

function problemOf(result: Exclude<PhotoImport, { status: 'running' }>): { title: string; text: string } {
  switch (result.status) {
    case 'denied':
      return {
        title: 'The camera is not allowed',
        text: 'In your phone’s Settings, find this app and turn on Camera.',
      };
    case 'picker-failed':
      return {
        title: 'No photos were added',
        text: 'The camera or the photo library did not answer. Try again.',
      };
    case 'too-many':
      return {
        title: 'No photos were added',
        text: `You picked ${result.total}. Pick at most ${MAX_PHOTOS_PER_PICK} at a time.`,
      };
    case 'incomplete': {
      const { added, unreadable, unsaved } = result;
      const causes = [
        unreadable.length > 0 && `Not a picture that this device can read: ${listed(unreadable)}.`,
        unsaved.length > 0 &&
          `Could not store ${listed(unsaved)}. Storage may be full: free some space and try again.`,
      ];
      return {
        title: `Added ${added} of ${added + unreadable.length + unsaved.length}`,
        text: causes.filter(Boolean).join('\n'),
      };
    }
  }
}

function ImportStatus({ photoImport }: { photoImport: PhotoImport }): ReactElement {
  const dispatch = useAppDispatch();
  if (photoImport.status === 'running') {
    const { done, total } = photoImport;
    return <ProgressBar label={`Adding photo ${done + 1} of ${total}`} done={done} total={total} />;
  }
  return (
    <Notice tone="warning" {...problemOf(photoImport)}>
      <Columns least={110}>
        <Button label="Dismiss" onPress={() => dispatch(photoImportChanged(null))} />
        {photoImport.status === 'denied' && (
          <Button kind="primary" label="Open Settings" onPress={() => void openSystemSettings()} />
        )}
      </Columns>
    </Notice>
  );
}

export function LogActions({
  rocketId,
  onWriteNote,
}: {
  rocketId: string;
  onWriteNote: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, rocketId));
  const photoImport = useAppSelector((state) => state.session.photoImport);
  const isBusy = photoImport?.status === 'running';
  return (
    <Bar edge="bottom">
      {photoImport && (isBusy || photoImport.rocketId === rocketId) && (
        <ImportStatus photoImport={photoImport} />
      )}
      {draft && (
        <ListRow
          title="Unfinished note"
          detail={shorten(draft.text.trim().split('\n')[0], 44)}
          onPress={onWriteNote}
        />
      )}
      <Spread>
        <Button kind="primary" icon="edit" label="Note" onPress={onWriteNote} />
        <Button
          icon="camera"
          label="Camera"
          disabled={isBusy}
          onPress={() => void dispatch(addPhotos(rocketId, 'camera'))}
        />
        <Button
          icon="photos"
          label="Photos"
          disabled={isBusy}
          onPress={() => void dispatch(addPhotos(rocketId, 'library'))}
        />
      </Spread>
    </Bar>
  );
}

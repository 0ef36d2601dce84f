// One slim line, since a small phone may show it with Undo, over the log's buttons.
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/buttons';
import { useAsk } from '@/components/Dialog';
import { Fill, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { openSystemSettings } from '@/services/device/system';
import { MAX_PHOTOS_PER_PICK } from '@/services/limits';
import { countOf } from '@/services/text';
import { importRecorded } from '@/stores/housekeeping';
import { failedIn, photoImportChanged, type ImportResult } from '@/stores/build-log/activity';
import { selectPhotoImport } from '@/stores/build-log/selectors';
import { useAppDispatch, useAppSelector } from '../hooks';

function Line({
  text,
  isFault,
  onDismiss,
  children,
}: {
  text: string;
  isFault: boolean;
  onDismiss: () => void;
  children?: ReactElement;
}): ReactElement {
  return (
    <Row gap="xs">
      <Fill>
        <Text
          variant="label"
          color={isFault ? 'marginal' : 'ink'}
          role={isFault ? 'alert' : 'status'}
          testID="import-status"
        >
          {text}
        </Text>
      </Fill>
      {children}
      <IconButton icon="close" label="Dismiss" color="faint" onPress={onDismiss} />
    </Row>
  );
}

interface Props {
  rocketId: string;
  /** The note that it is shown in; or null, in the log. */
  noteId: string | null;
  /** Offered after a batch. */
  onLabel?: (entryIds: string[]) => void;
}

function Finished({
  result,
  onLabel,
  onDismiss,
}: { result: ImportResult; onDismiss: () => void } & Pick<Props, 'onLabel'>): ReactElement {
  const ask = useAsk();
  const { noteId, total, addedIds, skipped, unreadable, unsaved } = result;
  const failed = failedIn(result);
  const text = [
    addedIds.length === total ? `Added ${countOf(total, 'photo')}.` : `Added ${addedIds.length} of ${total}.`,
    skipped > 0 && `Skipped ${skipped} already in this ${noteId ? 'note' : 'log'}.`,
    failed > 0 && `${failed}\u00a0failed.`,
    unsaved.length > 0 && 'Storage may be full.',
  ];
  const causes = [
    unreadable.length > 0 && `Not a picture that this device can read:\n${unreadable.join('\n')}`,
    unsaved.length > 0 && `Could not be stored. Free some space and pick them again:\n${unsaved.join('\n')}`,
  ];
  const showFailed = (): void =>
    ask({
      title: `${countOf(failed, 'file was', 'files were')} not added`,
      message: causes.filter(Boolean).join('\n\n'),
      answers: [],
      cancelLabel: 'Close',
    });
  return (
    <Line text={text.filter(Boolean).join(' ')} isFault={failed > 0} onDismiss={onDismiss}>
      <>
        {failed > 0 && (
          <Button kind="plain" label="Why" spoken="Why some were not added" onPress={showFailed} />
        )}
        {onLabel && !noteId && addedIds.length > 1 && (
          <Button label="Label" spoken="Label these photos" onPress={() => onLabel(addedIds)} />
        )}
      </>
    </Line>
  );
}

export function ImportStatus({ rocketId, noteId, onLabel }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const photoImport = useAppSelector((state) => selectPhotoImport(state, rocketId, noteId));
  const unfinished = useAppSelector((state) => state.records.housekeeping.imports[rocketId]);
  const dismiss = (): void => void dispatch(photoImportChanged({ rocketId, photoImport: null }));

  switch (photoImport?.status) {
    case 'running':
      return (
        <ProgressBar
          label={`Adding photo ${photoImport.done + 1} of ${photoImport.total}`}
          done={photoImport.done}
          total={photoImport.total}
        />
      );
    case 'finished':
      return <Finished result={photoImport} onLabel={onLabel} onDismiss={dismiss} />;
    case 'too-many':
      return (
        <Line
          isFault
          text={`You picked ${photoImport.total}. Pick at most ${MAX_PHOTOS_PER_PICK} at a time.`}
          onDismiss={dismiss}
        />
      );
    case 'picker-failed':
      return (
        <Line isFault text="The camera or the photo library did not answer. Try again." onDismiss={dismiss} />
      );
    case 'denied':
      return (
        <Notice
          tone="warning"
          title="The camera is not allowed"
          text="In your phone’s Settings, find this app and turn on Camera."
          onDismiss={dismiss}
        >
          <Button label="Open Settings" onPress={() => void openSystemSettings()} />
        </Notice>
      );
    case undefined:
      if (!unfinished || noteId) return null;
      return (
        <Line
          isFault
          text={`The app closed after adding ${unfinished.added} of ${countOf(unfinished.total, 'photo')}. Pick them again: those that came in are skipped.`}
          onDismiss={() => dispatch(importRecorded({ rocketId, record: null }))}
        />
      );
  }
}

/** Into the rocket's log or any of its notes; or, with `noteId`, into that note. */
export const useIsImporting = (rocketId: string, noteId?: string): boolean =>
  useAppSelector((state) => {
    const photoImport = state.logActivity.photoImports[rocketId];
    return photoImport?.status === 'running' && (!noteId || photoImport.noteId === noteId);
  });

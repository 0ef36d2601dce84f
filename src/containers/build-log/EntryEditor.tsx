import type { ReactElement } from 'react';
import { selectEntry } from '@/stores/build-log/selectors';
import { useAppSelector } from '../hooks';
import { EntryForm, NewNoteForm } from './entry-forms';

interface Props {
  rocketId: string;
  /** Left out for a new note. */
  entryId?: string;
  onDone: () => void;
}

export function EntryEditor({ rocketId, entryId, onDone }: Props): ReactElement {
  // As it was on opening, so that the form outlasts the entry's deletion while the screen slides away.
  const entry = useAppSelector(
    (state) => selectEntry(state, rocketId, entryId),
    () => true,
  );
  return entry ? (
    <EntryForm entry={entry} onDone={onDone} />
  ) : (
    <NewNoteForm rocketId={rocketId} onDone={onDone} />
  );
}

import { useDeferredValue, type ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { nameWithDelay } from '@/services/advice/motor-name';
import { photosOfDraft } from '@/services/build-log/drafts';
import { fieldsOf } from '@/services/build-log/entry-edits';
import { entryIn } from '@/services/build-log/log';
import type { Draft, LogEntry } from '@/services/records';
import { countOf, shorten } from '@/services/text';
import { selectEntries, selectUnfinished } from '@/stores/build-log/selectors';
import { useAppSelector } from '../hooks';

function titleOf({ newNote }: Draft): string {
  if (!newNote) return 'Unsaved edit';
  return newNote.flight ? 'Unfinished flight' : 'Unfinished note';
}

function detailOf(draft: Draft, entries: readonly LogEntry[]): string {
  const entry = entryIn(entries, draft.id) ?? draft.newNote;
  if (!entry) return '';
  const { text, motor, delay } = fieldsOf(entry, draft.edits);
  const photos = photosOfDraft(entries, draft).length;
  return [
    motor && nameWithDelay(motor.title, delay),
    shorten(text.slice(0, 200).trim().split('\n')[0], 40),
    photos > 0 && countOf(photos, 'photo'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function Drafts({
  rocketId,
  onOpen,
}: {
  rocketId: string;
  onOpen: (id: string) => void;
}): ReactElement[] {
  const entries = useAppSelector((state) => selectEntries(state, rocketId));
  const current = useAppSelector((state) => selectUnfinished(state, rocketId));
  // Their words can wait, hidden under the note that is being typed. One that has been saved must go at once.
  const late = useDeferredValue(current);
  const drafts = late.length === current.length ? late : current;
  return drafts.map((draft) => (
    <ListRow
      key={draft.id}
      title={titleOf(draft)}
      detail={detailOf(draft, entries)}
      onPress={() => onOpen(draft.id)}
    />
  ));
}

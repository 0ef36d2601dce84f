import { confirmation, type Fork } from '@/components/Dialog';
import type { LogEntry } from '@/services/records';
import { countOf } from '@/services/text';

export function toggled(ids: ReadonlySet<string> | null, id: string): Set<string> {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

/** Deleting a note asks about its photos. */
export function aboutPhotos(
  title: string,
  photos: readonly LogEntry[],
  remove: (photoIds: string[]) => void,
): Fork {
  if (photos.length === 0)
    return confirmation({ title, message: 'It was never added to the log.', confirmLabel: 'Delete' }, () =>
      remove([]),
    );
  return {
    title,
    message: `${countOf(photos.length, 'photo is', 'photos are')} attached. Kept photos stay in the log, each on its own day.`,
    answers: [
      { label: 'Delete, but keep the photos', onChoose: () => remove([]) },
      { label: 'Delete the photos too', kind: 'danger', onChoose: () => remove(photos.map(({ id }) => id)) },
    ],
  };
}

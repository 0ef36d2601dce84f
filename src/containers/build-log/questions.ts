// What is asked before a photo is lost or moved.
import { confirmation, type Fork } from '@/components/Dialog';
import { idsOf } from '@/services/build-log/log';
import type { PhotoEntry } from '@/services/records';
import { countOf } from '@/services/text';

type Words = Pick<Fork, 'title' | 'message'>;

/** It is given the photos that are to go too. */
type Remove = (photoIds: string[]) => void;

function aboutPhotos(
  verb: string,
  adjective: string,
  words: Words,
  photos: PhotoEntry[],
  remove: Remove,
): Fork {
  if (photos.length === 0) return confirmation({ ...words, confirmLabel: verb }, () => remove([]));
  const count = `${countOf(photos.length, 'photo is', 'photos are')} ${adjective}.`;
  return {
    title: words.title,
    message: `${words.message} ${count} Kept photos stay in the log, each on its own day.`.trim(),
    answers: [
      { label: `${verb}, but keep the photos`, onChoose: () => remove([]) },
      { label: `${verb} the photos too`, kind: 'danger', onChoose: () => remove(idsOf(photos)) },
    ],
  };
}

export const aboutDeleting = (
  words: Words,
  photos: PhotoEntry[],
  remove: Remove,
  adjective = 'attached',
): Fork => aboutPhotos('Delete', adjective, words, photos, remove);

const DISCARD = { title: 'Discard your changes?', message: 'The entry stays as it was last saved.' };

export const aboutDiscarding = (newPhotos: PhotoEntry[], remove: Remove): Fork =>
  aboutPhotos('Discard', 'new since then', DISCARD, newPhotos, remove);

/** Asked on saving a note that would take photos from other notes. It cannot do without them if they are all it has. */
export function aboutMoving(count: number, hasMore: boolean, save: (movesThem: boolean) => void): Fork {
  const them = count === 1 ? 'it' : 'them';
  const move = { label: `Move ${them} here`, onChoose: () => save(true) };
  return {
    title: `Move ${countOf(count, 'photo')} from another note?`,
    message: 'A photo can be in only one note.',
    answers: hasMore ? [move, { label: `Save without ${them}`, onChoose: () => save(false) }] : [move],
  };
}

export const aboutTakingOut = (keep: () => void, remove: () => void): Fork => ({
  title: 'Take this photo out of the note?',
  message: 'It is not in the log yet.',
  answers: [
    { label: 'Keep it in the log', onChoose: keep },
    { label: 'Delete it', kind: 'danger', onChoose: remove },
  ],
});

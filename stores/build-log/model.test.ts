// The model is a paper notebook: its pages, where each print is stuck, and a slip of pending changes for each page.
import * as fc from 'fast-check';
import { idsOf } from '@/services/build-log/log';
import { matchesIn } from '@/services/build-log/timeline';
import { phone } from '@/services/device/fakes/phone';
import { SEEDED } from '@/services/fixtures/arbitraries';
import { aRocket, recordsWith } from '@/services/fixtures/samples';
import { logOf } from '../fakes/build-log';
import { install, launch, wait } from '../fakes/launch';
import { photoFilesLeft } from '../fakes/stored';
import { UNDO_MS } from './entries';

const rocket = aRocket();

// Each is known by the day on which it was taken.
const PICTURES = {
  '2026-11-14': 'rotated-with-gps.jpg',
  '2026-12-02': 'create-date-only.jpg',
  '2026-12-03': 'xmp-date-only.jpg',
};
const nameOf = (photo) => PICTURES[photo.at.slice(0, 10)];
const namesOf = (photos) => photos.map(nameOf).sort();

class Notebook {
  pages = new Map();
  /** From each picture that exists to the page that it was last stuck on, or null. */
  prints = new Map();
  slips = new Map();
  undoable: { isDeletion: boolean; undo: () => void }[] = [];

  slip(id) {
    if (!this.slips.has(id)) this.slips.set(id, { text: undefined, wanted: new Map() });
    return this.slips.get(id);
  }

  printsOn = (id) => [...this.prints.keys()].filter((name) => this.prints.get(name) === id).sort();

  printsOnSlip = (id) =>
    [...this.prints.keys()]
      .filter((name) => this.slip(id).wanted.get(name) ?? this.prints.get(name) === id)
      .sort();

  want(id, names) {
    const changed = [...this.prints].filter(([name, page]) => names.includes(name) !== (page === id));
    this.slip(id).wanted = new Map(changed.map(([name]) => [name, names.includes(name)]));
  }

  save(id) {
    const page = this.pages.get(id) ?? { text: null, stage: null };
    const names = this.printsOnSlip(id);
    for (const name of this.printsOn(id)) this.prints.set(name, null);
    for (const name of names) this.prints.set(name, id);
    this.pages.set(id, { ...page, text: this.slip(id).text ?? page.text });
    this.slips.delete(id);
  }

  remove(names, pageId?, slipId = pageId) {
    const [page, slip] = [this.pages.get(pageId), slipId && this.slip(slipId)];
    const prints = names.map((name) => [name, this.prints.get(name)]);
    for (const name of names) this.prints.delete(name);
    this.pages.delete(pageId);
    this.slips.delete(slipId);
    const undo = () => {
      for (const [name, on] of prints) this.prints.set(name, this.prints.get(name) ?? on);
      if (page) this.pages.set(pageId, page);
      if (!slip) return;
      const since = this.slip(slipId);
      this.slips.set(slipId, {
        text: since.text ?? slip.text,
        wanted: new Map([...slip.wanted, ...since.wanted]),
      });
    };
    this.undoable.push({ isDeletion: true, undo });
  }

  undo() {
    const last = this.undoable.pop();
    last?.undo();
    if (last?.isDeletion && this.undoable.at(-1)?.isDeletion) this.undo();
  }

  /** A picture that is picked after this is another print. */
  endUndo() {
    this.undoable = [];
    for (const { wanted } of this.slips.values())
      for (const name of wanted.keys()) if (!this.prints.has(name)) wanted.delete(name);
  }
}

// prettier-ignore
const ACTS = ['type', 'pick', 'pick', 'pick for the log', 'choose', 'save', 'save', 'discard', 'delete note', 'delete photo', 'delete from the viewer', 'delete what is found', 'delete a day', 'delete a day', 'label', 'undo', 'undo', 'wait', 'restart'];

const step = fc.record({
  act: fc.constantFrom(...ACTS),
  which: fc.nat(5),
  names: fc.shuffledSubarray(Object.values(PICTURES), { minLength: 1, maxLength: 2 }),
  photosToo: fc.boolean(),
  stage: fc.constantFrom('fins', 'repair', null),
});

/** Each run starts with one saved note of two photos, and a third that has been picked for it since. */
const [FIRST, ...OTHERS] = Object.values(PICTURES);
const OPENING = [
  ['pick', OTHERS],
  ['save', OTHERS],
  ['pick', [FIRST]],
].map(([act, names]) => ({ act, which: 0, names }));

test('no run of drafts, attaching, discarding, deleting and undoing changes a saved note, or loses a photo unasked', async () => {
  const seen = {
    moved: 0,
    discarded: 0,
    undone: 0,
    pickedAgain: 0,
    viewed: 0,
    found: 0,
    kept: 0,
    emptied: 0,
  };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
      phone.reset();
      await install(recordsWith({ rockets: [rocket] }));
      let log = logOf(await launch(), rocket.id);
      const book = new Notebook();
      const photos = () => log.entries().filter(({ kind }) => kind === 'photo');

      for (const [at, { act, which, names, photosToo, stage }] of [...OPENING, ...steps].entries()) {
        const open = [...new Set([...book.pages.keys(), ...idsOf(log.unfinished())])];
        const id = open[which % Math.min(3, open.length + 1)] ?? `note ${at}`;
        const reachable = [...log.shown(), ...log.draftPhotos(id)];
        const named = photos().filter((photo) => names.includes(nameOf(photo)) && reachable.includes(photo));
        // What the question offers to delete: never a photo that the log shows anywhere but in this note.
        const offered = log.ownPhotos(id);
        for (const photo of offered.filter((each) => log.shown().includes(each)))
          expect(book.printsOn(id)).toContain(nameOf(photo));

        if (act === 'type') {
          log.type(id, { text: `Text ${at}` });
          book.slip(id).text = `Text ${at}`;
        } else if (act.startsWith('pick')) {
          await log.pick(act === 'pick' ? id : null, ...names);
          for (const name of names) {
            if (!book.prints.has(name) && book.undoable.length > 0) seen.pickedAgain++;
            const isOnSlip = book.printsOnSlip(id).includes(name);
            book.prints.set(name, book.prints.get(name) ?? null);
            if (act === 'pick' && !isOnSlip) book.want(id, [...book.printsOnSlip(id), name]);
          }
        } else if (act === 'choose') {
          log.choose(id, idsOf(named));
          book.want(id, namesOf(named));
        } else if (act === 'save' && open.includes(id)) {
          seen.moved += book
            .printsOnSlip(id)
            .filter((name) => ![id, null].includes(book.prints.get(name))).length;
          log.save(id);
          book.save(id);
        } else if (act === 'discard' && book.pages.has(id)) {
          const doomed = offered.filter((photo) => photosToo && !log.shown().includes(photo));
          seen.discarded += book.slip(id).wanted.size;
          if (doomed.length > 0) {
            log.remove(idsOf(doomed), id);
            book.remove(namesOf(doomed), undefined, id);
          } else {
            log.discard(id);
            book.slips.delete(id);
          }
        } else if (act === 'delete note' && open.includes(id)) {
          const doomed = photosToo ? offered : [];
          log.remove([id, ...idsOf(doomed)]);
          book.remove(namesOf(doomed), id);
        } else if (act === 'delete photo' && named.length > 0) {
          log.remove(idsOf(named));
          book.remove(namesOf(named));
        } else if (act === 'delete from the viewer' && log.draftPhotos(id).length > 0) {
          // A note's viewer leads to each photo's own form, whether the note holds it, borrows it or took it.
          const photo = log.draftPhotos(id).at(photosToo ? 0 : -1);
          seen.viewed++;
          log.remove([photo.id]);
          book.remove([nameOf(photo)]);
        } else if (act === 'delete what is found' || act === 'delete a day') {
          // No note is of a picture's day, so a search for that day matches the picture alone.
          const day = Object.keys(PICTURES).find((each) => PICTURES[each] === names[0]);
          const isSearch = act === 'delete what is found';
          const rows = isSearch ? log.rows(day) : log.rows().filter(({ key }) => key === id);
          const selection = idsOf(rows.flatMap(matchesIn));
          const { ids, photos: asked } = log.deleting(selection);
          const isKeeping = asked.length > 0 && !photosToo;
          if (selection.length > 0) {
            const expected = isSearch
              ? [names[0]]
              : [...new Set([...book.printsOn(id), ...namesOf(offered)])];
            seen.found += Number(isSearch && book.pages.has(book.prints.get(names[0])));
            seen.kept += Number(isKeeping);
            log.remove([...ids, ...(photosToo ? idsOf(asked) : [])]);
            book.remove(isKeeping ? [] : expected, isSearch ? undefined : id);
          }
        } else if (act === 'label' && book.pages.has(id) && book.pages.get(id).stage !== stage) {
          const restage = (to) => book.pages.set(id, { ...book.pages.get(id), stage: to });
          book.undoable.push({ isDeletion: false, undo: restage.bind(null, book.pages.get(id).stage) });
          log.label([id], { stage });
          restage(stage);
        } else if (act === 'undo') {
          seen.undone += book.undoable.length;
          log.undo();
          book.undo();
        } else if (act === 'wait' || act === 'restart') {
          await wait(act === 'wait' ? UNDO_MS : 1000);
          if (act === 'restart') log = logOf(await launch(), rocket.id);
          book.endUndo();
        }

        const notes = log.rows().filter((row: any) => row.type === 'note') as any[];
        // A page with neither words nor prints is not shown.
        const pages = [...book.pages].filter(([each, { text }]) => text || book.printsOn(each).length > 0);
        seen.emptied += book.pages.size - pages.length;
        expect(
          new Map(notes.map((row) => [row.key, [row.entry.text, row.entry.stage, namesOf(row.photos)]])),
        ).toEqual(new Map(pages.map(([each, page]) => [each, [page.text, page.stage, book.printsOn(each)]])));
        expect(namesOf(photos())).toEqual([...book.prints.keys()].sort());
        const onScreen = [...log.shown(), ...log.unfinished().flatMap((draft) => log.draftPhotos(draft.id))];
        for (const photo of photos()) {
          expect(onScreen).toContain(photo);
          expect(photoFilesLeft()).toContain(photo.photoUri.replace('photos/', ''));
        }
      }
      await wait(UNDO_MS);
      expect(photoFilesLeft()).toHaveLength(2 * book.prints.size);
    }),
    { ...SEEDED, numRuns: 80 },
  );
  expect(Object.entries(seen).filter(([, count]) => count <= 5)).toEqual([]);
});

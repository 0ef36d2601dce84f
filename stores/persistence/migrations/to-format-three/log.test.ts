import { parse } from 'valibot';
import { withDraftSaved } from '@/services/build-log/drafts';
import { RECORDS } from '@/services/records';
import { logTablesOf } from './log';

// As format 2 stored them.
const at = '2026-11-14T10:00:00.000';
const blank = { rocketId: 'r', text: null, photoUri: null, photoSize: null, noteId: null, fingerprint: null };
const note = { ...blank, id: 'note', kind: 'note', text: 'Fillets', stage: 'fins', at };
const photo = (id, noteId) => ({
  ...blank,
  id,
  kind: 'photo',
  photoUri: `photos/${id}.jpg`,
  noteId,
  stage: null,
  at,
});

function migrated(entries, draft) {
  const { log, drafts } = logTablesOf({ log: { r: entries }, drafts: { r: [draft] } });
  return { entries: parse(RECORDS.entries.log, log).r, drafts: parse(RECORDS.entries.drafts, drafts).r };
}

test('an unfinished note keeps its text, stage, date and photos', () => {
  const log = migrated([note, photo('a', 'note'), photo('b', 'new')], {
    id: 'new',
    isNew: true,
    text: 'Half',
    stage: 'repair',
    at,
  });
  expect(withDraftSaved(log, log.drafts[0]).entries).toMatchObject([
    { id: 'note', text: 'Fillets' },
    { id: 'a', noteId: 'note' },
    { id: 'b', noteId: 'new' },
    { id: 'new', text: 'Half', stage: 'repair', at },
  ]);
});

test('an unsaved edit keeps the fields that differ from its entry', () => {
  const edit = {
    id: 'note',
    isNew: false,
    text: 'Fillets, twice',
    stage: 'fins',
    at: '2026-11-14T18:30:00.000',
  };
  expect(migrated([note], edit).drafts[0].edits).toEqual({ text: 'Fillets, twice', clock: '18:30' });
});

test('an entry of an unknown kind is not taken for a photo', () => {
  expect(() => parse(RECORDS.entries.log, { r: [{ ...photo('a', null), kind: 'video' }] })).toThrow(/video/);
});

import { aNote, aPhoto, aRocket } from '../fixtures/samples';
import { createFormat } from '../units';
import { excerptOf } from './excerpt';
import { exifDateOf, xmpDateOf } from './photo-date';
import { summaryOf } from './summary';
import * as timeline from './timeline';

const { NO_FILTER } = timeline;
const [photosShown, timelineRows] = [timeline.photosShown, timeline.timelineRows].map(
  (each) =>
    (items, filter, locale = 'en-US') =>
      each(items, filter, createFormat('metric', locale)),
);

const filterLog = (items, filter, locale?) =>
  timelineRows(items, filter, locale).flatMap((row: any) => row.entry ?? row.entries ?? row.weighIn ?? []);

const rocket = aRocket();
const photo = (at, stage = null) => aPhoto(rocket, `2026-11-${at}`, null, stage);

test('photos share a row within an hour, a stage and a day, three at most', () => {
  const items = [
    ...['10:00', '10:05', '10:10', '11:00', '12:01'].map((clock) => photo(`14T${clock}`)),
    photo('14T12:02', 'fins'),
    photo('14T23:59', 'fins'),
    photo('15T00:01', 'fins'),
  ];
  const rows = timelineRows(items, { ...NO_FILTER, oldestFirst: true });
  expect(rows.map((row: any) => row.entries?.length ?? row.key)).toEqual([
    '2026-11-14',
    3,
    1,
    1,
    1,
    1,
    '2026-11-15',
    1,
  ]);
});

test('search ignores case, accents, curly quotes and word order', () => {
  const notes = ['Größe of the Épée fin didn’t fit', 'Primer (2 coats)'].map((text) =>
    aNote(rocket, '2026-11-14T10:00', text),
  );
  const search = (query) => filterLog(notes, { ...NO_FILTER, query });
  expect([search(" FIN epee didn't "), search('(2'), search('fin primer')]).toEqual([
    [notes[0]],
    [notes[1]],
    [],
  ]);
});

test.each([
  ['2026:11:14 23:30:00', '2026-11-14T23:30:00.000'],
  ['0000:00:00 00:00:00', null],
  ['2026:02:30 10:00:00', null],
  ['    :  :  ', null],
  [undefined, null],
])('the EXIF date %j is %j', (exifDate, time) => {
  expect(exifDateOf(() => exifDate)).toBe(time);
});

test.each([
  ['<rdf:Description photoshop:DateCreated="2026-12-03T18:40:00+01:00"', '2026-12-03T18:40:00.000'],
  [
    '<xmp:CreateDate>2026-12-05</xmp:CreateDate><photoshop:DateCreated>2026-12-03T18:40<',
    '2026-12-03T18:40:00.000',
  ],
  ['<xmp:CreateDate>2026-12-05</xmp:CreateDate>', '2026-12-05T12:00:00.000'],
  ['<xmp:ModifyDate>2026-12-05</xmp:ModifyDate>', null],
])('the XMP %s is %j', (xmp, time) => {
  expect(xmpDateOf(xmp)).toBe(time);
});

test('straight, curly and doubled inch marks are alike', () => {
  const notes = ['1/8" ply', '1/8” ply', "1/8'' ply", '⅛″ ply', '1/8 ply'].map((text) =>
    aNote(rocket, '2026-11-14T10:00', text),
  );
  for (const query of ['1/8"', '1/8”'])
    expect(filterLog(notes, { ...NO_FILTER, query, oldestFirst: true })).toEqual(notes.slice(0, 4));
});

test('a weigh-in is found by its part, its mass or its kind', () => {
  const items: any = [
    {
      kind: 'weigh-in',
      id: 'w',
      at: '2026-11-14T10:00',
      stage: null,
      text: 'Fins weighed 21.5 g',
      change: '+1.5 g',
    },
  ];
  expect(
    ['fins', '21.5', 'weigh-in', 'weighed', 'nose'].map(
      (query) => filterLog(items, { ...NO_FILTER, query }).length,
    ),
  ).toEqual([1, 1, 1, 1, 0]);
});

test('a note stands for its photos, and without it they stand alone', () => {
  const note = aNote(rocket, '2026-11-20T10:00', 'Fillets', 'fins');
  const held = { ...aPhoto(rocket, '2026-11-14T10:00', 'Sagged'), noteId: note.id };
  expect(timelineRows([held, note], { ...NO_FILTER, query: 'fillets sagged' })).toMatchObject([
    { key: '2026-11-20' },
    { entry: note, photos: [held] },
  ]);
  expect([
    photosShown([held, note], { ...NO_FILTER, query: 'fillets' }),
    photosShown([held, note], { ...NO_FILTER, query: 'fillets', kind: 'photo' }),
    filterLog([held], NO_FILTER),
  ]).toEqual([[held], [held], [held]]);
  // The photo's own day has no heading on the timeline.
  expect(summaryOf([note, held])).toEqual({
    from: note.at,
    to: note.at,
    notes: 1,
    photos: 1,
    flights: 0,
    stages: [{ stage: 'fins', count: 1 }],
  });
});

test.each([
  ['motor mount', 'en-US', ['Glued']],
  ['Finishing', 'en-US', ['Primer']],
  ['november', 'en-US', ['Glued']],
  ['nov 14, 2026', 'en-US', ['Glued']],
  ['nov 3', 'en-US', []],
  ['2027 primer', 'en-US', ['Primer']],
  ['3. März', 'de-DE', ['Primer']],
  ['14', 'en-US', []],
  ['no', 'en-US', []],
])('a search for "%s" in %s goes by stage and date too', (query, locale, found) => {
  const notes = [
    aNote(rocket, '2026-11-14T10:00', 'Glued', 'motor mount'),
    aNote(rocket, '2027-03-03T10:00', 'Primer', 'finishing'),
  ];
  expect(filterLog(notes, { ...NO_FILTER, query }, locale).map(({ text }: any) => text)).toEqual(found);
});

test.each([
  ['mar 1', 'en-US', ['First', 'Ordered on Mar 1.']],
  ['March 1st', 'en-US', ['First']],
  ['1 mar', 'en-GB', ['First']],
  ['mar 21 coat', 'en-US', ['1 coat on Mar 12']],
  ['mar 2026', 'en-US', ['Pi', '1 coat on Mar 12', '1/8 ply', 'First']],
  ['3/14', 'en-US', ['Pi']],
  ['3/14', 'en-GB', ['Pi']],
  ['14/3/26', 'en-US', ['Pi']],
  ['3/14/2025', 'en-US', []],
  ['2026-03-14', 'de-DE', ['Pi']],
  ['2026-01', 'en-US', ['Ordered on Mar 1.']],
  ['14.3.', 'de-DE', ['Pi']],
  ['3.14', 'en-US', []],
  ['3/1', 'en-US', ['First']],
  ['3/1', 'en-GB', ['Ordered on Mar 1.']],
  ['1/8', 'en-US', ['1/8 ply']],
])('the date in "%s" is one term in %s', (query, locale, found) => {
  const notes = [
    aNote(rocket, '2026-03-01T10:00', 'First'),
    aNote(rocket, '2026-03-02T10:00', '1/8 ply'),
    aNote(rocket, '2026-03-21T10:00', '1 coat on Mar 12'),
    aNote(rocket, '2026-03-14T10:00', 'Pi'),
    aNote(rocket, '2026-01-03T10:00', 'Ordered on Mar 1.'),
  ];
  const texts = filterLog(notes, { ...NO_FILTER, query }, locale).map(({ text }) => text);
  expect(texts.sort()).toEqual(found.sort());
});

test('a month and a day must be of one item', () => {
  const note = aNote(rocket, '2026-12-01T10:00', 'Fillets');
  const items = [note, { ...aPhoto(rocket, '2026-11-14T10:00'), noteId: note.id }];
  const counts = ['dec 1', 'nov 14', 'nov 1', 'dec 14'].map(
    (query) => filterLog(items, { ...NO_FILTER, query }).length,
  );
  expect(counts).toEqual([1, 1, 0, 0]);
});

test('a caption finds its photo, in a note that does not itself match', () => {
  const note = aNote(rocket, '2026-11-14T10:00', 'Fillets');
  const [crack, jig] = ['Crack', 'Jig'].map((text) => ({
    ...aPhoto(rocket, '2026-11-14T10:00', text),
    noteId: note.id,
  }));
  const matches = (query) =>
    timelineRows([note, crack, jig], { ...NO_FILTER, query }).flatMap(timeline.matchesIn);
  expect(['crack', 'fillets', 'fillets jig', 'crack jig'].map(matches)).toEqual([
    [crack],
    [note, crack, jig],
    [jig],
    [],
  ]);
  expect(
    timelineRows([note, crack, jig], { ...NO_FILTER, kind: 'note' }).flatMap(timeline.matchesIn),
  ).toEqual([note]);
});

describe('an excerpt', () => {
  const marked = (text, ...words) =>
    excerptOf(text, words)
      .map((each) => (each.isMatch ? `[${each.text}]` : each.text))
      .join('');

  test('marks the words as they were written', () => {
    expect(marked("🚀 Épée fins of ⅛” ply, 2'' FIN", 'epee', 'fin', '1/8"', '2"')).toBe(
      "🚀 [Épée] [fin]s of [⅛”] ply, [2''] [FIN]",
    );
    expect(marked('½ done', '1')).toBe('[½] done');
  });

  test('reaches each word deep in a long note', () => {
    const filler = 'sanded it again '.repeat(500);
    const shown = marked(`${filler}epoxy ${filler}crack ${filler}`, 'crack', 'epoxy');
    expect(shown).toMatch(/^… .*\[epoxy\].*… .*\[crack\].* …$/);
    expect(shown.length).toBeLessThan(350);
  });
});

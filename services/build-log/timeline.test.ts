import { exifWallTime } from '../dates';
import { aNote, aPhoto, aRocket } from '../fixtures/samples';
import { filterLog, NO_FILTER, timelineRows } from './timeline';

const rocket = aRocket();
const photo = (at, stage = null) => aPhoto(rocket, `2026-11-${at}`, null, stage);

test('photos share a row within an hour, a stage and a day, three at most', () => {
  const items = [
    ...['10:00', '10:05', '10:10', '11:00', '12:01'].map((clock) => photo(`14T${clock}`)),
    photo('14T12:02', 'fins'),
    photo('14T23:59', 'fins'),
    photo('15T00:01', 'fins'),
  ];
  const rows = timelineRows(filterLog(items, { ...NO_FILTER, oldestFirst: true }));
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
  expect(exifWallTime(exifDate)).toBe(time);
});

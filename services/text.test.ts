import { byName, copyName } from './text';

test.each([
  [['1.25 in', '1.5 in', '2 in', '10 in']],
  [['0,75 in', '1,25 in', '1,5 in', '12 in']],
  [
    [
      '1/16 in',
      '3/32 in',
      '⅛ in',
      '.2 in',
      '1/4 in',
      '1 in',
      '1-1/4 in',
      '1 3/8 in',
      '1½ in',
      '1.6 in',
      '3 in',
    ],
  ],
  [['BT-5', 'bt-20', 'BT-20 coupler', 'BT-101']],
  [['1/4A3-3T', '1/2A3-2T', 'A8-3', 'A10-3T', 'C6-3', 'C6-5', 'C11-3']],
  [['RMS 29/60', 'RMS 29/180', 'RMS 29/240', 'RMS 38/120']],
  [['Cord 900 mm', 'Cord 1,200 mm', 'Cord 1500 mm']],
  [['No.2', 'No.10']],
])('names sort by the size of their numbers: %j', (names) => {
  const rows = names.map((name) => ({ name })).reverse();
  expect(rows.sort(byName).map(({ name }) => name)).toEqual(names);
});

test.each([
  ['HP', 'HP copy'],
  ['HP copy', 'HP copy'],
  ['HP copy 2', 'HP copy'],
  ['HP copy copy', 'HP copy'],
  ['Level 2', 'Level 2 copy'],
  ['Photocopy', 'Photocopy copy'],
])('a copy of %s is named %s', (name, expected) => expect(copyName(name, 60)).toBe(expected));

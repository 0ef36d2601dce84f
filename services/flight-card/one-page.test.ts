import { fitOnePage } from './one-page';

const cardWith = (findingCount) => ({
  verdict: { findings: Array(findingCount).fill({ brief: 'Too slow', detail: 'Use a longer rail.' }) },
  sections: [{ facts: Array(8).fill(['Length', '600 mm']) }],
  checklists: ['Not run for this rocket'],
});

test('as findings are added the diagram gives way first, and then the type', () => {
  const fits = Array.from({ length: 40 }, (_, count) => fitOnePage(cardWith(count)));
  const [roomy] = fits;
  const firstToChange = (key) => fits.findIndex((fit) => fit[key] < roomy[key]);
  expect(firstToChange('diagramHeight')).toBeGreaterThan(3);
  expect(firstToChange('typeSize')).toBeGreaterThan(firstToChange('diagramHeight') + 3);
  const sizes = fits.map(({ typeSize }) => typeSize);
  expect(sizes).toEqual([...sizes].sort((a, b) => b - a));
});

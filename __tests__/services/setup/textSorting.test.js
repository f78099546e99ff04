import { sortByText } from '../../../utils/textSorting.js';

const sortTexts = (texts) =>
  sortByText(
    texts.map((text) => ({ text })),
    'text',
  ).map((record) => record.text);

test('orders numbers inside a code by value', () => {
  expect(sortTexts(['CNC-10', 'CNC-2'])).toEqual(['CNC-2', 'CNC-10']);
});

test('ignores letter case and accents', () => {
  expect(sortTexts(['Zoe', 'Émile', 'anna'])).toEqual(['anna', 'Émile', 'Zoe']);
});

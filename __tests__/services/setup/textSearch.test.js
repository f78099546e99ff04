import { filterBySearch } from '../../../utils/textSearch.js';

const searchNames = (names, searchText) => filterBySearch(names, searchText, (name) => [name]);

test('finds the words in any order', () => {
  expect(searchNames(['Priya Nair', 'Priya Shah'], 'nair pri')).toEqual(['Priya Nair']);
});

test('finds an accented name typed without its accents', () => {
  expect(searchNames(['José Muñoz', 'Tom Becker'], 'jose munoz')).toEqual(['José Muñoz']);
});

test('finds an Arabic name typed without its hamza and vowel marks', () => {
  expect(searchNames(['أَحمد', 'عمر'], 'احمد')).toEqual(['أَحمد']);
});

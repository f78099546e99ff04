// Latin accents, then Arabic vowel marks and the hamza on a letter, which people often leave out.
const COMBINING_MARK_PATTERN = /[\u0300-\u036f\u064b-\u065f]/g;

export function normalizeText(text) {
  return text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
}

/** Returns the items whose `getTexts(item)` hold each word of `searchText`, ignoring case and accents. */
export function filterBySearch(items, searchText, getTexts) {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeText(getTexts(item).join(' '));
    return words.every((word) => text.includes(word));
  });
}

export const normalizeText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Returns the items whose `getTexts(item)` hold each word of `searchText`, ignoring case and accents. */
export function filterBySearch(items, searchText, getTexts) {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeText(getTexts(item).join(' '));
    return words.every((word) => text.includes(word));
  });
}

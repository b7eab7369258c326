import { normalizeSearchText } from "./normalizeSearchText.js";

/** Returns the items with a name that contains query: exact matches, then prefixes, then the rest. */
export function searchByName(items, query, getNames) {
  const searchText = normalizeSearchText(query);
  if (searchText === "") return items;

  const filterItems = (isMatch) =>
    items.filter((item) => getNames(item).map(normalizeSearchText).some(isMatch));
  return [
    ...new Set([
      ...filterItems((name) => name === searchText),
      ...filterItems((name) => name.startsWith(searchText)),
      ...filterItems((name) => name.includes(searchText)),
    ]),
  ];
}

/** The first of `getTitle(1)`, `getTitle(2)`, … that none of `items` has as its title. */
export function findUnusedTitle(items, getTitle) {
  const titles = new Set(items.map(item => item.title));
  let number = 1;
  while (titles.has(getTitle(number))) {
    number += 1;
  }
  return getTitle(number);
}

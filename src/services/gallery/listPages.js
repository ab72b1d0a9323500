/** @typedef {{ designs: object[], nextCursor: string | null }} Page */
/** @typedef {{ pages: Page[], pageParams: (string | null)[] }} PagesData */

// Popular is a ranking, so a card's absence from a position says nothing about the design.
const isChronological = ({ tab }) => tab !== 'popular';

/** @returns {PagesData} */
export const createPagesData = firstPage => ({
  pages: [firstPage],
  pageParams: [null],
});

/** The cards of every page. A design whose rank changed between two pages is listed once. */
export function listUniqueCards({ pages }) {
  const cards = pages.flatMap(page => page.designs);
  return [...new Map(cards.map(card => [card.id, card])).values()];
}

/** Whether `firstPage` starts with a design that `cards` lacks. */
export function hasNewCards(cards, firstPage, filters) {
  const [newest] = firstPage.designs;
  return (
    isChronological(filters) &&
    Boolean(newest) &&
    !cards.some(card => card.id === newest.id)
  );
}

export function hasSameFirstPage({ pages: [shownPage] }, firstPage) {
  const joinIds = page => page.designs.map(card => card.id).join();
  return (
    joinIds(shownPage) === joinIds(firstPage) &&
    shownPage.nextCursor === firstPage.nextCursor
  );
}

/** The cards that `firstPage` would contain if they were still in the list. */
function listCoveredCards(cards, firstPage) {
  if (!firstPage.nextCursor) {
    return cards;
  }
  const oldest = firstPage.designs[firstPage.designs.length - 1];
  const oldestIndex = cards.findIndex(
    card => card.id === oldest?.id && card.sharedAt === oldest.sharedAt,
  );
  return cards.slice(0, oldestIndex + 1);
}

/**
 * Applies a newer first page without inserting or reordering: cards take its fields, and those
 * that it proves to be gone are dropped.
 *
 * @param {PagesData} data
 * @param {Page} firstPage
 */
export function mergeFirstPage(data, firstPage, filters) {
  const freshCards = new Map(firstPage.designs.map(card => [card.id, card]));
  const coveredCards = isChronological(filters)
    ? listCoveredCards(listUniqueCards(data), firstPage)
    : [];
  const removedIds = new Set(
    coveredCards.map(card => card.id).filter(id => !freshCards.has(id)),
  );
  const pages = data.pages.map(page => ({
    ...page,
    designs: page.designs
      .filter(card => !removedIds.has(card.id))
      .map(card => freshCards.get(card.id) ?? card),
  }));
  return { ...data, pages };
}

import { hasNewCards, listUniqueCards, mergeFirstPage } from '../listPages';

const NEW = { tab: 'new' };
const POPULAR = { tab: 'popular' };

/** A page with one card for each letter of `ids`. */
function createPage(ids, { nextCursor = 'next', ...fields } = {}) {
  return { designs: [...ids].map(id => ({ id, ...fields })), nextCursor };
}

const shownData = { pages: [createPage('abc'), createPage('def')] };
const joinIds = data =>
  listUniqueCards(data)
    .map(card => card.id)
    .join('');

test('a card on two pages is listed once, at its first position', () => {
  const pages = [createPage('abc'), createPage('bde')];
  expect(joinIds({ pages })).toBe('abcde');
});

test.each([
  ['inserts no new card', createPage('xab'), NEW, 'abcdef'],
  ['drops a card that has gone', createPage('acd'), NEW, 'acdef'],
  ['keeps everything if all is new', createPage('xyz'), NEW, 'abcdef'],
  [
    'drops all but its own if last',
    createPage('af', { nextCursor: null }),
    NEW,
    'af',
  ],
  [
    'ignores a republished card',
    createPage('xye', { sharedAt: 'now' }),
    NEW,
    'abcdef',
  ],
  ['keeps the order of a ranking', createPage('fea'), POPULAR, 'abcdef'],
])('merging a first page %s', (_, firstPage, filters, expectedIds) => {
  expect(joinIds(mergeFirstPage(shownData, firstPage, filters))).toBe(
    expectedIds,
  );
});

test("merging takes the first page's fields", () => {
  const firstPage = createPage('abc', { likeCount: 7 });
  const [card] = listUniqueCards(mergeFirstPage(shownData, firstPage, NEW));
  expect(card.likeCount).toBe(7);
});

test.each([
  ['xab', NEW, true],
  ['bcd', NEW, false],
  ['', NEW, false],
  ['xab', POPULAR, false],
])(
  'hasNewCards of the first page "%s" in %j is %s',
  (ids, filters, expected) => {
    const cards = listUniqueCards(shownData);
    expect(hasNewCards(cards, createPage(ids), filters)).toBe(expected);
  },
);

import { randomUUID } from 'node:crypto';

import { createErrorReply } from './createErrorReply';

export function createFakeMaker(fields) {
  return {
    id: randomUUID(),
    displayName: 'Sunny Fox',
    defaultHeroIndex: 1,
    hero: null,
    level: 3,
    ...fields,
  };
}

export function createFakeCard(fields) {
  return {
    id: randomUUID(),
    title: 'Moon rocket',
    module: 'blocker',
    thumbnailPath: null,
    author: createFakeMaker(),
    likeCount: 0,
    isLiked: false,
    isFeatured: false,
    sharedAt: '2027-01-04T10:00:00Z',
    ...fields,
  };
}

/** The fake API's gallery. Every tab and filter lists the same `cards`, newest first. */
export function createFakeGalleryTables() {
  const tables = {
    cards: [],
    suggestedTags: [],
    addCard(fields) {
      const card = createFakeCard(fields);
      tables.cards.unshift(card);
      return card;
    },
    removeCard(id) {
      tables.cards.splice(
        tables.cards.findIndex(card => card.id === id),
        1,
      );
    },
  };
  return tables;
}

export function createFakeGalleryRoutes(database) {
  const createNotFoundReply = () =>
    createErrorReply(404, 'not_found', "We can't find that.");

  function setLike(id, isLiked) {
    const card = database.cards.find(candidate => candidate.id === id);
    if (!card) {
      return createNotFoundReply();
    }
    card.likeCount += Number(isLiked) - Number(card.isLiked);
    card.isLiked = isLiked;
    return { body: { likeCount: card.likeCount, isLiked } };
  }

  return {
    'GET /gallery': ({ query: { cursor, limit } }) => {
      const { cards } = database;
      const startIndex = cards.findIndex(card => card.id === cursor) + 1;
      const designs = cards.slice(startIndex, startIndex + limit);
      const hasMore = startIndex + limit < cards.length;
      return {
        body: { designs, nextCursor: hasMore ? designs.at(-1).id : null },
      };
    },
    'GET /gallery/tags': () => ({ body: { tags: database.suggestedTags } }),
    'PUT /gallery/{id}/like': ({ params }) => setLike(params.id, true),
    'DELETE /gallery/{id}/like': ({ params }) => setLike(params.id, false),
    'GET /makers/{id}': ({ params, user }) => {
      const cards = database.cards.filter(card => card.author.id === params.id);
      if (cards.length === 0) {
        return createNotFoundReply();
      }
      const canBlock = user.id !== params.id;
      return {
        body: { ...cards[0].author, sharedCount: cards.length, canBlock },
      };
    },
  };
}

import { randomUUID } from 'node:crypto';

import { strings } from '../../src/translations';
import { createErrorReply } from './createErrorReply';
import { createFakeMaker } from './fakeGalleryRoutes';

const NO_CONTENT_REPLY = { status: 204 };

function removeMatches(items, predicate) {
  items.splice(0, items.length, ...items.filter(item => !predicate(item)));
}

/**
 * `details` holds, by design id, the fields that a card's detail overrides. Every design lists
 * the same `comments`, newest first.
 */
export function createFakeCommentTables() {
  const tables = {
    details: new Map(),
    comments: [],
    blockedMakers: [],
    addComment(fields) {
      const comment = {
        id: randomUUID(),
        author: createFakeMaker({ displayName: 'Calm Tiger' }),
        body: 'Nice roof',
        presetId: null,
        createdAt: new Date().toISOString(),
        canDelete: false,
        canReport: true,
        hideClassId: null,
        ...fields,
      };
      tables.comments.unshift(comment);
      return comment;
    },
  };
  return tables;
}

/** A design's detail, its comments, reports, blocks and featuring. */
export function createFakeCommentRoutes(database) {
  const { cards, comments, blockedMakers } = database;
  const findCard = id => cards.find(card => card.id === id);

  function getPage(field, items, { cursor }) {
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + database.pageSize;
    return {
      [field]: items.slice(startIndex, endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
    };
  }

  function getDetail(card) {
    const { permissions, ...fields } = database.details.get(card.id) ?? {};
    return {
      ...card,
      description: '',
      tags: [],
      boundsMm: { x: 17, y: 16, z: 15 },
      version: card.id,
      scenePath: `/media/${card.id}`,
      allowRemix: true,
      commentCount: comments.length,
      remixCount: 0,
      remixOf: null,
      challenge: null,
      ...fields,
      permissions: {
        isOwner: false,
        canRemix: true,
        commentMode: 'free',
        canReport: true,
        canModerate: false,
        hideClassId: null,
        ...permissions,
      },
    };
  }

  function setFeatured(id, isFeatured) {
    findCard(id).isFeatured = isFeatured;
    return NO_CONTENT_REPLY;
  }

  return {
    'GET /gallery/{id}': ({ params: { id } }) =>
      findCard(id)
        ? { body: getDetail(findCard(id)) }
        : createErrorReply(404, 'not_found'),

    'GET /gallery/{id}/comments': ({ query }) => ({
      body: {
        ...getPage('comments', comments, query),
        commentCount: comments.length,
      },
    }),

    'PUT /gallery/{id}/comments/{commentId}': ({ params, body, user }) => {
      const { id, displayName, defaultHeroIndex, hero, level } = user;
      const { presets } = strings.sharedDesign.comments;
      return {
        body:
          comments.find(comment => comment.id === params.commentId) ??
          database.addComment({
            id: params.commentId,
            author: { id, displayName, defaultHeroIndex, hero, level },
            body: body.body ?? presets[body.presetId],
            presetId: body.presetId ?? null,
            canDelete: true,
            canReport: false,
          }),
      };
    },

    'DELETE /gallery/{id}/comments/{commentId}': ({ params }) => {
      removeMatches(comments, ({ id }) => id === params.commentId);
      return NO_CONTENT_REPLY;
    },

    'POST /reports': ({ body: { targetType, targetId } }) => {
      const items = targetType === 'design' ? cards : comments;
      removeMatches(items, ({ id }) => id === targetId);
      return NO_CONTENT_REPLY;
    },

    'PUT /makers/{id}/block': ({ params }) => {
      const isByMaker = ({ author }) => author.id === params.id;
      blockedMakers.unshift([...cards, ...comments].find(isByMaker).author);
      removeMatches(cards, isByMaker);
      removeMatches(comments, isByMaker);
      return NO_CONTENT_REPLY;
    },

    'DELETE /makers/{id}/block': ({ params }) => {
      removeMatches(blockedMakers, ({ id }) => id === params.id);
      return NO_CONTENT_REPLY;
    },

    'GET /me/blocks': ({ query }) => ({
      body: getPage('makers', blockedMakers, query),
    }),

    'PUT /moderation/designs/{id}/feature': ({ params }) =>
      setFeatured(params.id, true),

    'DELETE /moderation/designs/{id}/feature': ({ params }) =>
      setFeatured(params.id, false),
  };
}

import { randomUUID } from 'node:crypto';
import { createErrorReply } from './createErrorReply';

const ENTRY_XP = 40;
const NO_CONTENT = { status: 204 };

/** Competitions (newest first) and their entries, the same for every user. */
export function createFakeCompetitionTables() {
  const tables = {
    competitions: [],
    competitionEntries: [],

    addCompetition(fields = {}) {
      const competition = {
        id: randomUUID(),
        month: '2031-03',
        theme: 'Helpful robots',
        description: 'Invent a robot.',
        artId: 'robots',
        closesAt: '2031-03-31T12:00:00.000Z',
        status: 'open',
        entryAudience: 'public',
        ...fields,
      };
      tables.competitions.push(competition);
      return competition;
    },

    addCompetitionEntry(competitionId, fields = {}) {
      const entry = {
        id: randomUUID(),
        competitionId,
        designId: null,
        title: 'Tidy bot',
        version: 'version-1',
        thumbnailPath: null,
        scenePath: `/media/${randomUUID()}`,
        author: {
          id: randomUUID(),
          displayName: 'Sam',
          defaultHeroIndex: 0,
          level: 2,
          hero: null,
        },
        isOwn: false,
        status: 'visible',
        placement: null,
        hideClassId: null,
        ...fields,
      };
      tables.competitionEntries.push(entry);
      return entry;
    },
  };
  return tables;
}

export function createFakeCompetitionRoutes(database) {
  const { competitions, competitionEntries } = database;
  const findById = (items, id) => items.find(item => item.id === id);
  const listEntries = id =>
    competitionEntries.filter(({ competitionId }) => competitionId === id);

  function presentCompetition(competition, user) {
    const entries = listEntries(competition.id);
    return {
      entryCount: entries.length,
      myEntry: entries.find(({ isOwn }) => isOwn) ?? null,
      winners: entries
        .filter(({ placement }) => placement)
        .map(entry => ({
          placement: entry.placement,
          author: entry.author,
          entry,
        })),
      canEnter: competition.status === 'open' && user.role !== 'moderator',
      ...competition,
    };
  }

  const withItem =
    (items, handleRequest, parameterName = 'id') =>
    request => {
      const item = findById(items, request.params[parameterName]);
      return item
        ? handleRequest(item, request)
        : createErrorReply(404, 'not_found');
    };

  const setEntryStatus = status =>
    withItem(
      competitionEntries,
      entry => {
        entry.status = status;
        return NO_CONTENT;
      },
      'entryId',
    );

  function enterCompetition({ id, status }, { user, body }) {
    if (status !== 'open') {
      return createErrorReply(
        409,
        'competition_closed',
        'Entries have closed.',
      );
    }
    if (!database.getDesign(body.designId)) {
      return createErrorReply(404, 'not_found');
    }
    const ownEntry = listEntries(id).find(({ isOwn }) => isOwn);
    const entry = ownEntry ?? database.addCompetitionEntry(id, { isOwn: true });
    const xpAwarded = ownEntry ? 0 : ENTRY_XP;
    return {
      body: {
        entry: Object.assign(entry, body),
        xpAwarded,
        user: database.addUser({ ...user, xp: user.xp + xpAwarded }),
      },
    };
  }

  return {
    'GET /competitions': ({ user }) => ({
      body: {
        competitions: competitions.map(item => presentCompetition(item, user)),
        nextCursor: null,
      },
    }),
    'GET /competitions/{id}': withItem(competitions, (item, { user }) => ({
      body: presentCompetition(item, user),
    })),
    'GET /competitions/{id}/entries': withItem(competitions, ({ id }) => ({
      body: { entries: listEntries(id), nextCursor: null },
    })),
    'PUT /competitions/{id}/entry': withItem(competitions, enterCompetition),
    'GET /competition-entries/{id}': withItem(competitionEntries, body => ({
      body,
    })),
    'PUT /classes/{id}/hidden-entries/{entryId}': setEntryStatus('hidden'),
    'DELETE /classes/{id}/hidden-entries/{entryId}': setEntryStatus('visible'),

    'PUT /moderation/competitions': ({ user, body }) => {
      const competition =
        competitions.find(({ month }) => month === body.month) ??
        database.addCompetition({ status: 'upcoming' });
      return {
        body: presentCompetition(Object.assign(competition, body), user),
      };
    },
    'PUT /moderation/competition-entries/{id}/placement': withItem(
      competitionEntries,
      (entry, { body }) => {
        entry.placement = body.placement;
        return NO_CONTENT;
      },
    ),
    'PUT /moderation/competitions/{id}/results': withItem(
      competitions,
      competition => {
        competition.status = 'closed';
        return NO_CONTENT;
      },
    ),
  };
}

import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';

import { XP_BY_DIFFICULTY } from '../../src/config/challengeRules';
import { getLocalDate } from '../../src/config/localDate';
import { createErrorReply } from './createErrorReply';

const CREATED_AT = '2030-06-15T12:00:00Z';

export function createFakeAdminTables() {
  const tables = {
    /** By date: `{ templateId, startedCount }`. The templates are `lessonTemplates`. */
    calendarDays: new Map(),
    adminAccounts: new Map(),
    auditEntries: [],

    addAdminAccount({
      displayName = 'Sam',
      id = randomUUID(),
      ...fields
    } = {}) {
      const account = {
        maker: { id, displayName, defaultHeroIndex: 0, level: 1, hero: null },
        role: 'maker',
        accountType: 'email',
        email: 'sam@example.com',
        friendCode: 'ABCD2345',
        createdAt: CREATED_AT,
        suspension: null,
        canSuspend: true,
        canResetPictures: false,
        ...fields,
      };
      tables.adminAccounts.set(id, account);
      return account;
    },
    addAuditEntry(fields) {
      tables.auditEntries.unshift({
        id: String(tables.auditEntries.length + 1),
        action: 'remove',
        targetType: 'design',
        targetName: null,
        actor: { displayName: 'Morgan', role: 'moderator' },
        detail: null,
        createdAt: CREATED_AT,
        ...fields,
      });
    },
  };
  return tables;
}

export function createFakeAdminRoutes(database) {
  const findTemplate = id =>
    database.lessonTemplates.find(template => template.id === id);
  const presentTemplate = template => ({
    isEdited: false,
    isModuleLocked: false,
    ...template,
  });
  const addIds = items => items.map(item => ({ ...item, id: randomUUID() }));
  const listAccounts = () => [...database.adminAccounts.values()];

  function updateAccount(id, changes) {
    const account = database.adminAccounts.get(id);
    return account
      ? { body: Object.assign(account, changes) }
      : createErrorReply(404, 'not_found');
  }

  function presentDay(date) {
    const { templateId, startedCount = 0 } =
      database.calendarDays.get(date) ?? {};
    return {
      date,
      template: templateId ? presentTemplate(findTemplate(templateId)) : null,
      startedCount,
      isPast: date < getLocalDate(),
    };
  }

  return {
    'GET /moderation/overview': () => ({
      body: {
        judgingCount: 0,
        suspendedCount: listAccounts().filter(({ suspension }) => suspension)
          .length,
      },
    }),
    'GET /moderation/calendar': ({ query }) => ({
      body: {
        days: Array.from({ length: 7 }, (_, offset) =>
          presentDay(getLocalDate(dayjs(query.startDate).add(offset, 'day'))),
        ),
      },
    }),
    'PUT /moderation/calendar': ({ body: { date, templateId } }) => {
      database.calendarDays.set(date, { templateId });
      return { status: 204 };
    },
    'GET /moderation/challenge-templates': () => ({
      body: { templates: database.lessonTemplates.map(presentTemplate) },
    }),
    'PUT /moderation/challenge-templates/{id}': ({ params: { id }, body }) => {
      const template = findTemplate(id) ?? database.addLessonTemplate({ id });
      Object.assign(template, body, {
        xpReward: XP_BY_DIFFICULTY[body.difficulty],
        criteria: addIds(body.criteria),
        ideas: addIds(body.ideas),
      });
      return { body: presentTemplate(template) };
    },
    'GET /moderation/accounts': ({ query: { search } }) => ({
      body: {
        accounts: listAccounts().filter(({ maker, suspension }) =>
          search ? maker.displayName.includes(search) : suspension,
        ),
        nextCursor: null,
      },
    }),
    'GET /moderation/accounts/{id}': ({ params }) =>
      updateAccount(params.id, {}),
    'PUT /moderation/accounts/{id}/suspension': ({ params, body }) =>
      updateAccount(params.id, {
        suspension: { reason: body.reason, createdAt: CREATED_AT },
      }),
    'DELETE /moderation/accounts/{id}/suspension': ({ params }) =>
      updateAccount(params.id, { suspension: null }),
    'POST /moderation/accounts/{id}/pictures': () => ({
      body: { loginCode: 'MAKER234', pictureIds: ['duck', 'star', 'tree'] },
    }),
    'GET /moderation/audit-entries': () => ({
      body: { entries: database.auditEntries, nextCursor: null },
    }),
  };
}

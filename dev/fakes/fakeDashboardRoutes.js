import { randomUUID } from 'node:crypto';

import { MAZE_LAYOUT } from './mazeFixtures';

export const FAKE_CARD_PDF = Buffer.from('%PDF-1.7 fake cards');

function createViewableDesign() {
  return {
    id: randomUUID(),
    title: 'Moon rocket',
    module: 'blocker',
    scenePath: `/media/${randomUUID()}`,
    thumbnailPath: null,
  };
}

const ITEM_FACTORIES = {
  designs: now => ({ ...createViewableDesign(), updatedAt: now }),
  submissions: (now, index) => ({
    id: index + 1,
    title: 'A bridge for a toy car',
    design: createViewableDesign(),
    criteria: [
      { id: 'span', text: 'Spans the gap', rule: null },
      { id: 'wide', text: 'Wide enough', rule: null },
    ],
    results: [
      { criterionId: 'span', isMet: true },
      { criterionId: 'wide', isMet: false },
    ],
    hasStar: false,
    reflection: { presetIds: [], text: '' },
    submittedAt: now,
  }),
  posts: now => ({ ...createViewableDesign(), description: '', sharedAt: now }),
  mazes: now => ({
    id: randomUUID(),
    title: 'Twisty Garden',
    layout: MAZE_LAYOUT,
    playCount: 3,
    publishedAt: now,
  }),
  comments: now => ({
    id: randomUUID(),
    body: 'Great colours!',
    designTitle: 'Moon rocket',
    createdAt: now,
  }),
};
const HIDEABLE_LIST_NAMES = ['posts', 'mazes', 'comments'];

/** The lists of a student's page, which are the same for every student. */
export function createFakeDashboardTables() {
  const studentLists = {
    designs: [],
    submissions: [],
    posts: [],
    mazes: [],
    comments: [],
  };
  return {
    studentLists,
    addStudentItem(listName, fields) {
      const items = studentLists[listName];
      const now = new Date().toISOString();
      items.unshift({
        ...ITEM_FACTORIES[listName](now, items.length),
        ...fields,
      });
      return items[0];
    },
  };
}

/** A class member may also have `completedCount`, `lastActiveAt` and `loginDelayedUntil`. */
function createStudentRow(member) {
  const { student, status, label, joinedAt, loginCode } = member;
  return {
    ...student,
    accountType: member.accountType ?? 'class',
    status,
    label,
    joinedAt,
    loginCode,
    completedCount: member.completedCount ?? 0,
    lastActiveAt: member.lastActiveAt ?? null,
    loginDelayedUntil: member.loginDelayedUntil ?? null,
  };
}

export function createFakeDashboardRoutes(database) {
  const listItems = listName =>
    database.studentLists[listName].map(item =>
      HIDEABLE_LIST_NAMES.includes(listName)
        ? { ...item, isHidden: database.teacherHiddenIds.has(item.id) }
        : item,
    );
  const listRoutes = Object.keys(ITEM_FACTORIES).map(listName => [
    `GET /classes/{id}/students/{userId}/${listName}`,
    () => ({ body: { items: listItems(listName), nextCursor: null } }),
  ]);

  return {
    'GET /classes/{id}/students': ({ params }) => ({
      body: {
        students: database.listClassMembers(params.id).map(createStudentRow),
      },
    }),
    ...Object.fromEntries(listRoutes),
    'GET /classes/{id}/printable-cards': () => ({
      body: FAKE_CARD_PDF,
      contentType: 'application/pdf',
    }),
  };
}

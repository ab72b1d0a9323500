import { randomUUID } from 'node:crypto';

export function createFakeActor(displayName = 'Maya') {
  return {
    id: randomUUID(),
    displayName,
    defaultHeroIndex: 1,
    hero: null,
    level: 3,
  };
}

/** Notifications (newest first, the same for every user) and the moderation queue (oldest first). */
export function createFakeInboxTables() {
  const tables = {
    notifications: [],
    queueItems: [],

    addNotification(fields = {}) {
      const actors = fields.actors ?? [createFakeActor()];
      const notification = {
        id: randomUUID(),
        type: 'like',
        designId: randomUUID(),
        designTitle: 'Moon rocket',
        thumbnailPath: null,
        actors,
        actorCount: actors.length,
        commentBody: null,
        classId: null,
        className: null,
        challenge: null,
        competition: null,
        placement: null,
        maze: null,
        isRead: false,
        createdAt: new Date().toISOString(),
        ...fields,
      };
      tables.notifications.unshift(notification);
      return notification;
    },

    addQueueItem({ design, ...fields } = {}) {
      const item = {
        targetType: 'design',
        targetId: randomUUID(),
        reportId: randomUUID(),
        reportCount: 1,
        reasons: [{ reason: 'unkind', count: 1 }],
        firstReportedAt: new Date().toISOString(),
        author: createFakeActor('Sam'),
        maze: null,
        design:
          design === null
            ? null
            : {
                id: randomUUID(),
                title: 'Moon rocket',
                description: '',
                tags: [],
                thumbnailPath: null,
                scenePath: `/media/${randomUUID()}`,
                ...design,
              },
        commentBody: null,
        ...fields,
      };
      tables.queueItems.push(item);
      return item;
    },
  };
  return tables;
}

export function createFakeInboxRoutes(database) {
  const { notifications, queueItems } = database;
  const countUnread = () =>
    notifications.filter(({ isRead }) => !isRead).length;

  function getPage(field, items, { cursor }) {
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + database.pageSize;
    return {
      [field]: items.slice(startIndex, endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
    };
  }

  return {
    'GET /notifications': ({ query }) => ({
      body: {
        ...getPage('notifications', notifications, query),
        unreadCount: countUnread(),
      },
    }),

    'GET /notifications/unread-count': () => ({
      body: { unreadCount: countUnread() },
    }),

    'POST /notifications/read': ({ body: { ids } }) => {
      notifications
        .filter(({ id }) => ids.includes(id))
        .forEach(notification => Object.assign(notification, { isRead: true }));
      return { body: { unreadCount: countUnread() } };
    },

    'GET /moderation/summary': () => ({
      body: { waitingCount: queueItems.length },
    }),

    'GET /moderation/queue': ({ query }) => ({
      body: getPage('items', queueItems, query),
    }),

    'POST /moderation/decisions': ({ body: { targetId, reportId } }) => {
      const index = queueItems.findIndex(item => item.targetId === targetId);
      if (index >= 0) {
        queueItems.splice(index, 1);
      }
      const isDecided = Boolean(reportId) && index < 0;
      return { body: { outcome: isDecided ? 'already_decided' : 'applied' } };
    },
  };
}

import { randomUUID } from 'node:crypto';

import { createErrorReply } from './createErrorReply';
import { createFakeMaker } from './fakeGalleryRoutes';

const JOINING_DURATION_MS = 7 * 24 * 60 * 60 * 1000;
const NO_CONTENT_REPLY = { status: 204 };

export const FAKE_RESET_PICTURE_IDS = ['star', 'duck', 'tree'];

const createJoiningFields = isJoiningOpen => ({
  isJoiningOpen,
  joiningClosesAt: isJoiningOpen
    ? new Date(Date.now() + JOINING_DURATION_MS).toISOString()
    : null,
});

/** The fake API's classes. Every signed-in user teaches all of them. */
export function createFakeClassTables() {
  const tables = {
    classes: [],
    /** `{ classId, student, status, label, joinedAt, loginCode, pictureIds }`; `student` is a maker. */
    classMembers: [],
    classReports: [],
    /** The ids of the designs and comments that a teacher has hidden. */
    teacherHiddenIds: new Set(),

    addClass(fields = {}) {
      const schoolClass = {
        id: randomUUID(),
        name: 'Otters',
        joinCode: 'K7M2QX',
        ...createJoiningFields(fields.isJoiningOpen ?? true),
        isArchived: false,
        isPushEnabled: false,
        studentCount: 0,
        pendingCount: 0,
        createdAt: new Date().toISOString(),
        ...fields,
      };
      tables.classes.unshift(schoolClass);
      return schoolClass;
    },
    addClassMember(classId, fields) {
      const member = {
        classId,
        student: createFakeMaker(),
        status: 'active',
        label: '',
        joinedAt: new Date().toISOString(),
        loginCode: 'W4XP9RTB',
        pictureIds: ['cat', 'moon', 'rocket'],
        ...fields,
      };
      tables.classMembers.push(member);
      tables.recountClass(classId);
      return member;
    },
    addClassReport(fields) {
      const report = {
        id: randomUUID(),
        targetType: 'design',
        targetId: randomUUID(),
        reason: 'unkind',
        createdAt: new Date().toISOString(),
        author: createFakeMaker(),
        reporter: createFakeMaker({ displayName: 'Jolly Puffin' }),
        maze: null,
        design: {
          id: randomUUID(),
          title: 'Moon rocket',
          description: '',
          tags: [],
          thumbnailPath: null,
          scenePath: null,
        },
        commentBody: null,
        isSeen: false,
        canHide: true,
        ...fields,
      };
      tables.classReports.unshift(report);
      return report;
    },
    findClass: classId => tables.classes.find(({ id }) => id === classId),
    listClassMembers: classId =>
      tables.classMembers.filter(member => member.classId === classId),
    recountClass(classId) {
      const members = tables.listClassMembers(classId);
      const pendingCount = members.filter(
        ({ status }) => status === 'pending',
      ).length;
      Object.assign(tables.findClass(classId), {
        studentCount: members.length - pendingCount,
        pendingCount,
      });
    },
  };
  return tables;
}

export function createFakeClassRoutes(database) {
  const { classes, classMembers, classReports, teacherHiddenIds } = database;
  const createNotFoundReply = () =>
    createErrorReply(404, 'not_found', "We couldn't find that.");

  const withClass = handler => request => {
    const schoolClass = database.findClass(request.params.id);
    return schoolClass ? handler(schoolClass, request) : createNotFoundReply();
  };

  const withMember = handler => request => {
    const member = database
      .listClassMembers(request.params.id)
      .find(({ student }) => student.id === request.params.userId);
    return member ? handler(member, request) : createNotFoundReply();
  };

  const setHidden =
    isHidden =>
    ({ params }) => {
      const targetId = params.designId ?? params.mazeId ?? params.commentId;
      teacherHiddenIds[isHidden ? 'add' : 'delete'](targetId);
      return NO_CONTENT_REPLY;
    };

  return {
    'GET /classes': () => ({ body: { classes } }),
    'POST /classes': ({ body }) => ({
      status: 201,
      body:
        database.classes.find(({ id }) => id === body.id) ??
        database.addClass(body),
    }),
    'GET /classes/{id}': withClass(schoolClass => ({ body: schoolClass })),
    'PATCH /classes/{id}': withClass((schoolClass, { body }) => {
      const isJoiningOpen = body.isArchived ? false : body.isJoiningOpen;
      const joiningFields =
        isJoiningOpen === undefined ? {} : createJoiningFields(isJoiningOpen);
      return { body: Object.assign(schoolClass, body, joiningFields) };
    }),
    'POST /classes/{id}/join-code': withClass(schoolClass => ({
      body: Object.assign(schoolClass, createJoiningFields(true), {
        joinCode: 'B3N8WZ',
      }),
    })),

    'PATCH /classes/{id}/students/{userId}': withMember((member, { body }) => {
      const { student, status, label, joinedAt } = Object.assign(member, body);
      database.recountClass(member.classId);
      return { body: { userId: student.id, status, label, joinedAt } };
    }),
    'DELETE /classes/{id}/students/{userId}': withMember(member => {
      classMembers.splice(classMembers.indexOf(member), 1);
      database.recountClass(member.classId);
      return NO_CONTENT_REPLY;
    }),
    'POST /classes/{id}/students/{userId}/pictures': withMember(member => {
      member.pictureIds = FAKE_RESET_PICTURE_IDS;
      return { body: { pictureIds: member.pictureIds } };
    }),
    'DELETE /classes/{id}/students/{userId}/login-delay': withMember(member => {
      member.loginDelayedUntil = null;
      return NO_CONTENT_REPLY;
    }),
    'GET /classes/{id}/sign-in-cards': withClass(({ id }) => ({
      body: {
        cards: database
          .listClassMembers(id)
          .filter(({ loginCode }) => loginCode)
          .map(({ student, label, loginCode, pictureIds }) => ({
            student,
            label,
            loginCode,
            pictureIds,
          })),
      },
    })),

    'PUT /classes/{id}/hidden-designs/{designId}': setHidden(true),
    'DELETE /classes/{id}/hidden-designs/{designId}': setHidden(false),
    'PUT /classes/{id}/hidden-mazes/{mazeId}': setHidden(true),
    'DELETE /classes/{id}/hidden-mazes/{mazeId}': setHidden(false),
    'PUT /classes/{id}/hidden-comments/{commentId}': setHidden(true),
    'DELETE /classes/{id}/hidden-comments/{commentId}': setHidden(false),

    'GET /classes/{id}/reports': () => ({
      body: {
        reports: classReports.map(report => ({
          ...report,
          isHidden: teacherHiddenIds.has(report.targetId),
        })),
        nextCursor: null,
        unseenCount: classReports.filter(({ isSeen }) => !isSeen).length,
      },
    }),
    'PUT /classes/{id}/seen-reports/{reportId}': ({ params }) => {
      classReports.find(({ id }) => id === params.reportId).isSeen = true;
      return NO_CONTENT_REPLY;
    },
  };
}

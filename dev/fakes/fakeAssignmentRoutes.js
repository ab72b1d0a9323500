import { randomUUID } from 'node:crypto';

import { getLocalDate } from '../../src/config/localDate';
import { createFakeChallenge, createFakeSubmission } from './challengeFixtures';
import { createErrorReply } from './createErrorReply';

const ASSIGNMENT_PATH = '/classes/{id}/assignments/{assignmentId}';

/** A row of an assignment's `students`. The status `submitted` comes with a starred submission. */
export function createFakeStudentProgress(fields = {}) {
  const {
    userId = randomUUID(),
    displayName = 'Brave Otter',
    ...others
  } = fields;
  const challenge = createFakeChallenge();
  const { results, hasStar, reflection, submittedAt } =
    createFakeSubmission(challenge);
  const submission = {
    submittedAt,
    isLate: false,
    isBeforeJoining: false,
    hasStar,
    criteria: challenge.criteria,
    results,
    reflection,
    design: null,
    ...fields.submission,
  };
  return {
    userId,
    maker: {
      id: userId,
      displayName,
      defaultHeroIndex: 0,
      hero: null,
      level: 1,
    },
    label: '',
    status: 'not_started',
    feedback: null,
    ...others,
    submission: fields.status === 'submitted' ? submission : null,
  };
}

/** The teacher's side of assignments. A student's is a challenge with an `assignment`. */
export function createFakeAssignmentTables() {
  const tables = {
    /** The first template is today's. */
    lessonTemplates: [],
    lessonUnits: [],
    assignments: new Map(),

    addLessonTemplate(fields) {
      const template = createFakeChallenge({ slug: randomUUID(), ...fields });
      for (const name of ['date', 'submission', 'assignment']) {
        delete template[name];
      }
      tables.lessonTemplates.push(template);
      return template;
    },
    addLessonUnit(templates, fields) {
      const unit = {
        id: 'standing-up',
        title: 'Standing up',
        ages: '7 to 9',
        summary: 'Make things that do not topple.',
        printNotes: 'Print the last design.',
        lessons: templates.map(({ slug }) => ({ slug, focus: 'Wide bases.' })),
        ...fields,
      };
      tables.lessonUnits.push(unit);
      return unit;
    },
    /** `fields.students` are results of `createFakeStudentProgress`. */
    addAssignment(classId, fields = {}) {
      const assignment = {
        id: randomUUID(),
        classId,
        challengeId: randomUUID(),
        template: fields.template ?? tables.addLessonTemplate(),
        dueDate: getLocalDate(),
        unit: null,
        students: [],
        ...fields,
      };
      tables.assignments.set(assignment.id, assignment);
      return assignment;
    },
  };
  return tables;
}

function presentAssignment(assignment) {
  const { id, challengeId, template, dueDate, unit, students } = assignment;
  const { slug, title, illustrationPath } = template;
  const countStudents = status =>
    students.filter(student => student.status === status).length;
  return {
    id,
    challengeId,
    template: { id: template.id, slug, title, illustrationPath },
    dueDate,
    unit,
    studentCount: students.length,
    submittedCount: countStudents('submitted'),
    lateCount: countStudents('late'),
  };
}

const createDetailReply = assignment => ({
  body: {
    assignment: presentAssignment(assignment),
    students: assignment.students,
  },
});

export function createFakeAssignmentRoutes(database) {
  const findTemplate = (field, value) =>
    database.lessonTemplates.find(template => template[field] === value);
  const createListReply = classId => ({
    body: {
      assignments: [...database.assignments.values()]
        .filter(assignment => assignment.classId === classId)
        .sort((first, second) => first.dueDate.localeCompare(second.dueDate))
        .map(presentAssignment),
    },
  });
  const withAssignment = handleRequest => request => {
    const assignment = database.assignments.get(request.params.assignmentId);
    return assignment
      ? handleRequest(assignment, request)
      : createErrorReply(404, 'not_found');
  };

  return {
    'GET /lesson-library': () => ({
      body: {
        todayTemplateId: (
          database.lessonTemplates[0] ?? database.addLessonTemplate()
        ).id,
        templates: database.lessonTemplates,
        units: database.lessonUnits,
      },
    }),

    'GET /classes/{id}/assignments': ({ params }) => createListReply(params.id),

    [`GET ${ASSIGNMENT_PATH}`]: withAssignment(createDetailReply),

    [`PUT ${ASSIGNMENT_PATH}`]: ({ params, body }) =>
      createDetailReply(
        database.addAssignment(params.id, {
          id: params.assignmentId,
          template: findTemplate('id', body.templateId),
          dueDate: body.dueDate,
        }),
      ),

    [`PATCH ${ASSIGNMENT_PATH}`]: withAssignment((assignment, { body }) =>
      createDetailReply(Object.assign(assignment, body)),
    ),

    [`DELETE ${ASSIGNMENT_PATH}`]: withAssignment(({ id }) => {
      database.assignments.delete(id);
      return { status: 204 };
    }),

    [`PUT ${ASSIGNMENT_PATH}/feedback/{userId}`]: withAssignment(
      ({ students }, { params, body }) => {
        const student = students.find(({ userId }) => userId === params.userId);
        student.feedback = { ...body, sentAt: new Date().toISOString() };
        return { body: student.feedback };
      },
    ),

    'PUT /classes/{id}/units/{unitId}': ({ params, body }) => {
      const { id, title, lessons } = database.lessonUnits.find(
        unit => unit.id === params.unitId,
      );
      lessons.forEach(({ slug }, index) =>
        database.addAssignment(params.id, {
          template: findTemplate('slug', slug),
          dueDate: body.firstDueDate,
          unit: { id, title, lessonNumber: index + 1 },
        }),
      );
      return createListReply(params.id);
    },
  };
}

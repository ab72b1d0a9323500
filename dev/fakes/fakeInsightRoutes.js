export const FAKE_STUDENT_CSV = Buffer.from(
  '\uFEFF"Label","Level"\r\n"Zoë",1\r\n',
);

export function createFakeInsightTables() {
  return {
    /** The reply for every class. */
    insights: {
      studentCount: 0,
      weeks: [
        { startDate: '2030-06-10', activeStudentCount: 0, submissionCount: 0 },
      ],
      assignments: [],
      coverage: [],
      studentsNeedingHelp: [],
    },
  };
}

export function createFakeInsightRoutes(database) {
  return {
    'GET /classes/{id}/insights': () => ({ body: database.insights }),
    'GET /classes/{id}/student-table': () => ({
      body: FAKE_STUDENT_CSV,
      contentType: 'text/csv',
    }),
  };
}

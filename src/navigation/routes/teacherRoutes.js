/** The teacher's classes and students. */
export const TEACHER_ROUTES = [];

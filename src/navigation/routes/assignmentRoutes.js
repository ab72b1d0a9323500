/** The teacher's assignments and lesson plans. */
export const ASSIGNMENT_ROUTES = [];

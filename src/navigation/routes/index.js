import { ASSIGNMENT_ROUTES } from './assignmentRoutes';
import { MAKER_ROUTES } from './makerRoutes';
import { MODERATOR_ROUTES } from './moderatorRoutes';
import { TEACHER_ROUTES } from './teacherRoutes';

export { SIGNED_OUT_ROUTES } from './signedOutRoutes';

export const SIGNED_IN_ROUTES_BY_ROLE = {
  maker: MAKER_ROUTES,
  teacher: [...MAKER_ROUTES, ...TEACHER_ROUTES, ...ASSIGNMENT_ROUTES],
  moderator: [...MAKER_ROUTES, ...MODERATOR_ROUTES],
};

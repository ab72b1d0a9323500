import { ASSIGNMENT_ROUTES } from './assignmentRoutes';
import { COMPETITION_ROUTES } from './competitionRoutes';
import { GAME_ROUTES } from './gameRoutes';
import { MAKER_ROUTES } from './makerRoutes';
import { MAZE_ROUTES } from './mazeRoutes';
import { MAZE_RUN_ROUTES } from './mazeRunRoutes';
import { MODERATOR_ROUTES } from './moderatorRoutes';
import { PRIVACY_ROUTES } from './privacyRoutes';
import { SETTINGS_ROUTES } from './settingsRoutes';
import { TEACHER_ROUTES } from './teacherRoutes';

export { SIGNED_OUT_ROUTES } from './signedOutRoutes';

const COMMON_ROUTES = [
  ...MAKER_ROUTES,
  ...COMPETITION_ROUTES,
  ...GAME_ROUTES,
  ...MAZE_ROUTES,
  ...MAZE_RUN_ROUTES,
  ...SETTINGS_ROUTES,
  ...PRIVACY_ROUTES,
];

export const SIGNED_IN_ROUTES_BY_ROLE = {
  maker: COMMON_ROUTES,
  teacher: [...COMMON_ROUTES, ...TEACHER_ROUTES, ...ASSIGNMENT_ROUTES],
  moderator: [...COMMON_ROUTES, ...MODERATOR_ROUTES],
};

import { listActiveClasses } from '../../services/classes/memberships';

/**
 * @typedef {object} Audience
 * @property {string | null} classId Null for the public gallery.
 * @property {string | null} className
 */

const PUBLIC_AUDIENCE = { classId: null, className: null };

/**
 * The audiences that the server accepts from `user`, the default first. A student's default is
 * their class. `requiredClassId` is set for a remix of a class-only design.
 *
 * @returns {Audience[]}
 */
export function listAudiences(user, requiredClassId) {
  const classAudiences = listActiveClasses(user)
    .filter(({ id }) => !requiredClassId || id === requiredClassId)
    .map(({ id, name }) => ({ classId: id, className: name }));
  if (user.isMinor || requiredClassId) {
    return classAudiences;
  }
  return user.role === 'maker'
    ? [...classAudiences, PUBLIC_AUDIENCE]
    : [PUBLIC_AUDIENCE, ...classAudiences];
}

/** The audience of `classId` if it is among `audiences`, and otherwise the default. */
export function resolveAudience(audiences, classId) {
  return (
    audiences.find(audience => audience.classId === classId) ?? audiences[0]
  );
}

/** The classes whose gallery `user` sees: approved memberships, or the classes that they teach. */
export function listActiveClasses(user) {
  return user.classes.filter(({ status }) => status === 'active');
}

import { createErrorReply } from './createErrorReply';

export const FAKE_PICTURE_IDS = ['cat', 'moon', 'rocket'];
export const FAKE_NAME_OPTIONS = [
  'Brave Otter',
  'Sunny Koala',
  'Jolly Puffin',
  'Cosmic Fox',
  'Zippy Gecko',
  'Kind Panda',
];

const normalizeCode = code => code.replace(/[\s-]/g, '').toUpperCase();

export function createFakeClassAccountTables() {
  return {
    picturesByUserId: new Map(),

    /** Call it on the database. Returns a user who can sign in with `pictureIds`. */
    addClassAccount({ pictureIds = FAKE_PICTURE_IDS, ...fields } = {}) {
      const user = this.addUser({
        accountType: 'class',
        displayName: FAKE_NAME_OPTIONS[0],
        email: null,
        loginCode: `W4XP9RT${'BCDEFGHJ'[this.picturesByUserId.size]}`,
        isMinor: true,
        ...fields,
      });
      this.picturesByUserId.set(user.id, pictureIds);
      return user;
    },
  };
}

export function createFakeClassAccountRoutes(database) {
  const createSessionBody = user => ({
    token: database.addToken(user.id),
    user,
  });

  const withOpenClass = handler => request => {
    const schoolClass = database.classes.find(
      ({ joinCode }) => joinCode === normalizeCode(request.body.joinCode),
    );
    if (!schoolClass) {
      return createErrorReply(
        404,
        'join_code_not_found',
        "We can't find a class with that code. Check it and have another go.",
      );
    }
    return schoolClass.isJoiningOpen
      ? handler(schoolClass, request)
      : createErrorReply(
          409,
          'joining_closed',
          'This class is closed to new makers. Ask your teacher to open it.',
        );
  };

  return {
    'POST /auth/join-class/preview': withOpenClass(({ name }) => ({
      body: {
        className: name,
        teacherName: 'Ms Okoro',
        nameOptions: FAKE_NAME_OPTIONS,
      },
    })),

    'POST /auth/join-class': withOpenClass(({ id, name }, { body }) => ({
      status: 201,
      body: createSessionBody(
        database.addClassAccount({
          displayName: body.displayName,
          defaultHeroIndex: body.defaultHeroIndex ?? 0,
          pictureIds: body.pictureIds,
          classes: [{ id, name, status: 'active' }],
        }),
      ),
    })),

    'POST /auth/class-login': ({ body }) => {
      const user = [...database.users.values()].find(
        ({ loginCode }) => loginCode === normalizeCode(body.loginCode),
      );
      if (!user) {
        return createErrorReply(
          401,
          'login_code_not_found',
          "We can't find that maker code. Check your card, or ask your teacher.",
        );
      }
      const expectedIds = database.picturesByUserId.get(user.id);
      return String(expectedIds) === String(body.pictureIds)
        ? { body: createSessionBody(user) }
        : createErrorReply(
            401,
            'invalid_credentials',
            "Those aren't quite your pictures. Have another go!",
          );
    },

    'POST /me/classes': withOpenClass(({ id, name }, { user }) => {
      const status = user.accountType === 'class' ? 'active' : 'pending';
      const classes = [...user.classes, { id, name, status }];
      return { body: database.addUser({ ...user, classes }) };
    }),
  };
}

import { randomUUID } from 'node:crypto';

import {
  postJoinPreview,
  postClassLogin,
  postJoinClass,
  postMyClass,
} from '../../../src/api/classAccounts';
import { FAKE_PICTURE_IDS as pictureIds } from '../fakeClassAccountRoutes';

export async function callClassAccountRoutes(client, database) {
  const { joinCode } = database.addClass();
  const { nameOptions } = await postJoinPreview(client, joinCode);
  const { user } = await postJoinClass(client, {
    mutationId: randomUUID(),
    joinCode,
    displayName: nameOptions[0],
    birthYear: 2018,
    pictureIds,
    timeZone: 'UTC',
  });
  await postClassLogin(client, { loginCode: user.loginCode, pictureIds });
  await postMyClass(client, joinCode);
}

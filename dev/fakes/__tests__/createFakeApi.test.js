import Ajv from 'ajv';
import addFormats from 'ajv-formats';

import openApi from '../../../server/openapi.json';
import { postLogin, postLogout, postSignUp } from '../../../src/api/auth';
import { fetchChallenge, fetchChallenges } from '../../../src/api/challenges';
import { createApiClient } from '../../../src/api/client';
import {
  fetchGalleryPage,
  fetchMaker,
  sendLike,
} from '../../../src/api/gallery';
import { fetchMe, patchMe } from '../../../src/api/me';
import { downloadImage } from '../../../src/api/media';
import {
  fetchModerationQueue,
  fetchModerationSummary,
  postDecision,
} from '../../../src/api/moderation';
import {
  fetchNotifications,
  fetchUnreadCount,
  postNotificationsRead,
} from '../../../src/api/notifications';
import {
  fetchBadges,
  fetchSubmissions,
  fetchXpHistory,
} from '../../../src/api/progress';
import { fetchTagSuggestions } from '../../../src/api/sharing';
import { callClassRoutes } from './callClassRoutes';
import { callClassAccountRoutes } from './callClassAccountRoutes';
import { callAssignmentRoutes } from './callAssignmentRoutes';
import { callDashboardRoutes } from './callDashboardRoutes';
import { callInsightRoutes } from './callInsightRoutes';
import { callSettingsRoutes } from './callSettingsRoutes';
import { callHeroRoutes } from './callHeroRoutes';
import { callPasswordResetRoutes } from './callPasswordResetRoutes';
import { callPrivacyRoutes } from './callPrivacyRoutes';
import { callMazeRoutes } from './callMazeRoutes';
import { callFriendRoutes } from './callFriendRoutes';
import { callAdminRoutes } from './callAdminRoutes';
import { callCompetitionRoutes } from './callCompetitionRoutes';
import { callSharedDesignRoutes } from './callSharedDesignRoutes';
import { createFakeApi } from '../createFakeApi';
import { createPng } from '../createPng';
import { createTestDevice } from '../createTestDevice';

const HTTP_METHODS = ['get', 'put', 'post', 'patch', 'delete'];
const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
const fakeApi = createFakeApi();

function getOperation(name) {
  const [method, path] = name.split(' ');
  return openApi.paths[path][method.toLowerCase()];
}

function listErrors(schema, value) {
  ajv.validate({ ...schema, components: openApi.components }, value);
  return ajv.errors ?? [];
}

function getQuerySchema({ parameters = [] }) {
  const query = parameters.filter(parameter => parameter.in === 'query');
  return {
    properties: Object.fromEntries(
      query.map(({ name, schema }) => [name, schema]),
    ),
    required: query.filter(({ required }) => required).map(({ name }) => name),
    additionalProperties: false,
  };
}

// Drives every route through the app's own API modules and services.
beforeAll(async () => {
  const credentials = { email: 'robin@example.com', password: 'correct horse' };
  const anonymousClient = createApiClient({ platform: fakeApi });
  await anonymousClient.get('/health');
  const profile = {
    displayName: 'Robin',
    birthYear: 1990,
    role: 'maker',
    timeZone: 'UTC',
  };
  await postSignUp(anonymousClient, { ...credentials, ...profile });
  const { token, user } = await postLogin(anonymousClient, credentials);
  const client = createApiClient({ platform: fakeApi, getToken: () => token });
  await patchMe(client, { defaultHeroIndex: 2 });
  await patchMe(client, { timeZone: 'Pacific/Auckland', celebratedLevel: 1 });
  await fetchMe(client);
  fakeApi.database.addChallenge({ date: '2027-01-04' });
  const { today } = await fetchChallenges(client, '2027-01-05');
  await downloadImage(client, today.illustrationPath);

  const options = { userId: user.id, token, httpAdapter: fakeApi.httpAdapter };
  const devices = [createTestDevice(options), createTestDevice(options)];
  await devices[0].start();
  await devices[0].library.deleteDesign(await devices[0].createDesign(1));
  await devices[0].library.saveThumbnail(
    await devices[0].createDesign(2),
    1,
    createPng(),
  );
  await devices[0].submitDesign(
    today,
    await devices[0].createDesign(3, 'Bookend', today.id),
  );
  const sharedId = await devices[0].createDesign(4);
  await devices[0].publishDesign(
    sharedId,
    { tags: ['space'] },
    { angleId: 'top', pngBytes: createPng() },
  );
  await devices[0].hideDesign(sharedId);
  await devices[0].services.shareActions.unhideDesign(sharedId);
  await devices[0].services.createRemix(sharedId);
  await fetchTagSuggestions(client, 'sp');
  await devices[0].synchronize();
  await devices[1].start();
  devices.forEach(device => device.stop());

  fakeApi.database.addXpEntry(user.id);
  await fetchChallenge(client, today.id);
  await fetchSubmissions(client, null);
  await fetchXpHistory(client, null);
  await fetchBadges(client);

  const likedCard = fakeApi.database.addCard();
  await fetchGalleryPage(client, { tab: 'new', q: 'moon', tag: 'space' }, null);
  await fetchMaker(client, likedCard.author.id);
  await sendLike(client, likedCard.id, true);
  await sendLike(client, likedCard.id, false);

  const notification = fakeApi.database.addNotification();
  await fetchNotifications(client, null);
  await fetchUnreadCount(client);
  await postNotificationsRead(client, [notification.id]);
  const { targetType, targetId, reportId } = fakeApi.database.addQueueItem();
  await fetchModerationSummary(client);
  await fetchModerationQueue(client, null);
  await postDecision(client, {
    targetType,
    targetId,
    reportId,
    action: 'dismiss',
  });

  await callSharedDesignRoutes(client, fakeApi.database);
  await callCompetitionRoutes(client, fakeApi.database);
  await callAdminRoutes(client, fakeApi.database);
  await callFriendRoutes(client, fakeApi.database);
  await callMazeRoutes(client, fakeApi.database);
  await callPasswordResetRoutes(client, fakeApi.database);
  await callPrivacyRoutes(client, fakeApi.database);
  await callSettingsRoutes(client);
  await callHeroRoutes(client, fakeApi.database);
  await callInsightRoutes(client, fakeApi.database);
  await callDashboardRoutes(client, fakeApi.database);
  await callAssignmentRoutes(client, fakeApi.database);
  await callClassAccountRoutes(client, fakeApi.database);
  await callClassRoutes(client, fakeApi.database);

  await postLogout(client);
  await expect(fetchMe(client)).rejects.toMatchObject({ status: 401 });
});

test('has exactly the operations of openapi.json', () => {
  const expectedOperations = Object.entries(openApi.paths).flatMap(
    ([path, item]) =>
      HTTP_METHODS.filter(method => item[method]).map(
        method => `${method.toUpperCase()} ${path}`,
      ),
  );
  expect([...fakeApi.operations].sort()).toEqual(expectedOperations.sort());
});

test.each(fakeApi.operations)(
  '%s matches openapi.json in both directions',
  name => {
    const operation = getOperation(name);
    const requests = fakeApi.listRequests(name);
    expect(requests).not.toEqual([]);

    for (const { query, body, reply } of requests) {
      const sentQuery = Object.entries(query).filter(
        ([, value]) => value !== null,
      );
      expect(
        listErrors(getQuerySchema(operation), Object.fromEntries(sentQuery)),
      ).toEqual([]);

      const requestSchema =
        operation.requestBody?.content['application/json']?.schema;
      expect(listErrors(requestSchema, body)).toEqual([]);

      const { content } = operation.responses[reply.status ?? 200];
      const contentType = reply.contentType ?? 'application/json';
      expect(Boolean(content?.[contentType])).toBe(reply.body !== undefined);
      if (content && !Buffer.isBuffer(reply.body)) {
        expect(listErrors(content[contentType].schema, reply.body)).toEqual([]);
      }
    }
  },
);

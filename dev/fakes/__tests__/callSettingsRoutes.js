import * as settingsApi from '../../../src/api/settings';

export async function callSettingsRoutes(client) {
  await settingsApi.putDisplayName(client, 'Wren');
  await settingsApi.putPassword(client, {
    currentPassword: 'old-password',
    newPassword: 'new-password',
  });
  await settingsApi.putEmail(client, {
    email: 'wren@example.com',
    password: 'new-password',
    pictureIds: ['cat', 'moon', 'rocket'],
  });
  await settingsApi.fetchContact(client);
  await settingsApi.putPushToken(client, 'a-device-push-token');
  await settingsApi.deletePushToken(client);
}

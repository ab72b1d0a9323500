import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BlockedMakersScreen } from '..';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { createFakeMaker } from '../../../../dev/fakes/fakeGalleryRoutes';
import { createErrorReply } from '../../../../dev/fakes/fakeRoutes';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { showToast } from '../../../components/toast';

jest.mock('../../../components/toast');
// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

const findUnblockButton = () =>
  screen.findByRole('button', { name: 'Unblock Sunny Fox' });

function renderBlockedMakers() {
  const fakeApi = createFakeApi();
  fakeApi.database.blockedMakers.push(createFakeMaker());
  return renderWithNavigation({
    screens: { BlockedMakers: BlockedMakersScreen },
    fakeApi,
  });
}

test('unblocking the last maker shows the empty state', async () => {
  const { fakeApi } = await renderBlockedMakers();

  fireEvent.press(await findUnblockButton());

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  expect(fakeApi.database.blockedMakers).toEqual([]);
});

test('a failed unblock is reported and keeps the row', async () => {
  const { fakeApi } = await renderBlockedMakers();
  fakeApi.override('DELETE /makers/{id}/block', () =>
    createErrorReply(429, 'rate_limited', 'Please wait.'),
  );

  fireEvent.press(await findUnblockButton());

  await waitFor(() =>
    expect(showToast).toHaveBeenCalledWith({
      type: 'error',
      message: 'Please wait.',
    }),
  );
  await waitFor(async () => expect(await findUnblockButton()).toBeEnabled());
});

test('offline, unblocking is disabled', async () => {
  const { platform } = await renderBlockedMakers();
  await findUnblockButton();

  act(() => platform.setReachable(false));

  await screen.findByText(/when you are online/);
  expect(await findUnblockButton()).toBeDisabled();
});

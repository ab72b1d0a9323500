import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeSocketServer } from '../../../../dev/fakes/createFakeSocketServer';
import { createMemoryPlatform } from '../../../../dev/fakes/createMemoryPlatform';
import { renderWithProviders } from '../../../../dev/fakes/renderWithProviders';
import { useDesignSubscription } from '../../../hooks/useDesignSubscription';
import { useSession } from '../../../hooks/useSession';

let session;

function Subscriber({ designId }) {
  session = useSession();
  useDesignSubscription(designId);
  return null;
}

async function renderSubscriber() {
  const { createSocket, sockets } = createFakeSocketServer();
  const result = await renderWithProviders(<Subscriber designId="first" />, {
    platform: createMemoryPlatform({ createSocket }),
  });
  expect(sockets).toMatchObject([{ connected: true }]);
  return { ...result, socket: sockets[0] };
}

test("connects with the user's token", async () => {
  const { socket, fakeApi, user } = await renderSubscriber();
  expect(fakeApi.database.userIdsByToken.get(socket.token)).toBe(user.id);
});

test('the subscription follows designId', async () => {
  const { socket, rerender } = await renderSubscriber();
  expect([...socket.designIds]).toEqual(['first']);
  rerender(<Subscriber designId="second" />);
  expect([...socket.designIds]).toEqual(['second']);
});

test('sign-out closes the socket', async () => {
  const { socket } = await renderSubscriber();
  await act(() => session.signOut());
  expect(socket.connected).toBe(false);
});

test('a 401 closes the socket', async () => {
  const { socket, fakeApi, getServices } = await renderSubscriber();
  fakeApi.database.userIdsByToken.clear();
  await act(() => getServices().synchronize());
  await waitFor(() => expect(socket.connected).toBe(false));
});

test.each([
  ['inactive', true],
  ['background', false],
])('in app state %s, connected is %s', async (appState, expected) => {
  const { socket } = await renderSubscriber();
  const [, listener] = AppState.addEventListener.mock.calls.at(-1);
  act(() => listener(appState));
  expect(socket.connected).toBe(expected);
  await act(async () => listener('active'));
});

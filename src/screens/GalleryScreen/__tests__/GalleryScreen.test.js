import '@shopify/flash-list/jestSetup';
import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { createPng } from '../../../../dev/fakes/createPng';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';
import { GalleryScreen } from '..';

const LIST = 'GET /gallery';
const createServerFailure = () => createErrorReply(500, 'failure', 'Failed.');

let fakeApi;
let queryClient;

function QueryClientProbe() {
  queryClient = useQueryClient();
  return null;
}

// FlashList finishes loading in an animation frame.
const waitForFrame = () =>
  act(() => new Promise(resolve => requestAnimationFrame(resolve)));

async function renderGallery(options) {
  const result = await renderWithNavigation({
    screens: { Gallery: GalleryScreen },
    overlay: <QueryClientProbe />,
    fakeApi,
    ...options,
  });
  await waitForFrame();
  return result;
}

async function pressRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForFrame();
}

function addCards(count) {
  for (let number = 1; number <= count; number += 1) {
    fakeApi.database.addCard({ title: `Model ${number}` });
  }
}

const getListProps = () => screen.UNSAFE_getByType(FlashList).props;
const listTitles = () => getListProps().data.map(card => card.title);
const getLastQuery = () => fakeApi.listRequests(LIST).at(-1).query;
const queryPill = () => screen.queryByRole('button', { name: 'New designs' });
const reachListEnd = () => act(async () => getListProps().onEndReached?.());
const invalidateAll = () => act(() => queryClient.invalidateQueries());
const scrollTo = y =>
  act(async () =>
    getListProps().onScroll({ nativeEvent: { contentOffset: { y } } }),
  );

beforeEach(() => {
  fakeApi = createFakeApi();
});

test('a card opens its design', async () => {
  const card = fakeApi.database.addCard();
  const { navigation } = await renderGallery();
  await pressRole('button', 'Open Moon rocket by Sunny Fox');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SharedDesign',
    params: { designId: card.id },
  });
});

test('typing sends one search of every design, and clearing it restores the tab', async () => {
  await renderGallery();
  await pressRole('tab', 'Popular');
  const field = screen.getByLabelText('Search titles and tags');
  for (const searchText of ['#', '#ca', ' #Café ']) {
    fireEvent.changeText(field, searchText);
  }
  await screen.findByText('Nothing found');
  expect(
    fakeApi.listRequests(LIST).filter(({ query }) => query.q),
  ).toMatchObject([{ query: { tab: 'new', q: 'Café' } }]);
  await pressRole('button', 'Show everything');
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(
    'Popular',
  );
});

test('the module and tag pills filter the list', async () => {
  fakeApi.database.suggestedTags = ['space'];
  await renderGallery();
  await pressRole('checkbox', 'Only Blocker designs');
  await pressRole('checkbox', '#space');
  expect(getLastQuery()).toMatchObject({ module: 'blocker', tag: 'space' });
});

test('a tag from another screen applies again after it was removed', async () => {
  const { navigation } = await renderGallery();
  for (let visitCount = 0; visitCount < 2; visitCount += 1) {
    await act(async () => navigation.navigate('Gallery', { tag: 'castle' }));
    expect(getLastQuery()).toMatchObject({ tab: 'new', tag: 'castle' });
    await pressRole('checkbox', '#castle');
    expect(screen.queryByRole('checkbox', { name: '#castle' })).toBeNull();
  }
});

test('a list at its top shows a new design at once', async () => {
  addCards(1);
  await renderGallery();
  fakeApi.database.addCard({ title: 'Fresh' });
  await invalidateAll();
  expect(listTitles()).toEqual(['Fresh', 'Model 1']);
  expect(queryPill()).toBeNull();
});

test('a scrolled list refetches one page and holds new designs behind the pill', async () => {
  addCards(60);
  await renderGallery();
  await scrollTo(3000);
  await reachListEnd();
  await reachListEnd();
  const shownTitles = listTitles();
  expect(shownTitles).toHaveLength(60);

  fakeApi.database.addCard({ title: 'Fresh' });
  fakeApi.requests.length = 0;
  await invalidateAll();
  expect(fakeApi.listRequests(LIST)).toHaveLength(1);
  expect(listTitles()).toEqual(shownTitles);

  await pressRole('button', 'New designs');
  expect(listTitles()[0]).toBe('Fresh');
  expect(queryPill()).toBeNull();
});

test('a failed next page keeps the cards and waits for a retry', async () => {
  addCards(30);
  const removeOverride = fakeApi.override(LIST, ({ query }, runRoute) =>
    query.cursor ? createServerFailure() : runRoute(),
  );
  await renderGallery();
  await reachListEnd();
  removeOverride();
  await reachListEnd();
  expect(listTitles()).toHaveLength(24);
  await pressRole('button', 'Try again');
  expect(listTitles()).toHaveLength(30);
});

test('a failed first page can be retried', async () => {
  addCards(1);
  const removeOverride = fakeApi.override(LIST, () =>
    createErrorReply(422, 'invalid', 'No.'),
  );
  await renderGallery();
  removeOverride();
  await pressRole('button', 'Try again');
  expect(listTitles()).toEqual(['Model 1']);
});

test('an empty Gallery leads to the Workshop', async () => {
  const { navigation } = await renderGallery();
  await pressRole('button', 'See new designs');
  await pressRole('button', 'Go to Workshop');
  expect(navigation.getCurrentRoute().name).toBe('Workshop');
});

test("a refused like is rolled back with the server's message", async () => {
  const showToast = jest.spyOn(Toast, 'show');
  fakeApi.database.addCard({ likeCount: 2 });
  fakeApi.overrideOnce('PUT /gallery/{id}/like', () =>
    createErrorReply(429, 'rate_limited', 'Slow down a little.'),
  );
  await renderGallery();
  await pressRole('button', 'Like Moon rocket, 2 likes');
  expect(showToast).toHaveBeenCalledWith(
    expect.objectContaining({ text1: 'Slow down a little.' }),
  );
  await pressRole('button', 'Like Moon rocket, 2 likes');
  expect(
    screen.getByRole('button', { name: 'Unlike Moon rocket, 3 likes' }),
  ).toBeEnabled();
});

test('an offline start shows Featured with thumbnails, although it was never opened', async () => {
  const key = fakeApi.database.addMedia(createPng(), 'image/png');
  fakeApi.database.addCard({ thumbnailPath: `/media/${key}` });
  const { platform, unmount } = await renderGallery({ screens: {} });
  await waitFor(() =>
    expect(fakeApi.listRequests('GET /media/{key}')).toHaveLength(1),
  );
  unmount();

  fakeApi.isOffline = true;
  await renderGallery({ platform, user: null });
  expect(screen.getByText(/^Offline · Likes/)).toBeOnTheScreen();
  expect(
    screen.getByTestId('gallery-thumbnail', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Like / })).toBeDisabled();
});

describe('the Class tab', () => {
  const STUDENT = {
    accountType: 'class',
    isMinor: true,
    classes: [{ id: 'otters', name: 'Otters', status: 'active' }],
  };

  async function joinThroughSheet(user) {
    const { joinCode } = fakeApi.database.addClass({ name: 'Foxes' });
    await renderGallery({ user });
    await pressRole('tab', 'Class');
    await pressRole('button', 'Join a class');
    fireEvent.changeText(screen.getByLabelText('Class code'), joinCode);
    await pressRole('button', 'Next');
    fireEvent.press(
      await screen.findByRole('button', { name: 'Join this class' }),
    );
  }

  test('an under-13 has Featured and Class only', async () => {
    await renderGallery({ user: STUDENT });
    expect(screen.getAllByRole('tab')).toEqual([
      screen.getByRole('tab', { name: 'Featured' }),
      screen.getByRole('tab', { name: 'Class' }),
    ]);
  });

  test('a search stays in it', async () => {
    await renderGallery({ user: STUDENT });
    await pressRole('tab', 'Class');
    fireEvent.changeText(
      screen.getByLabelText('Search titles and tags'),
      'boat',
    );

    await screen.findByText('Nothing found');
    expect(screen.getByRole('tab', { name: 'Class' })).toBeSelected();
  });

  test('a removed student joins another class at once', async () => {
    await joinThroughSheet({ ...STUDENT, classes: [] });
    expect(
      await screen.findByText('Nothing from your class yet'),
    ).toBeOnTheScreen();
  });

  test('an email account waits for the teacher', async () => {
    await joinThroughSheet({});
    expect(
      await screen.findByText('Your teacher will let you into Foxes soon.'),
    ).toBeOnTheScreen();
  });
});

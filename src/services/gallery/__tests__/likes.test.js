import { setImmediate } from 'node:timers/promises';

import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { galleryKeys } from '../../../api/gallery';
import { watchGallery } from '../../queries/watchGallery';
import { removeCachedCards } from '../cardCache';
import { toggleCardLike } from '../likes';
import { holdRequest, setUpGallery } from './setUpGallery';

const LIKE = 'PUT /gallery/{id}/like';
const UNLIKE = 'DELETE /gallery/{id}/like';
const LIKED = { isLiked: true, likeCount: 5 };
const NOT_LIKED = { isLiked: false, likeCount: 4 };

let gallery;
let fakeApi;
let serverCard;

const getCard = (tab = 'new') => gallery.getCards(tab)[0];
const toggleLike = () => toggleCardLike(gallery, getCard());

beforeEach(async () => {
  gallery = setUpGallery();
  fakeApi = gallery.fakeApi;
  serverCard = fakeApi.database.addCard(NOT_LIKED);
  await gallery.fetchList('new');
  await gallery.fetchList('popular');
});

afterEach(() => gallery.queryClient.clear());

test('a like is in every list and the detail before the server answers', async () => {
  const { queryClient, services } = gallery;
  const detailKey = galleryKeys.detail(services.userId, serverCard.id);
  queryClient.setQueryData(detailKey, { ...serverCard, tags: ['space'] });
  const sending = toggleLike();
  expect(getCard('new')).toMatchObject(LIKED);
  expect(getCard('popular')).toMatchObject(LIKED);
  expect(queryClient.getQueryData(detailKey)).toMatchObject(LIKED);
  await sending;
});

test("the server's count replaces the optimistic one", async () => {
  serverCard.likeCount = 9;
  await toggleLike();
  expect(getCard().likeCount).toBe(10);
});

test.each([
  [7, LIKED, 0],
  [8, NOT_LIKED, 1],
])(
  '%i rapid taps send only the final state',
  async (tapCount, expectedState, unlikeCount) => {
    await Promise.all(Array.from({ length: tapCount }, toggleLike));
    expect(getCard()).toMatchObject(expectedState);
    expect(serverCard).toMatchObject(expectedState);
    expect(fakeApi.listRequests(LIKE)).toHaveLength(1);
    expect(fakeApi.listRequests(UNLIKE)).toHaveLength(unlikeCount);
  },
);

test.each([false, true])(
  'a refetch during a like counts it once, with isHandledEarly=%s',
  async isHandledEarly => {
    const release = holdRequest(fakeApi, LIKE, { isHandledEarly });
    const sending = toggleLike();
    await setImmediate();
    await gallery.fetchList('new');
    expect(getCard()).toMatchObject(LIKED);
    release();
    await sending;
    expect(getCard()).toMatchObject(LIKED);
  },
);

test('a list reply that predates a like does not undo it', async () => {
  const release = holdRequest(fakeApi, 'GET /gallery', {
    isHandledEarly: true,
  });
  const fetching = gallery.fetchList('new');
  await setImmediate();
  await toggleLike();
  release();
  await fetching;
  expect(getCard()).toMatchObject(LIKED);
});

test('a list reply that predates a removal does not restore the card', async () => {
  const fetching = gallery.fetchList('new');
  removeCachedCards(gallery.queryClient, ({ id }) => id === serverCard.id);
  await fetching;
  expect(gallery.getCards('new')).toEqual([]);
});

test("a detail's count reaches the lists without undoing a newer like", async () => {
  const { queryClient, services } = gallery;
  const images = { pinImages() {}, prefetchImages() {} };
  const stopWatching = watchGallery({
    queryClient,
    services: { ...services, images, waitUntilIdle() {} },
  });
  let resolveDetail;
  queryClient.prefetchQuery({
    queryKey: galleryKeys.detail(services.userId, serverCard.id),
    queryFn: () => new Promise(resolve => (resolveDetail = resolve)),
  });
  await toggleLike();
  resolveDetail({ ...serverCard, isLiked: false, likeCount: 20 });
  await setImmediate();
  expect(getCard('popular')).toMatchObject({ isLiked: true, likeCount: 21 });
  stopWatching();
});

test('a refusal restores the last confirmed state', async () => {
  fakeApi.overrideOnce(UNLIKE, () => createErrorReply(429, 'slow', 'Wait.'));
  const sending = toggleLike();
  toggleLike();
  await expect(sending).rejects.toMatchObject({ userMessage: 'Wait.' });
  expect(getCard('popular')).toMatchObject(LIKED);
});

test('liking a design that has gone removes its card', async () => {
  fakeApi.database.removeCard(serverCard.id);
  await expect(toggleLike()).rejects.toMatchObject({ status: 404 });
  expect(gallery.getCards('popular')).toEqual([]);
});

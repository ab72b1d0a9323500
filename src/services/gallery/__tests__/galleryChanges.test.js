import { QueryObserver } from '@tanstack/react-query';

import { handleGalleryChange, MAX_REFETCH_JITTER_MS } from '../galleryChanges';
import { holdRequest, setUpGallery } from './setUpGallery';

let gallery;
let card;
let unsubscribe;

const listRequestedTabs = () =>
  gallery.fakeApi.listRequests('GET /gallery').map(({ query }) => query.tab);

beforeEach(async () => {
  jest.useFakeTimers();
  gallery = setUpGallery();
  card = gallery.fakeApi.database.addCard();
  await gallery.fetchList('popular');
  unsubscribe = new QueryObserver(
    gallery.queryClient,
    gallery.getListQuery('new'),
  ).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  gallery.fakeApi.requests.length = 0;
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test('a burst of events refetches the observed list once, after the jitter', async () => {
  for (let eventCount = 0; eventCount < 30; eventCount += 1) {
    handleGalleryChange(gallery.queryClient, null);
  }
  await jest.advanceTimersByTimeAsync(MAX_REFETCH_JITTER_MS);
  expect(listRequestedTabs()).toEqual(['new']);
  await jest.advanceTimersByTimeAsync(60000);
  expect(listRequestedTabs()).toEqual(['new']);
});

test('a minute of continuous events costs at most 12 requests and loses none', async () => {
  for (let eventCount = 0; eventCount < 600; eventCount += 1) {
    card = gallery.fakeApi.database.addCard();
    handleGalleryChange(gallery.queryClient, null);
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(10000);
  expect(listRequestedTabs().length).toBeLessThanOrEqual(12);
  expect(gallery.getCards('new')[0].id).toBe(card.id);
});

test('an event during a request is fetched after it', async () => {
  const release = holdRequest(gallery.fakeApi, 'GET /gallery', {
    isHandledEarly: true,
  });
  gallery.fetchList('new');
  await jest.advanceTimersByTimeAsync(0);
  gallery.fakeApi.database.addCard();
  handleGalleryChange(gallery.queryClient, null);
  await jest.advanceTimersByTimeAsync(5000);
  expect(listRequestedTabs()).toHaveLength(1);
  release();
  await jest.advanceTimersByTimeAsync(0);
  expect(gallery.getCards('new')).toHaveLength(2);
});

test('a removed design leaves every list before any request', () => {
  handleGalleryChange(gallery.queryClient, card.id);
  expect(gallery.getCards('new')).toEqual([]);
  expect(gallery.getCards('popular')).toEqual([]);
});

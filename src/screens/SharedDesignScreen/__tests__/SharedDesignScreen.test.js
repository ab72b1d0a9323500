import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { createFakeMaker } from '../../../../dev/fakes/fakeGalleryRoutes';
import { createErrorReply } from '../../../../dev/fakes/fakeRoutes';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import {
  createHole,
  createShape,
  createShaperScene,
} from '../../../../dev/modeling/sampleSolids';
import {
  findButton,
  queryButton,
  renderSharedDesign,
} from './renderSharedDesign';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

const UNAVAILABLE_TITLE = "This design isn't here any more";
const MODERATOR_DETAIL = { permissions: { canModerate: true } };

test('shows the size as width, depth and height, and the 3D view', async () => {
  await renderSharedDesign();

  expect(screen.getByText('17 × 15 × 16 mm')).toBeOnTheScreen();
  expect(await screen.findByTestId('design-viewer')).toBeOnTheScreen();
});

test.each([
  ['{"formatVersion":', "This design can't be shown in 3D."],
  ['{"formatVersion":99}', 'Update Shapeshore to see this design in 3D.'],
])('explains the scene %s and offers no retry', async (sceneText, message) => {
  await renderSharedDesign({ sceneText });

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(queryButton('Try again')).toBeNull();
});

test('keeps the thumbnail of a scene with too many holes to cut', async () => {
  const scene = createShaperScene([
    createShape('sphere', [0, 5, 0], [10, 10, 10]),
    ...Array.from({ length: 499 }, () =>
      createHole('sphere', [0, 5, 0], [10, 10, 10]),
    ),
  ]);
  await renderSharedDesign({ sceneText: JSON.stringify(scene) });

  expect(await screen.findByText(/too much detail/)).toBeOnTheScreen();
  expect(screen.queryByTestId('design-viewer')).toBeNull();
  expect(queryButton('Try again')).toBeNull();
});

test('retries a failed scene download', async () => {
  const fakeApi = createFakeApi();
  const removeOverride = fakeApi.override('GET /media/{key}', () =>
    createErrorReply(500, 'server_failure'),
  );
  await renderSharedDesign({ fakeApi });
  await screen.findByText("The 3D view didn't load.");

  removeOverride();
  await pressButtons('Try again');

  expect(await screen.findByTestId('design-viewer')).toBeOnTheScreen();
});

test('a tag opens the gallery with that tag', async () => {
  const { navigation } = await renderSharedDesign({
    detail: { tags: ['space'] },
  });

  await pressButtons('Find designs tagged space');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Gallery',
    params: { tag: 'space' },
  });
});

test('credits the maker of a deleted original without a link', async () => {
  const author = createFakeMaker({ displayName: 'Maya' });
  await renderSharedDesign({
    detail: { remixOf: { id: null, title: null, author } },
  });

  expect(screen.getByText('A design by Maya')).toBeOnTheScreen();
  expect(queryButton(/^Remix of/)).toBeNull();
});

test('opens the challenge that the design answered', async () => {
  const challenge = { id: randomUUID(), title: 'A bookend' };
  const { navigation } = await renderSharedDesign({ detail: { challenge } });

  await pressButtons('Made for the challenge A bookend');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Challenge',
    params: { challengeId: challenge.id },
  });
});

test('explains why a design cannot be remixed', async () => {
  await renderSharedDesign({ detail: { permissions: { canRemix: false } } });

  expect(await findButton('Remix')).toBeDisabled();
  expect(screen.getByText(/isn't open for remixing/)).toBeOnTheScreen();
});

test('offers the owner their design in place of remix and report', async () => {
  await renderSharedDesign({
    detail: { permissions: { isOwner: true, canReport: false } },
  });

  expect(await findButton('Open mine')).toBeEnabled();
  expect(queryButton('Remix')).toBeNull();
  expect(queryButton('Report or block')).toBeNull();
});

test('offline, keeps the content and disables likes, comments and remix', async () => {
  const { platform } = await renderSharedDesign({ comments: [{}] });
  await screen.findByText('Nice roof');

  act(() => platform.setReachable(false));

  expect(await screen.findByText(/will be back when/)).toBeOnTheScreen();
  expect(screen.getByText('Nice roof')).toBeOnTheScreen();
  for (const name of [/^Like/, 'Remix', 'Write a comment', /Clever idea/]) {
    expect(queryButton(name)).toBeDisabled();
  }
});

test('a design that is removed while open closes its sheet and is not shown again offline', async () => {
  const { card, database, fakeApi, emitChange } = await renderSharedDesign();
  await pressButtons('Report or block');
  await findButton('Report design');

  database.removeCard(card.id);
  await emitChange('design', card.id);
  await screen.findByText(UNAVAILABLE_TITLE);
  await waitFor(() =>
    expect(queryButton('Report design')).not.toBeOnTheScreen(),
  );
  fakeApi.isOffline = true;
  await emitChange('design', card.id);

  expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
  expect(screen.queryByText(card.title)).toBeNull();
});

test('a report sends its reason, thanks the user and then leaves the design', async () => {
  const { card, fakeApi, navigation } = await renderSharedDesign();
  await pressButtons('Report or block', 'Report design');
  expect(await findButton('Send report')).toBeDisabled();

  fireEvent.press(screen.getByRole('radio', { name: "It's scary" }));
  await pressButtons('Send report');
  await screen.findByText('Thank you for telling us');
  expect(screen.queryByText(card.title)).toBeNull();
  await pressButtons('Done');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('World'));
  expect(fakeApi.listRequests('POST /reports').map(({ body }) => body)).toEqual(
    [{ targetType: 'design', targetId: card.id, reason: 'scary' }],
  );
});

test('a failed report keeps its reason and the design', async () => {
  const { card, fakeApi } = await renderSharedDesign();
  fakeApi.override('POST /reports', () =>
    createErrorReply(429, 'rate_limited', 'Please wait a minute.'),
  );
  await pressButtons('Report or block', 'Report design');
  fireEvent.press(await screen.findByRole('radio', { name: "It's rude" }));

  await pressButtons('Send report');

  expect(await screen.findByText('Please wait a minute.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: "It's rude" })).toBeChecked();
  expect(screen.getByText(card.title)).toBeOnTheScreen();
});

test("blocking the design's maker leaves the design", async () => {
  const { card, database, navigation } = await renderSharedDesign();

  await pressButtons('Report or block', 'Block Sunny Fox', 'Block');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('World'));
  expect(database.blockedMakers).toEqual([card.author]);
});

test('a moderator features and unfeatures a design', async () => {
  const { card } = await renderSharedDesign({ detail: MODERATOR_DETAIL });

  await pressButtons('Moderate', 'Add to Featured');
  await screen.findByText('Featured');
  expect(card.isFeatured).toBe(true);
  await pressButtons('Moderate', 'Take out of Featured');

  await waitFor(() =>
    expect(screen.queryByText('Featured')).not.toBeOnTheScreen(),
  );
  expect(card.isFeatured).toBe(false);
});

test('an update that the moderator has not seen is shown, and not featured', async () => {
  const { card, fakeApi } = await renderSharedDesign({
    detail: MODERATOR_DETAIL,
  });
  fakeApi.override('PUT /moderation/designs/{id}/feature', () => ({
    status: 409,
    body: { code: 'design_changed', message: 'Look again.' },
  }));
  await pressButtons('Moderate');

  card.title = 'Another rocket';
  await pressButtons('Add to Featured');

  await screen.findByRole('heading', { name: 'Another rocket' });
  const [request] = fakeApi.listRequests(
    'PUT /moderation/designs/{id}/feature',
  );
  expect(request.body).toEqual({ version: card.id });
  expect(card.isFeatured).toBe(false);
});

test('a moderator removes a design only after confirming', async () => {
  const { card, fakeApi } = await renderSharedDesign({
    detail: MODERATOR_DETAIL,
  });
  const listDecisions = () =>
    fakeApi.listRequests('POST /moderation/decisions').map(({ body }) => body);

  await pressButtons('Moderate', 'Remove design');
  await findButton('Keep it');
  expect(listDecisions()).toEqual([]);
  await pressButtons('Remove');

  expect(await screen.findByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
  expect(listDecisions()).toEqual([
    { targetType: 'design', targetId: card.id, action: 'remove' },
  ]);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createFakeApi } from '../../../../dev/fakes/createFakeApi';
import { createFakeMaker } from '../../../../dev/fakes/fakeGalleryRoutes';
import { createErrorReply } from '../../../../dev/fakes/fakeRoutes';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import {
  findButton,
  queryButton,
  renderSharedDesign,
} from './renderSharedDesign';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

const PUT_COMMENT = 'PUT /gallery/{id}/comments/{commentId}';
const LIST_COMMENTS = 'GET /gallery/{id}/comments';
const PRESET_LABEL = 'Say “Clever idea!”';
const OPTIONS_LABEL = "Options for Calm Tiger's comment";

const findCount = name => screen.findByRole('heading', { name });
const getField = () => screen.getByLabelText('Your comment');

async function typeComment(body) {
  await pressButtons('Write a comment', 'I promise');
  fireEvent.changeText(await screen.findByLabelText('Your comment'), body);
}

function dropNextReply(fakeApi) {
  fakeApi.overrideOnce(PUT_COMMENT, (request, runRoute) => {
    runRoute();
    return { isTimeout: true };
  });
}

test('a preset is posted with one tap', async () => {
  const { fakeApi } = await renderSharedDesign();

  await pressButtons(PRESET_LABEL);

  await findCount('1 comment');
  expect(screen.getByTestId('comment')).toHaveTextContent(/Clever idea!/);
  expect(fakeApi.listRequests(PUT_COMMENT)[0].body).toEqual({
    presetId: 'clever_idea',
  });
});

test.each([
  ['preset', true],
  ['none', false],
])('commentMode %s has no free text', async (commentMode, hasPresets) => {
  await renderSharedDesign({ detail: { permissions: { commentMode } } });

  expect(queryButton('Write a comment')).toBeNull();
  expect(Boolean(queryButton(PRESET_LABEL))).toBe(hasPresets);
});

test('the community rules precede the field', async () => {
  await renderSharedDesign();

  await pressButtons('Write a comment');

  expect(await screen.findByText('Our community rules')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your comment')).toBeNull();
});

test('200 emoji fit, and surrounding spaces are trimmed', async () => {
  const { database } = await renderSharedDesign();
  await typeComment(`  ${'🚀'.repeat(200)} `);

  await pressButtons('Send');

  await findCount('1 comment');
  expect(database.comments[0].body).toBe('🚀'.repeat(200));
});

test('201 code points are refused without a request', async () => {
  const { fakeApi } = await renderSharedDesign();
  await typeComment('a'.repeat(201));

  await pressButtons('Send');

  expect(await screen.findByText(/200 letters or fewer/)).toBeOnTheScreen();
  expect(fakeApi.listRequests(PUT_COMMENT)).toEqual([]);
});

const FILTER_MESSAGE = 'Please change some words and try again';

test.each([
  [
    422,
    {
      code: 'text_rejected',
      message: FILTER_MESSAGE,
      fieldErrors: { body: FILTER_MESSAGE },
    },
  ],
  [429, { code: 'rate_limited', message: "That's a lot of comments!" }],
])('a %i shows its message and keeps the text', async (status, body) => {
  const { fakeApi } = await renderSharedDesign();
  fakeApi.override(PUT_COMMENT, () => ({ status, body }));
  await typeComment('Some words');

  await pressButtons('Send');

  expect(await screen.findByText(body.message)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('Some words');
});

test('a retry after a lost reply posts once', async () => {
  const { database, fakeApi } = await renderSharedDesign();
  dropNextReply(fakeApi);
  await typeComment('Lovely fins');
  await pressButtons('Send');
  await screen.findByText(/didn't go through/);

  await pressButtons('Send');

  await waitFor(() => expect(queryButton('Send')).not.toBeOnTheScreen());
  expect(fakeApi.listRequests(PUT_COMMENT)).toHaveLength(2);
  expect(database.comments).toHaveLength(1);
  expect(screen.getAllByTestId('comment')).toHaveLength(1);
});

test('closing the sheet keeps the typed text', async () => {
  await renderSharedDesign();
  await typeComment('Half a thought');

  await pressButtons('Close');
  await waitFor(() => expect(queryButton('Send')).not.toBeOnTheScreen());
  await pressButtons('Write a comment');

  await findButton('Send');
  expect(getField()).toHaveDisplayValue('Half a thought');
});

test('counts every page and loads older comments on request', async () => {
  const fakeApi = createFakeApi();
  fakeApi.database.pageSize = 2;
  await renderSharedDesign({ fakeApi, comments: [{ body: 'Oldest' }, {}, {}] });
  await findCount('3 comments');

  await pressButtons('Older comments');

  expect(await screen.findByText('Oldest')).toBeOnTheScreen();
});

test("shows another user's comment when the socket reports it", async () => {
  const { card, database, emitChange } = await renderSharedDesign();
  await screen.findByText(/No comments yet/);

  database.addComment({ body: 'Just landed' });
  await emitChange('design', card.id);

  expect(await screen.findByText('Just landed')).toBeOnTheScreen();
  await findCount('1 comment');
});

test('deletes a comment after confirmation', async () => {
  const { database } = await renderSharedDesign({
    comments: [{ canDelete: true }],
  });

  await pressButtons(OPTIONS_LABEL, 'Delete comment', 'Delete');

  await findCount('0 comments');
  expect(database.comments).toEqual([]);
});

test('a reported comment disappears without waiting for a refetch', async () => {
  const { fakeApi } = await renderSharedDesign({ comments: [{}] });
  await pressButtons(OPTIONS_LABEL, 'Report comment');
  fakeApi.override(LIST_COMMENTS, () => createErrorReply(403, 'forbidden'));
  fireEvent.press(await screen.findByRole('radio', { name: "It's unkind" }));

  await pressButtons('Send report', 'Done');

  await findCount('0 comments');
  expect(screen.queryByText('Nice roof')).toBeNull();
});

test("a block removes all of that maker's comments and no others", async () => {
  const author = createFakeMaker({ displayName: 'Sam' });
  const { fakeApi } = await renderSharedDesign({
    comments: [{ author, body: 'One' }, {}, { author, body: 'Two' }],
  });
  const [optionsButton] = await screen.findAllByRole('button', {
    name: "Options for Sam's comment",
  });
  fakeApi.override(LIST_COMMENTS, () => createErrorReply(403, 'forbidden'));

  fireEvent.press(optionsButton);
  await pressButtons('Block Sam', 'Block');

  await findCount('1 comment');
  expect(screen.getByTestId('comment')).toHaveTextContent(/Nice roof/);
});

test.each([
  ['🚀 مرحبا robot', 'right'],
  ['שלום', 'right'],
  ['Hello مرحبا', undefined],
])('aligns "%s" by its first letter', async (body, textAlign) => {
  await renderSharedDesign({ comments: [{ body }] });

  const { style } = (await screen.findByText(body)).props;
  expect(StyleSheet.flatten(style).textAlign).toBe(textAlign);
});

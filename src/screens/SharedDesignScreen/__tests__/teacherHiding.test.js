import { screen, waitFor } from '@testing-library/react-native';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { strings } from '../../../translations';
import { renderSharedDesign } from './renderSharedDesign';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

const CLASS_ID = 'class-1';

test("a teacher hides a student's post", async () => {
  const { database, card } = await renderSharedDesign({
    detail: { permissions: { commentMode: 'free', hideClassId: CLASS_ID } },
  });
  await pressButtons('Teacher options', 'Hide this post', 'Yes, hide it');
  await screen.findByText(strings.sharedDesign.unavailable.title);
  expect(screen.queryByRole('heading', { name: card.title })).toBeNull();
  expect([...database.teacherHiddenIds]).toEqual([card.id]);
});

test("a teacher hides a student's comment", async () => {
  const { fakeApi } = await renderSharedDesign({
    comments: [{ id: 'comment-1', hideClassId: CLASS_ID }],
  });
  await pressButtons(/^Options for/, 'Hide this comment', 'Yes, hide it');
  await waitFor(() =>
    expect(
      fakeApi.listRequests('PUT /classes/{id}/hidden-comments/{commentId}'),
    ).toMatchObject([{ params: { id: CLASS_ID, commentId: 'comment-1' } }]),
  );
});

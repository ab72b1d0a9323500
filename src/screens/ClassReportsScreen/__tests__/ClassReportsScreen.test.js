import { screen } from '@testing-library/react-native';
import { ClassReportsScreen } from '..';
import { MAZE_LAYOUT } from '../../../../dev/fakes/mazeFixtures';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderTeacherScreen } from '../../../../dev/fakes/renderTeacherScreen';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

function renderReport(fields) {
  return renderTeacherScreen('ClassReports', ClassReportsScreen, {
    members: [{ label: 'Amira' }],
    setUpApi: ({ database }) =>
      database.addClassReport({
        author: database.classMembers[0].student,
        ...fields,
      }),
  });
}

test('a report names its author by label, and can be hidden and marked as seen', async () => {
  await renderReport({ targetType: 'comment', commentBody: 'So boring' });
  await screen.findByText('Comment by Amira');
  await pressButtons('Hide', 'Seen it');
  await screen.findByText('Seen');
  expect(screen.getByTestId('class-report')).toHaveTextContent(
    /Hidden.*So boring.*Restore/,
  );
});

test('content from outside the class cannot be hidden', async () => {
  await renderReport({ canHide: false });
  await screen.findByRole('button', { name: 'Seen it' });
  expect(screen.queryByRole('button', { name: 'Hide' })).toBeNull();
});

test('a reported maze is drawn, and can be hidden', async () => {
  const maze = { id: null, title: 'Twisty Garden', layout: MAZE_LAYOUT };
  await renderReport({ targetType: 'maze', design: null, maze });
  await screen.findByText('Maze by Amira');
  expect(screen.getByTestId('maze-thumbnail')).toBeOnTheScreen();
  await pressButtons('Hide');
  await screen.findByRole('button', { name: 'Restore' });
  expect(screen.getByText('Twisty Garden')).toBeOnTheScreen();
});

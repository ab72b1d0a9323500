import { fireEvent, screen } from '@testing-library/react-native';
import { StudentScreen } from '..';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderTeacherScreen } from '../../../../dev/fakes/renderTeacherScreen';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

function renderStudent({ member, listName, item, classFields } = {}) {
  return renderTeacherScreen('Student', StudentScreen, {
    classFields,
    members: [
      { student: { displayName: 'Brave Otter' }, label: 'Amira', ...member },
    ],
    setUpApi: ({ database }) =>
      listName && database.addStudentItem(listName, item),
  });
}

async function selectTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

test('a design opens in 3D', async () => {
  const item = { scenePath: '/media/draft' };
  const { navigation } = await renderStudent({ listName: 'designs', item });
  await pressButtons('See Moon rocket in 3D');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'StudentDesign',
    params: { ...item, studentName: 'Amira' },
  });
});

test('a submission shows its goals and reflection, also once its design is deleted', async () => {
  const reflection = { presetIds: ['proud'], text: 'It stood up.' };
  await renderStudent({
    listName: 'submissions',
    item: { reflection, design: null },
  });
  await selectTab('Handed in');
  expect(await screen.findByTestId('student-submission')).toHaveTextContent(
    /1 of 2 goals.*was deleted.*I'm proud of it.*It stood up\./,
  );
  expect(screen.getByLabelText('Wide enough: not met')).toBeOnTheScreen();
});

test.each([
  ['posts', 'Posts', 'hidden-designs/{designId}'],
  ['mazes', 'Mazes', 'hidden-mazes/{mazeId}'],
  ['comments', 'Comments', 'hidden-comments/{commentId}'],
])('%s can be hidden and restored', async (listName, tabName, path) => {
  const { fakeApi } = await renderStudent({ listName });
  await selectTab(tabName);
  await pressButtons('Hide');
  await screen.findByText('Hidden from the class');
  await pressButtons('Restore');
  await screen.findByRole('button', { name: 'Hide' });
  expect(fakeApi.listRequests(`DELETE /classes/{id}/${path}`)).toHaveLength(1);
});

test('a blank label removes the label', async () => {
  await renderStudent();
  await pressButtons('Student options', 'Private label');
  fireEvent.changeText(await screen.findByLabelText('Label'), '  ');
  await pressButtons('Save label');
  expect(
    await screen.findByRole('heading', { name: 'Brave Otter' }),
  ).toBeOnTheScreen();
});

test('a reset shows the new pictures', async () => {
  await renderStudent();
  await pressButtons('Help signing in');
  expect(screen.getByText('W4XP 9RTB')).toBeOnTheScreen();
  await screen.findByLabelText(/1.*cat/i);
  await pressButtons('Choose new pictures', 'Yes, choose new ones');
  expect(await screen.findByLabelText(/1.*star/i)).toBeOnTheScreen();
});

test('a sign-in delay can be cleared', async () => {
  const loginDelayedUntil = new Date(Date.now() + 600000).toISOString();
  await renderStudent({ member: { loginDelayedUntil } });
  await screen.findByText('Locked out');
  await pressButtons('Help signing in', 'Let them try now');
  await screen.findByText(/^Level \d+ · 0 done/);
  expect(screen.queryByText('Locked out')).toBeNull();
});

test('an email account has no sign-in help', async () => {
  await renderStudent({ member: { accountType: 'email', loginCode: null } });
  await pressButtons('Student options');
  expect(screen.queryByLabelText('Help signing in')).toBeNull();
});

test.each([
  [{}, /first teacher looks after their sign-in/],
  [{ isArchived: true }, /This class is archived/],
])(
  'sign-in help without a login code explains why, for class %j',
  async (classFields, expectedText) => {
    await renderStudent({ classFields, member: { loginCode: null } });
    await pressButtons('Help signing in');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Choose new pictures')).toBeNull();
  },
);

test('a removed student has no page', async () => {
  await renderStudent();
  await pressButtons('Student options', 'Remove from class', 'Yes, remove');
  expect(await screen.findByText('No longer in this class')).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ClassScreen } from '..';
import { createErrorReply } from '../../../../dev/fakes/createErrorReply';
import { FAKE_CARD_PDF } from '../../../../dev/fakes/fakeDashboardRoutes';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderTeacherScreen } from '../../../../dev/fakes/renderTeacherScreen';

// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

const MEMBERS = [
  { student: { displayName: 'Sunny Fox', level: 7 }, completedCount: 21 },
  { student: { displayName: 'Brave Otter', level: 4 }, label: 'Amira' },
];

const renderClass = options =>
  renderTeacherScreen('Class', ClassScreen, { members: MEMBERS, ...options });
const findFirstRow = async () =>
  (await screen.findAllByTestId('student-row'))[0];

test('the table starts in order of label or name, and sorts by a column in both directions', async () => {
  await renderClass();
  expect(await findFirstRow()).toHaveTextContent(/Amira/);
  fireEvent.press(screen.getByLabelText('Sort by Level'));
  expect(await findFirstRow()).toHaveTextContent(/Sunny Fox.*7.*21/);
  fireEvent.press(screen.getByLabelText('Sorted by Level, descending'));
  expect(await findFirstRow()).toHaveTextContent(/Amira/);
});

test('a class.changed event adds a new student', async () => {
  const { database, schoolClass, emitChange } = await renderClass({
    members: [],
  });
  await screen.findByText('No students yet');
  const { student } = database.addClassMember(schoolClass.id);
  await emitChange('class.changed', schoolClass.id);
  expect(await findFirstRow()).toHaveTextContent(
    new RegExp(student.displayName),
  );
});

test('an approved member moves into the table', async () => {
  await renderClass({
    members: [{ student: { displayName: 'Robin' }, status: 'pending' }],
  });
  await pressButtons('Approve Robin');
  expect(await findFirstRow()).toHaveTextContent(/Robin/);
  expect(screen.queryByText('1 waiting to join')).toBeNull();
});

test('a new join code needs confirmation', async () => {
  const { fakeApi } = await renderClass();
  await pressButtons('Join code K 7 M 2 Q X', 'Make a new code');
  expect(fakeApi.listRequests('POST /classes/{id}/join-code')).toEqual([]);
  await pressButtons('Yes, make a new code');
  expect(await screen.findByText('B3N8WZ')).toBeOnTheScreen();
});

test('closing joining marks the code as closed', async () => {
  await renderClass();
  await pressButtons('Join code K 7 M 2 Q X', 'Close joining');
  expect(await screen.findByText('Join code · closed')).toBeOnTheScreen();
});

test('a refused name shows its reason and keeps the text', async () => {
  const { fakeApi } = await renderClass();
  fakeApi.overrideOnce('PATCH /classes/{id}', () =>
    createErrorReply(422, 'text_rejected', 'Please change some words.'),
  );
  await pressButtons('Class settings', 'Rename class');
  fireEvent.changeText(await screen.findByLabelText('Class name'), 'Herons');
  await pressButtons('Save name');
  await screen.findByText('Please change some words.');
  await pressButtons('Save name');
  expect(
    await screen.findByRole('heading', { name: 'Herons' }),
  ).toBeOnTheScreen();
});

test('an archived class can be restored', async () => {
  await renderClass();
  await pressButtons('Class settings', 'Archive class', 'Yes, archive it');
  await screen.findByText('This class is archived.');
  await pressButtons('Restore class');
  expect(await screen.findByText('K7M2QX')).toBeOnTheScreen();
});

test('the sign-in cards go to the share sheet', async () => {
  const { platform } = await renderClass();
  await pressButtons('Class settings', 'Print sign-in cards');
  await waitFor(() =>
    expect(platform.sharedFiles).toMatchObject([
      {
        fileName: 'Sign-in-cards.pdf',
        mimeType: 'application/pdf',
        bytes: FAKE_CARD_PDF,
      },
    ]),
  );
});

test('a failed share of the cards is shown', async () => {
  const { platform } = await renderClass();
  platform.faults.shareOutcome = 'share_failed';
  await pressButtons('Class settings', 'Print sign-in cards');
  expect(await screen.findByText(/cards couldn't be shared/)).toBeOnTheScreen();
});

test('unseen reports link to their screen', async () => {
  const { navigation } = await renderClass({
    setUpApi: ({ database }) => database.addClassReport(),
  });
  await pressButtons('1 report to look at');
  expect(navigation.getCurrentRoute().name).toBe('ClassReports');
});

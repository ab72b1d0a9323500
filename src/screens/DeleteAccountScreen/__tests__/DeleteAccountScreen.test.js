import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeleteAccountScreen } from '..';
import { FAKE_WRONG_PASSWORD } from '../../../../dev/fakes/fakePrivacyRoutes';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderTeacherScreen } from '../../../../dev/fakes/renderTeacherScreen';
import { renderWithNavigation } from '../../../../dev/fakes/renderWithNavigation';

const renderDeletion = user =>
  renderWithNavigation({
    screens: { DeleteAccount: DeleteAccountScreen },
    user,
  });

async function submitPassword(password) {
  await pressButtons('Continue');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButtons('Delete for ever');
}

test('a wrong password is shown and keeps the session', async () => {
  const { getServices } = await renderDeletion();

  await submitPassword(FAKE_WRONG_PASSWORD);

  expect(await screen.findByText(/Nothing was deleted/)).toBeVisible();
  expect(getServices()).not.toBeNull();
});

test('offline, the failure is shown and the session stays', async () => {
  const { fakeApi, getServices } = await renderDeletion();
  fakeApi.isOffline = true;

  await submitPassword('a password');

  expect(await screen.findByText(/couldn't reach Shapeshore/)).toBeVisible();
  expect(getServices()).not.toBeNull();
});

test('a class account confirms with its pictures and a further tap', async () => {
  const { fakeApi, getServices } = await renderDeletion({
    accountType: 'class',
    loginCode: 'W4XP9RTB',
  });
  await pressButtons('Continue');
  for (const name of [/cat/i, /moon/i, /rocket/i]) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
  }
  expect(fakeApi.listRequests('POST /me/deletion')).toEqual([]);

  await pressButtons('Delete for ever');

  await waitFor(() => expect(getServices()).toBeNull());
  expect(fakeApi.listRequests('POST /me/deletion')[0].body).toEqual({
    pictureIds: ['cat', 'moon', 'rocket'],
  });
});

test("a teacher follows the progress of a student's deletion", async () => {
  function StudentDeletion({ navigation, route: { params } }) {
    const student = { id: params.userId, classId: params.classId, name: 'Ada' };
    return (
      <DeleteAccountScreen
        navigation={navigation}
        route={{ params: { student } }}
      />
    );
  }
  const { database, firstMember, getServices } = await renderTeacherScreen(
    'DeleteAccount',
    StudentDeletion,
    { members: [{}] },
  );

  await submitPassword('a password');
  await screen.findByText('Deleting everything…');
  database.accountDeletions.set(firstMember.student.id, {
    percent: 100,
    isComplete: true,
  });

  await screen.findByText("Ada's account is deleted", {}, { timeout: 5000 });
  expect(getServices()).not.toBeNull();
});

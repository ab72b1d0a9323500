import { screen } from '@testing-library/react-native';
import { ClassScreen } from '..';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderTeacherScreen } from '../../../../dev/fakes/renderTeacherScreen';

async function confirmDeletion() {
  await pressButtons('Class settings', 'Delete class');
  await screen.findByText('Delete Otters?');
  await pressButtons('Delete class');
}

test('deleting a class opens the list of classes', async () => {
  const { database, navigation } = await renderTeacherScreen(
    'Class',
    ClassScreen,
  );

  await confirmDeletion();

  await screen.findByText('Class deleted');
  expect(database.classes).toEqual([]);
  expect(navigation.getCurrentRoute().name).toBe('Classes');
});

test('a failed deletion stays on the class', async () => {
  const { fakeApi, navigation } = await renderTeacherScreen(
    'Class',
    ClassScreen,
  );
  fakeApi.overrideOnce('DELETE /classes/{id}', () => ({
    status: 409,
    body: { code: 'conflict', message: 'Not just now.' },
  }));

  await confirmDeletion();

  await screen.findByText('Not just now.');
  expect(navigation.getCurrentRoute().name).toBe('Class');
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ClassesScreen } from '..';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderTeacherScreen } from '../../../../dev/fakes/renderTeacherScreen';

async function submitClassName(name) {
  await pressButtons('New class');
  fireEvent.changeText(await screen.findByLabelText('Class name'), name);
  await pressButtons('Create class');
}

test('a new class opens once it is created', async () => {
  const { navigation, database } = await renderTeacherScreen(
    'Classes',
    ClassesScreen,
  );
  await submitClassName(' Year 4\nHerons ');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Class'));
  expect(
    database.findClass(navigation.getCurrentRoute().params.classId).name,
  ).toBe('Year 4 Herons');
});

test('a retry after a lost reply creates no second class', async () => {
  const { navigation, fakeApi, database } = await renderTeacherScreen(
    'Classes',
    ClassesScreen,
  );
  fakeApi.overrideOnce('POST /classes', (request, runRoute) => {
    runRoute(request);
    return null;
  });
  await submitClassName('Herons');
  await waitFor(() =>
    expect(screen.getByLabelText('Class name').props['aria-invalid']).toBe(
      true,
    ),
  );
  await pressButtons('Create class');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Class'));
  expect(database.classes.filter(({ name }) => name === 'Herons')).toHaveLength(
    1,
  );
});

test('a blank name is not sent', async () => {
  const { fakeApi } = await renderTeacherScreen('Classes', ClassesScreen);
  await submitClassName('  ');
  await screen.findByText('Give your class a name.');
  expect(fakeApi.listRequests('POST /classes')).toEqual([]);
});

test('an archived class is listed under its own heading, without its code', async () => {
  await renderTeacherScreen('Classes', ClassesScreen, {
    classFields: { isArchived: true },
  });
  expect(
    await screen.findByRole('heading', { name: 'Archived' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('K7M2QX')).toBeNull();
});

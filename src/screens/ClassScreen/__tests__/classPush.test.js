import { fireEvent, screen } from '@testing-library/react-native';
import { ClassScreen } from '..';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderTeacherScreen } from '../../../../dev/fakes/renderTeacherScreen';

const name = 'Alerts for students';

test('the class settings switch enables push', async () => {
  const { database } = await renderTeacherScreen('Class', ClassScreen);
  await pressButtons('Class settings');

  fireEvent.press(screen.getByRole('switch', { name, checked: false }));

  await screen.findByRole('switch', { name, checked: true });
  expect(database.classes[0].isPushEnabled).toBe(true);
});

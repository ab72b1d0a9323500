import { screen } from '@testing-library/react-native';
import { JoinCodeScreen } from '..';
import { pressButtons } from '../../../../dev/fakes/pressButtons';
import { renderTeacherScreen } from '../../../../dev/fakes/renderTeacherScreen';

test('shows the code and display names, and no label or pending member', async () => {
  await renderTeacherScreen('JoinCode', JoinCodeScreen, {
    members: [
      { student: { displayName: 'Brave Otter' }, label: 'Amira' },
      { student: { displayName: 'Robin' }, status: 'pending' },
    ],
  });
  expect(await screen.findByText('Brave Otter')).toBeOnTheScreen();
  expect(screen.getByLabelText('Join code K 7 M 2 Q X')).toBeOnTheScreen();
  expect(screen.queryByText(/Amira|Robin/)).toBeNull();
});

test('closed joining can be opened', async () => {
  await renderTeacherScreen('JoinCode', JoinCodeScreen, {
    classFields: { isJoiningOpen: false },
  });
  await pressButtons('Open for 7 days');
  expect(await screen.findByText(/type the code/)).toBeOnTheScreen();
});

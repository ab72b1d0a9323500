import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../dev/fakes/renderWithProviders';
import { DesignThinkingScreen } from '..';

const mockPopTo = jest.fn();

jest.mock('@react-navigation/native', () => ({
  useNavigation: () => ({ popTo: mockPopTo }),
  useIsFocused: () => true,
}));

test('explains the five steps in order', async () => {
  await renderWithProviders(<DesignThinkingScreen />);
  const captions = screen.getAllByText(/^Step \d/);
  expect(captions.map(caption => caption.props.children)).toEqual([
    'Step 1 · Empathise',
    'Step 2 · Define',
    'Step 3 · Ideate',
    'Step 4 · Prototype',
    'Step 5 · Test',
  ]);
});

test('ends by leading to the challenges', async () => {
  await renderWithProviders(<DesignThinkingScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Try a challenge' }));
  expect(mockPopTo).toHaveBeenCalledWith('Tabs', { screen: 'Challenges' });
});

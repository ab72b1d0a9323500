import { fireEvent, screen } from '@testing-library/react-native';

/** Presses each button in turn, once it has appeared. */
export async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }
}

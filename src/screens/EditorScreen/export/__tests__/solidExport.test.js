import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../../dev/fakes/renderWithProviders';
import {
  createHole,
  createShape,
  createShaperScene,
} from '../../../../../dev/modeling/sampleSolids';
import { ShaperDocument } from '../../../../modeling/solid/editing/ShaperDocument';
import { ExportSheet } from '../ExportSheet';

function renderSheet(nodes) {
  return renderWithProviders(
    <ExportSheet
      isVisible
      document={new ShaperDocument(createShaperScene(nodes))}
      title="Keyring"
      onClose={jest.fn()}
      onHeightChange={jest.fn()}
      onLoosePartsChange={jest.fn()}
    />,
  );
}

const cube = createShape('cube', [0, 10, 0], [20, 20, 20]);

test('shows the size that remains after holes are cut', async () => {
  await renderSheet([cube, createHole('cube', [0, 20, 0], [30, 10, 30])]);

  expect(await screen.findByLabelText('Height 15 mm')).toBeOnTheScreen();
});

test('warns when a hole splits the model', async () => {
  await renderSheet([cube, createHole('cube', [0, 10, 0], [2, 30, 30])]);

  expect(await screen.findByText(/Loose parts/)).toBeOnTheScreen();
});

test('explains a hole that removes everything', async () => {
  await renderSheet([cube, createHole('cube', [0, 10, 0], [30, 30, 30])]);

  expect(
    await screen.findByText(/holes cut everything away/),
  ).toBeOnTheScreen();
});

test.each([
  ['smallest', [2000, 100, 100], '1', 'Width 2 mm'],
  ['largest', [0.05, 0.01, 0.01], '1000', 'Width 500 mm'],
])(
  'a size past the %s export scale becomes the nearest possible',
  async (_, sizeMm, typedText, expectedLabel) => {
    await renderSheet([createShape('cube', [0, 0, 0], sizeMm)]);
    const field = await screen.findByLabelText('Longest side');

    fireEvent.changeText(field, typedText);
    fireEvent(field, 'submitEditing');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

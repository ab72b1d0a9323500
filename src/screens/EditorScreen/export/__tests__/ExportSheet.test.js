import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../../dev/fakes/renderWithProviders';
import { inspectStl } from '../../../../../dev/modeling/inspectStl';
import {
  createCheckerboardGrid,
  createGrid,
  createGridFromCells,
  createScene,
} from '../../../../../dev/modeling/sampleGrids';
import { VoxelDocument } from '../../../../modeling/voxel/VoxelDocument';
import { findSliderIndex } from '../../../../services/export/printSize';
import { ExportSheet } from '../ExportSheet';

jest.useFakeTimers();

const createBoxGrid = () =>
  createGrid((x, y, z) => (y < 4 && z < 2 ? 1 : 0), 10);

async function renderSheet({ grid = createBoxGrid(), exportScale } = {}) {
  const props = {
    document: new VoxelDocument(createScene(grid, exportScale)),
    title: 'My boat',
    onClose: jest.fn(),
    onHeightChange: jest.fn(),
    onLoosePartsChange: jest.fn(),
  };
  const { platform } = await renderWithProviders(
    <ExportSheet isVisible {...props} />,
  );
  const closeSheet = () =>
    screen.rerender(<ExportSheet isVisible={false} {...props} />);
  return { ...props, platform, closeSheet };
}

const getSizeField = () => screen.getByLabelText('Longest side');
const getSlider = () => screen.getByLabelText('Print size');
const typeSize = text => fireEvent.changeText(getSizeField(), text);
const fireSliderEvent = (name, sizeMm) =>
  fireEvent(getSlider(), name, {
    nativeEvent: { value: findSliderIndex(sizeMm) },
  });

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

describe('size', () => {
  it('labels each axis with its size at the stored scale', async () => {
    await renderSheet({ exportScale: 2.5 });

    expect(screen.getByLabelText('Width 25 mm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Height 10 mm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Depth 5 mm')).toBeOnTheScreen();
  });

  it('previews a slider gesture and stores the scale when it ends', async () => {
    const { document } = await renderSheet();

    fireSliderEvent('onRNCSliderValueChange', 100);
    expect(screen.getByLabelText('Height 40 mm')).toBeOnTheScreen();
    expect(document.exportScale).toBe(1);

    fireSliderEvent('onRNCSliderSlidingComplete', 100);
    expect(document.exportScale).toBe(10);
  });

  it('stores a typed size when the field loses focus', async () => {
    const { document } = await renderSheet();

    typeSize('12,5');
    fireEvent(getSizeField(), 'blur');

    expect(document.exportScale).toBe(1.25);
    expect(getSizeField()).toHaveDisplayValue('12.5');
  });

  it('stores a typed size when the sheet closes with the keyboard open', async () => {
    const { document, closeSheet } = await renderSheet();

    typeSize('40');
    closeSheet();

    expect(document.exportScale).toBe(4);
  });

  it('refuses to export an invalid size, and keeps the typed text', async () => {
    const { document, platform } = await renderSheet();

    typeSize('huge');
    await pressButton('Export STL');

    expect(screen.getByText(/Type a size from 1 to 1000 mm/)).toBeOnTheScreen();
    expect(getSizeField()).toHaveDisplayValue('huge');
    expect(document.exportScale).toBe(1);
    expect(platform.sharedFiles).toEqual([]);
  });
});

describe('warnings', () => {
  it.each([
    ['9.9', /Very thin/],
    ['10', /Ready to print/],
    ['250', /Ready to print/],
    ['250.1', /Very big/],
  ])('at a longest side of %s mm shows %s', async (text, expectedNotice) => {
    await renderSheet();

    typeSize(text);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  it('reports loose parts for highlighting until the sheet closes', async () => {
    const grid = createGridFromCells([0, 1, 5].map(x => [x, 0, 0]));
    const { onLoosePartsChange, closeSheet } = await renderSheet({ grid });

    expect(screen.getByText(/Loose parts/)).toBeOnTheScreen();
    expect(onLoosePartsChange.mock.lastCall[0].getBounds().min).toEqual([
      5, 0, 0,
    ]);

    closeSheet();
    expect(onLoosePartsChange).toHaveBeenLastCalledWith(null);
  });

  it('explains an empty design and offers no export', async () => {
    await renderSheet({ grid: createGridFromCells([]) });

    expect(screen.getByText('Nothing to print yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export STL' })).toBeNull();
  });
});

describe('export', () => {
  it('shares the size that is still being typed, despite its warning', async () => {
    const { platform } = await renderSheet();

    typeSize('300');
    await pressButton('Export STL');

    await waitFor(() => expect(platform.sharedFiles).toHaveLength(1));
    const [{ fileName, bytes }] = platform.sharedFiles;
    expect(fileName).toBe('My-boat-300mm.stl');
    expect(inspectStl(bytes)).toMatchObject({
      defects: [],
      max: [150, 30, 120],
    });
  });

  it('explains a denied permission and shares the same file again', async () => {
    const { platform } = await renderSheet();
    platform.faults.shareOutcome = 'permission_denied';
    await pressButton('Export STL');
    expect(
      await screen.findByText(/isn't allowed to save there/),
    ).toBeOnTheScreen();
    const writtenPaths = [...platform.files.keys()];

    platform.faults.shareOutcome = 'shared';
    await pressButton('Share again');

    expect(writtenPaths).toContain(platform.sharedFiles[0].path);
  });

  it('writes the file again if the system has cleared the cache', async () => {
    const { platform } = await renderSheet();
    await pressButton('Export STL');
    await screen.findByRole('button', { name: 'Share again' });
    await platform.fileSystem.removePath(platform.sharedFiles[0].path);

    await pressButton('Share again');

    await waitFor(() => expect(platform.sharedFiles).toHaveLength(2));
  });

  it('offers a new export once the size has changed', async () => {
    await renderSheet();
    await pressButton('Export STL');
    await screen.findByRole('button', { name: 'Share again' });

    typeSize('20');

    expect(
      screen.getByRole('button', { name: 'Export STL' }),
    ).toBeOnTheScreen();
  });

  it('explains a full disk', async () => {
    const { platform } = await renderSheet();
    platform.faults.isDiskFull = true;

    await pressButton('Export STL');

    expect(
      await screen.findByText(/This device may be full/),
    ).toBeOnTheScreen();
  });

  it('names the triangle limit for a design that exceeds it', async () => {
    await renderSheet({ grid: createCheckerboardGrid() });

    await pressButton('Export STL');

    expect(
      await screen.findByText(/1,000,000 triangles/, {}, { timeout: 20000 }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Cancel is pressed', () => pressButton('Cancel')],
    ['the sheet closes', closeSheet => closeSheet()],
  ])('shares nothing if %s during the export', async (_, interruptExport) => {
    const { platform, closeSheet } = await renderSheet();
    const { writeBytes } = platform.fileSystem;
    let finishWrite;
    platform.fileSystem.writeBytes = async (path, bytes) => {
      await writeBytes(path, bytes);
      await new Promise(resolve => (finishWrite = resolve));
    };
    await pressButton('Export STL');
    await waitFor(() => expect(finishWrite).toBeDefined());
    expect(screen.getByText('Making your file…')).toBeOnTheScreen();

    await interruptExport(closeSheet);
    await act(async () => finishWrite());

    expect(platform.sharedFiles).toEqual([]);
    expect(screen.queryByText('Making your file…')).toBeNull();
  });
});

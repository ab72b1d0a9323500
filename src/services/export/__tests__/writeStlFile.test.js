import { createMemoryPlatform } from '../../../../dev/fakes/createMemoryPlatform';
import {
  createCheckerboardGrid,
  createLetterFGrid,
  createScene,
} from '../../../../dev/modeling/sampleGrids';
import { createStlExport, runAllSteps } from '../../../modeling/export';
import { WRITE_CHUNK_BYTES, writeStlFile } from '../writeStlFile';

const SMALL_SCENE = createScene(createLetterFGrid());
const LARGE_SCENE = createScene(createCheckerboardGrid(16));

let platform;

function writeFile(overrides) {
  return writeStlFile({
    fileSystem: platform.fileSystem,
    userId: 'user-1',
    scene: SMALL_SCENE,
    fileName: 'model.stl',
    signal: new AbortController().signal,
    onProgress() {},
    ...overrides,
  });
}

beforeEach(() => {
  platform = createMemoryPlatform();
});

afterEach(() => {
  jest.restoreAllMocks();
});

it("writes into the user's own cache directory", async () => {
  expect(await writeFile()).toMatch(
    /^\/cache\/exports\/user-1\/.+\/model\.stl$/,
  );
});

it('writes a large file in bounded chunks that add up to the export', async () => {
  const appendBytes = jest.spyOn(platform.fileSystem, 'appendBytes');

  const path = await writeFile({ scene: LARGE_SCENE });

  const chunkLengths = appendBytes.mock.calls.map(([, bytes]) => bytes.length);
  expect(chunkLengths.length).toBeGreaterThan(1);
  expect(Math.max(...chunkLengths)).toBeLessThanOrEqual(WRITE_CHUNK_BYTES);
  expect(
    platform.files.get(path).equals(runAllSteps(createStlExport(LARGE_SCENE))),
  ).toBe(true);
});

it('reports progress that never decreases', async () => {
  const fractions = [];

  await writeFile({
    scene: LARGE_SCENE,
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
});

it("deletes the user's previous export and no other user's", async () => {
  const otherUserPath = await writeFile({ userId: 'user-2' });
  await writeFile({ fileName: 'first.stl' });

  const secondPath = await writeFile({ fileName: 'second.stl' });

  expect([...platform.files.keys()]).toEqual([otherUserPath, secondPath]);
});

it('yields during meshing, so that a cancellation stops it before any write', async () => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  const writeBytes = jest.spyOn(platform.fileSystem, 'writeBytes');
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  expect(
    await writeFile({ scene: LARGE_SCENE, signal: controller.signal }),
  ).toBeNull();
  expect(writeBytes).not.toHaveBeenCalled();
});

it('leaves no partial file when cancelled between chunks', async () => {
  const controller = new AbortController();
  const onProgress = () => platform.files.size > 0 && controller.abort();

  expect(
    await writeFile({
      scene: LARGE_SCENE,
      signal: controller.signal,
      onProgress,
    }),
  ).toBeNull();
  expect(platform.files.size).toBe(0);
});

it('rejects with write_failed and leaves no partial file when the disk is full', async () => {
  platform.faults.isDiskFull = true;

  await expect(writeFile()).rejects.toMatchObject({ code: 'write_failed' });
  expect(platform.files.size).toBe(0);
});

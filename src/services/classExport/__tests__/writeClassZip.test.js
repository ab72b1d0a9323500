import { strFromU8, unzipSync } from 'fflate';
import { createMemoryPlatform } from '../../../../dev/fakes/createMemoryPlatform';
import { createFakeStudentProgress } from '../../../../dev/fakes/fakeAssignmentRoutes';
import { inspectStl } from '../../../../dev/modeling/inspectStl';
import {
  createCheckerboardGrid,
  createGridFromCells,
  createScene,
} from '../../../../dev/modeling/sampleGrids';
import {
  createShape,
  createShaperScene,
} from '../../../../dev/modeling/sampleSolids';
import { createEmptyScene } from '../../../modeling/scene';
import { listSubmittedModels, writeClassZip } from '../writeClassZip';

const createCubeScene = sizeMm =>
  createScene(createGridFromCells([[0, 0, 0]]), sizeMm);
const LOOSE_SCENE = createScene(
  createGridFromCells([
    [0, 0, 0],
    [2, 0, 0],
  ]),
  10,
);

/** `entries` are [name, scene] pairs. A scene of null fails to download. */
async function writeZip(
  entries,
  { platform = createMemoryPlatform(), ...options } = {},
) {
  const client = {
    async get(scenePath) {
      const [, scene] = entries[Number(scenePath)];
      if (!scene) {
        throw new Error('Network Error');
      }
      return { data: JSON.stringify(scene) };
    },
  };
  const archive = await writeClassZip({
    fileSystem: platform.fileSystem,
    services: { userId: 'teacher', client },
    title: 'Key tag',
    models: entries.map(([name], index) => ({
      userId: String(index),
      name,
      scenePath: String(index),
    })),
    maxSizeMm: null,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
  if (!archive) {
    return null;
  }
  const { 'Print-notes.txt': notes, ...stlFiles } = unzipSync(
    new Uint8Array(platform.files.get(archive.path)),
  );
  return { ...archive, notes: strFromU8(notes), stlFiles };
}

test('exports each module as a valid STL', async () => {
  const { stlFiles } = await writeZip([
    ['Ann', createCubeScene(10)],
    ['Ben', createShaperScene([createShape('cube', [0, 10, 0], [20, 20, 20])])],
    ['Cy', createEmptyScene('character')],
  ]);
  expect(
    Object.values(stlFiles).map(
      bytes => inspectStl(Buffer.from(bytes)).defects,
    ),
  ).toEqual([[], [], []]);
});

test('file names are safe, and unique without regard to case', async () => {
  const names = ['../Zoë\n<b>', '=A/B', 'a b', '???'];
  const { stlFiles } = await writeZip(
    names.map(name => [name, createCubeScene(10)]),
  );
  expect(Object.keys(stlFiles)).toEqual([
    'Zoë-b-10mm.stl',
    'A-B-10mm.stl',
    'a-b-10mm-2.stl',
    'design-10mm.stl',
  ]);
});

test('a maximum size shrinks only the models that exceed it', async () => {
  const { stlFiles, results } = await writeZip(
    [
      ['Ann', createCubeScene(300)],
      ['Ben', createCubeScene(10)],
    ],
    { maxSizeMm: 60 },
  );
  const heights = Object.values(stlFiles).map(
    bytes => inspectStl(Buffer.from(bytes)).max[2],
  );
  expect(heights).toEqual([60, 10]);
  expect(results.map(({ warnings }) => warnings)).toEqual([[], []]);
});

test("the notes list each model's warnings", async () => {
  const { notes } = await writeZip([
    ['Ann', createCubeScene(10)],
    ['Ben', LOOSE_SCENE],
  ]);
  expect(notes).toMatch(/Ben-30mm\.stl\s+30 × 10 × 10 mm\s+Loose parts/);
  expect(notes).toMatch(/Ann-10mm\.stl\s+10 × 10 × 10 mm\s+No print warnings/);
});

test('a model that fails is named, and the others are kept', async () => {
  const { stlFiles, notes } = await writeZip([
    ['Ann', null],
    ['Ben', { module: 'clay' }],
    ['Cy', createCubeScene(10)],
  ]);
  expect(Object.keys(stlFiles)).toEqual(['Cy-10mm.stl']);
  expect(notes).toMatch(/Ann\s+Left out: couldn't be downloaded/);
  expect(notes).toMatch(/Ben\s+Left out: couldn't be exported/);
});

test('a large model is written in pieces', async () => {
  const platform = createMemoryPlatform();
  const appendBytes = jest.spyOn(platform.fileSystem, 'appendBytes');
  const { stlFiles } = await writeZip(
    [['Ann', createScene(createCheckerboardGrid(20, [0, 0, 0]))]],
    { platform },
  );
  const [bytes] = Object.values(stlFiles);
  expect(bytes.length).toBeGreaterThan(2_000_000);
  expect(
    Math.max(...appendBytes.mock.calls.map(([, chunk]) => chunk.length)),
  ).toBeLessThan(100_000);
});

test('cancelling leaves no file', async () => {
  const platform = createMemoryPlatform();
  const controller = new AbortController();
  const archive = await writeZip(
    [
      ['Ann', LOOSE_SCENE],
      ['Ben', LOOSE_SCENE],
    ],
    {
      platform,
      signal: controller.signal,
      onProgress: doneCount => doneCount >= 1 && controller.abort(),
    },
  );
  expect(archive).toBeNull();
  expect(platform.files.size).toBe(0);
});

test('a full disk rejects and leaves no file', async () => {
  const platform = createMemoryPlatform();
  platform.faults.isDiskFull = true;
  await expect(
    writeZip([['Ann', LOOSE_SCENE]], { platform }),
  ).rejects.toMatchObject({ code: 'write_failed' });
  expect(platform.files.size).toBe(0);
});

test('a model is named by label, with the display name if that is missing or shared', () => {
  const students = [
    ['Lily', 'Brave Otter'],
    ['lily', 'Sunny Fox'],
    ['', 'Calm Owl'],
    ['Ben', 'Bold Bee'],
  ].map(([label, displayName]) =>
    createFakeStudentProgress({ label, displayName, status: 'submitted' }),
  );
  const models = listSubmittedModels([
    ...students,
    createFakeStudentProgress(),
  ]);
  expect(models.map(({ name }) => name)).toEqual([
    'Lily (Brave Otter)',
    'lily (Sunny Fox)',
    'Calm Owl',
    'Ben',
  ]);
});

import { assertForRandomGrids } from '../../../../dev/modeling/gridArbitraries';
import {
  createGrid,
  createScene,
  listVoxels,
} from '../../../../dev/modeling/sampleGrids';
import { LOW_MEMORY_MAX_UNDO_STEPS } from '../../History';
import { createEmptyScene } from '../../scene';
import { VoxelDocument } from '../VoxelDocument';

const createDesign = options =>
  new VoxelDocument(createEmptyScene('blocker'), options);

function addVoxels(design, count) {
  for (let index = 0; index < count; index++) {
    const transaction = design.beginTransaction();
    transaction.addVoxel([index % 64, index >> 6, 0], 3);
    transaction.commit();
  }
}

test('runs use the cell order x + 64 y + 4096 z', () => {
  const voxelRuns = [
    [0, 4096 + 127],
    [3, 2],
  ];
  const design = new VoxelDocument({
    ...createEmptyScene('blocker'),
    voxelRuns,
  });
  expect(listVoxels(design.grid)).toEqual([
    [63, 1, 1, 3],
    [0, 2, 1, 3],
  ]);
});

test('a full grid is one run', () => {
  const design = new VoxelDocument(createScene(createGrid(() => 16)));
  expect(design.toScene().voxelRuns).toEqual([[16, 262144]]);
  expect(design.grid.voxelCount).toBe(262144);
});

test('opening a scene restores its voxels, count and bounds', () => {
  assertForRandomGrids(grid => {
    const design = new VoxelDocument(createScene(grid));
    const voxels = listVoxels(grid);
    const getCoordinates = axis => voxels.map(voxel => voxel[axis]);
    expect(listVoxels(design.grid)).toEqual(voxels);
    expect(design.grid.voxelCount).toBe(voxels.length);
    expect(design.getBounds()).toEqual({
      min: [0, 1, 2].map(axis => Math.min(...getCoordinates(axis))),
      max: [0, 1, 2].map(axis => Math.max(...getCoordinates(axis)) + 1),
    });
  });
});

test('bounds shrink on undo', () => {
  const design = createDesign();
  addVoxels(design, 2);
  expect(design.getBounds().max).toEqual([2, 1, 1]);
  design.undo();
  expect(design.getBounds().max).toEqual([1, 1, 1]);
  design.undo();
  expect(design.getBounds()).toBeNull();
});

test.each([
  [undefined, 100],
  [LOW_MEMORY_MAX_UNDO_STEPS, 50],
])('maxUndoSteps %s keeps %i steps', (maxUndoSteps, expectedCount) => {
  const design = createDesign({ maxUndoSteps });
  addVoxels(design, 120);
  while (design.canUndo()) {
    design.undo();
  }
  expect(design.grid.voxelCount).toBe(120 - expectedCount);
});

test('100 single-voxel steps take under 100 kB', () => {
  const design = createDesign();
  addVoxels(design, 100);
  const retainedBytes = design.history.undoStack.reduce(
    (total, command) => total + command.changes.buffer.byteLength,
    0,
  );
  expect(design.history.getByteLength()).toBe(retainedBytes);
  expect(retainedBytes).toBeLessThan(100000);
});

test('a new edit discards the redo steps', () => {
  const design = createDesign();
  addVoxels(design, 1);
  design.undo();
  addVoxels(design, 1);
  expect(design.canRedo()).toBe(false);
});

test('listeners hear committed changes only', () => {
  const design = createDesign();
  const versions = [];
  design.subscribe(() => versions.push(design.getVersion()));
  const transaction = design.beginTransaction();
  transaction.addVoxel([0, 0, 0], 1);
  transaction.flushChanges();
  design.redo();
  design.setExportScale(1);
  expect(versions).toEqual([]);
  addVoxels(design, 1);
  design.setExportScale(2);
  design.undo();
  expect(versions).toEqual([1, 2, 3]);
});

test('a save in mid-stroke leaves out the stroke', () => {
  const design = createDesign();
  addVoxels(design, 1);
  design.beginTransaction().addVoxel([1, 0, 0], 3);
  expect(design.toScene().voxelRuns).toEqual([[3, 1]]);
  expect(design.grid.voxelCount).toBe(2);
});

test('unknown optional fields survive editing', () => {
  const design = new VoxelDocument({
    ...createEmptyScene('blocker'),
    note: 'kept',
  });
  expect(design.toScene().note).toBe('kept');
});

test('flood fill recolours what a cell-by-cell search finds', () => {
  assertForRandomGrids(grid => {
    const design = new VoxelDocument(createScene(grid));
    const [seedX, seedY, seedZ, seedColor] = listVoxels(grid).pop();
    const nextColor = (seedColor % 16) + 1;
    const fillCell = (x, y, z) => {
      if (grid.getVoxel(x, y, z) === seedColor) {
        grid.setVoxel(x, y, z, nextColor);
        [-1, 1].forEach(step => {
          fillCell(x + step, y, z);
          fillCell(x, y + step, z);
          fillCell(x, y, z + step);
        });
      }
    };
    fillCell(seedX, seedY, seedZ);
    design.beginTransaction().floodFillRegion([seedX, seedY, seedZ], nextColor);
    expect(listVoxels(design.grid)).toEqual(listVoxels(grid));
  });
});

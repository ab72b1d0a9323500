import fc from 'fast-check';

import { assertForRandomGrids } from '../../../../../dev/modeling/gridArbitraries';
import {
  createGrid,
  listVoxels,
} from '../../../../../dev/modeling/sampleGrids';
import {
  createCubeDesign,
  createDesign,
  createRay,
  createTool,
  dragPoints,
  dragRays,
} from '../../../../../dev/modeling/toolStrokes';
import { BLOCKER_TOOL_IDS } from '..';

describe.each(BLOCKER_TOOL_IDS)('%s', toolId => {
  const points = [
    [29.5, 6, 30.5],
    [30.5, 6, 33.5],
  ];

  test('a drag is one undo step', () => {
    const design = createCubeDesign();
    dragPoints(createTool(toolId, design), ...points);
    expect(design.toScene()).not.toEqual(createCubeDesign().toScene());
    design.undo();
    expect(design.toScene()).toEqual(createCubeDesign().toScene());
  });

  test.each([
    ['cancelStroke', tool => tool.cancelStroke()],
    ['undo', tool => tool.document.undo()],
  ])(
    '%s rolls back the stroke and ignores the rest of it',
    (_, interruptStroke) => {
      const design = createCubeDesign();
      const tool = createTool(toolId, design);
      tool.beginStroke(createRay(points[0]));
      interruptStroke(tool);
      tool.moveStroke(createRay(points[1]));
      tool.endStroke();
      expect(design.toScene()).toEqual(createCubeDesign().toScene());
      expect(design.canUndo()).toBe(false);
    },
  );

  test('mirroring keeps a symmetric model symmetric', () => {
    const design = createDesign(
      createGrid(x => (x < 2 || x > 3 ? 1 : 0), 6, [29, 0, 29]),
    );
    dragPoints(createTool(toolId, design, { isMirrored: true }), ...points);
    const voxels = listVoxels(design.grid);
    expect(design.canUndo()).toBe(true);
    expect(
      voxels.map(([x, y, z]) => design.grid.getVoxel(63 - x, y, z)),
    ).toEqual(voxels.map(voxel => voxel[3]));
  });
});

test('undoing random strokes restores the start, and redoing them the end', () => {
  const offset = fc
    .integer({ min: -20, max: 70 })
    .map(value => value / 10 + 0.01);
  const stroke = fc.record({
    toolId: fc.constantFrom(...BLOCKER_TOOL_IDS),
    colorIndex: fc.integer({ min: 1, max: 16 }),
    isMirrored: fc.boolean(),
    origin: fc.constantFrom([90, 80, 100], [-30, 50, 20], [32, 120, 33]),
    offsets: fc.array(fc.tuple(offset, offset, offset), {
      minLength: 1,
      maxLength: 4,
    }),
  });
  const getState = design => ({
    scene: design.toScene(),
    count: design.grid.voxelCount,
    bounds: design.getBounds(),
  });
  assertForRandomGrids(
    (grid, strokes) => {
      const design = createDesign(grid);
      const { min } = grid.getBounds();
      const initialState = getState(design);
      strokes.forEach(({ toolId, origin, offsets, ...options }) => {
        const rays = offsets.map(point =>
          createRay(
            point.map((value, axis) => value + min[axis]),
            origin,
          ),
        );
        const tool = createTool(toolId, design, options);
        dragRays(tool, rays);
        dragRays(tool, rays);
      });
      const finalState = getState(design);
      while (design.canUndo()) {
        design.undo();
      }
      expect(getState(design)).toEqual(initialState);
      while (design.canRedo()) {
        design.redo();
      }
      expect(getState(design)).toEqual(finalState);
    },
    { extraArbitrary: fc.array(stroke, { minLength: 3, maxLength: 12 }) },
  );
});

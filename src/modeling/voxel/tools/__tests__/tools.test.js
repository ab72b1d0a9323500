import {
  createGridFromCells,
  listVoxels,
} from '../../../../../dev/modeling/sampleGrids';
import {
  createCubeDesign,
  createDesign,
  createDownwardRay,
  createRay,
  createTool,
  dragPoints,
  dragRays,
} from '../../../../../dev/modeling/toolStrokes';
import { findLooseParts } from '../../../export';
import { getBuildPlateBounds } from '..';

describe('build plate', () => {
  test('starts as 12 x 12 cells at the centre', () => {
    expect(getBuildPlateBounds(createDesign().grid)).toEqual({
      min: [26, 26],
      max: [38, 38],
    });
  });

  test('keeps a margin around the model, within the grid', () => {
    expect(getBuildPlateBounds(createGridFromCells([[1, 9, 40]]))).toEqual({
      min: [0, 26],
      max: [38, 44],
    });
  });

  test('is the only floor on which a stroke starts', () => {
    const design = createDesign();
    const tool = createTool('place', design);
    expect(tool.hasTarget(createRay([37.5, 0, 30]))).toBe(true);
    expect(tool.hasTarget(createRay([38.5, 0, 30]))).toBe(false);
    dragPoints(tool, [38.5, 0, 30], [30, 0, 30]);
    expect(design.isEmpty()).toBe(true);
  });

  test('is not a target from below', () => {
    expect(
      createTool('place', createDesign()).hasTarget(
        createRay([32, 0, 32], [32, -20, 50]),
      ),
    ).toBe(false);
  });
});

describe('place', () => {
  test('a tap that shakes across a cell edge adds one voxel', () => {
    const design = createDesign();
    dragPoints(createTool('place', design), [30.95, 0, 30.5], [31.1, 0, 30.5]);
    expect(listVoxels(design.grid)).toEqual([[30, 0, 30, 5]]);
  });

  test('a stroke back over its own voxels stays on the floor', () => {
    const design = createDesign();
    dragPoints(
      createTool('place', design),
      [28.5, 0, 30.5],
      [35.5, 0, 30.5],
      [28.5, 0, 30.5],
    );
    expect(design.getBounds()).toEqual({ min: [28, 0, 30], max: [36, 1, 31] });
  });

  test('a fast diagonal drag is face-connected', () => {
    const design = createDesign();
    dragPoints(createTool('place', design), [27.5, 0, 27.5], [47.5, 0, 40.5]);
    expect(design.grid.voxelCount).toBe(20 + 13 + 1);
    expect(findLooseParts(design.grid).connectedComponentCount).toBe(1);
  });

  test('a drag up from a side face draws a column', () => {
    const design = createDesign(createGridFromCells([[30, 0, 30]]));
    dragPoints(createTool('place', design), [30.5, 0.5, 31], [30.5, 5.5, 31]);
    expect(design.getBounds()).toEqual({ min: [30, 0, 30], max: [31, 6, 32] });
    expect(design.grid.voxelCount).toBe(7);
  });

  test('a drag past the border stops there', () => {
    const design = createDesign();
    dragPoints(createTool('place', design), [30.5, 0, 30.5], [200, 0, 30.5]);
    expect(design.getBounds()).toEqual({ min: [30, 0, 30], max: [64, 1, 31] });
  });

  test('a ray above the horizon draws nothing', () => {
    const design = createDesign();
    dragPoints(createTool('place', design), [30.5, 0, 30.5], [30, 60, 0]);
    expect(design.grid.voxelCount).toBe(1);
  });

  test('a tap on the top of the grid is no undo step', () => {
    const design = createDesign(createGridFromCells([[5, 63, 5]]));
    dragRays(createTool('place', design), [createDownwardRay(5.5, 5.5)]);
    expect(design.canUndo()).toBe(false);
  });

  test('the current cell and its reflection are previewed until release', () => {
    const tool = createTool('place', createDesign(), { isMirrored: true });
    tool.beginStroke(createRay([30.5, 0, 30.5]));
    expect(tool.getPreviewBoxes()).toEqual([
      { min: [30, 0, 30], max: [31, 1, 31] },
      { min: [33, 0, 30], max: [34, 1, 31] },
    ]);
    tool.endStroke();
    expect(tool.getPreviewBoxes()).toEqual([]);
  });
});

describe('remove, paint and fill', () => {
  test('a resting finger removes one voxel', () => {
    const design = createCubeDesign();
    const points = [0, 0.3, 0, 0.3, 0].map(offset => [31.4 + offset, 6, 31.5]);
    dragPoints(createTool('remove', design), ...points);
    expect(design.grid.voxelCount).toBe(215);
  });

  test('a fast drag there and back removes one row', () => {
    const design = createCubeDesign();
    dragPoints(
      createTool('remove', design),
      [29.5, 6, 31.5],
      [34.5, 6, 31.5],
      [29.5, 6, 31.5],
    );
    expect(design.grid.voxelCount).toBe(210);
  });

  test('paint follows the surface around an edge and adds nothing', () => {
    const design = createCubeDesign();
    dragPoints(
      createTool('paint', design),
      [31.5, 6, 33.5],
      [31.5, 6, 34.9],
      [31.5, 3.5, 35],
    );
    expect(listVoxels(design.grid).filter(voxel => voxel[3] === 5)).toEqual([
      [31, 5, 33, 5],
      [31, 3, 34, 5],
      [31, 4, 34, 5],
      [31, 5, 34, 5],
    ]);
    expect(design.grid.voxelCount).toBe(216);
  });

  test('fill stops at another colour and at an edge contact', () => {
    const design = createDesign(
      createGridFromCells([
        [30, 0, 30],
        [31, 0, 30],
        [32, 0, 30, 2],
        [32, 0, 31],
      ]),
    );
    dragRays(createTool('fill', design), [
      createDownwardRay(30.5, 30.5),
      createDownwardRay(32.5, 31.5),
    ]);
    expect(listVoxels(design.grid).map(voxel => voxel[3])).toEqual([
      5, 5, 2, 1,
    ]);
  });

  test.each(['paint', 'fill'])(
    '%s with the same colour is no undo step',
    toolId => {
      const design = createCubeDesign();
      dragPoints(
        createTool(toolId, design, { colorIndex: 1 }),
        [31.5, 6, 31.5],
      );
      expect(design.getVersion()).toBe(0);
    },
  );
});

describe('box-fill', () => {
  const drawBase = tool => dragPoints(tool, [28.5, 0, 28.5], [30.5, 0, 31.5]);

  test('a second drag pulls the rectangle up into a box', () => {
    const design = createDesign();
    const tool = createTool('boxFill', design);
    drawBase(tool);
    expect(tool.canExtrude()).toBe(true);
    dragPoints(tool, [29.5, 1, 29.5], [29.5, 9, 29.5], [29.5, 5, 29.5]);
    expect(design.getBounds()).toEqual({ min: [28, 0, 28], max: [31, 5, 32] });
    expect(design.grid.voxelCount).toBe(3 * 5 * 4);
    expect(tool.canExtrude()).toBe(false);
  });

  test('seen from above, the length of the drag sets the height', () => {
    const design = createDesign();
    const tool = createTool('boxFill', design);
    drawBase(tool);
    dragRays(tool, [
      createDownwardRay(29.5, 29.5),
      createDownwardRay(29.5, 26.5),
    ]);
    expect(design.getBounds().max[1]).toBe(4);
  });

  test('a box stops at the top of the grid', () => {
    const design = createDesign();
    const tool = createTool('boxFill', design);
    drawBase(tool);
    dragPoints(tool, [29.5, 1, 29.5], [29.5, 90, 29.5]);
    expect(design.grid.voxelCount).toBe(3 * 64 * 4);
  });

  test('undo deselects the rectangle', () => {
    const design = createDesign();
    const tool = createTool('boxFill', design);
    drawBase(tool);
    design.undo();
    expect(tool.getPreviewBoxes()).toEqual([]);
  });

  test('existing voxels keep their colour', () => {
    const design = createDesign(createGridFromCells([[28, 0, 31, 2]]));
    drawBase(createTool('boxFill', design));
    expect(design.grid.voxelCount).toBe(12);
    expect(design.grid.getVoxel(28, 0, 31)).toBe(2);
  });
});

import { createBlockerTool } from '../../src/modeling/voxel/tools';
import { VoxelDocument } from '../../src/modeling/voxel/VoxelDocument';
import { createGrid, createGridFromCells, createScene } from './sampleGrids';

const CAMERA_POSITION = [44, 40, 70];

export const createDesign = (grid = createGridFromCells([])) =>
  new VoxelDocument(createScene(grid));
export const createCubeDesign = () =>
  createDesign(createGrid(() => 1, 6, [29, 0, 29]));
export const createTool = (toolId, design, options) =>
  createBlockerTool(toolId, design, { colorIndex: 5, ...options });
export const createRay = (point, origin = CAMERA_POSITION) => ({
  origin,
  direction: point.map((value, axis) => value - origin[axis]),
});
export const createDownwardRay = (x, z) => ({
  origin: [x, 90, z],
  direction: [0, -1, 0],
});

export function dragRays(tool, [firstRay, ...otherRays]) {
  tool.beginStroke(firstRay);
  otherRays.forEach(ray => tool.moveStroke(ray));
  tool.endStroke();
}

export const dragPoints = (tool, ...points) =>
  dragRays(
    tool,
    points.map(point => createRay(point)),
  );

import { WORD_STRIDE_Y, WORD_STRIDE_Z } from '../voxel/gridLayout';
import { measureComponents } from './measureComponents';
import { PlaneRegion } from './PlaneRegion';

/** Measurements of a non-empty grid that several rules share. Each is computed on first use. */
export class ModelAnalysis {
  constructor(grid) {
    this.grid = grid;
    this.bounds = grid.getBounds();
    this.components = null;
    this.silhouettes = null;
  }

  getComponents() {
    this.components ??= measureComponents(this.grid);
    return this.components;
  }

  /**
   * Returns the model's projections along each axis, each as `{ region, plane }`. Columns and rows
   * are x and y in `front`, z and y in `side`, and x and z in `top`.
   */
  getSilhouettes() {
    this.silhouettes ??= projectGrid(this.grid, this.bounds);
    return this.silhouettes;
  }
}

function projectGrid({ occupancy }, bounds) {
  const createSilhouette = (columnAxis, rowAxis) => {
    const region = new PlaneRegion(bounds, columnAxis, rowAxis);
    return { region, plane: region.createPlane() };
  };
  const front = createSilhouette(0, 1);
  const side = createSilhouette(2, 1);
  const top = createSilhouette(0, 2);
  const frontPlane = front.plane;
  const sidePlane = side.plane;
  const topPlane = top.plane;
  const { wordIndices } = front.region;
  const wordCount = wordIndices.length;
  for (let z = bounds.min[2]; z < bounds.max[2]; z++) {
    const sliceOffset = z * WORD_STRIDE_Z;
    const topOffset = z * WORD_STRIDE_Y;
    const sideWord = z >> 4;
    const sideBit = 1 << (z & 15);
    for (let index = 0; index < wordCount; index++) {
      const wordIndex = wordIndices[index];
      const mask = occupancy[sliceOffset + wordIndex];
      if (mask !== 0) {
        frontPlane[wordIndex] |= mask;
        sidePlane[(wordIndex & ~3) | sideWord] |= sideBit;
        topPlane[topOffset | (wordIndex & 3)] |= mask;
      }
    }
  }
  return { front, side, top };
}

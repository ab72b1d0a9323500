import {
  CHUNK_SIZE,
  GRID_SIZE,
  WORD_STRIDE_Y,
  WORD_STRIDE_Z,
} from '../../../modeling/voxel/gridLayout';

/** Sets `texels[x + 64 z]` to 255 where the column at (x, z) holds a voxel, and to 0 elsewhere. */
export function writeFootprint(grid, texels) {
  texels.fill(0);
  const bounds = grid.getBounds();
  if (!bounds) {
    return;
  }
  const { occupancy } = grid;
  const [, minY, minZ] = bounds.min;
  const [, maxY, maxZ] = bounds.max;
  for (let z = minZ; z < maxZ; z++) {
    for (let wordX = 0; wordX < WORD_STRIDE_Y; wordX++) {
      let mask = 0;
      for (let y = minY; y < maxY; y++) {
        mask |= occupancy[wordX + y * WORD_STRIDE_Y + z * WORD_STRIDE_Z];
      }
      for (let x = wordX * CHUNK_SIZE; mask !== 0; x++, mask >>= 1) {
        texels[x + z * GRID_SIZE] = (mask & 1) * 255;
      }
    }
  }
}

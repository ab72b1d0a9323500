import { FULL_WORD_MASK, WORD_COUNT } from './gridLayout';
import { VoxelGrid } from './VoxelGrid';

/** Builds a grid from validated `[colorIndex, length]` runs. */
export function decodeVoxelRuns(voxelRuns) {
  const grid = new VoxelGrid();
  const { cells, occupancy } = grid;
  let start = 0;
  for (let runIndex = 0; runIndex < voxelRuns.length; runIndex++) {
    const run = voxelRuns[runIndex];
    const colorIndex = run[0];
    const end = start + run[1];
    if (colorIndex !== 0 && end === start + 1) {
      cells[start] = colorIndex;
      occupancy[start >> 4] |= 1 << (start & 15);
    } else if (colorIndex !== 0) {
      cells.fill(colorIndex, start, end);
      const lastWord = (end - 1) >> 4;
      let mask = FULL_WORD_MASK << (start & 15);
      for (let wordIndex = start >> 4; wordIndex < lastWord; wordIndex++) {
        occupancy[wordIndex] |= mask;
        mask = FULL_WORD_MASK;
      }
      occupancy[lastWord] |= mask & (FULL_WORD_MASK >> (15 - ((end - 1) & 15)));
    }
    start = end;
  }
  grid.recountVoxels();
  return grid;
}

/** Returns the grid as `[colorIndex, length]` runs, without the trailing empty run. */
export function encodeVoxelRuns({ cells, packedCells, occupancy }) {
  const voxelRuns = [];
  let runColor = cells[0];
  let runStart = 0;
  for (let wordIndex = 0; wordIndex < WORD_COUNT; wordIndex++) {
    if (runColor === 0 && occupancy[wordIndex] === 0) {
      continue;
    }
    for (
      let group = wordIndex * 4, endGroup = group + 4;
      group < endGroup;
      group++
    ) {
      if (packedCells[group] === runColor * 0x01010101) {
        continue;
      }
      for (
        let cellIndex = group * 4, end = cellIndex + 4;
        cellIndex < end;
        cellIndex++
      ) {
        const colorIndex = cells[cellIndex];
        if (colorIndex !== runColor) {
          voxelRuns.push([runColor, cellIndex - runStart]);
          runColor = colorIndex;
          runStart = cellIndex;
        }
      }
    }
  }
  if (runColor !== 0) {
    voxelRuns.push([runColor, cells.length - runStart]);
  }
  return voxelRuns;
}

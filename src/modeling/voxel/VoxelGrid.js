import {
  BIT_INDICES,
  CELL_COUNT,
  CHUNK_COUNT,
  countBits,
  FULL_WORD_MASK,
  getCellIndex,
  getChunkIndexOfWord,
  getChunkOrigin,
  GRID_SIZE,
  isInsideGrid,
  WORD_COUNT,
} from './gridLayout';
import { validateColorIndex } from './palette';

/**
 * A 64 x 64 x 64 grid of colour indices, with one occupancy bit per cell so that meshing, picking
 * and flood filling handle 16 cells at a time. gridLayout.js defines cells, words and chunks.
 */
export class VoxelGrid {
  constructor() {
    this.cells = new Uint8Array(CELL_COUNT);
    /** `cells`, four to an element. */
    this.packedCells = new Int32Array(this.cells.buffer);
    this.occupancy = new Uint16Array(WORD_COUNT);
    this.voxelCount = 0;
    this.chunkVoxelCounts = new Uint16Array(CHUNK_COUNT);
    /** An element changes whenever that chunk's display mesh may have changed. */
    this.chunkVersions = new Uint32Array(CHUNK_COUNT);
    this.cachedBounds = null;
    this.listeners = new Set();
  }

  /** Returns the cell's colour index: 0 if it is empty or outside the grid. */
  getVoxel(x, y, z) {
    return isInsideGrid(x, y, z) ? this.cells[getCellIndex(x, y, z)] : 0;
  }

  /** Sets one cell outside any history. A cell outside the grid is ignored. */
  setVoxel(x, y, z, colorIndex) {
    validateColorIndex(colorIndex);
    if (isInsideGrid(x, y, z)) {
      this.writeWord(getCellIndex(x, y, z) >> 4, 1 << (x & 15), colorIndex);
      this.notifyListeners();
    }
  }

  /** Sets the cells that `mask` selects in a word. The caller notifies the listeners. */
  writeWord(wordIndex, mask, colorIndex) {
    if (mask === FULL_WORD_MASK) {
      const { packedCells } = this;
      const offset = wordIndex << 2;
      const packedColor = colorIndex * 0x01010101;
      packedCells[offset] = packedColor;
      packedCells[offset + 1] = packedColor;
      packedCells[offset + 2] = packedColor;
      packedCells[offset + 3] = packedColor;
    } else {
      const { cells } = this;
      const offset = wordIndex << 4;
      for (let bits = mask; bits !== 0; bits &= bits - 1) {
        cells[offset + BIT_INDICES[bits & -bits]] = colorIndex;
      }
    }
    const previousMask = this.occupancy[wordIndex];
    const changedMask =
      colorIndex === 0 ? mask & previousMask : mask & ~previousMask;
    const chunkIndex = getChunkIndexOfWord(wordIndex);
    if (changedMask === 0) {
      this.chunkVersions[chunkIndex] += 1;
      return;
    }
    const countChange =
      colorIndex === 0 ? -countBits(changedMask) : countBits(changedMask);
    this.occupancy[wordIndex] = previousMask ^ changedMask;
    this.voxelCount += countChange;
    this.chunkVoxelCounts[chunkIndex] += countChange;
    this.cachedBounds = null;
    this.invalidateChunksAround(wordIndex, changedMask);
  }

  /** A cell hides and shades the faces of its 26 neighbours, which may lie in other chunks. */
  invalidateChunksAround(wordIndex, mask) {
    const { chunkVersions } = this;
    const chunkX = wordIndex & 3;
    const y = (wordIndex >> 2) & 63;
    const z = wordIndex >> 8;
    const minX = mask & 1 && chunkX > 0 ? chunkX - 1 : chunkX;
    const maxX = mask & 0x8000 && chunkX < 3 ? chunkX + 1 : chunkX;
    const minY = y > 0 ? (y - 1) >> 4 : 0;
    const maxY = y < 63 ? (y + 1) >> 4 : 3;
    const maxZ = z < 63 ? (z + 1) >> 4 : 3;
    for (let cz = z > 0 ? (z - 1) >> 4 : 0; cz <= maxZ; cz++) {
      for (let cy = minY; cy <= maxY; cy++) {
        for (let cx = minX; cx <= maxX; cx++) {
          chunkVersions[cx + 4 * cy + 16 * cz] += 1;
        }
      }
    }
  }

  /** Derives the counts of a new grid whose `cells` and `occupancy` were written directly. */
  recountVoxels() {
    const { occupancy, chunkVoxelCounts } = this;
    chunkVoxelCounts.fill(0);
    for (let wordIndex = 0; wordIndex < WORD_COUNT; wordIndex++) {
      const mask = occupancy[wordIndex];
      if (mask !== 0) {
        chunkVoxelCounts[getChunkIndexOfWord(wordIndex)] += countBits(mask);
      }
    }
    this.voxelCount = chunkVoxelCounts.reduce(
      (total, count) => total + count,
      0,
    );
    this.cachedBounds = null;
  }

  /** Returns the mask of the cells in a word that hold `colorIndex`. */
  getColorMask(wordIndex, colorIndex) {
    const { packedCells } = this;
    const packedColor = colorIndex * 0x01010101;
    const offset = wordIndex * 4;
    if (
      packedCells[offset] === packedColor &&
      packedCells[offset + 1] === packedColor &&
      packedCells[offset + 2] === packedColor &&
      packedCells[offset + 3] === packedColor
    ) {
      return FULL_WORD_MASK;
    }
    let mask = 0;
    for (let group = 0; group < 4; group++) {
      const difference = packedCells[offset + group] ^ packedColor;
      const groupMask =
        difference === 0
          ? 15
          : (difference & 0xff ? 0 : 1) |
            (difference & 0xff00 ? 0 : 2) |
            (difference & 0xff0000 ? 0 : 4) |
            (difference >> 24 ? 0 : 8);
      mask |= groupMask << (group * 4);
    }
    return mask;
  }

  /**
   * Returns the bounding box, `max` exclusive. The object is the same until occupancy changes.
   * @returns {{ min: number[], max: number[] } | null} null for an empty grid
   */
  getBounds() {
    if (this.cachedBounds === null && this.voxelCount > 0) {
      this.cachedBounds = computeBounds(this);
    }
    return this.cachedBounds;
  }

  clone() {
    const copy = new VoxelGrid();
    copy.cells.set(this.cells);
    copy.occupancy.set(this.occupancy);
    copy.chunkVoxelCounts.set(this.chunkVoxelCounts);
    copy.voxelCount = this.voxelCount;
    return copy;
  }

  /** Calls `listener` after every change, also in mid-stroke. Returns the unsubscribe function. */
  subscribe(listener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  notifyListeners() {
    this.listeners.forEach(listener => listener());
  }
}

function computeBounds({ occupancy, chunkVoxelCounts }) {
  const min = [GRID_SIZE, GRID_SIZE, GRID_SIZE];
  const max = [0, 0, 0];
  const includeMask = (axis, origin, mask) => {
    min[axis] = Math.min(min[axis], origin + BIT_INDICES[mask & -mask]);
    max[axis] = Math.max(max[axis], origin + 32 - Math.clz32(mask));
  };
  for (let chunkIndex = 0; chunkIndex < CHUNK_COUNT; chunkIndex++) {
    if (chunkVoxelCounts[chunkIndex] === 0) {
      continue;
    }
    const [originX, originY, originZ] = getChunkOrigin(chunkIndex);
    const firstWord = getCellIndex(originX, originY, originZ) >> 4;
    let maskX = 0;
    let maskY = 0;
    let maskZ = 0;
    for (let z = 0; z < 16; z++) {
      for (let y = 0; y < 16; y++) {
        const mask = occupancy[firstWord + 4 * y + 256 * z];
        if (mask !== 0) {
          maskX |= mask;
          maskY |= 1 << y;
          maskZ |= 1 << z;
        }
      }
    }
    includeMask(0, originX, maskX);
    includeMask(1, originY, maskY);
    includeMask(2, originZ, maskZ);
  }
  return { min, max };
}

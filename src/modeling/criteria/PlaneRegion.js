import { findConnectedRegion } from '../voxel/connectedRegion';
import {
  BIT_INDICES,
  FULL_WORD_MASK,
  WORD_STRIDE_Y,
  WORD_STRIDE_Z,
} from '../voxel/gridLayout';

/** The spare row lets an erosion read the row after the last. */
const PLANE_LENGTH = WORD_STRIDE_Z + WORD_STRIDE_Y;

function ignoreCells() {}

/** Returns the mask of the columns of `word` (0 to 3) that lie in [start, end). */
function getRangeMask(word, start, end) {
  const lowBit = Math.min(Math.max(start - word * 16, 0), 16);
  const highBit = Math.min(Math.max(end - word * 16, 0), 16);
  return ((1 << highBit) - (1 << lowBit)) & FULL_WORD_MASK;
}

/**
 * A rectangle of a 64 x 64 bit plane, and the operations on planes that are empty outside it.
 * A plane has the layout of the z = 0 slice of a grid's occupancy: four 16-bit words a row.
 */
export class PlaneRegion {
  /** The rectangle is `bounds` projected onto `columnAxis` and `rowAxis`. */
  constructor({ min, max }, columnAxis, rowAxis) {
    const start = min[columnAxis];
    const end = max[columnAxis];
    /** Parallel arrays, with one element for each word that the rectangle touches. */
    this.wordIndices = [];
    this.insideMasks = [];
    this.borderMasks = [];
    this.openBorderMasks = [];
    for (let word = start >> 4; word <= (end - 1) >> 4; word++) {
      const insideMask = getRangeMask(word, start, end);
      const sideMask =
        getRangeMask(word, start, start + 1) | getRangeMask(word, end - 1, end);
      for (let row = min[rowAxis]; row < max[rowAxis]; row++) {
        const isLastRow = row === max[rowAxis] - 1;
        this.wordIndices.push(row * WORD_STRIDE_Y + word);
        this.insideMasks.push(insideMask);
        this.borderMasks.push(
          isLastRow || row === min[rowAxis] ? insideMask : sideMask,
        );
        this.openBorderMasks.push(isLastRow ? insideMask : sideMask);
      }
    }
  }

  createPlane() {
    return new Uint16Array(PLANE_LENGTH);
  }

  isEmpty(plane) {
    return !this.wordIndices.some(wordIndex => plane[wordIndex] !== 0);
  }

  intersectPlanes(firstPlane, secondPlane) {
    const { wordIndices } = this;
    const result = this.createPlane();
    for (let index = 0; index < wordIndices.length; index++) {
      const wordIndex = wordIndices[index];
      result[wordIndex] = firstPlane[wordIndex] & secondPlane[wordIndex];
    }
    return result;
  }

  unitePlanes(firstPlane, secondPlane) {
    const { wordIndices } = this;
    const result = this.createPlane();
    for (let index = 0; index < wordIndices.length; index++) {
      const wordIndex = wordIndices[index];
      result[wordIndex] = firstPlane[wordIndex] | secondPlane[wordIndex];
    }
    return result;
  }

  /**
   * Returns the empty cells of `plane` that have no edge-connected path out of the rectangle.
   * @param {{ isFirstRowClosed?: boolean }} [options] treats the row before the first as solid
   */
  findEnclosedCells(plane, { isFirstRowClosed = false } = {}) {
    const { wordIndices, insideMasks } = this;
    const exitMasks = isFirstRowClosed
      ? this.openBorderMasks
      : this.borderMasks;
    const enclosed = this.createPlane();
    for (let index = 0; index < wordIndices.length; index++) {
      const wordIndex = wordIndices[index];
      enclosed[wordIndex] = insideMasks[index] & ~plane[wordIndex];
    }
    for (let index = 0; index < wordIndices.length; index++) {
      const wordIndex = wordIndices[index];
      let exits = enclosed[wordIndex] & exitMasks[index];
      while (exits !== 0) {
        findConnectedRegion(
          enclosed,
          wordIndex * 16 + BIT_INDICES[exits & -exits],
          ignoreCells,
        );
        exits &= enclosed[wordIndex];
      }
    }
    return enclosed;
  }

  /** Returns the side of the largest square of set cells, up to `limit`. */
  measureSquare(plane, limit) {
    const eroded = plane.slice();
    let size = this.isEmpty(plane) ? 0 : 1;
    while (
      size > 0 &&
      size < limit &&
      this.erodeColumns(eroded) &&
      this.erodeRows(eroded)
    ) {
      size += 1;
    }
    return size;
  }

  /** Returns the most columns of a set rectangle with `rowCount` rows, up to `limit`. */
  measureColumns(plane, rowCount, limit) {
    const eroded = plane.slice();
    const erodeRows = () => this.erodeRows(eroded);
    return !this.isEmpty(plane) &&
      measureExtent(erodeRows, rowCount) === rowCount
      ? measureExtent(() => this.erodeColumns(eroded), limit)
      : 0;
  }

  /** Returns the most rows of a set rectangle with `columnCount` columns, up to `limit`. */
  measureRows(plane, columnCount, limit) {
    const eroded = plane.slice();
    const erodeColumns = () => this.erodeColumns(eroded);
    return !this.isEmpty(plane) &&
      measureExtent(erodeColumns, columnCount) === columnCount
      ? measureExtent(() => this.erodeRows(eroded), limit)
      : 0;
  }

  /** Clears, in place, each cell whose next column is empty. Returns whether any cell remains. */
  erodeColumns(plane) {
    const { wordIndices } = this;
    let remainingBits = 0;
    for (let index = 0; index < wordIndices.length; index++) {
      const wordIndex = wordIndices[index];
      const mask = plane[wordIndex];
      if (mask !== 0) {
        const carry = (wordIndex & 3) === 3 ? 0 : plane[wordIndex + 1] << 15;
        const erodedMask = mask & ((mask >> 1) | carry);
        plane[wordIndex] = erodedMask;
        remainingBits |= erodedMask;
      }
    }
    return remainingBits !== 0;
  }

  /** Clears, in place, each cell whose next row is empty. Returns whether any cell remains. */
  erodeRows(plane) {
    const { wordIndices } = this;
    let remainingBits = 0;
    for (let index = 0; index < wordIndices.length; index++) {
      const wordIndex = wordIndices[index];
      const erodedMask = plane[wordIndex] & plane[wordIndex + WORD_STRIDE_Y];
      plane[wordIndex] = erodedMask;
      remainingBits |= erodedMask;
    }
    return remainingBits !== 0;
  }
}

/** Returns the extent, up to `limit`, of a non-empty plane: one more than the erosions it survives. */
function measureExtent(erodePlane, limit) {
  let extent = 1;
  while (extent < limit && erodePlane()) {
    extent += 1;
  }
  return extent;
}

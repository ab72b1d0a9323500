import { findConnectedRegion } from './connectedRegion';
import { getCellIndex, GRID_SIZE, isInsideGrid } from './gridLayout';
import {
  appendChange,
  revertChanges,
  VoxelDiffCommand,
} from './VoxelDiffCommand';

/**
 * Edits that show in the grid at once, and end as one undo step or none.
 * A cell is [x, y, z]; cells outside the grid are ignored.
 */
export class VoxelTransaction {
  constructor(grid, onCommit) {
    this.grid = grid;
    this.onCommit = onCommit;
    this.changes = [];
    this.flushedLength = 0;
    this.isOpen = true;
  }

  addVoxel(cell, colorIndex) {
    if (isInsideGrid(...cell) && this.grid.getVoxel(...cell) === 0) {
      this.replaceCell(cell, 0, colorIndex);
    }
  }

  removeVoxel(cell) {
    this.paintVoxel(cell, 0);
  }

  paintVoxel(cell, colorIndex) {
    const previousColor = this.grid.getVoxel(...cell);
    if (previousColor !== 0 && previousColor !== colorIndex) {
      this.replaceCell(cell, previousColor, colorIndex);
    }
  }

  /** Recolours the face-connected voxels that have the colour of `cell`. */
  floodFillRegion(cell, colorIndex) {
    const { grid } = this;
    const previousColor = grid.getVoxel(...cell);
    if (previousColor === 0 || previousColor === colorIndex) {
      return;
    }
    findConnectedRegion(
      grid.occupancy.slice(),
      getCellIndex(...cell),
      (wordIndex, mask) =>
        this.replaceCells(wordIndex, mask, previousColor, colorIndex),
      wordIndex => grid.getColorMask(wordIndex, previousColor),
    );
  }

  /** Adds a voxel to every empty cell of a box, `max` exclusive. */
  fillBox(box, colorIndex) {
    const { occupancy } = this.grid;
    const [minX, minY, minZ] = box.min.map(value => Math.max(value, 0));
    const [maxX, maxY, maxZ] = box.max.map(value => Math.min(value, GRID_SIZE));
    for (let wordX = minX & ~15; wordX < maxX; wordX += 16) {
      const boxMask =
        (1 << Math.min(maxX - wordX, 16)) - (1 << Math.max(minX - wordX, 0));
      for (let z = minZ; z < maxZ; z++) {
        for (let y = minY; y < maxY; y++) {
          const wordIndex = getCellIndex(wordX, y, z) >> 4;
          const mask = boxMask & ~occupancy[wordIndex];
          if (mask !== 0) {
            this.replaceCells(wordIndex, mask, 0, colorIndex);
          }
        }
      }
    }
  }

  replaceCell(cell, previousColor, nextColor) {
    this.replaceCells(
      getCellIndex(...cell) >> 4,
      1 << (cell[0] & 15),
      previousColor,
      nextColor,
    );
  }

  replaceCells(wordIndex, mask, previousColor, nextColor) {
    if (!this.isOpen) {
      throw new Error(
        'transaction is closed; call beginTransaction() for a new one',
      );
    }
    this.grid.writeWord(wordIndex, mask, nextColor);
    appendChange(this.changes, wordIndex, mask, previousColor, nextColor);
  }

  hasChanges() {
    return this.changes.length > 0;
  }

  /** Notifies the grid's listeners, if anything changed since the last call. */
  flushChanges() {
    if (this.changes.length > this.flushedLength) {
      this.flushedLength = this.changes.length;
      this.grid.notifyListeners();
    }
  }

  commit() {
    if (this.isOpen) {
      this.isOpen = false;
      this.flushChanges();
      if (this.hasChanges()) {
        this.onCommit(new VoxelDiffCommand(this.grid, this.changes));
      }
    }
  }

  rollback() {
    if (this.isOpen) {
      this.isOpen = false;
      if (this.hasChanges()) {
        revertChanges(this.grid, this.changes);
        this.grid.notifyListeners();
      }
    }
  }

  /** Returns a copy of the grid as it was when the transaction began. */
  createInitialGrid() {
    const initialGrid = this.grid.clone();
    revertChanges(initialGrid, this.changes);
    return initialGrid;
  }
}

/**
 * Packs one change into two integers: the word and mask of the cells, then their colours.
 * All the cells of a change have the same colour before it, and the same colour after it.
 */
export function appendChange(
  changes,
  wordIndex,
  mask,
  previousColor,
  nextColor,
) {
  changes.push((wordIndex << 16) | mask, (previousColor << 8) | nextColor);
}

/** Undoes packed changes, last first, without notifying the grid's listeners. */
export function revertChanges(grid, changes) {
  for (let index = changes.length - 2; index >= 0; index -= 2) {
    const location = changes[index];
    grid.writeWord(location >> 16, location & 0xffff, changes[index + 1] >> 8);
  }
}

/** The history command for a voxel edit: 8 bytes for each changed group of up to 16 cells. */
export class VoxelDiffCommand {
  constructor(grid, changes) {
    this.grid = grid;
    this.changes = new Int32Array(changes);
    this.byteLength = this.changes.byteLength;
  }

  execute() {
    const { grid, changes } = this;
    for (let index = 0, end = changes.length; index < end; index += 2) {
      const location = changes[index];
      grid.writeWord(
        location >> 16,
        location & 0xffff,
        changes[index + 1] & 0xff,
      );
    }
    grid.notifyListeners();
  }

  undo() {
    revertChanges(this.grid, this.changes);
    this.grid.notifyListeners();
  }
}

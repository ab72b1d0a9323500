import { DesignDocument } from '../DesignDocument';
import { decodeVoxelRuns, encodeVoxelRuns } from './voxelRuns';
import { VoxelTransaction } from './VoxelTransaction';

/** An open Blocker design. */
export class VoxelDocument extends DesignDocument {
  /**
   * @param {object} scene a validated Blocker scene
   * @param {{ maxUndoSteps?: number }} [options]
   */
  constructor(scene, options) {
    super(scene, options);
    const { voxelRuns, ...otherFields } = scene;
    this.otherFields = otherFields;
    this.palette = scene.palette;
    this.grid = decodeVoxelRuns(voxelRuns);
    this.transaction = null;
  }

  /** Starts an undo step. A transaction that is still open is rolled back. */
  beginTransaction() {
    this.transaction?.rollback();
    this.transaction = new VoxelTransaction(this.grid, command =>
      this.commitCommand(command),
    );
    return this.transaction;
  }

  undo() {
    this.transaction?.rollback();
    super.undo();
  }

  redo() {
    this.transaction?.rollback();
    super.redo();
  }

  isEmpty() {
    return this.grid.voxelCount === 0;
  }

  /** Returns `{ min, max }` in scene millimetres, `max` exclusive, or null when empty. */
  getBounds() {
    return this.grid.getBounds();
  }

  /** Returns the committed design: an autosave in mid-stroke leaves out that stroke. */
  toScene() {
    const grid = this.transaction?.isOpen
      ? this.transaction.createInitialGrid()
      : this.grid;
    return {
      ...this.otherFields,
      exportScale: this.exportScale,
      voxelRuns: encodeVoxelRuns(grid),
    };
  }
}

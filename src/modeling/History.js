export const DEFAULT_MAX_UNDO_STEPS = 100;
export const LOW_MEMORY_MAX_UNDO_STEPS = 50;

/**
 * One undo step. It holds the difference that it makes, never a copy of the design.
 * @typedef {object} Command
 * @property {() => void} execute
 * @property {() => void} undo
 * @property {number} byteLength size of the stored difference
 */

/** A bounded undo and redo stack, independent of what the commands edit. */
export class History {
  constructor(maxUndoSteps = DEFAULT_MAX_UNDO_STEPS) {
    if (!Number.isInteger(maxUndoSteps) || maxUndoSteps < 1) {
      throw new RangeError(
        `maxUndoSteps must be a positive integer, got ${maxUndoSteps}`,
      );
    }
    this.maxUndoSteps = maxUndoSteps;
    this.undoStack = [];
    this.redoStack = [];
  }

  /** @param {Command} command a command whose change is already applied */
  recordCommand(command) {
    this.redoStack = [];
    this.undoStack.push(command);
    if (this.undoStack.length > this.maxUndoSteps) {
      this.undoStack.shift();
    }
  }

  canUndo() {
    return this.undoStack.length > 0;
  }

  canRedo() {
    return this.redoStack.length > 0;
  }

  /** @returns {boolean} whether there was a step to undo */
  undo() {
    const command = this.undoStack.pop();
    if (!command) {
      return false;
    }
    command.undo();
    this.redoStack.push(command);
    return true;
  }

  /** @returns {boolean} whether there was a step to redo */
  redo() {
    const command = this.redoStack.pop();
    if (!command) {
      return false;
    }
    command.execute();
    this.undoStack.push(command);
    return true;
  }

  getByteLength() {
    return [...this.undoStack, ...this.redoStack].reduce(
      (total, command) => total + command.byteLength,
      0,
    );
  }
}

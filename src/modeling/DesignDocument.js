import { History } from './History';
import { validateExportScale } from './scene';

/** What the open design of every module has: a history, an export scale and change listeners. */
export class DesignDocument {
  constructor(scene, { maxUndoSteps } = {}) {
    this.history = new History(maxUndoSteps);
    this.exportScale = scene.exportScale ?? 1;
    this.version = 0;
    this.listeners = new Set();
    // Bound, because useSyncExternalStore calls them without a receiver.
    this.subscribe = this.subscribe.bind(this);
    this.getVersion = this.getVersion.bind(this);
  }

  /** Calls `listener` after each committed change. Returns the function that unsubscribes. */
  subscribe(listener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  getVersion() {
    return this.version;
  }

  /** The scale is saved with the design, but is not an undo step: the editor does not show it. */
  setExportScale(scale) {
    validateExportScale(scale);
    if (scale !== this.exportScale) {
      this.exportScale = scale;
      this.notifyListeners();
    }
  }

  /** @param {import('./History').Command} command a command whose change is already applied */
  commitCommand(command) {
    this.history.recordCommand(command);
    this.notifyListeners();
  }

  canUndo() {
    return this.history.canUndo();
  }

  canRedo() {
    return this.history.canRedo();
  }

  undo() {
    if (this.history.undo()) {
      this.notifyListeners();
    }
  }

  redo() {
    if (this.history.redo()) {
      this.notifyListeners();
    }
  }

  notifyListeners() {
    this.version += 1;
    this.listeners.forEach(listener => listener());
  }
}

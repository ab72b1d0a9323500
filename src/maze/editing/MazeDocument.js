import { DesignDocument } from '../../modeling/DesignDocument';
import { isSameLayout } from '../grid';
import { isBlank } from './layoutEdits';

/** The open maze. A layout is under 2 kB, so an undo step holds the whole of it. */
export class MazeDocument extends DesignDocument {
  constructor(layout) {
    super({});
    this.layout = layout;
    this.preview = null;
  }

  /** The layout on screen, which includes a running stroke. */
  getVisibleLayout = () => this.preview?.layout ?? this.layout;

  /** The cell under the finger during a stroke, or null. */
  getActiveCell = () => this.preview?.activeCell ?? null;

  /** Shows `{ layout, activeCell }`, or ends the preview with null. It is not a saved change. */
  setPreview(preview) {
    this.preview = preview;
    this.listeners.forEach(listener => listener());
  }

  /** Makes `layout` current as one undo step, unless it equals the current one. */
  commitLayout(layout) {
    const previousLayout = this.layout;
    if (isSameLayout(layout, previousLayout)) {
      return;
    }
    this.layout = layout;
    this.commitCommand({
      execute: () => (this.layout = layout),
      undo: () => (this.layout = previousLayout),
      byteLength: layout.cells.length,
    });
  }

  toScene() {
    return this.layout;
  }

  isEmpty() {
    return isBlank(this.layout);
  }
}

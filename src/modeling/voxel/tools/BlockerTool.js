import { clipBox, mirrorBox } from './boxes';
import { findTarget } from './targets';

/**
 * The life cycle that every tool shares: idle, or one stroke inside one transaction.
 * A stroke has `moveToRay(ray)`, and `getBox()` for the cells that it points at.
 */
export class BlockerTool {
  /** @param {(start: { transaction, target, ray }) => object} createStroke */
  constructor(document, isMirrored, createStroke) {
    this.document = document;
    this.isMirrored = isMirrored;
    this.createStroke = createStroke;
    this.transaction = null;
    this.stroke = null;
  }

  /** Whether a touch on this ray uses the tool. Any other touch is free to move the camera. */
  hasTarget(ray) {
    return findTarget(this.document.grid, ray) !== null;
  }

  /** False also after the document has rolled the stroke back, as undo does. */
  isStrokeActive() {
    return this.transaction?.isOpen ?? false;
  }

  beginStroke(ray) {
    this.cancelStroke();
    const target = findTarget(this.document.grid, ray);
    if (target) {
      this.transaction = this.document.beginTransaction();
      this.stroke = this.createStroke({
        transaction: this.transaction,
        target,
        ray,
      });
      this.transaction.flushChanges();
    }
  }

  moveStroke(ray) {
    if (this.isStrokeActive()) {
      this.stroke.moveToRay(ray);
      this.transaction.flushChanges();
    }
  }

  endStroke() {
    this.transaction?.commit();
  }

  cancelStroke() {
    this.transaction?.rollback();
  }

  /** Whether the next stroke can give height to the rectangle just drawn. Only box-fill does. */
  canExtrude() {
    return false;
  }

  getPreviewBoxes() {
    return this.isStrokeActive()
      ? this.getAffectedBoxes(this.stroke.getBox())
      : [];
  }

  /** Returns the part of `box` inside the grid, and its reflection when mirroring. */
  getAffectedBoxes(box) {
    const clippedBox = box && clipBox(box);
    if (!clippedBox) {
      return [];
    }
    return this.isMirrored ? [clippedBox, mirrorBox(clippedBox)] : [clippedBox];
  }
}

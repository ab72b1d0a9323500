import { BlockerTool } from './BlockerTool';
import { isCellInBox, mirrorBox } from './boxes';
import { ExtrudeStroke, RectangleStroke } from './boxStrokes';

/**
 * Makes a box in two drags. The first draws a rectangle. If the next one starts on that rectangle,
 * it pulls it out into a box; anywhere else it draws a new rectangle. Cells fill on release.
 */
export class BoxFillTool extends BlockerTool {
  constructor(document, isMirrored, colorIndex) {
    super(document, isMirrored, start => this.createBoxStroke(start));
    this.colorIndex = colorIndex;
    this.target = null;
    this.base = null;
  }

  canExtrude() {
    return (
      this.base !== null &&
      this.base.documentVersion === this.document.getVersion()
    );
  }

  createBoxStroke({ target, ray }) {
    this.target = target;
    const bases = this.canExtrude() ? [this.base] : [];
    if (this.canExtrude() && this.isMirrored) {
      const { box, axis, sign } = this.base;
      bases.push({
        box: mirrorBox(box),
        axis,
        sign: axis === 0 ? -sign : sign,
      });
    }
    const base = bases.find(
      ({ box }) => target.cell[1] >= 0 && isCellInBox(target.cell, box),
    );
    return base
      ? new ExtrudeStroke(base, target, ray)
      : new RectangleStroke(target);
  }

  endStroke() {
    if (!this.isStrokeActive()) {
      return;
    }
    const box = this.stroke.getBox();
    this.getAffectedBoxes(box).forEach(part =>
      this.transaction.fillBox(part, this.colorIndex),
    );
    const isNewBase =
      this.stroke instanceof RectangleStroke && this.transaction.hasChanges();
    // Set before the commit, which raises the version by one, so that listeners see the new base.
    const documentVersion = this.document.getVersion() + 1;
    const { axis, sign } = this.target;
    this.base = isNewBase ? { box, axis, sign, documentVersion } : null;
    super.endStroke();
  }

  getPreviewBoxes() {
    if (!this.isStrokeActive() && this.canExtrude()) {
      return this.getAffectedBoxes(this.base.box);
    }
    return super.getPreviewBoxes();
  }
}

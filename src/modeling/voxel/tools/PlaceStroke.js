import { createBox } from './boxes';
import { PlaneCursor } from './PlaneCursor';

/** Lists the cells after `start` up to `end`. Each shares a face with the one before it. */
function traceLine(start, end) {
  const lengths = start.map((value, axis) => Math.abs(end[axis] - value));
  const stepCounts = [0, 0, 0];
  const cell = [...start];
  const cells = [];
  for (
    let remaining = lengths[0] + lengths[1] + lengths[2];
    remaining > 0;
    remaining--
  ) {
    const crossings = lengths.map(
      (length, axis) => (stepCounts[axis] + 0.5) / length,
    );
    const stepAxis = crossings.indexOf(Math.min(...crossings));
    stepCounts[stepAxis] += 1;
    cell[stepAxis] += Math.sign(end[stepAxis] - start[stepAxis]);
    cells.push([...cell]);
  }
  return cells;
}

/** Draws on the plane of the first face touched, so it never climbs over its own voxels. */
export class PlaceStroke {
  constructor(target, editCell) {
    this.cursor = new PlaneCursor(target);
    this.editCell = editCell;
    editCell(this.cursor.cell);
  }

  moveToRay(ray) {
    const previousCell = this.cursor.cell;
    this.cursor.moveToRay(ray);
    traceLine(previousCell, this.cursor.cell).forEach(cell =>
      this.editCell(cell),
    );
  }

  getBox() {
    return createBox(this.cursor.cell);
  }
}

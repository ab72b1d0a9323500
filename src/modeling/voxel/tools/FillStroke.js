import { raycastGrid } from '../raycast';
import { createBox } from './boxes';

/** Edits only the first voxel touched, so a slipping finger cannot flood a second region. */
export class FillStroke {
  constructor(grid, ray, editCell) {
    this.grid = grid;
    this.editCell = editCell;
    this.cell = null;
    this.moveToRay(ray);
  }

  moveToRay(ray) {
    const hit = this.cell ? null : raycastGrid(this.grid, ray);
    if (hit) {
      this.cell = hit.cell;
      this.editCell(hit.cell);
    }
  }

  getBox() {
    return this.cell && createBox(this.cell);
  }
}

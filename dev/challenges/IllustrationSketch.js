import { GRID_SIZE } from '../../src/modeling/voxel/gridLayout';
import { PALETTE_COLOR_NAMES } from '../../src/modeling/voxel/palette';
import { VoxelSketch } from '../art/VoxelSketch';

/** The characters of a bitmap. Any other character is transparent. */
const COLORS_BY_SYMBOL = {
  w: 'white',
  l: 'lightGrey',
  d: 'darkGrey',
  n: 'navy',
  r: 'red',
  o: 'orange',
  y: 'yellow',
  i: 'lime',
  g: 'green',
  t: 'teal',
  s: 'skyBlue',
  b: 'blue',
  p: 'purple',
  k: 'pink',
  a: 'tan',
  m: 'brown',
};

const CENTER = GRID_SIZE / 2;

function visitBitmap(rows, visitPixel) {
  rows.forEach((row, rowIndex) =>
    [...row].forEach((symbol, columnIndex) => {
      if (COLORS_BY_SYMBOL[symbol]) {
        visitPixel(COLORS_BY_SYMBOL[symbol], columnIndex, rowIndex);
      }
    }),
  );
}

/** Returns a colour function that cycles through `colors` along `axis`, every `stripeWidth` cells. */
export function createStripes(colors, axis, stripeWidth = 1) {
  return (...cell) =>
    colors.at(Math.floor(cell[axis] / stripeWidth) % colors.length);
}

/** Adds bitmaps, lines and reusable props to VoxelSketch. */
export class IllustrationSketch extends VoxelSketch {
  /** Extrudes an upright bitmap along z. Its first character is at [left, top]. */
  extrudeBitmap([left, top], [back, front], rows) {
    visitBitmap(rows, (color, column, row) =>
      this.fillBox(
        color,
        [left + column, top - row, back],
        [left + column, top - row, front],
      ),
    );
  }

  /** Extrudes a horizontal bitmap along y. Its first character is at [left, back]. */
  extrudeFloorBitmap([left, back], [bottom, top], rows) {
    visitBitmap(rows, (color, column, row) =>
      this.fillBox(
        color,
        [left + column, bottom, back + row],
        [left + column, top, back + row],
      ),
    );
  }

  /** Recolours the frontmost voxels. */
  paintBitmap(topLeft, rows) {
    this.paintFront(topLeft, rows, COLORS_BY_SYMBOL);
  }

  /** A disc that faces the front, centred on [centerX, centerY]. */
  fillUprightDisc(color, [centerX, centerY], [back, front], radius) {
    this.fillRegion(
      color,
      [centerX - radius, centerY - radius, back],
      [centerX + radius, centerY + radius, front],
      (x, y) => Math.hypot(x - centerX, y - centerY) <= radius,
    );
  }

  /** Sweeps a box of `size` cells through `points`, which are positions of its lowest corner. */
  fillPolyline(color, points, size = [1, 1, 1]) {
    points.slice(1).forEach((end, index) => {
      const start = points[index];
      const offsets = end.map((value, axis) => value - start[axis]);
      const stepCount = Math.max(1, ...offsets.map(Math.abs));
      for (let step = 0; step <= stepCount; step++) {
        const min = start.map((value, axis) =>
          Math.round(value + (offsets[axis] * step) / stepCount),
        );
        this.fillBox(
          color,
          min,
          min.map((value, axis) => value + size[axis] - 1),
        );
      }
    });
  }

  /** Copies what `drawProp(sketch, ...options)` draws about its own origin to `position`. */
  addProp(drawProp, position, ...options) {
    const prop = new IllustrationSketch();
    drawProp(prop, ...options);
    const { min, max } = prop.grid.getBounds();
    const toSketchCell = ([x, y, z]) => [
      x - CENTER + position[0],
      y + position[1],
      z - CENTER + position[2],
    ];
    const getPropColor = (x, y, z) =>
      PALETTE_COLOR_NAMES[
        prop.grid.getVoxel(
          x + CENTER - position[0],
          y - position[1],
          z + CENTER - position[2],
        ) - 1
      ];
    this.fillRegion(
      getPropColor,
      toSketchCell(min),
      toSketchCell(max),
      getPropColor,
    );
  }
}

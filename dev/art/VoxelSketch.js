import { GRID_SIZE } from '../../src/modeling/voxel/gridLayout';
import { PALETTE_COLOR_NAMES } from '../../src/modeling/voxel/palette';
import { VoxelGrid } from '../../src/modeling/voxel/VoxelGrid';

/** Passed as a colour, removes voxels. */
export const EMPTY = 'empty';

const CENTER = GRID_SIZE / 2;

function getColorIndex(colorName) {
  const colorIndex = PALETTE_COLOR_NAMES.indexOf(colorName) + 1;
  if (colorIndex === 0 && colorName !== EMPTY) {
    throw new RangeError(
      `color must be one of [${PALETTE_COLOR_NAMES}], got ${colorName}`,
    );
  }
  return colorIndex;
}

/**
 * Draws a voxel model with solids. Coordinates are cells: x = z = 0 is the centre column of
 * the grid, y = 0 the floor and +Z the front. Ranges include both ends. A colour is a
 * palette name, EMPTY, or a function (x, y, z) that returns one of those.
 */
export class VoxelSketch {
  constructor() {
    this.grid = new VoxelGrid();
  }

  hasVoxel(x, y, z) {
    return this.grid.getVoxel(CENTER + x, y, CENTER + z) !== 0;
  }

  /** Sets the cells from `min` to `max` for which `isInside(x, y, z)` holds. */
  fillRegion(color, min, max, isInside) {
    for (let z = Math.ceil(min[2]); z <= max[2]; z++) {
      for (let y = Math.ceil(min[1]); y <= max[1]; y++) {
        for (let x = Math.ceil(min[0]); x <= max[0]; x++) {
          if (isInside(x, y, z)) {
            const colorName =
              typeof color === 'function' ? color(x, y, z) : color;
            this.grid.setVoxel(
              CENTER + x,
              y,
              CENTER + z,
              getColorIndex(colorName),
            );
          }
        }
      }
    }
  }

  /** `from` and `to` are opposite corners, in any order. */
  fillBox(color, from, to = from) {
    const min = from.map((value, axis) => Math.min(value, to[axis]));
    const max = from.map((value, axis) => Math.max(value, to[axis]));
    this.fillRegion(color, min, max, () => true);
  }

  /** A box whose edges are cut back by `bevel` cells. An axis too short to bevel is left flat. */
  fillRoundedBox(color, min, max, bevel) {
    const getCutDepth = (value, axis) =>
      max[axis] - min[axis] < 2 * bevel
        ? 0
        : Math.max(0, min[axis] + bevel - value, value - max[axis] + bevel);
    this.fillRegion(
      color,
      min,
      max,
      (...cell) =>
        cell.map(getCutDepth).reduce((sum, depth) => sum + depth) <= bevel,
    );
  }

  fillEllipsoid(color, center, radii) {
    this.fillRegion(
      color,
      center.map((value, axis) => value - radii[axis]),
      center.map((value, axis) => value + radii[axis]),
      (...cell) =>
        Math.hypot(
          ...cell.map((value, axis) => (value - center[axis]) / radii[axis]),
        ) <= 1,
    );
  }

  /** Stacks one horizontal disc for each of `radii`, upward from `base`. */
  fillDiscs(color, [baseX, baseY, baseZ], radii) {
    const extent = Math.max(...radii);
    this.fillRegion(
      color,
      [baseX - extent, baseY, baseZ - extent],
      [baseX + extent, baseY + radii.length - 1, baseZ + extent],
      (x, y, z) => Math.hypot(x - baseX, z - baseZ) <= radii[y - baseY],
    );
  }

  fillCylinder(color, base, radius, height) {
    this.fillDiscs(color, base, new Array(height).fill(radius));
  }

  /**
   * Recolours the frontmost voxels with a picture whose first character is at [left, top].
   * `colorsBySymbol` maps the characters of `rows` to colours; other characters are skipped.
   */
  paintFront([left, top], rows, colorsBySymbol) {
    rows.forEach((row, rowIndex) =>
      [...row].forEach((symbol, columnIndex) => {
        const [x, y] = [left + columnIndex, top - rowIndex];
        for (let z = CENTER - 1; colorsBySymbol[symbol] && z >= -CENTER; z--) {
          if (this.hasVoxel(x, y, z)) {
            this.fillBox(colorsBySymbol[symbol], [x, y, z]);
            return;
          }
        }
      }),
    );
  }
}

/** Returns the grid that `drawDesign(sketch)` draws. */
export function drawGrid(drawDesign) {
  const sketch = new VoxelSketch();
  drawDesign(sketch);
  return sketch.grid;
}

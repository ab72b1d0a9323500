const MARGIN_PT = 8;
/** The frame around the grid, in cells. */
const FRAME_WIDTH = 0.3;
const MAX_CELL_SIZE_PT = 72;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** Centres a board that fits along this axis, and keeps a larger one covering the viewport. */
function clampOffset(offset, cellCount, cellSize, viewportLength) {
  const boardLength = cellCount * cellSize;
  const padding = MARGIN_PT + FRAME_WIDTH * cellSize;
  return boardLength + 2 * padding <= viewportLength
    ? (viewportLength - boardLength) / 2
    : clamp(offset, viewportLength - boardLength - padding, padding);
}

/**
 * Pans and zooms the builder's board, with the camera interface of GestureArbiter. A pose is the
 * size of a cell and the position of the grid's top left corner, in points.
 */
export class BoardCamera {
  constructor() {
    this.viewport = null;
    this.gridSize = null;
    this.pose = null;
    this.listeners = new Set();
  }

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Null until `setSizes` has been called. */
  getPose = () => this.pose;

  /** Frames the whole board. */
  setSizes(viewport, gridSize) {
    this.viewport = viewport;
    this.gridSize = gridSize;
    this.frameBoard();
  }

  frameBoard() {
    this.setPose({ cellSize: this.getFittedCellSize(), x: 0, y: 0 });
  }

  /** The position of a screen point in fractional cells. */
  getRay(point) {
    const { cellSize, x, y } = this.pose;
    return { x: (point.x - x) / cellSize, y: (point.y - y) / cellSize };
  }

  /** A one-finger drag beside the board pans it. */
  orbit(deltaX, deltaY) {
    const { cellSize, x, y } = this.pose;
    this.setPose({ cellSize, x: x + deltaX, y: y + deltaY });
  }

  /** Pans, and zooms by `scale` about `center`. */
  transform({ deltaX, deltaY, scale, center }) {
    const anchor = this.getRay({ x: center.x - deltaX, y: center.y - deltaY });
    const fittedCellSize = this.getFittedCellSize();
    const cellSize = clamp(
      this.pose.cellSize * scale,
      fittedCellSize,
      Math.max(fittedCellSize, MAX_CELL_SIZE_PT),
    );
    this.setPose({
      cellSize,
      x: center.x - anchor.x * cellSize,
      y: center.y - anchor.y * cellSize,
    });
  }

  zoomBy(scale) {
    const center = { x: this.viewport.width / 2, y: this.viewport.height / 2 };
    this.transform({ deltaX: 0, deltaY: 0, scale, center });
  }

  isZoomedIn = () =>
    this.pose !== null && this.pose.cellSize > this.getFittedCellSize();

  getFittedCellSize() {
    const cellSizes = ['width', 'height'].map(
      axis =>
        (this.viewport[axis] - 2 * MARGIN_PT) /
        (this.gridSize[axis] + 2 * FRAME_WIDTH),
    );
    return Math.max(1, Math.min(...cellSizes));
  }

  setPose({ cellSize, x, y }) {
    const { viewport, gridSize } = this;
    this.pose = {
      cellSize,
      x: clampOffset(x, gridSize.width, cellSize, viewport.width),
      y: clampOffset(y, gridSize.height, cellSize, viewport.height),
    };
    this.listeners.forEach(listener => listener());
  }
}

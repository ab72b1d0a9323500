import { isInside, isSameCell, MAX_COIN_COUNT } from '../grid';
import {
  addCoin,
  addWall,
  clearCell,
  hasCoin,
  isVacant,
  moveMarker,
  removeCoin,
} from './layoutEdits';

export const TOOL_IDS = ['wall', 'erase', 'start', 'exit', 'coin'];

/** A finger must pass this far, in cells, into the next cell, so that an unsteady line stays straight. */
const HYSTERESIS = 0.25;

const getNextCoordinate = (coordinate, position) =>
  position > coordinate - HYSTERESIS && position < coordinate + 1 + HYSTERESIS
    ? coordinate
    : Math.floor(position);

const getCellUnder = ({ x, y }) => ({ x: Math.floor(x), y: Math.floor(y) });

/** The cells after `from` up to `to`. Each shares an edge with the last, so an erased line can be run. */
export function traceCells(from, to) {
  const columnCount = Math.abs(to.x - from.x);
  const rowCount = Math.abs(to.y - from.y);
  const cells = [];
  let { x, y } = from;
  while (x !== to.x || y !== to.y) {
    const isHorizontalStep =
      (2 * Math.abs(x - from.x) + 1) * rowCount <
      (2 * Math.abs(y - from.y) + 1) * columnCount;
    if (isHorizontalStep) {
      x += Math.sign(to.x - from.x);
    } else {
      y += Math.sign(to.y - from.y);
    }
    cells.push({ x, y });
  }
  return cells;
}

/** A GestureArbiter tool. Its positions are in fractional cells, and a stroke is one undo step. */
export class MazeTool {
  /** @param {(reason: 'coinLimit' | 'coinOnWall') => void} onRefusal */
  constructor(document, toolId, onRefusal) {
    this.document = document;
    this.toolId = toolId;
    this.onRefusal = onRefusal;
    this.stroke = null;
  }

  hasTarget(position) {
    return isInside(this.document.layout, getCellUnder(position));
  }

  beginStroke(position) {
    const { layout } = this.document;
    const cell = getCellUnder(position);
    this.stroke = { layout, cell, editCell: this.createCellEdit(layout, cell) };
    this.visitCells([cell]);
  }

  moveStroke({ x, y }) {
    const { cell } = this.stroke;
    const nextCell = {
      x: getNextCoordinate(cell.x, x),
      y: getNextCoordinate(cell.y, y),
    };
    if (!isSameCell(cell, nextCell)) {
      this.visitCells(traceCells(cell, nextCell));
    }
  }

  endStroke() {
    const { layout, cell } = this.stroke;
    if (this.toolId === 'coin' && layout === this.document.layout) {
      const isFull =
        isVacant(layout, cell) && layout.coins.length >= MAX_COIN_COUNT;
      this.onRefusal(isFull ? 'coinLimit' : 'coinOnWall');
    }
    this.document.commitLayout(layout);
    this.cancelStroke();
  }

  cancelStroke() {
    this.stroke = null;
    this.document.setPreview(null);
  }

  createCellEdit(initialLayout, firstCell) {
    switch (this.toolId) {
      case 'wall':
        return addWall;
      case 'erase':
        return clearCell;
      case 'coin':
        return hasCoin(initialLayout, firstCell) ? removeCoin : addCoin;
      default:
        // A dragged marker replaces only the cell on which it is dropped.
        return (_, cell) => moveMarker(initialLayout, this.toolId, cell);
    }
  }

  visitCells(cells) {
    const { stroke } = this;
    stroke.cell = cells[cells.length - 1];
    stroke.layout = cells
      .filter(cell => isInside(stroke.layout, cell))
      .reduce((layout, cell) => stroke.editCell(layout, cell), stroke.layout);
    this.document.setPreview({
      layout: stroke.layout,
      activeCell: isInside(stroke.layout, stroke.cell) ? stroke.cell : null,
    });
  }
}

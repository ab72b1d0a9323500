import fc from 'fast-check';

import { expectValidDraft } from '../../../../dev/fakes/mazeArbitraries';
import { GestureArbiter } from '../../../modeling/camera/GestureArbiter';
import { MAX_COIN_COUNT } from '../../grid';
import { analyzeLayout } from '../analyzeLayout';
import { BoardCamera } from '../BoardCamera';
import { createBlankLayout } from '../layoutEdits';
import { MazeDocument } from '../MazeDocument';
import { MazeTool, TOOL_IDS } from '../MazeTool';

const VIEWPORT = { width: 360, height: 340 };

/** The start is at the bottom left and the exit at the top right. */
function setUpBoard(sideLength = 5) {
  const size = { width: sideLength, height: sideLength };
  const document = new MazeDocument(
    createBlankLayout({ ...size, theme: 'hedge' }),
  );
  const camera = new BoardCamera();
  camera.setSizes(VIEWPORT, size);
  const arbiter = new GestureArbiter(camera);
  const onRefusal = jest.fn();

  function getTouch([column, row], id = 0) {
    const { cellSize, x, y } = camera.getPose();
    return {
      id,
      x: x + (column + 0.5) * cellSize,
      y: y + (row + 0.5) * cellSize,
    };
  }
  function pressCells(toolId, firstCell, ...otherCells) {
    arbiter.setTool(new MazeTool(document, toolId, onRefusal));
    arbiter.handleTouchesDown([getTouch(firstCell)]);
    otherCells.forEach(cell => arbiter.handleTouchesMove([getTouch(cell)]));
  }
  function drawStroke(...parameters) {
    pressCells(...parameters);
    arbiter.handleTouchesUp([{ id: 0 }]);
  }
  const getRows = () =>
    document.layout.cells.match(new RegExp(`.{${sideLength}}`, 'g'));
  return {
    document,
    camera,
    arbiter,
    onRefusal,
    getTouch,
    pressCells,
    drawStroke,
    getRows,
  };
}

test('a fast drag leaves no gap, and is one undo step', () => {
  const { document, drawStroke, getRows } = setUpBoard(25);
  drawStroke('wall', [0, 12], [24, 12]);
  expect(getRows()[12]).toBe('1'.repeat(25));

  document.undo();
  expect(document.isEmpty()).toBe(true);
  expect(document.canUndo()).toBe(false);

  document.redo();
  expect(getRows()[12]).toBe('1'.repeat(25));
});

test('a diagonal erase makes a corridor that can be run', () => {
  const { document, drawStroke } = setUpBoard();
  [0, 1, 2, 3, 4].forEach(row => drawStroke('wall', [0, row], [4, row]));
  expect(analyzeLayout(document.layout).pathCells).toBeNull();

  drawStroke('erase', [0, 4], [4, 0]);
  expect(analyzeLayout(document.layout).pathCells).toHaveLength(9);
});

test('a finger that strays just over a grid line keeps a wall straight', () => {
  const { drawStroke, getRows } = setUpBoard();
  drawStroke('wall', [0, 2], [2, 2.7], [4, 1.3]);
  expect(getRows()).toEqual(['00000', '00000', '11111', '00000', '00000']);
});

test('a stroke shows its effect on reachability before it is a saved change', () => {
  const { document, drawStroke, pressCells } = setUpBoard();
  drawStroke('coin', [0, 0]);
  const version = document.getVersion();
  pressCells('wall', [0, 2], [4, 2]);

  expect(analyzeLayout(document.getVisibleLayout())).toMatchObject({
    pathCells: null,
    unreachableCoins: [{ x: 0, y: 0 }],
  });
  expect(document.getVersion()).toBe(version);
});

test('a dragged marker replaces only the wall on which it is dropped', () => {
  const { document, drawStroke, getRows } = setUpBoard();
  drawStroke('wall', [0, 2], [4, 2]);
  drawStroke('exit', [0, 2], [3, 2]);
  expect(document.layout.exit).toEqual({ x: 3, y: 2 });
  expect(getRows()[2]).toBe('11101');
});

test('a second tap removes a coin', () => {
  const { document, drawStroke } = setUpBoard();
  drawStroke('coin', [1, 1], [2, 1]);
  drawStroke('coin', [1, 1]);
  expect(document.layout.coins).toEqual([{ x: 2, y: 1 }]);
});

test('a coin on a wall, or over the limit, is refused with its reason', () => {
  const { document, drawStroke, onRefusal } = setUpBoard(25);
  drawStroke('wall', [9, 9]);
  drawStroke('coin', [9, 9]);
  drawStroke('coin', [0, 1], [24, 1], [24, 2], [0, 2]);
  drawStroke('coin', [5, 5]);
  expect(onRefusal.mock.calls).toEqual([['coinOnWall'], ['coinLimit']]);
  expect(document.layout.coins).toHaveLength(MAX_COIN_COUNT);
});

test('a pinch draws nothing, and keeps the cell between the fingers in position', () => {
  const { document, camera, arbiter, getTouch, pressCells } = setUpBoard(25);
  const center = getTouch([8, 8]);
  const { cellSize } = camera.getPose();
  const targets = [getTouch([2, 8]), getTouch([14, 8], 1)];
  pressCells('wall', [6, 8]);
  arbiter.handleTouchesDown([getTouch([10, 8], 1)]);
  arbiter.handleTouchesMove(targets);
  arbiter.handleTouchesUp(targets);

  expect(document.getVisibleLayout().cells).not.toContain('1');
  expect(camera.getPose().cellSize).toBeCloseTo(cellSize * 3);
  expect(camera.getRay(center)).toEqual({
    x: expect.closeTo(8.5),
    y: expect.closeTo(8.5),
  });
});

test('the board cannot be panned out of view or zoomed below its framed size', () => {
  const { camera } = setUpBoard(25);
  const framedPose = camera.getPose();
  camera.zoomBy(3);
  camera.orbit(5000, 5000);
  expect(camera.getRay({ x: 30, y: 30 }).x).toBeGreaterThan(0);

  camera.zoomBy(0.01);
  expect(camera.getPose()).toEqual(framedPose);
});

test('any strokes, also past the edges, leave a valid draft', () => {
  const coordinate = fc.integer({ min: -2, max: 6 });
  const cells = fc.array(fc.tuple(coordinate, coordinate), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...TOOL_IDS), cells)),
      strokes => {
        const { document, drawStroke } = setUpBoard();
        strokes.forEach(([toolId, strokeCells]) =>
          drawStroke(toolId, ...strokeCells),
        );
        expectValidDraft(document.layout);
      },
    ),
    { seed: 7 },
  );
});

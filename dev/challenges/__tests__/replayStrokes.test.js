import { replayStrokes } from '../replayStrokes';
import {
  paintPath,
  placePath,
  placeRectangle,
  placeRing,
  removePath,
} from '../strokes';

test('a rectangle and a ring place exactly their cells', () => {
  const { grid } = replayStrokes([
    placeRectangle('red', [-2, -2], [2, 2], 0),
    placeRing('red', [-2, -2], [2, 2], 1),
  ]);
  expect(grid.voxelCount).toBe(25 + 16);
});

test('a remove stroke clears exactly its cells', () => {
  const { grid } = replayStrokes([
    placeRectangle('red', [-2, -2], [2, 2], 0),
    removePath([
      [-1, 0, 0],
      [1, 0, 0],
    ]),
  ]);
  expect(grid.voxelCount).toBe(25 - 3);
});

test('a stroke cannot start in mid-air', () => {
  expect(() => replayStrokes([placePath('red', [[0, 3, 0]])])).toThrow(
    /must start on a visible top face/,
  );
});

test('a stroke cannot start beyond the build plate until the plate has grown', () => {
  const outerStroke = placePath('red', [[7, 0, 0]]);
  expect(() => replayStrokes([outerStroke])).toThrow(/got \[7,0,0\]/);
  expect(
    replayStrokes([placePath('red', [[5, 0, 0]]), outerStroke]).grid.voxelCount,
  ).toBe(2);
});

test('a stroke cannot leave its plane', () => {
  expect(() =>
    replayStrokes([
      placePath('red', [
        [0, 0, 0],
        [0, 3, 0],
      ]),
    ]),
  ).toThrow(/did not edit cell \[0,1,0\]/);
});

test('a paint stroke that passes over an empty cell is refused', () => {
  expect(() =>
    replayStrokes([
      placePath('red', [[0, 0, 0]]),
      paintPath('blue', [
        [0, 0, 0],
        [1, 0, 0],
      ]),
    ]),
  ).toThrow(/did not edit cell \[1,0,0\]/);
});

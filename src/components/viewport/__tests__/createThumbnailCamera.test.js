import { Vector3 } from 'three';
import { createThumbnailCamera } from '../createThumbnailCamera';

function projectCorners({ min, max }) {
  const camera = createThumbnailCamera({ min, max });
  camera.updateMatrixWorld();
  return Array.from({ length: 8 }, (_, bits) =>
    new Vector3(
      ...[0, 1, 2].map(axis => (bits & (1 << axis) ? max : min)[axis]),
    ).project(camera),
  );
}

describe.each([
  ['one voxel', { min: [32, 0, 32], max: [33, 1, 33] }],
  ['a tower', { min: [0, 0, 0], max: [1, 64, 1] }],
  ['a rod along z', { min: [0, 0, 0], max: [1, 1, 64] }],
  ['the whole grid', { min: [0, 0, 0], max: [64, 64, 64] }],
])('%s', (_, bounds) => {
  test('fills most of the frame', () => {
    const extents = projectCorners(bounds).flatMap(({ x, y }) => [
      Math.abs(x),
      Math.abs(y),
    ]);
    expect(Math.max(...extents)).toBeCloseTo(0.86);
  });

  test('lies between the near and far planes', () => {
    const depths = projectCorners(bounds).map(({ z }) => Math.abs(z));
    expect(Math.max(...depths)).toBeLessThan(1);
  });
});

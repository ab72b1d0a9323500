import { Box3, Vector3 } from 'three';
import { buildMesh } from '../ShapeBatch';

function getSignedVolume({ geometry: { index, attributes } }) {
  const getVertex = offset =>
    new Vector3().fromBufferAttribute(attributes.position, index.getX(offset));
  let volume = 0;
  for (let offset = 0; offset < index.count; offset += 3) {
    volume +=
      getVertex(offset).dot(
        getVertex(offset + 1).cross(getVertex(offset + 2)),
      ) / 6;
  }
  return volume;
}

function getCenter(mesh) {
  return new Box3().setFromObject(mesh).getCenter(new Vector3());
}

test('a rounded box is closed and winds outward', () => {
  const mesh = buildMesh(batch =>
    batch.addBox('#FFFFFF', {
      size: [2, 3, 4],
      radius: 0.01,
      position: [5, 6, 7],
    }),
  );
  expect(getSignedVolume(mesh)).toBeCloseTo(24, 1);
});

test('a group transforms its own shapes only', () => {
  const mesh = buildMesh(batch => {
    batch.addGroup({ position: [10, 0, 0] }, () =>
      batch.addBox('#FFFFFF', { size: [1, 1, 1] }),
    );
    batch.addBox('#FFFFFF', { size: [1, 1, 1] });
  });
  expect(getCenter(mesh).x).toBeCloseTo(5);
});

test('a rod joins its two points', () => {
  const mesh = buildMesh(batch =>
    batch.addRod('#FFFFFF', { from: [1, 0, 0], to: [3, -4, 6], radius: 0.01 }),
  );
  expect(getCenter(mesh).distanceTo(new Vector3(2, -2, 3))).toBeLessThan(0.01);
});

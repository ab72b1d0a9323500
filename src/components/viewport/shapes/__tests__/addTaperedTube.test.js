import { Plane, Triangle, Vector3 } from 'three';
import { addTaperedTube } from '../addTaperedTube';
import { buildMesh } from '../ShapeBatch';

const { geometry } = buildMesh(batch =>
  addTaperedTube(batch, '#FFFFFF', [
    [0, 0, 0.5],
    [2, 0, 0.25],
  ]),
);

test('each end is rounded by its own radius', () => {
  geometry.computeBoundingBox();
  expect(geometry.boundingBox.min.x).toBeCloseTo(-0.5);
  expect(geometry.boundingBox.max.x).toBeCloseTo(2.25);
});

test('every triangle faces outward', () => {
  const { index, attributes } = geometry;
  const interiorPoint = new Vector3(1, 0, 0);
  const triangles = Array.from({ length: index.count / 3 }, (_, face) =>
    new Triangle().setFromAttributeAndIndices(
      attributes.position,
      ...index.array.slice(face * 3, face * 3 + 3),
    ),
  );
  const inwardTriangles = triangles.filter(
    triangle =>
      triangle.getArea() > 1e-6 &&
      triangle.getPlane(new Plane()).distanceToPoint(interiorPoint) > 0,
  );
  expect(inwardTriangles).toEqual([]);
});

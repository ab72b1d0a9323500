import { BoxGeometry, Matrix4, SphereGeometry, Vector3 } from 'three';
import { runAllSteps } from '../../export';
import { measurePositions } from '../bounds';
import { getPrimitiveMesh, PRIMITIVE_TYPES } from '../primitiveMeshes';
import { unionMeshes } from '../unionMeshes';

test.each(PRIMITIVE_TYPES)('the unit %s fills the unit box', type => {
  const { positions } = getPrimitiveMesh({ type, text: 'Åge' });
  expect(measurePositions(positions)).toEqual({
    min: [-0.5, -0.5, -0.5],
    max: [0.5, 0.5, 0.5],
  });
});

test('a cube has a separate normal for each face at each corner', () => {
  const { normals } = getPrimitiveMesh({ type: 'cube' });
  expect(normals).toHaveLength(24 * 3);
  expect(normals.every(Number.isInteger)).toBe(true);
});

test("a sphere's normals point away from its centre", () => {
  const { positions, normals } = getPrimitiveMesh({ type: 'sphere' });
  for (let offset = 0; offset < positions.length; offset += 3) {
    const position = new Vector3().fromArray(positions, offset);
    const normal = new Vector3().fromArray(normals, offset);
    expect(normal.angleTo(position)).toBeLessThan(0.03);
  }
});

test("unionMeshes welds the seams of three's geometries", () => {
  const createMesh = (geometry, x) => ({
    positions: geometry.attributes.position.array,
    indices: geometry.index.array,
    matrix: new Matrix4().makeTranslation(x, 0, 0),
  });
  const solid = runAllSteps(
    unionMeshes([
      createMesh(new BoxGeometry(2, 2, 2), 0),
      createMesh(new BoxGeometry(2, 2, 2), 1),
      createMesh(new SphereGeometry(0.5, 8, 6), 0),
    ]),
  );
  expect(solid.connectedComponentCount).toBe(1);
  expect(solid.volume).toBeCloseTo(12);
});

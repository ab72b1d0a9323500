import { measurePositions } from '../solid/bounds';
import { buildConvexChain, getCrossProduct } from './convexChain';

/** Below the height of the lowest vertex ring of a 20 mm sphere, which therefore rolls. */
const CONTACT_TOLERANCE_MM = 0.05;
/** The least distance from the centre of mass to the edge of the footprint. */
const MIN_MARGIN_MM = 0.5;

/** Returns the shell's signed volume and its first moments along x and z. */
function measureMoments({ positions, indices }) {
  const moments = { volume: 0, x: 0, z: 0 };
  for (let first = 0; first < indices.length; first += 3) {
    const a = indices[first] * 3;
    const b = indices[first + 1] * 3;
    const c = indices[first + 2] * 3;
    const bx = positions[b];
    const by = positions[b + 1];
    const bz = positions[b + 2];
    const cx = positions[c];
    const cy = positions[c + 1];
    const cz = positions[c + 2];
    const volume =
      (positions[a] * (by * cz - bz * cy) +
        positions[a + 1] * (bz * cx - bx * cz) +
        positions[a + 2] * (bx * cy - by * cx)) /
      6;
    moments.volume += volume;
    moments.x += (volume * (positions[a] + bx + cx)) / 4;
    moments.z += (volume * (positions[a + 2] + bz + cz)) / 4;
  }
  return moments;
}

function getCenterOfMass(shells) {
  const moments = shells.map(measureMoments);
  const getTotal = name => moments.reduce((sum, each) => sum + each[name], 0);
  const volume = getTotal('volume');
  return { x: getTotal('x') / volume, z: getTotal('z') / volume };
}

/** Returns the convex hull of the vertices on the floor, anticlockwise in the (x, z) plane. */
function buildContactHull({ positions }, floorY) {
  const points = [];
  for (let offset = 0; offset < positions.length; offset += 3) {
    if (positions[offset + 1] - floorY <= CONTACT_TOLERANCE_MM) {
      points.push({ x: positions[offset], z: positions[offset + 2] });
    }
  }
  points.sort((a, b) => a.x - b.x || a.z - b.z);
  return [points, [...points].reverse()].flatMap(side =>
    buildConvexChain(side).slice(0, -1),
  );
}

function isInsideHull(hull, { x, z }) {
  return (
    hull.length >= 3 &&
    hull.every((start, index) => {
      const end = hull[(index + 1) % hull.length];
      const edgeLength = Math.hypot(end.x - start.x, end.z - start.z);
      return getCrossProduct(start, end, x, z) >= MIN_MARGIN_MM * edgeLength;
    })
  );
}

function containsBounds(outer, inner) {
  return outer.min.every(
    (min, axis) => min <= inner.min[axis] && inner.max[axis] <= outer.max[axis],
  );
}

/**
 * The floor is level with the solid's lowest point, as in an export.
 * @param {import('../solid/evaluateExpression').Solid} solid
 */
export function checkSolidStability(solid) {
  const shells = solid.shells.map(shell => ({
    ...shell,
    bounds: measurePositions(shell.positions),
  }));
  const bodies = shells.filter(({ volume }) => volume > 0);
  const cavities = shells.filter(({ volume }) => volume < 0);
  const floorY = Math.min(...bodies.map(({ bounds }) => bounds.min[1]));
  const floatingCount = bodies.filter(
    ({ bounds }) => bounds.min[1] - floorY > CONTACT_TOLERANCE_MM,
  ).length;
  if (floatingCount > 0) {
    return { type: 'floating', amount: floatingCount };
  }
  const isStable = body =>
    isInsideHull(
      buildContactHull(body, floorY),
      getCenterOfMass([
        body,
        ...cavities.filter(({ bounds }) => containsBounds(body.bounds, bounds)),
      ]),
    );
  return bodies.every(isStable) ? null : { type: 'unbalanced' };
}

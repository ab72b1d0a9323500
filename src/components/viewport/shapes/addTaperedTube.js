import { CatmullRomCurve3, Vector3 } from 'three';

const CAP_STEP_COUNT = 2;

/** Returns the rings of a hemispherical end; `direction` is -1 at the start and 1 at the end. */
function createCapRings(ring, direction, stepCount) {
  return Array.from({ length: stepCount }, (_, step) => ({
    ...ring,
    latitude: (direction * (step + 1) * Math.PI) / 2 / stepCount,
  }));
}

/**
 * Adds a smooth, round-ended tube along a spline in the XY plane, for necks and tails.
 * @param {number[][]} points the spline's control points as [x, y, radius]
 * @param {object} [options] a transform, as for the methods of `ShapeBatch`
 */
export function addTaperedTube(batch, color, points, options = {}) {
  const curve = new CatmullRomCurve3(
    points.map(point => new Vector3(...point)),
  );
  const stepCount = Math.round((points.length - 1) * 1.5 * batch.detail);
  const sideCount = batch.getSegmentCount(
    Math.max(...points.map(point => point[2])),
  );
  const bodyRings = Array.from({ length: stepCount + 1 }, (_, step) => {
    const tangent = curve
      .getTangent(step / stepCount)
      .setZ(0)
      .normalize();
    return { center: curve.getPoint(step / stepCount), tangent, latitude: 0 };
  });
  const capStepCount = Math.round(CAP_STEP_COUNT * batch.detail);
  const rings = [
    ...createCapRings(bodyRings[0], -1, capStepCount).reverse(),
    ...bodyRings,
    ...createCapRings(bodyRings[stepCount], 1, capStepCount),
  ];

  const positions = [];
  const normals = [];
  const indices = [];
  rings.forEach(({ center, tangent, latitude }, ring) => {
    const radius = center.z;
    for (let side = 0; side < sideCount; side++) {
      const angle = (side / sideCount) * 2 * Math.PI;
      const along = Math.sin(latitude);
      const across = Math.cos(latitude) * Math.cos(angle);
      const x = tangent.x * along - tangent.y * across;
      const y = tangent.y * along + tangent.x * across;
      const z = Math.cos(latitude) * Math.sin(angle);
      normals.push(x, y, z);
      positions.push(center.x + x * radius, center.y + y * radius, z * radius);
      if (ring > 0) {
        const current = ring * sideCount + side;
        const next = ring * sideCount + ((side + 1) % sideCount);
        indices.push(current - sideCount, next, current);
        indices.push(current - sideCount, next - sideCount, next);
      }
    }
  });
  batch.addTemplate({ positions, normals, indices }, color, options);
}

import { MathUtils, Matrix4, PerspectiveCamera, Vector3 } from 'three';

const FIELD_OF_VIEW_DEG = 20;
const FILL_FRACTION = 0.84;
const DEPTH_MARGIN_FRACTION = 0.05;
const MAX_SLOPE =
  Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEG / 2)) * FILL_FRACTION;

export const THREE_QUARTER_DIRECTION = [0.62, 0.5, 1];

/**
 * The square view of a thumbnail or a cover. The model is centred and
 * spans FILL_FRACTION of the frame's width or height, whichever it reaches first.
 *
 * @param {import('./convexHulls').ConvexHull} hull
 * @param {number[]} [direction] From the model to the camera; not vertical.
 */
export function createThumbnailCamera(
  hull,
  direction = THREE_QUARTER_DIRECTION,
) {
  const rotation = new Matrix4().lookAt(
    new Vector3(...direction),
    new Vector3(),
    new Vector3(0, 1, 0),
  );
  const [right, up, backward] = [0, 1, 2].map(column =>
    new Vector3().setFromMatrixColumn(rotation, column),
  );
  const { min, max } = hull.bounds;
  const [nearDepth, farDepth] = [1, -1].map(sign =>
    new Vector3(
      ...direction.map((value, axis) => (value * sign > 0 ? max : min)[axis]),
    ).dot(backward),
  );
  const centerDepth = (nearDepth + farDepth) / 2;
  const axes = [right, up];
  const distances = axes.map(
    axis => fitViewAxis(hull, axis, backward, MAX_SLOPE).distance,
  );
  const distance = Math.max(...distances);

  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEG, 1);
  camera.quaternion.setFromRotationMatrix(rotation);
  camera.position.addScaledVector(backward, distance);
  axes.forEach((axis, index) => {
    // From `distance`, the shorter axis subtends a smaller slope, which shifts its centre.
    const slope =
      (MAX_SLOPE * (distances[index] - centerDepth)) / (distance - centerDepth);
    camera.position.addScaledVector(
      axis,
      fitViewAxis(hull, axis, backward, slope).offset,
    );
  });
  const depthMargin = (nearDepth - farDepth) * DEPTH_MARGIN_FRACTION;
  camera.near = Math.max(distance - nearDepth - depthMargin, depthMargin);
  camera.far = distance - farDepth + depthMargin;
  camera.updateProjectionMatrix();
  return camera;
}

/**
 * Moves two planes, inclined by ±`slope` along `axis`, inward until each touches the hull.
 * They meet at the camera position: `offset` along `axis` and `distance` along `backward`.
 */
function fitViewAxis(hull, axis, backward, slope) {
  const [positive, negative] = [1, -1].map(sign =>
    hull.getSupportDistance(
      backward.clone().multiplyScalar(slope).addScaledVector(axis, sign),
    ),
  );
  return {
    offset: (positive - negative) / 2,
    distance: (positive + negative) / (2 * slope),
  };
}

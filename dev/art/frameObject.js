import { Box3, PerspectiveCamera, Sphere, Vector3 } from 'three';
import { fitCameraToPoints } from '../../src/components/viewport/shapes/fitCameraToPoints';

/** Multiplier of segment counts for still images. */
export const STILL_DETAIL = 3;

function listVertices(root) {
  const vertices = [];
  root.updateMatrixWorld(true);
  root.traverse(({ geometry, matrixWorld }) => {
    const positions = geometry?.attributes.position;
    for (let index = 0; index < positions?.count; index++) {
      vertices.push(
        new Vector3()
          .fromBufferAttribute(positions, index)
          .applyMatrix4(matrixWorld),
      );
    }
  });
  return vertices;
}

/**
 * Returns `{ root, camera }`, with the camera looking at `root` from `direction` so that
 * `points` (by default every vertex) span the fraction `fill` of the image.
 */
export function frameObject(
  root,
  { width, height },
  { direction, fill = 0.97, points = listVertices(root) },
) {
  const { center, radius } = new Box3()
    .setFromObject(root)
    .getBoundingSphere(new Sphere());
  const camera = new PerspectiveCamera(20, 1, radius * 3, radius * 7);
  camera.position
    .fromArray(direction)
    .setLength(radius * 5)
    .add(center);
  camera.lookAt(center);
  fitCameraToPoints(
    camera,
    points,
    { width, height },
    {
      x: (width * (1 - fill)) / 2,
      y: (height * (1 - fill)) / 2,
      width: width * fill,
      height: height * fill,
    },
  );
  return { root, camera };
}

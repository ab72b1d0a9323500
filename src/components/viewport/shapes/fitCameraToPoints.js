import { Box2, Vector3 } from 'three';

/**
 * Sets the view offset of a perspective `camera` so that `points` fill `frame`, a
 * rectangle inside `viewport`. The camera does not move, so its near and far planes hold.
 * @param {Vector3[]} points in world space
 * @param {{ width: number, height: number }} viewport
 * @param {{ x: number, y: number, width: number, height: number }} frame
 */
export function fitCameraToPoints(camera, points, viewport, frame) {
  camera.aspect = 1;
  camera.clearViewOffset();
  camera.updateMatrixWorld();

  const bounds = new Box2();
  const projected = new Vector3();
  points.forEach(point =>
    bounds.expandByPoint(projected.copy(point).project(camera)),
  );
  const { min, max } = bounds;
  const scale = Math.min(
    frame.width / (max.x - min.x),
    frame.height / (max.y - min.y),
  );

  camera.setViewOffset(
    2 * scale,
    2 * scale,
    scale * (1 + (min.x + max.x) / 2) - (frame.x + frame.width / 2),
    scale * (1 - (min.y + max.y) / 2) - (frame.y + frame.height / 2),
    viewport.width,
    viewport.height,
  );
}

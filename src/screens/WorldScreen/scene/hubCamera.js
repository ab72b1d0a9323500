import { MathUtils, PerspectiveCamera, Vector3 } from 'three';
import { fitCameraToPoints } from '../../../components/viewport/shapes/fitCameraToPoints';
import { getDecorationIds } from '../../../config/levelRewards';
import { SEA_DECORATION_IDS } from './decorations';

const PITCH = MathUtils.degToRad(36);
const DISTANCE = 70;
const DEPTH_RANGE = 20;

/** The ground in front of a landmark that its label covers, in scene units. */
const LABEL_DEPTH = 1.2;

/** In a shorter frame the beach may run under the card, which keeps the landmarks large. */
const MIN_FULL_FRAME_HEIGHT = 420;

/** The lighthouse's tip, the front of the lowest terrace, and the left and right shores. */
const LANDMARK_POINTS = [
  [-2.4, 8.7, -7.1],
  [0, 0, 9.4],
  [-6.6, 0, 5.6],
  [6.6, 0, 5.6],
].map(point => new Vector3(...point));
const BOAT_POINT = new Vector3(2.3, 0, 12.9);

/**
 * Returns a camera for `viewport` that fits the island into the rectangle `frame`. The sea in
 * front is included in a tall frame, and in any frame once `level` has a decoration there.
 */
export function createHubCamera(viewport, frame, level = 1) {
  const camera = new PerspectiveCamera(
    20,
    1,
    DISTANCE - DEPTH_RANGE,
    DISTANCE + DEPTH_RANGE,
  );
  camera.position.set(
    0,
    Math.sin(PITCH) * DISTANCE,
    Math.cos(PITCH) * DISTANCE,
  );
  camera.lookAt(0, 0, 0);
  // Stops react-three-fiber from overwriting the projection when the canvas resizes.
  camera.manual = true;
  const hasSeaDecoration = getDecorationIds(level).some(id =>
    SEA_DECORATION_IDS.includes(id),
  );
  const points =
    frame.height < MIN_FULL_FRAME_HEIGHT && !hasSeaDecoration
      ? LANDMARK_POINTS
      : [...LANDMARK_POINTS, BOAT_POINT];
  fitCameraToPoints(camera, points, viewport, frame);
  return camera;
}

/** Returns the viewport rectangle that covers a zone's landmark and label. */
export function projectZone(
  camera,
  viewport,
  { position: [x, y, z], radius, height },
) {
  const projectPoint = (...point) => {
    const projected = new Vector3(...point).project(camera);
    return {
      x: ((projected.x + 1) / 2) * viewport.width,
      y: ((1 - projected.y) / 2) * viewport.height,
    };
  };
  const left = projectPoint(x - radius, y, z).x;
  const top = projectPoint(x, y + height, z).y;
  return {
    left,
    top,
    width: projectPoint(x + radius, y, z).x - left,
    height: projectPoint(x, y, z + radius + LABEL_DEPTH).y - top,
  };
}

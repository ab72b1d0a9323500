import { Box3, MathUtils, PerspectiveCamera, Vector3 } from 'three';

const FIELD_OF_VIEW_DEG = 20;
const FILL_FRACTION = 0.86;
const VIEW_DIRECTION = new Vector3(0.62, 0.5, 1).normalize();

/**
 * The square three-quarter view of every thumbnail, at the distance where the
 * projected bounding box fills FILL_FRACTION of the frame.
 *
 * @param {{ min: number[], max: number[] }} bounds in scene millimetres
 */
export function createThumbnailCamera({ min, max }) {
  const box = new Box3(new Vector3(...min), new Vector3(...max));
  const center = box.getCenter(new Vector3());
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEG, 1);
  camera.position.copy(center).add(VIEW_DIRECTION);
  camera.lookAt(center);

  const sceneToView = camera.quaternion.clone().invert();
  const maxSlope =
    Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEG / 2)) * FILL_FRACTION;
  const cornerDistances = listCorners(min, max).map(corner => {
    const { x, y, z } = corner.sub(center).applyQuaternion(sceneToView);
    return z + Math.max(Math.abs(x), Math.abs(y)) / maxSlope;
  });
  const distance = Math.max(...cornerDistances);
  const diagonal = box.getSize(new Vector3()).length();

  camera.position.copy(center).addScaledVector(VIEW_DIRECTION, distance);
  camera.near = distance - diagonal * 0.75;
  camera.far = distance + diagonal;
  camera.updateProjectionMatrix();
  return camera;
}

function listCorners(min, max) {
  return [min[0], max[0]].flatMap(x =>
    [min[1], max[1]].flatMap(y =>
      [min[2], max[2]].map(z => new Vector3(x, y, z)),
    ),
  );
}

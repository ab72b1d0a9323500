import { Vector2, Vector3 } from 'three';
import { getCameraBasis } from '../../camera/orbitCamera';

/** Measures scene vectors on the screen, for the current pose of a CameraController. */
export class ScreenProjection {
  constructor(camera) {
    const { right, backward } = getCameraBasis(camera.pose);
    this.camera = camera;
    this.right = new Vector3(...right);
    this.backward = new Vector3(...backward);
  }

  projectPoint(point) {
    const { x, y } = this.camera.projectPoint(point.toArray());
    return new Vector2(x, y);
  }

  /** Returns the screen movement, in points, of 1 mm along the unit `direction` from `point`. */
  projectDirection(point, direction) {
    return this.projectPoint(point.clone().add(direction)).sub(
      this.projectPoint(point),
    );
  }

  getPointsPerMm(point) {
    return this.projectDirection(point, this.right).length();
  }

  /** Returns `direction` or its opposite: the one that points up, or else towards the viewer. */
  orientDirection(direction) {
    const score =
      Math.abs(direction.y) > Math.SQRT1_2
        ? direction.y
        : direction.dot(this.backward) + 0.05 * direction.dot(this.right);
    return direction.clone().multiplyScalar(score < 0 ? -1 : 1);
  }
}

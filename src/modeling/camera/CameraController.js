import {
  THREE_QUARTER_ANGLES,
  clampNumber,
  framePose,
  getFrustum,
  getRay,
  interpolatePose,
  orbitPose,
  panPose,
  projectPoint,
  zoomPose,
} from './orbitCamera';

export const TRANSITION_DURATION_MS = 300;

/**
 * Holds the camera's pose outside React, keeps it within limits and notifies subscribers.
 * It has no clock: `onTransitionStart(id)` asks the owner to drive `setTransitionProgress`.
 */
export class CameraController {
  /**
   * @param {object} options
   * @param {import('./orbitCamera').Bounds} options.sceneBounds Encloses everything that is drawn.
   * @param {number} options.minDistance
   * @param {number} options.maxDistance
   * @param {(transitionId: number) => void} options.onTransitionStart
   */
  constructor({ sceneBounds, minDistance, maxDistance, onTransitionStart }) {
    this.sceneBounds = sceneBounds;
    this.minDistance = minDistance;
    this.maxDistance = maxDistance;
    this.onTransitionStart = onTransitionStart;
    this.size = { width: 1, height: 1 };
    this.pose = {
      ...THREE_QUARTER_ANGLES,
      target: sceneBounds.min,
      distance: maxDistance,
      screenOffsetY: 0,
    };
    this.transition = null;
    this.transitionCount = 0;
    this.listeners = new Set();
  }

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getRay(screenPoint) {
    return getRay(this.pose, this.size, screenPoint);
  }

  projectPoint(scenePoint) {
    return projectPoint(this.pose, this.size, scenePoint);
  }

  getFrustum() {
    return getFrustum(this.pose, this.size, this.sceneBounds);
  }

  /** The pose at the end of the running transition, so that quick commands accumulate. */
  getDestinationPose() {
    return this.transition?.end ?? this.pose;
  }

  setSize(size) {
    this.size = size;
    this.notifyListeners();
  }

  setPose(pose) {
    this.transition = null;
    this.pose = this.clampPose(pose);
    this.notifyListeners();
  }

  orbit(deltaX, deltaY) {
    this.setPose(orbitPose(this.pose, deltaX, deltaY));
  }

  /** Applies one step of a two-finger gesture. A positive `rotation` is clockwise on screen. */
  transform({ deltaX, deltaY, scale, rotation, center }) {
    const { distance, yaw, pitch } = this.pose;
    const factor =
      distance /
      clampNumber(distance / scale, this.minDistance, this.maxDistance);
    const panned = panPose(this.pose, this.size, deltaX, deltaY);
    const zoomed = zoomPose(panned, this.size, factor, center);
    this.setPose({ ...zoomed, yaw: yaw + (pitch < 0 ? -rotation : rotation) });
  }

  frameBounds(bounds, insets, { isAnimated = true } = {}) {
    const pose = framePose(
      this.getDestinationPose(),
      this.size,
      insets,
      bounds,
    );
    if (isAnimated) {
      this.animateTo(pose);
    } else {
      this.setPose(pose);
    }
  }

  zoomBy(factor) {
    this.animateTo({ distance: this.getDestinationPose().distance / factor });
  }

  /** Starts a transition to a pose; omitted fields keep their destination values. */
  animateTo(poseChanges) {
    this.transitionCount += 1;
    this.transition = {
      id: this.transitionCount,
      start: this.pose,
      end: this.clampPose({ ...this.getDestinationPose(), ...poseChanges }),
    };
    this.onTransitionStart(this.transition.id);
  }

  /** Ignores the progress of a transition that was replaced or interrupted by a gesture. */
  setTransitionProgress(transitionId, progress) {
    if (this.transition?.id !== transitionId) {
      return;
    }
    if (progress >= 1) {
      this.setPose(this.transition.end);
      return;
    }
    this.pose = interpolatePose(
      this.transition.start,
      this.transition.end,
      progress,
    );
    this.notifyListeners();
  }

  clampPose(pose) {
    const { min, max } = this.sceneBounds;
    return {
      ...pose,
      target: pose.target.map((value, axis) =>
        clampNumber(value, min[axis], max[axis]),
      ),
      distance: clampNumber(pose.distance, this.minDistance, this.maxDistance),
    };
  }

  notifyListeners() {
    this.listeners.forEach(listener => listener());
  }
}

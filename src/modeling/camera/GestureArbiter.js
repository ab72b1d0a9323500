import { normalizeAngle } from './orbitCamera';

/** A finger that stays within this distance is a tap, and edits one cell only. */
export const TAP_SLOP_PT = 8;
/** A second finger rolls back a stroke shorter than this, and commits a longer one. */
const MAX_ROLLBACK_TRAVEL_PT = 64;
/** Two fingers must twist this far before they orbit, so that a pinch does not turn the view. */
const TWIST_THRESHOLD_RADIANS = 0.2;
const MIN_SPAN_PT = 10;

function getDistance(first, second) {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

function measurePointerPair([first, second]) {
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    span: Math.max(getDistance(first, second), MIN_SPAN_PT),
    angle: Math.atan2(second.y - first.y, second.x - first.x),
  };
}

/**
 * Routes touches to the active tool or the camera. One finger draws a stroke where the tool has a
 * target and orbits elsewhere. Two fingers pan (drag), zoom (pinch) and orbit (twist).
 *
 * A tool's methods get the finger's ray and its screen point. A tap where it has no target calls
 * its optional `handleBackgroundTap`.
 *
 * Every handler takes the changed touches, `{ id, x, y }[]`. Ids are reused between gestures.
 */
export class GestureArbiter {
  /** @param {import('./CameraController').CameraController} camera */
  constructor(camera) {
    this.camera = camera;
    this.tool = null;
    this.pointers = new Map();
    this.stroke = null;
    this.twistAngle = 0;
    this.orbitTravel = 0;
    this.isBackgroundTap = false;
  }

  /** Sets the tool of the next stroke. Without a tool, as in a viewer, one finger always orbits. */
  setTool(tool) {
    this.tool = tool;
  }

  handleTouchesDown(touches) {
    this.storePointers(touches);
    this.twistAngle = 0;
    this.orbitTravel = 0;
    if (this.stroke) {
      this.finishStroke({
        shouldCommit: this.stroke.travel > MAX_ROLLBACK_TRAVEL_PT,
      });
    }
    if (this.pointers.size === 1) {
      this.beginStroke(touches[0]);
    }
    this.isBackgroundTap = this.pointers.size === 1 && !this.stroke;
  }

  handleTouchesMove(touches) {
    const trackedTouches = touches.filter(touch => this.pointers.has(touch.id));
    if (trackedTouches.length === 0) {
      return;
    }
    const previous = Array.from(this.pointers.values());
    this.storePointers(trackedTouches);
    const current = Array.from(this.pointers.values());
    if (this.stroke) {
      this.moveStroke(current[0]);
    } else if (current.length === 1) {
      this.orbitCamera(previous[0], current[0]);
    } else {
      this.transformCamera(
        measurePointerPair(previous),
        measurePointerPair(current),
      );
    }
  }

  handleTouchesUp(touches) {
    touches.forEach(touch => this.pointers.delete(touch.id));
    this.orbitTravel = 0;
    if (this.stroke && this.pointers.size === 0) {
      this.finishStroke({ shouldCommit: true });
    } else if (this.isBackgroundTap) {
      this.isBackgroundTap = false;
      this.tool?.handleBackgroundTap?.();
    }
  }

  /** Forgets every pointer and rolls back a running stroke, as when the system takes the touch. */
  cancelGesture() {
    this.pointers.clear();
    this.isBackgroundTap = false;
    if (this.stroke) {
      this.finishStroke({ shouldCommit: false });
    }
  }

  storePointers(touches) {
    touches.forEach(({ id, x, y }) => this.pointers.set(id, { x, y }));
  }

  beginStroke(point) {
    const { tool } = this;
    const ray = this.camera.getRay(point);
    if (tool?.hasTarget(ray, point)) {
      this.stroke = { tool, startPoint: { x: point.x, y: point.y }, travel: 0 };
      tool.beginStroke(ray, point);
    }
  }

  moveStroke(point) {
    const { stroke } = this;
    stroke.travel = Math.max(
      stroke.travel,
      getDistance(stroke.startPoint, point),
    );
    if (stroke.travel > TAP_SLOP_PT) {
      stroke.tool.moveStroke(this.camera.getRay(point), point);
    }
  }

  finishStroke({ shouldCommit }) {
    const { tool } = this.stroke;
    this.stroke = null;
    if (shouldCommit) {
      tool.endStroke();
    } else {
      tool.cancelStroke();
    }
  }

  /** Waits for the tap slop, so that a stray tap or an uneven release keeps a face-on view. */
  orbitCamera(previous, current) {
    this.orbitTravel += getDistance(previous, current);
    if (this.orbitTravel > TAP_SLOP_PT) {
      this.isBackgroundTap = false;
      this.camera.orbit(current.x - previous.x, current.y - previous.y);
    }
  }

  transformCamera(previous, current) {
    const rotation = normalizeAngle(current.angle - previous.angle);
    const isTwisting = Math.abs(this.twistAngle) > TWIST_THRESHOLD_RADIANS;
    if (!isTwisting) {
      this.twistAngle += rotation;
    }
    this.camera.transform({
      deltaX: current.center.x - previous.center.x,
      deltaY: current.center.y - previous.center.y,
      scale: current.span / previous.span,
      rotation: isTwisting ? rotation : 0,
      center: current.center,
    });
  }
}

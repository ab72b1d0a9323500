import { getDominantDirection } from './headings';

// Both classes take the touches of a `TouchSurface`: `{ id, x, y }` in points from its corner.

const PAD_DEAD_ZONE = 14;
/** A sliding finger must pass a diagonal by this many points, so that a tremor does not switch controls. */
const PAD_HYSTERESIS = 10;
export const SWIPE_DISTANCE = 26;

/** Presses the control under each finger, and switches it when the finger slides to another. */
export class PadInput {
  constructor(size, { onPress, onRelease }) {
    this.center = size / 2;
    this.onPress = onPress;
    this.onRelease = onRelease;
    this.controlsByTouchId = new Map();
  }

  handleTouchesDown(touches) {
    this.handleTouchesMove(touches);
  }

  handleTouchesMove(touches) {
    touches.forEach(touch => {
      const x = touch.x - this.center;
      const y = touch.y - this.center;
      const control = getDominantDirection(x, y);
      const heldControl = this.controlsByTouchId.get(touch.id);
      const isNearDiagonal =
        Math.abs(Math.abs(x) - Math.abs(y)) < PAD_HYSTERESIS;
      if (
        Math.hypot(x, y) > PAD_DEAD_ZONE &&
        control !== heldControl &&
        !(heldControl && isNearDiagonal)
      ) {
        this.releaseTouch(touch.id);
        this.controlsByTouchId.set(touch.id, control);
        this.onPress(control);
      }
    });
  }

  handleTouchesUp(touches) {
    touches.forEach(({ id }) => this.releaseTouch(id));
  }

  cancelGesture() {
    [...this.controlsByTouchId.keys()].forEach(id => this.releaseTouch(id));
  }

  releaseTouch(id) {
    const control = this.controlsByTouchId.get(id);
    if (this.controlsByTouchId.delete(id)) {
      this.onRelease(control);
    }
  }
}

/** Reports a swipe whenever a finger has travelled `SWIPE_DISTANCE` in a new direction. */
export class SwipeInput {
  constructor(onSwipe) {
    this.onSwipe = onSwipe;
    this.anchorsByTouchId = new Map();
  }

  handleTouchesDown(touches) {
    touches.forEach(({ id, x, y }) => this.anchorsByTouchId.set(id, { x, y }));
  }

  handleTouchesMove(touches) {
    touches.forEach(({ id, x, y }) => {
      const anchor = this.anchorsByTouchId.get(id);
      if (anchor && Math.hypot(x - anchor.x, y - anchor.y) >= SWIPE_DISTANCE) {
        const control = getDominantDirection(x - anchor.x, y - anchor.y);
        this.anchorsByTouchId.set(id, { x, y, control });
        if (control !== anchor.control) {
          this.onSwipe(control);
        }
      }
    });
  }

  handleTouchesUp(touches) {
    this.handleTouchesMove(touches);
    touches.forEach(({ id }) => this.anchorsByTouchId.delete(id));
  }

  cancelGesture() {
    this.anchorsByTouchId.clear();
  }
}

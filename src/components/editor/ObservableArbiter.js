import { GestureArbiter } from '../../modeling/camera/GestureArbiter';

/** A GestureArbiter that tells subscribers when the first finger lands and the last one lifts. */
export class ObservableArbiter extends GestureArbiter {
  constructor(camera) {
    super(camera);
    this.isTouching = false;
    this.listeners = new Set();
  }

  /** Calls `listener` after `isTouching` changes. Returns the function that unsubscribes. */
  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  handleTouchesDown(touches) {
    super.handleTouchesDown(touches);
    this.updateTouchState();
  }

  handleTouchesUp(touches) {
    super.handleTouchesUp(touches);
    this.updateTouchState();
  }

  cancelGesture() {
    super.cancelGesture();
    this.updateTouchState();
  }

  updateTouchState() {
    const isTouching = this.pointers.size > 0;
    if (isTouching !== this.isTouching) {
      this.isTouching = isTouching;
      this.listeners.forEach(listener => listener());
    }
  }
}

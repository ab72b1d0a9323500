const POINTER_IDS = [9001, 9002];
const INITIAL_SPREAD_PX = 80;
const ZOOM_PER_WHEEL_PX = 0.002;
const WHEEL_IDLE_TIMEOUT_MS = 150;
const RIGHT_BUTTON = 2;

/** gesture-handler marks each view that it listens on with `touch-action: none`. */
function findGestureView(element) {
  return element.closest('[style*="touch-action: none"]');
}

/** Two synthetic touch pointers, either side of a centre. */
class TwoFingerGesture {
  constructor(target, { clientX, clientY }) {
    this.target = target;
    this.center = { clientX, clientY };
    this.spread = INITIAL_SPREAD_PX;
    this.dispatchPointers('pointerdown');
  }

  moveCenter({ clientX, clientY }) {
    this.center = { clientX, clientY };
    this.dispatchPointers('pointermove');
  }

  scaleSpread(factor) {
    this.spread *= factor;
    this.dispatchPointers('pointermove');
  }

  release() {
    this.dispatchPointers('pointerup');
  }

  dispatchPointers(type) {
    POINTER_IDS.forEach((pointerId, index) => {
      this.target.dispatchEvent(
        new PointerEvent(type, {
          bubbles: true,
          pointerId,
          pointerType: 'touch',
          buttons: type === 'pointerup' ? 0 : 1,
          clientX: this.center.clientX + (index - 0.5) * this.spread,
          clientY: this.center.clientY,
        }),
      );
    });
  }
}

/** The browser throws when asked to capture a pointer that it did not create. */
function ignoreSyntheticPointerCapture() {
  for (const methodName of ['setPointerCapture', 'releasePointerCapture']) {
    const browserMethod = Element.prototype[methodName];
    Element.prototype[methodName] = function (pointerId) {
      if (!POINTER_IDS.includes(pointerId)) {
        browserMethod.call(this, pointerId);
      }
    };
  }
}

function convertWheelToPinch() {
  let gesture = null;
  let releaseTimer;

  function handleWheel(event) {
    const view = findGestureView(event.target);
    if (!view) {
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    gesture ??= new TwoFingerGesture(view, event);
    gesture.scaleSpread(Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PX));
    clearTimeout(releaseTimer);
    releaseTimer = setTimeout(() => {
      gesture.release();
      gesture = null;
    }, WHEEL_IDLE_TIMEOUT_MS);
  }

  window.addEventListener('wheel', handleWheel, {
    capture: true,
    passive: false,
  });
}

function convertRightDragToTwoFingerDrag() {
  let gesture = null;

  function handleMousePointer(event) {
    if (event.pointerType !== 'mouse') {
      return;
    }
    const view = findGestureView(event.target);
    if (event.type === 'pointerdown' && event.button === RIGHT_BUTTON && view) {
      event.stopPropagation();
      gesture = new TwoFingerGesture(view, event);
    } else if (gesture && event.type === 'pointermove') {
      event.stopPropagation();
      gesture.moveCenter(event);
    } else if (gesture && event.type === 'pointerup') {
      event.stopPropagation();
      gesture.release();
      gesture = null;
    }
  }

  for (const type of ['pointerdown', 'pointermove', 'pointerup']) {
    window.addEventListener(type, handleMousePointer, { capture: true });
  }
  window.addEventListener('contextmenu', event => event.preventDefault());
}

/** Turns the mouse wheel into a pinch, and a right-button drag into a two-finger drag. */
export function emulateTwoFingerGestures() {
  ignoreSyntheticPointerCapture();
  convertWheelToPinch();
  convertRightDragToTwoFingerDrag();
}

import { FACE_ANGLES } from '../viewCube';
import { createTestCamera } from './createTestCamera';

const STILL_TRANSFORM = {
  deltaX: 0,
  deltaY: 0,
  scale: 1,
  rotation: 0,
  center: { x: 50, y: 50 },
};

function advanceTransition(camera, progress) {
  camera.setTransitionProgress(
    camera.onTransitionStart.mock.lastCall[0],
    progress,
  );
}

test('a transition ends exactly at its destination', () => {
  const camera = createTestCamera();
  camera.animateTo(FACE_ANGLES.top);
  advanceTransition(camera, 1);
  expect(camera.pose).toMatchObject({ ...FACE_ANGLES.top, distance: 60 });
});

test('a gesture interrupts a transition', () => {
  const camera = createTestCamera();
  camera.animateTo(FACE_ANGLES.top);
  advanceTransition(camera, 0.5);
  camera.orbit(10, 0);
  const { pose } = camera;
  advanceTransition(camera, 1);
  expect(camera.pose).toBe(pose);
});

test('late progress of a replaced transition is ignored', () => {
  const camera = createTestCamera();
  camera.zoomBy(2);
  const [replacedId] = camera.onTransitionStart.mock.lastCall;
  camera.zoomBy(2);
  camera.setTransitionProgress(replacedId, 1);
  expect(camera.pose.distance).toBe(60);
});

test('quick zoom commands accumulate', () => {
  const camera = createTestCamera();
  camera.zoomBy(2);
  camera.zoomBy(2);
  advanceTransition(camera, 1);
  expect(camera.pose.distance).toBe(15);
});

test('pinching at the distance limit does not move the target', () => {
  const camera = createTestCamera();
  camera.transform({ ...STILL_TRANSFORM, scale: 100 });
  const { target } = camera.pose;
  camera.transform({ ...STILL_TRANSFORM, scale: 100 });
  expect(camera.pose.distance).toBeCloseTo(12);
  camera.pose.target.forEach((value, axis) =>
    expect(value).toBeCloseTo(target[axis]),
  );
});

test('panning cannot take the target out of the scene', () => {
  const camera = createTestCamera();
  camera.transform({ ...STILL_TRANSFORM, deltaX: 1e6, deltaY: -1e6 });
  expect(camera.pose.target.every(value => value >= 0 && value <= 64)).toBe(
    true,
  );
});

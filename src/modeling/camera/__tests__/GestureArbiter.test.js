import { GestureArbiter } from '../GestureArbiter';
import { createTestCamera } from './createTestCamera';

function createTouch(id, x, y) {
  return { id, x, y };
}

function setUpArbiter({ hasTarget = true } = {}) {
  const camera = createTestCamera();
  const calls = [];
  const arbiter = new GestureArbiter(camera);
  arbiter.setTool({
    hasTarget: () => hasTarget,
    beginStroke: () => calls.push('begin'),
    moveStroke: () => calls.push('move'),
    endStroke: () => calls.push('end'),
    cancelStroke: () => calls.push('cancel'),
  });
  return { arbiter, camera, calls, initialPose: camera.pose };
}

function dragFinger(arbiter, distance) {
  arbiter.handleTouchesDown([createTouch(0, 200, 400)]);
  arbiter.handleTouchesMove([createTouch(0, 200 + distance, 400)]);
}

function moveTwoFingers(arbiter, ...steps) {
  arbiter.handleTouchesDown([
    createTouch(0, 150, 400),
    createTouch(1, 250, 400),
  ]);
  steps.forEach(([first, second]) =>
    arbiter.handleTouchesMove([
      createTouch(0, ...first),
      createTouch(1, ...second),
    ]),
  );
}

describe('one finger', () => {
  test('draws a stroke on a target and leaves the camera alone', () => {
    const { arbiter, camera, calls, initialPose } = setUpArbiter();
    dragFinger(arbiter, 40);
    arbiter.handleTouchesUp([createTouch(0, 240, 400)]);
    expect(calls).toEqual(['begin', 'move', 'end']);
    expect(camera.pose).toBe(initialPose);
  });

  test('does not extend a stroke within the tap slop', () => {
    const { arbiter, calls } = setUpArbiter();
    dragFinger(arbiter, 6);
    expect(calls).toEqual(['begin']);
  });

  test('orbits where the tool has no target', () => {
    const { arbiter, camera, calls, initialPose } = setUpArbiter({
      hasTarget: false,
    });
    dragFinger(arbiter, 40);
    expect(camera.pose.yaw).toBeLessThan(initialPose.yaw);
    expect(calls).toEqual([]);
  });

  test('does not orbit within the tap slop', () => {
    const { arbiter, camera, initialPose } = setUpArbiter({ hasTarget: false });
    dragFinger(arbiter, 6);
    expect(camera.pose).toBe(initialPose);
  });

  test('orbits without a tool', () => {
    const { arbiter, camera, initialPose } = setUpArbiter();
    arbiter.setTool(null);
    dragFinger(arbiter, 40);
    expect(camera.pose.yaw).toBeLessThan(initialPose.yaw);
  });

  test('ends a stroke with the tool that began it', () => {
    const { arbiter, calls } = setUpArbiter();
    dragFinger(arbiter, 0);
    arbiter.setTool(null);
    arbiter.handleTouchesUp([createTouch(0, 200, 400)]);
    expect(calls).toEqual(['begin', 'end']);
  });

  test('rolls back a stroke that the system cancels, and ignores its later moves', () => {
    const { arbiter, calls } = setUpArbiter();
    dragFinger(arbiter, 100);
    arbiter.cancelGesture();
    arbiter.handleTouchesMove([createTouch(0, 0, 0)]);
    expect(calls).toEqual(['begin', 'move', 'cancel']);
  });
});

describe('a second finger', () => {
  test('rolls back the stroke just begun', () => {
    const { arbiter, calls } = setUpArbiter();
    dragFinger(arbiter, 20);
    arbiter.handleTouchesDown([createTouch(1, 300, 400)]);
    expect(calls).toEqual(['begin', 'move', 'cancel']);
  });

  test('keeps a long stroke', () => {
    const { arbiter, calls } = setUpArbiter();
    dragFinger(arbiter, 120);
    arbiter.handleTouchesDown([createTouch(1, 100, 700)]);
    expect(calls).toEqual(['begin', 'move', 'end']);
  });

  test('leaves the remaining finger unable to draw', () => {
    const { arbiter, calls } = setUpArbiter();
    moveTwoFingers(arbiter);
    arbiter.handleTouchesUp([createTouch(0, 150, 400)]);
    arbiter.handleTouchesMove([createTouch(1, 300, 400)]);
    expect(calls).toEqual([]);
  });
});

describe('two fingers', () => {
  test('zoom by the ratio of their spans', () => {
    const { arbiter, camera } = setUpArbiter();
    moveTwoFingers(arbiter, [
      [100, 400],
      [300, 400],
    ]);
    expect(camera.pose.distance).toBeCloseTo(30);
  });

  test('pan when they move together', () => {
    const { arbiter, camera, initialPose } = setUpArbiter();
    moveTwoFingers(arbiter, [
      [190, 400],
      [290, 400],
    ]);
    expect(camera.pose.target[0]).toBeLessThan(initialPose.target[0]);
    expect(camera.pose).toMatchObject({
      yaw: initialPose.yaw,
      distance: initialPose.distance,
    });
  });

  test('orbit when they twist past the threshold', () => {
    const { arbiter, camera, initialPose } = setUpArbiter();
    moveTwoFingers(
      arbiter,
      [
        [150, 380],
        [250, 420],
      ],
      [
        [150, 350],
        [250, 450],
      ],
    );
    expect(camera.pose.yaw - initialPose.yaw).toBeCloseTo(
      Math.PI / 4 - Math.atan(0.4),
    );
  });

  test('do not orbit on a slight twist', () => {
    const { arbiter, camera, initialPose } = setUpArbiter();
    moveTwoFingers(
      arbiter,
      [
        [150, 398],
        [250, 402],
      ],
      [
        [150, 395],
        [250, 405],
      ],
    );
    expect(camera.pose.yaw).toBe(initialPose.yaw);
  });

  test('keep the pose finite when they meet', () => {
    const { arbiter, camera } = setUpArbiter();
    moveTwoFingers(
      arbiter,
      [
        [200, 400],
        [200, 400],
      ],
      [
        [150, 400],
        [250, 400],
      ],
    );
    expect(camera.pose.distance).toBeCloseTo(60);
  });
});

import fc from 'fast-check';
import {
  framePose,
  getFrustum,
  getRay,
  interpolatePose,
  orbitPose,
  panPose,
  projectPoint,
  THREE_QUARTER_ANGLES,
  zoomPose,
} from '../orbitCamera';

const SIZE = { width: 390, height: 844 };
const POSE = {
  ...THREE_QUARTER_ANGLES,
  target: [32, 1, 32],
  distance: 45,
  screenOffsetY: -60,
};
const GRID_BOUNDS = { min: [0, 0, 0], max: [64, 64, 64] };

const anglesArbitrary = fc.record({
  yaw: fc.double({ min: -7, max: 7, noNaN: true }),
  pitch: fc.double({ min: -Math.PI / 2, max: Math.PI / 2, noNaN: true }),
});

function getRayPoint({ origin, direction }, distance) {
  return origin.map((value, axis) => value + direction[axis] * distance);
}

function expectPoint(actual, expected) {
  expect(actual.x).toBeCloseTo(expected.x);
  expect(actual.y).toBeCloseTo(expected.y);
}

test('a point on a ray projects back to the screen point of that ray', () => {
  fc.assert(
    fc.property(anglesArbitrary, fc.nat(390), fc.nat(844), (angles, x, y) => {
      const pose = { ...POSE, ...angles };
      const point = getRayPoint(getRay(pose, SIZE, { x, y }), 30);
      expectPoint(projectPoint(pose, SIZE, point), { x, y });
    }),
    { seed: 1 },
  );
});

test('from the front, +X is to the right and +Y is up', () => {
  const point = projectPoint(
    { ...POSE, yaw: 0, pitch: 0, screenOffsetY: 0 },
    SIZE,
    [33, 2, 32],
  );
  expect(point.x).toBeGreaterThan(SIZE.width / 2);
  expect(point.y).toBeLessThan(SIZE.height / 2);
});

test('the near side of the model follows an orbiting finger', () => {
  const nearPoint = [34, 3, 36];
  const before = projectPoint(POSE, SIZE, nearPoint);
  const after = projectPoint(orbitPose(POSE, 10, 10), SIZE, nearPoint);
  expect(after.x).toBeGreaterThan(before.x);
  expect(after.y).toBeGreaterThan(before.y);
});

test('orbiting stops at the poles', () => {
  expect(orbitPose(POSE, 0, 5000).pitch).toBe(Math.PI / 2);
  expect(orbitPose(POSE, 0, -5000).pitch).toBe(-Math.PI / 2);
});

test('panning moves the target point by the distance dragged', () => {
  const before = projectPoint(POSE, SIZE, POSE.target);
  const after = projectPoint(panPose(POSE, SIZE, 30, -50), SIZE, POSE.target);
  expectPoint(after, { x: before.x + 30, y: before.y - 50 });
});

test('zooming keeps the point between the fingers stationary', () => {
  const point = panPose(POSE, SIZE, 80, 120).target;
  const anchor = projectPoint(POSE, SIZE, point);
  expectPoint(
    projectPoint(zoomPose(POSE, SIZE, 2, anchor), SIZE, point),
    anchor,
  );
});

test('framed bounds lie between the insets from every angle', () => {
  const bounds = { min: [20, 0, 28], max: [44, 50, 33] };
  const cornerArbitrary = fc.tuple(
    ...[0, 1, 2].map(axis =>
      fc.constantFrom(bounds.min[axis], bounds.max[axis]),
    ),
  );
  fc.assert(
    fc.property(anglesArbitrary, cornerArbitrary, (angles, corner) => {
      const pose = framePose(angles, SIZE, { top: 60, bottom: 500 }, bounds);
      const { x, y } = projectPoint(pose, SIZE, corner);
      return x > 0 && x < SIZE.width && y > 60 && y < SIZE.height - 500;
    }),
    { seed: 2 },
  );
});

test.each([12, 45, 200, 700])(
  'a 16-bit depth step at distance %d is under 0.02 mm',
  distance => {
    const { near, far } = getFrustum({ ...POSE, distance }, SIZE, GRID_BOUNDS);
    const depthStep = (distance ** 2 * (far - near)) / (far * near * 2 ** 16);
    expect(near).toBeLessThan(distance);
    expect(far).toBeGreaterThan(distance);
    expect(depthStep).toBeLessThan(0.02);
  },
);

test('interpolation turns along the shorter arc', () => {
  const pose = interpolatePose({ ...POSE, yaw: 3 }, { ...POSE, yaw: -3 }, 0.5);
  expect(pose.yaw).toBeCloseTo(Math.PI);
});

test.each([
  ['below it in a tall area', 200, ({ y }) => y > 160],
  ['beside it in a short area', 560, ({ x }) => x < SIZE.width - 100],
])('framing clears a corner by moving the model %s', (_, bottom, isClear) => {
  const insets = { top: 60, bottom, corner: { width: 100, height: 100 } };
  const bounds = { min: [-20, 0, 0], max: [20, 40, 0] };

  const pose = framePose({ ...POSE, yaw: 0, pitch: 0 }, SIZE, insets, bounds);

  expect(isClear(projectPoint(pose, SIZE, bounds.max))).toBe(true);
});

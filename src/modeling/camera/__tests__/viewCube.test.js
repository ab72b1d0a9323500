import fc from 'fast-check';
import { getCameraBasis, THREE_QUARTER_ANGLES } from '../orbitCamera';
import {
  ADJACENT_FACES,
  decomposeFaceProjection,
  FACE_ANGLES,
  FACE_NAMES,
  getFaceOnName,
  pickFace,
  projectFace,
} from '../viewCube';

const TAB_POINTS = {
  up: { x: 0, y: -1.5 },
  right: { x: 1.5, y: 0 },
  down: { x: 0, y: 1.5 },
  left: { x: -1.5, y: 0 },
};

function rotateVector([x, y], angle) {
  return [
    x * Math.cos(angle) - y * Math.sin(angle),
    x * Math.sin(angle) + y * Math.cos(angle),
  ];
}

test('Top looks straight down', () => {
  expect(getCameraBasis(FACE_ANGLES.top).backward[1]).toBe(1);
});

test('the three-quarter view shows Top, Front and Right', () => {
  const visibleNames = FACE_NAMES.filter(
    name => projectFace(name, THREE_QUARTER_ANGLES).isVisible,
  );
  expect(visibleNames).toEqual(['top', 'front', 'right']);
});

test.each(['top', 'front', 'right'])(
  'a tap at the centre of %s selects it',
  faceName => {
    const [x, y] = projectFace(faceName, THREE_QUARTER_ANGLES).matrix.slice(4);
    expect(pickFace(THREE_QUARTER_ANGLES, { x, y })).toBe(faceName);
  },
);

test('a tap far from the cube selects nothing', () => {
  expect(pickFace(THREE_QUARTER_ANGLES, { x: -2.4, y: -2.4 })).toBeNull();
});

test('a view is named after whole turns, and not when it is angled', () => {
  expect(getFaceOnName({ yaw: -3 * Math.PI, pitch: 0 })).toBe('back');
  expect(getFaceOnName(THREE_QUARTER_ANGLES)).toBeNull();
});

test.each(FACE_NAMES)(
  'from %s, each tab selects the face on that side of the cube',
  faceName => {
    const angles = FACE_ANGLES[faceName];
    for (const [direction, point] of Object.entries(TAB_POINTS)) {
      const adjacentName = pickFace(angles, point);
      const [x, y] = projectFace(adjacentName, angles).matrix.slice(4);
      expect(adjacentName).toBe(ADJACENT_FACES[faceName][direction]);
      expect(x * point.x + y * point.y).toBeCloseTo(1.5);
    }
  },
);

test('the two nested transforms of a face equal its projection', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...FACE_NAMES),
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: -90, max: 90 }),
      (faceName, yawDeg, pitchDeg) => {
        const angles = {
          yaw: (yawDeg * Math.PI) / 180,
          pitch: (pitchDeg * Math.PI) / 180,
        };
        const { isVisible, outerAngle, scaleY, innerAngle } =
          decomposeFaceProjection(faceName, angles);
        fc.pre(isVisible);
        const columns = [
          [1, 0],
          [0, 1],
        ].flatMap(axis => {
          const [x, y] = rotateVector(axis, innerAngle);
          return rotateVector([x, y * scaleY], outerAngle);
        });
        const { matrix } = projectFace(faceName, angles);
        columns.forEach((value, index) =>
          expect(value).toBeCloseTo(matrix[index]),
        );
      },
    ),
    { seed: 3 },
  );
});

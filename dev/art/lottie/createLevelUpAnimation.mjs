import { Color, MathUtils } from 'three';

import {
  createAnimatedValue,
  createComposition,
  createFill,
  createGroup,
  createPolygon,
  createRadialFill,
  createShapeLayer,
  EASINGS,
} from './lottieNodes.mjs';

const SIZE = 1000;
const CENTER = SIZE / 2;
const FRAME_RATE = 30;
const FRAME_COUNT = 4.5 * FRAME_RATE;
const RAY_COUNT = 14;
const CONFETTI_COUNT = 48;
const RANDOM_SEED = 7;
const BLOCK_COLORS = [
  '#FFD23F',
  '#FF8FC2',
  '#4FC6B2',
  '#FF8A3D',
  '#9BDB4D',
  '#F0484F',
  '#6CCBFF',
];

/** `[x, y, size]` about the centre. They leave the hero and the heading uncovered on a phone. */
const FLOATING_BLOCKS = [
  [-176, -112, 19],
  [172, -128, 16],
  [-196, 2, 12],
  [196, 36, 21],
  [-158, 96, 17],
  [142, 124, 12],
  [-204, -232, 12],
  [202, -250, 14],
  [-300, -60, 22],
  [310, -30, 18],
  [-280, 170, 14],
  [286, 190, 20],
];
const SPARKLES = [
  [-140, -50, 11],
  [196, -62, 13],
  [-198, 148, 9],
  [134, 62, 8],
  [-214, -168, 8],
  [200, 160, 9],
];

function getRandom(min, max) {
  return MathUtils.lerp(min, max, MathUtils.seededRandom());
}

function getPolarPoint(angleDeg, radius) {
  const angle = MathUtils.degToRad(angleDeg);
  return [Math.cos(angle) * radius, Math.sin(angle) * radius];
}

function mixColor(hexColor, targetColor, fraction) {
  const color = new Color(hexColor).lerp(new Color(targetColor), fraction);
  return `#${color.getHexString()}`;
}

/** An isometric cube: a hexagon in the base colour under a light top and a dark side. */
function createBlockGroups(index, size) {
  const color = BLOCK_COLORS[index % BLOCK_COLORS.length];
  const corners = [-90, -30, 30, 90, 150, 210].map(angleDeg =>
    getPolarPoint(angleDeg, size),
  );
  const [top, upperRight, lowerRight, bottom, , upperLeft] = corners;
  const faces = [
    [[top, upperRight, [0, 0], upperLeft], mixColor(color, '#FFFFFF', 0.35)],
    [[[0, 0], upperRight, lowerRight, bottom], mixColor(color, '#2A2F52', 0.4)],
    [corners, color],
  ];
  return faces.map(([points, faceColor]) =>
    createGroup([createPolygon(points)], createFill(faceColor)),
  );
}

/** Shoots out from behind the hero, then falls and shrinks away. */
function createConfettiLayer(index) {
  const isSecondBurst = index % 3 === 2;
  const startFrame = (isSecondBurst ? 32 : 6) + getRandom(0, 5);
  const peakFrame = startFrame + getRandom(16, 22);
  const endFrame = peakFrame + getRandom(50, 70);
  const [offsetX, offsetY] = getPolarPoint(
    getRandom(-200, 20),
    getRandom(170, 440),
  );
  const peak = [CENTER + offsetX * 0.75, CENTER + offsetY];
  const end = [CENTER + offsetX, peak[1] + getRandom(260, 340)];

  return createShapeLayer(
    `confetti ${index}`,
    createBlockGroups(index, getRandom(8, 15)),
    {
      position: createAnimatedValue([
        [startFrame, [CENTER, CENTER], EASINGS.easeOut],
        [peakFrame, peak, EASINGS.easeIn],
        [endFrame, end],
      ]),
      rotation: createAnimatedValue([
        [startFrame, 0],
        [endFrame, getRandom(-540, 540)],
      ]),
      scale: createAnimatedValue([
        [startFrame, [0, 0], EASINGS.easeOut],
        [startFrame + 6, [100, 100]],
        [endFrame - 14, [100, 100], EASINGS.easeIn],
        [endFrame, [0, 0]],
      ]),
    },
  );
}

/** Keyframes that swing between two values twice and end on the first. */
function createOscillation(restValue, peakValue) {
  const stepFrames = FRAME_COUNT / 4;
  return createAnimatedValue(
    [restValue, peakValue, restValue, peakValue, restValue].map(
      (value, index) => [index * stepFrames, value, EASINGS.easeInOut],
    ),
  );
}

function createFloatingBlockLayer([x, y, size], index) {
  const tiltDeg = getRandom(-28, 28);
  const direction = index % 3 === 0 ? -1 : 1;
  return createShapeLayer(`block ${index}`, createBlockGroups(index, size), {
    position: createOscillation(
      [CENTER + x, CENTER + y],
      [CENTER + x, CENTER + y + direction * getRandom(8, 16)],
    ),
    rotation: createOscillation(tiltDeg, tiltDeg + direction * 18),
  });
}

function createSparkleLayer([x, y, size], index) {
  const points = Array.from({ length: 8 }, (_, cornerIndex) =>
    getPolarPoint(cornerIndex * 45, cornerIndex % 2 ? size * 0.32 : size),
  );
  const peakScale = index % 2 ? 40 : 150;
  return createShapeLayer(
    `sparkle ${index}`,
    [createGroup([createPolygon(points)], createFill('#FFF1D0'))],
    {
      position: [CENTER + x, CENTER + y],
      scale: createOscillation([100, 100], [peakScale, peakScale]),
    },
  );
}

/** The rays and the glow fade out inside the square, so its edges never show. */
function createRaysLayer() {
  const stepDeg = 360 / RAY_COUNT;
  const rays = Array.from({ length: RAY_COUNT }, (_, index) =>
    createPolygon([
      [0, 0],
      getPolarPoint(index * stepDeg, CENTER),
      getPolarPoint((index + 0.5) * stepDeg, CENTER),
    ]),
  );
  const glowOutline = Array.from({ length: 12 }, (_, index) =>
    getPolarPoint(index * 30, 240),
  );
  const rayFill = createRadialFill('#FFFFFF', CENTER * 0.98, [
    [0, 0.26],
    [0.5, 0.1],
    [1, 0],
  ]);
  const glowFill = createRadialFill('#FFF1D0', 225, [
    [0, 0.75],
    [0.5, 0.28],
    [1, 0],
  ]);

  return createShapeLayer(
    'rays',
    [
      createGroup([createPolygon(glowOutline)], glowFill),
      createGroup(rays, rayFill),
    ],
    {
      position: [CENTER, CENTER],
      rotation: createAnimatedValue([
        [0, 0, EASINGS.easeInOut],
        [FRAME_COUNT, 2 * stepDeg],
      ]),
    },
  );
}

/**
 * Rays and blocks around the centre, where the hero stands. The first frame is a complete
 * picture, because the app shows it as a still under reduced motion.
 */
export function createLevelUpAnimation() {
  MathUtils.seededRandom(RANDOM_SEED);
  return createComposition({
    name: 'Level up',
    size: SIZE,
    frameRate: FRAME_RATE,
    frameCount: FRAME_COUNT,
    layers: [
      ...Array.from({ length: CONFETTI_COUNT }, (_, index) =>
        createConfettiLayer(index),
      ),
      ...FLOATING_BLOCKS.map(createFloatingBlockLayer),
      ...SPARKLES.map(createSparkleLayer),
      createRaysLayer(),
    ],
  });
}

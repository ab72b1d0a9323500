import {
  PENNANT_OUTLINE,
  SPARKLE_OUTLINE,
  STAR_OUTLINE,
} from '../../../../modeling/shapes/outlines';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const { gold, orange, pink, red, silver, teal, violet, white, yellow } =
  sceneColors;
const CUP_PROFILE = [
  [0.5, 0],
  [0.48, 0.12],
  [0.18, 0.24],
  [0.12, 0.5],
  [0.2, 0.66],
  [0.52, 0.86],
  [0.72, 1.25],
  [0.76, 1.75],
];
const PENNANT_COLORS = [red, yellow, teal, pink, violet, orange, white];
const POLE_X = 1.75;
const POLE_HEIGHT = 2.1;

export function addCup(batch) {
  batch.addLathe(gold, { profile: CUP_PROFILE });
  batch.addLathe(['#E08A00', '#FFB81F'], {
    profile: [
      [0.72, 1.75],
      [0.55, 1.35],
      [0, 1.2],
    ],
  });
  batch.addTorus('#FFE36B', {
    radius: 0.75,
    tubeRadius: 0.07,
    position: [0, 1.75, 0],
    rotation: [Math.PI / 2, 0, 0],
  });
  batch.addPrism(white, {
    outline: STAR_OUTLINE,
    depth: 0.4,
    scale: 0.26,
    position: [0, 1.33, 0.72],
    rotation: [0.15, 0, 0],
  });
  [-1, 1].forEach(side =>
    batch.addTorus('#FFC226', {
      radius: 0.33,
      tubeRadius: 0.08,
      arc: 4.4,
      position: [side * 0.8, 1.27, 0],
      rotation: [0, side < 0 ? Math.PI : 0, -2.4],
    }),
  );
}

function addBunting(batch) {
  const getCordPoint = fraction => [
    (2 * fraction - 1) * POLE_X,
    POLE_HEIGHT - 0.1 - Math.sin(fraction * Math.PI) * 0.4,
    0,
  ];
  [-POLE_X, POLE_X].forEach(x => {
    batch.addCylinder(white, {
      radius: 0.05,
      height: POLE_HEIGHT,
      position: [x, 0, 0],
    });
    batch.addSphere(red, { radius: 0.11, position: [x, POLE_HEIGHT, 0] });
  });
  PENNANT_COLORS.forEach((color, index) => {
    const [from, position, to] = [0, 0.5, 1].map(step =>
      getCordPoint((index + step) / PENNANT_COLORS.length),
    );
    batch.addRod(white, { from, to, radius: 0.02 });
    batch.addPrism(color, {
      outline: PENNANT_OUTLINE,
      depth: 0.08,
      scale: 0.44,
      position,
      rotation: [-0.3, 0, Math.atan2(to[1] - from[1], to[0] - from[0])],
    });
  });
}

/** The Competitions zone: a gold cup on a winners' podium, under bunting. */
export function addTrophy(assembler) {
  const { batch } = assembler;
  assembler.addShadow({ radius: 2, depthRadius: 1.3 });
  [
    [-1.02, 0.76, ['#2F8FEB', '#8FD8FF'], silver],
    [0, 1.15, ['#1F5FD0', '#3D8EF5'], gold],
    [1.02, 0.54, ['#2F8FEB', '#8FD8FF'], orange],
  ].forEach(([x, height, color, medalColor]) => {
    const depth = 0.7 + height * 0.6;
    batch.addBox(color, {
      size: [1.1, height, depth],
      radius: 0.1,
      position: [x, height / 2, 0],
    });
    batch.addPrism(medalColor, {
      outline: STAR_OUTLINE,
      depth: 0.5,
      scale: height * 0.29,
      position: [x, height / 2, depth / 2],
    });
  });
  batch.addGroup({ position: [0, 0, -0.9] }, () => addBunting(batch));
  assembler.addMovingPart({
    position: [0, 1.15, 0],
    addShapes: cup => cup.addGroup({ scale: 1.12 }, () => addCup(cup)),
    animate(cup, seconds) {
      cup.rotation.y = Math.sin(seconds * 0.7) * 0.45;
    },
  });
  [
    [-1.1, 3.5, 0.3],
    [1.15, 3.75, 0.3],
  ].forEach((position, index) =>
    assembler.addMovingPart({
      position,
      isLit: false,
      addShapes: sparkle =>
        sparkle.addPrism('#FFFBD6', {
          outline: SPARKLE_OUTLINE,
          depth: 0.1,
          scale: 0.3,
          rotation: [-0.6, 0, 0],
        }),
      animate: (sparkle, seconds) =>
        sparkle.scale.setScalar(
          0.7 + Math.cos(seconds * 2.4 + index * 2) * 0.35,
        ),
    }),
  );
}

/** One emblem per badge. Each fits a circle of radius 1 and faces +Z. */
import {
  createRadialOutline,
  SPARKLE_OUTLINE,
} from '../../../src/modeling/shapes/outlines';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addCup } from '../../../src/screens/WorldScreen/scene/landmarks/trophy';
import { BUILDING_EMBLEMS } from './buildingEmblems';
import {
  addPlate,
  addStar,
  addStroke,
  addThoughtBubble,
  addTick,
} from './reliefs';

const { gold, navy, orange, red, sky, teal, white } = sceneColors;

function addFlag(batch) {
  addStroke(
    batch,
    white,
    [
      [-0.42, -0.8],
      [-0.58, 0.7],
    ],
    0.08,
    { position: [0, 0, 0.25] },
  );
  batch.addSphere(gold, { radius: 0.15, position: [-0.6, 0.8, 0.25] });
  addPlate(batch, ['#E0324A', '#FF6B62'], {
    outline: [
      [-0.52, 0.6],
      [0.1, 0.75],
      [0.85, 0.6],
      [0.65, 0.2],
      [0.9, -0.25],
      [0.15, -0.1],
      [-0.45, -0.25],
    ],
    position: [0, 0, 0.2],
  });
  addTick(batch, white, { scale: 0.36, position: [0.08, 0.22, 0.26] });
}

function addJigsawPiece(batch) {
  const edge = direction => [
    [-0.6, 0.6],
    [-0.1, 0.6],
    [-0.26, 0.6 + direction * 0.22],
    [0, 0.6 + direction * 0.46],
    [0.26, 0.6 + direction * 0.22],
    [0.1, 0.6],
  ];
  const outline = [1, 1, -1, -1].flatMap((direction, side) =>
    edge(direction).map(([x, y]) => {
      const [sin, cos] = [
        Math.sin((side * Math.PI) / 2),
        Math.cos((side * Math.PI) / 2),
      ];
      return [x * cos + y * sin, y * cos - x * sin];
    }),
  );
  addPlate(batch, gold, {
    outline,
    cornerRadius: 0.16,
    depth: 0.2,
    bevel: 0.04,
    scale: 0.95,
    position: [-0.1, -0.12, 0.35],
    rotation: [0, 0, 0.25],
  });
}

function addTrophyCup(batch) {
  batch.addGroup(
    { position: [0, -0.82, 0.4], rotation: [0.15, 0, 0], scale: 0.82 },
    () => addCup(batch),
  );
}

function addPodium(batch) {
  [
    [-0.52, 0.5, sky],
    [0, 0.74, white],
    [0.52, 0.34, sky],
  ].forEach(([x, height, color]) =>
    batch.addBox(color, {
      size: [0.52, height, 0.4],
      radius: 0.06,
      position: [x, height / 2 - 0.68, 0.25],
    }),
  );
  addStar(batch, { scale: 0.46, position: [0, 0.48, 0.3] });
}

function addThreeStars(batch) {
  [-1, 1].forEach(side =>
    addStar(batch, {
      scale: 0.52,
      position: [side * 0.56, -0.32, 0.15],
      rotation: [0, 0, -side * 0.25],
    }),
  );
  addStar(batch, { scale: 0.66, position: [0, 0.32, 0.4] });
}

function addCookie(batch) {
  addPlate(batch, ['#DB913F', '#F8C77A'], {
    outline: createRadialOutline(7, [0.82, 0.78]),
    cornerRadius: 0.3,
    bevel: 0.14,
    position: [0, 0, 0.3],
  });
  [
    [-0.5, 0.42],
    [0.05, 0.62],
    [0.55, 0.38],
    [-0.6, -0.25],
    [0.6, -0.3],
    [-0.1, -0.64],
  ].forEach(([x, y]) =>
    batch.addBox('#5E3218', {
      size: [0.2, 0.18, 0.16],
      radius: 0.07,
      position: [x, y, 0.3],
      rotation: [0, 0, x * 3],
    }),
  );
  [-1, 1].forEach(side =>
    batch.addSphere(navy, {
      radius: 0.21,
      isHemisphere: true,
      scale: [1.1, 1.3, 0.4],
      position: [side * 0.25, 0.22, 0.34],
      rotation: [0, 0, Math.PI],
    }),
  );
  addStroke(
    batch,
    navy,
    [
      [-0.56, 0.22],
      [0.56, 0.22],
    ],
    0.045,
    { position: [0, 0, 0.36] },
  );
  addStroke(
    batch,
    '#5E3218',
    [
      [-0.24, -0.22],
      [-0.1, -0.34],
      [0.08, -0.36],
      [0.22, -0.3],
      [0.3, -0.2],
    ],
    0.045,
    { position: [0, 0, 0.32] },
  );
}

function addThought(batch) {
  addThoughtBubble(batch, { position: [0.05, 0.15, 0.15], scale: 0.92 });
  [red, orange, teal].forEach((color, index) =>
    batch.addSphere(color, {
      radius: 0.16,
      position: [index * 0.42 - 0.37, 0.16, 0.4],
    }),
  );
}

function addCompass(batch) {
  batch.addSphere(white, {
    radius: 0.8,
    scale: [1, 1, 0.1],
    position: [0, 0, 0.1],
  });
  batch.addTorus(gold, {
    radius: 0.8,
    tubeRadius: 0.11,
    position: [0, 0, 0.15],
  });
  batch.addPrism(sky, {
    outline: SPARKLE_OUTLINE,
    depth: 0.1,
    scale: 0.66,
    position: [0, 0, 0.2],
  });
  [red, navy].forEach((color, half) =>
    batch.addCylinder(color, {
      radius: 0.22,
      taper: 0,
      height: 0.74,
      scale: [1, 1, 0.4],
      position: [0, 0, 0.3],
      rotation: [0, 0, half * Math.PI - 0.7],
    }),
  );
  batch.addSphere(gold, { radius: 0.11, position: [0, 0, 0.38] });
}

function addNumeralStrokes(batch, strokes) {
  strokes.forEach(points =>
    addStroke(batch, white, points, 0.16, { position: [0, 0.05, 0.15] }),
  );
}

function addFive(batch) {
  addNumeralStrokes(batch, [
    [
      [0.36, 0.62],
      [-0.26, 0.62],
    ],
    [
      [-0.26, 0.62],
      [-0.33, 0.06],
    ],
    [
      [-0.33, 0.06],
      [0.04, 0.15],
      [0.37, -0.04],
      [0.38, -0.43],
      [0.02, -0.65],
      [-0.36, -0.52],
    ],
  ]);
}

function addTen(batch) {
  addNumeralStrokes(batch, [
    [
      [-0.72, 0.36],
      [-0.46, 0.56],
    ],
    [
      [-0.46, 0.56],
      [-0.46, -0.5],
    ],
  ]);
  batch.addTorus(white, {
    radius: 0.34,
    tubeRadius: 0.145,
    scale: [1, 1.45, 1],
    position: [0.34, 0.08, 0.15],
  });
}

export const BADGE_EMBLEMS = {
  ...BUILDING_EMBLEMS,
  first_challenge: addFlag,
  problem_solver: addJigsawPiece,
  challenge_champion: addTrophyCup,
  first_star: batch =>
    addStar(batch, { scale: 0.92, position: [0, -0.02, 0.25] }),
  star_collector: addThreeStars,
  tough_cookie: addCookie,
  deep_thinker: addThought,
  explorer: addCompass,
  level_five: addFive,
  level_ten: addTen,
  competition_winner: addPodium,
};

import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addPlate, addStroke } from './reliefs';

const { blue, gold, navy, orange, pink, red, violet, white, wood } =
  sceneColors;
const SHIELD_OUTLINE = [
  [0, 1.15],
  [0.95, 0.85],
  [0.9, -0.45],
  [0, -1.2],
  [-0.9, -0.45],
  [-0.95, 0.85],
];

/** An empty frame on an easel that stands on y = 0. */
export function addPictureFrame(batch) {
  [
    [-0.7, 0.2],
    [0.7, 0.2],
    [0, -0.8],
  ].forEach(([x, z]) =>
    batch.addRod(wood, {
      from: [x, 0, z],
      to: [x * 0.2, 3.4, -0.45],
      radius: 0.07,
    }),
  );
  batch.addGroup({ position: [0, 2.1, 0], rotation: [-0.16, 0, 0] }, () => {
    batch.addBox(white, { size: [1.7, 1.8, 0.12] });
    [-1, 1].forEach(side => {
      batch.addBox(gold, {
        size: [0.24, 2, 0.26],
        radius: 0.1,
        position: [side * 0.85, 0, 0.04],
      });
      batch.addBox(gold, {
        size: [1.9, 0.24, 0.26],
        radius: 0.1,
        position: [0, side * 0.9, 0.04],
      });
      [-1, 1].forEach(row =>
        batch.addSphere(pink, {
          radius: 0.2,
          position: [side * 0.85, row * 0.9, 0.08],
        }),
      );
    });
    [0, Math.PI / 2].forEach(roll =>
      batch.addBox(violet, {
        size: [0.8, 0.22, 0.14],
        radius: 0.07,
        position: [0, 0, 0.08],
        rotation: [0, 0, roll],
      }),
    );
  });
}

/** The lens is centred on the origin and the handle points down. */
export function addMagnifier(batch) {
  batch.addTorus(blue, { radius: 0.72, tubeRadius: 0.12 });
  batch.addSphere(['#A5DDFF', '#EAF8FF'], { radius: 0.7, scale: [1, 1, 0.1] });
  batch.addBox(orange, {
    size: [0.24, 0.95, 0.24],
    radius: 0.11,
    position: [0, -1.25, 0],
  });
}

/** About 2 units tall. */
export function addQuestionMark(batch, color, transform) {
  batch.addGroup(transform, () => {
    addStroke(
      batch,
      color,
      [
        [-0.45, 0.45],
        [-0.25, 0.8],
        [0.2, 0.83],
        [0.46, 0.48],
        [0.28, 0.12],
        [0.02, -0.08],
        [0, -0.32],
      ],
      0.17,
    );
    batch.addSphere(color, { radius: 0.2, position: [0, -0.82, 0] });
  });
}

/** A sleeping bell that stands on y = 0. */
export function addBell(batch) {
  batch.addLathe(gold, {
    profile: [
      [1, 0],
      [1.06, 0.1],
      [1, 0.24],
      [0.84, 0.42],
      [0.75, 0.7],
      [0.72, 1.2],
      [0.62, 1.55],
      [0.38, 1.8],
      [0, 1.9],
    ],
    detail: 1.5,
  });
  batch.addTorus(red, {
    radius: 0.2,
    tubeRadius: 0.08,
    position: [0, 2.02, 0],
  });
  [-1, 1].forEach(side => {
    addStroke(
      batch,
      navy,
      [
        [-0.12, 0.05],
        [0, -0.03],
        [0.12, 0.05],
      ],
      0.035,
      { position: [side * 0.28, 1.08, 0.69], rotation: [0, side * 0.38, 0] },
    );
    batch.addSphere(pink, {
      radius: 0.11,
      scale: [1, 0.7, 0.4],
      position: [side * 0.44, 0.85, 0.6],
    });
  });
  addStroke(
    batch,
    navy,
    [
      [-0.1, 0.04],
      [0, -0.02],
      [0.1, 0.04],
    ],
    0.03,
    { position: [0, 0.8, 0.75] },
  );
}

export function addSleepLetter(batch, transform) {
  batch.addGroup({ rotation: [-0.2, 0, -0.2], ...transform }, () =>
    [
      [
        [-1, 1],
        [1, 1],
      ],
      [
        [1, 1],
        [-1, -1],
      ],
      [
        [-1, -1],
        [1, -1],
      ],
    ].forEach(points => addStroke(batch, violet, points, 0.28)),
  );
}

export function addShield(batch, color) {
  const shape = { outline: SHIELD_OUTLINE, cornerRadius: 0.35 };
  addPlate(batch, gold, {
    ...shape,
    bevel: 0.15,
    depth: 0.1,
    position: [0, 0, -0.04],
  });
  addPlate(batch, color, { ...shape, scale: 0.92 });
}

/** Its top is at y = 0.95. */
export function addPedestal(batch) {
  batch.addDisc(violet, { radius: 0.8, height: 0.2 });
  batch.addCylinder(white, {
    radius: 0.6,
    height: 0.6,
    position: [0, 0.15, 0],
  });
  batch.addDisc(violet, { radius: 0.8, height: 0.22, position: [0, 0.73, 0] });
}

/** The dashed edges of a cube from -1 to 1. */
export function addBlockOutline(batch) {
  [-1, 1].forEach(x =>
    [-1, 1].forEach(y =>
      [-1, 1].forEach(z => {
        const corner = [x, y, z];
        batch.addSphere(blue, { radius: 0.1, position: corner });
        [0, 1, 2].forEach(axis =>
          batch.addRod(blue, {
            from: corner,
            to: corner.with(axis, corner[axis] * 0.35),
            radius: 0.1,
          }),
        );
      }),
    ),
  );
}

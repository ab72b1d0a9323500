import { GEAR_OUTLINE } from '../../../../modeling/shapes/outlines';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const {
  blue,
  cream,
  darkWood,
  glass,
  gold,
  orange,
  red,
  teal,
  violet,
  white,
  wood,
  yellow,
} = sceneColors;
const FRONT_Z = 1.15;
const ROOF_PITCH = 0.72;
const RIDGE_Y = 3.2;
const SMOKE_PUFF_COUNT = 3;

function addWindow(batch, transform) {
  batch.addGroup(transform, () => {
    batch.addBox(white, { size: [0.62, 0.68, 0.1] });
    batch.addBox(glass, { size: [0.46, 0.52, 0.16] });
    batch.addBox(white, { size: [0.05, 0.56, 0.2] });
    batch.addBox(white, { size: [0.5, 0.05, 0.22] });
    batch.addBox(teal, { size: [0.7, 0.15, 0.26], position: [0, -0.4, 0.08] });
  });
}

function addRoof(batch) {
  [-1, 1].forEach(side =>
    batch.addGroup(
      { position: [0, RIDGE_Y, 0], rotation: [0, 0, -side * ROOF_PITCH] },
      () =>
        [orange, '#FF9A45', orange, '#FF9A45'].forEach((color, row) =>
          batch.addBox(color, {
            size: [0.7, 0.2, 2.84 - row * 0.04],
            radius: 0.06,
            position: [side * (0.3 + row * 0.56), 0, 0],
            rotation: [0, 0, side * 0.13],
          }),
        ),
    ),
  );
  batch.addBox('#E8592A', {
    size: [0.36, 0.3, 2.98],
    radius: 0.14,
    position: [0, RIDGE_Y + 0.06, 0],
  });
  batch.addBox(red, { size: [0.5, 1.1, 0.5], position: [-0.85, 3.05, -0.4] });
  batch.addBox(cream, {
    size: [0.66, 0.2, 0.66],
    position: [-0.85, 3.64, -0.4],
  });
}

function addSmoke(assembler) {
  for (let index = 0; index < SMOKE_PUFF_COUNT; index++) {
    assembler.addMovingPart({
      position: [-0.85, 3.7, -0.4],
      isLit: false,
      addShapes: batch => batch.addSphere(['#D5E6F8', white], { radius: 0.25 }),
      animate(puff, seconds) {
        const age = (seconds * 0.22 + (index + 0.6) / SMOKE_PUFF_COUNT) % 1;
        puff.position.set(-age * age * 0.9, age * 1.4, 0);
        puff.scale.setScalar(Math.max(0.01, Math.sin(age * Math.PI)));
      },
    });
  }
}

/** A cottage with a turning gear on its gable and building blocks at its door. */
export function addWorkshop(assembler) {
  const { batch } = assembler;
  assembler.addShadow({ radius: 2.3 });
  batch.addBox(wood, { size: [3.06, 0.36, 2.46], position: [0, 0.1, 0] });
  batch.addPrism(['#FFEBC4', '#FFFAEB'], {
    outline: [
      [-1.45, 0],
      [1.45, 0],
      [1.45, 1.85],
      [0, 3.12],
      [-1.45, 1.85],
    ],
    depth: 2 * FRONT_Z,
  });
  addRoof(batch);
  addSmoke(assembler);

  batch.addBox(white, { size: [0.98, 1.7, 0.12], position: [0, 0.6, FRONT_Z] });
  batch.addBox(['#1F62CF', blue], {
    size: [0.78, 1.5, 0.22],
    radius: 0.1,
    position: [0, 0.6, FRONT_Z],
  });
  batch.addSphere(yellow, {
    radius: 0.07,
    position: [0.22, 0.68, FRONT_Z + 0.13],
  });
  batch.addBox(darkWood, {
    size: [1.2, 0.24, 0.6],
    position: [0, 0.06, FRONT_Z + 0.2],
  });
  [-1, 1].forEach(side => {
    addWindow(batch, { position: [side * 0.97, 1.08, FRONT_Z] });
    addWindow(batch, {
      position: [-1.45, 1.05, side * 0.5],
      rotation: [0, -Math.PI / 2, 0],
    });
  });

  assembler.addMovingPart({
    position: [0, 2.08, FRONT_Z + 0.16],
    addShapes(gear) {
      gear.addPrism(gold, { outline: GEAR_OUTLINE, depth: 0.3, scale: 0.52 });
      gear.addSphere(blue, {
        radius: 0.18,
        scale: [1, 1, 0.8],
        position: [0, 0, 0.06],
      });
    },
    animate(gear, seconds) {
      gear.rotation.z = -seconds * 0.6;
    },
  });

  [
    [red, [-1.5, 0.25, 1.7], 0.2],
    [yellow, [-0.95, 0.25, 1.78], -0.15],
    [violet, [-1.24, 0.74, 1.72], 0.5],
  ].forEach(([color, position, yaw]) =>
    batch.addBox(color, {
      size: [0.5, 0.5, 0.5],
      radius: 0.06,
      position,
      rotation: [0, yaw, 0],
    }),
  );
}

/** Hats cover the scalp and the fringe of every hairstyle. Each is drawn from its rim at y = 0. */
import { createShadedGradient, mixColors } from '../../../shapes/mixColors';
import { STAR_OUTLINE } from '../../../shapes/outlines';
import { sceneColors } from '../../../shapes/sceneColors';
import { SIDES } from '../skull';

const { gold, navy, red, sky, violet, white, yellow } = sceneColors;
const LIE_FLAT = [Math.PI / 2, 0, 0];

function defineHat(addShapes) {
  return (batch, { fit, colors }) =>
    batch.addGroup({ scale: fit.scale }, () =>
      batch.addGroup(
        {
          position: [0, 0.43, -0.06],
          rotation: [-0.2, 0, 0],
          scale: [1, 1, 0.88],
        },
        () => addShapes(batch, colors),
      ),
    );
}

function addDome(batch, color) {
  batch.addLathe(color, {
    profile: [
      [0, 0],
      [0.88, 0],
      [0.91, 0.05],
      [0.88, 0.22],
      [0.78, 0.39],
      [0.6, 0.54],
      [0.33, 0.63],
      [0, 0.66],
    ],
  });
}

function addStar(batch, color, scale, transform) {
  batch.addPrism(color, {
    outline: STAR_OUTLINE,
    depth: 0.14 / scale,
    scale,
    ...transform,
  });
}

export const addCap = defineHat((batch, { outfit }) => {
  const trim = mixColors(outfit, navy, 0.6);
  addDome(batch, outfit);
  batch.addSphere(trim, {
    radius: 0.7,
    scale: [1, 0.11, 0.85],
    position: [0, 0.05, 0.76],
    rotation: [0.26, 0, 0],
  });
  batch.addSphere(trim, { radius: 0.1, position: [0, 0.65, 0] });
  addStar(batch, white, 0.17, {
    position: [0, 0.36, 0.78],
    rotation: [-0.6, 0, 0],
  });
});

export const addPirateHat = defineHat(batch => {
  const outline = Array.from({ length: 17 }, (_, index) => {
    const x = index / 8 - 1;
    return [x * 1.14, 0.3 + 0.56 * Math.cos((x * Math.PI) / 2) ** 2];
  }).concat([
    [0.9, 0.02],
    [-0.9, 0.02],
  ]);
  addDome(batch, navy);
  batch.addTorus(red, { radius: 0.86, tubeRadius: 0.09, rotation: LIE_FLAT });
  batch.addGroup({ position: [0, 0.02, 0.8], rotation: [-0.12, 0, 0] }, () => {
    batch.addPrism(yellow, { outline, depth: 0.16 });
    batch.addPrism(navy, {
      outline,
      depth: 0.24,
      scale: [0.93, 0.92, 1],
      position: [0, -0.01, 0],
    });
    SIDES.forEach(side =>
      batch.addBox(white, {
        size: [0.56, 0.075, 0.1],
        position: [0, 0.3, 0.1],
        rotation: [0, 0, side * 0.5],
      }),
    );
    batch.addSphere(white, {
      radius: 0.17,
      scale: [1, 0.95, 0.5],
      position: [0, 0.45, 0.13],
    });
    SIDES.forEach(side =>
      batch.addSphere(navy, {
        radius: 0.045,
        scale: [1, 1, 0.4],
        position: [side * 0.065, 0.45, 0.205],
      }),
    );
  });
});

export const addWizardHat = defineHat(batch => {
  batch.addLathe(createShadedGradient(violet), {
    profile: [
      [0, -0.01],
      [1.14, -0.03],
      [1.21, 0.02],
      [1.14, 0.08],
      [0.84, 0.12],
      [0.72, 0.4],
      [0.46, 0.68],
      [0.25, 1],
      [0.08, 1.24],
      [0, 1.26],
    ],
  });
  batch.addTorus(gold, {
    radius: 0.81,
    tubeRadius: 0.075,
    position: [0, 0.17, 0],
    rotation: LIE_FLAT,
  });
  batch.addSphere(yellow, { radius: 0.12, position: [0, 1.24, 0] });
  [
    [0, 0.5, 0.62, 0.17],
    [-0.8, 0.74, 0.4, 0.11],
    [0.9, 0.62, 0.5, 0.11],
  ].forEach(([yaw, y, z, scale]) =>
    batch.addGroup({ rotation: [0, yaw, 0] }, () =>
      addStar(batch, yellow, scale, {
        position: [0, y, z],
        rotation: [-0.68, 0, 0],
      }),
    ),
  );
});

export const addCrown = defineHat(batch => {
  const pointCount = 7;
  addDome(batch, createShadedGradient(red));
  batch.addCylinder(gold, {
    radius: 0.9,
    taper: 1.06,
    height: 0.26,
    position: [0, 0.03, 0],
  });
  batch.addTorus(white, {
    radius: 0.87,
    tubeRadius: 0.1,
    position: [0, 0.02, 0],
    rotation: LIE_FLAT,
  });
  for (let index = 0; index < pointCount; index++) {
    batch.addGroup(
      { rotation: [0, (index / pointCount) * 2 * Math.PI, 0] },
      () =>
        batch.addGroup(
          { position: [0, 0.24, 0.82], rotation: [0.14, 0, 0] },
          () => {
            batch.addCylinder(gold, {
              radius: 0.33,
              taper: 0.2,
              height: 0.42,
              scale: [1, 1, 0.42],
            });
            batch.addSphere(yellow, { radius: 0.085, position: [0, 0.43, 0] });
            batch.addSphere(index % 2 ? red : sky, {
              radius: 0.085,
              scale: [1, 1.2, 0.7],
              position: [0, 0.04, 0.13],
            });
          },
        ),
    );
  }
});

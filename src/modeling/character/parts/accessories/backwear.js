/** Drawn in the standard torso's frame. */
import { createShadedGradient, mixColors } from '../../../shapes/mixColors';
import { STAR_OUTLINE } from '../../../shapes/outlines';
import { sceneColors } from '../../../shapes/sceneColors';
import { SIDES } from '../skull';

const { navy, orange, pink, red, silver, sky, violet, white, yellow } =
  sceneColors;

function addStraps(batch, color) {
  SIDES.forEach(side =>
    batch.addBox(color, {
      size: [0.11, 0.52, 0.7],
      position: [side * 0.3, 1.16, -0.01],
      radius: 0.05,
    }),
  );
}

export function addCape(batch, { isSeated }) {
  // A seated wearer's cape streams out above the wheels.
  const height = isSeated ? 0.85 : 1.05;
  batch.addGroup(
    { position: [0, 1.4, -0.28], rotation: [isSeated ? 0.85 : 0.34, 0, 0] },
    () =>
      batch.addCylinder(createShadedGradient(red), {
        radius: 0.85,
        taper: 0.45,
        height,
        scale: [1, 1, 0.16],
        position: [0, -height, 0],
      }),
  );
  batch.addTorus(red, {
    radius: 0.33,
    tubeRadius: 0.125,
    position: [0, 1.375, 0],
    rotation: [Math.PI / 2, 0, 0],
  });
}

export function addBackpack(batch) {
  addStraps(batch, violet);
  batch.addBox(createShadedGradient(violet), {
    size: [0.9, 0.76, 0.48],
    radius: 0.19,
    position: [0, 1.02, -0.5],
  });
  batch.addBox(yellow, {
    size: [0.56, 0.34, 0.2],
    radius: 0.09,
    position: [0, 0.9, -0.74],
  });
  batch.addPrism(red, {
    outline: STAR_OUTLINE,
    depth: 0.7,
    scale: 0.11,
    position: [0, 0.9, -0.83],
  });
  SIDES.forEach(side =>
    batch.addBox(yellow, {
      size: [0.2, 0.32, 0.28],
      radius: 0.09,
      position: [side * 0.48, 0.86, -0.52],
    }),
  );
}

export function addWings(batch) {
  SIDES.forEach(side =>
    batch.addGroup(
      { position: [side * 0.1, 1.08, -0.32], rotation: [0, side * 0.3, 0] },
      () =>
        [
          [0.4, 0.76, pink],
          [0.04, 0.68, violet],
          [-0.34, 0.54, sky],
        ].forEach(([roll, length, color], index) =>
          batch.addGroup(
            { rotation: [0, 0, -side * (Math.PI / 2 - roll)] },
            () =>
              batch.addLathe([mixColors(color, white, 0.6), color], {
                profile: [
                  [0, -0.1],
                  [0.2, 0],
                  [0.23, length * 0.7],
                  [0.27, length * 1.4],
                  [0.25, length * 1.65],
                  [0.19, length * 1.85],
                  [0.1, length * 1.96],
                  [0, length * 2],
                ],
                scale: [0.85, 1, 0.36],
                position: [0, 0, -index * 0.025],
              }),
          ),
        ),
    ),
  );
}

export function addJetpack(batch, { isSeated }) {
  addStraps(batch, navy);
  batch.addBox(navy, {
    size: [0.8, 0.44, 0.36],
    radius: 0.1,
    position: [0, 1.06, -0.44],
  });
  SIDES.forEach(side =>
    batch.addGroup(
      {
        position: [side * 0.56, 0.8, isSeated ? -0.72 : -0.56],
        rotation: [isSeated ? 0.6 : 0, 0, side * 0.2],
      },
      () => {
        batch.addLathe(silver, {
          profile: [
            [0, -0.06],
            [0.16, -0.06],
            [0.23, 0.06],
            [0.25, 0.25],
            [0.23, 0.46],
            [0, 0.47],
          ],
        });
        batch.addLathe(red, {
          profile: [
            [0, 0.42],
            [0.245, 0.42],
            [0.2, 0.58],
            [0.09, 0.73],
            [0, 0.77],
          ],
        });
        batch.addTorus(red, {
          radius: 0.17,
          tubeRadius: 0.055,
          position: [0, -0.04, 0],
          rotation: [Math.PI / 2, 0, 0],
        });
        batch.addLathe([orange, yellow], {
          profile: [
            [0, -0.52],
            [0.06, -0.45],
            [0.16, -0.22],
            [0.12, -0.04],
            [0, 0],
          ],
        });
      },
    ),
  );
}

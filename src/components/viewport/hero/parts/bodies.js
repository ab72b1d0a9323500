import { createShadedGradient } from '../../shapes/mixColors';
import { sceneColors } from '../../shapes/sceneColors';
import { SIDES } from './heads';

const FINGER_ANGLES = [-0.5, 0, 0.5, 1.45];

/** A body stands on y = 0 and gives the joints at which the head and the arms attach. */
export const BODIES = {
  standard: {
    headPosition: [0, 2.04, 0],
    shoulderPosition: [0.43, 1.2, 0.04],

    addTorso(batch, { top, legs, shoes }) {
      batch.addBox(top, {
        size: [0.86, 0.84, 0.62],
        radius: 0.24,
        position: [0, 1.02, 0],
      });
      SIDES.forEach(side => {
        const x = side * 0.21;
        batch.addCylinder(legs, {
          radius: 0.16,
          taper: 1.15,
          height: 0.58,
          position: [x, 0.18, 0],
        });
        batch.addGroup(
          { position: [x, 0, 0.06], rotation: [0, side * 0.16, 0] },
          () => {
            batch.addBox(createShadedGradient(shoes), {
              size: [0.36, 0.27, 0.52],
              radius: 0.13,
              position: [0, 0.16, 0],
            });
            batch.addBox(sceneColors.white, {
              size: [0.39, 0.1, 0.56],
              radius: 0.05,
              position: [0, 0.05, 0],
            });
            batch.addSphere(sceneColors.white, {
              radius: 0.13,
              scale: [1.1, 0.8, 0.8],
              position: [0, 0.13, 0.18],
            });
          },
        );
      });
    },

    /** The arm hangs along -Y from the shoulder; `side` is -1 or 1. */
    addArm(batch, { top, cuff, skin }, side) {
      batch.addBox(top, {
        size: [0.28, 0.62, 0.28],
        radius: 0.135,
        position: [0, -0.19, 0],
      });
      batch.addCylinder(cuff, {
        radius: 0.15,
        height: 0.09,
        position: [0, -0.48, 0],
      });
      batch.addSphere(skin, {
        radius: 0.15,
        scale: [1, 1, 0.75],
        position: [0, -0.58, 0],
      });
      FINGER_ANGLES.forEach(angle =>
        batch.addGroup(
          { position: [0, -0.58, 0], rotation: [0, 0, side * angle] },
          () =>
            batch.addSphere(skin, {
              radius: 0.056,
              scale: [1, 1.9, 1],
              position: [0, -0.135, 0],
            }),
        ),
      );
    },
  },
};

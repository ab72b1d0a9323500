import { Vector3 } from 'three';
import { mixColors } from '../../shapes/mixColors';
import { sceneColors } from '../../shapes/sceneColors';

// Head parts are modelled about the centre of the skull, facing +Z.
const SKULL_SIZE = [1.56, 1.34, 1.3];
const SKULL_RADIUS = 0.6;
const INK = '#2A1830';
const EYE_X = 0.32;

export const EYE_Y = -0.06;
export const SIDES = [-1, 1];

/** Returns the transform of the point (x, y) on the face, with +Z along the normal. */
function getFaceTransform(x, y) {
  const core = new Vector3(...SKULL_SIZE)
    .divideScalar(2)
    .subScalar(SKULL_RADIUS);
  const normal = new Vector3(x, y, 0).sub(
    new Vector3(x, y, 0).clamp(core.clone().negate(), core),
  );
  normal.z = Math.sqrt(SKULL_RADIUS ** 2 - normal.lengthSq());
  return {
    position: [x, y, core.z + normal.z],
    rotation: [
      -Math.asin(normal.y / SKULL_RADIUS),
      Math.atan2(normal.x, normal.z),
      0,
    ],
  };
}

function addMouth(batch, expression) {
  batch.addGroup(getFaceTransform(0, -0.3), () => {
    if (expression === 'surprised') {
      batch.addSphere('#6E1B33', {
        radius: 0.085,
        scale: [1, 1.15, 0.35],
        position: [0, -0.07, 0],
      });
      return;
    }
    batch.addSphere('#6E1B33', {
      radius: 0.18,
      isHemisphere: true,
      scale: [1, 1, 0.16],
      rotation: [0.12, 0, Math.PI],
    });
    batch.addSphere('#FF7189', {
      radius: 0.09,
      scale: [1.1, 0.58, 0.25],
      position: [0, -0.118, 0.002],
    });
    batch.addSphere(sceneColors.white, {
      radius: 0.13,
      isHemisphere: true,
      scale: [1, 0.42, 0.26],
      position: [0, -0.004, 0],
      rotation: [0, 0, Math.PI],
    });
  });
}

function addFace(batch, { skin }, expression) {
  const blush = mixColors(skin, '#FF4D6D', 0.42);
  const browLift = expression === 'surprised' ? 0.04 : 0;
  batch.addBox([mixColors(skin, '#FFA070', 0.3), skin], {
    size: SKULL_SIZE,
    radius: SKULL_RADIUS,
  });
  batch.addSphere(mixColors(skin, '#D9482F', 0.22), {
    radius: 0.07,
    scale: [1.15, 0.8, 0.9],
    ...getFaceTransform(0, -0.19),
  });
  addMouth(batch, expression);
  SIDES.forEach(side => {
    batch.addSphere(skin, {
      radius: 0.16,
      scale: [0.8, 1, 0.65],
      position: [side * 0.76, -0.12, 0.04],
    });
    batch.addSphere(blush, {
      radius: 0.13,
      scale: [1, 0.68, 0.2],
      ...getFaceTransform(side * 0.49, -0.29),
    });
    batch.addGroup(getFaceTransform(side * EYE_X, 0.2 + browLift), () =>
      batch.addTorus(mixColors(INK, skin, 0.05), {
        radius: 0.17,
        tubeRadius: 0.022,
        arc: 1.2,
        position: [0, -0.15, 0.004],
        rotation: [0, 0, 0.97 - side * 0.1],
      }),
    );
  });
}

function addFreckledFace(batch, colors, expression) {
  const freckleColor = mixColors(colors.skin, '#A8481C', 0.75);
  addFace(batch, colors, expression);
  SIDES.forEach(side =>
    [
      [0.42, -0.32],
      [0.49, -0.34],
      [0.54, -0.28],
    ].forEach(([x, y]) =>
      batch.addGroup(getFaceTransform(side * x, y), () =>
        batch.addSphere(freckleColor, {
          radius: 0.016,
          position: [0, 0, 0.018],
        }),
      ),
    ),
  );
}

function addEyes(batch, { hasLashes = false } = {}) {
  SIDES.forEach(side =>
    batch.addGroup(getFaceTransform(side * EYE_X, EYE_Y), () => {
      const x = -side * 0.016;
      batch.addSphere(sceneColors.white, {
        radius: 0.18,
        scale: [0.88, 1, 0.2],
      });
      batch.addSphere(['#6B3A2A', '#120A1C'], {
        radius: 0.152,
        scale: [0.84, 1, 0.26],
        position: [x, 0, 0.014],
      });
      batch.addSphere(sceneColors.white, {
        radius: 0.046,
        scale: [1, 1, 0.4],
        position: [x + 0.04, 0.06, 0.048],
      });
      batch.addSphere(sceneColors.white, {
        radius: 0.022,
        scale: [1, 1, 0.4],
        position: [x - 0.045, -0.06, 0.049],
      });
      batch.addTorus(INK, {
        radius: 0.172,
        tubeRadius: 0.018,
        arc: 2.4,
        scale: [0.88, 1, 1],
        position: [0, 0, 0.01],
        rotation: [0, 0, 0.37 - side * 0.15],
      });
      if (hasLashes) {
        batch.addRod(INK, {
          from: [side * 0.125, 0.085, 0.012],
          to: [side * 0.225, 0.14, 0.012],
          radius: 0.03,
          taper: 0.2,
        });
      }
    }),
  );
}

/** The eyes are a separate mesh so that they can blink. */
export const HEADS = {
  plain: { addFace, addEyes },
  freckles: { addFace: addFreckledFace, addEyes },
  lashes: { addFace, addEyes: batch => addEyes(batch, { hasLashes: true }) },
};

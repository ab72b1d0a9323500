import { createShadedGradient } from '../../shapes/mixColors';
import { sceneColors } from '../../shapes/sceneColors';
import { SIDES } from './skull';

const { white } = sceneColors;
const FINGER_ANGLES = [-0.5, 0, 0.5, 1.45];

/** The standard torso's lower edge, and the hand's centre in the arm's frame. */
export const STANDARD_HIP_Y = 0.6;
export const HAND_POSITION = [0, -0.58, 0];

/** Where the wheelchair carries the hips and the soles. */
export const SEAT_Y = 0.7;
export const FOOTREST_POSITION = [0, 0.17, 0.7];

function addShoe(batch, color, transform) {
  batch.addGroup(transform, () => {
    batch.addBox(createShadedGradient(color), {
      size: [0.36, 0.27, 0.52],
      radius: 0.13,
      position: [0, 0.16, 0],
    });
    batch.addBox(white, {
      size: [0.39, 0.1, 0.56],
      radius: 0.045,
      position: [0, 0.05, 0],
    });
    batch.addSphere(white, {
      radius: 0.13,
      scale: [1.1, 0.8, 0.8],
      position: [0, 0.13, 0.18],
    });
  });
}

export function addStandingLeg(
  batch,
  { hipY, torsoScale, limbScale },
  { legs, shins, shoes },
  side,
) {
  const radius = 0.16 * limbScale[0];
  const x = side * 0.21 * torsoScale[0];
  batch.addCylinder(legs, {
    radius,
    taper: 1.15,
    height: hipY + 0.04,
    position: [x, 0.18, 0],
  });
  if (shins) {
    batch.addCylinder(shins, {
      radius: radius * 1.14,
      height: (hipY - 0.2) * 0.6,
      position: [x, 0.19, 0],
    });
  }
  addShoe(batch, shoes, {
    position: [x, 0, 0.06],
    rotation: [0, side * 0.16, 0],
    scale: [limbScale[0], 1, limbScale[2] ** 0.5],
  });
}

export function addStandingLegs(batch, body, colors) {
  SIDES.forEach(side => addStandingLeg(batch, body, colors, side));
}

export function addSeatedLegs(
  batch,
  { torsoScale, limbScale },
  { legs, shins = legs, shoes, skirt },
) {
  const radius = 0.165 * Math.min(limbScale[0], 1.15);
  const [, footY, footZ] = FOOTREST_POSITION;
  const [kneeY, kneeZ] = [SEAT_Y + 0.05, footZ - 0.12];
  SIDES.forEach(side => {
    const x = side * 0.2 * torsoScale[0];
    batch.addRod(legs, {
      from: [x, kneeY + 0.02, 0],
      to: [x, kneeY, kneeZ],
      radius,
    });
    batch.addSphere(legs, {
      radius: radius * 1.06,
      position: [x, kneeY, kneeZ],
    });
    batch.addRod(shins, {
      from: [x, footY + 0.16, kneeZ + 0.06],
      to: [x, kneeY, kneeZ],
      radius: radius * 0.96,
    });
    addShoe(batch, shoes, {
      position: [x, footY - 0.01, footZ],
      rotation: [0, side * 0.08, 0],
      scale: 0.92,
    });
  });
  if (skirt) {
    const width = 0.9 * torsoScale[0];
    batch.addBox(skirt, {
      size: [width, 0.42, 1.16],
      radius: 0.17,
      position: [0, kneeY + 0.02, 0.24],
    });
    batch.addBox(white, {
      size: [width, 0.11, 0.5],
      radius: 0.05,
      position: [0, kneeY - 0.14, 0.58],
    });
  }
}

/** In the standard torso's frame. */
export function addStandingSkirt(batch, color) {
  const hemY = 0.54;
  batch.addBox(color, {
    size: [0.9, 0.52, 0.66],
    radius: 0.25,
    position: [0, 0.84, 0],
  });
  batch.addGroup({ scale: [1, 1, 0.8], position: [0, hemY, 0] }, () => {
    batch.addCylinder(color, { radius: 0.6, taper: 0.68, height: 0.42 });
    batch.addTorus(white, {
      radius: 0.58,
      tubeRadius: 0.055,
      rotation: [Math.PI / 2, 0, 0],
    });
  });
}

/** The arm hangs along -Y from the shoulder; `side` is -1 or 1. */
export function addArm(batch, { top, cuff, skin }, side) {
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
    position: HAND_POSITION,
  });
  FINGER_ANGLES.forEach(angle =>
    batch.addGroup(
      { position: HAND_POSITION, rotation: [0, 0, side * angle] },
      () =>
        batch.addSphere(skin, {
          radius: 0.056,
          scale: [1, 1.9, 1],
          position: [0, -0.135, 0],
        }),
    ),
  );
}

import { createShadedGradient } from '../../shapes/mixColors';
import { sceneColors } from '../../shapes/sceneColors';
import { EYE_Y, SIDES } from './heads';

const { blue, glass, gold, navy, pink, red, teal, white, yellow } = sceneColors;

function addGlasses(batch) {
  SIDES.forEach(side => {
    batch.addTorus(blue, {
      radius: 0.245,
      tubeRadius: 0.036,
      position: [side * 0.32, EYE_Y + 0.01, 0.7],
      rotation: [0, side * 0.16, 0],
    });
    batch.addRod(blue, {
      from: [side * 0.56, 0, 0.66],
      to: [side * 0.76, 0.03, 0.3],
      radius: 0.03,
    });
  });
  batch.addRod(blue, {
    from: [-0.09, 0, 0.73],
    to: [0.09, 0, 0.73],
    radius: 0.03,
  });
}

function addHeadphones(batch) {
  batch.addTorus(yellow, {
    radius: 0.9,
    tubeRadius: 0.075,
    arc: Math.PI,
    scale: [1, 1.22, 1.6],
    position: [0, 0, 0.05],
  });
  SIDES.forEach(side => {
    batch.addBox(yellow, {
      size: [0.26, 0.54, 0.5],
      radius: 0.13,
      position: [side * 0.87, -0.1, 0.06],
    });
    batch.addSphere(teal, {
      radius: 0.18,
      scale: [0.55, 1, 1],
      position: [side * 1, -0.1, 0.06],
    });
  });
}

function addCatEars(batch) {
  const profile = [
    [0.27, 0],
    [0.24, 0.2],
    [0.12, 0.42],
    [0.05, 0.49],
    [0, 0.5],
  ];
  batch.addTorus(pink, {
    radius: 0.88,
    tubeRadius: 0.07,
    arc: 2.2,
    rotation: [0, 0, 0.47],
    scale: [1, 1, 1.3],
    position: [0, 0.02, 0.08],
  });
  SIDES.forEach(side =>
    batch.addGroup(
      { position: [side * 0.5, 0.7, 0.1], rotation: [0, 0, -side * 0.5] },
      () => {
        batch.addLathe(white, { profile, scale: [1, 1, 0.5] });
        batch.addLathe(pink, {
          profile,
          scale: [0.62, 0.68, 0.3],
          position: [0, 0.05, 0.085],
        });
      },
    ),
  );
}

function addGoggles(batch) {
  batch.addTorus(navy, {
    radius: 0.8,
    tubeRadius: 0.06,
    scale: [1.03, 0.86, 1.6],
    position: [0, 0.36, -0.06],
    rotation: [Math.PI / 2 - 0.2, 0, 0],
  });
  SIDES.forEach(side =>
    batch.addGroup(
      {
        position: [side * 0.25, 0.54, 0.61],
        rotation: [-0.45, side * 0.22, 0],
      },
      () => {
        batch.addTorus(gold, {
          radius: 0.19,
          tubeRadius: 0.06,
          scale: [1, 1, 1.6],
        });
        batch.addSphere(glass, {
          radius: 0.18,
          scale: [1, 1, 0.5],
          position: [0, 0, 0.02],
        });
      },
    ),
  );
}

function addFlower(batch) {
  batch.addGroup(
    { position: [0.6, 0.52, 0.44], rotation: [-0.4, 0.5, 0] },
    () => {
      for (let petal = 0; petal < 5; petal++) {
        const angle = (petal / 5) * 2 * Math.PI;
        batch.addSphere(white, {
          radius: 0.1,
          scale: [1, 1, 0.5],
          position: [Math.sin(angle) * 0.14, Math.cos(angle) * 0.14, 0],
        });
      }
      batch.addSphere(yellow, { radius: 0.085, position: [0, 0, 0.03] });
    },
  );
}

function addCape(batch) {
  batch.addCylinder(createShadedGradient(red), {
    radius: 0.85,
    taper: 0.45,
    height: 1.1,
    scale: [1, 1, 0.16],
    position: [0, 0.32, -0.56],
    rotation: [0.24, 0, 0],
  });
  batch.addTorus(red, {
    radius: 0.3,
    tubeRadius: 0.09,
    position: [0, 1.38, 0],
    rotation: [Math.PI / 2, 0, 0],
  });
}

/** `joint` names the mesh that an accessory is merged into. */
export const ACCESSORIES = {
  glasses: { joint: 'head', addShapes: addGlasses },
  headphones: { joint: 'head', addShapes: addHeadphones },
  catEars: { joint: 'head', addShapes: addCatEars },
  goggles: { joint: 'head', addShapes: addGoggles },
  flower: { joint: 'head', addShapes: addFlower },
  cape: { joint: 'torso', addShapes: addCape },
};

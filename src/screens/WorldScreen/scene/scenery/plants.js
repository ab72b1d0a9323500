import { getFrondTemplate } from '../../../../modeling/shapes/shapeTemplates';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const { darkWood, white, wood, yellow } = sceneColors;
const PALM_SEGMENT_COUNT = 5;
const PALM_FROND_COUNT = 8;

export const FOLIAGE = {
  green: ['#17915A', '#52D27A'],
  lime: ['#4BAE3A', '#B5E84F'],
  blossom: ['#EE5FA7', '#FFC2DE'],
  pine: ['#0C7F6E', '#2CC79A'],
};

// Each plant stands at the origin of the current group.

export function addTree(assembler, foliage) {
  const { batch } = assembler;
  assembler.addShadow({ radius: 0.8 });
  batch.addCylinder(darkWood, { radius: 0.16, taper: 0.6, height: 0.9 });
  batch.addSphere(foliage, { radius: 0.62, position: [0, 1.45, 0] });
  batch.addSphere(foliage, { radius: 0.42, position: [-0.38, 1.08, 0.16] });
  batch.addSphere(foliage, { radius: 0.42, position: [0.38, 1.12, 0.14] });
}

export function addPine(assembler) {
  const { batch } = assembler;
  const profile = [
    [0.55, 0],
    [0.62, 0.1],
    [0.3, 0.55],
    [0, 0.95],
  ];
  assembler.addShadow({ radius: 0.75 });
  batch.addCylinder(darkWood, { radius: 0.13, height: 0.5 });
  [0, 1, 2].forEach(tier =>
    batch.addLathe(FOLIAGE.pine, {
      profile,
      scale: 1.1 - tier * 0.22,
      position: [0, 0.4 + tier * 0.52, 0],
    }),
  );
}

export function addBush(assembler, foliage) {
  const { batch } = assembler;
  assembler.addShadow({ radius: 0.6, depthRadius: 0.45 });
  batch.addSphere(foliage, { radius: 0.34, position: [-0.1, 0.2, 0] });
  batch.addSphere(foliage, { radius: 0.24, position: [0.26, 0.13, 0.08] });
}

export function addFlower({ batch }, color) {
  batch.addGroup({ position: [0, 0.1, 0], rotation: [0.5, 0, 0] }, () => {
    [0, 1, 2].forEach(petalPair =>
      batch.addSphere(color, {
        radius: 0.1,
        scale: [1.75, 0.4, 0.68],
        rotation: [0, (petalPair * Math.PI) / 3, 0],
      }),
    );
    batch.addSphere(color === yellow ? white : yellow, {
      radius: 0.065,
      isHemisphere: true,
      position: [0, 0.02, 0],
    });
  });
}

export function addGrassTuft({ batch }) {
  [-1, 0, 1].forEach(lean =>
    batch.addLathe(FOLIAGE.lime[0], {
      profile: [
        [0.055, 0],
        [0, 0.28],
      ],
      position: [lean * 0.07, 0, 0],
      rotation: [0, 0, -lean * 0.5],
    }),
  );
}

/** Adds a ring of drooping fronds about the origin. */
export function addPalmCrown(batch) {
  const frond = getFrondTemplate(Math.round(8 * batch.detail));
  for (let index = 0; index < PALM_FROND_COUNT; index++) {
    const color = index % 2 === 0 ? FOLIAGE.green : FOLIAGE.lime;
    batch.addTemplate(frond, color, {
      scale: 1.15,
      rotation: [
        index % 2 === 0 ? 0.05 : -0.35,
        0.4 + (index / PALM_FROND_COUNT) * 2 * Math.PI,
        0,
      ],
    });
  }
  batch.addSphere(FOLIAGE.green, { radius: 0.18 });
}

/** A palm that leans toward +X and sways. */
export function addPalm(assembler) {
  const getTrunkPoint = segment => [
    segment * segment * 0.022,
    segment * 0.44,
    0,
  ];
  assembler.addDecal({
    position: [0.15, 0, 0],
    radius: 0.5,
    color: '#9A6238',
    opacity: 0.2,
  });
  for (let segment = 0; segment < PALM_SEGMENT_COUNT; segment++) {
    assembler.batch.addRod([darkWood, wood], {
      from: getTrunkPoint(segment),
      to: getTrunkPoint(segment + 1.1),
      radius: 0.14 - segment * 0.008,
      taper: 1.25,
    });
  }
  assembler.addMovingPart({
    position: getTrunkPoint(PALM_SEGMENT_COUNT + 0.2),
    addShapes: addPalmCrown,
    animate(crown, seconds) {
      crown.rotation.z = -0.15 + Math.sin(seconds * 1.2) * 0.06;
    },
  });
}

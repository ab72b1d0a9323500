/** Outfits that only the people in briefs wear, in the format of character/parts/outfits.js. */
import { SIDES } from '../../../src/modeling/character/parts/skull';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addHeart, addStroke } from '../props/reliefs';

const { gold, navy, red, silver, slate, white, yellow } = sceneColors;
const CHEST_Z = 0.31;

function defineOutfit(addDetails) {
  return {
    getGarmentColors: ({ outfit }) => ({
      top: outfit,
      cuff: white,
      legs: slate,
      shoes: navy,
    }),
    addDetails,
  };
}

function addCollar(batch, color) {
  SIDES.forEach(side =>
    batch.addSphere(color, {
      radius: 0.17,
      scale: [1, 0.6, 0.4],
      position: [side * 0.16, 1.27, 0.28],
      rotation: [-0.3, 0, side * 0.5],
    }),
  );
}

function addButtons(batch, color, x) {
  [1.08, 0.92, 0.76].forEach(y =>
    batch.addSphere(color, { radius: 0.042, position: [x, y, CHEST_Z] }),
  );
}

function addNeckerchief(batch) {
  batch.addTorus(red, {
    radius: 0.3,
    tubeRadius: 0.08,
    position: [0, 1.32, 0.02],
    rotation: [Math.PI / 2 + 0.15, 0, 0],
  });
  SIDES.forEach(side =>
    batch.addSphere(red, {
      radius: 0.07,
      scale: [1, 1.9, 0.6],
      position: [side * 0.07, 1.14, 0.36],
      rotation: [0, 0, side * 0.6],
    }),
  );
}

export const CLOTHES = {
  cardigan: defineOutfit(batch => {
    addCollar(batch, white);
    addButtons(batch, yellow, 0);
  }),
  pearls: defineOutfit(batch => {
    for (let bead = -3; bead <= 3; bead++) {
      batch.addSphere(white, {
        radius: 0.055,
        position: [
          Math.sin(bead * 0.4) * 0.3,
          1.34 - Math.cos(bead * 0.4) * 0.24,
          CHEST_Z,
        ],
      });
    }
  }),
  shirtAndTie: defineOutfit(batch => {
    addCollar(batch, white);
    batch.addPrism(yellow, {
      outline: [
        [-0.06, 1.27],
        [0.06, 1.27],
        [0.04, 1.16],
        [0.1, 0.85],
        [0, 0.74],
        [-0.1, 0.85],
        [-0.04, 1.16],
      ],
      depth: 0.08,
      position: [0, 0, CHEST_Z],
    });
  }),
  chefJacket: defineOutfit(batch => {
    addNeckerchief(batch);
    SIDES.forEach(side => addButtons(batch, navy, side * 0.2));
  }),
  scrubs: defineOutfit(batch => {
    const chest = { position: [0, 0, CHEST_Z] };
    addStroke(
      batch,
      navy,
      [
        [-0.25, 1.35],
        [-0.2, 1.1],
        [0, 1.02],
        [0.2, 1.1],
        [0.25, 1.35],
      ],
      0.032,
      chest,
    );
    addStroke(
      batch,
      navy,
      [
        [0, 1.02],
        [-0.04, 0.88],
        [-0.18, 0.86],
      ],
      0.032,
      chest,
    );
    batch.addSphere([silver, white], {
      radius: 0.1,
      scale: [1, 1, 0.5],
      position: [-0.2, 0.88, 0.35],
    });
  }),
  safetyVest: defineOutfit(batch => {
    batch.addBox(white, {
      size: [0.89, 0.11, 0.66],
      radius: 0.05,
      position: [0, 0.88, 0],
    });
    SIDES.forEach(side =>
      batch.addBox(white, {
        size: [0.12, 0.5, 0.66],
        position: [side * 0.2, 1.14, 0],
      }),
    );
  }),
  blazer: defineOutfit(batch => {
    addCollar(batch, white);
    SIDES.forEach(side => addButtons(batch, gold, side * 0.14));
  }),
  bib: defineOutfit(batch => {
    batch.addSphere(white, {
      radius: 0.34,
      scale: [1, 0.95, 0.25],
      position: [0, 1.12, 0.29],
    });
    addHeart(batch, { scale: 0.11, position: [0, 1.03, 0.4] });
  }),
};

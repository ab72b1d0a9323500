import { mixColors } from '../../shapes/mixColors';
import { BOLT_OUTLINE, STAR_OUTLINE } from '../../shapes/outlines';
import { sceneColors } from '../../shapes/sceneColors';
import { SIDES } from './heads';

const { blue, navy, red, silver, sky, teal, violet, white, yellow } =
  sceneColors;
const LIE_FLAT = [Math.PI / 2, 0, 0];

function addBelt(batch, color) {
  batch.addBox(color, {
    size: [0.92, 0.13, 0.68],
    radius: 0.06,
    position: [0, 0.76, 0],
  });
}

function addSkirt(batch, color, hemColor, hemY) {
  batch.addGroup({ scale: [1, 1, 0.8] }, () => {
    batch.addCylinder(color, {
      radius: 0.6,
      taper: 0.68,
      height: 1.02 - hemY,
      position: [0, hemY, 0],
    });
    batch.addTorus(hemColor, {
      radius: 0.58,
      tubeRadius: 0.055,
      position: [0, hemY, 0],
      rotation: LIE_FLAT,
    });
  });
}

function addBib(batch, color) {
  batch.addBox(color, {
    size: [0.52, 0.42, 0.14],
    radius: 0.06,
    position: [0, 1.0, 0.28],
  });
  SIDES.forEach(side => {
    batch.addBox(color, {
      size: [0.11, 0.36, 0.66],
      position: [side * 0.2, 1.27, 0],
    });
    batch.addSphere(yellow, {
      radius: 0.05,
      position: [side * 0.19, 1.14, 0.35],
    });
  });
}

/**
 * An outfit maps the wearer's colours to the colours of the body's garments, and adds
 * its details to the torso.
 */
export const OUTFITS = {
  hoodie: {
    getGarmentColors: ({ outfit }) => ({
      top: outfit,
      cuff: yellow,
      legs: blue,
      shoes: red,
    }),
    addDetails(batch, { outfit }) {
      const trim = mixColors(outfit, '#C2300F', 0.4);
      batch.addTorus(trim, {
        radius: 0.33,
        tubeRadius: 0.12,
        position: [0, 1.39, -0.03],
        rotation: LIE_FLAT,
      });
      batch.addBox(trim, {
        size: [0.86, 0.14, 0.62],
        radius: 0.07,
        position: [0, 0.68, 0],
      });
      batch.addPrism(white, {
        outline: STAR_OUTLINE,
        depth: 0.4,
        scale: 0.19,
        position: [0, 1.0, 0.3],
      });
    },
  },
  dungarees: {
    getGarmentColors: ({ outfit }) => ({
      top: yellow,
      cuff: white,
      legs: outfit,
      shoes: navy,
    }),
    addDetails(batch, { outfit }) {
      batch.addBox(outfit, {
        size: [0.92, 0.4, 0.68],
        radius: 0.2,
        position: [0, 0.73, 0],
      });
      addBib(batch, outfit);
      batch.addBox(mixColors(outfit, white, 0.35), {
        size: [0.26, 0.18, 0.06],
        position: [0, 0.95, 0.36],
      });
      batch.addRod(red, {
        from: [0.03, 1, 0.365],
        to: [0.06, 1.15, 0.365],
        radius: 0.028,
      });
    },
  },
  tunic: {
    getGarmentColors: ({ outfit }) => ({
      top: outfit,
      cuff: teal,
      legs: teal,
      shoes: violet,
    }),
    addDetails(batch, { outfit }) {
      addSkirt(batch, outfit, white, 0.5);
      [
        [1.08, 0.31],
        [0.9, 0.36],
        [0.72, 0.42],
      ].forEach(([y, z]) =>
        batch.addSphere(teal, { radius: 0.048, position: [0.04, y, z] }),
      );
    },
  },
  spacesuit: {
    getGarmentColors: ({ outfit }) => ({
      top: white,
      cuff: outfit,
      legs: white,
      shoes: outfit,
    }),
    addDetails(batch, { outfit }) {
      addBelt(batch, outfit);
      batch.addTorus(outfit, {
        radius: 0.32,
        tubeRadius: 0.1,
        position: [0, 1.38, 0],
        rotation: LIE_FLAT,
      });
      batch.addBox(navy, { size: [0.46, 0.26, 0.1], position: [0, 1.05, 0.3] });
      [red, yellow, sky].forEach((color, index) =>
        batch.addSphere(color, {
          radius: 0.048,
          position: [(index - 1) * 0.13, 1.05, 0.35],
        }),
      );
      SIDES.forEach(side =>
        batch.addBox(silver, {
          size: [0.36, 0.72, 0.36],
          radius: 0.17,
          position: [side * 0.2, 1.02, -0.42],
        }),
      );
    },
  },
  pinafore: {
    getGarmentColors: () => ({
      top: white,
      cuff: sky,
      legs: violet,
      shoes: yellow,
    }),
    addDetails(batch, { outfit }) {
      addSkirt(batch, outfit, white, 0.56);
      addBib(batch, outfit);
      batch.addPrism(white, {
        outline: STAR_OUTLINE,
        depth: 0.5,
        scale: 0.11,
        position: [0, 1.0, 0.36],
      });
    },
  },
  superhero: {
    getGarmentColors: ({ outfit }) => ({
      top: outfit,
      cuff: yellow,
      legs: navy,
      shoes: red,
    }),
    addDetails(batch) {
      addBelt(batch, yellow);
      batch.addBox(red, { size: [0.2, 0.17, 0.08], position: [0, 0.76, 0.33] });
      batch.addPrism(yellow, {
        outline: BOLT_OUTLINE,
        depth: 0.4,
        scale: [0.24, 0.19, 0.2],
        position: [0, 1.07, 0.3],
      });
    },
  },
};

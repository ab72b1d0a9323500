import { mixColors } from '../../shapes/mixColors';
import { BOLT_OUTLINE, STAR_OUTLINE } from '../../shapes/outlines';
import { sceneColors } from '../../shapes/sceneColors';
import { SIDES } from './skull';

const {
  blue,
  cream,
  gold,
  navy,
  orange,
  red,
  silver,
  sky,
  slate,
  teal,
  violet,
  white,
  yellow,
} = sceneColors;
const SHIELD_OUTLINE = [
  [-0.8, 1],
  [0.8, 1],
  [0.8, 0],
  [0.5, -0.6],
  [0, -1],
  [-0.5, -0.6],
  [-0.8, 0],
];
const SEVEN_OUTLINE = [
  [-0.7, 1],
  [0.7, 1],
  [0.7, 0.6],
  [0.05, -1],
  [-0.5, -1],
  [0.15, 0.55],
  [-0.7, 0.55],
];
const LIE_FLAT = [Math.PI / 2, 0, 0];

function addBelt(batch, color) {
  batch.addBox(color, {
    size: [0.92, 0.13, 0.68],
    radius: 0.06,
    position: [0, 0.76, 0],
  });
}

function addCollar(batch, color, tubeRadius) {
  batch.addTorus(color, {
    radius: 0.32,
    tubeRadius,
    position: [0, 1.38, 0],
    rotation: LIE_FLAT,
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
 * its details to the standard torso. `skirt` adds a skirt and `shins` recolours the lower legs.
 * `addBackDetails` is left out when an accessory or the wheelchair is behind the wearer.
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
      const trim = mixColors(outfit, '#3A1F5C', 0.32);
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
      skirt: outfit,
      shoes: violet,
    }),
    addDetails(batch, { outfit }) {
      [
        [1.2, 0.31],
        [1.05, 0.32],
        [0.9, 0.35],
      ].forEach(([y, z]) =>
        batch.addSphere(teal, { radius: 0.048, position: [0, y, z] }),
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
      addCollar(batch, outfit, 0.1);
      batch.addBox(navy, { size: [0.46, 0.26, 0.1], position: [0, 1.05, 0.3] });
      [red, yellow, sky].forEach((color, index) =>
        batch.addSphere(color, {
          radius: 0.048,
          position: [(index - 1) * 0.13, 1.05, 0.35],
        }),
      );
    },
    addBackDetails(batch) {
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
    getGarmentColors: ({ outfit }) => ({
      top: white,
      cuff: sky,
      skirt: outfit,
      legs: violet,
      shoes: yellow,
    }),
    addDetails(batch, { outfit }) {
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
  footballKit: {
    getGarmentColors: ({ outfit }) => ({
      top: outfit,
      cuff: white,
      legs: white,
      shins: outfit,
      shoes: navy,
    }),
    addDetails(batch) {
      addCollar(batch, white, 0.06);
      batch.addBox(white, {
        size: [0.9, 0.3, 0.66],
        radius: 0.14,
        position: [0, 0.65, 0],
      });
      batch.addSphere(white, {
        radius: 0.22,
        scale: [1, 1, 0.22],
        position: [0, 1.05, 0.3],
      });
      batch.addPrism(navy, {
        outline: SEVEN_OUTLINE,
        depth: 0.6,
        scale: 0.125,
        position: [0, 1.04, 0.335],
      });
    },
  },
  labCoat: {
    getGarmentColors: ({ outfit }) => ({
      top: white,
      cuff: outfit,
      legs: navy,
      shoes: outfit,
    }),
    addDetails(batch, { outfit }) {
      batch.addBox(white, {
        size: [0.96, 0.56, 0.7],
        radius: 0.16,
        position: [0, 0.74, -0.01],
      });
      batch.addBox(outfit, {
        size: [0.26, 0.86, 0.2],
        position: [0, 0.93, 0.26],
      });
      SIDES.forEach(side => {
        batch.addBox(silver, {
          size: [0.12, 0.36, 0.12],
          position: [side * 0.18, 1.17, 0.3],
          rotation: [-0.1, 0, -side * 0.3],
        });
        batch.addBox(silver, {
          size: [0.17, 0.17, 0.1],
          position: [side * 0.28, 0.72, 0.32],
        });
        batch.addCylinder(yellow, {
          radius: 0.075,
          taper: 0.3,
          height: 0.13,
          position: [side * 0.13, 1.23, 0.37],
          rotation: [0, 0, (side * Math.PI) / 2],
        });
      });
      batch.addRod(red, {
        from: [0.27, 0.76, 0.345],
        to: [0.3, 0.94, 0.335],
        radius: 0.03,
      });
    },
  },
  knight: {
    getGarmentColors: () => ({
      top: silver,
      cuff: gold,
      legs: slate,
      shins: silver,
      shoes: slate,
    }),
    addDetails(batch, { outfit }) {
      addCollar(batch, slate, 0.09);
      batch.addBox(outfit, {
        size: [0.56, 0.86, 0.7],
        radius: 0.09,
        position: [0, 0.9, 0],
      });
      batch.addBox(navy, {
        size: [0.92, 0.12, 0.75],
        radius: 0.055,
        position: [0, 0.74, 0],
      });
      batch.addBox(gold, {
        size: [0.17, 0.16, 0.08],
        position: [0, 0.74, 0.37],
      });
      batch.addPrism(yellow, {
        outline: SHIELD_OUTLINE,
        depth: 0.5,
        scale: 0.18,
        position: [0, 1.06, 0.34],
      });
      batch.addPrism(red, {
        outline: STAR_OUTLINE,
        depth: 0.4,
        scale: 0.1,
        position: [0, 1.09, 0.39],
      });
    },
    addSleeveDetails(batch) {
      batch.addSphere(gold, { radius: 0.21, position: [0, -0.02, 0] });
    },
  },
  dinosaur: {
    getGarmentColors: ({ outfit }) => ({
      top: outfit,
      cuff: orange,
      legs: outfit,
      shoes: outfit,
    }),
    addDetails(batch, { outfit }) {
      addCollar(batch, outfit, 0.11);
      batch.addSphere(cream, {
        radius: 0.3,
        scale: [0.95, 1.1, 0.42],
        position: [0, 0.97, 0.26],
      });
      [0.85, 0.97, 1.09].forEach(y =>
        batch.addSphere(yellow, {
          radius: 0.2,
          scale: [1, 0.13, 0.3],
          position: [0, y, 0.34 - Math.abs(y - 0.97) * 0.1],
        }),
      );
    },
    addBackDetails(batch, { outfit }) {
      batch.addGroup(
        { position: [0, 0.78, -0.14], rotation: [-1.78, 0.95, 0] },
        () => {
          batch.addLathe(outfit, {
            profile: [
              [0, -0.1],
              [0.22, 0],
              [0.25, 0.3],
              [0.17, 0.7],
              [0.07, 1.05],
              [0, 1.1],
            ],
          });
          [
            [0.42, 0.2],
            [0.66, 0.14],
            [0.88, 0.08],
          ].forEach(([y, z]) =>
            batch.addCylinder(orange, {
              radius: 0.11,
              taper: 0.25,
              height: 0.2,
              position: [0, y, z - 0.03],
              rotation: LIE_FLAT,
            }),
          );
        },
      );
      [1.0, 1.22].forEach(y =>
        batch.addCylinder(orange, {
          radius: 0.12,
          taper: 0.25,
          height: 0.24,
          position: [0, y, -0.26],
          rotation: [-Math.PI / 2, 0, 0],
        }),
      );
    },
  },
};

import { mixColors } from '../../../src/modeling/shapes/mixColors';
import { STAR_OUTLINE } from '../../../src/modeling/shapes/outlines';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addMedal, MEDAL_SHAPES, METALS } from './medals';
import { addGear, addHardHat, addLightBulb, addPencil } from './objects';
import { addPlate, addStar, addStroke } from './reliefs';

const { blue, gold, green, orange, red, sky, teal, violet, white, yellow } =
  sceneColors;
const BANNER_RADIUS = 4;

function addWizardHat(batch) {
  batch.addGroup(
    { position: [0, -0.45, 0.4], rotation: [0.25, 0, 0.12] },
    () => {
      batch.addDisc(violet, { radius: 0.95, height: 0.1, scale: [1, 1, 0.7] });
      batch.addCylinder(['#6B3FD0', '#A37BFF'], {
        radius: 0.58,
        taper: 0.2,
        height: 1.25,
      });
      addStroke(
        batch,
        '#A37BFF',
        [
          [0, 1.2],
          [0.12, 1.38],
          [0.36, 1.36],
        ],
        0.115,
      );
      batch.addCylinder(gold, {
        radius: 0.58,
        taper: 0.88,
        height: 0.2,
        position: [0, 0.1, 0],
      });
      addStar(batch, {
        scale: 0.22,
        position: [0, 0.62, 0.44],
        rotation: [-0.3, 0, 0],
      });
    },
  );
}

function addCrown(batch) {
  const tips = [
    [-0.8, 0.45],
    [0, 0.75],
    [0.8, 0.45],
  ];
  addPlate(batch, gold, {
    outline: [
      [-0.62, -0.5],
      tips[0],
      [-0.33, 0.05],
      tips[1],
      [0.33, 0.05],
      tips[2],
      [0.62, -0.5],
    ],
    cornerRadius: 0.05,
    bevel: 0.08,
    position: [0, 0, 0.3],
  });
  tips.forEach(([x, y]) =>
    batch.addSphere(white, { radius: 0.15, position: [x, y + 0.05, 0.3] }),
  );
  batch.addBox(white, {
    size: [1.5, 0.26, 0.4],
    radius: 0.13,
    position: [0, -0.52, 0.25],
  });
  [teal, red, blue].forEach((color, index) =>
    batch.addSphere(color, {
      radius: index === 1 ? 0.18 : 0.12,
      scale: [1, 1.2, 0.6],
      position: [(index - 1) * 0.42, index === 1 ? -0.06 : -0.18, 0.32],
    }),
  );
}

/** In ascending rank. `emblem` transforms the shapes of `addEmblem`. */
export const TITLE_CRESTS = {
  newMaker: {
    metal: METALS.bronze,
    color: teal,
    bannerColor: blue,
    addEmblem: addPencil,
    emblem: {
      scale: [1.5, 1.05, 1.5],
      position: [0, 0.05, 0.2],
      rotation: [0, 0, -0.7],
    },
  },
  blockBuilder: {
    metal: METALS.bronze,
    color: blue,
    bannerColor: orange,
    addEmblem: addHardHat,
    emblem: {
      scale: [0.92, 1.1, 0.8],
      position: [0, -0.25, 0.5],
      rotation: [0.2, 0, 0.1],
    },
  },
  cleverInventor: {
    metal: METALS.silver,
    color: violet,
    bannerColor: teal,
    addEmblem: addLightBulb,
    emblem: { position: [0, 0.1, 0.3] },
  },
  aceEngineer: {
    metal: METALS.silver,
    color: green,
    bannerColor: red,
    addEmblem: batch => addGear(batch, [orange, yellow]),
    emblem: { scale: 0.82, position: [0, 0.08, 0.3] },
  },
  designWizard: {
    metal: METALS.gold,
    color: sky,
    bannerColor: '#F255A5',
    addEmblem: addWizardHat,
    emblem: {},
  },
  islandLegend: {
    metal: METALS.gold,
    color: red,
    bannerColor: violet,
    addEmblem: addCrown,
    emblem: {},
  },
};

function getBannerPoint(angle, offset) {
  const radius = BANNER_RADIUS + offset;
  return [Math.sin(angle) * radius, BANNER_RADIUS - Math.cos(angle) * radius];
}

function addBanner(batch, color, starCount) {
  const angles = [-0.26, -0.13, 0, 0.13, 0.26];
  [-1, 1].forEach(side =>
    addPlate(batch, mixColors(color, '#1B1464', 0.45), {
      outline: [
        [0.8, 0.15],
        [1.5, 0.3],
        [1.36, 0.02],
        [1.6, -0.14],
        [0.9, -0.3],
      ].map(([x, y]) => [x * side, y]),
      cornerRadius: 0.04,
      bevel: 0.03,
      position: [0, 0, -0.15],
    }),
  );
  addPlate(batch, [mixColors(color, '#1B1464', 0.25), color], {
    outline: [
      ...angles.map(angle => getBannerPoint(angle, 0.2)),
      ...angles.map(angle => getBannerPoint(-angle, -0.2)),
    ],
    cornerRadius: 0.08,
  });
  for (let index = 0; index < starCount; index++) {
    const angle = (index - (starCount - 1) / 2) * 0.085;
    batch.addPrism(white, {
      outline: STAR_OUTLINE,
      depth: 0.3,
      scale: 0.16,
      position: [...getBannerPoint(angle, 0.01), 0.02],
      rotation: [0, 0, angle],
    });
  }
}

function addWings(batch, metal, featherCount) {
  [-1, 1].forEach(side => {
    for (let feather = 0; feather < featherCount; feather++) {
      batch.addGroup(
        {
          position: [side * 0.45, -0.35, -0.3 - feather * 0.04],
          rotation: [0, 0, -side * (1.3 - feather * 0.2)],
        },
        () =>
          batch.addSphere(metal, {
            radius: 0.19,
            scale: [1, 3.2 + feather * 0.32, 0.4],
            position: [0, 0.45 + feather * 0.1, 0],
          }),
      );
    }
  });
}

/** Adds a winged medallion over a banner. Stars and, from the second title on, feathers count its rank. */
export function addTitleCrest(batch, titleId) {
  const { metal, color, bannerColor, addEmblem, emblem } =
    TITLE_CRESTS[titleId];
  const rank = Object.keys(TITLE_CRESTS).indexOf(titleId) + 1;
  addWings(batch, metal, rank === 1 ? 0 : rank);
  addMedal(batch, { shape: MEDAL_SHAPES.circle, metal, color });
  batch.addGroup({ scale: 0.76, position: [0, 0.05, 0] }, () =>
    batch.addGroup(emblem, () => addEmblem(batch)),
  );
  batch.addGroup({ position: [0, -0.95, 0.3] }, () =>
    addBanner(batch, bannerColor, rank),
  );
}

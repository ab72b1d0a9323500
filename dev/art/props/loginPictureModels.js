/** The picture password's models. Each differs from the others in outline as well as in colour. */
import { createRadialOutline } from '../../../src/modeling/shapes/outlines';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addEyes } from '../../../src/screens/WorldScreen/scene/decorations/addEyes';
import {
  addRocketBody,
  addRocketFlame,
} from '../../../src/screens/WorldScreen/scene/decorations/rocket';
import { addPlate, addStar, addStroke } from './reliefs';

const { blue, cream, darkWood, glass, green, lime, navy, orange } = sceneColors;
const { pink, red, silver, sky, slate, white, wood, yellow } = sceneColors;
const SIDES = [-1, 1];
const LEAF_OUTLINE = [
  [0, 0],
  [0.4, -0.24],
  [0.9, 0],
  [0.4, 0.24],
];

function addSmile(batch, position, radius) {
  batch.addTorus(navy, {
    radius,
    tubeRadius: 0.03,
    arc: Math.PI,
    rotation: [0, 0, Math.PI],
    position,
  });
}

function addLeaf(batch, transform) {
  addPlate(batch, [green, lime], {
    outline: LEAF_OUTLINE,
    cornerRadius: 0.3,
    ...transform,
  });
}

function addApple(batch) {
  SIDES.forEach(side =>
    batch.addSphere(['#C81E35', '#FF5A55'], {
      radius: 0.9,
      scale: [0.85, 1.05, 0.95],
      position: [side * 0.28, 0, 0],
      rotation: [0, 0, side * -0.22],
    }),
  );
  batch.addSphere(['#C81E35', '#FF5A55'], { radius: 0.9, scale: [1, 0.96, 1] });
  addStroke(
    batch,
    darkWood,
    [
      [0, 0.8],
      [-0.03, 1.1],
      [-0.16, 1.35],
    ],
    0.07,
  );
  addLeaf(batch, { position: [0.05, 1.05, 0.1], rotation: [0, 0, 0.45] });
}

function addBoat(batch) {
  addPlate(batch, ['#1F5FD0', blue], {
    outline: [
      [-1.2, 0],
      [1.2, 0],
      [0.75, -0.55],
      [-0.85, -0.55],
    ],
    depth: 0.5,
    bevel: 0.1,
    position: [0, 0, 0.35],
  });
  [-0.5, 0, 0.5].forEach(x =>
    batch.addSphere(white, { radius: 0.11, position: [x, -0.25, 0.32] }),
  );
  batch.addCylinder(darkWood, { radius: 0.06, height: 1.9 });
  addPlate(batch, [orange, yellow], {
    outline: [
      [0.14, 0.3],
      [1.15, 0.3],
      [0.14, 1.8],
    ],
  });
  addPlate(batch, [red, orange], {
    outline: [
      [-0.14, 0.3],
      [-0.95, 0.3],
      [-0.14, 1.45],
    ],
  });
  [-1.1, -0.55, 0, 0.55, 1.1].forEach(x =>
    batch.addSphere(['#35B4E6', sky], {
      radius: 0.36,
      scale: [1, 0.55, 1],
      position: [x, -0.68, 0.35],
    }),
  );
}

function addCat(batch) {
  const fur = ['#F06E1C', '#FFA24D'];
  batch.addSphere(fur, { radius: 1, scale: [1.12, 0.9, 0.85] });
  addEyes(batch, { position: [0.42, 0.08, 0.76], radius: 0.15 });
  batch.addSphere('#F255A5', { radius: 0.11, position: [0, -0.14, 0.92] });
  SIDES.forEach(side => {
    const ear = [
      [-0.4, 0],
      [0.4, 0],
      [0, 0.8],
    ];
    batch.addGroup(
      { position: [side * 0.58, 0.52, 0.25], rotation: [0, 0, side * -0.42] },
      () => {
        addPlate(batch, '#FF9440', { outline: ear, bevel: 0.1 });
        addPlate(batch, pink, {
          outline: ear,
          scale: 0.52,
          position: [0, 0.17, 0.04],
        });
      },
    );
    batch.addSphere(cream, {
      radius: 0.25,
      scale: [1, 0.8, 0.7],
      position: [side * 0.18, -0.32, 0.75],
    });
    [-0.12, -0.36, -0.6].forEach(y =>
      batch.addRod(navy, {
        from: [side * 0.55, -0.24 + y * 0.25, 0.75],
        to: [side * 1.3, y, 0.65],
        radius: 0.022,
      }),
    );
  });
}

function addDuck(batch) {
  const feathers = ['#FFB81F', '#FFE558'];
  batch.addSphere(feathers, { radius: 0.8, scale: [1.25, 0.85, 0.95] });
  batch.addSphere(feathers, {
    radius: 0.36,
    scale: [1.5, 0.8, 1],
    position: [-0.85, 0.32, 0],
    rotation: [0, 0, -0.9],
  });
  batch.addSphere(['#F59E0B', '#FFCF33'], {
    radius: 0.42,
    scale: [1.3, 0.8, 0.5],
    position: [-0.1, 0.05, 0.66],
    rotation: [0, 0, -0.3],
  });
  batch.addGroup({ position: [0.45, 1, 0], rotation: [0, 0.85, 0] }, () => {
    batch.addSphere(feathers, { radius: 0.58 });
    addEyes(batch, { position: [0.28, 0.14, 0.46], radius: 0.1 });
    batch.addSphere('#FF6A1F', {
      radius: 0.3,
      scale: [1, 0.42, 1.2],
      position: [0, -0.12, 0.62],
    });
  });
}

function addFish(batch) {
  const fins = ['#1F5FD0', blue];
  batch.addSphere(['#1E9BE8', '#5FD4FF'], {
    radius: 0.8,
    scale: [1.25, 0.92, 0.6],
  });
  addPlate(batch, fins, {
    outline: [
      [0.75, 0],
      [1.55, 0.65],
      [1.35, 0],
      [1.55, -0.65],
    ],
  });
  addPlate(batch, fins, {
    outline: [
      [-0.4, 0.6],
      [0.35, 1.1],
      [0.55, 0.5],
    ],
  });
  addPlate(batch, fins, {
    outline: [
      [-0.1, -0.6],
      [0.4, -1],
      [0.5, -0.5],
    ],
  });
  addPlate(batch, fins, {
    outline: [
      [0, -0.08],
      [0.48, 0.15],
      [0.48, -0.35],
    ],
    position: [0, 0, 0.55],
  });
  batch.addSphere(white, { radius: 0.22, position: [-0.48, 0.16, 0.32] });
  batch.addSphere(navy, { radius: 0.12, position: [-0.5, 0.17, 0.47] });
  addSmile(batch, [-0.66, -0.16, 0.36], 0.14);
  batch.addSphere(glass, { radius: 0.12, position: [-1.1, 0.6, 0] });
  batch.addSphere(glass, { radius: 0.17, position: [-0.9, 1, 0] });
}

function addFlower(batch) {
  batch.addRod(green, { from: [0, -1.6, 0], to: [0, 0, 0], radius: 0.08 });
  addLeaf(batch, { position: [0, -1.5, 0.1], rotation: [0, 0, 0.5] });
  addLeaf(batch, { position: [0, -1.5, 0.1], rotation: [0, 0, 2.65] });
  createRadialOutline(7, [0.62]).forEach(([x, y]) =>
    batch.addSphere(['#EE3F9B', '#FF7DBD'], {
      radius: 0.34,
      scale: [0.9, 1.2, 0.5],
      position: [x, y, 0.1],
      rotation: [0, 0, -Math.atan2(x, y)],
    }),
  );
  batch.addSphere(sceneColors.gold, {
    radius: 0.4,
    scale: [1, 1, 0.6],
    position: [0, 0, 0.22],
  });
}

function addHouse(batch) {
  batch.addGroup({ rotation: [0, -0.3, 0] }, () => {
    batch.addBox(['#F2C594', cream], { size: [1.8, 1.3, 1.4], radius: 0.08 });
    addPlate(batch, ['#D92F3F', '#FF6157'], {
      outline: [
        [-1.15, 0.65],
        [1.15, 0.65],
        [0, 1.55],
      ],
      depth: 1.5,
      bevel: 0.08,
      position: [0, 0, 0.85],
    });
    batch.addBox(wood, { size: [0.3, 0.7, 0.3], position: [0.62, 1.3, 0.3] });
    batch.addBox(blue, {
      size: [0.5, 0.85, 0.1],
      position: [-0.38, -0.22, 0.7],
    });
    batch.addSphere(yellow, { radius: 0.05, position: [-0.24, -0.25, 0.77] });
    batch.addBox(darkWood, {
      size: [0.58, 0.58, 0.08],
      position: [0.4, 0, 0.7],
    });
    batch.addBox(glass, { size: [0.44, 0.44, 0.12], position: [0.4, 0, 0.7] });
    batch.addBox([green, lime], {
      size: [2.3, 0.2, 1.9],
      position: [0, -0.72, 0],
    });
  });
}

function addMoon(batch) {
  const listArcPoints = (centerX, radius, startAngle) =>
    Array.from({ length: 25 }, (_, step) => {
      const angle = startAngle + (step / 24) * 2 * (Math.PI - startAngle);
      return [centerX + radius * Math.cos(angle), radius * Math.sin(angle)];
    });
  batch.addGroup({ rotation: [0, 0, 0.4] }, () => {
    addPlate(batch, ['#7A4BD1', '#B79BFF'], {
      outline: [
        ...listArcPoints(0, 1, 0.95),
        ...listArcPoints(0.62, 0.8, 1.7).reverse(),
      ],
      bevel: 0.14,
    });
    [
      [-0.6, 0.1, 0.16],
      [-0.45, -0.42, 0.11],
      [-0.35, 0.58, 0.09],
    ].forEach(([x, y, radius]) =>
      batch.addSphere('#E4D9FF', {
        radius,
        scale: [1, 1, 0.3],
        position: [x, y, 0],
      }),
    );
  });
}

function addRobot(batch) {
  const metal = ['#8790B5', silver];
  batch.addBox(metal, { size: [1.7, 1.3, 1.1], radius: 0.22 });
  batch.addBox(navy, {
    size: [1.3, 0.55, 0.2],
    radius: 0.1,
    position: [0, 0.17, 0.5],
  });
  batch.addBox(white, { size: [0.8, 0.18, 0.1], position: [0, -0.36, 0.54] });
  batch.addCylinder(slate, {
    radius: 0.06,
    height: 0.45,
    position: [0, 0.6, 0],
  });
  batch.addSphere(red, { radius: 0.19, position: [0, 1.1, 0] });
  batch.addBox(['#17A08E', sceneColors.teal], {
    size: [1.35, 0.55, 0.9],
    radius: 0.16,
    position: [0, -0.98, 0],
  });
  SIDES.forEach(side => {
    batch.addSphere('#5FF2E0', {
      radius: 0.17,
      position: [side * 0.34, 0.17, 0.56],
    });
    batch.addBox(red, {
      size: [0.24, 0.55, 0.5],
      radius: 0.1,
      position: [side * 0.95, 0, 0],
    });
    batch.addSphere(yellow, { radius: 0.09, position: [side * 0.2, -1, 0.45] });
  });
}

function addRocket(batch) {
  batch.addGroup({ rotation: [0, 0, -0.7] }, () => {
    addRocketBody(batch);
    batch.addGroup({ scale: [1, 0.7, 1] }, () => addRocketFlame(batch));
  });
}

function addTree(batch) {
  batch.addCylinder(darkWood, { radius: 0.3, taper: 0.7, height: 1.2 });
  [
    [0, 1.95, 0, 0.72],
    [-0.58, 1.4, 0.05, 0.58],
    [0.58, 1.4, 0.05, 0.58],
    [0, 1.35, 0.4, 0.55],
  ].forEach(([x, y, z, radius]) =>
    batch.addSphere(['#17915A', '#52D27A'], { radius, position: [x, y, z] }),
  );
}

/** By picture id. */
export const LOGIN_PICTURE_MODELS = {
  apple: addApple,
  boat: addBoat,
  cat: addCat,
  duck: addDuck,
  fish: addFish,
  flower: addFlower,
  house: addHouse,
  moon: addMoon,
  robot: addRobot,
  rocket: addRocket,
  star: addStar,
  tree: addTree,
};

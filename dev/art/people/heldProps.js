/** What the people in briefs hold. The hand is at the origin, and a prop is about 1 unit tall. */
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addEyes } from '../../../src/screens/WorldScreen/scene/decorations/addEyes';
import { addPuppyHead } from '../../../src/screens/WorldScreen/scene/decorations/puppy';
import { addRocketBody } from '../../../src/screens/WorldScreen/scene/decorations/rocket';
import {
  addFlower,
  FOLIAGE,
} from '../../../src/screens/WorldScreen/scene/scenery/plants';
import { addHammer, addPencil } from '../props/objects';
import { addHeart, addStroke } from '../props/reliefs';

const {
  blue,
  cream,
  darkWood,
  green,
  navy,
  orange,
  pink,
  red,
  silver,
  white,
  wood,
  yellow,
} = sceneColors;

function addBooks(batch) {
  [blue, red, yellow].forEach((color, index) =>
    batch.addGroup(
      {
        position: [0, 0.12 + index * 0.22, 0],
        rotation: [0.15, 0.35 - index * 0.3, 0],
      },
      () => {
        batch.addBox(cream, {
          size: [0.66, 0.14, 0.46],
          radius: 0.02,
          position: [0.02, 0, 0],
        });
        batch.addBox(color, {
          size: [0.1, 0.21, 0.54],
          position: [-0.33, 0, 0],
        });
        [-0.085, 0.085].forEach(y =>
          batch.addBox(color, {
            size: [0.74, 0.045, 0.54],
            position: [0, y, 0],
          }),
        );
      },
    ),
  );
}

function addMug(batch) {
  batch.addGroup({ rotation: [0.25, 0, 0] }, () => {
    batch.addCylinder(red, { radius: 0.24, taper: 1.1, height: 0.46 });
    batch.addTorus(white, {
      radius: 0.25,
      tubeRadius: 0.035,
      position: [0, 0.46, 0],
      rotation: [Math.PI / 2, 0, 0],
    });
    batch.addCylinder(darkWood, { radius: 0.24, height: 0.47 });
    batch.addTorus(red, {
      radius: 0.13,
      tubeRadius: 0.045,
      position: [0.3, 0.24, 0],
    });
  });
  [0, 0.16].forEach(x =>
    addStroke(
      batch,
      white,
      [
        [x, 0.62],
        [x + 0.05, 0.72],
        [x, 0.83],
        [x + 0.04, 0.93],
      ],
      0.028,
    ),
  );
}

function addKnitting(batch) {
  batch.addGroup({ position: [0, 0.3, 0] }, () => {
    batch.addSphere('#E8559F', { radius: 0.3 });
    [-0.16, -0.05, 0.06, 0.17].forEach(offset =>
      [0.9, -0.6].forEach(roll =>
        batch.addGroup({ rotation: [0, 0, roll] }, () =>
          batch.addTorus(pink, {
            radius: Math.sqrt(0.09 - offset ** 2) + roll * 0.012,
            tubeRadius: 0.032,
            position: [0, offset, 0],
            rotation: [Math.PI / 2, 0, 0],
          }),
        ),
      ),
    );
    [
      [0.1, 0.65, 0],
      [0.42, 0.5, 0],
    ].forEach(tip => {
      batch.addRod(silver, { from: [0, 0, 0], to: tip, radius: 0.028 });
      batch.addSphere(yellow, { radius: 0.065, position: tip });
    });
  });
}

function addChalkboard(batch) {
  batch.addGroup(
    { position: [0, 0.3, 0.1], rotation: [0, -0.2, -0.12] },
    () => {
      batch.addBox(wood, { size: [0.9, 0.66, 0.08] });
      batch.addBox('#17604F', { size: [0.76, 0.52, 0.11], radius: 0.02 });
      [
        [
          [-0.24, -0.13],
          [-0.24, 0.13],
        ],
        [
          [-0.12, 0],
          [0.06, 0],
        ],
        [
          [-0.03, -0.09],
          [-0.03, 0.09],
        ],
        [
          [0.14, 0.08],
          [0.22, 0.14],
          [0.28, 0.05],
          [0.15, -0.12],
        ],
        [
          [0.15, -0.12],
          [0.3, -0.12],
        ],
      ].forEach(points =>
        addStroke(batch, white, points, 0.025, { position: [0, 0, 0.06] }),
      );
    },
  );
}

function addPottedFlower(batch) {
  batch.addCylinder('#E8692A', { radius: 0.17, taper: 1.35, height: 0.32 });
  batch.addDisc(orange, { radius: 0.27, height: 0.11, position: [0, 0.28, 0] });
  batch.addCylinder(green, { radius: 0.03, height: 0.75 });
  [-1, 1].forEach(side =>
    batch.addSphere(FOLIAGE.green, {
      radius: 0.07,
      scale: [2.1, 1, 0.5],
      position: [side * 0.14, 0.5, 0],
      rotation: [0, 0, side * 0.5],
    }),
  );
  batch.addGroup(
    { position: [0, 0.76, -0.08], rotation: [1, 0, 0], scale: 1.6 },
    () => addFlower({ batch }, pink),
  );
}

function addWoodenSpoon(batch) {
  batch.addGroup({ rotation: [0, 0, -0.3] }, () => {
    addStroke(
      batch,
      wood,
      [
        [0, -0.25],
        [0, 0.55],
      ],
      0.05,
    );
    batch.addSphere(wood, {
      radius: 0.19,
      scale: [1, 1.35, 0.35],
      position: [0, 0.7, 0],
    });
    batch.addSphere(darkWood, {
      radius: 0.13,
      scale: [1, 1.4, 0.2],
      position: [0, 0.71, 0.055],
    });
  });
}

function addLifebuoy(batch) {
  for (let section = 0; section < 8; section++) {
    batch.addTorus(section % 2 === 0 ? red : white, {
      radius: 0.3,
      tubeRadius: 0.12,
      arc: Math.PI / 4,
      position: [0, 0.3, 0.1],
      rotation: [0, 0, (section * Math.PI) / 4],
    });
  }
}

function addHeldPuppy(batch) {
  batch.addSphere('#F5A94D', { radius: 0.24, position: [0, 0.1, 0.05] });
  [-1, 1].forEach(side =>
    batch.addSphere(white, { radius: 0.085, position: [side * 0.12, 0, 0.25] }),
  );
  batch.addGroup(
    { scale: 0.65, position: [0, 0.28, 0.15], rotation: [0.3, -0.2, 0.15] },
    () => addPuppyHead(batch),
  );
}

function addTeddy(batch) {
  batch.addSphere(wood, { radius: 0.22, position: [0, 0.1, 0.1] });
  batch.addGroup({ position: [0, 0.48, 0.1], rotation: [0, 0, -0.2] }, () => {
    batch.addSphere(wood, { radius: 0.26 });
    batch.addSphere(cream, { radius: 0.11, position: [0, -0.07, 0.18] });
    batch.addSphere(navy, { radius: 0.04, position: [0, -0.04, 0.28] });
    addEyes(batch, { position: [0.11, 0.05, 0.22], radius: 0.035 });
    [-1, 1].forEach(side =>
      batch.addSphere(darkWood, {
        radius: 0.1,
        position: [side * 0.2, 0.2, 0],
      }),
    );
  });
  [-1, 1].forEach(side =>
    [0.2, -0.08].forEach(y =>
      batch.addSphere(wood, { radius: 0.1, position: [side * 0.22, y, 0.2] }),
    ),
  );
  addHeart(batch, { scale: 0.07, position: [0, 0.1, 0.35] });
}

const transformProp = (addShapes, transform) => batch =>
  batch.addGroup(transform, () => addShapes(batch));

export const HELD_PROPS = {
  books: addBooks,
  chalkboard: addChalkboard,
  hammer: transformProp(addHammer, {
    scale: 0.55,
    position: [0.1, 0.3, 0],
    rotation: [0, 0, -0.35],
  }),
  knitting: addKnitting,
  lifebuoy: addLifebuoy,
  mug: addMug,
  pencil: transformProp(addPencil, {
    scale: 0.6,
    position: [0.1, 0.3, 0],
    rotation: [0, 0, -0.35],
  }),
  pottedFlower: addPottedFlower,
  puppy: addHeldPuppy,
  rocket: transformProp(addRocketBody, {
    scale: 0.4,
    position: [0, -0.05, 0.1],
    rotation: [0, 0, -0.3],
  }),
  teddy: addTeddy,
  woodenSpoon: addWoodenSpoon,
};

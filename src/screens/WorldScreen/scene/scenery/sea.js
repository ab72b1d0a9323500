import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const { darkWood, navy, pink, red, white, wood, yellow } = sceneColors;

/** [x, z] of the wave marks; the outer ones show on wide screens only. */
const WAVE_MARKS = [
  [-2.2, 12.7],
  [5.3, 12.2],
  [-9, 15],
  [7.6, 16.4],
  [-8.6, 8],
  [8.8, 6],
  [-9, -0.5],
  [9, -2.5],
  [-11.5, 4],
  [11.5, 10],
  [-10, 12],
  [12, 1],
  [-12.5, -4],
  [8.6, 13.5],
  [-7.6, -9],
  [7.6, -8.6],
];

/** A hull about 2 units long with its bow toward +X. */
function addHull(batch) {
  batch.addGroup({ scale: [1.75, 1, 1] }, () => {
    batch.addLathe(['#C92A3F', red], {
      profile: [
        [0.36, 0],
        [0.5, 0.16],
        [0.56, 0.4],
      ],
    });
    batch.addCylinder(wood, {
      radius: 0.5,
      height: 0.06,
      position: [0, 0.26, 0],
    });
    batch.addTorus(white, {
      radius: 0.54,
      tubeRadius: 0.055,
      position: [0, 0.4, 0],
      rotation: [Math.PI / 2, 0, 0],
    });
  });
}

function addSailboat(batch) {
  addHull(batch);
  batch.addCylinder(darkWood, {
    radius: 0.04,
    height: 1.8,
    position: [0.1, 0.3, 0],
  });
  batch.addPrism(white, {
    outline: [
      [0.03, 0.62],
      [0.03, 2],
      [-0.5, 1.4],
      [-0.85, 0.62],
    ],
    depth: 0.05,
  });
  batch.addPrism(yellow, {
    outline: [
      [0.18, 0.62],
      [0.85, 0.62],
      [0.18, 1.75],
    ],
    depth: 0.05,
  });
}

function addWhale(batch) {
  const skin = ['#2566D6', '#5AA5FF'];
  batch.addSphere(skin, {
    radius: 0.7,
    isHemisphere: true,
    scale: [1.25, 1.1, 1],
  });
  batch.addRod(skin, {
    from: [-0.95, -0.05, 0],
    to: [-1.3, 0.55, 0],
    radius: 0.2,
    taper: 0.5,
  });
  [-1, 1].forEach(side => {
    batch.addSphere(skin, {
      radius: 0.25,
      scale: [1, 0.5, 0.4],
      position: [-1.32 + side * 0.18, 0.66, 0],
      rotation: [0, 0, side * 0.6],
    });
    batch.addTorus(white, {
      radius: 0.2,
      tubeRadius: 0.05,
      arc: 2.3,
      position: [0.1 + side * 0.2, 1.05, 0],
      rotation: [0, side > 0 ? 0 : Math.PI, 0.84],
    });
  });
  batch.addCylinder(white, {
    radius: 0.04,
    taper: 1.6,
    height: 0.35,
    position: [0.1, 0.72, 0],
  });
  batch.addSphere(navy, { radius: 0.075, position: [0.36, 0.42, 0.5] });
  batch.addSphere(pink, {
    radius: 0.09,
    scale: [1, 0.7, 0.4],
    position: [0.14, 0.27, 0.65],
  });
}

function addFloatingProp(assembler, addShapes, transform) {
  assembler.batch.addGroup(transform, () => {
    assembler.addDecal({
      position: [0, -0.03, 0],
      radius: 1.4,
      depthRadius: 0.95,
      color: white,
      opacity: 0.55,
    });
    assembler.addMovingPart({
      addShapes,
      animate(prop, seconds) {
        const phase = seconds * 1.3 + transform.position[0];
        prop.position.y = Math.sin(phase) * 0.04;
        prop.rotation.z = Math.cos(phase) * 0.05;
      },
    });
  });
}

export function addBoat(assembler) {
  addFloatingProp(assembler, addSailboat, {
    position: [2.3, 0, 12.1],
    rotation: [0, -0.2, 0],
    scale: 0.95,
  });
}

export function addOpenSea(assembler) {
  addFloatingProp(assembler, addWhale, {
    position: [-4.9, 0, 11.9],
    rotation: [0, -0.2, 0],
    scale: 0.72,
  });
  assembler.addMovingPart({
    isLit: false,
    addShapes: batch =>
      WAVE_MARKS.forEach(([x, z]) =>
        [-0.2, 0.2].forEach(offset =>
          batch.addTorus('#B8ECFF', {
            radius: 0.25,
            tubeRadius: 0.035,
            arc: 1.9,
            position: [x + offset, 0, z],
            rotation: [-Math.PI / 2, 0, 3.76],
          }),
        ),
      ),
    animate(waves, seconds) {
      waves.position.x = Math.sin(seconds * 0.6) * 0.25;
    },
  });
}

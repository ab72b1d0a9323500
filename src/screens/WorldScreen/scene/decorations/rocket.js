import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const { glass, orange, red, slate, white, yellow } = sceneColors;
const FIN_OUTLINE = [
  [0.3, 0.95],
  [0.3, 0.2],
  [0.6, 0.02],
  [0.74, -0.22],
  [0.82, 0.1],
  [0.72, 0.52],
];

/** Adds a rocket 2.3 units tall with its nozzle at the origin. */
export function addRocketBody(batch) {
  batch.addCylinder(slate, { radius: 0.28, taper: 0.8, height: 0.2 });
  batch.addLathe(['#DCE0F5', white], {
    profile: [
      [0, 0.18],
      [0.32, 0.18],
      [0.46, 0.55],
      [0.52, 0.95],
      [0.5, 1.3],
      [0.42, 1.62],
    ],
  });
  batch.addLathe(red, {
    profile: [
      [0.44, 1.6],
      [0.33, 1.88],
      [0.17, 2.14],
      [0, 2.3],
    ],
  });
  batch.addGroup({ position: [0, 1.12, 0.48] }, () => {
    batch.addTorus(yellow, { radius: 0.24, tubeRadius: 0.06 });
    batch.addSphere(['#1F6FE0', glass[1]], {
      radius: 0.22,
      scale: [1, 1, 0.5],
    });
  });
  [0, Math.PI].forEach(yaw =>
    batch.addPrism(red, {
      outline: FIN_OUTLINE,
      depth: 0.12,
      rotation: [0, yaw, 0],
    }),
  );
  batch.addSphere(red, {
    radius: 0.16,
    scale: [0.45, 2.2, 1.2],
    position: [0, 0.36, 0.42],
  });
}

export function addRocketFlame(batch) {
  const profile = [
    [0, -0.9],
    [0.2, -0.5],
    [0.27, -0.22],
    [0.18, 0],
  ];
  batch.addLathe([red, orange], { profile });
  batch.addLathe([yellow, '#FFF6C2'], {
    profile,
    scale: 0.65,
    position: [0, -0.02, 0.14],
  });
}

export function addRocket(assembler) {
  const getHoverHeight = seconds => Math.sin(seconds * 1.2) * 0.12;
  assembler.addMovingPart({
    addShapes: addRocketBody,
    animate(rocket, seconds) {
      rocket.position.y = getHoverHeight(seconds);
    },
  });
  assembler.addMovingPart({
    isLit: false,
    addShapes: addRocketFlame,
    animate(flame, seconds) {
      flame.position.y = getHoverHeight(seconds);
      flame.scale.y = 1 + Math.sin(seconds * 9) * 0.14;
    },
  });
}

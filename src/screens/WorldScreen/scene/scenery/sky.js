import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const { darkWood, orange, pink, teal, white, wood, yellow } = sceneColors;
const BALLOON_COLORS = [
  orange,
  white,
  teal,
  white,
  pink,
  white,
  yellow,
  white,
  teal,
  white,
];
const BALLOON_PROFILE = [
  [0.2, 0],
  [0.5, 0.38],
  [0.7, 0.75],
  [0.72, 1.05],
  [0.58, 1.36],
  [0.32, 1.55],
  [0, 1.62],
];

/** [x, y, z, scale]; the outer ones show on wide screens only. */
const CLOUDS = [
  [-6.6, 4.4, -11, 1],
  [7.2, 2.4, -10.5, 0.9],
  [1.4, 5.3, -12, 0.62],
  [-11.5, 4, -6, 1.2],
  [12, 6.4, -9, 1.3],
];

/** Adds a flat-bottomed cloud about 3 units wide. */
export function addCloud(batch) {
  [
    [-1.05, 0.5, 0.1],
    [-0.3, 0.85, 0],
    [0.55, 0.65, 0.15],
    [1.15, 0.42, 0.1],
  ].forEach(([x, radius, z]) =>
    batch.addSphere(['#DDF1FF', white], {
      radius,
      position: [x, radius * 0.7, z],
    }),
  );
}

function addBalloon(batch) {
  const arc = (2 * Math.PI) / BALLOON_COLORS.length;
  BALLOON_COLORS.forEach((color, panel) =>
    batch.addLathe(color, {
      profile: BALLOON_PROFILE,
      startAngle: panel * arc,
      arc,
    }),
  );
  [-0.14, 0.14].forEach(x =>
    batch.addCylinder(darkWood, {
      radius: 0.018,
      height: 0.45,
      position: [x, -0.42, 0],
    }),
  );
  batch.addBox(wood, { size: [0.38, 0.28, 0.34], position: [0, -0.52, 0] });
}

function addGull(batch) {
  [-1, 1].forEach(side =>
    batch.addTorus(white, {
      radius: 0.24,
      tubeRadius: 0.04,
      arc: 1.9,
      position: [side * 0.19, -0.14, 0],
      rotation: [0, 0, 0.62],
    }),
  );
}

export function addSky(assembler) {
  [
    [-5.7, 3.6, -8],
    [-6.9, 4.5, -7.6],
  ].forEach((position, index) =>
    assembler.addMovingPart({
      position,
      isLit: false,
      addShapes: addGull,
      animate(gull, seconds) {
        const phase = seconds * 0.5 + index;
        gull.position.set(Math.sin(phase) * 0.4, Math.cos(phase) * 0.2, 0);
        gull.scale.y = 1 + Math.sin(seconds * 5 + index * 2) * 0.45;
      },
    }),
  );
  CLOUDS.forEach(([x, y, z, scale], index) =>
    assembler.addMovingPart({
      position: [x, y, z],
      isLit: false,
      addShapes: batch =>
        batch.addGroup({ scale, rotation: [-0.6, 0, 0] }, () =>
          addCloud(batch),
        ),
      animate(cloud, seconds) {
        cloud.position.x = Math.sin(seconds * 0.13 + index * 2) * 0.6;
      },
    }),
  );
  assembler.addMovingPart({
    position: [5.4, 5.1, -9.5],
    addShapes: addBalloon,
    animate(balloon, seconds) {
      balloon.position.y = Math.sin(seconds * 0.6) * 0.22;
      balloon.rotation.y = seconds * 0.15;
    },
  });
}

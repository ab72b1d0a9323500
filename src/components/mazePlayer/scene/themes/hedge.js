import { MAZE_THEMES } from '../../../../config/mazeThemes';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import { addClouds, addGround, addPerSide, WALL_HEIGHT } from './themeShapes';

const { wallSide, wallTop, wallDetail } = MAZE_THEMES.hedge;
const { darkWood, pink, white, yellow } = sceneColors;
const LEAF_OUTLINE = [
  [0, 1],
  [-0.55, 0],
  [0, -1],
  [0.55, 0],
];
/** [x, y, roll] on a side face. */
const SIDE_LEAVES = [
  [-0.27, 0.36, 0.6],
  [-0.17, 0.37, -0.7],
  [0.24, 0.2, -0.5],
];
const CROWN_COLORS = [
  ['#17915A', '#52D27A'],
  ['#E8629F', '#FFB3D6'],
  ['#2FA84F', '#A4E673'],
];

function addWall(batch) {
  batch.addBox(['#13705F', wallSide], {
    size: [1, WALL_HEIGHT - 0.1, 1],
    radius: 0.03,
    position: [0, WALL_HEIGHT / 2 - 0.08, 0],
  });
  batch.addBox(['#3FAE58', wallTop], {
    size: [1, 0.24, 1],
    radius: 0.09,
    position: [0, WALL_HEIGHT - 0.12, 0],
  });
  addPerSide(batch, () =>
    SIDE_LEAVES.forEach(([x, y, roll]) =>
      batch.addPrism('#45B96A', {
        outline: LEAF_OUTLINE,
        depth: 0.5,
        scale: 0.07,
        position: [x, y - 0.08, 0.505],
        rotation: [0, 0, roll],
      }),
    ),
  );
  [0.7, -0.6].forEach(yaw =>
    batch.addPrism(wallDetail, {
      outline: LEAF_OUTLINE,
      depth: 0.5,
      scale: 0.1,
      position: [0.16 - yaw * 0.1, WALL_HEIGHT, 0.17],
      rotation: [Math.PI / 2, yaw, 0],
    }),
  );
}

function addFlower(batch, color, position) {
  batch.addGroup({ position }, () => {
    batch.addSphere(color, { radius: 0.15, scale: [1, 0.45, 1] });
    batch.addSphere(yellow, { radius: 0.06, position: [0, 0.06, 0] });
  });
}

function addProp(batch, index) {
  if (index % 3 === 1) {
    addFlower(batch, white, [-0.3, 0, 0.2]);
    addFlower(batch, pink, [0.25, 0, -0.1]);
    return;
  }
  const crownColor = CROWN_COLORS[Math.floor(index / 2) % CROWN_COLORS.length];
  batch.addCylinder(darkWood, { radius: 0.13, height: 0.8 });
  batch.addSphere(crownColor, { radius: 0.62, position: [0, 1.2, 0] });
  batch.addSphere(crownColor, { radius: 0.36, position: [0.42, 0.9, 0.25] });
}

function addCorner(batch) {
  batch.addSphere([wallSide, wallDetail], {
    radius: 0.4,
    position: [0, WALL_HEIGHT + 0.3, 0],
  });
}

function addBackdrop(batch, radius) {
  addGround(batch, '#A9E27C');
  addClouds(batch, radius);
}

export const hedgeTheme = {
  skyColors: ['#58B9F2', '#E4F6FF', '#A9E27C'],
  statusBarStyle: 'dark-content',
  addWall,
  addCorner,
  addProp,
  addBackdrop,
};

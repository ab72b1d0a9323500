import { MAZE_THEMES } from '../../../../config/mazeThemes';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import {
  addClouds,
  addGround,
  addPanel,
  addPerSide,
  WALL_HEIGHT,
} from './themeShapes';

const { wallSide, wallTop, wallDetail } = MAZE_THEMES.hedge;
const { darkWood, pink, white, yellow } = sceneColors;
const LEAF_COLORS = ['#4CC26E', '#6FD466', '#35AD6C'];
/** [x, y] of each pair of leaves on a side face. */
const SPRIG_POSITIONS = [
  [-0.3, 0.3],
  [0, 0.22],
  [0.3, 0.31],
  [-0.22, 0.09],
  [0.27, 0.11],
];
const CROWN_COLORS = [
  ['#17915A', '#52D27A'],
  ['#E8629F', '#FFB3D6'],
  ['#2FA84F', '#A4E673'],
];

/** Two leaves that face +Z. Each is a square, turned and stretched into a rhombus. */
function addSprig(batch, color, transform) {
  batch.addGroup(transform, () =>
    [-1, 1].forEach(side =>
      batch.addGroup(
        {
          position: [side * 0.05, 0, 0],
          rotation: [0, 0, side * 0.45],
          scale: [1, 0.5, 1],
        },
        () =>
          addPanel(batch, color, {
            size: [0.08, 0.08],
            rotation: [0, 0, Math.PI / 4],
          }),
      ),
    ),
  );
}

function addWall(batch) {
  batch.addBox(['#157A62', '#2BA877'], {
    size: [1, WALL_HEIGHT - 0.1, 1],
    radius: 0.03,
    position: [0, WALL_HEIGHT / 2 - 0.08, 0],
  });
  batch.addBox(['#3FAE58', wallTop], {
    size: [1, 0.24, 1],
    radius: 0.09,
    position: [0, WALL_HEIGHT - 0.12, 0],
  });
  addPerSide(batch, side => {
    SPRIG_POSITIONS.forEach(([x, y], index) =>
      addSprig(batch, LEAF_COLORS[(index + side) % LEAF_COLORS.length], {
        position: [x, y, 0.52],
      }),
    );
    batch.addGroup(
      { position: [side * 0.06 - 0.08, 0.32, 0.53], scale: [1, 0.55, 1] },
      () => {
        [0, Math.PI / 4].forEach(roll =>
          addPanel(batch, side % 2 === 0 ? pink : white, {
            size: [0.09, 0.09],
            rotation: [0, 0, roll],
          }),
        );
        addPanel(batch, yellow, {
          size: [0.04, 0.04],
          position: [0, 0, 0.015],
        });
      },
    );
  });
  addSprig(batch, wallDetail, {
    position: [0.14, WALL_HEIGHT + 0.02, 0.17],
    rotation: [-Math.PI / 2, 0.4, 0],
    scale: 1.9,
  });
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
  addGround(batch, '#C6EE9B');
  addClouds(batch, radius);
}

export const hedgeTheme = {
  skyColors: ['#58B9F2', '#E4F6FF', '#C6EE9B'],
  statusBarStyle: 'dark-content',
  addWall,
  addCorner,
  addProp,
  addBackdrop,
};

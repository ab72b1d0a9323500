import { MAZE_THEMES } from '../../../../config/mazeThemes';
import { PENNANT_OUTLINE } from '../../../../modeling/shapes/outlines';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import {
  addClouds,
  addGround,
  addPanel,
  addPerSide,
  WALL_HEIGHT,
} from './themeShapes';

const { wallSide, wallTop, wallDetail } = MAZE_THEMES.castle;
const { darkWood, green, pink, rock, white, yellow } = sceneColors;
/** [x, y, width, colour] on a side face. */
const BRICKS = [
  [-0.235, 0.08, 0.43, '#7D77BF'],
  [0.235, 0.08, 0.43, '#8882C8'],
  [-0.36, 0.22, 0.18, '#938ED0'],
  [0, 0.22, 0.46, '#7D77BF'],
  [0.36, 0.22, 0.18, '#8882C8'],
  [-0.235, 0.36, 0.43, '#938ED0'],
  [0.235, 0.36, 0.43, '#8882C8'],
];

function addWall(batch) {
  batch.addBox(['#4D478F', wallSide], {
    size: [1, WALL_HEIGHT - 0.1, 1],
    radius: 0.02,
    position: [0, WALL_HEIGHT / 2 - 0.08, 0],
  });
  batch.addBox(['#8F8ACB', wallTop], {
    size: [1, 0.13, 1],
    radius: 0.03,
    position: [0, WALL_HEIGHT - 0.1, 0],
  });
  addPerSide(batch, () => {
    BRICKS.forEach(([x, y, width, color]) =>
      addPanel(batch, color, {
        size: [width, 0.115],
        position: [x, y, 0.52],
      }),
    );
    batch.addBox([wallTop, wallDetail], {
      size: [0.24, 0.16, 0.24],
      radius: 0.025,
      position: [0.28, WALL_HEIGHT, 0.28],
    });
  });
}

function addCorner(batch) {
  batch.addCylinder([wallTop, white], { radius: 0.62, height: 1.3 });
  batch.addCylinder(['#D9468F', pink], {
    radius: 0.78,
    height: 1.1,
    taper: 0,
    position: [0, 1.3, 0],
  });
  batch.addCylinder(darkWood, {
    radius: 0.03,
    height: 0.6,
    position: [0, 2.3, 0],
  });
  batch.addPrism(yellow, {
    outline: PENNANT_OUTLINE,
    depth: 0.1,
    scale: [0.32, 0.55, 0.4],
    position: [0, 2.72, 0],
    rotation: [0, 0, Math.PI / 2],
  });
}

function addProp(batch, index) {
  if (index % 3 === 0) {
    batch.addSphere(rock, { radius: 0.4, scale: [1.2, 0.7, 1] });
    batch.addSphere(rock, { radius: 0.22, position: [0.5, 0, 0.25] });
  } else {
    batch.addDisc(green, { radius: 0.4, height: 0.08 });
    batch.addSphere([pink, white], { radius: 0.14, position: [0.1, 0.16, 0] });
  }
}

function addBackdrop(batch, radius) {
  addGround(batch, '#7FD4F5');
  addClouds(batch, radius);
}

export const castleTheme = {
  skyColors: ['#A79FF0', '#FFE3EF', '#7FD4F5'],
  statusBarStyle: 'dark-content',
  addWall,
  addCorner,
  addProp,
  addBackdrop,
};

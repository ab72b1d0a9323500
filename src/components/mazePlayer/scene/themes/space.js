import { MAZE_THEMES } from '../../../../config/mazeThemes';
import { SPARKLE_OUTLINE } from '../../../../modeling/shapes/outlines';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import { addPanel, addPerSide, getNoise, WALL_HEIGHT } from './themeShapes';

const { sky, wallSide, wallTop, wallDetail } = MAZE_THEMES.space;
const { cream, navy, pink, red, rock, silver, white, yellow } = sceneColors;
const PLANET_COLORS = [
  ['#E8622B', '#FFC56B'],
  ['#7A4BD1', '#FF9AD0'],
  ['#1C9E9A', '#9BF0D2'],
];
const STAR_COUNT = 420;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function addWall(batch) {
  batch.addBox(['#1D3F9E', wallSide], {
    size: [1, WALL_HEIGHT, 1],
    radius: 0.06,
    position: [0, WALL_HEIGHT / 2 - 0.05, 0],
  });
  batch.addBox(wallTop, {
    size: [0.88, 0.12, 0.88],
    radius: 0.05,
    position: [0, WALL_HEIGHT - 0.06, 0],
  });
  addPanel(batch, wallDetail, {
    size: [0.2, 0.06],
    position: [0.2, WALL_HEIGHT + 0.02, 0.27],
    rotation: [-Math.PI / 2, 0, 0],
  });
  addPerSide(batch, () => {
    addPanel(batch, wallDetail, {
      size: [0.8, 0.03],
      position: [0, 0.44, 0.52],
    });
    addPanel(batch, navy, {
      size: [0.46, 0.18],
      position: [-0.12, 0.25, 0.52],
    });
    [0.04, 0.09, 0.06, 0.12].forEach((height, index) =>
      addPanel(batch, '#7DF5C8', {
        size: [0.06, height],
        position: [index * 0.1 - 0.27, 0.19 + height / 2, 0.535],
      }),
    );
    [pink, yellow].forEach((color, index) =>
      addPanel(batch, color, {
        size: [0.1, 0.05],
        position: [0.26, 0.3 - index * 0.1, 0.52],
      }),
    );
  });
}

function addCorner(batch) {
  batch.addGroup({ position: [0, WALL_HEIGHT, 0] }, () => {
    batch.addSphere([silver, white], { radius: 0.38, isHemisphere: true });
    batch.addCylinder(silver, { radius: 0.04, height: 0.9 });
    batch.addSphere(red, { radius: 0.12, position: [0, 0.95, 0] });
  });
}

function addPlanet(batch, index, transform) {
  batch.addGroup(transform, () => {
    batch.addSphere(PLANET_COLORS[index % PLANET_COLORS.length], { radius: 1 });
    batch.addTorus(cream, {
      radius: 1.5,
      tubeRadius: 0.09,
      rotation: [1.2, 0.5, 0.3],
    });
  });
}

function addProp(batch, index) {
  if (index % 5 === 0) {
    addPlanet(batch, index, { scale: 0.5 });
  } else if (index % 5 === 2) {
    batch.addSphere(rock, { radius: 0.24, scale: [1.3, 0.9, 1] });
  } else {
    batch.addPrism(yellow, {
      outline: SPARKLE_OUTLINE,
      depth: 0.2,
      scale: 0.2,
      rotation: [-1, 0, 0],
    });
  }
}

/** Stars lie on a Fibonacci sphere, so that they show above the walls and below the platform. */
function addBackdrop(batch, radius) {
  for (let index = 0; index < STAR_COUNT; index += 1) {
    const pitch = Math.asin((2 * (index + 0.5)) / STAR_COUNT - 1);
    const yaw = index * GOLDEN_ANGLE + getNoise(index) * 0.2;
    batch.addGroup({ rotation: [pitch, yaw, index] }, () =>
      addPanel(batch, index % 4 === 0 ? yellow : white, {
        size: Array(2).fill(radius * (0.004 + getNoise(index + 1) * 0.007)),
        position: [0, 0, -radius],
      }),
    );
  }
  [0.2, 1.7, 3.3, 4.8].forEach((yaw, index) =>
    batch.addGroup({ rotation: [0.55, yaw, 0] }, () =>
      addPlanet(batch, index, {
        position: [0, 0, -radius * 0.95],
        scale: radius * 0.08,
      }),
    ),
  );
}

export const spaceTheme = {
  skyColors: [sky, '#3A2A80', sky],
  statusBarStyle: 'light-content',
  addWall,
  addCorner,
  addProp,
  addBackdrop,
};

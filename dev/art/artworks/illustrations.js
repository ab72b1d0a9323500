import { buildHero } from '../../../src/components/viewport/hero/buildHero';
import { DEFAULT_HEROES } from '../../../src/components/viewport/hero/defaultHeroes';
import {
  applyHeroPose,
  STANDING_POSE,
  WAVING_POSE,
} from '../../../src/components/viewport/hero/poseHero';
import { createShadedGradient } from '../../../src/components/viewport/shapes/mixColors';
import { SPARKLE_OUTLINE } from '../../../src/components/viewport/shapes/outlines';
import { toyColors } from '../../../src/components/viewport/shapes/toyColors';
import {
  buildHubScene,
  buildIsland,
} from '../../../src/screens/WorldScreen/scene/buildHubScene';
import { SceneAssembler } from '../../../src/screens/WorldScreen/scene/SceneAssembler';
import { addPalm } from '../../../src/screens/WorldScreen/scene/scenery/plants';
import { addCloud } from '../../../src/screens/WorldScreen/scene/scenery/sky';
import {
  addBeach,
  BEACH_Y,
} from '../../../src/screens/WorldScreen/scene/terrain';
import { frameObject, STILL_DETAIL } from '../frameObject';

const {
  blue,
  lime,
  navy,
  orange,
  pink,
  red,
  sky,
  teal,
  violet,
  white,
  yellow,
} = toyColors;
const DIRECTORY = 'src/assets/illustrations';
const BLOCK_SIZE = 0.7;
const SHADOW = { color: navy, opacity: 0.18 };

function addBlock(batch, color, position, rotation) {
  batch.addBox(createShadedGradient(color), {
    size: [BLOCK_SIZE, BLOCK_SIZE, BLOCK_SIZE],
    radius: 0.08,
    position,
    rotation,
  });
}

/** Adds `cells`, each [colour, column, level, row], on the lattice of `addBuildPlate`. */
function addBlocks(batch, cells) {
  cells.forEach(([color, column, level, row]) =>
    addBlock(batch, color, [
      column * BLOCK_SIZE,
      (level + 0.5) * BLOCK_SIZE,
      row * BLOCK_SIZE,
    ]),
  );
}

/** Adds a tiled plate with its top at y = 0, `extent` tiles to each side of the centre tile. */
function addBuildPlate(batch, extent) {
  const width = (2 * extent + 1) * BLOCK_SIZE + 0.2;
  batch.addBox(['#3E9BE8', sky], {
    size: [width, 0.3, width],
    radius: 0.12,
    position: [0, -0.19, 0],
  });
  for (let column = -extent; column <= extent; column++) {
    for (let row = -extent; row <= extent; row++) {
      batch.addBox((column + row) % 2 === 0 ? white : '#DAEDFF', {
        size: [BLOCK_SIZE - 0.03, 0.12, BLOCK_SIZE - 0.03],
        position: [column * BLOCK_SIZE, -0.06, row * BLOCK_SIZE],
      });
    }
  }
}

function addSparkles(batch, sparkles) {
  sparkles.forEach(([x, y, z, scale]) =>
    batch.addPrism(yellow, {
      outline: SPARKLE_OUTLINE,
      depth: 0.2,
      scale,
      position: [x, y, z],
    }),
  );
}

function addHero(assembler, heroIndex, { position, yaw, pose, expression }) {
  const hero = buildHero(DEFAULT_HEROES[heroIndex], {
    detail: STILL_DETAIL,
    expression,
  });
  applyHeroPose(hero, pose);
  hero.root.rotation.y = yaw;
  hero.head.rotation.x = -0.14;
  assembler.addObject(hero.root, { position });
  assembler.addDecal({ position, radius: 0.8, ...SHADOW });
}

function addEmptyWorkshop(assembler) {
  const { batch } = assembler;
  batch.addGroup({ rotation: [0, 0.6, 0] }, () => {
    addBuildPlate(batch, 2);
    addBlocks(batch, [
      [teal, 1, 0, 1],
      [violet, 1, 0, 2],
      [pink, 2, 0, 1],
      [yellow, 1, 1, 1],
    ]);
  });
  assembler.addDecal({ position: [1.3, 0, 0.2], radius: 1, ...SHADOW });
  addHero(assembler, 0, {
    position: [-0.6, 0, 0.3],
    yaw: 0.2,
    pose: WAVING_POSE,
  });
  addBlock(batch, blue, [1.2, 2.45, 0.2], [0.35, 0.6, 0.25]);
  addSparkles(batch, [
    [1.9, 3, 0.2, 0.26],
    [0.95, 3.3, 0.2, 0.16],
    [2, 2.1, 0.2, 0.14],
  ]);
}

function addToppledTower(assembler) {
  const { batch } = assembler;
  batch.addGroup({ rotation: [0, 0.6, 0] }, () => addBuildPlate(batch, 2));
  assembler.addDecal({ position: [1.1, 0, 0.1], radius: 0.8, ...SHADOW });
  assembler.addDecal({ position: [0.5, 0, 1.4], radius: 0.65, ...SHADOW });
  addBlock(batch, violet, [1, 0.35, 0], [0, 0.5, 0]);
  addBlock(batch, orange, [1.12, 1.1, 0], [0, 0.3, -0.16]);
  addBlock(batch, sky, [1.42, 1.85, 0], [0.1, 0.5, -0.45]);
  addBlock(batch, red, [2.1, 2.5, 0], [0.4, 0.3, -0.9]);
  addBlock(batch, pink, [0.45, 0.35, 1.4], [0, 1, 0]);
  addHero(assembler, 1, {
    position: [-0.8, 0, 0.3],
    yaw: 0.3,
    expression: 'surprised',
    pose: {
      ...STANDING_POSE,
      leftArmLift: 2.15,
      rightArmLift: 2.15,
      headRoll: 0.12,
    },
  });
}

function addIslet(assembler) {
  const { batch } = assembler;
  const outline = [
    [0, 4.2],
    [3.2, 3],
    [4.4, 0],
    [3.2, -3],
    [0, -4],
    [-3.2, -3],
    [-4.4, 0],
    [-3.1, 3.1],
  ];
  batch.addGroup({ scale: 0.38 }, () => addBeach(assembler, outline));
  batch.addGroup({ position: [0, BEACH_Y * 0.38, 0] }, () => {
    batch.addGroup({ position: [0.75, 0, -0.6], scale: [1, 1.3, 1] }, () =>
      addPalm(assembler),
    );
    addHero(assembler, 2, {
      position: [-0.5, 0, 0.3],
      yaw: 0.15,
      pose: WAVING_POSE,
    });
    addBlock(batch, teal, [0.85, 0.35, 0.6], [0, 0.6, 0]);
  });
  batch.addGroup({ position: [-1.55, 3.05, -0.8], scale: 0.45 }, () =>
    addCloud(batch),
  );
}

function addBlockStack({ batch }) {
  addBuildPlate(batch, 1);
  addBlocks(batch, [
    [blue, -1, 0, -1],
    [violet, -1, 1, -1],
    [pink, -1, 2, -1],
    [teal, 0, 0, -1],
    [yellow, 0, 1, -1],
    [lime, 1, 0, -1],
    [red, -1, 0, 0],
    [sky, -1, 1, 0],
    [orange, 0, 0, 0],
    [yellow, -1, 0, 1],
  ]);
  addBlock(batch, orange, [0.75, 2.15, -0.5], [0.3, 0.2, -0.3]);
  addSparkles(batch, [
    [1.45, 2.7, -0.6, 0.22],
    [1.5, 1.55, -0.6, 0.14],
  ]);
}

function defineIllustration(name, addContents, direction) {
  return {
    name,
    directory: DIRECTORY,
    width: 600,
    height: 600,
    build(size) {
      const assembler = new SceneAssembler({ detail: STILL_DETAIL });
      addContents(assembler);
      return frameObject(assembler.createScene().root, size, { direction });
    },
  };
}

function buildWelcomeIsland(size) {
  const island = buildIsland({ detail: STILL_DETAIL, hasSurroundings: false });
  const { root } = buildHubScene(island, DEFAULT_HEROES[0], {
    detail: STILL_DETAIL,
  });
  return frameObject(root, size, { direction: [-0.16, 0.52, 1], fill: 0.99 });
}

export const ILLUSTRATION_ARTWORKS = [
  {
    name: 'welcome-island',
    directory: DIRECTORY,
    width: 1100,
    height: 1100,
    build: buildWelcomeIsland,
  },
  defineIllustration('empty-workshop', addEmptyWorkshop, [0, 0.36, 1]),
  defineIllustration('error-state', addToppledTower, [0, 0.36, 1]),
  defineIllustration('offline-state', addIslet, [0, 0.36, 1]),
  defineIllustration('module-blocker', addBlockStack, [0.7, 0.62, 1]),
];

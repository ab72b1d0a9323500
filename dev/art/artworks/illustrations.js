import { DEFAULT_HEROES } from '../../../src/components/viewport/hero/defaultHeroes';
import {
  STANDING_POSE,
  WAVING_POSE,
} from '../../../src/components/viewport/hero/poseHero';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import {
  buildHubScene,
  buildIsland,
} from '../../../src/screens/WorldScreen/scene/buildHubScene';
import { addPalm } from '../../../src/screens/WorldScreen/scene/scenery/plants';
import { addCloud } from '../../../src/screens/WorldScreen/scene/scenery/sky';
import {
  addBeach,
  BEACH_Y,
} from '../../../src/screens/WorldScreen/scene/terrain';
import { defineSceneArtwork } from '../defineSceneArtwork';
import { frameObject, STILL_DETAIL } from '../frameObject';
import {
  addBlock,
  addBlocks,
  addBuildPlate,
  addHero,
  addSparkles,
  SHADOW,
} from '../props/stage';

const { blue, lime, orange, pink, red, sky, teal, violet, yellow } =
  sceneColors;
const DIRECTORY = 'src/assets/illustrations';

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
  return defineSceneArtwork({
    name,
    directory: DIRECTORY,
    size: 600,
    direction,
    addContents,
  });
}

function addPrimitives(assembler) {
  const { batch } = assembler;
  assembler.addDecal({ position: [0, 0, 0.1], radius: 2, ...SHADOW });
  batch.addBox(violet, {
    position: [-0.6, 0.65, -0.3],
    size: [1.3, 1.3, 1.3],
    radius: 0.08,
    rotation: [0, 0.5, 0],
  });
  batch.addSphere(yellow, { position: [-0.6, 1.88, -0.3], radius: 0.6 });
  batch.addCylinder(teal, {
    position: [0.9, 0, -0.3],
    radius: 0.55,
    height: 0.9,
  });
  batch.addCylinder(orange, {
    position: [0.9, 0.9, -0.3],
    radius: 0.68,
    height: 1.2,
    taper: 0,
  });
  batch.addTorus(pink, {
    position: [0.25, 0.66, 0.85],
    radius: 0.48,
    tubeRadius: 0.2,
    rotation: [-0.3, 0, 0],
  });
}

function addWavingHero(assembler) {
  addHero(assembler, 3, { position: [0, 0, 0], yaw: 0.15, pose: WAVING_POSE });
  addSparkles(assembler.batch, [
    [-1.25, 2.6, 0.2, 0.26],
    [-1.2, 1.3, 0.2, 0.16],
  ]);
}

function buildWelcomeIsland(size) {
  const island = buildIsland({ detail: STILL_DETAIL, hasSurroundings: false });
  const { root } = buildHubScene([island], DEFAULT_HEROES[0], {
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
  defineIllustration('module-shaper', addPrimitives, [0, 0.4, 1]),
  defineIllustration('module-character', addWavingHero, [0, 0.2, 1]),
];

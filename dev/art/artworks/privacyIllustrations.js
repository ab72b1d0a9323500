import {
  STANDING_POSE,
  WAVING_POSE,
} from '../../../src/components/viewport/hero/poseHero';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { defineSceneArtwork } from '../defineSceneArtwork';
import { addHeart, addStar } from '../props/reliefs';
import { addBlock, addBuildPlate, addHero, addSparkles } from '../props/stage';

const { blue, cream, gold, green, orange, red, teal, violet, wood, yellow } =
  sceneColors;

function addFloor(batch) {
  batch.addGroup({ rotation: [0, 0.6, 0] }, () => addBuildPlate(batch, 2));
}

function addOpenBox(batch) {
  batch.addBox(wood, {
    size: [2.2, 1.5, 1.8],
    radius: 0.1,
    position: [0, 0.75, 0],
  });
  batch.addBox(sceneColors.darkWood, {
    size: [1.95, 0.08, 1.55],
    position: [0, 1.5, 0],
  });
  batch.addBox(cream, { size: [1, 0.6, 0.06], position: [0, 0.75, 0.92] });
  addStar(batch, { position: [0, 0.75, 0.98], scale: 0.22 });
  for (const side of [-1, 1]) {
    batch.addBox('#EBB57C', {
      size: [0.8, 0.08, 1.8],
      position: [side * 1.42, 1.66, 0],
      rotation: [0, 0, side * 0.5],
    });
  }
  batch.addGroup({ position: [0, 1.5, 0], scale: 0.72 }, () => {
    addBlock(batch, red, [-0.75, 0.1, 0.3], [0.2, 0.3, 0.2]);
    addBlock(batch, blue, [0.7, 0.15, 0.2], [0.1, -0.3, -0.25]);
    addBlock(batch, yellow, [0, 0.75, -0.4], [0.3, 0.5, 0.1]);
    addBlock(batch, green, [0.5, 2.1, 0], [0.4, 0.4, -0.4]);
  });
}

function addPackedData(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  batch.addGroup(
    { position: [1.15, 0, 0.4], rotation: [0, -0.2, 0], scale: 0.8 },
    () => addOpenBox(batch),
  );
  addHero(assembler, 3, {
    position: [-1.25, 0, 0.6],
    yaw: 0.3,
    pose: { ...STANDING_POSE, rightArmLift: 2.3, headRoll: 0.08 },
  });
  addSparkles(batch, [
    [2.2, 2.9, 0, 0.26],
    [0.5, 3.1, 0, 0.17],
  ]);
}

function addSuitcase(batch) {
  batch.addBox([teal, '#5FE0CC'], {
    size: [1.8, 1.35, 0.7],
    radius: 0.2,
    position: [0, 0.68, 0],
  });
  for (const side of [-1, 1]) {
    batch.addBox(violet, {
      size: [0.2, 1.41, 0.76],
      radius: 0.08,
      position: [side * 0.55, 0.69, 0],
    });
    batch.addBox(gold, {
      size: [0.28, 0.2, 0.08],
      position: [side * 0.55, 0.95, 0.4],
    });
    batch.addCylinder(orange, {
      radius: 0.08,
      height: 0.3,
      position: [side * 0.26, 1.33, 0],
    });
  }
  batch.addBox(orange, {
    size: [0.76, 0.18, 0.2],
    radius: 0.08,
    position: [0, 1.66, 0],
  });
  addStar(batch, { position: [0, 0.62, 0.38], scale: 0.26 });
}

function addFarewell(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  addHero(assembler, 1, {
    position: [-0.8, 0, 0.3],
    yaw: 0.2,
    pose: WAVING_POSE,
  });
  batch.addGroup({ position: [1.35, 0, 0.5], rotation: [0, -0.4, 0] }, () =>
    addSuitcase(batch),
  );
  addHeart(batch, {
    position: [1.4, 3.1, 0],
    rotation: [-0.2, 0, -0.2],
    scale: 0.42,
  });
}

export const PRIVACY_ILLUSTRATION_ARTWORKS = [
  ['packed-data', addPackedData],
  ['farewell', addFarewell],
].map(([name, addContents]) =>
  defineSceneArtwork({
    name,
    directory: 'src/assets/privacy',
    size: 600,
    direction: [0, 0.36, 1],
    addContents,
  }),
);

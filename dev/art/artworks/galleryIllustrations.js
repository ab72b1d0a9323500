import {
  STANDING_POSE,
  WAVING_POSE,
} from '../../../src/components/viewport/hero/poseHero';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addRocketBody } from '../../../src/screens/WorldScreen/scene/decorations/rocket';
import { defineSceneArtwork } from '../defineSceneArtwork';
import {
  addBell,
  addBlockOutline,
  addMagnifier,
  addPedestal,
  addPictureFrame,
  addQuestionMark,
  addShield,
  addSleepLetter,
} from '../props/galleryProps';
import { addHeart, addStar, addTick } from '../props/reliefs';
import {
  addBlock,
  addBuildPlate,
  addHero,
  addSparkles,
  SHADOW,
} from '../props/stage';

const { blue, green, orange, pink, teal, violet, white, yellow } = sceneColors;
const CHEERING_POSE = { ...WAVING_POSE, rightArmLift: 2.1 };

function addFloor(batch) {
  batch.addGroup({ rotation: [0, 0.6, 0] }, () => addBuildPlate(batch, 2));
}

function addShadow(assembler, [x, , z], radius) {
  assembler.addDecal({ position: [x, 0, z], radius, ...SHADOW });
}

function addEmptyGallery(assembler) {
  const { batch } = assembler;
  const position = [1.05, 0, -0.1];
  addFloor(batch);
  addShadow(assembler, position, 1);
  batch.addGroup({ position, rotation: [0, -0.25, 0] }, () =>
    addPictureFrame(batch),
  );
  addHero(assembler, 3, {
    position: [-1.05, 0, 0.5],
    yaw: 0.3,
    pose: WAVING_POSE,
  });
  addSparkles(batch, [
    [2.25, 3.5, 0, 0.26],
    [0, 3.6, 0, 0.16],
  ]);
}

function addNoResults(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  addHero(assembler, 1, {
    position: [-0.75, 0, 0.3],
    yaw: 0.2,
    pose: { ...STANDING_POSE, leftArmLift: 1.6, armReach: 0.2, headRoll: -0.1 },
  });
  batch.addGroup(
    { position: [1.2, 2.35, 0.55], rotation: [-0.15, 0, -0.65] },
    () => addMagnifier(batch),
  );
  addQuestionMark(batch, violet, {
    position: [1.2, 2.35, 0.65],
    rotation: [-0.15, 0, 0],
    scale: 0.45,
  });
  addShadow(assembler, [1.2, 0, 0.6], 0.65);
  addBlock(batch, teal, [1.2, 0.35, 0.6], [0, 0.9, 0]);
}

function addEmptyNotifications(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  addShadow(assembler, [0.9, 0, 0], 1.35);
  batch.addGroup({ position: [0.9, 0, 0], scale: 1.15 }, () => addBell(batch));
  addHero(assembler, 4, {
    position: [-1.25, 0, 0.5],
    yaw: 0.35,
    pose: { ...STANDING_POSE, headRoll: -0.1 },
  });
  addSleepLetter(batch, { position: [1.7, 2.75, 0], scale: 0.17 });
  addSleepLetter(batch, { position: [2.15, 3.3, 0], scale: 0.26 });
}

function addAllClear(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  addShadow(assembler, [1.1, 0, 0], 0.9);
  batch.addGroup(
    { position: [1.15, 1.6, 0.1], rotation: [-0.15, -0.2, 0], scale: 1.1 },
    () => {
      addShield(batch, ['#17915A', '#52D27A']);
      addTick(batch, white, { scale: 0.6, position: [0, 0, 0.15] });
    },
  );
  addHero(assembler, 5, {
    position: [-1.15, 0, 0.4],
    yaw: 0.3,
    pose: CHEERING_POSE,
  });
  addSparkles(batch, [
    [2.2, 3.2, 0, 0.28],
    [1.4, 3.45, 0, 0.17],
  ]);
}

function addCommunityRules(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  addHero(assembler, 0, {
    position: [-1.1, 0, 0.3],
    yaw: 0.3,
    pose: WAVING_POSE,
  });
  addHero(assembler, 2, {
    position: [1.1, 0, 0.2],
    yaw: -0.3,
    pose: {
      ...STANDING_POSE,
      rightArmLift: WAVING_POSE.leftArmLift,
      headRoll: 0.08,
    },
  });
  batch.addGroup(
    { position: [0, 3.85, 0], rotation: [-0.25, 0, 0], scale: 0.68 },
    () => {
      addShield(batch, [blue, '#6CCBFF']);
      addHeart(batch, { scale: 0.55, position: [0, 0.02, 0.18] });
    },
  );
  addSparkles(batch, [
    [1.25, 4.1, 0, 0.22],
    [-1.2, 4.2, 0, 0.16],
  ]);
}

function addSharedSuccess(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  addShadow(assembler, [1.1, 0, 0.1], 1);
  batch.addGroup({ position: [1.1, 0, 0.1] }, () => {
    addPedestal(batch);
    batch.addGroup({ position: [0, 0.95, 0], scale: 0.9 }, () =>
      addRocketBody(batch),
    );
  });
  addHero(assembler, 0, {
    position: [-1, 0, 0.4],
    yaw: 0.25,
    pose: CHEERING_POSE,
  });
  addHeart(batch, {
    position: [2.1, 2.9, 0.3],
    rotation: [-0.2, 0, -0.3],
    scale: 0.36,
  });
  addStar(batch, {
    position: [0.25, 3.6, 0.2],
    rotation: [-0.2, 0, 0.2],
    scale: 0.36,
  });
  [
    [pink, -2.1, 3.2],
    [teal, -1.4, 3.8],
    [orange, -0.55, 3.95],
    [violet, 1.1, 4],
    [green, 1.9, 3.7],
    [yellow, 2.3, 1.9],
    [blue, -2.35, 2.4],
  ].forEach(([color, x, y]) =>
    batch.addBox(color, {
      size: [0.24, 0.15, 0.06],
      position: [x, y, 0.2],
      rotation: [0, 0, x * y],
    }),
  );
}

function addContentGone(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  addShadow(assembler, [1.1, 0, 0.1], 1);
  batch.addGroup({ position: [1.1, 0, 0.1], rotation: [0, 0.6, 0] }, () => {
    addPedestal(batch);
    batch.addGroup({ position: [0, 1.55, 0], scale: 0.5 }, () =>
      addBlockOutline(batch),
    );
  });
  addQuestionMark(batch, orange, {
    position: [1.2, 3, 0.1],
    rotation: [-0.2, 0, -0.2],
    scale: 0.5,
  });
  addHero(assembler, 2, {
    position: [-1, 0, 0.4],
    yaw: 0.35,
    expression: 'surprised',
    pose: {
      ...STANDING_POSE,
      leftArmLift: 1.2,
      rightArmLift: 1.2,
      headRoll: 0.14,
    },
  });
}

export const GALLERY_ILLUSTRATION_ARTWORKS = Object.entries({
  'empty-gallery': addEmptyGallery,
  'no-results': addNoResults,
  'empty-notifications': addEmptyNotifications,
  'all-clear': addAllClear,
  'community-rules': addCommunityRules,
  'shared-success': addSharedSuccess,
  'content-gone': addContentGone,
}).map(([name, addContents]) =>
  defineSceneArtwork({
    name,
    directory: 'src/assets/illustrations',
    size: 600,
    direction: [0, 0.36, 1],
    addContents,
  }),
);

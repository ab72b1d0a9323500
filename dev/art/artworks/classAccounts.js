import {
  STANDING_POSE,
  WAVING_POSE,
} from '../../../src/components/viewport/hero/poseHero';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { defineSceneArtwork } from '../defineSceneArtwork';
import { buildPerson, HOLDING_POSE } from '../people';
import { addCodeBoard, addSchool, addSignInCard } from '../props/classProps';
import { addQuestionMark } from '../props/galleryProps';
import { LOGIN_PICTURE_MODELS } from '../props/loginPictureModels';
import { addHeart } from '../props/reliefs';
import { addBuildPlate, addFigure, addHero, addSparkles } from '../props/stage';

function addFloor(batch) {
  batch.addGroup({ rotation: [0, 0.6, 0] }, () => addBuildPlate(batch, 2));
}

function addAdult(assembler, portraitId, placement) {
  const figure = buildPerson(portraitId);
  addFigure(assembler, figure, { ...placement, pose: HOLDING_POSE });
  figure.root.scale.set(1.1, 1.25, 1.1);
}

function addAskGrownUp(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  addAdult(assembler, 'librarian', { position: [0.85, 0, -0.2], yaw: -0.35 });
  batch.addGroup({ position: [-1.15, 0, 0.6], scale: 0.85 }, () =>
    addHero(assembler, 0, {
      position: [0, 0, 0],
      yaw: 0.45,
      pose: { ...STANDING_POSE, rightArmLift: 2.3, headRoll: -0.1 },
    }),
  );
  addQuestionMark(batch, sceneColors.orange, {
    position: [-1.2, 3.35, 0.4],
    rotation: [-0.2, 0, 0.15],
    scale: 0.45,
  });
  addHeart(batch, {
    position: [2.2, 3.5, 0],
    rotation: [-0.2, 0, -0.3],
    scale: 0.3,
  });
}

function addClassmates(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  addAdult(assembler, 'teacher', { position: [0, 0, -1], yaw: 0 });
  [
    [1, -1.4, 0.3, { ...STANDING_POSE, rightArmLift: 2.3 }],
    [0, 1.4, -0.3, WAVING_POSE],
  ].forEach(([heroIndex, x, yaw, pose]) =>
    batch.addGroup({ position: [x, 0, 0.6], scale: 0.8 }, () =>
      addHero(assembler, heroIndex, { position: [0, 0, 0], yaw, pose }),
    ),
  );
  addSparkles(batch, [
    [1.7, 3.5, 0, 0.26],
    [-1.6, 3.3, 0, 0.18],
  ]);
}

function defineLoginPictures(namePrefix, directory) {
  return Object.entries(LOGIN_PICTURE_MODELS).map(([pictureId, addModel]) =>
    defineSceneArtwork({
      name: `${namePrefix}-${pictureId}`,
      directory,
      size: 256,
      direction: [0, 0.18, 1],
      fillIntensity: 0.6,
      addContents: ({ batch }) => addModel(batch),
    }),
  );
}

function addClassCode(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  batch.addGroup({ position: [0.85, 0, -0.3], rotation: [0, -0.15, 0] }, () =>
    addCodeBoard(batch),
  );
  batch.addGroup({ position: [-1.45, 0, 0.6], scale: 0.85 }, () =>
    addHero(assembler, 3, { position: [0, 0, 0], yaw: 0.3, pose: WAVING_POSE }),
  );
  addSparkles(batch, [
    [2.1, 3.6, 0, 0.26],
    [-0.9, 3.4, 0, 0.17],
  ]);
}

function addHeroWithCard(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  batch.addGroup(
    { position: [0.95, 1.9, 0.5], rotation: [-0.25, -0.1, -0.1] },
    () => addSignInCard(batch),
  );
  batch.addGroup({ position: [-1.4, 0, 0.4], scale: 0.9 }, () =>
    addHero(assembler, 4, {
      position: [0, 0, 0],
      yaw: 0.25,
      pose: HOLDING_POSE,
    }),
  );
  addSparkles(batch, [
    [2.1, 3.5, 0, 0.26],
    [0, 3.6, 0, 0.17],
  ]);
}

function addSchoolYard(assembler) {
  const { batch } = assembler;
  addBuildPlate(batch, 3);
  batch.addGroup({ position: [0, 0, -1.2] }, () => addSchool(batch));
  [
    [2, -1.45, 0.3],
    [5, 1.45, -0.3],
  ].forEach(([heroIndex, x, yaw]) =>
    batch.addGroup({ position: [x, 0, 1.5], scale: 0.7 }, () =>
      addHero(assembler, heroIndex, {
        position: [0, 0, 0],
        yaw,
        pose: WAVING_POSE,
      }),
    ),
  );
}

export const CLASS_ACCOUNT_ARTWORKS = [
  ...defineLoginPictures('login', 'src/assets/classAccounts'),
  // The server draws the same pictures on printed sign-in cards.
  ...defineLoginPictures('card', 'server/shapeshore/dashboard/pictures'),
  ...Object.entries({
    'ask-grown-up': addAskGrownUp,
    classmates: addClassmates,
    'class-code': addClassCode,
    'sign-in-card': addHeroWithCard,
    school: addSchoolYard,
  }).map(([name, addContents]) =>
    defineSceneArtwork({
      name,
      directory: 'src/assets/classAccounts',
      size: 600,
      direction: [0, 0.36, 1],
      addContents,
    }),
  ),
];

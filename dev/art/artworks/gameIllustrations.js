import {
  STANDING_POSE,
  WAVING_POSE,
} from '../../../src/components/viewport/hero/poseHero';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addMaze } from '../../../src/screens/WorldScreen/scene/landmarks/maze';
import { defineSceneArtwork } from '../defineSceneArtwork';
import { addQuestionMark } from '../props/galleryProps';
import { addStar } from '../props/reliefs';
import { addBuildPlate, addHero, addSparkles } from '../props/stage';

const { red, violet, white } = sceneColors;
const INK = '#2B2F55';
const FLAG_SQUARE_SIZE = 0.3;
const MIRRORED_WAVE = { ...STANDING_POSE, rightArmLift: 2.3, headRoll: 0.08 };

function addFloor(batch) {
  batch.addGroup({ rotation: [0, 0.6, 0] }, () => addBuildPlate(batch, 2));
}

function addMazeWithHero(assembler, heroIndex, heroOptions) {
  const { batch } = assembler;
  batch.addGroup({ position: [0.5, 0, -0.3], rotation: [0, -0.3, 0] }, () =>
    addMaze(assembler),
  );
  batch.addGroup({ position: [-1.75, 0, 1.75], scale: 0.8 }, () =>
    addHero(assembler, heroIndex, {
      position: [0, 0, 0],
      yaw: 0.35,
      ...heroOptions,
    }),
  );
}

function addEmptyMazes(assembler) {
  addMazeWithHero(assembler, 3, { pose: WAVING_POSE });
  addSparkles(assembler.batch, [
    [1.5, 2.5, -0.5, 0.26],
    [0, 2.7, -0.5, 0.17],
  ]);
}

function addHardMaze(assembler) {
  addMazeWithHero(assembler, 1, {
    expression: 'surprised',
    pose: {
      ...STANDING_POSE,
      leftArmLift: 1.2,
      rightArmLift: 1.2,
      headRoll: 0.14,
    },
  });
  addQuestionMark(assembler.batch, violet, {
    position: [0, 2.9, 0.3],
    rotation: [-0.4, 0, -0.2],
    scale: 0.5,
  });
}

function addChequeredFlag(batch) {
  batch.addCylinder(white, { radius: 0.06, height: 4.5 });
  batch.addSphere(red, { radius: 0.14, position: [0, 4.55, 0] });
  for (let column = 0; column < 4; column += 1) {
    for (let row = 0; row < 3; row += 1) {
      batch.addBox((column + row) % 2 ? white : INK, {
        size: [FLAG_SQUARE_SIZE, FLAG_SQUARE_SIZE, 0.08],
        radius: 0.02,
        position: [
          0.2 + column * FLAG_SQUARE_SIZE,
          3.65 + row * FLAG_SQUARE_SIZE,
          0,
        ],
      });
    }
  }
}

function addMazeRace(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  batch.addGroup({ position: [0, 0, -0.7] }, () => addChequeredFlag(batch));
  addHero(assembler, 4, {
    position: [-1.2, 0, 0.5],
    yaw: 0.3,
    pose: MIRRORED_WAVE,
  });
  addHero(assembler, 5, {
    position: [1.2, 0, 0.5],
    yaw: -0.3,
    pose: WAVING_POSE,
  });
  addStar(batch, {
    position: [-1, 4.1, 0],
    rotation: [-0.2, 0, 0.2],
    scale: 0.36,
  });
}

function addFriends(assembler) {
  const { batch } = assembler;
  addFloor(batch);
  addHero(assembler, 1, {
    position: [-1.1, 0, 0.3],
    yaw: 0.3,
    pose: WAVING_POSE,
  });
  addHero(assembler, 3, {
    position: [1.1, 0, 0.2],
    yaw: -0.3,
    pose: MIRRORED_WAVE,
  });
  addStar(batch, {
    position: [0, 3.7, 0],
    rotation: [-0.25, 0, 0],
    scale: 0.6,
  });
  addSparkles(batch, [
    [1.2, 3.9, 0, 0.22],
    [-1.15, 4, 0, 0.16],
  ]);
}

export const GAME_ILLUSTRATION_ARTWORKS = [
  ['empty-mazes', addEmptyMazes, 0.7],
  ['hard-maze', addHardMaze, 0.7],
  ['maze-race', addMazeRace, 0.36],
  ['friends', addFriends, 0.36],
].map(([name, addContents, cameraHeight]) =>
  defineSceneArtwork({
    name,
    directory: 'src/assets/games',
    size: 600,
    direction: [0, cameraHeight, 1],
    addContents,
  }),
);

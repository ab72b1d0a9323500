import { WAVING_POSE } from '../../../src/components/viewport/hero/poseHero';
import { addMaze } from '../../../src/screens/WorldScreen/scene/landmarks/maze';
import { defineSceneArtwork } from '../defineSceneArtwork';
import { addHero, addSparkles } from '../props/stage';

function addEmptyMazes(assembler) {
  addMaze(assembler);
  addHero(assembler, 1, {
    position: [-2.35, 0, 1.9],
    yaw: 0.2,
    pose: WAVING_POSE,
  });
  addSparkles(assembler.batch, [
    [0.2, 3.3, -1, 0.26],
    [1.3, 2.9, -1, 0.16],
  ]);
}

export const MAZE_BUILDER_ARTWORKS = [
  defineSceneArtwork({
    name: 'empty-mazes',
    directory: 'src/assets/illustrations',
    size: 600,
    direction: [0.15, 0.7, 1],
    addContents: addEmptyMazes,
  }),
];

import { Group, Vector3 } from 'three';
import { ChunkMeshes } from '../../../src/components/viewport/ChunkMeshes';
import { createVoxelMaterial } from '../../../src/components/viewport/createVoxelMaterial';
import { WAVING_POSE } from '../../../src/components/viewport/hero/poseHero';
import { DEFAULT_PALETTE } from '../../../src/modeling/voxel/palette';
import { addCup } from '../../../src/screens/WorldScreen/scene/landmarks/trophy';
import { SceneAssembler } from '../../../src/screens/WorldScreen/scene/SceneAssembler';
import { defineSceneArtwork } from '../defineSceneArtwork';
import { SEED_DESIGNS } from '../designs';
import { frameObject, STILL_DETAIL } from '../frameObject';
import { addPedestal } from '../props/galleryProps';
import { addBuildPlate, addHero, addSparkles, SHADOW } from '../props/stage';
import { drawCenteredGrid, STARTER_DESIGNS } from '../starters';

const DIRECTORY = 'src/assets/competitions';
const DESIGNS = { ...SEED_DESIGNS, ...STARTER_DESIGNS };

/** The large and the small design of each theme, by art id. */
const THEME_DESIGNS = {
  robots: ['homework-bot', 'moon-rocket'],
  homes: ['tiny-house', 'desk-cactus'],
  dinosaurs: ['roaring-dinosaur', 'desk-cactus'],
  garden: ['tulip-windmill', 'swirly-snail'],
  vehicles: ['steam-train', 'stunt-plane'],
  sea: ['splashy-whale', 'beach-crab'],
  pirates: ['treasure-chest', 'sailor-octopus'],
  food: ['giant-burger', 'cherry-cupcake'],
  animals: ['woodland-fox', 'hungry-panda'],
  space: ['moon-rocket', 'homework-bot'],
  magic: ['cloud-castle', 'rainbow-unicorn'],
  winter: ['jolly-snowman', 'cosy-penguin'],
};
const SLOTS = [
  { position: [0, 0, -0.3], width: 3.5, height: 4.3, yaw: -0.5 },
  { position: [2.45, 0, 1.1], width: 1.6, height: 2.1, yaw: -0.6 },
];

/** Returns the design fitted to `slot`, and a point above it that the frame must include. */
function buildModel(slug, { position, width, height, yaw }) {
  const grid = drawCenteredGrid(DESIGNS[slug]);
  const { min, max } = grid.getBounds();
  const [sizeX, sizeY, sizeZ] = max.map((value, axis) => value - min[axis]);
  const scale = Math.min(width / Math.max(sizeX, sizeZ), height / sizeY);
  const chunks = new Group();
  const material = createVoxelMaterial(DEFAULT_PALETTE);
  new ChunkMeshes(chunks, grid, material).remeshDirtyChunks();
  chunks.position.set(-min[0] - sizeX / 2, 0, -min[2] - sizeZ / 2);
  const model = new Group().add(chunks);
  model.scale.setScalar(scale);
  model.position.fromArray(position);
  model.rotation.y = yaw;
  const topPoint = new Vector3(0, sizeY * scale, -width / 3).add(
    model.position,
  );
  return { model, topPoint };
}

function buildStage(heroIndex) {
  const assembler = new SceneAssembler({ detail: STILL_DETAIL });
  const { batch } = assembler;
  batch.addCylinder(['#3E9BE8', '#8FD8FF'], {
    radius: 3.75,
    height: 0.3,
    position: [0, -0.38, 0],
  });
  batch.addCylinder('#FFFFFF', {
    radius: 3.6,
    height: 0.1,
    position: [0, -0.1, 0],
  });
  SLOTS.forEach(({ position, width }) =>
    assembler.addDecal({ position, radius: width * 0.62, ...SHADOW }),
  );
  batch.addGroup({ scale: 0.78 }, () =>
    addHero(assembler, heroIndex, {
      position: [-3.1, 0, 1.5],
      yaw: 0.35,
      pose: WAVING_POSE,
    }),
  );
  addSparkles(batch, [
    [2.6, 3.3, 0, 0.3],
    [3.2, 2.7, 0, 0.17],
    [-2.4, 3.4, 0, 0.2],
  ]);
  return assembler.createScene().root;
}

function defineThemeArtwork([artId, slugs], index) {
  return {
    name: `competition-${artId}`,
    directory: DIRECTORY,
    width: 720,
    height: 520,
    paletteQuality: 70,
    build(artwork) {
      const root = buildStage(index % 6);
      const models = slugs.map((slug, slotIndex) =>
        buildModel(slug, SLOTS[slotIndex]),
      );
      const rimPoints = [
        [-3.8, -0.4, 0],
        [3.8, -0.4, 0],
        [0, -0.4, 3.8],
        [2.6, 3.7, 0],
      ].map(point => new Vector3(...point));
      // Framed before the models are added, because a voxel mesh's positions are packed.
      const { camera } = frameObject(root, artwork, {
        direction: [0, 0.3, 1],
        fill: 0.95,
        points: [...rimPoints, ...models.map(({ topPoint }) => topPoint)],
      });
      root.add(...models.map(({ model }) => model));
      return { root, camera };
    },
  };
}

function addTrophyScene(assembler) {
  const { batch } = assembler;
  batch.addGroup({ rotation: [0, 0.6, 0] }, () => addBuildPlate(batch, 2));
  assembler.addDecal({ position: [1.1, 0, 0.1], radius: 1, ...SHADOW });
  batch.addGroup({ position: [1.1, 0, 0.1] }, () => {
    addPedestal(batch);
    batch.addGroup({ position: [0, 0.95, 0] }, () => addCup(batch));
  });
  addHero(assembler, 1, {
    position: [-1.1, 0, 0.4],
    yaw: 0.25,
    pose: { ...WAVING_POSE, rightArmLift: 2.1 },
  });
  addSparkles(batch, [
    [2.1, 3.3, 0, 0.28],
    [0.4, 3.5, 0, 0.18],
  ]);
}

export const COMPETITION_ARTWORKS = [
  ...Object.entries(THEME_DESIGNS).map(defineThemeArtwork),
  defineSceneArtwork({
    name: 'competition-trophy',
    directory: DIRECTORY,
    size: 600,
    direction: [0, 0.36, 1],
    addContents: addTrophyScene,
  }),
];

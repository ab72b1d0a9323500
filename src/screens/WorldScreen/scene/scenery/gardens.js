import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import { BEACH_Y, LOWER_Y, MIDDLE_Y, UPPER_Y } from '../terrain';
import {
  addBush,
  addFlower,
  addGrassTuft,
  addPine,
  addTree,
  FOLIAGE,
} from './plants';

const { paving, pink, red, violet, white, yellow } = sceneColors;
const { blossom, green, lime } = FOLIAGE;
const STEP_DEPTH = 0.3;

/** Per terrace: plants as [addPlant, x, z, scale, colour], and paving stones as [x, z, radius]. */
const GARDENS = [
  {
    y: UPPER_Y,
    plants: [
      [addTree, 0.1, -9.2, 1.3, green],
      [addTree, -1, -8.9, 0.9, blossom],
      [addPine, -4, -8, 0.95],
      [addBush, 4.1, -5.9, 1, blossom],
      [addBush, -3.9, -5.7, 1, lime],
      [addBush, 1.2, -5, 0.8, green],
      [addFlower, -1.2, -5.1, 1, white],
      [addFlower, 2, -5.4, 1, pink],
      [addGrassTuft, -1.9, -4.9, 1],
      [addGrassTuft, 3.9, -7.4, 1],
    ],
    stones: [
      [0, -5.3, 0.4],
      [-0.1, -6.15, 0.38],
      [-0.9, -6, 0.26],
      [0.75, -6.1, 0.26],
    ],
  },
  {
    y: MIDDLE_Y,
    plants: [
      [addTree, 5.1, -3, 1.05, blossom],
      [addTree, -5.2, -3, 1, green],
      [addBush, 4.75, 0.35, 0.9, green],
      [addBush, 1.3, -3.4, 0.9, lime],
      [addFlower, 1.3, 0.9, 1, pink],
      [addFlower, 1.85, 1.15, 0.85, white],
      [addFlower, 3.9, 1.05, 1, yellow],
      [addFlower, -4.8, 0.7, 1, white],
      [addGrassTuft, -5.2, -0.5, 1],
      [addGrassTuft, 0.95, -1.9, 1],
      [addGrassTuft, 2.9, 1.3, 1],
    ],
    stones: [
      [0, -2.35, 0.4],
      [0.15, -1.45, 0.42],
      [-0.05, -0.5, 0.44],
      [0, 0.5, 0.42],
      [-0.95, 0.3, 0.3],
      [0.95, 0.05, 0.3],
      [1.7, 0.3, 0.24],
    ],
  },
  {
    y: LOWER_Y,
    plants: [
      [addTree, -4.65, 3.8, 0.95, blossom],
      [addBush, 4.3, 2.3, 0.9, lime],
      [addBush, -1.3, 2.5, 0.85, green],
      [addBush, -4.55, 6.2, 0.85, green],
      [addFlower, -4.85, 5.1, 1.1, white],
      [addFlower, -1, 7.75, 1, red],
      [addFlower, -3.6, 4.2, 1, yellow],
      [addFlower, -1.05, 3.7, 1, white],
      [addFlower, 1.2, 2.45, 1, yellow],
      [addFlower, 3, 7.9, 1.1, white],
      [addFlower, 3.7, 7.65, 0.9, violet],
      [addFlower, 0.8, 7.6, 0.9, pink],
      [addGrassTuft, -4.2, 4.9, 1.1],
      [addGrassTuft, -1.2, 4.9, 1],
      [addGrassTuft, 1.9, 7.8, 1.1],
      [addGrassTuft, 4.9, 5.6, 1],
      [addGrassTuft, 2.9, 2.5, 1],
    ],
    stones: [
      [0, 2.75, 0.44],
      [-0.15, 3.75, 0.44],
      [0, 4.75, 0.46],
      [-0.25, 5.75, 0.46],
      [-0.35, 6.75, 0.46],
      [-0.05, 7.6, 0.36],
    ],
  },
];

/** Adds stairs that descend toward +Z from the edge of a terrace. */
function addStairs(batch, { z, topY, baseY, stepCount }) {
  for (let step = 0; step < stepCount; step++) {
    const height = ((topY - baseY) * (stepCount - step)) / stepCount + 0.05;
    batch.addBox(['#E9BE85', paving], {
      size: [1.2 + step * 0.05, height, STEP_DEPTH + 0.14],
      position: [0, baseY + height / 2, z + step * STEP_DEPTH],
    });
  }
}

/** Adds the plants of each terrace and the path that links them. */
export function addGardens(assembler) {
  const { batch } = assembler;
  GARDENS.forEach(({ y, plants, stones }) => {
    plants.forEach(([addPlant, x, z, scale, color]) =>
      batch.addGroup({ position: [x, y, z], scale }, () =>
        addPlant(assembler, color),
      ),
    );
    stones.forEach(([x, z, radius]) =>
      batch.addDisc(['#DDB273', paving], {
        radius,
        height: 0.09,
        scale: [1.15, 1, 0.9],
        position: [x, y, z],
        rotation: [0, x * 2, 0],
      }),
    );
  });
  addStairs(batch, { z: -4.55, topY: UPPER_Y, baseY: MIDDLE_Y, stepCount: 6 });
  addStairs(batch, { z: 1.35, topY: MIDDLE_Y, baseY: LOWER_Y, stepCount: 3 });
  addStairs(batch, { z: 8.25, topY: LOWER_Y, baseY: BEACH_Y, stepCount: 2 });
}

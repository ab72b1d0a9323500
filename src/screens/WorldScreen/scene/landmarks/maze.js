import { STAR_OUTLINE } from '../../../../modeling/shapes/outlines';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const { gold, paving, red, white, yellow } = sceneColors;
const HEDGE = ['#0C7F6E', '#2CC79A'];
const CELL_SIZE = 0.76;
const HEDGE_WIDTH = 0.32;

/** Hedges as [fromX, fromZ, toX, toZ] in cells from the centre. */
const HEDGES = [
  [-2, -2, 2, -2],
  [-2, -2, -2, 2],
  [2, -2, 2, 2],
  [-2, 2, -1, 2],
  [0, 2, 2, 2],
  [-1, -1, 1, -1],
  [-1, -1, -1, 1],
  [-1, 1, 1, 1],
  [0, 1, 0, 2],
  [1, 0, 2, 0],
];

function addCoin(batch) {
  batch.addTorus(gold, { radius: 0.38, tubeRadius: 0.08 });
  batch.addSphere('#FFB61C', { radius: 0.38, scale: [1, 1, 0.14] });
  batch.addPrism('#FFF3A8', { outline: STAR_OUTLINE, depth: 0.7, scale: 0.25 });
}

/** The Game Zone: a hedge maze with a spinning coin at its centre. */
export function addMaze(assembler) {
  const { batch } = assembler;
  assembler.addShadow({ radius: 2.4 });
  batch.addBox(paving, { size: [3.7, 0.24, 3.7], radius: 0.1 });
  HEDGES.forEach(([fromX, fromZ, toX, toZ]) => {
    // Crossing hedges differ in height so that their top faces are not coplanar.
    const height = fromZ === toZ ? 0.62 : 0.58;
    batch.addBox(HEDGE, {
      size: [
        (toX - fromX) * CELL_SIZE + HEDGE_WIDTH,
        height,
        (toZ - fromZ) * CELL_SIZE + HEDGE_WIDTH,
      ],
      radius: 0.13,
      position: [
        ((fromX + toX) / 2) * CELL_SIZE,
        height / 2,
        ((fromZ + toZ) / 2) * CELL_SIZE,
      ],
    });
  });
  batch.addGroup({ position: [-CELL_SIZE / 2, 0.58, 2 * CELL_SIZE] }, () => {
    batch.addTorus(red, { radius: 0.5, tubeRadius: 0.075, arc: Math.PI });
    batch.addTorus(yellow, { radius: 0.37, tubeRadius: 0.065, arc: Math.PI });
  });
  batch.addGroup({ position: [2 * CELL_SIZE, 0.6, -2 * CELL_SIZE] }, () => {
    batch.addCylinder(white, { radius: 0.04, height: 1.05 });
    batch.addPrism(red, {
      outline: [
        [0, 0.55],
        [0.62, 0.8],
        [0, 1.05],
      ],
      depth: 0.05,
    });
  });
  assembler.addMovingPart({
    position: [0, 1.2, 0],
    addShapes: addCoin,
    animate(coin, seconds) {
      coin.rotation.y = 0.3 + seconds * 1.6;
      coin.position.y = Math.sin(seconds * 2) * 0.08;
    },
  });
}

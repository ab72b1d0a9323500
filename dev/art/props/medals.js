import { mixColors } from '../../../src/modeling/shapes/mixColors';
import { createRadialOutline } from '../../../src/modeling/shapes/outlines';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addPlate } from './reliefs';

export const METALS = {
  bronze: ['#B85A22', '#F5A25D'],
  silver: ['#7C89BF', '#C8D3F5'],
  gold: ['#F08A00', '#FFD23F'],
};

const CIRCLE = createRadialOutline(24, [1]);
const HEXAGON = createRadialOutline(6, [1.1]);
const SHIELD = [
  [0, 1.08],
  [0.45, 0.9],
  [0.95, 0.85],
  [0.98, -0.1],
  [0.68, -0.75],
  [0, -1.15],
  [-0.68, -0.75],
  [-0.98, -0.1],
  [-0.95, 0.85],
  [-0.45, 0.9],
];

/** The outlines of a medal's rim and of its enamel face. */
export const MEDAL_SHAPES = {
  hexagon: { rim: HEXAGON, face: HEXAGON },
  rosette: { rim: createRadialOutline(14, [1.14, 0.95]), face: CIRCLE },
  sunburst: { rim: createRadialOutline(8, [1.22, 0.94]), face: CIRCLE },
  shield: { rim: SHIELD, face: SHIELD },
  circle: { rim: CIRCLE, face: CIRCLE },
};

const createEnamelGradient = color => [mixColors(color, '#1B1464', 0.5), color];

/** Adds a medal of radius about 1.1, with its face at z = 0. */
export function addMedal(batch, { shape, metal, color }) {
  const plate = { cornerRadius: 0.22 };
  addPlate(batch, metal, {
    ...plate,
    outline: shape.rim,
    depth: 0.12,
    bevel: 0.08,
    position: [0, 0, -0.04],
  });
  addPlate(batch, [...metal].reverse(), {
    ...plate,
    outline: shape.face,
    scale: 0.86,
    position: [0, 0, -0.02],
  });
  addPlate(batch, createEnamelGradient(color), {
    ...plate,
    outline: shape.face,
    bevel: 0.02,
    scale: 0.82,
  });
}

/** Adds two striped ribbon ends that hang behind a medal. */
export function addRibbonTails(batch, color) {
  [-1, 1].forEach(side =>
    batch.addGroup(
      { position: [side * 0.3, -0.45, -0.3], rotation: [0, 0, side * 0.42] },
      () => {
        addPlate(batch, [color, mixColors(color, '#1B1464', 0.6)], {
          outline: [
            [-0.27, 0],
            [0.27, 0],
            [0.27, -1],
            [0, -0.82],
            [-0.27, -1],
          ],
          cornerRadius: 0.04,
          bevel: 0.03,
        });
        batch.addBox(sceneColors.white, {
          size: [0.13, 0.84, 0.03],
          position: [0, -0.42, 0],
        });
      },
    ),
  );
}

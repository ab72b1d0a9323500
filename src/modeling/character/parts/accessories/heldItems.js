/** Drawn along +Y from the centre of the hand. */
import { STAR_OUTLINE } from '../../../shapes/outlines';
import { sceneColors } from '../../../shapes/sceneColors';

const { cream, pink, silver, violet, wood, yellow } = sceneColors;

export function addWand(batch) {
  batch.addCylinder(violet, {
    radius: 0.055,
    height: 0.78,
    position: [0, -0.24, 0],
  });
  batch.addPrism(yellow, {
    outline: STAR_OUTLINE,
    depth: 0.55,
    scale: 0.25,
    position: [0, 0.6, 0],
  });
  batch.addSphere(pink, {
    radius: 0.09,
    scale: [1, 1, 1.2],
    position: [0, 0.6, 0],
  });
}

export function addPaintbrush(batch) {
  batch.addCylinder(wood, {
    radius: 0.05,
    taper: 1.4,
    height: 0.66,
    position: [0, -0.3, 0],
  });
  batch.addCylinder(silver, {
    radius: 0.085,
    height: 0.14,
    position: [0, 0.3, 0],
  });
  batch.addLathe(cream, {
    profile: [
      [0, 0.4],
      [0.07, 0.42],
      [0.13, 0.52],
      [0.13, 0.6],
      [0, 0.62],
    ],
  });
  batch.addLathe(pink, {
    profile: [
      [0, 0.55],
      [0.145, 0.57],
      [0.12, 0.7],
      [0.04, 0.84],
      [0, 0.86],
    ],
  });
}

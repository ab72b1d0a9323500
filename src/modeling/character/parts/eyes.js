import { STAR_OUTLINE } from '../../shapes/outlines';
import { sceneColors } from '../../shapes/sceneColors';
import { EYE_X, EYE_Y, getFaceTransform, INK, SIDES } from './skull';

const BROWN_IRIS = ['#6B3A2A', '#120A1C'];

export function addOpenEye(batch, side, irisColor = BROWN_IRIS) {
  const x = -side * 0.016;
  batch.addSphere(sceneColors.white, {
    radius: 0.18,
    scale: [0.88, 1, 0.2],
  });
  batch.addSphere(irisColor, {
    radius: 0.152,
    scale: [0.84, 1, 0.26],
    position: [x, 0, 0.014],
  });
  batch.addSphere(sceneColors.white, {
    radius: 0.046,
    scale: [1, 1, 0.4],
    position: [x + 0.04, 0.06, 0.048],
  });
  batch.addSphere(sceneColors.white, {
    radius: 0.022,
    scale: [1, 1, 0.4],
    position: [x - 0.045, -0.06, 0.049],
  });
  batch.addTorus(INK, {
    radius: 0.172,
    tubeRadius: 0.018,
    arc: 2.4,
    scale: [0.88, 1, 1],
    position: [0, 0, 0.01],
    rotation: [0, 0, 0.37 - side * 0.15],
  });
}

export function addLashedEye(batch, side, irisColor) {
  addOpenEye(batch, side, irisColor);
  batch.addRod(INK, {
    from: [side * 0.125, 0.085, 0.012],
    to: [side * 0.225, 0.14, 0.012],
    radius: 0.03,
    taper: 0.2,
  });
}

export function addStarryEye(batch, side) {
  addLashedEye(batch, side, ['#9B5CFF', '#1E1050']);
  batch.addPrism(sceneColors.yellow, {
    outline: STAR_OUTLINE,
    depth: 0.3,
    scale: 0.1,
    position: [-side * 0.016, 0.005, 0.056],
  });
}

export function addClosedEye(batch) {
  batch.addTorus(INK, {
    radius: 0.135,
    tubeRadius: 0.034,
    arc: 2.6,
    position: [0, -0.06, 0.004],
    rotation: [0, 0, 0.27],
  });
}

/** Returns a part's `addEyes`, from the functions that draw one eye about its centre. */
export function defineEyes(addRightEye, addLeftEye = addRightEye) {
  return batch =>
    SIDES.forEach(side =>
      batch.addGroup(getFaceTransform(side * EYE_X, EYE_Y), () =>
        (side < 0 ? addRightEye : addLeftEye)(batch, side),
      ),
    );
}

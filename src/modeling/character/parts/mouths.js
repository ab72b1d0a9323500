/** Each mouth is drawn about the middle of the upper lip. */
import { sceneColors } from '../../shapes/sceneColors';
import { SIDES } from './skull';

const MOUTH_COLOR = '#6E1B33';
const TONGUE_COLOR = '#FF7189';

function addLipCurve(batch, radius, arc, transform) {
  batch.addGroup(transform, () =>
    batch.addTorus(MOUTH_COLOR, {
      radius,
      tubeRadius: 0.028,
      arc,
      position: [0, radius, 0],
      rotation: [0, 0, -(Math.PI + arc) / 2],
    }),
  );
}

export function addOpenSmile(batch) {
  batch.addSphere(MOUTH_COLOR, {
    radius: 0.18,
    isHemisphere: true,
    scale: [1, 1, 0.16],
    rotation: [0.12, 0, Math.PI],
  });
  batch.addSphere(TONGUE_COLOR, {
    radius: 0.09,
    scale: [1.1, 0.58, 0.25],
    position: [0, -0.118, 0.002],
  });
  batch.addSphere(sceneColors.white, {
    radius: 0.13,
    isHemisphere: true,
    scale: [1, 0.42, 0.26],
    position: [0, -0.004, 0],
    rotation: [0, 0, Math.PI],
  });
}

export function addLaugh(batch) {
  batch.addGroup(
    { scale: [1.3, 1.25, 1.2], position: [0, 0.015, 0], rotation: [0.1, 0, 0] },
    () => addOpenSmile(batch),
  );
}

export function addClosedSmile(batch) {
  addLipCurve(batch, 0.19, 1.9, {
    position: [0, -0.1, -0.006],
    rotation: [0.12, 0, 0],
  });
}

export function addCheekySmile(batch) {
  addClosedSmile(batch);
  batch.addSphere(TONGUE_COLOR, {
    radius: 0.075,
    scale: [1, 1.15, 0.45],
    position: [0.06, -0.14, -0.012],
    rotation: [0.2, 0, 0.3],
  });
}

export function addGrin(batch) {
  batch.addGroup(
    { rotation: [0.12, 0, Math.PI + 0.14], position: [0.02, -0.02, 0] },
    () => {
      batch.addSphere(MOUTH_COLOR, {
        radius: 0.21,
        isHemisphere: true,
        scale: [1, 0.68, 0.14],
      });
      batch.addSphere(sceneColors.white, {
        radius: 0.175,
        isHemisphere: true,
        scale: [1, 0.56, 0.24],
        position: [0, 0.016, 0],
      });
    },
  );
}

export function addCatSmile(batch) {
  SIDES.forEach(side =>
    addLipCurve(batch, 0.085, 2.7, { position: [side * 0.08, -0.08, 0] }),
  );
}

export function addGasp(batch) {
  batch.addSphere(MOUTH_COLOR, {
    radius: 0.085,
    scale: [1, 1.15, 0.35],
    position: [0, -0.07, 0],
  });
}

import { mixColors } from '../../../shapes/mixColors';
import { sceneColors } from '../../../shapes/sceneColors';
import { addScalp } from './hairShapes';

export function addHeadscarf(batch, { hair }) {
  const color = [hair, mixColors(hair, sceneColors.white, 0.08)];
  batch.addBox(color, {
    size: [1.86, 1.68, 1.42],
    radius: 0.71,
    position: [0, 0.03, -0.13],
  });
  batch.addTorus(color, {
    radius: 0.7,
    tubeRadius: 0.14,
    scale: [1.12, 0.95, 1.5],
    position: [0, -0.02, 0.25],
    rotation: [0.1, 0, 0],
  });
  batch.addTorus(sceneColors.pink, {
    radius: 0.6,
    tubeRadius: 0.085,
    arc: Math.PI,
    scale: [1.13, 0.78, 1.4],
    position: [0, 0.02, 0.37],
    rotation: [0.26, 0, 0],
  });
  batch.addTorus(color, {
    radius: 0.38,
    tubeRadius: 0.16,
    position: [0, -0.72, 0.03],
    rotation: [Math.PI / 2 + 0.15, 0, 0],
  });
  batch.addSphere(color, {
    radius: 0.27,
    scale: [0.6, 1, 0.32],
    position: [-0.22, -0.98, 0.38],
    rotation: [0, -0.3, -0.2],
  });
}

export function addPatka(batch, { hair }, { isCovered }) {
  const color = [hair, mixColors(hair, sceneColors.white, 0.02)];
  const trim = mixColors(hair, sceneColors.white, 0.14);
  addScalp(batch, color);
  batch.addSphere(color, {
    radius: 0.76,
    scale: [1, 0.5, 0.86],
    position: [0, 0.48, 0],
    rotation: [-0.2, 0, 0],
  });
  batch.addTorus(trim, {
    radius: 0.78,
    tubeRadius: 0.06,
    scale: [1.08, 0.93, 1.5],
    position: [0, 0.27, -0.09],
    rotation: [Math.PI / 2 - 0.26, 0, 0],
  });
  if (!isCovered) {
    batch.addSphere(color, {
      radius: 0.33,
      scale: [1, 0.92, 1],
      position: [0, 1.02, 0.12],
    });
    batch.addTorus(trim, {
      radius: 0.27,
      tubeRadius: 0.055,
      position: [0, 0.85, 0.11],
      rotation: [Math.PI / 2 + 0.1, 0, 0],
    });
  }
}

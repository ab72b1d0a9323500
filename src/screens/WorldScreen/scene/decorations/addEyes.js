import { sceneColors } from '../../../../modeling/shapes/sceneColors';

/** Adds a pair of glinting eyes that face +Z, at `position` and its mirror image in x. */
export function addEyes(batch, { position: [x, y, z], radius }) {
  [-x, x].forEach(eyeX => {
    batch.addSphere('#1C1430', {
      radius,
      scale: [0.9, 1.15, 0.7],
      position: [eyeX, y, z],
    });
    batch.addSphere(sceneColors.white, {
      radius: radius * 0.36,
      position: [eyeX + radius * 0.25, y + radius * 0.45, z + radius * 0.5],
    });
  });
}

import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import { addEyes } from './addEyes';

const { lime, pink, sky, violet, yellow } = sceneColors;
const LIGHT_ANGLES = [-1.2, -0.6, 0, 0.6, 1.2];

function addSaucer(batch) {
  batch.addLathe(['#5B35C4', '#B79BFF'], {
    profile: [
      [0, -0.28],
      [0.5, -0.22],
      [0.98, 0],
      [0.9, 0.13],
      [0.5, 0.3],
      [0, 0.3],
    ],
  });
  batch.addTorus(sky, {
    radius: 0.46,
    tubeRadius: 0.07,
    position: [0, 0.32, 0],
    rotation: [Math.PI / 2, 0, 0],
  });
  LIGHT_ANGLES.forEach(angle =>
    batch.addSphere(yellow, {
      radius: 0.09,
      position: [Math.sin(angle) * 0.84, 0.14, Math.cos(angle) * 0.84],
    }),
  );
  batch.addGroup({ position: [0, 0.62, 0], rotation: [-0.3, 0, 0] }, () => {
    batch.addSphere(['#4BAE3A', lime], { radius: 0.38, scale: [1.1, 1, 1] });
    addEyes(batch, { position: [0.16, 0.06, 0.32], radius: 0.085 });
    batch.addTorus(violet, {
      radius: 0.1,
      tubeRadius: 0.02,
      arc: 2,
      position: [0, -0.04, 0.365],
      rotation: [0, 0, 3.71],
    });
    [-1, 1].forEach(side => {
      const tip = [side * 0.32, 0.6, 0];
      batch.addRod(lime, {
        from: [side * 0.15, 0.3, 0],
        to: tip,
        radius: 0.03,
      });
      batch.addSphere(pink, { radius: 0.085, position: tip });
    });
  });
}

export function addFlyingSaucer(assembler) {
  assembler.addMovingPart({
    addShapes: addSaucer,
    animate(saucer, seconds) {
      saucer.position.set(
        Math.sin(seconds * 0.7) * 0.15,
        Math.sin(seconds * 1.4) * 0.1,
        0,
      );
      saucer.rotation.z = Math.cos(seconds * 0.7) * -0.16;
    },
  });
}

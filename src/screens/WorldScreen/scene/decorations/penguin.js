import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import { addEyes } from './addEyes';

const { orange, pink, white, yellow } = sceneColors;
const FEATHERS = ['#272C5C', '#414A8F'];

function addBody(batch) {
  batch.addSphere(FEATHERS, {
    radius: 0.48,
    scale: [1, 1.45, 0.92],
    position: [0, 0.74, 0],
  });
  batch.addSphere(white, {
    radius: 0.35,
    scale: [1, 1.2, 0.7],
    position: [0, 0.56, 0.23],
  });
  addEyes(batch, { position: [0.14, 1.05, 0.41], radius: 0.06 });
  batch.addRod(orange, {
    from: [0, 0.93, 0.38],
    to: [0, 0.92, 0.62],
    radius: 0.1,
    taper: 0.1,
  });
  [-1, 1].forEach(side => {
    batch.addSphere(white, {
      radius: 0.17,
      scale: [1, 1.25, 0.7],
      position: [side * 0.13, 1, 0.3],
    });
    batch.addSphere(FEATHERS, {
      radius: 0.1,
      scale: [1, 3, 1.2],
      position: [side * 0.58, 0.85, 0],
      rotation: [0, 0, -side * 1.05],
    });
    batch.addSphere(orange, {
      radius: 0.13,
      scale: [1.1, 0.5, 1.6],
      position: [side * 0.2, 0.06, 0.22],
    });
  });
  batch.addTorus(pink, {
    radius: 0.5,
    tubeRadius: 0.12,
    position: [0, 0.42, 0.03],
    rotation: [Math.PI / 2, 0, 0],
  });
  batch.addLathe(yellow, {
    profile: [
      [0, 0],
      [0.42, 0],
      [0.24, 0.08],
      [0.2, 0.24],
      [0, 0.28],
    ],
    position: [0.04, 1.3, -0.03],
    rotation: [-0.25, 0, -0.15],
  });
}

export function addPenguin(assembler) {
  assembler.addDecal({ radius: 0.7, color: '#9A6238', opacity: 0.22 });
  assembler.addMovingPart({
    addShapes: addBody,
    animate(penguin, seconds) {
      penguin.rotation.set(-0.2, 0, Math.cos(seconds * 3.2) * 0.12);
    },
  });
}

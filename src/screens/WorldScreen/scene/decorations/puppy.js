import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import { addEyes } from './addEyes';

const { blue, navy, white, yellow } = sceneColors;
const FUR = ['#E08A32', '#FFBE63'];
const EAR = ['#7A4220', '#A8602C'];

export function addPuppyHead(batch) {
  batch.addGroup({ position: [0, 0.3, 0.05], rotation: [-0.3, 0, 0] }, () => {
    batch.addSphere(FUR, { radius: 0.46, scale: [1.1, 0.95, 0.95] });
    batch.addSphere(white, {
      radius: 0.22,
      scale: [1.2, 0.8, 1],
      position: [0, -0.15, 0.33],
    });
    batch.addSphere(navy, {
      radius: 0.075,
      scale: [1.25, 0.9, 1],
      position: [0, -0.06, 0.53],
    });
    batch.addSphere('#FF6F8E', {
      radius: 0.08,
      scale: [0.95, 1.3, 0.5],
      position: [0, -0.3, 0.48],
    });
    addEyes(batch, { position: [0.2, 0.08, 0.375], radius: 0.075 });
    [-1, 1].forEach(side =>
      batch.addSphere(EAR, {
        radius: 0.17,
        scale: [0.85, 1.9, 1.1],
        position: [side * 0.5, 0.04, 0.04],
        rotation: [0, 0, side * 0.4],
      }),
    );
  });
}

export function addPuppy(assembler) {
  const { batch } = assembler;
  assembler.addShadow({ radius: 0.7 });
  batch.addSphere(FUR, {
    radius: 0.36,
    scale: [1, 1.25, 1.1],
    position: [0, 0.42, -0.05],
  });
  batch.addSphere(white, {
    radius: 0.17,
    scale: [1, 1.4, 0.7],
    position: [0, 0.45, 0.26],
  });
  batch.addTorus(blue, {
    radius: 0.24,
    tubeRadius: 0.06,
    position: [0, 0.72, 0.05],
    rotation: [1.8, 0, 0],
  });
  batch.addSphere(yellow, { radius: 0.07, position: [0, 0.6, 0.37] });
  [-1, 1].forEach(side => {
    batch.addRod(FUR, {
      from: [side * 0.17, 0.05, 0.33],
      to: [side * 0.19, 0.5, 0.17],
      radius: 0.1,
    });
    batch.addSphere(white, {
      radius: 0.125,
      scale: [1, 0.75, 1.2],
      position: [side * 0.17, 0.08, 0.38],
    });
    batch.addSphere(FUR, {
      radius: 0.17,
      scale: [1, 1, 1.4],
      position: [side * 0.32, 0.16, 0.02],
    });
  });
  assembler.addMovingPart({
    position: [0, 0.8, 0],
    addShapes: addPuppyHead,
    animate(head, seconds) {
      head.rotation.z = Math.cos(seconds * 1.4) * 0.16;
    },
  });
  assembler.addMovingPart({
    position: [0.22, 0.2, -0.3],
    addShapes: tail =>
      tail.addSphere([FUR[0], white], {
        radius: 0.1,
        scale: [1, 3.2, 1],
        position: [0, 0.28, 0],
      }),
    animate(tail, seconds) {
      tail.rotation.z = -0.75 + Math.sin(seconds * 11) * 0.35;
    },
  });
}

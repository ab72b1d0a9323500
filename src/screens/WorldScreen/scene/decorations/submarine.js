import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import { addRipple } from './addRipple';

const { glass, gold, orange, red, white } = sceneColors;

/** The bow points toward +X. */
function addHull(batch) {
  batch.addSphere(gold, {
    radius: 0.5,
    scale: [1.9, 1, 1],
    position: [0, 0.42, 0],
  });
  batch.addDisc(orange, {
    radius: 0.26,
    height: 0.36,
    scale: [1.4, 1, 1],
    position: [0, 0.8, 0],
  });
  batch.addCylinder(white, {
    radius: 0.06,
    height: 0.36,
    position: [0, 1.14, 0],
  });
  batch.addRod(red, {
    from: [-0.09, 1.5, 0],
    to: [0.26, 1.5, 0.08],
    radius: 0.08,
    taper: 1.4,
  });
  [-0.45, 0, 0.45].forEach(x =>
    batch.addGroup(
      {
        position: [x, 0.54, 0.46 - x * x * 0.3],
        rotation: [-0.28, x * 0.6, 0],
      },
      () => {
        batch.addSphere(white, { radius: 0.175, scale: [1, 1, 0.35] });
        batch.addSphere(['#1F6FE0', glass[0]], {
          radius: 0.125,
          scale: [1, 1, 0.5],
          position: [0, 0, 0.035],
        });
      },
    ),
  );
  batch.addPrism(red, {
    outline: [
      [-0.75, 0.42],
      [-1.05, 0.9],
      [-1.22, 0.9],
      [-1.12, 0.42],
      [-1.22, 0.05],
      [-1.05, 0.05],
    ],
    depth: 0.1,
  });
}

export function addSubmarine(assembler) {
  addRipple(assembler, 1.15);
  assembler.addMovingPart({
    addShapes: addHull,
    animate(hull, seconds) {
      hull.position.y = Math.sin(seconds * 1.1) * 0.06;
      hull.rotation.z = Math.cos(seconds * 1.1) * 0.06;
    },
  });
}

import { addTaperedTube } from '../../../../components/viewport/shapes/addTaperedTube';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import { addEyes } from './addEyes';

const { navy, orange } = sceneColors;
const HIDE = '#35A2F5';
const PLATES = [
  [-0.05, 1.12, -0.05],
  [0.28, 1.05, -0.5],
  [0.56, 0.85, -0.8],
];

function addNeck(batch) {
  addTaperedTube(batch, HIDE, [
    [0, 0, 0.3],
    [-0.22, 0.45, 0.2],
    [-0.25, 1.1, 0.17],
  ]);
  batch.addGroup(
    { position: [-0.28, 1.25, 0.05], rotation: [-0.25, -0.45, 0] },
    () => {
      batch.addSphere(HIDE, { radius: 0.34 });
      batch.addSphere('#7CCBFF', {
        radius: 0.23,
        scale: [1.2, 0.82, 1.1],
        position: [0, -0.12, 0.24],
      });
      batch.addTorus(navy, {
        radius: 0.14,
        tubeRadius: 0.018,
        arc: 1.8,
        position: [0, -0.04, 0.47],
        rotation: [0, 0, 3.81],
      });
      addEyes(batch, { position: [0.15, 0.12, 0.27], radius: 0.065 });
      batch.addRod(orange, {
        from: [0, 0.28, 0],
        to: [0, 0.52, -0.04],
        radius: 0.11,
        taper: 0,
      });
    },
  );
}

/** A long-necked dinosaur that faces -X. */
export function addDinosaur(assembler) {
  const { batch } = assembler;
  assembler.addShadow({ radius: 0.95, depthRadius: 0.65 });
  addTaperedTube(batch, HIDE, [
    [-0.1, 0.7, 0.46],
    [0.25, 0.64, 0.42],
    [0.72, 0.52, 0.18],
    [1.05, 0.72, 0.05],
  ]);
  [-0.28, 0.32].forEach(x =>
    [-0.24, 0.24].forEach(z =>
      batch.addCylinder(['#1F7FDB', HIDE], {
        radius: 0.17,
        height: 0.6,
        position: [x, 0, z],
      }),
    ),
  );
  PLATES.forEach(([x, y, roll]) =>
    batch.addCylinder(orange, {
      radius: 0.14,
      taper: 0,
      height: 0.28,
      position: [x, y - 0.05, 0],
      rotation: [0, 0, roll],
    }),
  );
  assembler.addMovingPart({
    position: [-0.26, 0.8, 0],
    addShapes: addNeck,
    animate(neck, seconds) {
      neck.rotation.z = Math.sin(seconds * 0.9) * 0.12;
    },
  });
}

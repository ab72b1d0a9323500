import { sceneColors } from '../../../shapes/sceneColors';
import { EYE_Y, SIDES } from '../skull';

const { blue, navy, orange, white } = sceneColors;

function addBridgeAndTemples(batch, color) {
  SIDES.forEach(side =>
    batch.addRod(color, {
      from: [side * 0.555, 0, 0.665],
      to: [side * 0.74, 0.03, 0.2],
      radius: 0.036,
    }),
  );
  batch.addRod(color, {
    from: [-0.1, 0, 0.72],
    to: [0.1, 0, 0.72],
    radius: 0.036,
  });
}

function addAtEachEye(batch, addLens) {
  SIDES.forEach(side =>
    batch.addGroup(
      {
        position: [side * 0.32, EYE_Y + 0.01, 0.685],
        rotation: [0, side * 0.16, 0],
      },
      addLens,
    ),
  );
}

export function addGlasses(batch) {
  addBridgeAndTemples(batch, blue);
  addAtEachEye(batch, () =>
    batch.addTorus(blue, {
      radius: 0.245,
      tubeRadius: 0.036,
      scale: [1, 1, 1.5],
    }),
  );
}

export function addSunglasses(batch) {
  addBridgeAndTemples(batch, orange);
  addAtEachEye(batch, () => {
    batch.addTorus(orange, {
      radius: 0.235,
      tubeRadius: 0.045,
      scale: [1.05, 0.9, 1.4],
    });
    batch.addSphere(['#7A4BD1', navy], {
      radius: 0.24,
      scale: [1.05, 0.9, 0.32],
    });
    batch.addSphere(white, {
      radius: 0.075,
      scale: [1, 0.3, 0.15],
      position: [-0.07, 0.07, 0.068],
      rotation: [-0.1, -0.1, 0.7],
    });
  });
}

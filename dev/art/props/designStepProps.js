import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addStroke } from './reliefs';

const { blue, glass, navy, red, white, wood } = sceneColors;

export function addEasel(batch) {
  [
    [-0.7, 0.2],
    [0.7, 0.2],
    [0, -0.8],
  ].forEach(([x, z]) =>
    batch.addRod(wood, {
      from: [x, 0, z],
      to: [x * 0.2, 3.4, -0.4],
      radius: 0.07,
    }),
  );
  batch.addGroup({ position: [0, 2.05, 0], rotation: [-0.16, 0, 0] }, () => {
    batch.addBox(blue, { size: [1.8, 2.2, 0.14], radius: 0.07 });
    batch.addBox(white, { size: [1.6, 2, 0.12], position: [0, 0, 0.04] });
    [red, white, red, white, red].forEach((color, ring) =>
      batch.addDisc(color, {
        radius: 0.6 - ring * 0.12,
        height: 0.04 + ring * 0.015,
        position: [0, 0.3, 0.1],
        rotation: [Math.PI / 2, 0, 0],
      }),
    );
    [-0.52, -0.76].forEach((y, line) =>
      addStroke(
        batch,
        navy,
        [
          [-0.55, y],
          [0.55 - line * 0.4, y],
        ],
        0.045,
        { position: [0, 0, 0.1] },
      ),
    );
  });
}

export function addToyCar(batch) {
  batch.addBox(red, {
    size: [1.2, 0.34, 0.6],
    radius: 0.14,
    position: [0, 0.32, 0],
  });
  batch.addBox(red, {
    size: [0.7, 0.5, 0.54],
    radius: 0.18,
    position: [-0.08, 0.56, 0],
  });
  batch.addBox(glass, {
    size: [0.48, 0.22, 0.58],
    radius: 0.08,
    position: [-0.08, 0.61, 0],
  });
  [-0.34, 0.34].forEach(x => {
    batch.addTorus(navy, {
      radius: 0.11,
      tubeRadius: 0.07,
      position: [x, 0.18, 0.3],
    });
    batch.addSphere(white, { radius: 0.08, position: [x, 0.18, 0.3] });
  });
}

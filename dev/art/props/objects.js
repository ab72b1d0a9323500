/** Objects about 2 units tall, centred on the origin, that several artworks share. */
import { GEAR_OUTLINE } from '../../../src/modeling/shapes/outlines';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addPlate, addStroke } from './reliefs';

const {
  darkWood,
  navy,
  orange,
  pink,
  red,
  silver,
  slate,
  white,
  wood,
  yellow,
} = sceneColors;

export function addHammer(batch) {
  batch.addBox([darkWood, wood], {
    size: [0.24, 1.6, 0.24],
    radius: 0.1,
    position: [0, -0.15, 0],
  });
  batch.addBox(red, {
    size: [0.33, 0.75, 0.32],
    radius: 0.14,
    position: [0, -0.62, 0],
  });
  batch.addBox([slate, silver], {
    size: [1, 0.48, 0.44],
    radius: 0.1,
    position: [0, 0.58, 0],
  });
  [-1, 1].forEach(side =>
    batch.addBox([silver, white], {
      size: [0.26, 0.6, 0.54],
      radius: 0.1,
      position: [side * 0.5, 0.58, 0],
    }),
  );
}

export function addLightBulb(batch) {
  batch.addSphere(['#FFC21F', '#FFF07A'], {
    radius: 0.6,
    position: [0, 0.3, 0],
  });
  batch.addCylinder('#FFC21F', {
    radius: 0.27,
    taper: 1.65,
    height: 0.45,
    position: [0, -0.52, 0],
  });
  [0, 1, 2].forEach(ring =>
    batch.addSphere(ring < 2 ? silver : slate, {
      radius: 0.32 - ring * ring * 0.03,
      scale: [1, 0.38, 1],
      position: [0, -0.56 - ring * 0.15, 0],
    }),
  );
  addStroke(
    batch,
    white,
    [
      [-0.38, 0.36],
      [-0.31, 0.54],
      [-0.15, 0.66],
    ],
    0.055,
    { position: [0, 0, 0.48] },
  );
  addStroke(
    batch,
    orange,
    [
      [-0.08, -0.3],
      [-0.2, 0.12],
      [-0.08, 0.1],
      [0, 0.2],
      [0.08, 0.1],
      [0.2, 0.12],
      [0.08, -0.3],
    ],
    0.035,
    { position: [0, 0, 0.6] },
  );
}

export function addPencil(batch) {
  batch.addCylinder(yellow, {
    radius: 0.17,
    height: 1.2,
    position: [0, -0.55, 0],
  });
  batch.addCylinder(silver, {
    radius: 0.18,
    height: 0.14,
    position: [0, 0.65, 0],
  });
  batch.addDisc(pink, { radius: 0.17, height: 0.24, position: [0, 0.79, 0] });
  batch.addRod('#F2C594', {
    from: [0, -0.55, 0],
    to: [0, -0.85, 0],
    radius: 0.17,
    taper: 0.4,
  });
  batch.addRod(navy, {
    from: [0, -0.85, 0],
    to: [0, -1.03, 0],
    radius: 0.07,
    taper: 0,
  });
}

export function addGear(batch, color) {
  addPlate(batch, color, {
    outline: GEAR_OUTLINE,
    cornerRadius: 0.08,
    depth: 0.15,
  });
  batch.addTorus(white, { radius: 0.36, tubeRadius: 0.1 });
  batch.addSphere(navy, { radius: 0.32, scale: [1, 1, 0.1] });
}

/** Its brim lies at y = 0 and it fits a hero's skull. */
export function addHardHat(batch) {
  const shell = ['#FFB514', '#FFDE4D'];
  batch.addSphere(shell, {
    radius: 0.88,
    isHemisphere: true,
    scale: [1, 0.9, 0.92],
  });
  batch.addDisc('#FFC21F', {
    radius: 0.98,
    height: 0.11,
    scale: [1, 1, 0.96],
    position: [0, -0.04, 0.08],
  });
  batch.addSphere('#FFB514', {
    radius: 0.98,
    scale: [1, 0.04, 0.96],
    position: [0, -0.04, 0.08],
  });
  [-0.36, 0, 0.36].forEach(x =>
    batch.addTorus('#FFE56B', {
      radius: 0.78 - Math.abs(x) * 0.24,
      tubeRadius: x === 0 ? 0.1 : 0.06,
      arc: Math.PI,
      position: [x, 0, 0],
      rotation: [0, Math.PI / 2, 0],
    }),
  );
}

import { addTaperedTube } from '../../../../components/viewport/shapes/addTaperedTube';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import { addEyes } from './addEyes';

const { cream, yellow } = sceneColors;
const SCALES = ['#E5385A', '#FF6B62'];
const WING_OUTLINE = [
  [0, 0],
  [0.3, -0.08],
  [0.42, 0.1],
  [0.66, 0.04],
  [0.74, 0.28],
  [1.05, 0.32],
  [0.86, 0.66],
  [0.5, 0.8],
  [0.2, 0.5],
];

function addHead(batch) {
  batch.addSphere(SCALES, { radius: 0.44, scale: [1.08, 0.95, 0.95] });
  batch.addSphere('#FF8F7D', {
    radius: 0.25,
    scale: [1.25, 0.78, 1],
    position: [0, -0.16, 0.32],
  });
  batch.addTorus('#7A1633', {
    radius: 0.15,
    tubeRadius: 0.018,
    arc: 1.8,
    position: [0, -0.08, 0.55],
    rotation: [0, 0, 3.81],
  });
  addEyes(batch, { position: [0.2, 0.11, 0.35], radius: 0.08 });
  [-1, 1].forEach(side =>
    batch.addRod(cream, {
      from: [side * 0.22, 0.3, 0],
      to: [side * 0.38, 0.7, -0.05],
      radius: 0.11,
      taper: 0.15,
    }),
  );
  batch.addRod(yellow, {
    from: [0, 0.34, 0.1],
    to: [0, 0.58, 0.1],
    radius: 0.09,
    taper: 0,
  });
}

function addBody(batch) {
  batch.addSphere(SCALES, { radius: 0.36, scale: [1, 1.15, 0.95] });
  batch.addSphere(yellow, {
    radius: 0.25,
    scale: [1, 1.2, 0.6],
    position: [0, -0.04, 0.23],
  });
  addTaperedTube(
    batch,
    SCALES[0],
    [
      [0.1, -0.2, 0.17],
      [0.5, -0.38, 0.11],
      [0.8, -0.22, 0.05],
    ],
    { position: [0, 0, -0.1] },
  );
  batch.addRod(yellow, {
    from: [0.77, -0.25, -0.1],
    to: [1, -0.02, -0.1],
    radius: 0.13,
    taper: 0,
  });
  [-1, 1].forEach(side => {
    batch.addSphere(SCALES, {
      radius: 0.12,
      scale: [1, 1.3, 1.2],
      position: [side * 0.22, -0.4, 0.14],
    });
    batch.addSphere(SCALES, {
      radius: 0.08,
      scale: [1.8, 1, 1],
      position: [side * 0.34, 0.1, 0.2],
      rotation: [0, 0, -side * 0.5],
    });
  });
  batch.addGroup({ position: [0, 0.64, 0.08], rotation: [0, 0, 0.1] }, () =>
    addHead(batch),
  );
}

export function addDragon(assembler) {
  const getHoverHeight = seconds => Math.sin(seconds * 2) * 0.08;
  assembler.addMovingPart({
    addShapes: addBody,
    animate(body, seconds) {
      body.position.y = getHoverHeight(seconds);
    },
  });
  [-1, 1].forEach(side =>
    assembler.addMovingPart({
      position: [side * 0.25, 0, -0.2],
      addShapes: wing =>
        wing.addPrism(['#FF9F2E', yellow], {
          outline: WING_OUTLINE,
          depth: 0.06,
          rotation: [0, side < 0 ? Math.PI : 0, 0],
        }),
      animate(wing, seconds) {
        wing.position.y = getHoverHeight(seconds);
        wing.rotation.z = side * (Math.cos(seconds * 6) - 1) * 0.25;
      },
    }),
  );
}

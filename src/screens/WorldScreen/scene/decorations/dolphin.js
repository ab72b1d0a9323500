import { sceneColors } from '../../../../modeling/shapes/sceneColors';
import { addEyes } from './addEyes';
import { addRipple } from './addRipple';
import { addTaperedTube } from '../../../../components/viewport/shapes/addTaperedTube';

const SKIN = '#8577F2';
const BELLY = '#F4F1FF';
const FIN_OUTLINE = [
  [-0.22, 0],
  [0.25, 0],
  [0.05, 0.26],
  [-0.3, 0.4],
  [-0.2, 0.18],
];

/** Arches toward +X. */
function addBody(batch) {
  addTaperedTube(batch, SKIN, [
    [-0.85, 0.42, 0.06],
    [-0.66, 0.85, 0.17],
    [-0.25, 1.16, 0.31],
    [0.25, 1.22, 0.37],
    [0.55, 1.14, 0.35],
  ]);
  batch.addSphere(BELLY, {
    radius: 0.28,
    scale: [1.9, 0.85, 1],
    position: [0.24, 1.03, 0.06],
  });
  batch.addPrism(SKIN, {
    outline: FIN_OUTLINE,
    depth: 0.09,
    position: [-0.08, 1.48, 0],
    rotation: [0, 0, 0.2],
  });
  batch.addGroup(
    { position: [0.55, 1.14, 0], rotation: [0.15, 0.7, 0] },
    () => {
      batch.addSphere([BELLY, SKIN], {
        radius: 0.14,
        scale: [1.1, 0.8, 2],
        position: [0, -0.12, 0.36],
      });
    },
  );
  batch.addGroup({ position: [0.55, 1.14, 0], rotation: [0, 0.35, 0] }, () =>
    addEyes(batch, { position: [0.14, 0.1, 0.295], radius: 0.065 }),
  );
  [-1, 1].forEach(side => {
    batch.addSphere(SKIN, {
      radius: 0.12,
      scale: [2.2, 0.9, 0.6],
      position: [-0.87 + side * 0.18, 0.33, 0],
      rotation: [0, 0, -side * 0.55],
    });
    batch.addSphere(SKIN, {
      radius: 0.11,
      scale: [1, 2.3, 0.5],
      position: [0.1, 0.88, side * 0.36],
      rotation: [-side * 0.4, 0, -0.7],
    });
  });
}

export function addDolphin(assembler) {
  addRipple(assembler, 0.95);
  [
    [-0.5, 0.16, 0.1],
    [-0.25, 0.36, 0.07],
    [-1.15, 0.7, 0.06],
  ].forEach(([x, y, radius]) =>
    assembler.batch.addSphere(sceneColors.white, {
      radius,
      position: [x, y, 0.2],
    }),
  );
  assembler.addMovingPart({
    addShapes: addBody,
    animate(dolphin, seconds) {
      dolphin.position.y = Math.cos(seconds * 1.8) * 0.15 - 0.15;
      dolphin.rotation.z = -Math.sin(seconds * 1.8) * 0.2;
    },
  });
}

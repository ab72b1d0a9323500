import { mixColors } from '../../shapes/mixColors';
import {
  addClosedEye,
  addLashedEye,
  addOpenEye,
  addStarryEye,
  defineEyes,
} from './eyes';
import {
  addCatSmile,
  addCheekySmile,
  addClosedSmile,
  addGasp,
  addGrin,
  addLaugh,
  addOpenSmile,
} from './mouths';
import {
  EYE_X,
  getFaceTransform,
  INK,
  SIDES,
  SKULL_RADIUS,
  SKULL_SIZE,
} from './skull';

function addFreckles(batch, { skin }, side) {
  const color = mixColors(skin, '#6E2A10', 0.75);
  [
    [0.2, -0.26],
    [0.31, -0.3],
    [0.42, -0.3],
    [0.5, -0.34],
    [0.54, -0.26],
  ].forEach(([x, y]) =>
    batch.addGroup(getFaceTransform(side * x, y), () =>
      batch.addSphere(color, {
        radius: 0.021,
        position: [0, 0, x > 0.4 ? 0.014 : 0],
      }),
    ),
  );
}

function addWhiskers(batch, _colors, side) {
  [-1, 0, 1].forEach(row =>
    batch.addGroup(
      getFaceTransform(
        side * (0.5 - Math.abs(row) * 0.015),
        -0.3 + row * 0.062,
      ),
      () =>
        batch.addSphere(INK, {
          radius: 0.12,
          scale: [1, 0.13, 0.2],
          position: [0, 0, 0.016],
          rotation: [0, 0, side * (row * 0.25 + 0.1)],
        }),
    ),
  );
}

/** `browTilt` lowers the brows' inner ends, in radians. */
function defineHead({
  addEyes,
  addMouth,
  addCheekMarks,
  noseColor,
  browTilt = -0.1,
}) {
  function addFace(batch, colors, expression) {
    const { skin } = colors;
    const isSurprised = expression === 'surprised';
    batch.addBox([mixColors(skin, '#FFA070', 0.22), skin], {
      size: SKULL_SIZE,
      radius: SKULL_RADIUS,
    });
    batch.addSphere(noseColor ?? mixColors(skin, '#D9482F', 0.22), {
      radius: 0.07,
      scale: [1.15, 0.8, 0.9],
      ...getFaceTransform(0, -0.19),
    });
    batch.addGroup(getFaceTransform(0, -0.3), () =>
      (isSurprised ? addGasp : addMouth)(batch),
    );
    SIDES.forEach(side => {
      batch.addSphere(skin, {
        radius: 0.16,
        scale: [0.8, 1, 0.65],
        position: [side * 0.76, -0.12, 0.04],
      });
      batch.addSphere(mixColors(skin, '#FF5C70', 0.33), {
        radius: 0.13,
        scale: [1, 0.68, 0.2],
        ...getFaceTransform(side * 0.49, -0.29),
      });
      batch.addGroup(
        getFaceTransform(side * EYE_X, isSurprised ? 0.24 : 0.2),
        () =>
          batch.addGroup({ rotation: [0, 0, side * browTilt] }, () =>
            batch.addTorus(INK, {
              radius: 0.17,
              tubeRadius: browTilt > 0 ? 0.036 : 0.022,
              arc: 1.2,
              position: [0, -0.15, 0.004],
              rotation: [0, 0, 0.97],
            }),
          ),
      );
      addCheekMarks?.(batch, colors, side);
    });
  }
  return { addFace, addEyes };
}

/** Every head has the same skull. The eyes are added apart from the face so that they can blink. */
export const HEADS = {
  plain: defineHead({
    addEyes: defineEyes(addOpenEye),
    addMouth: addOpenSmile,
  }),
  lashes: defineHead({
    addEyes: defineEyes(addLashedEye),
    addMouth: addOpenSmile,
  }),
  freckles: defineHead({
    addEyes: defineEyes((batch, side) =>
      addOpenEye(batch, side, ['#2FA86B', '#08201C']),
    ),
    addMouth: addClosedSmile,
    addCheekMarks: addFreckles,
  }),
  wink: defineHead({
    addEyes: defineEyes(addOpenEye, addClosedEye),
    addMouth: addCheekySmile,
  }),
  laughing: defineHead({
    addEyes: defineEyes(addClosedEye),
    addMouth: addLaugh,
  }),
  determined: defineHead({
    addEyes: defineEyes(addOpenEye),
    addMouth: addGrin,
    browTilt: 0.26,
  }),
  starry: defineHead({ addEyes: defineEyes(addStarryEye), addMouth: addLaugh }),
  whiskers: defineHead({
    addEyes: defineEyes((batch, side) =>
      addLashedEye(batch, side, ['#2B8DE9', '#0A1230']),
    ),
    addMouth: addCatSmile,
    addCheekMarks: addWhiskers,
    noseColor: '#FF5C9A',
  }),
};

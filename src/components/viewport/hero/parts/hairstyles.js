import { mixColors } from '../../shapes/mixColors';
import { sceneColors } from '../../shapes/sceneColors';
import { SIDES } from './heads';

const GOLDEN_ANGLE = 2.39996;

const createSheen = hair => [hair, mixColors(hair, '#E8C8FF', 0.035)];

/** Covers the crown and the back of the skull. */
export function addScalp(batch, color) {
  batch.addBox(color, {
    size: [1.68, 1.3, 1.36],
    radius: 0.62,
    position: [0, 0.17, -0.09],
  });
}

/** An ellipsoid lock of hair at `position`, rolled by `roll` and turned to follow the skull. */
export function addLock(batch, color, position, [width, height], roll) {
  batch.addSphere(color, {
    radius: width,
    scale: [1, height / width, 0.22 / width],
    position,
    rotation: [-0.45, position[0] * 0.85, roll],
  });
}

function addPuffs(batch, { hair }) {
  const color = createSheen(hair);
  addScalp(batch, color);
  SIDES.forEach(side => {
    addLock(batch, color, [side * 0.37, 0.46, 0.39], [0.47, 0.25], -side * 0.5);
    batch.addGroup(
      { position: [side * 0.66, 0.76, -0.05], rotation: [0, 0, -side * 0.7] },
      () => {
        batch.addSphere(color, { radius: 0.36, position: [0, 0.08, 0] });
        for (let index = 0; index < 11; index++) {
          const y = 1 - index / 7.5;
          const ringRadius = Math.sqrt(1 - y * y) * 0.25;
          const angle = index * GOLDEN_ANGLE;
          batch.addSphere(color, {
            radius: 0.18,
            position: [
              Math.sin(angle) * ringRadius,
              0.08 + y * 0.25,
              Math.cos(angle) * ringRadius,
            ],
          });
        }
        batch.addTorus(sceneColors.yellow, {
          radius: 0.29,
          tubeRadius: 0.075,
          position: [0, -0.19, 0.02],
          rotation: [Math.PI / 2, 0, 0],
        });
      },
    );
  });
}

function addSweptHair(batch, { hair }) {
  const color = createSheen(hair);
  addScalp(batch, color);
  addLock(batch, color, [-0.12, 0.57, 0.42], [0.58, 0.27], 0.22);
  addLock(batch, color, [-0.52, 0.38, 0.36], [0.35, 0.18], 0.9);
  addLock(batch, color, [0.54, 0.42, 0.34], [0.36, 0.19], -0.85);
  [
    [-0.3, 0.25],
    [0, 0.45],
    [0.3, 0.7],
  ].forEach(([x, roll]) =>
    addLock(batch, color, [x, 0.73, 0.18], [0.36, 0.15], roll),
  );
}

function addCurls(batch, { hair }) {
  const color = createSheen(hair);
  const curlCount = 30;
  addScalp(batch, hair);
  for (let index = 0; index < curlCount; index++) {
    const y = 1 - (index + 0.5) / curlCount;
    const ringRadius = Math.sqrt(1 - y * y);
    const angle = index * GOLDEN_ANGLE;
    batch.addSphere(color, {
      radius: 0.23,
      position: [
        Math.sin(angle) * ringRadius * 0.63,
        0.49 + y * 0.35,
        Math.cos(angle) * ringRadius * 0.54 - 0.03,
      ],
    });
  }
}

function addBob(batch, { hair }) {
  const color = createSheen(hair);
  batch.addBox(color, {
    size: [1.84, 1.5, 1.36],
    radius: 0.6,
    position: [0, 0.08, -0.14],
  });
  [-0.42, -0.14, 0.14, 0.42].forEach(x =>
    addLock(batch, color, [x, 0.47, 0.47 - x * x * 0.5], [0.24, 0.3], x * 0.7),
  );
  SIDES.forEach(side =>
    batch.addSphere(color, {
      radius: 0.6,
      scale: [0.38, 1, 0.65],
      position: [side * 0.76, -0.1, 0.1],
      rotation: [0, 0, side * 0.06],
    }),
  );
}

function addSpikes(batch, { hair }) {
  const color = [hair, mixColors(hair, '#FFC27A', 0.16)];
  const profile = [
    [0.2, 0],
    [0.26, 0.16],
    [0.2, 0.36],
    [0.08, 0.56],
    [0, 0.62],
  ];
  addScalp(batch, hair);
  [
    [-0.5, 0.02],
    [-0.2, 0.16],
    [0.14, 0.18],
    [0.48, 0.04],
    [-0.3, -0.3],
    [0.02, -0.16],
    [0.32, -0.32],
  ].forEach(([x, z]) =>
    batch.addLathe(color, {
      profile,
      position: [x, 0.66 - x * x * 0.5, z],
      rotation: [z, 0, -x * 1.1 - 0.15],
    }),
  );
  SIDES.forEach(side =>
    addLock(batch, hair, [side * 0.6, 0.3, 0.3], [0.28, 0.15], -side * 1.1),
  );
}

function addHeadscarf(batch, { hair }) {
  const color = [hair, mixColors(hair, sceneColors.white, 0.08)];
  batch.addBox(color, {
    size: [1.86, 1.68, 1.42],
    radius: 0.71,
    position: [0, 0.03, -0.13],
  });
  batch.addTorus(color, {
    radius: 0.7,
    tubeRadius: 0.14,
    scale: [1.12, 0.95, 1.5],
    position: [0, -0.02, 0.25],
    rotation: [0.1, 0, 0],
  });
  batch.addTorus(sceneColors.pink, {
    radius: 0.6,
    tubeRadius: 0.085,
    arc: Math.PI,
    scale: [1.13, 0.78, 1.4],
    position: [0, 0.02, 0.37],
    rotation: [0.26, 0, 0],
  });
  batch.addTorus(color, {
    radius: 0.38,
    tubeRadius: 0.16,
    position: [0, -0.72, 0.03],
    rotation: [Math.PI / 2 + 0.15, 0, 0],
  });
  batch.addSphere(color, {
    radius: 0.27,
    scale: [0.6, 1, 0.32],
    position: [-0.22, -0.98, 0.38],
    rotation: [0, -0.3, -0.2],
  });
}

export const HAIRSTYLES = {
  puffs: addPuffs,
  swept: addSweptHair,
  curls: addCurls,
  bob: addBob,
  spikes: addSpikes,
  headscarf: addHeadscarf,
};

import { mixColors } from '../../../shapes/mixColors';
import { SIDES } from '../skull';
import {
  addLock,
  addScalp,
  addSideParting,
  createSheen,
  listSpherePoints,
} from './hairShapes';

export function addSweptHair(batch, { hair }, { isCovered }) {
  const color = createSheen(hair);
  addScalp(batch, color);
  addSideParting(batch, color);
  if (!isCovered) {
    [
      [-0.3, 0.25],
      [0, 0.45],
      [0.3, 0.7],
    ].forEach(([x, roll]) =>
      addLock(batch, color, [x, 0.73, 0.18], [0.36, 0.15], roll),
    );
  }
}

function addCurlyHairline(batch, color, radius) {
  [-1.42, -1.05, -0.66, -0.22, 0.22, 0.66, 1.05, 1.42].forEach(angle =>
    batch.addSphere(color, {
      radius,
      position: [
        Math.sin(angle) * 0.7,
        0.22 + Math.cos(angle) * (radius + 0.1),
        Math.cos(angle) * 0.46,
      ],
    }),
  );
}

export function addCurls(batch, { hair }, { isCovered }) {
  const color = createSheen(hair);
  addScalp(batch, hair);
  if (isCovered) {
    addCurlyHairline(batch, color, 0.18);
    return;
  }
  listSpherePoints(30, 0).forEach(([x, y, z]) =>
    batch.addSphere(color, {
      radius: 0.23,
      position: [x * 0.63, 0.49 + y * 0.35, z * 0.54 - 0.03],
    }),
  );
}

export function addAfro(batch, { hair }, { isCovered }) {
  const color = createSheen(hair);
  addScalp(batch, hair);
  addCurlyHairline(batch, color, 0.21);
  if (isCovered) {
    [1.75, 2.2, 2.65, 3.14, 3.63, 4.08, 4.53].forEach(angle =>
      batch.addSphere(color, {
        radius: 0.36,
        position: [
          Math.sin(angle) * 0.76,
          0.08 + Math.cos(angle) * 0.16,
          Math.cos(angle) * 0.5 - 0.14,
        ],
      }),
    );
    return;
  }
  batch.addSphere(hair, {
    radius: 0.9,
    scale: [1.05, 0.98, 0.72],
    position: [0, 0.42, -0.24],
  });
  listSpherePoints(34, -0.62)
    .filter(([, y, z]) => z < 0.45 || y > 0.2)
    .forEach(([x, y, z]) =>
      batch.addSphere(color, {
        radius: 0.34,
        position: [x * 0.78, 0.42 + y * 0.7, z * 0.48 - 0.24],
      }),
    );
}

export function addSpikes(batch, { hair }, { isCovered }) {
  const color = [hair, mixColors(hair, '#FFC27A', 0.16)];
  const profile = [
    [0.2, 0],
    [0.26, 0.16],
    [0.2, 0.36],
    [0.08, 0.56],
    [0, 0.62],
  ];
  addScalp(batch, hair);
  SIDES.forEach(side =>
    addLock(batch, hair, [side * 0.6, 0.3, 0.3], [0.28, 0.15], -side * 1.1),
  );
  [-0.3, 0.02, 0.32].forEach(x =>
    addLock(batch, hair, [x, 0.55, 0.38 - x * x * 0.5], [0.26, 0.19], 0.7),
  );
  if (isCovered) {
    return;
  }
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
}

export function addBuzzCut(batch, { hair }) {
  batch.addBox(hair, {
    size: [1.64, 1.2, 1.34],
    radius: 0.59,
    position: [0, 0.14, -0.08],
  });
  batch.addSphere(hair, {
    radius: 0.73,
    scale: [1, 0.44, 0.86],
    position: [0, 0.46, -0.01],
  });
}

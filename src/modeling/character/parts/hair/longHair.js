import { mixColors } from '../../../shapes/mixColors';
import { sceneColors } from '../../../shapes/sceneColors';
import { SIDES } from '../skull';
import {
  addCentreParting,
  addLock,
  addScalp,
  addSideParting,
  createSheen,
  listSpherePoints,
} from './hairShapes';

const { pink, teal, yellow } = sceneColors;

function addHairTie(batch, color, radius, y) {
  batch.addTorus(color, {
    radius,
    tubeRadius: 0.075,
    position: [0, y, 0],
    rotation: [Math.PI / 2, 0, 0],
  });
}

export function addPuffs(batch, { hair }, { isCovered }) {
  const color = createSheen(hair);
  addScalp(batch, color);
  addCentreParting(batch, color);
  SIDES.forEach(side =>
    batch.addGroup(
      isCovered
        ? {
            position: [side * 0.86, -0.26, -0.3],
            rotation: [0, 0, -side * 1.9],
            scale: 0.85,
          }
        : {
            position: [side * 0.66, 0.76, -0.05],
            rotation: [0, 0, -side * 0.7],
          },
      () => {
        batch.addSphere(color, { radius: 0.36, position: [0, 0.08, 0] });
        listSpherePoints(11, -0.4).forEach(([x, y, z]) =>
          batch.addSphere(color, {
            radius: 0.18,
            position: [x * 0.25, 0.08 + y * 0.25, z * 0.25],
          }),
        );
        addHairTie(batch, yellow, 0.29, -0.19);
      },
    ),
  );
}

export function addBob(batch, { hair }) {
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

export function addPonytail(batch, { hair }, { isCovered }) {
  const color = createSheen(hair);
  const profile = [
    [0, -1.15],
    [0.09, -1.03],
    [0.24, -0.78],
    [0.32, -0.48],
    [0.28, -0.2],
    [0.15, 0.02],
    [0, 0.08],
  ];
  addScalp(batch, color);
  addSideParting(batch, color);
  batch.addGroup(
    isCovered
      ? {
          position: [-0.6, -0.12, -0.42],
          rotation: [0, -0.5, 0.9],
          scale: 0.85,
        }
      : { position: [-0.52, 0.7, -0.28], rotation: [0, -0.3, 0.7] },
    () => {
      addHairTie(batch, pink, 0.19, 0.08);
      batch.addSphere(color, { radius: 0.27, position: [-0.04, 0.28, 0] });
      batch.addLathe(color, {
        profile,
        position: [-0.08, 0.44, 0],
        rotation: [0, 0, -1.1],
      });
    },
  );
}

export function addLongHair(batch, { hair }) {
  const color = createSheen(hair);
  addScalp(batch, color);
  addCentreParting(batch, color);
  [-1.3, -0.68, 0, 0.68, 1.3].forEach(angle =>
    batch.addSphere(color, {
      radius: 0.85,
      scale: [0.42, 1, 0.38],
      position: [Math.sin(angle) * 0.66, -0.3, -0.2 - Math.cos(angle) * 0.3],
      rotation: [0, 0, angle * 0.09],
    }),
  );
  SIDES.forEach(side =>
    batch.addSphere(color, {
      radius: 0.27,
      scale: [1.15, 0.8, 0.9],
      position: [side * 0.82, -0.86, -0.3],
      rotation: [0, 0, side * 0.5],
    }),
  );
}

export function addPlaits(batch, { hair }) {
  const color = createSheen(hair);
  addScalp(batch, color);
  addCentreParting(batch, color);
  SIDES.forEach(side =>
    batch.addGroup(
      {
        position: [side * 0.72, -0.24, -0.2],
        rotation: [0.08, 0, side * 0.42],
      },
      () => {
        [0, 1, 2].forEach(index =>
          batch.addSphere(color, {
            radius: 0.2 - index * 0.015,
            scale: [1.1, 0.9, 1],
            position: [0, -index * 0.21, 0],
            rotation: [0, 0, index % 2 ? 0.6 : -0.6],
          }),
        );
        addHairTie(batch, teal, 0.09, -0.58);
        batch.addSphere(color, {
          radius: 0.13,
          scale: [1, 1.4, 1],
          position: [0, -0.73, 0],
        });
      },
    ),
  );
}

function addLoc(batch, color, length, transform) {
  batch.addGroup(transform, () =>
    batch.addLathe(color, {
      profile: [
        [0, -length],
        [0.09, -length + 0.04],
        [0.125, -length + 0.14],
        [0.125, -0.04],
        [0, 0.1],
      ],
    }),
  );
}

export function addLocs(batch, { hair }, { isCovered }) {
  const color = [mixColors(hair, '#FFB060', 0.07), hair];
  addScalp(batch, hair);
  for (let index = 0; index < 11; index++) {
    const angle = 1.72 + index * 0.284;
    addLoc(batch, color, index % 2 ? 1.1 : 0.98, {
      position: [Math.sin(angle) * 0.73, 0.42, Math.cos(angle) * 0.6 - 0.09],
      rotation: [-0.22, angle, 0],
    });
  }
  SIDES.forEach(side => {
    addLoc(batch, color, 0.62, {
      position: [side * 0.58, 0.5, 0.3],
      rotation: [-0.15, 0, side * 0.45],
    });
    addLoc(batch, color, 0.56, {
      position: [side * 0.27, 0.64, 0.4],
      rotation: [-0.3, 0, side * 0.7],
    });
    addLoc(batch, color, 0.44, {
      position: [side * 0.05, 0.68, 0.43],
      rotation: [-0.55, 0, side * 0.5],
    });
  });
  if (!isCovered) {
    [-0.72, -0.42, -0.13, 0.16, 0.44].forEach(pitch =>
      batch.addTorus(hair, {
        radius: 0.74,
        tubeRadius: 0.125,
        arc: 2.5,
        scale: [1.03, 0.9, 1],
        position: [0, 0.13, -0.09],
        rotation: [pitch, 0, 0.32],
      }),
    );
  }
}

/** Accessories that leave the hair as it is, and follow the hairstyle's `fit`. */
import { sceneColors } from '../../../shapes/sceneColors';
import { SIDES } from '../skull';

const { glass, gold, navy, pink, sky, teal, white, yellow } = sceneColors;

export function addHearingAids(batch, { fit }) {
  SIDES.forEach(side =>
    batch.addGroup(
      {
        position: [side * fit.earX, -0.11, 0.14],
        rotation: [0, side * 0.55, 0],
        scale: 1.1,
      },
      () => {
        batch.addTorus(teal, {
          radius: 0.14,
          tubeRadius: 0.05,
          arc: 2.4,
          position: [0, 0.02, -0.02],
          rotation: [0, 0, side > 0 ? -0.6 : 1.34],
        });
        batch.addSphere(teal, {
          radius: 0.072,
          scale: [1, 1.5, 1],
          position: [side * 0.13, -0.02, -0.02],
        });
        batch.addSphere(yellow, {
          radius: 0.035,
          position: [side * 0.13, 0, 0.04],
        });
        batch.addRod(white, {
          from: [-side * 0.02, 0.15, -0.01],
          to: [0, 0, 0.03],
          radius: 0.028,
        });
        batch.addSphere(sky, {
          radius: 0.065,
          scale: [1, 1, 1.5],
          position: [0, -0.03, -0.02],
        });
      },
    ),
  );
}

export function addHeadphones(batch, { fit }) {
  const cupX = fit.earX + 0.05;
  batch.addTorus(yellow, {
    radius: cupX + 0.03,
    tubeRadius: 0.075,
    arc: Math.PI,
    scale: [
      1,
      (0.92 * fit.scale + fit.fringeDepth + fit.bandZ / 4) / (cupX + 0.03),
      1.6,
    ],
    position: [0, 0, 0.05],
    rotation: [fit.bandZ, 0, 0],
  });
  SIDES.forEach(side => {
    batch.addBox(yellow, {
      size: [0.3, 0.56, 0.52],
      radius: 0.14,
      position: [side * cupX, -0.1, 0.06],
    });
    batch.addSphere(teal, {
      radius: 0.18,
      scale: [0.55, 1, 1],
      position: [side * (cupX + 0.14), -0.1, 0.06],
    });
  });
}

export function addCatEars(batch, { fit }) {
  const profile = [
    [0.27, 0],
    [0.24, 0.2],
    [0.12, 0.42],
    [0.05, 0.49],
    [0, 0.5],
  ];
  batch.addGroup({ scale: fit.scale, position: [0, 0, fit.bandZ] }, () => {
    batch.addTorus(pink, {
      radius: 0.84,
      tubeRadius: 0.07,
      arc: 2.2,
      rotation: [0, 0, 0.47],
      scale: [1, 1, 1.3],
      position: [0, 0.02, 0.08],
    });
    SIDES.forEach(side =>
      batch.addGroup(
        { position: [side * 0.5, 0.7, 0.1], rotation: [0, 0, -side * 0.5] },
        () => {
          batch.addLathe(white, { profile, scale: [1, 1, 0.5] });
          batch.addLathe(pink, {
            profile,
            scale: [0.62, 0.68, 0.3],
            position: [0, 0.05, 0.085],
          });
        },
      ),
    );
  });
}

export function addGoggles(batch, { fit }) {
  batch.addGroup({ scale: fit.scale }, () => {
    batch.addTorus(navy, {
      radius: 0.8,
      tubeRadius: 0.06,
      scale: [1.03, 0.86, 1.6],
      position: [0, 0.36, -0.06],
      rotation: [Math.PI / 2 - 0.2, 0, 0],
    });
    SIDES.forEach(side =>
      batch.addGroup(
        {
          position: [side * 0.25, 0.54, 0.61 + fit.fringeDepth],
          rotation: [-0.45, side * 0.22, 0],
        },
        () => {
          batch.addTorus(gold, {
            radius: 0.19,
            tubeRadius: 0.06,
            scale: [1, 1, 1.6],
          });
          batch.addRod(navy, {
            from: [0, 0, -0.02],
            to: [0, 0, -0.26],
            radius: 0.2,
          });
          batch.addSphere(glass, {
            radius: 0.18,
            scale: [1, 1, 0.5],
            position: [0, 0, 0.02],
          });
        },
      ),
    );
  });
}

export function addFlower(batch, { fit }) {
  batch.addGroup(
    {
      position: [
        -0.56 * fit.scale,
        0.52 * fit.scale,
        0.5 * fit.scale + fit.fringeDepth,
      ],
      rotation: [-0.4, -0.5, 0],
      scale: 1.2,
    },
    () => {
      for (let petal = 0; petal < 5; petal++) {
        const angle = (petal / 5) * 2 * Math.PI;
        batch.addSphere(white, {
          radius: 0.1,
          scale: [1, 1, 0.5],
          position: [Math.sin(angle) * 0.14, Math.cos(angle) * 0.14, 0],
        });
      }
      batch.addSphere(yellow, {
        radius: 0.085,
        scale: [1, 1, 2.4],
        position: [0, 0, -0.1],
      });
    },
  );
}

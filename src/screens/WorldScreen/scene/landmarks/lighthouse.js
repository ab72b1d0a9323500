import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const { blue, glass, gold, navy, red, rock, white } = sceneColors;
const STRIPE_COUNT = 5;
const STRIPE_HEIGHT = 0.62;
const TOWER_BASE_Y = 0.26;
const DECK_Y = TOWER_BASE_Y + STRIPE_COUNT * STRIPE_HEIGHT;
const RAIL_POST_COUNT = 10;

const getTowerRadius = stripe => 1.05 - stripe * 0.085;

function addLantern(assembler) {
  const { batch } = assembler;
  batch.addDisc(navy, { radius: 0.95, height: 0.18 });
  batch.addTorus(white, {
    radius: 0.86,
    tubeRadius: 0.04,
    position: [0, 0.5, 0],
    rotation: [Math.PI / 2, 0, 0],
  });
  for (let index = 0; index < RAIL_POST_COUNT; index++) {
    const angle = (index / RAIL_POST_COUNT) * 2 * Math.PI;
    batch.addCylinder(white, {
      radius: 0.03,
      height: 0.34,
      position: [Math.sin(angle) * 0.86, 0.16, Math.cos(angle) * 0.86],
    });
  }
  assembler.addMovingPart({
    isLit: false,
    addShapes(lamp) {
      lamp.addCylinder(['#FFF7B8', '#FFC933'], {
        radius: 0.48,
        height: 1.05,
        position: [0, 0.15, 0],
      });
      [0, 1, 2].forEach(index =>
        lamp.addBox('#F59A1B', {
          size: [1, 1, 0.06],
          position: [0, 0.66, 0],
          rotation: [0, (index * Math.PI) / 3, 0],
        }),
      );
    },
    animate(lamp, seconds) {
      lamp.rotation.y = seconds * 0.7;
    },
  });
  batch.addLathe(['#E0323F', '#FF6A62'], {
    profile: [
      [0.7, 0],
      [0.72, 0.1],
      [0.38, 0.42],
      [0, 0.85],
    ],
    position: [0, 1.15, 0],
  });
  batch.addSphere(gold, { radius: 0.14, position: [0, 2.02, 0] });
}

/** The Challenges zone: a striped lighthouse with a turning lamp. */
export function addLighthouse(assembler) {
  const { batch } = assembler;
  assembler.addShadow({ radius: 1.8 });
  batch.addDisc(rock, { radius: 1.3, height: TOWER_BASE_Y });
  for (let stripe = 0; stripe < STRIPE_COUNT; stripe++) {
    batch.addLathe(stripe % 2 === 0 ? red : white, {
      profile: [
        [getTowerRadius(stripe), 0],
        [getTowerRadius(stripe + 1), STRIPE_HEIGHT],
      ],
      position: [0, TOWER_BASE_Y + stripe * STRIPE_HEIGHT, 0],
    });
  }
  batch.addBox(white, {
    size: [0.68, 1.1, 0.4],
    radius: 0.19,
    position: [0, 0.55, 0.88],
  });
  batch.addBox(blue, {
    size: [0.48, 0.98, 0.4],
    radius: 0.19,
    position: [0, 0.5, 0.96],
  });
  [
    [1.82, 0.84],
    [2.44, 0.76],
  ].forEach(([y, z]) => {
    batch.addTorus(navy, {
      radius: 0.16,
      tubeRadius: 0.045,
      position: [0, y, z],
    });
    batch.addSphere(glass, {
      radius: 0.15,
      scale: [1, 1, 0.4],
      position: [0, y, z],
    });
  });
  batch.addGroup({ position: [0, DECK_Y, 0] }, () => addLantern(assembler));
}

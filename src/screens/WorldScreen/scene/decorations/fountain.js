import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const { navy, orange, white, yellow } = sceneColors;
const WATER = '#3FB6F7';
const STONE = ['#BDB8EA', white];
const JET_COUNT = 4;

function addDuck(batch) {
  batch.addGroup({ position: [0, 0, 0.58], scale: 1.1 }, () => {
    batch.addSphere(yellow, {
      radius: 0.18,
      scale: [1.35, 0.9, 1],
      position: [0, 0.08, 0],
    });
    batch.addRod(yellow, {
      from: [-0.15, 0.1, 0],
      to: [-0.32, 0.27, 0],
      radius: 0.1,
      taper: 0,
    });
    batch.addSphere(yellow, { radius: 0.135, position: [0.12, 0.3, 0] });
    batch.addSphere(orange, {
      radius: 0.06,
      scale: [1.5, 0.65, 1.2],
      position: [0.27, 0.28, 0],
    });
    [-1, 1].forEach(side =>
      batch.addSphere(navy, {
        radius: 0.028,
        position: [0.17, 0.35, side * 0.105],
      }),
    );
  });
}

function addJets(batch) {
  batch.addSphere('#B5E8FF', {
    radius: 0.11,
    scale: [1, 3.4, 1],
    position: [0, 0.36, 0],
  });
  for (let jet = 0; jet < JET_COUNT; jet++) {
    batch.addGroup(
      { rotation: [0, (jet / JET_COUNT) * 2 * Math.PI + 0.5, 0] },
      () =>
        batch.addTorus(['#6CCBFF', '#D5F3FF'], {
          radius: 0.2,
          tubeRadius: 0.05,
          arc: Math.PI,
          scale: [1, 2.2, 1],
          position: [0.22, 0.1, 0],
        }),
    );
  }
}

export function addFountain(assembler) {
  const { batch } = assembler;
  assembler.addShadow({ radius: 1.2 });
  batch.addLathe(STONE, {
    profile: [
      [0.98, 0],
      [1, 0.3],
      [0.92, 0.38],
      [0.84, 0.24],
    ],
  });
  batch.addLathe(WATER, {
    profile: [
      [0.88, 0.27],
      [0, 0.27],
    ],
  });
  batch.addLathe(STONE, {
    profile: [
      [0.22, 0.25],
      [0.12, 0.7],
      [0.44, 0.9],
      [0.5, 1.05],
      [0.42, 1.02],
    ],
  });
  batch.addLathe(WATER, {
    profile: [
      [0.43, 1.03],
      [0, 1.03],
    ],
  });
  assembler.addMovingPart({
    position: [0, 0.95, 0],
    addShapes: addJets,
    animate(jets, seconds) {
      jets.scale.y = 1 + Math.sin(seconds * 4) * 0.1;
    },
  });
  assembler.addMovingPart({
    position: [0, 0.28, 0],
    addShapes: addDuck,
    animate(duck, seconds) {
      duck.rotation.y = seconds * 0.6 - 0.3;
    },
  });
}

import { Group } from 'three';
import { buildMesh } from '../../../../components/viewport/shapes/ShapeBatch';
import { STAR_OUTLINE } from '../../../../modeling/shapes/outlines';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const { blue, lime, orange, red, teal, violet, white, wood, yellow } =
  sceneColors;
const CABIN_COLORS = [red, yellow, teal, orange, blue, lime];
const WHEEL_RADIUS = 0.95;
const HUB_HEIGHT = 1.65;

function getCabinPosition(index) {
  const angle = (index / CABIN_COLORS.length) * 2 * Math.PI;
  return [Math.sin(angle) * WHEEL_RADIUS, Math.cos(angle) * WHEEL_RADIUS, 0];
}

function addWheel(batch) {
  batch.addTorus('#FF6FAE', { radius: WHEEL_RADIUS, tubeRadius: 0.06 });
  [0, 1, 2].forEach(index =>
    batch.addRod(white, {
      from: getCabinPosition(index),
      to: getCabinPosition(index + 3),
      radius: 0.04,
    }),
  );
  batch.addPrism(yellow, {
    outline: STAR_OUTLINE,
    depth: 0.5,
    scale: 0.32,
    position: [0, 0, 0.1],
  });
}

function addCabin(batch, color) {
  batch.addGroup({ position: [0, 0, 0.26] }, () => {
    batch.addLathe(color, {
      profile: [
        [0, -0.4],
        [0.17, -0.37],
        [0.23, -0.18],
        [0, -0.18],
      ],
    });
    batch.addLathe(white, {
      profile: [
        [0.13, -0.18],
        [0.13, 0],
      ],
    });
    batch.addLathe(color, {
      profile: [
        [0.22, -0.03],
        [0, 0.14],
      ],
    });
  });
}

/** Each cabin is a mesh of its own, so that it hangs level while the wheel turns. */
export function addFerrisWheel(assembler) {
  const { batch, detail } = assembler;
  batch.addDisc(['#B9763C', wood], {
    radius: 0.85,
    height: 0.2,
    scale: [1, 1, 0.6],
  });
  [-1, 1].forEach(side =>
    batch.addRod(violet, {
      from: [side * 0.58, 0.15, -0.16],
      to: [0, HUB_HEIGHT, -0.16],
      radius: 0.08,
    }),
  );
  const cabins = CABIN_COLORS.map((color, index) => {
    const cabin = buildMesh(cabinBatch => addCabin(cabinBatch, color), {
      detail,
    });
    cabin.position.fromArray(getCabinPosition(index));
    return cabin;
  });
  assembler.addObject(
    new Group().add(buildMesh(addWheel, { detail }), ...cabins),
    {
      position: [0, HUB_HEIGHT, 0],
      animate(wheel, seconds) {
        wheel.rotation.z = seconds * 0.3;
        cabins.forEach(cabin => cabin.rotation.set(0, 0, -wheel.rotation.z));
      },
    },
  );
}

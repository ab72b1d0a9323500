/** Hair, hats and faces that only the people in briefs have; see character/parts/skull.js for the axes. */
import {
  addLock,
  addScalp,
} from '../../../src/modeling/character/parts/hair/hairShapes';
import { EYE_Y, SIDES } from '../../../src/modeling/character/parts/skull';
import { addTaperedTube } from '../../../src/components/viewport/shapes/addTaperedTube';
import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { addHardHat } from '../props/objects';
import { addStar } from '../props/reliefs';

const { blue, gold, navy, orange, pink, red, silver, teal, white, yellow } =
  sceneColors;
const LIE_FLAT = [Math.PI / 2, 0, 0];

export function addPartedHair(batch, { hair }) {
  addScalp(batch, hair);
  SIDES.forEach(side =>
    addLock(batch, hair, [side * 0.37, 0.47, 0.39], [0.47, 0.24], -side * 0.5),
  );
}

export function addBun(batch, colors) {
  addPartedHair(batch, colors);
  batch.addSphere(colors.hair, {
    radius: 0.38,
    scale: [1.1, 0.9, 1],
    position: [0, 1, -0.1],
  });
  batch.addTorus(pink, {
    radius: 0.3,
    tubeRadius: 0.07,
    position: [0, 0.82, -0.05],
    rotation: LIE_FLAT,
  });
}

export function addPlaits(batch, colors) {
  addPartedHair(batch, colors);
  SIDES.forEach(side => {
    [0, 1, 2].forEach(index =>
      batch.addSphere(colors.hair, {
        radius: 0.2 - index * 0.02,
        position: [side * (0.78 + index * 0.03), -0.32 - index * 0.22, -0.02],
      }),
    );
    batch.addSphere(yellow, {
      radius: 0.11,
      position: [side * 0.85, -0.93, 0],
    });
  });
}

/** Hair at the temples only, to go under a hat or around a bald crown. */
export function addSideHair(batch, { hair }) {
  SIDES.forEach(side =>
    [
      [0.7, 0.18, 0.1],
      [0.66, 0.3, -0.12],
      [0.7, 0.05, -0.25],
    ].forEach(([x, y, z]) =>
      batch.addSphere(hair, { radius: 0.21, position: [side * x, y, z] }),
    ),
  );
}

export function addTurban(batch) {
  batch.addSphere('#2B62D9', {
    radius: 0.82,
    scale: [1, 0.8, 0.85],
    position: [0, 0.48, -0.1],
  });
  [0, 1, 2].forEach(fold =>
    SIDES.forEach(side =>
      batch.addGroup(
        {
          position: [0, 0.42 + fold * 0.17, -0.05],
          rotation: [-0.2, 0, side * 0.36],
        },
        () =>
          batch.addTorus(side < 0 ? '#2B62D9' : '#3F7BF0', {
            radius: 0.78 - fold * fold * 0.055,
            tubeRadius: 0.14,
            scale: [1.03, 0.82, 1],
            rotation: LIE_FLAT,
          }),
      ),
    ),
  );
}

export function addMoustache(batch, { hair }) {
  SIDES.forEach(side =>
    addTaperedTube(
      batch,
      hair,
      [
        [side * 0.06, -0.27, 0.065],
        [side * 0.2, -0.3, 0.07],
        [side * 0.35, -0.25, 0.025],
      ],
      { position: [0, 0, 0.66] },
    ),
  );
}

export function addBeard(batch, colors) {
  for (let index = -5; index <= 5; index++) {
    const angle = index * 0.26;
    batch.addSphere(colors.hair, {
      radius: 0.21 - Math.abs(index) * 0.014,
      position: [
        Math.sin(angle) * 0.7,
        -0.14 - Math.cos(angle) * 0.54,
        0.42 - Math.abs(index) * 0.035,
      ],
    });
  }
  addMoustache(batch, colors);
}

export function addSpectacles(batch, color) {
  SIDES.forEach(side => {
    batch.addTorus(color, {
      radius: 0.245,
      tubeRadius: 0.03,
      position: [side * 0.32, EYE_Y + 0.02, 0.7],
      rotation: [0, side * 0.16, 0],
    });
    batch.addRod(color, {
      from: [side * 0.56, 0, 0.66],
      to: [side * 0.76, 0.03, 0.3],
      radius: 0.025,
    });
  });
  batch.addRod(color, {
    from: [-0.09, 0, 0.73],
    to: [0.09, 0, 0.73],
    radius: 0.025,
  });
}

export function addEarrings(batch) {
  SIDES.forEach(side =>
    batch.addSphere(gold, {
      radius: 0.075,
      position: [side * 0.8, -0.3, 0.12],
    }),
  );
}

function addHat(batch, addShapes) {
  batch.addGroup(
    { position: [0, 0.42, -0.02], rotation: [-0.2, 0, 0.05] },
    addShapes,
  );
}

export function addStrawHat(batch) {
  const straw = ['#E9B155', '#FFDD8F'];
  addHat(batch, () => {
    batch.addDisc(straw, { radius: 1.25, height: 0.08 });
    batch.addSphere('#F0C06A', { radius: 1.24, scale: [1, 0.04, 1] });
    batch.addSphere(straw, {
      radius: 0.82,
      isHemisphere: true,
      scale: [1, 0.9, 0.95],
    });
    batch.addCylinder(red, {
      radius: 0.84,
      taper: 0.92,
      height: 0.26,
      scale: [1, 1, 0.95],
      position: [0, 0.08, 0],
    });
  });
}

export function addChefHat(batch) {
  const cloth = ['#D9DDF2', white];
  addHat(batch, () => {
    batch.addCylinder(cloth, {
      radius: 0.74,
      height: 0.34,
      scale: [1, 1, 0.88],
    });
    [
      [-0.52, 0.48, 0.15],
      [0, 0.56, 0.32],
      [0.52, 0.48, 0.15],
      [0, 0.56, -0.25],
    ].forEach(position =>
      batch.addSphere(cloth, { radius: 0.42, scale: [1, 0.85, 1], position }),
    );
  });
}

export function addBuilderHat(batch) {
  addHat(batch, () =>
    batch.addGroup({ scale: [1.04, 1, 1] }, () => addHardHat(batch)),
  );
}

export function addCaptainHat(batch) {
  addHat(batch, () => {
    batch.addCylinder(navy, {
      radius: 0.76,
      height: 0.26,
      scale: [1, 1, 0.88],
    });
    batch.addSphere(navy, {
      radius: 0.62,
      scale: [1, 0.12, 0.75],
      position: [0, 0.02, 0.5],
      rotation: [0.3, 0, 0],
    });
    batch.addSphere(['#D9DDF2', white], {
      radius: 0.95,
      scale: [1, 0.36, 0.85],
      position: [0, 0.44, 0],
    });
    batch.addTorus(gold, {
      radius: 0.76,
      tubeRadius: 0.035,
      scale: [1, 0.88, 1],
      position: [0, 0.13, 0],
      rotation: LIE_FLAT,
    });
    addStar(batch, { scale: 0.19, position: [0, 0.38, 0.85] });
  });
}

export function addSpaceHelmet(batch) {
  batch.addSphere(['#CBD2EC', white], {
    radius: 1.12,
    isHemisphere: true,
    scale: [1, 0.85, 1],
    position: [0, 0.1, 0.05],
    rotation: [-Math.PI / 2, 0, 0],
  });
  batch.addSphere('#8FC4F5', {
    radius: 1,
    scale: [1, 0.95, 0.1],
    position: [0, 0.12, -0.05],
  });
  batch.addTorus(white, {
    radius: 0.98,
    tubeRadius: 0.16,
    scale: [1, 0.95, 1.6],
    position: [0, 0.12, 0.15],
  });
  batch.addTorus(orange, {
    radius: 0.88,
    tubeRadius: 0.055,
    scale: [1, 0.95, 1],
    position: [0, 0.12, 0.38],
  });
  SIDES.forEach(side =>
    batch.addBox(blue, {
      size: [0.24, 0.5, 0.44],
      radius: 0.12,
      position: [side * 1.14, 0.05, 0.1],
    }),
  );
  batch.addRod(silver, {
    from: [-1.14, 0.2, 0.1],
    to: [-1.05, 0.95, 0.1],
    radius: 0.03,
  });
  batch.addSphere(red, { radius: 0.09, position: [-1.05, 0.98, 0.1] });
}

export function addHearingAid(batch) {
  batch.addTorus(teal, {
    radius: 0.13,
    tubeRadius: 0.05,
    arc: 2,
    position: [-0.76, -0.08, 0.1],
    rotation: [0, 0, 1.3],
  });
}

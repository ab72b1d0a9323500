import { STAR_OUTLINE } from '../../../../modeling/shapes/outlines';
import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const { gold, green, orange, sky, teal, white, yellow } = sceneColors;
const MARBLE = ['#E3E0F7', white];
const COLUMN_COUNT = 8;
const RIB_COUNT = 4;

function addPainting(batch, angle, subjectColor) {
  batch.addGroup({ rotation: [0, angle, 0] }, () => {
    batch.addBox(gold, { size: [0.66, 0.74, 0.14], position: [0, 1.02, 1.1] });
    batch.addBox(sky, { size: [0.5, 0.58, 0.2], position: [0, 1.02, 1.1] });
    batch.addSphere(subjectColor, { radius: 0.16, position: [0, 1, 1.18] });
  });
}

/** A domed rotunda with paintings between its columns. */
export function addGallery(assembler) {
  const { batch } = assembler;
  assembler.addShadow({ radius: 2.3 });
  batch.addDisc(MARBLE, { radius: 1.85, height: 0.2 });
  batch.addDisc(MARBLE, { radius: 1.6, height: 0.2, position: [0, 0.2, 0] });
  batch.addBox('#F4577F', {
    size: [0.72, 0.26, 0.5],
    position: [0, 0.12, 1.7],
  });
  batch.addBox('#F4577F', { size: [0.7, 0.28, 0.7], position: [0, 0.31, 1.3] });
  batch.addCylinder(['#FF9FCB', '#E85CA4'], {
    radius: 1.1,
    height: 1.8,
    position: [0, 0.4, 0],
  });
  [orange, teal, green].forEach((color, index) =>
    addPainting(batch, ((index - 1) * Math.PI) / 4, color),
  );

  for (let index = 0; index < COLUMN_COUNT; index++) {
    const angle = ((index + 0.5) / COLUMN_COUNT) * 2 * Math.PI;
    batch.addLathe(MARBLE, {
      profile: [
        [0.19, 0],
        [0.125, 0.16],
        [0.11, 1.62],
        [0.18, 1.8],
      ],
      position: [Math.sin(angle) * 1.34, 0.4, Math.cos(angle) * 1.34],
    });
  }

  batch.addDisc(MARBLE, { radius: 1.54, height: 0.28, position: [0, 2.15, 0] });
  batch.addGroup({ position: [0, 2.43, 0] }, () => {
    batch.addDisc(yellow, { radius: 1.36, height: 0.14 });
    batch.addSphere(['#7445DB', '#AE86FF'], {
      radius: 1.26,
      isHemisphere: true,
    });
    for (let index = 0; index < RIB_COUNT; index++) {
      batch.addTorus('#CDB4FF', {
        radius: 1.25,
        tubeRadius: 0.045,
        arc: Math.PI,
        rotation: [0, ((index + 0.5) / RIB_COUNT) * Math.PI, 0],
      });
    }
    batch.addSphere(gold, { radius: 0.2, position: [0, 1.28, 0] });
  });
  assembler.addMovingPart({
    position: [0, 4.15, 0],
    addShapes: star =>
      star.addPrism(gold, { outline: STAR_OUTLINE, depth: 0.35, scale: 0.36 }),
    animate(star, seconds) {
      star.rotation.y = Math.sin(seconds * 0.9) * 0.9;
    },
  });
}

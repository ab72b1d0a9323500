import { sceneColors } from '../../../../modeling/shapes/sceneColors';

const { pink, white, yellow } = sceneColors;
const BULB_COUNT = 12;

export const STAGE_HEIGHT = 0.4;

/** The Hero zone: a round stage ringed with bulbs. */
export function addHeroStage(assembler) {
  const { batch } = assembler;
  assembler.addShadow({ radius: 1.8 });
  batch.addDisc(['#DCD8F5', white], { radius: 1.42, height: 0.24 });
  batch.addDisc(['#E8559F', pink], { radius: 1.08, height: STAGE_HEIGHT });
  for (let index = 0; index < BULB_COUNT; index++) {
    const angle = (index / BULB_COUNT) * 2 * Math.PI;
    batch.addSphere(yellow, {
      radius: 0.085,
      position: [Math.sin(angle) * 1.23, 0.27, Math.cos(angle) * 1.23],
    });
  }
  assembler.addDecal({
    position: [0, STAGE_HEIGHT, 0],
    radius: 0.75,
    color: '#8A1F62',
    opacity: 0.3,
  });
}

import { addBackpack, addCape, addJetpack, addWings } from './backwear';
import { addGlasses, addSunglasses } from './eyewear';
import { addCap, addCrown, addPirateHat, addWizardHat } from './hats';
import {
  addCatEars,
  addFlower,
  addGoggles,
  addHeadphones,
  addHearingAids,
} from './headwear';
import { addPaintbrush, addWand } from './heldItems';
import { addWheelchair } from './wheelchair';

/**
 * `joint` names the frame that `addShapes(batch, { body, colors, fit, isSeated })` draws in.
 * An accessory on the `ground` seats its wearer.
 */
export const ACCESSORIES = {
  glasses: { joint: 'head', addShapes: addGlasses },
  sunglasses: { joint: 'head', addShapes: addSunglasses },
  hearingAid: { joint: 'head', addShapes: addHearingAids },
  wheelchair: { joint: 'ground', addShapes: addWheelchair },
  cap: { joint: 'head', addShapes: addCap },
  headphones: { joint: 'head', addShapes: addHeadphones },
  catEars: { joint: 'head', addShapes: addCatEars },
  goggles: { joint: 'head', addShapes: addGoggles },
  flower: { joint: 'head', addShapes: addFlower },
  cape: { joint: 'torso', addShapes: addCape },
  backpack: { joint: 'torso', addShapes: addBackpack },
  wand: { joint: 'hand', addShapes: addWand },
  paintbrush: { joint: 'hand', addShapes: addPaintbrush },
  pirateHat: { joint: 'head', addShapes: addPirateHat },
  wings: { joint: 'torso', addShapes: addWings },
  wizardHat: { joint: 'head', addShapes: addWizardHat },
  jetpack: { joint: 'torso', addShapes: addJetpack },
  crown: { joint: 'head', addShapes: addCrown },
};

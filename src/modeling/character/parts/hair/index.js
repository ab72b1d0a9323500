import { addHeadscarf, addPatka } from './headCoverings';
import {
  addBob,
  addLocs,
  addLongHair,
  addPlaits,
  addPonytail,
  addPuffs,
} from './longHair';
import {
  addAfro,
  addBuzzCut,
  addCurls,
  addSpikes,
  addSweptHair,
} from './shortHair';

/**
 * @typedef {object} HairFit how head accessories sit on a hairstyle
 * @property {number} scale of hats and bands, about the centre of the skull
 * @property {number} bandZ moves a band forward, clear of tall hair
 * @property {number} fringeDepth extra thickness above the forehead
 * @property {number} earX the side of the head at the ears, hair included
 */
const DEFAULT_FIT = { scale: 1, bandZ: 0, fringeDepth: 0, earX: 0.8 };

/** `addShapes(batch, colors, { isCovered })` leaves out or lowers whatever a hat would meet. */
export function defineHairstyle(addShapes, fit) {
  return { addShapes, fit: { ...DEFAULT_FIT, ...fit } };
}

export const HAIRSTYLES = {
  swept: defineHairstyle(addSweptHair, { fringeDepth: 0.04 }),
  puffs: defineHairstyle(addPuffs, { bandZ: 0.24 }),
  curls: defineHairstyle(addCurls, { bandZ: 0.3, fringeDepth: 0.14 }),
  bob: defineHairstyle(addBob, { scale: 1.03, fringeDepth: 0.05, earX: 0.95 }),
  spikes: defineHairstyle(addSpikes, { bandZ: 0.3, fringeDepth: 0.05 }),
  ponytail: defineHairstyle(addPonytail, { bandZ: 0.08, fringeDepth: 0.04 }),
  afro: defineHairstyle(addAfro, {
    bandZ: 0.36,
    fringeDepth: 0.16,
    earX: 0.84,
  }),
  long: defineHairstyle(addLongHair),
  plaits: defineHairstyle(addPlaits),
  locs: defineHairstyle(addLocs, {
    scale: 1.03,
    bandZ: 0.18,
    fringeDepth: 0.05,
  }),
  buzz: defineHairstyle(addBuzzCut, { scale: 0.94, fringeDepth: 0.04 }),
  headscarf: defineHairstyle(addHeadscarf, { scale: 1.04, earX: 0.93 }),
  patka: defineHairstyle(addPatka, { fringeDepth: 0.04 }),
  bald: defineHairstyle(() => {}, { scale: 0.84, fringeDepth: 0.06 }),
};

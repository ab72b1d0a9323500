import { SceneAssembler } from '../SceneAssembler';
import { BEACH_Y, LOWER_Y, MIDDLE_Y } from '../terrain';
import { addDinosaur } from './dinosaur';
import { addDolphin } from './dolphin';
import { addDragon } from './dragon';
import { addFerrisWheel } from './ferrisWheel';
import { addFlyingSaucer } from './flyingSaucer';
import { addFountain } from './fountain';
import { addPenguin } from './penguin';
import { addPuppy } from './puppy';
import { addRainbow } from './rainbow';
import { addRocket } from './rocket';
import { addSubmarine } from './submarine';

/** Pitch that turns something airborne toward the World's raised camera. */
const FACING_PITCH = -0.5;

/**
 * The decorations that levels give, by reward id. `addDecoration(assembler)` draws one about
 * its own origin, and the other fields are its transform on the island.
 */
export const DECORATIONS = {
  puppy: {
    addDecoration: addPuppy,
    position: [-0.55, LOWER_Y + 0.05, 7],
    rotation: [0, -0.2, 0],
    scale: 1.2,
  },
  rainbow: {
    addDecoration: assembler => addRainbow(assembler, { radius: 5.6 }),
    position: [0, 0.2, -11.5],
    rotation: [FACING_PITCH, 0, 0],
  },
  dolphin: {
    addDecoration: addDolphin,
    position: [4.95, 0, 12.1],
  },
  rocket: {
    addDecoration: addRocket,
    position: [-6.3, 2.7, -5.5],
    rotation: [FACING_PITCH, 0, 0.1],
  },
  dragon: {
    addDecoration: addDragon,
    position: [-5.45, 6.7, -7],
    rotation: [FACING_PITCH, 0.2, 0],
    scale: 1.2,
  },
  fountain: {
    addDecoration: addFountain,
    position: [0.05, MIDDLE_Y, -0.9],
    scale: 1.05,
  },
  submarine: {
    addDecoration: addSubmarine,
    position: [-2.2, 0, 12.2],
    scale: 0.95,
  },
  ferrisWheel: {
    addDecoration: addFerrisWheel,
    position: [6.5, 0, -8.2],
    rotation: [0, -0.15, 0],
    scale: 1.05,
  },
  penguin: {
    addDecoration: addPenguin,
    position: [-5.3, BEACH_Y, 7.9],
    rotation: [0, 0.25, 0],
    scale: 1.1,
  },
  flyingSaucer: {
    addDecoration: addFlyingSaucer,
    position: [3.35, 7.3, -7],
    scale: 0.95,
  },
  dinosaur: {
    addDecoration: addDinosaur,
    position: [5.8, BEACH_Y, 3.7],
    rotation: [0, 0.6, 0],
    scale: 1.15,
  },
};

/** The decorations in front of the beach. */
export const SEA_DECORATION_IDS = ['dolphin', 'submarine'];

/** Returns `{ root, update(seconds) }` for the decorations of `decorationIds`, in place. */
export function buildDecorations(decorationIds) {
  const assembler = new SceneAssembler();
  decorationIds.forEach(decorationId => {
    const { addDecoration, ...transform } = DECORATIONS[decorationId];
    assembler.batch.addGroup(transform, () => addDecoration(assembler));
  });
  return assembler.createScene();
}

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
    addDecoration: assembler => addRainbow(assembler, { radius: 5.3 }),
    position: [0, 0.4, -11.5],
    rotation: [FACING_PITCH, 0, 0],
  },
  rocket: {
    addDecoration: addRocket,
    position: [-6.2, 2.4, -5.5],
    rotation: [FACING_PITCH, 0, 0.1],
    scale: 1,
  },
  dolphin: {
    addDecoration: addDolphin,
    position: [5.1, 0, 12.3],
    rotation: [0, 0, 0],
    scale: 1,
  },
  dragon: {
    addDecoration: addDragon,
    position: [2.9, 7.9, -7],
    rotation: [FACING_PITCH, -0.2, 0],
    scale: 0.95,
  },
  fountain: {
    addDecoration: addFountain,
    position: [0.05, MIDDLE_Y, -0.9],
    scale: 1.05,
  },
  submarine: {
    addDecoration: addSubmarine,
    position: [-2.3, 0, 12.4],
    rotation: [0, 0, 0],
    scale: 0.95,
  },
  ferrisWheel: {
    addDecoration: addFerrisWheel,
    position: [6.1, BEACH_Y, -6.6],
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
    position: [-5.3, 7.4, -7],
    scale: 1,
  },
  dinosaur: {
    addDecoration: addDinosaur,
    position: [5.5, BEACH_Y, 3.4],
    scale: 1.1,
  },
};

/** Returns `{ root, update(seconds) }` for the decorations of `decorationIds`, in place. */
export function buildDecorations(decorationIds) {
  const assembler = new SceneAssembler();
  decorationIds.forEach(decorationId => {
    const { addDecoration, ...transform } = DECORATIONS[decorationId];
    assembler.batch.addGroup(transform, () => addDecoration(assembler));
  });
  return assembler.createScene();
}

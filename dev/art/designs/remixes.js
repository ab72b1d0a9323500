import { drawDinosaur } from '../starters/dinosaur';
import { drawCloudCastle } from './cloudCastle';

/** Returns a drawing function that applies `replacements`, which maps colour names to colour names. */
function replaceColors(drawDesign, replacements) {
  return sketch => {
    const fillRegion = sketch.fillRegion.bind(sketch);
    sketch.fillRegion = (color, ...region) =>
      fillRegion((...cell) => {
        const colorName = typeof color === 'function' ? color(...cell) : color;
        return replacements[colorName] ?? colorName;
      }, ...region);
    drawDesign(sketch);
  };
}

function drawPartyDinosaur(sketch) {
  replaceColors(drawDinosaur, { green: 'purple', lime: 'pink' })(sketch);
  sketch.fillDiscs(
    (x, y) => (y % 2 === 0 ? 'yellow' : 'teal'),
    [0, 26, 0],
    [3.2, 2.9, 2.3, 1.5, 1.5, 1, 0.5],
  );
}

/** The drawing function of each remix in the seeded gallery, by slug. */
export const SEED_REMIXES = {
  'party-dinosaur': drawPartyDinosaur,
  sandcastle: replaceColors(drawCloudCastle, {
    white: 'tan',
    lightGrey: 'yellow',
    purple: 'orange',
    pink: 'teal',
  }),
};

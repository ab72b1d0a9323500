import { sceneColors } from '../../../src/modeling/shapes/sceneColors';
import { defineSceneArtwork } from '../defineSceneArtwork';
import { BADGE_EMBLEMS } from '../props/badgeEmblems';
import {
  addMedal,
  addRibbonTails,
  MEDAL_SHAPES,
  METALS,
} from '../props/medals';
import { addStar } from '../props/reliefs';

const { blue, green, orange, red, sky, teal, violet } = sceneColors;
const { hexagon, rosette, shield, sunburst, circle } = MEDAL_SHAPES;
const { bronze, gold, silver } = METALS;
const MAGENTA = '#F255A5';
const INDIGO = '#4B4FD9';

/** [shape, metal, enamel colour, ribbon colour]. The shape marks the family and the metal the effort. */
const MEDAL_STYLES = {
  first_design: [hexagon, bronze, sky, blue],
  busy_builder: [hexagon, silver, teal, orange],
  master_maker: [hexagon, gold, violet, MAGENTA],
  big_build: [hexagon, gold, red, blue],
  rainbow: [hexagon, silver, blue, MAGENTA],
  skyscraper: [hexagon, silver, orange, teal],
  first_challenge: [rosette, bronze, teal, red],
  problem_solver: [rosette, silver, violet, teal],
  challenge_champion: [rosette, gold, red, violet],
  first_star: [sunburst, silver, blue, red],
  star_collector: [sunburst, gold, INDIGO, MAGENTA],
  tough_cookie: [circle, gold, MAGENTA, teal],
  deep_thinker: [circle, silver, INDIGO, orange],
  explorer: [circle, silver, green, blue],
  level_five: [shield, silver, green, orange],
  level_ten: [shield, gold, blue, red],
  competition_winner: [sunburst, gold, MAGENTA, blue],
};

function defineBadge([badgeId, [shape, metal, color, ribbonColor]]) {
  return defineSceneArtwork({
    name: `badge-${badgeId.replaceAll('_', '-')}`,
    directory: 'src/assets/badges',
    size: 288,
    direction: [0, 0.05, 1],
    fillIntensity: 0.75,
    addContents({ batch }) {
      addRibbonTails(batch, ribbonColor);
      addMedal(batch, { shape, metal, color });
      batch.addGroup({ scale: 0.74 }, () => BADGE_EMBLEMS[badgeId](batch));
    },
  });
}

export const BADGE_ARTWORKS = [
  ...Object.entries(MEDAL_STYLES).map(defineBadge),
  defineSceneArtwork({
    name: 'badge-star',
    directory: 'src/assets/badges',
    size: 384,
    direction: [-0.1, 0.05, 1],
    fillIntensity: 0.75,
    addContents: ({ batch }) => addStar(batch),
  }),
];

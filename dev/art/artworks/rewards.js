import { BONUS_REWARDS, LEVEL_REWARDS } from '../../../src/config/levelRewards';
import { DECORATIONS } from '../../../src/screens/WorldScreen/scene/decorations';
import { addRainbow } from '../../../src/screens/WorldScreen/scene/decorations/rainbow';
import { defineSceneArtwork } from '../defineSceneArtwork';
import { defineAccessoryDisplay } from '../props/accessoryDisplays';
import { addTitleCrest } from '../props/titleCrests';
import { TOOL_DEMONSTRATIONS } from '../props/toolDemonstrations';

const DECORATION_OVERRIDES = {
  // The island's arch is too wide for its bands to show in a small picture.
  rainbow: { addContents: addRainbow, direction: [0, 0.1, 1] },
  dolphin: { direction: [0.2, 0.28, 1] },
  fountain: { direction: [0, 0.5, 1] },
};

const GET_SCENE_BY_TYPE = {
  title: id => ({
    addContents: ({ batch }) => addTitleCrest(batch, id),
    direction: [0, 0.05, 1],
    fill: 0.98,
  }),
  decoration: id => ({
    addContents: DECORATIONS[id].addDecoration,
    direction: [-0.15, 0.28, 1],
    ...DECORATION_OVERRIDES[id],
  }),
  tool: id => TOOL_DEMONSTRATIONS[id],
  accessory: defineAccessoryDisplay,
};

export const REWARD_ARTWORKS = [...LEVEL_REWARDS, ...BONUS_REWARDS].map(
  ({ type, id }) =>
    defineSceneArtwork({
      name: `reward-${id.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      directory: 'src/assets/rewards',
      size: 384,
      fill: 0.94,
      fillIntensity: 0.55,
      ...GET_SCENE_BY_TYPE[type](id),
    }),
);

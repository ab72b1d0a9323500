import { images } from '../../assets';
import { colors } from '../../theme';
import { strings } from '../../translations';

const REWARD_TYPES = {
  title: { texts: strings.rewards.titles, tint: colors.tints.yellow },
  decoration: { texts: strings.rewards.decorations, tint: colors.tints.green },
  tool: { texts: strings.rewards.tools, tint: colors.tints.blue },
  accessory: { texts: strings.rewards.accessories, tint: colors.tints.violet },
};

/** Returns `{ name, description, image, tint }` for a `LevelReward`. */
export function getRewardDetails({ type, id }) {
  const { texts, tint } = REWARD_TYPES[type];
  return { ...texts[id], image: images.rewards[id], tint };
}

import { strings } from '../../translations';
import { Chip } from '../Chip';

/** Renders nothing for a challenge that pays no XP. */
export function XpRewardChip({ challenge, tone = 'xp', style }) {
  if (challenge.xpReward === 0) {
    return null;
  }
  return (
    <Chip
      tone={tone}
      label={strings.challenges.xpReward(challenge.xpReward)}
      style={style}
    />
  );
}

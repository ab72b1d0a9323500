import { strings } from '../../translations';
import { Chip } from '../Chip';

export function XpRewardChip({ challenge, tone = 'xp', style }) {
  return (
    <Chip
      tone={tone}
      label={strings.challenges.xpReward(challenge.xpReward)}
      style={style}
    />
  );
}

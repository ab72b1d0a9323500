import { PressableScale } from '../../../components/PressableScale';
import { getRewardDetails } from '../../../components/progress/rewardDetails';
import { getXpAtLevel } from '../../../config/levelRewards';
import { strings } from '../../../translations';
import { getStopStyle, StopIslet, StopSign } from './PathStop';

const text = strings.progress.levels;

export function RewardStop({ layout, reward, user, onPress }) {
  const { level } = reward;
  const { name, image } = getRewardDetails(reward);
  const isReached = user.level >= level;
  const isNext = user.level + 1 === level;
  const status = isReached
    ? text.unlocked
    : text.xpToGo(getXpAtLevel(level) - user.xp);

  return (
    <PressableScale
      label={text.describeLevel(level, name, status)}
      onPress={() => onPress(reward)}
      style={getStopStyle(layout, layout.stops[level - 1])}
    >
      <StopIslet
        width={layout.isletWidth}
        level={level}
        image={image}
        isReached={isReached}
      />
      <StopSign
        title={name}
        caption={strings.progress.rewards.types[reward.type]}
        note={isNext ? status : null}
        isHighlighted={isNext}
      />
    </PressableScale>
  );
}

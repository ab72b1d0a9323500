import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HeroFigure } from '../../../components/HeroFigure';
import { BONUS_REWARDS, LEVEL_REWARDS } from '../../../config/levelRewards';
import { strings } from '../../../translations';
import {
  createPathLayout,
  getBridgeProgress,
  getHeroPoint,
} from '../pathLayout';
import { BonusReward } from './BonusReward';
import { Bridge } from './Bridge';
import { FinaleStop } from './FinaleStop';
import { RewardStop } from './RewardStop';

/** How far down the view the hero is when the path opens. */
const HERO_VIEW_FRACTION = 0.42;

function HeroMarker({ layout, point, user }) {
  const height = layout.isletWidth * 0.62;
  const width = height * 0.74;
  return (
    <View
      accessible
      role="img"
      aria-label={strings.progress.levels.currentPosition(user.level)}
      pointerEvents="none"
      style={[
        styles.hero,
        { left: point.x - width / 2, top: point.y - height * 0.9 },
      ]}
    >
      <HeroFigure maker={user} height={height} />
    </View>
  );
}

function ScrollingPath({ size, user, onSelectReward }) {
  const scrollRef = useRef(null);
  const isFocused = useIsFocused();
  const layout = createPathLayout(size.width);
  const { stops } = layout;
  const heroPoint = getHeroPoint(layout, user);

  function scrollToHero() {
    const y = Math.max(0, heroPoint.y - size.height * HERO_VIEW_FRACTION);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  const jumpToHero = useEffectEvent(scrollToHero);
  useEffect(() => {
    if (isFocused) {
      jumpToHero();
    }
  }, [isFocused, user.level]);

  return (
    <ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      onContentSizeChange={scrollToHero}
      contentContainerStyle={{ height: layout.height }}
    >
      {LEVEL_REWARDS.map(({ level }) => (
        <Bridge
          key={level}
          layout={layout}
          start={stops[level - 1]}
          end={stops[level]}
          progress={getBridgeProgress(user, level)}
          isStarted={level <= user.level}
        />
      ))}
      {LEVEL_REWARDS.map(reward => (
        <RewardStop
          key={reward.level}
          layout={layout}
          reward={reward}
          user={user}
          onPress={onSelectReward}
        />
      ))}
      {BONUS_REWARDS.map(reward => (
        <BonusReward
          key={reward.id}
          layout={layout}
          reward={reward}
          user={user}
          onPress={onSelectReward}
        />
      ))}
      <FinaleStop layout={layout} level={user.level} />
      <HeroMarker layout={layout} point={heroPoint} user={user} />
    </ScrollView>
  );
}

/** One islet for each level, joined by a bridge that the user's XP builds. It opens at the hero. */
export function LevelPath({ user, onSelectReward }) {
  const [size, setSize] = useState(null);

  function storeSize({ nativeEvent: { layout } }) {
    // A covered screen can report an empty layout.
    if (layout.width > 0) {
      setSize(layout);
    }
  }

  return (
    <View testID="level-path" onLayout={storeSize} style={styles.container}>
      {size && (
        <ScrollingPath
          size={size}
          user={user}
          onSelectReward={onSelectReward}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hero: { position: 'absolute' },
});

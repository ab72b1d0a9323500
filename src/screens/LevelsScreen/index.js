import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../components/Gradient';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LEVEL_REWARDS } from '../../config/levelRewards';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { colors, gradients, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { LevelPath } from './components/LevelPath';
import { NextLevelCard } from './components/NextLevelCard';
import { RewardSheet } from './components/RewardSheet';

const text = strings.progress.levels;

/** Draws only the stored user and bundled rewards, so it has no loading or error state. */
export function LevelsScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const { isOffline, pendingXp } = useSyncStatus();
  const [selectedReward, setSelectedReward] = useState(LEVEL_REWARDS[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openChallenges = () =>
    navigation.popTo('Tabs', { screen: 'Challenges' });

  function showReward(reward) {
    setSelectedReward(reward);
    setIsSheetVisible(true);
  }

  return (
    <View style={styles.screen}>
      <Gradient
        colors={gradients.sea}
        direction="vertical"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.header}>
        <ScreenHeader title={text.title} onBack={() => navigation.goBack()}>
          <IconButton
            icon="history"
            label={text.history}
            color={colors.primary}
            onPress={() => navigation.navigate('XpHistory')}
          />
        </ScreenHeader>
        {isOffline && <OfflineBanner style={styles.banner} />}
      </View>
      <LevelPath user={user} onSelectReward={showReward} />
      <View
        pointerEvents="box-none"
        style={[styles.footer, { bottom: insets.bottom + spacing.md }]}
      >
        <NextLevelCard
          user={user}
          pendingXp={pendingXp}
          onEarnXp={openChallenges}
        />
      </View>
      <RewardSheet
        isVisible={isSheetVisible}
        reward={selectedReward}
        user={user}
        onEarnXp={openChallenges}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The path scrolls behind the header's rounded corners.
  header: { zIndex: 1, marginBottom: -radii.sheet },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  footer: {
    position: 'absolute',
    right: spacing.md,
    left: spacing.md,
    alignItems: 'center',
  },
});

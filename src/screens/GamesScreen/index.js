import { StyleSheet, View } from 'react-native';
import { CountButton } from '../../components/CountButton';
import { MyMazesList } from '../../components/maze/MyMazesList';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useFriends, useMazeChallenges } from '../../hooks/useFriends';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { colors, spacing } from '../../theme';
import { strings } from '../../translations';
import { MazeChallengeList } from './components/MazeChallengeList';
import { PlayTab } from './components/PlayTab';

const text = strings.games;

/** The open tab is `route.params.tab`, so that another screen can choose it. */
export function GamesScreen({ navigation, route }) {
  const tab = route.params?.tab ?? 'play';
  const selectTab = id => navigation.setParams({ tab: id });
  const { isOffline } = useSyncStatus();
  const { lists } = useFriends();
  const challenges = useMazeChallenges();
  const requestCount = lists?.incoming.length ?? 0;
  const tabs = [
    { id: 'play', label: text.tabs.play },
    { id: 'mine', label: text.tabs.mine },
    {
      id: 'challenges',
      label: text.tabs.challenges,
      count: challenges.waitingCount,
    },
  ];

  return (
    <View style={styles.screen}>
      <ScreenHeader title={text.title}>
        <CountButton
          icon="account-multiple"
          label={strings.friends.open(requestCount)}
          count={requestCount}
          badgeColor={colors.danger}
          onPress={() => navigation.navigate('Friends')}
        />
      </ScreenHeader>
      <UnderlineTabs tabs={tabs} selectedId={tab} onSelect={selectTab} />
      {tab === 'play' && <PlayTab />}
      {tab === 'mine' && isOffline && (
        <View style={styles.banner}>
          <OfflineBanner />
        </View>
      )}
      {tab === 'mine' && <MyMazesList />}
      {tab === 'challenges' && (
        <MazeChallengeList
          list={challenges}
          hasFriends={lists?.friends.length > 0}
          onPickMaze={() => selectTab('play')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

import { StyleSheet, View } from 'react-native';
import { isChallengeCompleted } from '../../components/challenges/challengeState';
import { Chip } from '../../components/Chip';
import { RetryState } from '../../components/RetryState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useChallenges } from '../../hooks/useChallenges';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { strings } from '../../translations';
import { ChallengeList } from './components/ChallengeList';
import { ChallengeListSkeleton } from './components/ChallengeListSkeleton';

const text = strings.challenges;

export function ChallengesScreen() {
  const { assigned, today, isTodayAssigned, past, isLoading, refresh } =
    useChallenges();
  const { isOffline } = useSyncStatus();
  const challenges = [
    ...assigned,
    ...(today && !isTodayAssigned ? [today] : []),
    ...past,
  ];
  const hasChallenges = challenges.length > 0;

  function renderContent() {
    if (hasChallenges) {
      return (
        <ChallengeList
          assigned={assigned}
          today={today}
          isTodayAssigned={isTodayAssigned}
          past={past}
          isOffline={isOffline}
          onRefresh={refresh}
        />
      );
    }
    if (isLoading && !isOffline) {
      return <ChallengeListSkeleton />;
    }
    const { title, message } = isOffline ? text.list.offline : text.list.error;
    return <RetryState title={title} message={message} onRetry={refresh} />;
  }

  return (
    <View testID="challenges-screen" style={styles.screen}>
      <ScreenHeader title={text.title}>
        {hasChallenges && (
          <Chip
            tone="success"
            icon="check-circle"
            label={text.doneCount(
              challenges.filter(isChallengeCompleted).length,
            )}
          />
        )}
      </ScreenHeader>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

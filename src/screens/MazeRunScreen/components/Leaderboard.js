import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMazeLeaderboardQuery } from '../../../api/mazeQueries';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Skeleton } from '../../../components/Skeleton';
import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useUserServices } from '../../../hooks/useUserServices';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { LeaderboardRow, ROW_HEIGHT } from './LeaderboardRow';
import { pageStyles } from './MazePage';

const COLLAPSED_ROW_COUNT = 5;
const text = strings.mazeRun.leaderboard;

function EntryList({ entries, myEntry }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded
    ? entries
    : entries.slice(0, COLLAPSED_ROW_COUNT);
  const isMyEntryBelow = myEntry && !visibleEntries.some(({ isMe }) => isMe);
  return (
    <>
      <View role="list">
        {[...visibleEntries, ...(isMyEntryBelow ? [myEntry] : [])].map(
          (entry, index) => (
            <LeaderboardRow key={index} entry={entry} />
          ),
        )}
      </View>
      {entries.length === 0 && (
        <AppText color={colors.textSecondary}>{text.empty}</AppText>
      )}
      {visibleEntries.length < entries.length && (
        <Button
          isCompact
          variant="secondary"
          label={text.showMore}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

/** The fastest times, followed by the user's own row if it is not among them. */
export function Leaderboard({ mazeId }) {
  const query = useQuery(getMazeLeaderboardQuery(useUserServices(), mazeId));
  const { isLoading, error, refresh } = useQueryStatus(query);
  return (
    <View testID="leaderboard" style={pageStyles.card}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {text.title}
      </AppText>
      {isLoading &&
        [0, 1, 2].map(index => (
          <Skeleton key={index} style={styles.skeleton} />
        ))}
      {error && (
        <>
          <AppText color={colors.textSecondary} style={styles.title}>
            {text.failed}
          </AppText>
          <Button
            isCompact
            variant="secondary"
            icon="refresh"
            label={text.reload}
            onPress={refresh}
          />
        </>
      )}
      {query.data && <EntryList {...query.data} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs },
  skeleton: { height: ROW_HEIGHT - spacing.sm },
});

import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Skeleton } from '../../../components/Skeleton';
import { radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { groupEntriesByDay } from '../groupEntriesByDay';
import { DailyCapCard } from './DailyCapCard';
import { DayGroup } from './DayGroup';

/** A centred column, so that the list does not span a tablet. */
export function HistoryColumn({ children }) {
  return <View style={styles.column}>{children}</View>;
}

/** `history` is from `useXpHistory`. */
export function HistoryList({ history, isOffline, onFindChallenge }) {
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { items, firstSaves, hasMore, isLoadingMore, refresh, loadMore } =
    history;
  // Offline, the cached count may be from an earlier day.
  const isCountOutdated =
    isOffline && !dayjs().isSame(items[0].createdAt, 'day');

  async function refreshHistory() {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={groupEntriesByDay(items, { hasMore })}
      keyExtractor={day => day.date}
      renderItem={({ item }) => (
        <HistoryColumn>
          <DayGroup day={item} />
        </HistoryColumn>
      )}
      ListHeaderComponent={
        <HistoryColumn>
          <DailyCapCard
            countToday={isCountOutdated ? 0 : firstSaves.countToday}
            dailyCap={firstSaves.dailyCap}
            onFindChallenge={onFindChallenge}
          />
        </HistoryColumn>
      }
      ListFooterComponent={
        hasMore && (
          <HistoryColumn>
            <Button
              variant="secondary"
              icon="history"
              label={strings.progress.history.loadMore}
              isLoading={isLoadingMore}
              onPress={loadMore}
            />
          </HistoryColumn>
        )
      }
      onEndReached={loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshHistory}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

export function HistorySkeleton() {
  return (
    <View
      role="progressbar"
      aria-label={strings.common.loading}
      style={styles.column}
    >
      <Skeleton style={styles.cardSkeleton} />
      <Skeleton style={styles.headingSkeleton} />
      <Skeleton style={styles.rowSkeleton} />
      <Skeleton style={styles.rowSkeleton} />
      <Skeleton style={styles.rowSkeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  cardSkeleton: { height: 140, borderRadius: radii.card },
  headingSkeleton: { width: 120, height: 26, marginTop: spacing.sm },
  rowSkeleton: { height: 68, borderRadius: radii.card },
});

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { useEditorNavigation } from '../../../hooks/useEditorNavigation';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import {
  DEFAULT_FILTER,
  filterChallenges,
  listModules,
} from '../filterChallenges';
import { CELL_PADDING, useListLayout } from '../listLayout';
import { AssignedSection } from './AssignedSection';
import { ChallengeFilters } from './ChallengeFilters';
import { ChallengeRow } from './ChallengeRow';
import { DesignThinkingLink } from './DesignThinkingLink';
import { EmptyFilter } from './EmptyFilter';
import { FeatureCard } from './FeatureCard';

const text = strings.challenges.list;

function ConnectionNotice({ isOffline, hasToday }) {
  if (isOffline) {
    return (
      <Notice
        icon="cloud-off-outline"
        title={strings.common.offlineTitle}
        message={hasToday ? text.offlineMessage : text.todayMissing}
      />
    );
  }
  return hasToday ? null : (
    <Notice tone="info" icon="clock-outline" message={text.todayDelayed} />
  );
}

/** Assignments and today's card above the filtered past challenges. `today` is null if it is not cached. */
export function ChallengeList({
  assigned,
  today,
  isTodayAssigned,
  past,
  isOffline,
  onRefresh,
}) {
  const navigation = useNavigation();
  const { startChallenge } = useEditorNavigation();
  const { columnCount } = useListLayout();
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const actions = {
    onOpen: ({ id }) => navigation.navigate('Challenge', { challengeId: id }),
    onContinue: challenge => startChallenge(challenge),
  };

  async function refreshChallenges() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  const header = (
    <View style={styles.header}>
      <ConnectionNotice isOffline={isOffline} hasToday={Boolean(today)} />
      {assigned.length > 0 && (
        <AssignedSection challenges={assigned} {...actions} />
      )}
      {today && !isTodayAssigned && (
        <FeatureCard
          testID="today-card"
          badge={strings.challenges.today}
          challenge={today}
          {...actions}
        />
      )}
      <DesignThinkingLink
        onPress={() => navigation.navigate('DesignThinking')}
      />
      <View style={styles.pastHeading}>
        <AppText role="heading" variant="heading">
          {text.pastTitle}
        </AppText>
        <ChallengeFilters
          filter={filter}
          modules={listModules(past)}
          onChange={setFilter}
        />
      </View>
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      testID="challenge-list"
      data={filterChallenges(past, filter)}
      numColumns={columnCount}
      keyExtractor={challenge => challenge.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <ChallengeRow challenge={item} {...actions} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyFilter
          completion={filter.completion}
          onClear={past.length > 0 ? () => setFilter(DEFAULT_FILTER) : null}
        />
      }
      // Following a row across a filter change would scroll the filters out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshChallenges}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - CELL_PADDING,
    paddingTop: spacing.lg,
    // Clears the tab bar's raised centre button.
    paddingBottom: spacing.xxl,
  },
  header: { gap: spacing.md, paddingHorizontal: CELL_PADDING },
  pastHeading: { marginTop: spacing.sm },
  cell: { padding: CELL_PADDING },
});

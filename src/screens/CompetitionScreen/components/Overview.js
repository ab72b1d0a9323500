import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Podium } from '../../../components/competitions/Podium';
import { ThemeCard } from '../../../components/competitions/ThemeCard';
import { Notice } from '../../../components/Notice';
import { useIsJudge } from '../../../hooks/useCompetitions';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { MyEntryCard } from './MyEntryCard';

const text = strings.competitions;

function getEntriesHeading({ entryAudience, status }) {
  if (entryAudience === 'public') {
    return text.entries;
  }
  return status === 'closed' ? text.classEntries : text.openClassEntries;
}

/** Everything above the grid of entries. Results come before the theme. */
export function Overview({ competition, style }) {
  const { status, winners, myEntry, entryCount } = competition;
  const { isOffline } = useSyncStatus();
  const isJudge = useIsJudge();
  const isClosed = status === 'closed';

  return (
    <View style={[styles.overview, style]}>
      {isOffline && (
        <Notice
          icon="cloud-off-outline"
          title={strings.common.offlineTitle}
          message={text.offline}
        />
      )}
      {winners.length > 0 && (
        <Podium
          title={isClosed ? text.winners : text.judge.draftWinners}
          winners={winners}
        />
      )}
      {isClosed && winners.length === 0 && (
        <Notice tone="info" icon="trophy-outline" message={text.noWinners} />
      )}
      {status === 'judging' && (
        <Notice
          tone="info"
          icon="magnify"
          message={isJudge ? text.judge.instructions : text.judgingNotice}
        />
      )}
      {myEntry && isClosed && <MyEntryCard competition={competition} />}
      <ThemeCard isCompact competition={competition} />
      {myEntry && !isClosed && <MyEntryCard competition={competition} />}
      <View style={styles.headingRow}>
        <AppText role="heading" variant="heading" style={styles.heading}>
          {getEntriesHeading(competition)}
        </AppText>
        {entryCount > 0 && <Chip label={text.entryCount(entryCount)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  headingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  heading: { flex: 1 },
});

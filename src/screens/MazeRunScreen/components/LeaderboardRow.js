import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { formatRunTime } from '../../../maze/run/formatRunTime';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

export const ROW_HEIGHT = 48;
const MEDAL_COLORS = [colors.xp, colors.secondaryEdge, colors.islet.plank];
const text = strings.mazeRun.leaderboard;

export function LeaderboardRow({ entry: { rank, maker, timeMs, isMe } }) {
  const name = isMe ? text.me : maker.displayName;
  const time = formatRunTime(timeMs, 2);
  return (
    <View
      accessible
      role="listitem"
      aria-label={text.row(rank, name, time)}
      style={[styles.row, isMe && styles.ownRow]}
    >
      <View style={[styles.rank, { backgroundColor: MEDAL_COLORS[rank - 1] }]}>
        <AppText variant="bodyBold">{rank}</AppText>
      </View>
      <HeroAvatar maker={maker} size={36} />
      <AppText variant="bodyBold" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="subheading">{time}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  ownRow: { backgroundColor: colors.tints.blue },
  rank: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  name: { flex: 1 },
});

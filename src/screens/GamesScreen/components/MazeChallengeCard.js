import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { MazeThumbnail } from '../../../components/MazeThumbnail';
import { useRelativeTime } from '../../../hooks/useRelativeTime';
import { formatRunTime } from '../../../maze/run/formatRunTime';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.games.challenges;
const STATUS_CHIPS = {
  waiting: { tone: 'xp', icon: 'flag-checkered' },
  sent: { tone: 'neutral', icon: 'send' },
  played: { tone: 'info', icon: 'check' },
  beaten: { tone: 'success', icon: 'trophy' },
};

function LabelledTime({ label, timeMs, color, fractionDigitCount }) {
  return (
    <View>
      <AppText variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
      <AppText variant="subheading" color={color}>
        {formatRunTime(timeMs, fractionDigitCount)}
      </AppText>
    </View>
  );
}

export function MazeChallengeCard({ challenge, onRun, onRematch }) {
  const { maze, friend, isIncoming, status, targetMs, resultMs } = challenge;
  const age = useRelativeTime(challenge.createdAt);
  const isPlayed = status !== 'sent';
  const isWaiting = isIncoming && !isPlayed;
  const statusKey = isWaiting ? 'waiting' : status;
  const isClose =
    isPlayed && formatRunTime(targetMs) === formatRunTime(resultMs);
  const fractionDigitCount = isClose ? 3 : 1;
  const getButtonProps = label => ({
    label,
    isCompact: true,
    'aria-label': text.describeAction(label, maze.title, friend.displayName),
    style: styles.button,
  });

  return (
    <View
      testID="maze-challenge"
      style={[styles.card, isWaiting && styles.waitingCard]}
    >
      <View style={styles.row}>
        <HeroAvatar maker={friend} size={40} />
        <View style={styles.details}>
          <AppText variant="bodyBold" numberOfLines={2} style={styles.sentence}>
            {text[isIncoming ? 'incoming' : 'outgoing'][status](
              friend.displayName,
            )}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {age}
          </AppText>
        </View>
        <Chip label={text.statuses[statusKey]} {...STATUS_CHIPS[statusKey]} />
      </View>
      <View style={[styles.row, styles.maze]}>
        <MazeThumbnail layout={maze.layout} size={76} />
        <View style={styles.details}>
          <AppText variant="bodyBold" numberOfLines={1}>
            {maze.title}
          </AppText>
          <View style={styles.times}>
            <LabelledTime
              label={text.target}
              timeMs={targetMs}
              fractionDigitCount={fractionDigitCount}
            />
            {isPlayed && (
              <LabelledTime
                label={isIncoming ? text.yourResult : text.theirResult}
                timeMs={resultMs}
                color={status === 'beaten' ? colors.success : colors.text}
                fractionDigitCount={fractionDigitCount}
              />
            )}
          </View>
        </View>
      </View>
      {isWaiting && (
        <View style={styles.row}>
          <Button {...getButtonProps(text.race)} icon="play" onPress={onRun} />
        </View>
      )}
      {isPlayed && (
        <View style={styles.row}>
          <Button
            {...getButtonProps(text.runAgain)}
            variant="secondary"
            onPress={onRun}
          />
          <Button
            {...getButtonProps(text.rematch)}
            variant="secondary"
            icon="swap-horizontal-bold"
            onPress={onRematch}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  waitingCard: { borderColor: colors.xp },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  maze: { gap: spacing.md },
  details: { flex: 1 },
  // The sentence may start with a right-to-left name.
  sentence: { writingDirection: 'ltr' },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: 2,
  },
  button: { flex: 1 },
});

import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Gradient } from '../../../components/Gradient';
import { HeroFigure } from '../../../components/HeroFigure';
import { RewardBurst } from '../../../components/RewardBurst';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { formatRunTime } from '../../../maze/run/formatRunTime';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ChallengeCard } from './ChallengeCard';
import { Leaderboard } from './Leaderboard';
import { MazePage, pageStyles } from './MazePage';
import { RatingCard } from './RatingCard';
import { StatRow } from './StatRow';
import { UploadNotice } from './UploadNotice';

const text = strings.mazeRun;

function ResultHeader({ upload, timeMs }) {
  const headline = chooseHeadline(upload);
  const paddingTop = useSafeAreaInsets().top;
  const time = formatRunTime(timeMs);
  useAnnouncement(`${headline} ${time}`);
  return (
    <Gradient direction="diagonal" style={[pageStyles.header, { paddingTop }]}>
      <StatusBar barStyle="light-content" />
      <RewardBurst hasConfetti={upload.status !== 'refused'}>
        <HeroFigure maker={useCurrentUser()} height={160} />
      </RewardBurst>
      <View style={styles.headline}>
        <AppText
          role="heading"
          variant="heading"
          color={colors.textInverse}
          align="center"
        >
          {headline}
        </AppText>
        <AppText variant="display" color={colors.textInverse} align="center">
          {time}
        </AppText>
      </View>
    </Gradient>
  );
}

function chooseHeadline({ status, result }) {
  if (status === 'refused') {
    return text.headlines.refused;
  }
  if (result?.mazeChallenge && result.timeMs < result.mazeChallenge.targetMs) {
    return text.headlines.challengeBeaten;
  }
  return result?.isPersonalBest
    ? text.headlines.personalBest
    : text.headlines.finished;
}

function listStats({ layout, myBestMs }, run, result) {
  const personalBestMs = result?.personalBestMs ?? myBestMs;
  return [
    layout.coins.length > 0 && {
      icon: 'star-circle',
      label: text.stats.coins,
      value: `${run.coinsCollected} / ${layout.coins.length}`,
    },
    {
      icon: 'podium',
      label: text.stats.rank,
      value: result ? text.stats.rankValue(result.rank) : text.stats.none,
    },
    {
      icon: 'timer',
      label: text.stats.myBest,
      value: personalBestMs ? formatRunTime(personalBestMs) : text.stats.none,
    },
  ].filter(Boolean);
}

function ChallengeResult({
  challenge: { friend, targetMs },
  timeMs,
  onRematch,
}) {
  const outcome = text.challenge[timeMs < targetMs ? 'beaten' : 'missed'];
  return (
    <ChallengeCard
      friend={friend}
      title={outcome.title(friend.displayName)}
      message={outcome.message(formatRunTime(targetMs))}
    >
      {onRematch && (
        <Button
          isCompact
          variant="xp"
          icon="sword-cross"
          label={text.challenge.rematch}
          onPress={onRematch}
        />
      )}
    </ChallengeCard>
  );
}

/** The result of `run`. Its rank, and sending it, wait until the server has accepted it. */
export function RunResults({
  maze,
  run,
  challenge,
  upload,
  onRetryUpload,
  onRun,
  onSend,
}) {
  const { result } = upload;
  const { timeMs, runId } = run;
  const footer = (
    <>
      <Button
        variant="secondary"
        icon="send"
        label={text.send}
        aria-label={text.sendLabel}
        isDisabled={!result}
        isLoading={upload.status === 'sending'}
        onPress={() => onSend({ timeMs, runId })}
      />
      <Button
        icon="replay"
        label={text.runAgain}
        onPress={onRun}
        style={pageStyles.mainButton}
      />
    </>
  );

  return (
    <MazePage
      header={<ResultHeader upload={upload} timeMs={timeMs} />}
      footer={footer}
    >
      <UploadNotice upload={upload} onRetry={onRetryUpload} />
      <StatRow stats={listStats(maze, run, result)} />
      {challenge && upload.status !== 'refused' && (
        <ChallengeResult
          challenge={challenge}
          timeMs={timeMs}
          onRematch={
            result &&
            (() => onSend({ timeMs, runId, friendId: challenge.friend.id }))
          }
        />
      )}
      {maze.permissions.canRate && <RatingCard maze={maze} />}
      <Leaderboard mazeId={maze.id} />
    </MazePage>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: spacing.lg },
});

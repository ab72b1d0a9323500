import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { MakerLink } from '../../../components/gallery/MakerLink';
import { HeroFigure } from '../../../components/HeroFigure';
import { MazePicture } from '../../../components/maze/MazePicture';
import { Notice } from '../../../components/Notice';
import { MAZE_THEMES } from '../../../config/mazeThemes';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { formatRunTime } from '../../../maze/run/formatRunTime';
import { colors, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { isChallengeOpen } from '../chooseRival';
import { ChallengeCard } from './ChallengeCard';
import { Leaderboard } from './Leaderboard';
import { MazePage, pageStyles } from './MazePage';
import { RatingCard } from './RatingCard';
import { StatRow } from './StatRow';

const text = strings.mazeRun;

const formatOptionalTime = timeMs =>
  timeMs === null ? text.stats.none : formatRunTime(timeMs);

function MazeHeader({ layout }) {
  const { width, height } = useWindowDimensions();
  const pictureSize = Math.min(width * 0.56, height * 0.27);
  const paddingTop = useSafeAreaInsets().top + spacing.xl;
  const backgroundColor = MAZE_THEMES[layout.theme].tint;
  return (
    <View style={[pageStyles.header, { paddingTop, backgroundColor }]}>
      <StatusBar barStyle="dark-content" />
      <View>
        <MazePicture layout={layout} size={pictureSize} />
        <HeroFigure
          maker={useCurrentUser()}
          height={pictureSize * 0.62}
          style={[styles.hero, { left: -pictureSize * 0.34 }]}
        />
      </View>
    </View>
  );
}

function listStats({ ratingAverage, ratingCount, bestMs, myBestMs }) {
  return [
    {
      icon: 'star',
      label: text.stats.ratings(ratingCount),
      value: ratingAverage?.toFixed(1) ?? text.stats.none,
    },
    {
      icon: 'trophy',
      label: text.stats.record,
      value: formatOptionalTime(bestMs),
    },
    {
      icon: 'timer',
      label: text.stats.myBest,
      value: formatOptionalTime(myBestMs),
    },
  ];
}

/** What a player sees before the countdown. */
export function StartCard({ maze, challenge, onRun, onSend }) {
  const { isOffline } = useSyncStatus();
  const hasFinished = maze.myBestMs !== null;
  const footer = (
    <>
      {hasFinished && (
        <Button
          variant="secondary"
          icon="send"
          label={text.send}
          aria-label={text.sendLabel}
          onPress={() => onSend({ timeMs: maze.myBestMs })}
        />
      )}
      <Button
        icon="play"
        label={text.run}
        onPress={onRun}
        style={pageStyles.mainButton}
      />
    </>
  );

  return (
    <MazePage header={<MazeHeader layout={maze.layout} />} footer={footer}>
      <View>
        <AppText role="heading" variant="title">
          {maze.title}
        </AppText>
        <MakerLink
          maker={maze.author}
          caption={text.playCount(maze.playCount)}
        />
      </View>
      {isOffline && <Notice icon="cloud-off-outline" message={text.offline} />}
      {isChallengeOpen(challenge) && (
        <ChallengeCard
          friend={challenge.friend}
          title={text.challenge.title(challenge.friend.displayName)}
          message={text.challenge.message(formatRunTime(challenge.targetMs))}
        />
      )}
      <StatRow stats={listStats(maze)} />
      {!hasFinished && (
        <AppText color={colors.textSecondary} align="center">
          {text.instructions}
        </AppText>
      )}
      <Leaderboard mazeId={maze.id} />
      {hasFinished && maze.permissions.canRate && <RatingCard maze={maze} />}
    </MazePage>
  );
}

const styles = StyleSheet.create({
  hero: { position: 'absolute', bottom: -spacing.md },
});

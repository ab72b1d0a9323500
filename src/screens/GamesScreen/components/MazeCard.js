import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { Icon } from '../../../components/Icon';
import { MazePicture } from '../../../components/maze/MazePicture';
import { PressableScale } from '../../../components/PressableScale';
import { MAZE_THEMES } from '../../../config/mazeThemes';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { formatRunTime } from '../../../maze/run/formatRunTime';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.games.card;
// The share of a grid column that the maze fills.
const PICTURE_FRACTION = 0.7;

function Statistic({ icon, color, value }) {
  return (
    <View style={styles.statistic}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="captionBold">{value}</AppText>
    </View>
  );
}

function getChipProps({ completionRate, myBestMs }, showsCompletionRate) {
  if (showsCompletionRate) {
    return {
      icon: 'flag-checkered',
      label: text.finishRate(Math.round(completionRate * 100)),
    };
  }
  return (
    myBestMs && {
      icon: 'check-circle',
      label: text.myTime(formatRunTime(myBestMs)),
    }
  );
}

export const MazeCard = memo(function MazeCard({ card, showsCompletionRate }) {
  const navigation = useNavigation();
  const columnWidth = useWindowDimensions().width / useColumnCount();
  const { layout, title, author, playCount } = card;
  const rating = card.ratingAverage?.toFixed(1);
  const bestTime = formatRunTime(card.bestMs);
  const chipProps = getChipProps(card, showsCompletionRate);
  const labelParts = [
    text.play(title, author.displayName),
    rating && text.rating(rating),
    text.plays(playCount),
    text.bestTime(bestTime),
    chipProps?.label,
  ];

  return (
    <PressableScale
      testID="maze-card"
      label={labelParts.filter(Boolean).join(', ')}
      pressedScale={0.97}
      onPress={() => navigation.navigate('MazeRun', { mazeId: card.id })}
      style={styles.card}
    >
      <View
        style={[
          styles.stage,
          { backgroundColor: MAZE_THEMES[layout.theme].tint },
        ]}
      >
        <MazePicture
          layout={layout}
          size={Math.round(columnWidth * PICTURE_FRACTION)}
        />
        {chipProps && <Chip tone="plain" {...chipProps} style={styles.chip} />}
      </View>
      <View style={styles.details}>
        <AppText variant="bodyBold" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.author}>
          <HeroAvatar maker={author} size={20} />
          <AppText
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={1}
            style={styles.authorName}
          >
            {author.displayName}
          </AppText>
        </View>
        <View style={styles.statistics}>
          <Statistic
            icon={rating ? 'star' : 'star-outline'}
            color={colors.xpEdge}
            value={rating ?? text.unrated}
          />
          <Statistic
            icon="play"
            color={colors.primary}
            value={strings.gallery.shortCount(playCount)}
          />
          <Statistic
            icon="timer-outline"
            color={colors.success}
            value={bestTime}
          />
        </View>
      </View>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  stage: {
    aspectRatio: 1.04,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  chip: { position: 'absolute', top: 6, left: 6, ...shadows.card },
  details: { gap: spacing.xs, padding: 10, paddingTop: spacing.sm },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  authorName: { flex: 1 },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  statistic: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});

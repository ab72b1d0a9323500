import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ThemeArt } from '../../../components/competitions/ThemeArt';
import { SharedThumbnail } from '../../../components/gallery/SharedThumbnail';
import { MazeThumbnail } from '../../../components/MazeThumbnail';
import { PressableScale } from '../../../components/PressableScale';
import { Skeleton } from '../../../components/Skeleton';
import { useRelativeTime } from '../../../hooks/useRelativeTime';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { describeNotification } from '../../../services/notifications/describeNotification';
import { ICON_SIZE, NotificationIcon } from './NotificationIcon';

const THUMBNAIL_SIZE = 60;

export function NotificationRow({ notification, isNew, onPress }) {
  const { type, actors, designId, challenge, maze, competition } = notification;
  const thumbnailPath =
    challenge?.illustrationPath ?? notification.thumbnailPath;
  const { sentenceParts, detail } = describeNotification(notification);
  const isComment = type === 'comment';
  const age = useRelativeTime(notification.createdAt);
  const newLabel = isNew && strings.notifications.unread;

  return (
    <PressableScale
      label={[sentenceParts.join(''), detail, age, newLabel]
        .filter(Boolean)
        .join(', ')}
      pressedScale={0.98}
      role={onPress ? 'button' : 'listitem'}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.row, isNew && styles.newRow]}
    >
      <NotificationIcon type={type} actors={actors} />
      <View style={styles.text}>
        <AppText style={styles.sentence}>
          {sentenceParts.map((part, index) => (
            <AppText key={index} variant={index % 2 ? 'bodyBold' : 'body'}>
              {part}
            </AppText>
          ))}
        </AppText>
        {detail && (
          <AppText
            variant={isComment ? 'body' : 'caption'}
            color={colors.textSecondary}
            numberOfLines={isComment ? 2 : undefined}
          >
            {detail}
          </AppText>
        )}
        <View style={styles.status}>
          {isNew && (
            <View style={styles.newBadge}>
              <AppText variant="captionBold" color={colors.textInverse}>
                {newLabel}
              </AppText>
            </View>
          )}
          <AppText variant="caption" color={colors.textSecondary}>
            {age}
          </AppText>
        </View>
      </View>
      {maze && <MazeThumbnail layout={maze.layout} size={THUMBNAIL_SIZE} />}
      {competition && (
        <ThemeArt artId={competition.artId} style={styles.thumbnail} />
      )}
      {thumbnailPath && (
        <SharedThumbnail
          design={{ id: designId, thumbnailPath }}
          style={[styles.thumbnail, isNew && styles.newThumbnail]}
        />
      )}
    </PressableScale>
  );
}

export function NotificationRowSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton style={styles.iconSkeleton} />
      <View style={[styles.text, styles.textSkeleton]}>
        <Skeleton style={styles.longLine} />
        <Skeleton style={styles.shortLine} />
      </View>
      <Skeleton style={styles.thumbnail} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md - 2,
    paddingLeft: spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  newRow: { backgroundColor: colors.tints.blue },
  text: { flex: 1, gap: 2 },
  // The sentence may start with a right-to-left name.
  sentence: { writingDirection: 'ltr' },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: 2,
  },
  newBadge: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
  },
  newThumbnail: { borderWidth: 2, borderColor: colors.card },
  iconSkeleton: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: radii.pill,
  },
  textSkeleton: { gap: spacing.sm },
  longLine: { width: '90%', height: 14 },
  shortLine: { width: '45%', height: 12 },
});

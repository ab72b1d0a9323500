import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { SharedThumbnail } from '../../../components/gallery/SharedThumbnail';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { Icon } from '../../../components/Icon';
import { MazeThumbnail } from '../../../components/MazeThumbnail';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.moderation;
const THUMBNAIL_SIZE = 116;

/** A button that opens the 3D view, or a plain view when there is nothing to open. */
function ViewerLink({ design, onPress, ...viewProps }) {
  return onPress ? (
    <PressableScale
      label={text.viewLabel(design.title)}
      pressedScale={0.97}
      onPress={onPress}
      {...viewProps}
    />
  ) : (
    <View {...viewProps} />
  );
}

function Author({ author }) {
  return (
    <View style={styles.author}>
      <HeroAvatar maker={author} size={24} />
      <AppText
        variant="captionBold"
        color={colors.textSecondary}
        style={styles.authorName}
      >
        {author.displayName}
      </AppText>
    </View>
  );
}

function ReportedMaze({ item: { maze, author } }) {
  return (
    <View style={styles.row}>
      <MazeThumbnail layout={maze.layout} size={THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <AppText variant="subheading">{maze.title}</AppText>
        <Author author={author} />
      </View>
    </View>
  );
}

function ReportedDesign({ item: { design, author }, onView }) {
  return (
    <View style={styles.row}>
      <ViewerLink design={design} onPress={onView} style={styles.designLink}>
        <SharedThumbnail design={design} style={styles.designThumbnail} />
        {onView && (
          <Chip
            tone="plain"
            icon="rotate-3d-variant"
            label={text.view}
            style={styles.viewChip}
          />
        )}
      </ViewerLink>
      <View style={styles.text}>
        <AppText variant="subheading">{design.title}</AppText>
        <Author author={author} />
        {Boolean(design.description) && <AppText>{design.description}</AppText>}
        {design.tags.length > 0 && (
          <AppText variant="captionBold" color={colors.primary}>
            {text.tags(design.tags)}
          </AppText>
        )}
      </View>
    </View>
  );
}

function ReportedComment({ item: { design, author, commentBody }, onView }) {
  return (
    <View style={styles.comment}>
      <View style={styles.row}>
        <HeroAvatar maker={author} size={44} />
        <View style={styles.bubble}>
          <AppText variant="captionBold" color={colors.textSecondary}>
            {author.displayName}
          </AppText>
          <AppText>{commentBody}</AppText>
        </View>
      </View>
      <ViewerLink design={design} onPress={onView} style={styles.context}>
        <SharedThumbnail design={design} style={styles.contextThumbnail} />
        <View style={styles.contextText}>
          <AppText variant="caption" color={colors.textSecondary}>
            {text.commentedOn}
          </AppText>
          <AppText variant="bodyBold" numberOfLines={1}>
            {design.title}
          </AppText>
        </View>
        {onView && <Icon name="chevron-right" color={colors.textSecondary} />}
      </ViewerLink>
    </View>
  );
}

/** The target as it was when reported, never truncated. `onView` opens its design in 3D. */
export function ReportedContent({ item, onView }) {
  if (item.maze) {
    return <ReportedMaze item={item} />;
  }
  const Content =
    item.targetType === 'comment' ? ReportedComment : ReportedDesign;
  return <Content item={item} onView={item.design.scenePath && onView} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  designLink: { alignSelf: 'flex-start' },
  designThumbnail: { width: THUMBNAIL_SIZE, borderRadius: radii.control },
  viewChip: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  authorName: { flex: 1 },
  comment: { gap: spacing.sm },
  bubble: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.inset,
  },
  context: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  contextThumbnail: { width: 44, borderRadius: spacing.md },
  contextText: { flex: 1 },
});

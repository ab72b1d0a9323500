import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { RelativeTime } from '../../../components/RelativeTime';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { getTextDirectionStyle } from '../getTextDirectionStyle';
import { Column } from './DesignLayout';

const text = strings.sharedDesign;
const AVATAR_SIZE = 36;

export function CommentBubble({ comment, isByDesigner = false }) {
  const { author, presetId, createdAt } = comment;
  const body = text.comments.presets[presetId] ?? comment.body;
  return (
    <View
      accessible
      style={[styles.bubble, isByDesigner && styles.designerBubble]}
    >
      <View style={styles.byline}>
        <AppText variant="captionBold" numberOfLines={1} style={styles.name}>
          {author.displayName}
        </AppText>
        {isByDesigner && (
          <AppText variant="captionBold" color={colors.primaryEdge}>
            {text.comments.makerBadge}
          </AppText>
        )}
        <RelativeTime timestamp={createdAt} />
      </View>
      <AppText style={getTextDirectionStyle(body)}>{body}</AppText>
    </View>
  );
}

export function CommentRow({ comment, design, onOpenOptions }) {
  const navigation = useNavigation();
  const { author, canDelete, canReport } = comment;
  const hasOptions = canDelete || canReport || design.permissions.canModerate;
  const avatar = <HeroAvatar maker={author} size={AVATAR_SIZE} />;

  return (
    <View testID="comment">
      <Column style={styles.row}>
        {author.id ? (
          <PressableScale
            label={strings.gallery.openMaker(author.displayName)}
            onPress={() => navigation.navigate('Maker', { makerId: author.id })}
            style={styles.avatar}
          >
            {avatar}
          </PressableScale>
        ) : (
          <View style={styles.avatar}>{avatar}</View>
        )}
        <CommentBubble
          comment={comment}
          isByDesigner={Boolean(author.id) && author.id === design.author.id}
        />
        {hasOptions && (
          <IconButton
            isPlain
            icon="dots-vertical"
            color={colors.textSecondary}
            label={text.comments.options(author.displayName)}
            onPress={onOpenOptions}
            style={styles.optionsButton}
          />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: spacing.xs,
  },
  avatar: {
    width: sizes.touchTarget - spacing.xs,
    height: sizes.touchTarget,
    paddingTop: spacing.xs,
  },
  bubble: {
    flexShrink: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
    // Stacked combining marks must not draw over other comments.
    overflow: 'hidden',
  },
  designerBubble: { backgroundColor: colors.tints.blue },
  byline: { flexDirection: 'row', gap: spacing.sm },
  name: { flexShrink: 1 },
  optionsButton: { marginLeft: 'auto', marginRight: -spacing.md },
});
